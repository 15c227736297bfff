import type { Viewport } from './clustering';
import {
  type BoundingBox,
  createBoxAround,
  getBoxCenter,
  getLongitudeScale,
  type Position,
  SWEDEN_BOX,
} from '../places/geometry';
import { findMunicipality } from '../places/municipalities';

const MARGIN_FRACTION = 0.2;
/** Half of a selected marker. */
const REVEAL_MARGIN_PX = 32;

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

export function getPixelScale({ box, widthPx }: Viewport) {
  const lonPerPx = (box[2] - box[0]) / widthPx;
  const latPerPx = lonPerPx * getLongitudeScale(getBoxCenter(box).lat);
  return {
    lonPerPx,
    latPerPx,
    /** Along the longer axis, since markers are square. */
    getSpacingPx: (a: Position, b: Position) =>
      Math.max(Math.abs(a.lon - b.lon) / lonPerPx, Math.abs(a.lat - b.lat) / latPerPx),
  };
}

/** The most of the map's height that the selection's card covers. */
export const MAX_CARD_FRACTION = 0.65;

/** The panned box that shows `position` above a card at the foot, or null if it already shows. */
export function getRevealBox(
  viewport: Viewport,
  position: Position,
  cardHeightPx: number,
): BoundingBox | null {
  const [west, south, east, north] = viewport.box;
  const { latPerPx } = getPixelScale(viewport);
  const cardTopLat = south + Math.min(cardHeightPx * latPerPx, MAX_CARD_FRACTION * (north - south));
  if (position.lat >= cardTopLat + REVEAL_MARGIN_PX * latPerPx) return null;
  const latShift = position.lat - (cardTopLat + north) / 2;
  return [west, south + latShift, east, north + latShift];
}
