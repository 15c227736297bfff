import type { GeoJSON } from 'geojson';
import simplify from 'simplify-js';

import { type Coordinate, getPaths, type Shape, splitIntoShapes } from '@/domain/places/geometry';

/** Generous limits around Sweden and its sea districts. They also catch swapped axes. */
function isPlausibleCoordinate(vertex: Coordinate): boolean {
  return vertex[0] > 0 && vertex[0] < 35 && vertex[1] > 50 && vertex[1] < 75;
}

const MIN_VERTEX_COUNT = { Point: 1, LineString: 2, Polygon: 4 };

export function isValidShape(shape: Shape): boolean {
  const paths = getPaths(shape);
  return (
    paths.length > 0 &&
    paths.every(
      (path) => path.length >= MIN_VERTEX_COUNT[shape.type] && path.every(isPlausibleCoordinate),
    )
  );
}

function collectShapes(geoJson: GeoJSON): Shape[] {
  if (geoJson.type === 'FeatureCollection') return geoJson.features.flatMap(collectShapes);
  return splitIntoShapes(geoJson.type === 'Feature' ? geoJson.geometry : geoJson);
}

function mapPaths(shape: Shape, transform: (path: Coordinate[]) => Coordinate[]): Shape {
  if (shape.type === 'Polygon') return { ...shape, coordinates: shape.coordinates.map(transform) };
  if (shape.type === 'LineString') return { ...shape, coordinates: transform(shape.coordinates) };
  return { ...shape, coordinates: transform([shape.coordinates])[0] ?? shape.coordinates };
}

function closeRing(ring: Coordinate[]): Coordinate[] {
  return String(ring[0]) === String(ring[ring.length - 1]) ? ring : [...ring, ...ring.slice(0, 1)];
}

/**
 * Reads untrusted GeoJSON of any form. If any part is malformed the result is empty, so that the
 * caller falls back to the listed counties instead of using half a shape.
 */
export function readShapes(geoJson: unknown): Shape[] {
  try {
    const shapes = collectShapes(geoJson as GeoJSON);
    if (!shapes.every(isValidShape)) return [];
    return shapes.map((shape) => (shape.type === 'Polygon' ? mapPaths(shape, closeRing) : shape));
  } catch {
    return [];
  }
}

/** Four decimals are about 10 m. */
const roundDegrees = (degrees: number) => Math.round(degrees * 1e4) / 1e4;

/** Thins shapes for drawing and storage. A path too small to survive is kept as it is. */
export function simplifyShapes(shapes: readonly Shape[], toleranceDegrees: number): Shape[] {
  return shapes.map((shape) =>
    mapPaths(shape, (path) => {
      const minVertexCount = MIN_VERTEX_COUNT[shape.type];
      const simplified = path.length > minVertexCount ? simplifyPath(path, toleranceDegrees) : path;
      return (simplified.length >= minVertexCount ? simplified : path).map((vertex) => [
        roundDegrees(vertex[0]),
        roundDegrees(vertex[1]),
      ]);
    }),
  );
}

/** The algorithm is recursive and quadratic at worst, so a long path is thinned in sections. */
const SECTION_VERTEX_COUNT = 40;

function simplifyPath(coordinates: Coordinate[], tolerance: number): Coordinate[] {
  const points = coordinates.map((vertex) => ({ x: vertex[0], y: vertex[1] }));
  const keptPoints = points.slice(0, 1);
  for (let start = 0; start < points.length - 1; start += SECTION_VERTEX_COUNT) {
    const section = points.slice(start, start + SECTION_VERTEX_COUNT + 1);
    keptPoints.push(...simplify(section, tolerance).slice(1));
  }
  return keptPoints.map(({ x, y }) => [x, y]);
}
