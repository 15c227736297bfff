import type { NotificationRecord, Reach } from './notificationRecord';
import type { Event } from '../events/event';
import { matchArea } from '../events/matching';
import { compactAreaCodes, COUNTRY_CODE } from '../places/municipalities';
import type { UserArea } from '../places/userArea';

/** The user's area without the followed places that are muted. */
export function getWatchedArea(area: UserArea): UserArea {
  return { ...area, followedPlaces: area.followedPlaces.filter(({ notify }) => notify) };
}

/** The country code stands in for a user's own area when there is none. */
export function getWatchedCodes({ localCodes, followedPlaces }: UserArea): string[] {
  const ownCodes = localCodes.length > 0 ? localCodes : [COUNTRY_CODE];
  return [...new Set([...ownCodes, ...followedPlaces.map((place) => place.municipalityCode)])];
}

export function hasSameAreas(event: Event, record: NotificationRecord): boolean {
  return compactAreaCodes(event.areas).join() === record.areaCodes.join();
}

/** A background check has no position, so it keeps what the open app found. */
function wasNearby(
  event: Event,
  area: UserArea,
  previous: NotificationRecord | undefined,
): boolean {
  if (!previous || area.position !== null || !hasSameAreas(event, previous)) return false;
  return previous.reaches.some(
    ({ code, relation }) => relation === 'nearby' && code === area.localCodes[0],
  );
}

export function findReaches(
  event: Event,
  area: UserArea,
  previous: NotificationRecord | undefined,
): Reach[] {
  const isNearby =
    !area.localCodes.some((code) => event.areas.includes(code)) &&
    (matchArea(event, area).isLocal || wasNearby(event, area, previous));

  function getRelation(code: string): Reach['relation'] | null {
    if (code === COUNTRY_CODE) return event.kind === 'vma' ? 'anywhere' : null;
    if (event.areas.includes(code)) return 'covered';
    if (isNearby && code === area.localCodes[0]) return 'nearby';
    return event.uncertainAreas.includes(code) ? 'uncertain' : null;
  }

  return getWatchedCodes(area).flatMap((code) => {
    const relation = getRelation(code);
    return relation ? { code, relation } : [];
  });
}
