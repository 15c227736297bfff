import {
  type Coordinate,
  createBoxAround,
  doBoxesIntersect,
  getBoundingBox,
  getDistanceMeters,
  getLongitudeScale,
  getPaths,
  type Position,
  type Shape,
} from './geometry';
import { createPolygonIndex } from './polygonIndex';

function containsPosition(shape: Shape, { lat, lon }: Position): boolean {
  return shape.type === 'Polygon' && createPolygonIndex([shape]).containsCoordinate([lon, lat]);
}

/** True when `position` is inside one of `shapes` or within `radiusMeters` of an edge or point. */
export function isWithinDistance(
  position: Position,
  shapes: readonly Shape[],
  radiusMeters: number,
): boolean {
  const searchBox = createBoxAround(position, radiusMeters);
  return shapes.some(
    (shape) =>
      doBoxesIntersect(searchBox, getBoundingBox([shape])) &&
      (containsPosition(shape, position) ||
        getPaths(shape).some(
          (path) => getDistanceMeters(position, findNearestOnPath(position, path)) <= radiusMeters,
        )),
  );
}

/** Projects onto a plane around `origin`, which is accurate at the distances that matter here. */
function findNearestOnPath(origin: Position, path: readonly Coordinate[]): Position {
  const lonScale = getLongitudeScale(origin.lat);
  let nearestX = Infinity;
  let nearestY = Infinity;

  path.forEach((start, index) => {
    const end = path[index + 1] ?? start;
    const startX = (start[0] - origin.lon) * lonScale;
    const startY = start[1] - origin.lat;
    const deltaX = (end[0] - start[0]) * lonScale;
    const deltaY = end[1] - start[1];
    const lengthSquared = deltaX * deltaX + deltaY * deltaY;
    const projection = lengthSquared && -(startX * deltaX + startY * deltaY) / lengthSquared;
    const fraction = Math.max(0, Math.min(1, projection));
    const x = startX + fraction * deltaX;
    const y = startY + fraction * deltaY;
    if (x * x + y * y < nearestX * nearestX + nearestY * nearestY) {
      nearestX = x;
      nearestY = y;
    }
  });

  return { lon: origin.lon + nearestX / lonScale, lat: origin.lat + nearestY };
}
