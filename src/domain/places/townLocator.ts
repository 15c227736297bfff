import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { type Coordinate, getPaths, type Shape, toPointShape } from './geometry';
import type { MunicipalityLocator } from './locator';
import { findMunicipality } from './municipalities';
import { createPolygonIndex } from './polygonIndex';
import { TOWNS } from './towns';

// A position farther than this from every town counts as abroad. The north has few towns.
const SPARSE_REGION_MIN_LATITUDE = 60.5;
const MAX_SOUTHERN_DISTANCE_KM = 22;
const MAX_NORTHERN_DISTANCE_KM = 110;

const SAMPLE_SPACING_DEGREES = 0.05;

/** Vertices a few kilometres apart, which is as fine as the towns themselves. */
function samplePath(path: readonly Coordinate[]): Coordinate[] {
  let previous: Coordinate = [Infinity, Infinity];
  return path.filter((vertex) => {
    const distance = Math.abs(vertex[0] - previous[0]) + Math.abs(vertex[1] - previous[1]);
    if (distance < SAMPLE_SPACING_DEGREES) return false;
    previous = vertex;
    return true;
  });
}

/** The approximation used when the build has no boundaries: the nearest town decides. */
export function createTownLocator(): MunicipalityLocator {
  const townIndex = new KDBush(TOWNS.length, 8);
  for (const { lon, lat } of TOWNS) townIndex.add(lon, lat);
  townIndex.finish();

  const getTowns = (indexes: number[]) => indexes.flatMap((index) => TOWNS[index] ?? []);

  function findNearestTown([lon, lat]: Coordinate) {
    const maxDistanceKm =
      lat < SPARSE_REGION_MIN_LATITUDE ? MAX_SOUTHERN_DISTANCE_KM : MAX_NORTHERN_DISTANCE_KM;
    return getTowns(around(townIndex, lon, lat, 1, maxDistanceKm));
  }

  function findEnclosedTowns(shape: Shape) {
    if (shape.type !== 'Polygon') return [];
    const { box, containsCoordinate } = createPolygonIndex([shape]);
    return getTowns(townIndex.range(...box)).filter(({ lon, lat }) =>
      containsCoordinate([lon, lat]),
    );
  }

  return {
    findAtPosition: ({ lon, lat }) => findNearestTown([lon, lat]).map(({ code }) => code),
    getAreaShapes: (codes) =>
      codes.flatMap((code) => findMunicipality(code) ?? []).map(toPointShape),
    findInShapes(shapes) {
      const towns = [
        ...shapes.flatMap(findEnclosedTowns),
        ...shapes.flatMap(getPaths).flatMap(samplePath).flatMap(findNearestTown),
      ];
      return [...new Set(towns.map(({ code }) => code))].sort();
    },
  };
}
