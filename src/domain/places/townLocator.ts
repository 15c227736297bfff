import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { COUNTRY_OUTLINE } from './countryOutline';
import { type Coordinate, getPaths, type Shape, toPointShape } from './geometry';
import type { MunicipalityLocator } from './locator';
import { findMunicipality } from './municipalities';
import { createPolygonIndex } from './polygonIndex';
import { TOWNS } from './towns';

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
  const country = createPolygonIndex([COUNTRY_OUTLINE]);

  const getTowns = (indexes: number[]) => indexes.flatMap((index) => TOWNS[index] ?? []);

  function findNearestTown(coordinate: Coordinate) {
    if (!country.containsCoordinate(coordinate)) return [];
    return getTowns(around(townIndex, coordinate[0], coordinate[1], 1));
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
