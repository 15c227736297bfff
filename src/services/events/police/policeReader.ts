import { z } from 'zod/v3';

import type { IncomingEvent } from '@/domain/events/event';
import { createIncomingEvent } from '@/domain/events/incomingEvent';
import { PUBLISHERS } from '@/domain/events/publishers';
import { toPointShape } from '@/domain/places/geometry';
import { expandAreaCodes, findMunicipality, getCountyCode } from '@/domain/places/municipalities';
import { resolvePlaceName } from '@/domain/places/placeNames';
import { idField, lineField, textField, timeField } from '@/domain/schemas/fieldSchemas';
import { parseWebUrl } from '@/domain/text/webUrl';

import { toPlainText } from '../plainText';

/** Qualifiers such as "försök" and "misstänkt" follow a comma. */
const SERIOUS_TYPE_PATTERN = /^(?:explosion|detonation|skottlossning|bombhot|mord\/dråp)(?:$| ?,)/i;

// `location.gps` is ignored: it is the county's centre for every event.
const policeItemSchema = z.object({
  id: idField,
  datetime: timeField.pipe(z.string()),
  name: lineField,
  summary: textField,
  url: textField,
  type: lineField,
  location: z.object({ name: lineField }).catch({ name: '' }),
});

/** The title ends with the municipality, or with the county when the police name none. */
function readAreaCodes(title: string, locationName: string): readonly string[] {
  const titleCodes = resolvePlaceName(title.slice(title.lastIndexOf(',') + 1), 'municipality');
  return titleCodes.length === 1 ? titleCodes : resolvePlaceName(locationName, 'municipality');
}

/** The county of an otherwise unreadable item, or null. */
export function readPoliceCounties(rawItem: unknown): string[] | null {
  const item = policeItemSchema.pick({ location: true }).safeParse(rawItem).data;
  const codes = resolvePlaceName(item?.location.name ?? '', 'municipality');
  return codes.length > 0 ? codes.map(getCountyCode) : null;
}

export function readPoliceItem(rawItem: unknown): IncomingEvent {
  const item = policeItemSchema.parse(rawItem);
  const areaCodes = readAreaCodes(item.name, item.location.name);
  const seat = areaCodes.length === 1 ? findMunicipality(areaCodes[0] ?? '') : undefined;
  const isSerious = SERIOUS_TYPE_PATTERN.test(item.type);

  return createIncomingEvent({
    id: `police-${item.id}`,
    source: 'police',
    kind: 'policeEvent',
    severity: isSerious ? 'severe' : 'info',
    isRoutine: !isSerious,
    headline: toPlainText(item.name || item.type),
    body: toPlainText(item.summary),
    issuedAt: item.datetime,
    areas: expandAreaCodes(areaCodes),
    shapes: seat ? [toPointShape(seat)] : [],
    isApproximate: seat !== undefined,
    url: parseWebUrl(item.url, PUBLISHERS.police.homepageUrl),
  });
}
