import type { IncomingEvent } from '@/domain/events/event';
import { createIncomingEvent } from '@/domain/events/incomingEvent';
import { expandAreaCodes } from '@/domain/places/municipalities';

function joinDistinct(texts: readonly string[], separator: string): string {
  return [...new Set(texts)].filter(Boolean).join(separator);
}

/** Items that share an id become one event with all their text and areas, so that none is lost. */
export function combineSharedIds(events: readonly IncomingEvent[]): IncomingEvent[] {
  const groups = new Map<string, [IncomingEvent, ...IncomingEvent[]]>();
  for (const event of events) {
    const group = groups.get(event.id);
    if (group) group.push(event);
    else groups.set(event.id, [event]);
  }

  return [...groups.values()].map((group) => {
    if (group.length === 1) return group[0];
    const areas = expandAreaCodes(group.flatMap((event) => event.areas));
    const widenedAreas = expandAreaCodes(group.flatMap((event) => event.uncertainAreas));
    return createIncomingEvent({
      ...group[0],
      headline: joinDistinct(
        group.map(({ headline }) => headline),
        ' / ',
      ),
      body: joinDistinct(
        group.map(({ body }) => body),
        '\n\n',
      ),
      areaLabel: joinDistinct(
        group.map(({ areaLabel }) => areaLabel),
        ', ',
      ),
      areas,
      uncertainAreas: widenedAreas.filter((code) => !areas.includes(code)),
      shapes: group.flatMap(({ shapes }) => shapes),
      isTest: group.every(({ isTest }) => isTest),
    });
  });
}
