import fc from 'fast-check';

import { createEventRanker, mergeFeedItems } from '@/domain/events/ranking';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { saveFollowedPlace } from '@/redux/slices/placesSlice';

import { buildScenarioData } from '../../../dev/scenarios/scenarios';
import { installFakeClock } from '../../support/clock';
import {
  CODES,
  createNews,
  createPoliceItem,
  createSituation,
  createVma,
  createWarning,
  START_TIME,
  UPPSALA_POSITION,
} from '../../support/items';
import { launchAndPoll, pollInSequence } from '../../support/testApp';

installFakeClock();

const getIds = (items) => items.map(({ event }) => event.id);

describe('local match', () => {
  test.each([
    [['Uppsala län'], true],
    [['Sverige'], true],
    [['Sverige', 'Uppsala län'], true],
    [['Sverige', 'Skåne län'], false],
    [['Enköpings kommun'], false],
  ])('a VMA for %j is local in Uppsala: %s', async (areas, isLocal) => {
    expect((await launchAndPoll({ vma: [createVma({ areas })] })).getItems()).toMatchObject([
      { isLocal },
    ]);
  });

  test.each([
    [24, true],
    [26, false],
  ])(
    'an accident %d km south, in another municipality, is local: %s',
    async (distanceKm, isLocal) => {
      const path = [[UPPSALA_POSITION.lon, UPPSALA_POSITION.lat - distanceKm / 111.2]];
      const app = await launchAndPoll({ traffic: [createSituation(['accident'], { path })] });
      await app.moveDevice(UPPSALA_POSITION);
      expect(app.getItems()).toMatchObject([{ isLocal }]);
    },
  );
});

test('alerts are in banner order', async () => {
  const app = await launchAndPoll({
    vma: [createVma({ id: 'test', isTest: true, time: START_TIME }), createVma({ id: 'real' })],
    news: [createNews()],
    weather: ['YELLOW', 'ORANGE', 'RED', 'MESSAGE'].map((level, index) =>
      createWarning({ id: index + 1, level }),
    ),
    police: [createPoliceItem({ type: 'Explosion', time: START_TIME })],
    traffic: [createSituation(['accident'], { time: START_TIME })],
  });
  expect(getIds(app.getFeed().alerts)).toEqual([
    'vma-real',
    'weather-3-30',
    'weather-2-20',
    'police-1',
    'vma-test',
    'weather-1-10',
    'news-1',
    'traffic-1',
    'weather-4-40',
  ]);
});

describe('at one level', () => {
  const createUpcomingWarning = (id, hours, time) =>
    createWarning({ id, time, startTime: START_TIME + hours * HOUR_MS, endTime: undefined });

  test('a warning in force precedes upcoming ones, and a sooner start a later', async () => {
    const weather = [
      createUpcomingWarning(3, 60, START_TIME),
      createUpcomingWarning(2, 5, START_TIME - MINUTE_MS),
      createWarning({ id: 1 }),
    ];
    expect(getIds((await launchAndPoll({ weather })).getFeed().alerts)).toEqual([
      'weather-1-10',
      'weather-2-20',
      'weather-3-30',
    ]);
  });
});

test('the feed lists a VMA, then local, followed, other and ended items, newest first in each', async () => {
  const createAgedNews = (id, area, ageHours) =>
    createNews({ id, areas: [area], time: START_TIME - ageHours * HOUR_MS });
  const news = [
    createAgedNews('other', 'Kiruna', 1),
    createAgedNews('followed', 'Malmö', 2),
    createAgedNews('older', 'Uppsala', 4),
    createAgedNews('newer', 'Uppsala', 3),
  ];
  const app = await launchAndPoll({
    vma: [createVma({ time: START_TIME - 9 * HOUR_MS })],
    news: [...news, createAgedNews('ended', 'Uppsala', 0)],
  });
  app.dispatchAction(saveFollowedPlace({ municipalityCode: CODES.malmo, label: '', notify: true }));
  await pollInSequence(app, 'news', [news, news]);

  expect(getIds(app.getItems())).toEqual([
    'vma-1',
    'news-newer',
    'news-older',
    'news-followed',
    'news-other',
    'news-ended',
  ]);
});

test('property: the memoizing ranker equals a fresh one for any sequence of times', async () => {
  const app = await launchAndPoll(buildScenarioData('vma', START_TIME));
  const events = Object.values(app.runtime.repository.events.get()).flat();
  const { area, rankEvents } = app.runtime.areaContext.get();
  fc.assert(
    fc.property(fc.integer({ min: -72, max: 72 }), (hours) => {
      const now = START_TIME + hours * HOUR_MS;
      expect(rankEvents(events, now)).toEqual(createEventRanker(area)(events, now));
    }),
  );
});

test('property: merging sorted lists equals sorting them together', () => {
  const sortNumbers = (numbers) => [...numbers].sort((a, b) => a - b);
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(30))), (lists) => {
      const merged = mergeFeedItems(
        lists.map((list) => sortNumbers(list).map((sortKey) => ({ sortKey }))),
      );
      expect(merged.map(({ sortKey }) => sortKey)).toEqual(sortNumbers(lists.flat()));
    }),
  );
});
