import type { Position } from '../places/geometry';

export interface Shelter extends Position {
  /** The shelter number, such as "100001-7". */
  id: string;
  /** The street address, else the property name, else empty. */
  address: string;
  /** Empty when unknown. */
  municipalityCode: string;
  /** 0 when unknown. */
  capacity: number;
  /** Marked "temporarily restricted" in the register. */
  isRestricted: boolean;
}

export interface ShelterOrigin {
  origin: Position | null;
  /** Set when `origin` is a municipality's centre. */
  centerName?: string;
  /** The formatted time of the fix, when `origin` is a position that could not be refreshed. */
  fixTime?: string | null;
}

/** Holds only the shelter's coordinates; the maps app finds the starting point itself. */
export function buildDirectionsUrl({ lat, lon }: Position, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=walking`;
}
