import type * as GeoJSON from 'geojson';
import { distance as getHaversineKilometers } from 'geokdbush';

export interface Position {
  lat: number;
  lon: number;
}

/** GeoJSON order. */
export type Coordinate = [lon: number, lat: number];
export type BoundingBox = [west: number, south: number, east: number, north: number];

export type Shape =
  | { type: 'Point'; coordinates: Coordinate }
  | { type: 'LineString'; coordinates: Coordinate[] }
  | { type: 'Polygon'; coordinates: Coordinate[][] };

export const SWEDEN_BOX: BoundingBox = [10.5, 55, 24.5, 69.2];

const METERS_PER_DEGREE = 111_195;

export function toPosition([lon, lat]: Coordinate): Position {
  return { lat, lon };
}

export function toPointShape({ lon, lat }: Position): Shape {
  return { type: 'Point', coordinates: [lon, lat] };
}

export function getDistanceMeters(from: Position, to: Position): number {
  return getHaversineKilometers(from.lon, from.lat, to.lon, to.lat) * 1000;
}

/** Splits any GeoJSON geometry into single-part shapes, dropping altitudes. */
export function splitIntoShapes(geometry: GeoJSON.Geometry): Shape[] {
  const toCoordinate = ([lon = NaN, lat = NaN]: GeoJSON.Position): Coordinate => [lon, lat];
  const toPoint = (point: GeoJSON.Position): Shape => ({
    type: 'Point',
    coordinates: toCoordinate(point),
  });
  const toLine = (line: GeoJSON.Position[]): Shape => ({
    type: 'LineString',
    coordinates: line.map(toCoordinate),
  });
  const toPolygon = (rings: GeoJSON.Position[][]): Shape => ({
    type: 'Polygon',
    coordinates: rings.map((ring) => ring.map(toCoordinate)),
  });

  switch (geometry.type) {
    case 'Point':
      return [toPoint(geometry.coordinates)];
    case 'MultiPoint':
      return geometry.coordinates.map(toPoint);
    case 'LineString':
      return [toLine(geometry.coordinates)];
    case 'MultiLineString':
      return geometry.coordinates.map(toLine);
    case 'Polygon':
      return [toPolygon(geometry.coordinates)];
    case 'MultiPolygon':
      return geometry.coordinates.map(toPolygon);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(splitIntoShapes);
  }
}

/** The vertex sequences of a shape: its rings, its line, or its single point. */
export function getPaths(shape: Shape): Coordinate[][] {
  if (shape.type === 'Point') return [[shape.coordinates]];
  return shape.type === 'LineString' ? [shape.coordinates] : shape.coordinates;
}

export function getBoundingBox(shapes: readonly Shape[]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of shapes.flatMap(getPaths)) {
    // Indexed access: destructuring goes through an iterator, which is slow in an interpreter.
    for (const vertex of path) {
      if (vertex[0] < box[0]) box[0] = vertex[0];
      if (vertex[1] < box[1]) box[1] = vertex[1];
      if (vertex[0] > box[2]) box[2] = vertex[0];
      if (vertex[1] > box[3]) box[3] = vertex[1];
    }
  }
  return box;
}

export function createBoxAround({ lat, lon }: Position, radiusMeters: number): BoundingBox {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lonRadius = latRadius / getLongitudeScale(Math.abs(lat) + latRadius);
  return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius];
}

export function getBoxCenter([west, south, east, north]: BoundingBox): Position {
  return { lon: (west + east) / 2, lat: (south + north) / 2 };
}

export function doBoxesIntersect(a: BoundingBox, b: BoundingBox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function isInBox({ lon, lat }: Position, box: BoundingBox): boolean {
  return doBoxesIntersect([lon, lat, lon, lat], box);
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}
