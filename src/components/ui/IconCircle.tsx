import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  isSolid?: boolean;
}

export function IconCircle({ name, size = 40, tone = 'info', isSolid }: IconCircleProps) {
  const colors = useColors();
  const { text, background } = colors.tones[tone];
  const backgroundColor = isSolid ? text : background;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={isSolid ? colors.inverseText : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
