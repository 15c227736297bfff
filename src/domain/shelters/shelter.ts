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

/** Holds only the shelter's coordinates; the maps app finds the starting point itself. */
export function buildDirectionsUrl({ lat, lon }: Position, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=walking`;
}
