import { StyleSheet, View } from 'react-native';

import { FLAME_WARNING } from '@/content/flameWarning';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AdvicePoints } from './AdvicePoints';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

export function FlameWarning() {
  const { language } = useTranslator();
  const color = useColors().tones.severe.text;
  return (
    <Card tone="severe" style={styles.card}>
      <View style={styles.header}>
        <Icon name="flame" color={color} />
        <Typography variant="subheading" color={color} style={styles.title}>
          {FLAME_WARNING.title[language]}
        </Typography>
      </View>
      <AdvicePoints points={FLAME_WARNING.points} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  header: { flexDirection: 'row', gap: SPACE.sm },
  title: { flex: 1 },
});
