import { ADVICE_IDS, ADVICE_SECTIONS } from '@/content/advice';
import { ACTION_CARDS } from '@/content/cards';
import { BUNDLED_ITEMS } from '@/content/checklists';
import { FLAME_WARNING } from '@/content/flameWarning';
import { GUIDE_ADVICE } from '@/content/guideAdvice';
import { LIBRARY_SUBJECTS } from '@/content/library';
import { ADVICE_PAGES } from '@/content/pages';
import { PHONE_NUMBERS } from '@/content/phoneNumbers';
import { SIGNALS, SIREN_ADVICE } from '@/content/signals';
import { ADVICE_SOURCES } from '@/content/sources';
import { includeParts } from '@/domain/prepare/checklist';
import { buildStepsSpeech, describeSources } from '@/i18n/prepare/adviceText';
import { getTranslator } from '@/i18n/translator';

const ALL_ADVICE = [
  ...Object.values(ADVICE_SECTIONS),
  ...Object.values(ACTION_CARDS),
  SIREN_ADVICE,
];
const FLAME_PATTERN = /\b(stove|heater|candle|grill|fireplace|boil)/i;

function collectTexts(value) {
  if (typeof value !== 'object') return [];
  if ('sv' in value || 'en' in value) return [value];
  return Object.entries(value).flatMap(([key, child]) =>
    key === 'keywords' ? [] : collectTexts(child),
  );
}

const ALL_TEXTS = collectTexts([
  ALL_ADVICE,
  GUIDE_ADVICE,
  LIBRARY_SUBJECTS,
  ADVICE_SOURCES,
  BUNDLED_ITEMS,
  FLAME_WARNING,
  PHONE_NUMBERS,
  SIGNALS,
]);

const extractFigures = (text) => text.replace(/(\d)[,\u00a0](?=\d{3})/g, '$1').match(/[−+]?\d+/g);

describe('the two languages', () => {
  test('have every section, point and item', () => {
    expect(ALL_TEXTS.length).toBeGreaterThan(300);
    expect(ALL_TEXTS.filter(({ sv, en }) => !sv?.trim() || !en?.trim())).toEqual([]);
  });

  test('give the same figures in the same order', () => {
    for (const { sv, en } of ALL_TEXTS) {
      expect({ en, figures: extractFigures(sv) }).toEqual({ en, figures: extractFigures(en) });
    }
  });

  test.each([
    [/ två /, /\b(two|twice)\b/],
    [/ tre /, /\bthree\b/],
    [/ halv[at]? /, /\bhalf\b/i],
    [/veck(a|or)/, /\bweek/],
    [/ månad/, /\bmonth/],
  ])('agree on the spelled-out figure %s', (swedishPattern, englishPattern) => {
    const mismatches = ALL_TEXTS.filter(
      ({ sv, en }) => swedishPattern.test(sv) !== englishPattern.test(en),
    );
    expect(mismatches).toEqual([]);
  });
});

describe('the library', () => {
  test('lists every card once', () => {
    expect(LIBRARY_SUBJECTS.flatMap(({ cardIds }) => cardIds).sort()).toEqual(
      Object.keys(ACTION_CARDS).sort(),
    );
  });

  test('lists every section once, unless a card has the same steps', () => {
    const expectedIds = ADVICE_IDS.filter(
      (id) => ACTION_CARDS[id]?.points !== ADVICE_SECTIONS[id].points,
    );
    expect(LIBRARY_SUBJECTS.flatMap(({ adviceIds }) => adviceIds).sort()).toEqual(
      expectedIds.sort(),
    );
  });
});

test('all advice names a source and links to a page that is not a front page', () => {
  for (const { sources, page } of ALL_ADVICE) {
    expect(sources.length).toBeGreaterThan(0);
    for (const url of Object.values(ADVICE_PAGES[page])) {
      expect(url).toMatch(/^https:\/\/[\w.]+\.(se|nu)\/\w+/);
    }
  }
});

test('advice on heating or cooking carries the flame warning, unless it is that warning', () => {
  const adviceWithoutWarning = ALL_ADVICE.filter(
    ({ points, hasFlameWarning }) =>
      !hasFlameWarning && points.some(({ en }) => FLAME_PATTERN.test(en)),
  );
  expect(adviceWithoutWarning).toEqual([ADVICE_SECTIONS['fire-and-carbon-monoxide']]);
});

test('items for heating or cooking carry the flame warning', () => {
  const flameItems = BUNDLED_ITEMS.filter(({ title, hint }) =>
    FLAME_PATTERN.test(`${title.en} ${hint.en}`),
  );
  expect(flameItems.map((item) => item.hasFlameWarning)).toEqual([true, true, true]);
});

test.each([
  ['air-raid', 'others’ summaries of official advice'],
  ['power-cut', 'sources outside Sweden'],
  ['power-cut', 'the Poisons Information Centre'],
  ['cardiac-arrest', 'the Swedish Red Cross'],
])('the credit of the card %s names %s', (cardId, expectedSource) => {
  expect(describeSources(ACTION_CARDS[cardId], getTranslator('en'))).toContain(expectedSource);
});

describe('a card that is read aloud', () => {
  const getSpeech = (cardId) =>
    buildStepsSpeech('', ACTION_CARDS[cardId], getTranslator('sv')).text;

  test('has its ranges in words and 112 in digits', () => {
    expect(getSpeech('cardiac-arrest')).toMatch(/Steg 2\..*Ring 1 1 2.*Steg 3\..*5 till 6 cm/);
  });

  test('includes its carbon monoxide warning', () => {
    expect(getSpeech('power-cut')).toContain('Kolmonoxid kan döda');
  });
});

test('section ids, which are public links, are unchanged', () => {
  expect([...ADVICE_IDS].sort()).toMatchSnapshot();
});

test('item ids are unique and cannot collide with own items', () => {
  const itemIds = includeParts(BUNDLED_ITEMS).map(({ id }) => id);
  expect(new Set(itemIds).size).toBe(itemIds.length);
  expect(itemIds.filter((id) => id.startsWith('own-'))).toEqual([]);
});

test('item ids, to which stored progress refers, are unchanged', () => {
  expect(
    includeParts(BUNDLED_ITEMS)
      .map(({ id }) => id)
      .sort(),
  ).toMatchSnapshot();
});
