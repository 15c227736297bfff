// Turns events and shelters into the markers and overlays that a map view draws.
import { getSeverityRank } from '@/domain/events/event';
import type { FeedItem } from '@/domain/events/ranking';
import type { Position, Shape } from '@/domain/places/geometry';
import type { Shelter } from '@/domain/shelters/shelter';
import { joinSentences } from '@/domain/text/normalization';
import { getDisplayText, getEventLabel } from '@/i18n/eventText';
import { getShelterName } from '@/i18n/shelterText';
import type { Translator } from '@/i18n/translator';
import type { MapMarker, MapOverlay } from '@/services/map/mapView';
import type { Colors } from '@/theme/colors';

import { EventMarkerView, PositionMarkerView, ShelterMarkerView } from './MarkerViews';
import { getEventTone } from '../events/EventChips';

const Z_INDEXES = { position: 0, shelter: 1, event: 2, polygon: 0, line: 10 };
/** Wide enough to tap. */
const LINE_WIDTH = 7;
const FILL_ALPHA_HEX = '2E';

function createMarker(
  { lon, lat }: Position,
  fields: Omit<MapMarker, 'key' | 'position'>,
  id: string,
): MapMarker {
  return { ...fields, position: { lon, lat }, key: `${id} ${lon} ${lat} ${fields.label}` };
}

function describeEvent({ event }: FeedItem, translator: Translator): string {
  const severity = translator.t(`events.severities.${event.severity}`);
  return `${getEventLabel(event, translator)}, ${severity}: ${getDisplayText(event, translator).headline}`;
}

/** `item` is the only event at `position`, or the most severe of `pointCount`. */
export function createEventMarker(
  item: FeedItem,
  position: Position,
  pointCount: number,
  translator: Translator,
): MapMarker {
  const { t } = translator;
  const { id, severity } = item.event;
  const label =
    pointCount > 1
      ? t('map.eventCluster', {
          pointCount,
          severity: t(`events.severities.${severity}`).toLowerCase(),
        })
      : describeEvent(item, translator);
  const content = <EventMarkerView item={item} count={pointCount} />;
  return createMarker(
    position,
    { label, content, zIndex: Z_INDEXES.event + getSeverityRank(severity) },
    id,
  );
}

export function createShelterMarker(
  shelter: Shelter,
  position: Position,
  pointCount: number,
  translator: Translator,
): MapMarker {
  const { t } = translator;
  const label =
    pointCount > 1
      ? t('map.shelterCluster', { pointCount })
      : joinSentences([
          t('shelters.shelter'),
          getShelterName(shelter, translator),
          shelter.isRestricted && t('shelters.restricted'),
        ]);
  const content = <ShelterMarkerView count={pointCount} isRestricted={shelter.isRestricted} />;
  return createMarker(position, { label, content, zIndex: Z_INDEXES.shelter }, shelter.id);
}

export function createPositionMarker(position: Position, { t }: Translator): MapMarker {
  return createMarker(
    position,
    { label: t('map.you'), content: <PositionMarkerView />, zIndex: Z_INDEXES.position },
    'position',
  );
}

export function createOverlays(
  item: FeedItem,
  shapes: readonly Shape[],
  colors: Colors,
  translator: Translator,
): MapOverlay[] {
  const strokeColor = colors.tones[getEventTone(item)].text;
  const severityRank = getSeverityRank(item.event.severity);
  return shapes
    .filter((shape) => shape.type !== 'Point')
    .map((shape, index) => ({
      // iOS redraws a polygon only when its vertex count changes, so an update gets a new key.
      key: `${item.event.id} ${item.event.updatedAt} ${index}`,
      shape,
      label: describeEvent(item, translator),
      zIndex: (shape.type === 'Polygon' ? Z_INDEXES.polygon : Z_INDEXES.line) + severityRank,
      strokeColor,
      strokeWidth: shape.type === 'Polygon' ? 2 : LINE_WIDTH,
      fillColor: strokeColor + FILL_ALPHA_HEX,
    }));
}
