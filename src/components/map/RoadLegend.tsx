import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { LINE_WIDTHS } from './mapOverlays';
import { Typography } from '../ui/Typography';

/** Thinnest first. */
const ROAD_LEVELS = ['normal', 'info', 'moderate', 'severe'] as const;

export function RoadLegend() {
  const { t } = useTranslator();
  const { tones } = useColors();
  const entries = ROAD_LEVELS.map((level) => ({
    name: t(`map.roadLevels.${level}`),
    height: LINE_WIDTHS[level],
    backgroundColor: tones[level === 'normal' ? 'neutral' : level].text,
  }));
  const label = t('map.legend', { levels: entries.map(({ name }) => name).join(', ') });

  return (
    <View accessible role="img" aria-label={label} style={styles.legend}>
      <Typography variant="captionStrong">{t('map.legendTitle')}</Typography>
      {entries.map(({ name, ...lineStyle }) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.line, lineStyle]} />
          <Typography variant="caption">{name}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  line: { width: 22, borderRadius: RADIUS.round },
});
