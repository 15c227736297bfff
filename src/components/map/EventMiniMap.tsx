import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { addMargin } from '@/domain/map/camera';
import { getBoundingBox, toPosition } from '@/domain/places/geometry';
import { useEventShapes } from '@/hooks/map/useEventShapes';
import { useMapView } from '@/hooks/map/useMapView';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { createEventMarker } from './mapMarkers';
import { createOverlays } from './mapOverlays';
import { Typography } from '../ui/Typography';

const MIN_RADIUS_METERS = 4000;
/** More seats than this would cover the map; its framing then shows the area. */
const MAX_MARKER_COUNT = 15;

export function EventMiniMap({ item }: { item: FeedItem }) {
  const translator = useTranslator();
  const { t } = translator;
  const colors = useColors();
  const { MapView, onLoadError } = useMapView();
  const shapes = useEventShapes(item.event);

  const scene = useMemo(() => {
    const points = shapes.flatMap((shape) =>
      shape.type === 'Point' ? toPosition(shape.coordinates) : [],
    );
    return {
      cameraBox: addMargin(getBoundingBox(shapes), MIN_RADIUS_METERS),
      overlays: createOverlays(item, shapes, colors, translator),
      markers:
        points.length > MAX_MARKER_COUNT
          ? []
          : points.map((point) => createEventMarker(item, point, 1, translator)),
    };
  }, [item, shapes, colors, translator]);
  if (!MapView || shapes.length === 0) return null;

  return (
    <>
      <View style={styles.frame}>
        <MapView
          {...scene}
          label={t('map.eventArea')}
          isDark={colors.scheme === 'dark'}
          onLoadError={onLoadError}
        />
      </View>
      {item.event.isApproximate && (
        <Typography variant="caption" isMuted>
          {t('events.detail.approximate')}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 200, borderRadius: RADIUS.card, overflow: 'hidden', pointerEvents: 'none' },
});
