import type { EventContent } from './event';
import { ALL_MUNICIPALITY_CODES } from '../places/municipalities';
import { isWithinDistance } from '../places/proximity';
import type { FollowedPlace, UserArea } from '../places/userArea';

const LOCAL_RADIUS_METERS = 25_000;

export interface AreaMatch {
  isLocal: boolean;
  /** True when a VMA reaches the user only through its `uncertainAreas`. */
  isAreaUncertain: boolean;
  /** Local, possibly local, or a VMA anywhere when the user has no area. */
  affectsUser: boolean;
  /** Includes the places that a VMA reaches only through its `uncertainAreas`. */
  followedPlaces: readonly FollowedPlace[];
}

export function mayCoverMunicipality(event: EventContent, code: string): boolean {
  return event.areas.includes(code) || event.uncertainAreas.includes(code);
}

export function isNationwide(event: Pick<EventContent, 'areas'>): boolean {
  return event.areas.length === ALL_MUNICIPALITY_CODES.length;
}

/** False for a VMA that is widened to everyone, since none of its areas is known. */
export function isPlaced(event: EventContent): boolean {
  return event.uncertainAreas.length < ALL_MUNICIPALITY_CODES.length;
}

export function matchArea(event: EventContent, area: UserArea): AreaMatch {
  const { position, localCodes } = area;
  const isLocal =
    localCodes.some((code) => event.areas.includes(code)) ||
    (position !== null &&
      !event.weather?.isAtSea &&
      isWithinDistance(position, event.shapes, LOCAL_RADIUS_METERS));
  const isAreaUncertain =
    !isLocal && localCodes.some((code) => event.uncertainAreas.includes(code));

  return {
    isLocal,
    isAreaUncertain,
    affectsUser: isLocal || isAreaUncertain || (event.kind === 'vma' && localCodes.length === 0),
    followedPlaces: area.followedPlaces.filter(({ municipalityCode }) =>
      mayCoverMunicipality(event, municipalityCode),
    ),
  };
}

/** The followed places that `event` is known to cover. */
export function selectCoveredPlaces(
  event: EventContent,
  places: readonly FollowedPlace[],
): FollowedPlace[] {
  return places.filter(({ municipalityCode }) => event.areas.includes(municipalityCode));
}
