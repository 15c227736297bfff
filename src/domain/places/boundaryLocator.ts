import {
  type Boundary,
  type BoundaryTopology,
  mergeBoundaries,
  readBoundaries,
} from './boundaries';
import {
  type BoundingBox,
  createBoxAround,
  doBoxesIntersect,
  getBoundingBox,
  getPaths,
  type Shape,
} from './geometry';
import type { MunicipalityLocator } from './locator';
import { findMunicipality } from './municipalities';
import { createPolygonIndex, type PolygonIndex } from './polygonIndex';
import { isWithinDistance } from './proximity';

/** The boundaries are generalised by up to this distance. */
const BOUNDARY_ACCURACY_METERS = 200;

/** Keys of the one-degree grid cells that `box` covers. */
function getCellKeys(box: BoundingBox): number[] {
  const keys = [];
  for (let lon = Math.floor(box[0]); lon <= box[2]; lon++) {
    for (let lat = Math.floor(box[1]); lat <= box[3]; lat++) keys.push(lon * 1000 + lat);
  }
  return keys;
}

export function createBoundaryLocator(topology: BoundaryTopology): MunicipalityLocator {
  const boundariesByCell = new Map<number, Boundary[]>();
  for (const boundary of readBoundaries(topology)) {
    for (const key of getCellKeys(boundary.box)) {
      boundariesByCell.set(key, [...(boundariesByCell.get(key) ?? []), boundary]);
    }
  }

  function findCandidates(box: BoundingBox): Boundary[] {
    const candidates = new Set<Boundary>();
    for (const key of getCellKeys(box)) {
      for (const boundary of boundariesByCell.get(key) ?? []) {
        if (doBoxesIntersect(boundary.box, box)) candidates.add(boundary);
      }
    }
    return [...candidates];
  }

  const indexCache = new Map<Boundary, PolygonIndex>();
  function getIndex(boundary: Boundary): PolygonIndex {
    const index = indexCache.get(boundary) ?? createPolygonIndex(boundary.getShapes());
    indexCache.set(boundary, index);
    return index;
  }

  function addCodesInShape(codes: Set<string>, shape: Shape): void {
    const shapeIndex = shape.type === 'Polygon' ? createPolygonIndex([shape]) : null;
    for (const boundary of findCandidates(shapeIndex?.box ?? getBoundingBox([shape]))) {
      if (codes.has(boundary.code)) continue;
      const seat = shapeIndex && findMunicipality(boundary.code);
      const containsSeat = seat && shapeIndex.containsCoordinate([seat.lon, seat.lat]);
      if (containsSeat || getPaths(shape).some(getIndex(boundary).intersectsPath)) {
        codes.add(boundary.code);
      }
    }
  }

  return {
    findAtPosition(position) {
      const candidates = findCandidates(createBoxAround(position, BOUNDARY_ACCURACY_METERS));
      const containing = candidates.filter((boundary) =>
        getIndex(boundary).containsCoordinate([position.lon, position.lat]),
      );
      const neighbors = candidates.filter(
        (boundary) =>
          !containing.includes(boundary) &&
          isWithinDistance(position, boundary.getShapes(), BOUNDARY_ACCURACY_METERS),
      );
      return [...containing, ...neighbors].map(({ code }) => code);
    },
    getAreaShapes: (codes) => mergeBoundaries(topology, codes),
    findInShapes(shapes) {
      const codes = new Set<string>();
      for (const shape of shapes) addCodesInShape(codes, shape);
      return [...codes].sort();
    },
  };
}
