import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { topology } from 'topojson-server';

import { createBoundaryLocator } from '@/domain/places/boundaryLocator';
import { getBoundingBox } from '@/domain/places/geometry';
import { createPolygonIndex } from '@/domain/places/polygonIndex';
import { isWithinDistance } from '@/domain/places/proximity';

import { CODES, createRectangle } from '../../support/items';

const toDegrees = (meters) => meters / 111_195;

describe('distance to a shape', () => {
  const center = { lat: 60, lon: 16 };
  const outer = createRectangle(14, 59, 18, 61);

  test('is zero inside a polygon', () => {
    expect(isWithinDistance(center, [outer], 0)).toBe(true);
  });

  test('is not zero inside a hole', () => {
    const coordinates = [...outer.coordinates, ...createRectangle(15, 59.5, 17, 60.5).coordinates];
    expect(isWithinDistance(center, [{ type: 'Polygon', coordinates }], 25_000)).toBe(false);
  });

  test.each([
    [24_900, true],
    [25_100, false],
  ])('to the middle of a line %d m away is within 25 km: %s', (meters, expected) => {
    const lat = center.lat + toDegrees(meters);
    const line = {
      type: 'LineString',
      coordinates: [
        [14, lat],
        [18, lat],
      ],
    };
    expect(isWithinDistance(center, [line], 25_000)).toBe(expected);
  });
});

describe('boundary locator', () => {
  const BORDER_LATITUDE = 59.7;
  const features = [
    [CODES.uppsala, createRectangle(17, BORDER_LATITUDE, 18, 60)],
    [CODES.enkoping, createRectangle(17, 59.4, 18, BORDER_LATITUDE)],
  ].map(([code, geometry]) => ({
    type: 'Feature',
    geometry,
    properties: { code, box: getBoundingBox([geometry]) },
  }));
  const locator = createBoundaryLocator(
    topology({ municipalities: { type: 'FeatureCollection', features } }),
  );

  test.each([
    [150, [CODES.uppsala, CODES.enkoping]],
    [250, [CODES.uppsala]],
  ])('a position %d m from the border is in %j', (meters, expectedCodes) => {
    expect(locator.findAtPosition({ lon: 17.5, lat: BORDER_LATITUDE + toDegrees(meters) })).toEqual(
      expectedCodes,
    );
  });

  test.each([
    [
      'passes through with no vertex inside',
      createRectangle(16, 59.95, 19, 59.96),
      [CODES.uppsala],
    ],
    ['lies wholly inside', createRectangle(17.8, 59.45, 17.9, 59.5), [CODES.enkoping]],
    ['encloses both', createRectangle(16, 59, 19, 61), [CODES.uppsala, CODES.enkoping]],
    ['lies outside', createRectangle(12, 57, 13, 58), []],
  ])('a shape that %s', (_name, shape, expectedCodes) => {
    expect(locator.findInShapes([shape])).toEqual(expectedCodes);
  });
});

test('property: the polygon index agrees with a plain point-in-polygon test', () => {
  const coordinate = fc.tuple(fc.nat(1000), fc.nat(1000));
  fc.assert(
    fc.property(
      fc.array(coordinate, { minLength: 3, maxLength: 30, size: 'max' }),
      coordinate,
      (vertices, [x, y]) => {
        const polygon = { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
        // The irrational offset keeps the point off every edge.
        const point = [x + Math.SQRT1_2, y + 1 / Math.PI];
        expect(createPolygonIndex([polygon]).containsCoordinate(point)).toBe(
          booleanPointInPolygon(point, polygon),
        );
      },
    ),
    { numRuns: 500 },
  );
});
