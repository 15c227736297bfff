import fc from 'fast-check';

import { ADVICE_SECTIONS } from '@/content/advice';
import { BUNDLED_ITEMS } from '@/content/checklists';
import { LANGUAGES } from '@/domain/text/language';
import { getTranslator } from '@/i18n/translator';
import { searchPrepare, selectItemSearch } from '@/services/prepare/prepareSearch';

import { launchPrepareApp } from './prepareApp';

let app;
beforeEach(async () => {
  app = await launchPrepareApp();
});

function searchIds(query, language) {
  const searchItems = selectItemSearch(app.getRootState(), language);
  const { adviceHits, itemHits } = searchPrepare(query, searchItems, getTranslator(language));
  return { advice: adviceHits.map(({ id }) => id), items: itemHits.map(({ id }) => id) };
}

test.each([
  ['sv', 'VATTNET', 'storing-water'],
  ['sv', 'stromavbrottet', 'power-cut'],
  ['sv', 'skyddsrummen', 'shelters'],
  ['sv', 'oversvamningar', 'flooding'],
  ['sv', 'hunden', 'pets'],
  ['sv', 'bränder', 'wildfire'],
  ['sv', 'jodtablett', 'nuclear-accident'],
  ['sv', 'hesa fredrik', 'signals'],
  ['sv', 'vad gör jag vid åska', 'thunder'],
  ['sv', 'skydsrum', 'shelters'],
  ['en', ' Floods ', 'flooding'],
  ['en', 'evacuating', 'evacuation'],
  ['en', 'boiling water', 'safe-water'],
  ['en', 'how do I stop bleeding?', 'bleeding'],
  ['en', 'carbon monoxid', 'fire-and-carbon-monoxide'],
  ['en', 'skyddsrum', 'shelters'],
  ['sv', 'hjärtstopp', 'calling-for-help'],
  ['sv', 'skjutning', 'attack'],
  ['en', '911', 'calling-for-help'],
  ['en', '112', '112'],
  ['en', '11414', '114 14'],
  ['en', '114 14', '114 14'],
])('in %s, "%s" has %s among the first three hits', (language, query, expectedId) => {
  expect(searchIds(query, language).advice.slice(0, 3)).toContain(expectedId);
});

test.each([
  ['sv', 'ficklampor', 'torch'],
  ['sv', 'öppnare', 'tin-opener'],
  ['sv', 'nyckel', 'id-and-keys'],
  ['en', 'battery', 'spare-batteries'],
  ['en', 'torches', 'torch'],
  ['en', 'nappy', 'nappies'],
])('in %s, "%s" finds the item %s', (language, query, expectedId) => {
  expect(searchIds(query, language).items).toContain(expectedId);
});

test.each(LANGUAGES)('every section and item is found by its %s title', (language) => {
  for (const [id, { title }] of Object.entries(ADVICE_SECTIONS)) {
    expect(searchIds(title[language], language).advice).toContain(id);
  }
  for (const { id, title } of BUNDLED_ITEMS) {
    expect(searchIds(title[language], language).items).toContain(id);
  }
});

test('an own item is found by its name and by its note', () => {
  app.addOwnItem('own-1', 'Crème fraîche');
  app.setDetails('own-1', { note: 'Behind the skis' });

  expect(searchIds('creme', 'en').items).toEqual(['own-1']);
  expect(searchIds('skis', 'en').items).toEqual(['own-1']);
});

test('a tick does not rebuild the index', () => {
  const searchItems = selectItemSearch(app.getRootState(), 'en');
  app.tickItem('torch');
  expect(selectItemSearch(app.getRootState(), 'en')).toBe(searchItems);
});

test.each(['xylophone', '(*[', ''])('"%s" finds nothing', (query) => {
  expect(searchIds(query, 'en')).toEqual({ advice: [], items: [] });
});

test('letter case never changes the result', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(...LANGUAGES), (query, language) => {
      expect(searchIds(query.toUpperCase(), language)).toEqual(searchIds(query, language));
    }),
  );
});
