import {
  type BoundingBox,
  type Coordinate,
  getBoundingBox,
  getPaths,
  type Shape,
} from './geometry';

interface Edge {
  start: Coordinate;
  end: Coordinate;
  west: number;
  east: number;
}

/**
 * Edges bucketed into latitude bands. One poll can place thousands of events in municipalities, and
 * a query against this index reads a few edges where a plain polygon test reads all of them.
 */
export interface PolygonIndex {
  box: BoundingBox;
  containsCoordinate(coordinate: Coordinate): boolean;
  /** True when the path starts inside or crosses an edge. Touching an edge does not count. */
  intersectsPath(path: readonly Coordinate[]): boolean;
}

const EDGES_PER_BAND = 4;

export function createPolygonIndex(polygons: readonly Shape[]): PolygonIndex {
  const box = getBoundingBox(polygons);
  const rings = polygons.flatMap(getPaths);
  const edgeCount = rings.reduce((sum, ring) => sum + ring.length, 0);
  const bandCount = Math.ceil(edgeCount / EDGES_PER_BAND);
  const bandHeight = (box[3] - box[1]) / bandCount || 1;
  const getBandIndex = (lat: number) =>
    Math.max(0, Math.min(bandCount, Math.floor((lat - box[1]) / bandHeight)));

  const bands = Array.from({ length: bandCount + 1 }, (): Edge[] => []);
  const getBandsBetween = (start: Coordinate, end: Coordinate) =>
    bands.slice(
      getBandIndex(Math.min(start[1], end[1])),
      getBandIndex(Math.max(start[1], end[1])) + 1,
    );

  for (const ring of rings) {
    ring.forEach((start, index) => {
      const end = ring[index + 1];
      if (!end) return;
      const edge = {
        start,
        end,
        west: Math.min(start[0], end[0]),
        east: Math.max(start[0], end[0]),
      };
      for (const band of getBandsBetween(start, end)) band.push(edge);
    });
  }

  function crossesSegment(start: Coordinate, end: Coordinate): boolean {
    const west = Math.min(start[0], end[0]);
    const east = Math.max(start[0], end[0]);
    for (const band of getBandsBetween(start, end)) {
      for (const edge of band) {
        if (edge.west <= east && edge.east >= west && crossesEdge(start, end, edge)) return true;
      }
    }
    return false;
  }

  /** Even-odd ray casting, which handles holes and multiple parts alike. */
  function containsCoordinate(point: Coordinate): boolean {
    let isInside = false;
    for (const edge of bands[getBandIndex(point[1])] ?? []) {
      const isUpward = edge.end[1] > point[1];
      if (edge.start[1] > point[1] === isUpward) continue;
      if (getOrientation(edge.start, edge.end, point) > 0 === isUpward) isInside = !isInside;
    }
    return isInside;
  }

  const [minLon, minLat, maxLon, maxLat] = box;
  function intersectsPath(path: readonly Coordinate[]): boolean {
    let start = path[0];
    if (!start) return false;
    if (containsCoordinate(start)) return true;
    for (const end of path) {
      const isOutsideBox =
        (end[1] < minLat && start[1] < minLat) ||
        (end[1] > maxLat && start[1] > maxLat) ||
        (end[0] < minLon && start[0] < minLon) ||
        (end[0] > maxLon && start[0] > maxLon);
      if (!isOutsideBox && end !== start && crossesSegment(start, end)) return true;
      start = end;
    }
    return false;
  }

  return { box, containsCoordinate, intersectsPath };
}

function crossesEdge(start: Coordinate, end: Coordinate, edge: Edge): boolean {
  return (
    getOrientation(start, end, edge.start) * getOrientation(start, end, edge.end) < 0 &&
    getOrientation(edge.start, edge.end, start) * getOrientation(edge.start, edge.end, end) < 0
  );
}

/** Positive when `point` is left of the line from `start` to `end`, negative when right. */
function getOrientation(start: Coordinate, end: Coordinate, point: Coordinate): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}
