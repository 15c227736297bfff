import fc from 'fast-check';

import { getDistanceMeters } from '@/domain/places/geometry';
import { openRegister } from '@/domain/shelters/register';
import { describeCapacity, formatDistance, getShelterName } from '@/i18n/shelterText';
import { getTranslator } from '@/i18n/translator';
import { packShelters } from '@/services/shelters/packShelters';

import { getStandInShelters } from '../../../dev/sources/shelterStandIn';
import { CODES, UPPSALA_POSITION } from '../../support/items';

const createShelter = (fields) => ({
  id: '100001-7',
  address: 'Åsgatan 2',
  municipalityCode: CODES.uppsala,
  capacity: 60,
  isRestricted: false,
  ...UPPSALA_POSITION,
  ...fields,
});
const createRegister = async (shelters) => openRegister(await packShelters(shelters, 0));

test('a shelter is found by its number with every field intact', async () => {
  const shelter = createShelter({ id: '123456-0', isRestricted: true, capacity: 11_000 });
  expect((await createRegister([createShelter(), shelter])).findById('123456-0')).toEqual(shelter);
});

test('a restricted shelter is never the nearest', async () => {
  const register = await createRegister([
    createShelter({ isRestricted: true }),
    createShelter({ id: '2-2', lat: 59.9 }),
  ]);
  expect(register.findNearestUsable(UPPSALA_POSITION).id).toBe('2-2');
});

test('without an origin, shelters are in Swedish order of municipality and address', async () => {
  const expected = [
    [CODES.uppsala, 'Åsgatan 9'],
    [CODES.uppsala, 'Åsgatan 10'],
    [CODES.uppsala, 'Ängsvägen 1'],
    ['2321', 'Byvägen 1'],
    ['1880', 'Allén 1'],
  ].map(([municipalityCode, address]) => createShelter({ municipalityCode, address }));
  const register = await createRegister([...expected].reverse());
  expect(register.listIndexes(null, 50).map(register.getShelter)).toEqual(expected);
});

test('a cut-off file is refused', async () => {
  const pack = await packShelters([createShelter()], 0);
  expect(() => openRegister(pack.slice(0, -1))).toThrow('Invalid shelter pack');
});

test('property: the nearest shelters equal a plain sort by distance', async () => {
  const shelters = getStandInShelters().slice(0, 2000);
  const register = await createRegister(shelters);
  fc.assert(
    fc.property(
      fc.integer({ min: 550, max: 690 }),
      fc.integer({ min: 110, max: 240 }),
      (lat, lon) => {
        const origin = { lat: lat / 10, lon: lon / 10 };
        const getDistance = (shelter) => getDistanceMeters(origin, shelter);
        const expected = shelters
          .map(getDistance)
          .sort((a, b) => a - b)
          .slice(0, 20);
        expect(register.listIndexes(origin, 20).map(register.getShelter).map(getDistance)).toEqual(
          expected,
        );
      },
    ),
    { numRuns: 20 },
  );
});

test.each([
  [449.6, 'en', '450 m'],
  [999.6, 'en', '1.0 km'],
  [12_340, 'en', '12.3 km'],
  [12_340, 'sv', '12,3 km'],
])('%d m in %s is "%s"', (meters, language, expected) => {
  expect(formatDistance(meters, language)).toBe(expected);
});

test('a shelter without an address is named by its number', () => {
  expect(getShelterName(createShelter({ address: '' }), getTranslator('en'))).toBe(
    'Shelter 100001-7',
  );
});

test('a capacity of 0 is unknown', () => {
  expect(describeCapacity(createShelter({ capacity: 0 }), getTranslator('en'))).toBe(
    'Capacity unknown',
  );
});
