import { ACTION_CARDS } from '@/content/actionCards';
import { ADVICE_GROUPS, ADVICE_IDS, ADVICE_SECTIONS } from '@/content/advice';
import { BUNDLED_ITEMS } from '@/content/checklists';
import { FLAME_WARNING } from '@/content/flameWarning';
import { ADVICE_PAGES } from '@/content/pages';
import { PHONE_NUMBERS } from '@/content/phoneNumbers';
import { SIGNALS, SIREN_ADVICE } from '@/content/signals';
import { ADVICE_SOURCES } from '@/content/sources';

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
  ADVICE_GROUPS,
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
    [/ halvt? /, /\bhalf\b/i],
    [/vecka/, /\bweek/],
    [/ månad/, /\bmonth/],
  ])('agree on the spelled-out figure %s', (swedishPattern, englishPattern) => {
    const mismatches = ALL_TEXTS.filter(
      ({ sv, en }) => swedishPattern.test(sv) !== englishPattern.test(en),
    );
    expect(mismatches).toEqual([]);
  });
});

test('every section is in a guide', () => {
  const groupedIds = Object.values(ADVICE_GROUPS)
    .flat()
    .flatMap(({ adviceIds }) => adviceIds);
  expect(new Set(groupedIds)).toEqual(new Set(ADVICE_IDS));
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

test.each(['SEK 1,000', 'fallen power line', 'never surrender', 'Bris', 'windowless', '4–7 hours'])(
  'the secondary fact "%s" is excluded from the credit',
  (phrase) => {
    const points = ALL_ADVICE.flatMap((advice) => advice.points).filter(({ en }) =>
      en.includes(phrase),
    );
    expect(new Set(points.map((point) => point.isSecondary))).toEqual(new Set([true]));
  },
);

test('item ids are unique and cannot collide with own items', () => {
  const itemIds = BUNDLED_ITEMS.map(({ id }) => id);
  expect(new Set(itemIds).size).toBe(itemIds.length);
  expect(itemIds.filter((id) => id.startsWith('own-'))).toEqual([]);
});

test('item ids, to which stored progress refers, are unchanged', () => {
  expect(BUNDLED_ITEMS.map(({ id }) => id).sort()).toMatchSnapshot();
});
