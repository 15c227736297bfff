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
    const candidates = getCellKeys(box).flatMap(
      (key) => boundariesByCell.get(key)?.filter((entry) => doBoxesIntersect(entry.box, box)) ?? [],
    );
    return [...new Set(candidates)];
  }

  const indexCache = new Map<Boundary, PolygonIndex>();
  function getIndex(boundary: Boundary): PolygonIndex {
    const index = indexCache.get(boundary) ?? createPolygonIndex(boundary.getShapes());
    indexCache.set(boundary, index);
    return index;
  }

  function findInShape(shape: Shape): Boundary[] {
    const shapeIndex = shape.type === 'Polygon' ? createPolygonIndex([shape]) : null;
    return findCandidates(shapeIndex?.box ?? getBoundingBox([shape])).filter((boundary) => {
      const seat = findMunicipality(boundary.code);
      if (seat && shapeIndex?.containsCoordinate([seat.lon, seat.lat])) return true;
      const index = getIndex(boundary);
      return getPaths(shape).some(
        (path) => (path[0] && index.containsCoordinate(path[0])) || index.crossesPath(path),
      );
    });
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
      return [...new Set(shapes.flatMap(findInShape).map(({ code }) => code))].sort();
    },
  };
}
