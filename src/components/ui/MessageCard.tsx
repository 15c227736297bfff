import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

/** Stands in for an empty list. */
export function MessageCard({ icon, text }: { icon: IconName; text: string }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={22} color={colors.mutedText} />
      <Typography isMuted style={styles.text}>
        {text}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
