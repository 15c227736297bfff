// A point can be read or heard alone, so each must carry its own condition.
import { ADVICE_SECTIONS } from '@/content/advice';
import { ACTION_CARDS } from '@/content/cards';
import { BUNDLED_ITEMS } from '@/content/checklists';
import { SIGNALS } from '@/content/signals';

const CARDS_AND_PARTS = Object.values(ACTION_CARDS).flatMap((card) => [
  card,
  ...(card.parts ?? []),
]);
const ALL_POINTS = [
  ...[...Object.values(ADVICE_SECTIONS), ...CARDS_AND_PARTS, ...SIGNALS].flatMap(
    ({ points }) => points,
  ),
  ...BUNDLED_ITEMS.map(({ hint }) => hint),
];

test.each([
  ['en', /go inside/i, /outdoors|told otherwise|no other instructions|alarm sounds|posting order/],
  ['sv', /gå in(omhus)? .*stäng/i, /utomhus|andra instruktioner|när larmet kommer/],
  ['en', /recovery position/i, /breath\w+ normally/],
  ['sv', /sidoläge/i, /andas normalt/],
  ['en', /cut the power|off the (gas and )?electricity/i, /safely/],
  ['sv', /bryt\w* (du )?strömmen|stäng av gas och el/i, /utan fara/],
  ['en', /check your fuses/i, /unless water/],
  ['sv', /kontrollera säkringar/i, /inte om vatten/],
  ['en', /fallen power line/i, /15 metres/],
  ['en', /not admit pets|pets may not/i, /guide/i],
  ['sv', /djur får inte/i, /ledar/i],
  ['en', /stay in your flat/, /not in yours/],
  ['sv', /stanna i lägenheten/, /inte hos dig/],
  ['en', /run the engine/i, /exhaust pipe clear/],
  ['en', /unboiled water/i, /boil notice/],
  ['en', /pressure dressing/i, /^Only if the bleeding slows/],
  ['en', /SEK 1,000/, /one week/],
])('in %s, every point with %s also has %s', (language, instructionPattern, conditionPattern) => {
  const texts = ALL_POINTS.map((point) => point[language]).filter((text) =>
    instructionPattern.test(text),
  );
  expect(texts).not.toEqual([]);
  expect(texts.filter((text) => !conditionPattern.test(text))).toEqual([]);
});

const joinEnglishPoints = ({ points }) => points.map(({ en }) => en).join(' ');

test.each([
  ['flooding', /Never step into water that may be live/],
  ['gas-and-smoke', /^If there is a fire or a smell of gas inside your own home, get out/],
  ['safe-water', /Boiling does not remove chemicals/],
  ['thunder', /^Go indoors/],
  ['nuclear-attack', /Stay under cover and do not try to travel/],
  ['medicines', /at least a month/],
  ['vma', /Do not call 112 to ask/],
])('the section %s says %s', (adviceId, expectedPattern) => {
  expect(joinEnglishPoints(ADVICE_SECTIONS[adviceId])).toMatch(expectedPattern);
});

test.each([
  ['evacuation', /^Leave at once.*Take your phone/],
  ['vma', /Do not call 112 to ask/],
])('the card %s says %s', (cardId, expectedPattern) => {
  expect(joinEnglishPoints(ACTION_CARDS[cardId])).toMatch(expectedPattern);
});

test('the power-cut section under a storm warning carries the carbon monoxide warning', () => {
  expect(ADVICE_SECTIONS['power-cut-first-steps'].hasFlameWarning).toBe(true);
});

test('CPR on a child begins with five breaths, and leaves the technique to the operator', () => {
  const text = joinEnglishPoints(
    ACTION_CARDS['cardiac-arrest'].parts.find(({ id }) => id === 'child'),
  );
  expect(text.match(/\d+/g)).toEqual(['5', '112']);
});

test('no point advises a tourniquet, for which the sources are weak', () => {
  expect(ALL_POINTS.filter(({ en }) => /tourniquet/i.test(en))).toEqual([]);
});
