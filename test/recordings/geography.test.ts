import { getPaths, toPosition } from '@/domain/places/geometry';
import { ALL_MUNICIPALITY_CODES, MUNICIPALITIES } from '@/domain/places/municipalities';
import { createTownLocator } from '@/domain/places/townLocator';
import { createLocatorLoader } from '@/services/places/locatorLoader';

import { createSeededRandom } from '../../dev/sources/seededRandom';
import { openDataDirectory } from '../../scripts/data/dataFiles';
import { readDataTable, RECORDED_DATA_DIRECTORY } from '../support/recordings';

const dataDirectory = openDataDirectory(RECORDED_DATA_DIRECTORY);
const getLocator = createLocatorLoader(dataDirectory);
const shelterRows = readDataTable('shelters/shelters-2018.csv').map((row) => ({
  ...row,
  lat: Number(row.lat),
  lon: Number(row.lon),
}));

function getHitRate(locator) {
  const hits = shelterRows.filter(
    (row) => locator.findAtPosition(row)[0] === row.municipality_code,
  );
  return hits.length / shelterRows.length;
}

test("the municipality table agrees with SCB's list", () => {
  const toEntry = ({ code, name }) => [code, name];
  expect(MUNICIPALITIES.map(toEntry)).toEqual(
    readDataTable('municipalities/municipalities.csv').map(toEntry),
  );
});

test('with boundaries, at least 99.5 % of shelters resolve to their own municipality', async () => {
  expect(getHitRate(await getLocator())).toBeGreaterThanOrEqual(0.995);
});

test('without boundaries, at least 94 % do', () => {
  expect(getHitRate(createTownLocator())).toBeGreaterThanOrEqual(0.94);
});

test('without boundaries, no locality is abroad', () => {
  const { findAtPosition } = createTownLocator();
  expect(
    readDataTable('places/localities.csv').filter(
      ({ lat, lon }) => findAtPosition({ lat: Number(lat), lon: Number(lon) }).length === 0,
    ),
  ).toEqual([]);
});

test('without boundaries, no point on the national border is abroad', async () => {
  const { findAtPosition } = createTownLocator();
  const border = (await getLocator())
    .getAreaShapes(ALL_MUNICIPALITY_CODES)
    .flatMap(getPaths)
    .flat();
  expect(border.filter((vertex) => findAtPosition(toPosition(vertex)).length === 0)).toEqual([]);
});

test.each([
  ['Helsingør', 56.036, 12.61],
  ['Tornio', 65.85, 24.18],
  ['Halden', 59.12, 11.39],
])('%s, just across the border, is abroad', async (_name, lat, lon) => {
  expect((await getLocator()).findAtPosition({ lat, lon })).toEqual([]);
});

describe('the packed register', () => {
  const listedRows = shelterRows.filter(({ misplaced }) => misplaced !== '1');

  test('has every row but the misplaced ones', async () => {
    expect((await dataDirectory.readRegister()).shelterCount).toBe(68_506 - 31);
  });

  test('shows the property name for a missing address', async () => {
    const { id, property } = listedRows.find(({ address }) => address === '');
    expect((await dataDirectory.readRegister()).findById(id).address).toBe(property);
  });

  test('marks the 640 restricted shelters that are not misplaced', async () => {
    const register = await dataDirectory.readRegister();
    const shelters = register.listIndexes(null, Infinity).map(register.getShelter);
    expect(shelters.filter(({ isRestricted }) => isRestricted)).toHaveLength(640);
  });

  test('gives the same nearest 50 as a plain haversine sort for 200 seeded positions', async () => {
    const { sin, cos, PI } = Math;
    const radian = PI / 180;
    const getHaversine = (a, b) =>
      sin(((a.lat - b.lat) * radian) / 2) ** 2 +
      cos(a.lat * radian) * cos(b.lat * radian) * sin(((a.lon - b.lon) * radian) / 2) ** 2;
    const register = await dataDirectory.readRegister();
    const { getNumber, pickItem } = createSeededRandom(6);

    for (let index = 0; index < 200; index++) {
      // Half in towns and half anywhere. Distances are compared, since shelters can share a point.
      const { lat, lon } = pickItem(listedRows);
      const spread = index % 2 === 0 ? 0.01 : 3;
      const origin = {
        lat: lat + getNumber(-spread, spread),
        lon: lon + getNumber(-spread, spread),
      };
      const expected = Float64Array.from(listedRows, (row) => getHaversine(origin, row))
        .sort()
        .slice(0, 50);
      const nearest = register.listIndexes(origin, 50).map(register.getShelter);

      expect(new Set(nearest.map(({ id }) => id)).size).toBe(50);
      expect(nearest.map((shelter) => getHaversine(origin, shelter))).toEqual([...expected]);
    }
  });
});
