import { StyleSheet, View } from 'react-native';

import { useStaleFixTime } from '@/hooks/places/usePosition';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { MY_LOCATION_BUTTON_SIZE } from './MyLocationButton';
import { Typography } from '../ui/Typography';

/** Larger text would cover the map. */
const MAX_TEXT_SCALE = 1.3;

/**
 * Says where the view is incomplete or out of date. It floats, because resizing the map would
 * change `omittedRoadCount`.
 */
export function MapCaveats({ omittedRoadCount }: { omittedRoadCount: number }) {
  const { t } = useTranslator();
  const colors = useColors();
  const { position } = useUserArea();
  const time = useStaleFixTime();
  const lines = [
    ...(omittedRoadCount > 0 ? [t('map.omittedRoads', { count: omittedRoadCount })] : []),
    ...(position && time ? [t('map.staleFix', { time })] : []),
  ];
  if (lines.length === 0) return null;

  return (
    <View style={[styles.caveats, { backgroundColor: colors.card, boxShadow: colors.shadow }]}>
      {lines.map((line) => (
        <Typography key={line} variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {line}
        </Typography>
      ))}
    </View>
  );
}

const SIDE_INSET = SPACE.md + MY_LOCATION_BUTTON_SIZE + SPACE.sm;

const styles = StyleSheet.create({
  caveats: {
    position: 'absolute',
    top: SPACE.md,
    left: SIDE_INSET,
    right: SIDE_INSET,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
});
