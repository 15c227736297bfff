import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface TopStripProps {
  icon: IconName;
  text: string;
  tone: Tone;
  action?: { icon: IconName; onPress(): unknown };
}

/** A full-width message above whichever screen is open. */
export function TopStrip({ icon, text, tone, action }: TopStripProps) {
  const colors = useColors();
  const style = [styles.strip, { backgroundColor: colors.tones[tone].text }];
  const content = (
    <>
      <Icon name={icon} size={18} color={colors.inverseText} />
      <Typography variant="label" color={colors.inverseText} style={styles.text}>
        {text}
      </Typography>
    </>
  );

  if (!action) {
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={text} onPress={action.onPress} style={style}>
      {content}
      <Icon name={action.icon} size={18} color={colors.inverseText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
