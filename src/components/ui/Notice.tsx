import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { type Action, Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ text, title, tone = 'info', icon, action }: NoticeProps) {
  const { text: toneColor } = useColors().tones[tone];
  const defaultIcon = tone === 'info' || tone === 'neutral' ? 'information-circle' : 'alert-circle';
  return (
    <Card tone={tone} style={styles.notice}>
      <View style={styles.message}>
        <Icon name={icon ?? defaultIcon} color={toneColor} />
        <View style={styles.texts}>
          {title && (
            <Typography variant="label" color={toneColor}>
              {title}
            </Typography>
          )}
          <Typography>{text}</Typography>
        </View>
      </View>
      {action && <Button {...action} appearance="outlined" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md },
  message: { flexDirection: 'row', gap: SPACE.sm },
  texts: { flex: 1 },
});
