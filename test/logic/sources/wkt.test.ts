import { readWktShapes } from '@/services/events/traffic/trafficAreas';

const POINT = { type: 'Point', coordinates: [17.5, 59] };
const LINE = {
  type: 'LineString',
  coordinates: [
    [17.5, 59],
    [18, 60],
  ],
};
const POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [17, 59],
      [18, 59],
      [18, 60],
      [17, 59],
    ],
  ],
};

test.each([
  ['POINT (17.5 59)', [POINT]],
  ['point( 17.5  59 )', [POINT]],
  ['POINT Z (17.5 59 12)', [POINT]],
  ['LINESTRING(17.5 59,18 60)', [LINE]],
  ['LINESTRING ZM (17.5 59 1 2, 18 60 3 4)', [LINE]],
  ['MULTILINESTRING ((17.5 59, 18 60), (17.5 59, 18 60))', [LINE, LINE]],
  ['POLYGON ((17 59, 18 59, 18 60, 17 59))', [POLYGON]],
  ['MULTIPOLYGON (((17 59, 18 59, 18 60, 17 59)))', [POLYGON]],
])('%s is read', (wkt, expectedShapes) => {
  expect(readWktShapes(wkt)).toEqual(expectedShapes);
});

test.each([
  '',
  'POINT EMPTY',
  'POINT ()',
  'POINT (17.5)',
  'POINT (647000 6638000)',
  'LINESTRING (17.5 59, 18',
  'LINESTRING (17.5 59, east north)',
])('"%s" gives no shape', (wkt) => {
  expect(readWktShapes(wkt)).toEqual([]);
});
