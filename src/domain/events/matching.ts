import type { EventContent } from './event';
import { getMunicipalityName } from '../places/municipalities';
import { isWithinDistance } from '../places/proximity';
import { type FollowedPlace, getPlaceName, type UserArea } from '../places/userArea';

const LOCAL_RADIUS_METERS = 25_000;

export interface AreaMatch {
  isLocal: boolean;
  /** Local, or a VMA anywhere when the user has no area. */
  affectsUser: boolean;
  followedPlaces: readonly FollowedPlace[];
}

export function matchArea(event: EventContent, area: UserArea): AreaMatch {
  if (event.weather?.isAtSea) return { isLocal: false, affectsUser: false, followedPlaces: [] };

  const isLocal =
    area.localCodes.some((code) => event.areas.includes(code)) ||
    (area.position !== null && isWithinDistance(area.position, event.shapes, LOCAL_RADIUS_METERS));

  return {
    isLocal,
    affectsUser: isLocal || (event.kind === 'vma' && area.localCodes.length === 0),
    followedPlaces: area.followedPlaces.filter(({ municipalityCode }) =>
      event.areas.includes(municipalityCode),
    ),
  };
}

/** Names each of the user's places that `event` covers, once. A label replaces its municipality. */
export function getAffectedPlaceNames(event: EventContent, area: UserArea): string[] {
  const { followedPlaces } = matchArea(event, area);
  const unlabeledCodes = area.localCodes.filter(
    (code) =>
      event.areas.includes(code) &&
      !followedPlaces.some((place) => place.municipalityCode === code),
  );
  return [
    ...new Set([...unlabeledCodes.map(getMunicipalityName), ...followedPlaces.map(getPlaceName)]),
  ];
}
