import type { IncomingEvent } from '@/domain/events/event';
import { createIncomingEvent } from '@/domain/events/incomingEvent';
import type { MunicipalityLocator } from '@/domain/places/locator';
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
      areas: expandAreaCodes(group.flatMap(({ areas }) => areas)),
      shapes: group.flatMap(({ shapes }) => shapes),
      isTest: group.every(({ isTest }) => isTest),
    });
  });
}

/**
 * Adds the municipality of each point, since a district can share its name with towns elsewhere.
 * The locator is loaded only for a VMA that has a point.
 */
export async function addPointAreas(
  event: IncomingEvent,
  getLocator: () => Promise<MunicipalityLocator>,
): Promise<IncomingEvent> {
  const points = event.shapes.filter(({ type }) => type === 'Point');
  const locator = points.length > 0 ? await getLocator().catch(() => null) : null;
  if (!locator) return event;
  return createIncomingEvent({
    ...event,
    areas: expandAreaCodes([...event.areas, ...locator.findInShapes(points)]),
  });
}
