import type { Event, SourceId } from '../events/event';
import { isWarningSource } from '../events/sourcePolicies';
import {
  type BoundingBox,
  getBoundingBox,
  getBoxCenter,
  getDistanceMeters,
  getPaths,
  type Position,
  type Shape,
  toPointShape,
  toPosition,
} from '../places/geometry';
import { findMunicipality } from '../places/municipalities';

/** These concern whole areas. The others happen at a spot, for which a seat must not stand in. */
const AREA_SOURCE_IDS: readonly SourceId[] = ['vma', 'weather', 'news'];

interface Placement {
  /** Where the event's marker stands, if it has one. */
  position?: Position;
  /** The extent of the event's polygons and lines, if they are drawn. */
  overlayBox?: BoundingBox;
}

/** The seat nearest the middle of the event's municipalities, which is always inside them. */
function findCentralSeat(event: Event): Position | undefined {
  const seats = event.areas.flatMap((code) => findMunicipality(code) ?? []);
  const center = getBoxCenter(getBoundingBox(seats.map(toPointShape)));
  const distances = seats.map((seat) => getDistanceMeters(seat, center));
  return seats[distances.indexOf(Math.min(...distances))];
}

/** The stretches of the polygon's middle latitude that lie inside it. */
function listInteriorSpans(polygon: Shape): { center: Position; weight: number }[] {
  const box = getBoundingBox([polygon]);
  const { lat } = getBoxCenter(box);
  const crossingLons: number[] = [];
  for (const ring of getPaths(polygon)) {
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % ring.length] ?? start;
      if (start[1] > lat === end[1] > lat) return;
      crossingLons.push(start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]));
    });
  }
  crossingLons.sort((a, b) => a - b);

  return crossingLons.flatMap((west, index) => {
    if (index % 2 === 1) return [];
    const east = crossingLons[index + 1] ?? west;
    return { center: { lon: (west + east) / 2, lat }, weight: (east - west) * (box[3] - box[1]) };
  });
}

/** A point in the largest part. A box's centre can lie between parts, in a bay or in a hole. */
export function findInteriorPoint(polygons: readonly Shape[]): Position | undefined {
  return polygons.flatMap(listInteriorSpans).sort((a, b) => b.weight - a.weight)[0]?.center;
}

function findMarkerPosition(event: Event): Position | undefined {
  const { source, shapes } = event;
  // A road condition is only a line.
  if (source === 'roadCondition') return undefined;
  if (!shapes[0]) return AREA_SOURCE_IDS.includes(source) ? findCentralSeat(event) : undefined;

  const path = getPaths(shapes[0])[0] ?? [];
  const middleVertex = path[Math.floor(path.length / 2)];
  return (
    findInteriorPoint(shapes.filter(({ type }) => type === 'Polygon')) ??
    (middleVertex && toPosition(middleVertex))
  );
}

function findOverlayBox({ source, shapes }: Event): BoundingBox | undefined {
  const hasOverlay = source !== 'traffic' && shapes.some(({ type }) => type !== 'Point');
  return hasOverlay ? getBoundingBox(shapes) : undefined;
}

const placementCache = new WeakMap<Event, Placement>();

export function getPlacement(event: Event, homeCode: string | null): Placement {
  const { source, shapes, areas } = event;
  // A wide warning without a shape is marked at home, so that it is in the view the map opens on.
  if (homeCode && shapes.length === 0 && isWarningSource(source) && areas.includes(homeCode)) {
    return { position: findMunicipality(homeCode) };
  }
  let placement = placementCache.get(event);
  if (!placement) {
    placement = { position: findMarkerPosition(event), overlayBox: findOverlayBox(event) };
    placementCache.set(event, placement);
  }
  return placement;
}
