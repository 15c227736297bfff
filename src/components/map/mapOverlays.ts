// Turns shapes into the polygons and lines that a map view draws.
import { getSeverityRank } from '@/domain/events/event';
import type { FeedItem } from '@/domain/events/ranking';
import type { Position, Shape } from '@/domain/places/geometry';
import type { Translator } from '@/i18n/translator';
import type { MapMarker, MapOverlay } from '@/services/map/mapView';
import type { Colors } from '@/theme/colors';

import { describeEvent } from './mapMarkers';
import { getEventTone } from '../events/EventChips';

const Z_INDEXES = { polygon: 0, halo: 9, line: 10, leader: 20 };
/**
 * Severity reads from the width, without colour. Dashes would not do: with Google's map on iOS,
 * their lengths are in metres.
 */
export const LINE_WIDTHS = { normal: 2.5, info: 4.5, moderate: 7, severe: 12, extreme: 16 };
const OUTLINE_WIDTHS = { normal: 1, info: 1, moderate: 2, severe: 3.5, extreme: 5.5 };
const HALO_MARGIN = 6;
const LEADER_WIDTH = 2;
const FILL_ALPHA_HEX = '2E';
const HALO_ALPHA_HEX = '73';
const NO_FILL = 'transparent';

export function createOverlays(
  item: FeedItem,
  shapes: readonly Shape[],
  colors: Colors,
  translator: Translator,
): MapOverlay[] {
  const { id, updatedAt, severity, isMapOnly } = item.event;
  const level = isMapOnly ? 'normal' : severity;
  const strokeColor = colors.tones[isMapOnly ? 'neutral' : getEventTone(item)].text;
  return shapes
    .filter((shape) => shape.type !== 'Point')
    .map((shape, index) => ({
      // iOS redraws a polygon only when its vertex count changes, so an update gets a new key.
      key: `${id} ${updatedAt} ${index}`,
      shape,
      label: describeEvent(item, translator),
      zIndex: Z_INDEXES[shape.type === 'Polygon' ? 'polygon' : 'line'] + getSeverityRank(severity),
      strokeColor,
      strokeWidth: (shape.type === 'Polygon' ? OUTLINE_WIDTHS : LINE_WIDTHS)[level],
      fillColor: strokeColor + FILL_ALPHA_HEX,
    }));
}

/** Marks `overlay` as selected. It is separate, since the overlay's own width has a meaning. */
export function createHalo(overlay: MapOverlay, colors: Colors, { t }: Translator): MapOverlay {
  return {
    key: `halo ${overlay.key}`,
    shape: overlay.shape,
    label: t('map.selected'),
    zIndex: Z_INDEXES.halo,
    strokeColor: colors.primary + HALO_ALPHA_HEX,
    strokeWidth: overlay.strokeWidth + 2 * HALO_MARGIN,
    fillColor: NO_FILL,
  };
}

/** Joins a marker that has been moved aside to its true position. */
export function createLeaderLine(marker: MapMarker, anchor: Position, colors: Colors): MapOverlay {
  return {
    key: `leader ${marker.key}`,
    shape: {
      type: 'LineString',
      coordinates: [marker.position, anchor].map(({ lon, lat }) => [lon, lat]),
    },
    label: marker.label,
    zIndex: Z_INDEXES.leader,
    strokeColor: colors.text,
    strokeWidth: LEADER_WIDTH,
    fillColor: NO_FILL,
  };
}
