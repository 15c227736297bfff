import {
  type BoundingBox,
  type Coordinate,
  getBoundingBox,
  getPaths,
  type Shape,
} from './geometry';

type Edge = [start: Coordinate, end: Coordinate];

/**
 * Edges bucketed into latitude bands. A storm places thousands of events in municipalities, and
 * a query against this index reads a few edges where a plain polygon test reads all of them.
 */
export interface PolygonIndex {
  box: BoundingBox;
  containsCoordinate(coordinate: Coordinate): boolean;
  /** True when the segment crosses an edge. Touching or running along one does not count. */
  crossesSegment(start: Coordinate, end: Coordinate): boolean;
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
      const edge: Edge = [start, end];
      for (const band of getBandsBetween(start, end)) band.push(edge);
    });
  }

  return {
    box,
    containsCoordinate(point) {
      // Even-odd ray casting, which handles holes and multiple parts alike.
      let isInside = false;
      for (const edge of bands[getBandIndex(point[1])] ?? []) {
        const isUpward = edge[1][1] > point[1];
        if (edge[0][1] > point[1] === isUpward) continue;
        if (getOrientation(edge[0], edge[1], point) > 0 === isUpward) isInside = !isInside;
      }
      return isInside;
    },
    crossesSegment(start, end) {
      return getBandsBetween(start, end).some((band) =>
        band.some(
          (edge) =>
            getOrientation(start, end, edge[0]) * getOrientation(start, end, edge[1]) < 0 &&
            getOrientation(edge[0], edge[1], start) * getOrientation(edge[0], edge[1], end) < 0,
        ),
      );
    },
  };
}

/** Positive when `point` is left of the line from `start` to `end`, negative when right. */
function getOrientation(start: Coordinate, end: Coordinate, point: Coordinate): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}
