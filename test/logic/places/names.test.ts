import fc from 'fast-check';

import {
  ALL_MUNICIPALITY_CODES,
  compactAreaCodes,
  COUNTIES,
  expandAreaCodes,
  MUNICIPALITIES,
} from '@/domain/places/municipalities';
import { searchMunicipalities } from '@/domain/places/municipalitySearch';
import { resolvePlaceName } from '@/domain/places/placeNames';

describe('names from sources', () => {
  test.each([
    ['Göteborgs kommun', ['1480']],
    ['  GÖTEBORGS   STAD ', ['1480']],
    ['Gothenburg', ['1480']],
    ['Borås kommun', ['1490']],
    ['Falu kommun', ['2080']],
    ['Skåne County', ['12']],
    ['Skåne', ['12']],
    ['Dalarnas län', ['20']],
    ['Håbo'.normalize('NFD'), ['0305']],
    ['Habo', ['0643']],
    ['Visby', ['0980']],
    ['Mora', ['2062', '2082']],
    ['Sweden', ['SE']],
    ['Atlantis', []],
  ])('"%s" is %j', (name, expectedCodes) => {
    expect(resolvePlaceName(name)).toEqual(expectedCodes);
  });

  test('every municipality resolves from its long form', () => {
    const codes = MUNICIPALITIES.flatMap(({ name }) => resolvePlaceName(`${name} kommun`));
    expect(codes).toEqual(ALL_MUNICIPALITY_CODES);
  });

  test('every county resolves from its official name', () => {
    expect(COUNTIES.flatMap(({ name }) => resolvePlaceName(name))).toEqual(
      COUNTIES.map(({ code }) => code),
    );
  });
});

describe('municipality search', () => {
  const searchNames = (query) =>
    searchMunicipalities(query).map(({ municipality }) => municipality.name);

  test.each([
    ['malmo', 'Malmö'],
    ['OSTERSUND ', 'Östersund'],
    ['Visby', 'Gotland'],
    ['upplands bro', 'Upplands-Bro'],
    ['lunds kommun', 'Lund'],
    ['sala', 'Sala'],
  ])('"%s" finds %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test('an empty query lists all 290 in Swedish order', () => {
    expect(searchNames(' ')).toEqual(
      MUNICIPALITIES.map(({ name }) => name).sort(new Intl.Collator('sv').compare),
    );
  });
});

test('property: compacting and expanding area codes loses nothing', () => {
  const areaCodes = fc.subarray([...ALL_MUNICIPALITY_CODES, ...COUNTIES.map(({ code }) => code)]);
  fc.assert(
    fc.property(areaCodes.map(expandAreaCodes), (codes) => {
      expect(expandAreaCodes(compactAreaCodes(codes))).toEqual(codes);
    }),
  );
});
