import { type BoundingBox, createBoxAround, getBoxCenter, SWEDEN_BOX } from '../places/geometry';
import { findMunicipality } from '../places/municipalities';

const MARGIN_FRACTION = 0.2;

/** Where a map opens. Never the position, since tile requests reveal the area viewed. */
export function getInitialBox(homeCode: string | null, radiusMeters: number): BoundingBox {
  const home = homeCode ? findMunicipality(homeCode) : undefined;
  return home ? createBoxAround(home, radiusMeters) : SWEDEN_BOX;
}

/** Adds a margin around `box`, and widens it to at least `minRadiusMeters` from its centre. */
export function addMargin(box: BoundingBox, minRadiusMeters: number): BoundingBox {
  const [west, south, east, north] = box;
  const lonMargin = (east - west) * MARGIN_FRACTION;
  const latMargin = (north - south) * MARGIN_FRACTION;
  const minBox = createBoxAround(getBoxCenter(box), minRadiusMeters);
  return [
    Math.min(west - lonMargin, minBox[0]),
    Math.min(south - latMargin, minBox[1]),
    Math.max(east + lonMargin, minBox[2]),
    Math.max(north + latMargin, minBox[3]),
  ];
}
