import type { Event } from './event';
import type { RankedEvents } from './ranking';

/**
 * Orders events by how much the user would miss them after a restart: what Home shows, other
 * alerts, the user's places, non-routine events elsewhere, and last routine and hidden ones.
 */
export function sortByCachePriority(events: readonly Event[], ranked: RankedEvents): Event[] {
  const { alerts, items } = ranked;
  const prioritizedItems = [
    ...alerts.slice(0, 1),
    ...items.slice(0, 3),
    ...alerts,
    ...items.filter((item) => item.isLocal || item.followedPlaces.length > 0),
    ...items.filter((item) => !item.isRoutine && !item.isEnded),
    ...items,
  ];
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const prioritized = prioritizedItems.flatMap(({ event }) => eventsById.get(event.id) ?? []);
  return [...new Set([...prioritized, ...events])];
}
