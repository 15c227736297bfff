import type { Position } from './geometry';
import { getMunicipalityName } from './municipalities';

export const MAX_FOLLOWED_PLACES = 10;
export const MAX_PLACE_LABEL_LENGTH = 40;

export interface FollowedPlace {
  municipalityCode: string;
  /** The user's own name for it. Empty means the municipality's name. */
  label: string;
  notify: boolean;
}

/** Everything that decides whether an event affects the user. */
export interface UserArea {
  position: Position | null;
  /** The device's municipalities, then the home municipality. */
  localCodes: readonly string[];
  followedPlaces: readonly FollowedPlace[];
}

export function getPlaceName({ label, municipalityCode }: FollowedPlace): string {
  return label || getMunicipalityName(municipalityCode);
}
