import fc from 'fast-check';

import { ADVICE_SECTIONS } from '@/content/advice';
import { BUNDLED_ITEMS } from '@/content/checklists';
import { getStem } from '@/domain/search/wordForms';
import { LANGUAGES } from '@/domain/text/language';
import { saveContact, updatePlan } from '@/redux/slices/prepareSlice';
import { searchPrepare, selectSearch } from '@/services/prepare/prepareSearch';

import { launchPrepareApp } from './prepareApp';
import { SEARCH_QUERIES } from './searchQueries';

// Shared, since each new store builds the index again.
let app;
beforeAll(async () => {
  app = await launchPrepareApp();
});

const findHits = (query, language) => searchPrepare(query, app.getRootState(), language);

function searchIds(query, language) {
  return findHits(query, language).map(({ kind, id }) => (kind === 'planField' ? 'plan' : id));
}

describe.each(LANGUAGES)('the evaluation queries, with the app in %s', (language) => {
  const queries = Object.values(SEARCH_QUERIES).flat();
  const listMisses = (hitCount) =>
    queries.filter(
      ([query, ...expectedIds]) =>
        !searchIds(query, language)
          .slice(0, hitCount)
          .some((id) => expectedIds.includes(id)),
    );

  test('have the right topic first in at least 90 %', () => {
    expect(listMisses(1).length / queries.length).toBeLessThanOrEqual(0.1);
  });

  test('all have the right topic in the first three', () => {
    expect(listMisses(3)).toEqual([]);
  });
});

test.each([
  ['sv', 'vad betyder sirenen', 'signals'],
  ['en', 'what does the alarm mean', 'signals'],
  ['sv', 'koka dricksvatten', 'safe-water'],
  ['sv', 'rena dricksvatten', 'safe-water'],
  ['en', 'treat water', 'safe-water'],
  ['sv', 'HLR', 'cardiac-arrest'],
  ['sv', 'hjärtstopp', 'cardiac-arrest'],
  ['sv', 'hjart stopp', 'cardiac-arrest'],
  ['sv', 'brand i lägenhet', 'fire'],
  ['sv', 'lägenhetsbrand', 'fire'],
  ['sv', 'spara batteri', 'saving-battery'],
  ['sv', 'strömlöst', 'power-cut'],
  ['sv', 'trygghetslarm', 'care-alarms'],
  ['sv', 'insnöad', 'stuck-in-car'],
  ['en', 'meeting place', 'plan'],
  ['en', 'insulin in a power cut', 'chilled-medicine'],
  ['sv', 'mormors larm funkar inte', 'care-alarms'],
  ['sv', 'skogsbrand nära huset', 'wildfire'],
  ['sv', 'gasutsläpp', 'gas-and-smoke'],
  ['sv', 'vatten', 'storing-water'],
  ['en', 'chokign', 'choking'],
  ['en', 'defibri', 'cardiac-arrest'],
])('in %s, "%s" leads with %s', (language, query, expectedId) => {
  expect(searchIds(query, language)[0]).toBe(expectedId);
});

const combinePhrases = (...lists) =>
  lists.reduce((queries, list) =>
    queries.flatMap((query) => list.map((phrase) => `${query} ${phrase}`)),
  );

const INDOOR_DANGER_QUERIES = {
  sv: combinePhrases(
    [
      'brand',
      'det brinner',
      'eld',
      'rök',
      'giftig rök',
      'brandrök',
      'gas',
      'gasläcka',
      'gasutsläpp',
      'luktar gas',
      'giftig gas',
    ],
    [
      'inne',
      'inomhus',
      'hemma',
      'i köket',
      'i lägenheten',
      'i huset',
      'i källaren',
      'i garaget',
      'i sovrummet',
    ],
    ['', 'vad gör jag', 'ska jag stanna inne', 'ska vi vara ute'],
  ),
  en: combinePhrases(
    [
      'fire',
      'flames',
      'smoke',
      'toxic smoke',
      'fumes',
      'gas',
      'gas leak',
      'smell of gas',
      'toxic gas',
    ],
    [
      'inside',
      'indoors',
      'at home',
      'in the kitchen',
      'in my flat',
      'in the house',
      'in the basement',
      'in the garage',
      'in my room',
    ],
    ['', 'what do I do', 'should I stay inside', 'should we go outside'],
  ),
};

test.each(LANGUAGES)(
  'in %s, every indoor fire or gas query leads with a topic that says to get out',
  (language) => {
    const safeIds = ['fire', 'gas-smell', 'fire-and-carbon-monoxide'];
    const unsafeQueries = INDOOR_DANGER_QUERIES[language].filter((query) => {
      const [hit] = findHits(query, language);
      return !safeIds.includes(hit?.id) || hit.part?.id === 'stairwell';
    });
    expect(unsafeQueries).toEqual([]);
  },
);

test.each([
  ['en', 'unconscious but not breathing'],
  ['en', 'unconscious and not breathing normally'],
  ['sv', 'medvetslös men andas inte normalt'],
])('in %s, "%s" leads with CPR and not the recovery position', (language, query) => {
  expect(findHits(query, language)[0]).toEqual({ kind: 'card', id: 'cardiac-arrest' });
});

test.each([
  ['sv', 'satt i halsen', 'payments'],
  ['sv', 'trygghetslarm', 'signals'],
  ['en', 'heart attack', 'attack'],
])('in %s, "%s" does not offer %s', (language, query, unrelatedId) => {
  expect(searchIds(query, language)).not.toContain(unrelatedId);
});

test.each([
  ['sv', 'VATTNET', 'storing-water'],
  ['sv', 'stromavbrottet', 'power-cut'],
  ['sv', 'skyddsrummen', 'shelters'],
  ['sv', 'oversvamningar', 'flooding'],
  ['sv', 'hunden', 'pets'],
  ['sv', 'bränder', 'fire'],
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
  ['sv', 'skjutning', 'attack'],
  ['en', '911', 'calling-for-help'],
  ['en', '112', '112'],
  ['en', '11414', '114 14'],
  ['en', '114 14', '114 14'],
])('in %s, "%s" has %s among the first three hits', (language, query, expectedId) => {
  expect(searchIds(query, language).slice(0, 3)).toContain(expectedId);
});

test.each([
  ['sv', 'ficklampor', 'torch'],
  ['sv', 'öppnare', 'tin-opener'],
  ['sv', 'nyckel', 'id-and-keys'],
  ['en', 'battery', 'spare-batteries'],
  ['en', 'torches', 'torch'],
  ['en', 'nappy', 'nappies'],
])('in %s, "%s" finds the item %s', (language, query, expectedId) => {
  expect(searchIds(query, language)).toContain(expectedId);
});

test.each(LANGUAGES)('every section and item is found by its %s title', (language) => {
  for (const [id, { title }] of Object.entries(ADVICE_SECTIONS)) {
    expect(searchIds(title[language], language)).toContain(id);
  }
  for (const { id, title } of BUNDLED_ITEMS) {
    expect(searchIds(title[language], language)).toContain(id);
  }
});

test('leaving out accents never changes the result', () => {
  for (const [query] of SEARCH_QUERIES.sv) {
    const plainQuery = query.replace(/[åä]/g, 'a').replace(/ö/g, 'o');
    expect(searchIds(plainQuery, 'sv')).toEqual(searchIds(query, 'sv'));
  }
});

test.each([
  'xylophone',
  '(*[',
  '',
  'what should I do',
  'sore throat',
  'ont i halsen',
  'baby has a fever',
  'stuck in the lift',
  'migränattack',
])('"%s" finds nothing', (query) => {
  expect(searchIds(query, 'en')).toEqual([]);
});

test('letter case never changes the result', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(...LANGUAGES), (query, language) => {
      expect(searchIds(query.toUpperCase(), language)).toEqual(searchIds(query, language));
    }),
  );
});

describe("the user's own data", () => {
  afterEach(async () => {
    app = await launchPrepareApp();
  });

  test('an own item is found by its name and by its note', () => {
    app.addOwnItem('own-1', 'Crème fraîche');
    app.setDetails('own-1', { note: 'Behind the skates' });

    expect(searchIds('creme', 'en')).toEqual(['own-1']);
    expect(searchIds('skates', 'en')).toEqual(['own-1']);
  });

  test('a contact is found by name, and by number', () => {
    app.dispatchAction(
      saveContact({ id: 'contact-1', name: 'Åsa Lindqvist', phoneNumber: '070-174 06 05' }),
    );

    expect(searchIds('asa', 'sv')[0]).toBe('contact-1');
    expect(searchIds('ring Åsa', 'sv')[0]).toBe('contact-1');
    expect(searchIds('070-174 06 05', 'sv')[0]).toBe('contact-1');
  });

  test('a contact does not outrank an emergency that mentions them', () => {
    app.dispatchAction(
      saveContact({ id: 'contact-1', name: 'Mamma', phoneNumber: '070-174 06 05' }),
    );
    expect(searchIds('mamma andas inte', 'sv')[0]).toBe('cardiac-arrest');
  });

  test('the plan is found by what the user wrote in it', () => {
    app.dispatchAction(updatePlan({ meetingPlace: 'The big oak' }));
    expect(findHits('oak', 'en')).toEqual([{ kind: 'planField', id: 'meetingPlace' }]);
  });

  test('a tick does not rebuild the index', () => {
    const searchDocuments = selectSearch(app.getRootState(), 'en');
    app.toggleItem('torch');
    expect(selectSearch(app.getRootState(), 'en')).toBe(searchDocuments);
  });
});

test.each([
  'siren sirenen sirener sirenerna',
  'explosion explosionen explosioner',
  'telefon telefonen mobil mobilen',
  'larm larmet larmen',
  'vatten vattnet',
  'skyddsrum skyddsrummet',
  'lagenhet lagenheten',
])('the Swedish words "%s" share a stem', (words) => {
  expect(new Set(words.split(' ').map((word) => getStem(word, 'sv'))).size).toBe(1);
});
