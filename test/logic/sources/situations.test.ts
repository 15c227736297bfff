import { ALL_MUNICIPALITY_CODES } from '@/domain/places/municipalities';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { describePeriod } from '@/i18n/eventText';
import { getTranslator } from '@/i18n/translator';

import { advanceClock, installFakeClock } from '../../support/clock';
import { createRoadCondition, createSituation, START_TIME } from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

const launchWithSituation = (...args) => launchAndPoll({ traffic: [createSituation(...args)] });

test.each([
  [['accident'], 'accident', 'moderate', false],
  [['roadwork'], 'roadwork', 'info', true],
  [['roadwork', 'speedLimit'], 'roadwork', 'info', true],
  [['accident', 'closure'], 'closure', 'severe', false],
  [['roadwork', 'closure'], 'closure', 'severe', true],
  [['roadwork', 'accident', 'closure'], 'closure', 'severe', false],
  [['fallenTrees'], 'disruption', 'moderate', true],
  [['notice'], 'disruption', 'moderate', false],
  [['ferryCancelled'], 'disruption', 'moderate', true],
])('deviations %j make one %s of severity %s', async (types, kind, severity, isRoutine) => {
  const app = await launchWithSituation(types);
  expect(app.getEvents('traffic')).toMatchObject([{ kind, severity, isRoutine }]);
});

test("an obstruction is headed by Trafikverket's own label", async () => {
  const app = await launchWithSituation(['fallenTrees']);
  expect(app.getEvents('traffic')[0].headline).toBe('Nedfallna träd: E4');
});

test.each([{ type: 'ferryOnTime' }, { type: 'closure', isSuspended: true }])(
  '%j is left out',
  async (deviation) => {
    expect((await launchWithSituation([deviation])).getEvents('traffic')).toEqual([]);
  },
);

test('an eleven-week street closure does not take the banner', async () => {
  const endTime = START_TIME + 77 * DAY_MS;
  const app = await launchWithSituation([
    { type: 'roadwork', endTime },
    { type: 'closure', endTime },
  ]);

  expect(app.getItems('traffic')).toMatchObject([{ isLocal: true }]);
  expect(app.getBanner().type).toBe('calm');
});

test('a situation appears when its time comes, without a new response', async () => {
  const app = await launchWithSituation([{ type: 'roadwork', startTime: START_TIME + HOUR_MS }]);
  expect(app.getEvents('traffic')).toHaveLength(0);
  advanceClock(HOUR_MS);
  expect(app.getEvents('traffic')).toHaveLength(1);
});

test('the classification follows the deviations in force', async () => {
  const closure = {
    type: 'closure',
    startTime: START_TIME + HOUR_MS,
    endTime: START_TIME + 2 * HOUR_MS,
  };
  const app = await launchWithSituation(['roadwork', closure]);
  const kinds = [0, HOUR_MS, HOUR_MS].map((stepMs) => {
    advanceClock(stepMs);
    return app.getEvents('traffic')[0].kind;
  });
  expect(kinds).toEqual(['roadwork', 'closure', 'roadwork']);
});

describe('the period shown', () => {
  const atHour = (hour) => START_TIME + (hour - 13) * HOUR_MS;
  const roadwork = {
    type: 'roadwork',
    startTime: START_TIME - 5 * DAY_MS,
    endTime: Date.parse('2027-02-18T15:00:00Z'),
  };
  const closure = { type: 'closure', startTime: atHour(12), endTime: atHour(14) };
  const obstruction = { type: 'fallenTrees', endTime: atHour(14) };
  const getPeriod = (app) =>
    describePeriod(app.getEvents('traffic')[0], Date.now(), getTranslator('en'));

  test.each([
    ['a closure within roadworks', 'Until 14:00', [roadwork, closure]],
    [
      'a closure that starts with its roadworks',
      'Until 14:00',
      [{ ...roadwork, startTime: closure.startTime }, closure],
    ],
    ['a closure within open-ended roadworks', 'Until 14:00', ['roadwork', closure]],
    ['an accident within roadworks', 'Until 14:00', [roadwork, { ...closure, type: 'accident' }]],
    ['an obstruction within another disruption', 'Until 14:00', ['equipmentFault', obstruction]],
    [
      'two closures in a row',
      'Until 16:00',
      [roadwork, closure, { ...closure, startTime: atHour(14), endTime: atHour(16) }],
    ],
    [
      'roadworks before a closure',
      'Until 18 Feb 16:00',
      [roadwork, { ...closure, startTime: atHour(15), endTime: atHour(16) }],
    ],
    [
      'roadworks that pause',
      'Until 14:00',
      [
        { ...roadwork, endTime: atHour(14) },
        { ...roadwork, startTime: atHour(20) },
      ],
    ],
  ])('for %s is "%s"', async (_name, expected, deviations) => {
    expect(getPeriod(await launchWithSituation(deviations))).toBe(expected);
  });

  test("is the roadworks' once the closure is over", async () => {
    const app = await launchWithSituation([roadwork, closure]);
    advanceClock(HOUR_MS);
    expect(getPeriod(app)).toBe('Until 18 Feb 16:00');
  });

  test('starts when the closure does', async () => {
    const [event] = (await launchWithSituation([roadwork, closure])).getEvents('traffic');
    expect(Date.parse(event.startsAt)).toBe(closure.startTime);
  });
});

test('county 0 is all of Sweden', async () => {
  const app = await launchWithSituation(['notice'], { counties: [0] });
  expect(app.getEvents('traffic')[0].areas).toEqual(ALL_MUNICIPALITY_CODES);
});

test('county 2 is Stockholm', async () => {
  const app = await launchWithSituation(['accident'], { counties: [2], path: [] });
  expect(app.getEvents('traffic')[0].countyCode).toBe('01');
});

describe('road conditions', () => {
  test.each([
    [2, 'moderate', true],
    [3, 'severe', false],
    [4, 'info', true],
  ])('code %d is a listed line of severity %s', async (code, severity, isRoutine) => {
    const app = await launchAndPoll({ roadCondition: [createRoadCondition({ code })] });
    expect(app.getEvents('roadCondition')).toMatchObject([
      { severity, isRoutine, shapes: [{ type: 'LineString' }] },
    ]);
  });

  test('a normal road is on the map only', async () => {
    const app = await launchAndPoll({ roadCondition: [createRoadCondition({ code: 1 })] });
    await app.runtime.loadAllRoads();
    expect(app.getFeed().bySource.roadCondition).toMatchObject({ items: [], mapOnlyItems: [{}] });
  });
});
