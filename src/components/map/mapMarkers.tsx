// Turns events and shelters into the markers that a map view draws.
import { getSeverityRank } from '@/domain/events/event';
import type { FeedItem } from '@/domain/events/ranking';
import type { Position } from '@/domain/places/geometry';
import type { Shelter } from '@/domain/shelters/shelter';
import { joinSentences } from '@/domain/text/normalization';
import { getDisplayText, getEventLabel } from '@/i18n/eventText';
import { getShelterName } from '@/i18n/shelterText';
import type { Translator } from '@/i18n/translator';
import type { MapMarker } from '@/services/map/mapView';

import {
  EventMarkerView,
  type IndicatorType,
  IndicatorView,
  MARKER_SIZES,
  ShelterMarkerView,
} from './MarkerViews';

/** An event adds its severity's rank. */
const Z_INDEXES = { selection: 0, shelter: 1, event: 2, position: 10 };

function createMarker(
  { lon, lat }: Position,
  fields: Omit<MapMarker, 'key' | 'position'>,
  id: string,
): MapMarker {
  return { ...fields, position: { lon, lat }, key: `${id} ${lon} ${lat} ${fields.label}` };
}

export function describeEvent({ event }: FeedItem, translator: Translator): string {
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
    {
      label,
      content,
      size: MARKER_SIZES.item,
      zIndex: Z_INDEXES.event + getSeverityRank(severity),
    },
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
  return createMarker(
    position,
    { label, content, size: MARKER_SIZES.item, zIndex: Z_INDEXES.shelter },
    shelter.id,
  );
}

export function createIndicator(
  type: IndicatorType,
  position: Position,
  { t }: Translator,
): MapMarker {
  const label = t(type === 'position' ? 'map.you' : 'map.selected');
  const content = <IndicatorView type={type} />;
  return createMarker(
    position,
    {
      label,
      content,
      size: MARKER_SIZES[type],
      zIndex: Z_INDEXES[type],
      isDecorative: type === 'selection',
    },
    type,
  );
}
