import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { type Coordinate, getPaths, type Shape } from './geometry';
import type { MunicipalityLocator } from './locator';
import { createPolygonIndex } from './polygonIndex';
import { TOWNS } from './towns';

// A position farther than this from every town counts as abroad. The north has few towns.
const SPARSE_REGION_MIN_LATITUDE = 60.5;
const MAX_SOUTHERN_DISTANCE_KM = 22;
const MAX_NORTHERN_DISTANCE_KM = 110;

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
    findInShapes(shapes) {
      const towns = [
        ...shapes.flatMap(findEnclosedTowns),
        ...shapes.flatMap(getPaths).flat().flatMap(findNearestTown),
      ];
      return [...new Set(towns.map(({ code }) => code))].sort();
    },
  };
}
