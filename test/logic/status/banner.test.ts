import { SOURCE_IDS } from '@/domain/events/event';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { buildScenarioData } from '../../../dev/scenarios/scenarios';
import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { advanceClock, installFakeClock } from '../../support/clock';
import { BAD_RESPONSES } from '../../support/faults';
import { createVma, createWarning, START_TIME } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

installFakeClock();

test('the banner is calm when VMA and weather are fresh and empty', async () => {
  expect((await launchAndPoll({})).getBanner().type).toBe('calm');
});

test('the banner is not calm before the first response', async () => {
  expect((await launchTestApp()).getBanner().type).toBe('cannotCheck');
});

describe.each(['vma', 'weather'])('when %s answers with', (sourceId) => {
  test.each(BAD_RESPONSES)('%s, the banner is not calm', async (_name, fault, expectedError) => {
    const app = await launchTestApp();
    app.server.setFault(sourceId, fault);
    await app.pollAllSources();

    expect(app.getErrorCode(sourceId)).toBe(expectedError);
    expect(app.getBanner().type).toBe('cannotCheck');
  });
});

test.each([
  ['vma', 'weather', 3],
  ['weather', 'vma', 15],
])(
  'calm ends when the last good %s response is too old',
  async (_staleId, freshId, maxAgeMinutes) => {
    const app = await launchAndPoll({});
    advanceClock(maxAgeMinutes * MINUTE_MS - SECOND_MS);
    await app.pollSource(freshId);
    expect(app.getBanner().type).toBe('calm');
    advanceClock(SECOND_MS);
    expect(app.getBanner().type).toBe('cannotCheck');
  },
);

describe('a minute after a calm response', () => {
  const UNREADABLE_WARNINGS = [createWarning({ level: 'RED', areaIds: [], geometry: undefined })];
  let app;
  beforeEach(async () => {
    app = await launchAndPoll({});
    advanceClock(MINUTE_MS);
  });

  test('going offline ends calm at once', () => {
    app.setConnectivity({ isOnline: false });
    expect(app.getBanner().type).toBe('cannotCheck');
  });

  test('a restart is not calm before its own responses', async () => {
    await app.restartApp();
    expect(app.getCoverage()).toMatchObject({ health: 'checking' });
  });

  test('a failure after a restart gives the time of the last good response', async () => {
    app.server.setFault('vma', SERVER_ERROR);
    await app.restartApp();
    await app.pollAllSources();
    expect(app.getCoverage().checkedAt).toBe(new Date(START_TIME).toISOString());
  });

  describe.each([
    ['status 503 for VMA', 'vma', '', {}, 503],
    ['status 503 for weather', 'weather', '', {}, 503],
    ['an unreadable weather warning', 'weather', JSON.stringify(UNREADABLE_WARNINGS)],
    ['a VMA list in an unknown envelope', 'vma', JSON.stringify({ items: [createVma()] })],
    ['a weather list over 20 MB', 'weather', '[]', { 'Content-Length': '20000001' }],
  ])('%s', (_name, sourceId, body, headers = {}, status = 200) => {
    beforeEach(async () => {
      app.server.setFault(sourceId, { status, body, headers });
      await app.pollSource(sourceId);
    });

    test('ends calm at once', () => {
      expect(app.getBanner().type).toBe('cannotCheck');
    });

    test('still rules out calm after a restart without a network', async () => {
      app.server.setFault(sourceId, 'disconnect');
      await app.restartApp();
      await app.pollAllSources();
      expect(app.getBanner().type).toBe('cannotCheck');
    });

    test('is cleared by the next good response', async () => {
      app.server.setFault(sourceId, null);
      await app.pollSource(sourceId);
      expect(app.getBanner().type).toBe('calm');
    });
  });
});

describe('an unreadable warning', () => {
  function createUnreadableWarning(areaIds) {
    const warning = createWarning({ id: 9, areaIds });
    delete warning.warningAreas[0].id;
    return warning;
  }

  test.each([
    ['in the own county', [25, 3], 'cannotCheck'],
    ['in another county', [25], 'calm'],
    ['at sea', [57], 'calm'],
    ['with an unknown area id', [25, 99], 'cannotCheck'],
    ['without counties', [], 'cannotCheck'],
  ])('%s gives the banner state for its area', async (_name, areaIds, expectedType) => {
    const app = await launchAndPoll({ weather: [createUnreadableWarning(areaIds)] });
    expect(app.getBanner().type).toBe(expectedType);
  });

  test('still rules out calm after a restart, with the list unchanged', async () => {
    const app = await launchAndPoll({ weather: [createUnreadableWarning([3])] });
    await app.restartApp();
    await app.pollAllSources();
    expect(app.getBanner().type).toBe('cannotCheck');
  });
});

test('an unreadable VMA item raises the banner', async () => {
  expect((await launchAndPoll({ vma: [42] })).getBanner()).toMatchObject({
    item: { event: { kind: 'vma' } },
  });
});

test('the banner counts the other alerts', async () => {
  const app = await launchAndPoll({
    vma: [createVma(), createVma({ id: '2' })],
    weather: [createWarning()],
  });
  expect(app.getBanner().otherCount).toBe(2);
});

test('a restart while the portal is down still shows the last VMA', async () => {
  const app = await launchAndPoll({ vma: [createVma()] });
  app.server.setFault('vma', SERVER_ERROR);
  advanceClock(5 * DAY_MS);
  await app.restartApp();
  await app.pollAllSources();
  expect(app.getBanner().item.event.id).toBe('vma-1');
});

test('the stored VMA is on the banner before any request', async () => {
  const app = await launchAndPoll({ vma: [createVma()] });
  app.requests.length = 0;
  await app.restartApp();
  expect([app.getBanner().type, app.requests]).toEqual(['alert', []]);
});

describe('with no area', () => {
  const options = { settings: { homeMunicipality: null } };

  test('the banner asks for one', async () => {
    expect((await launchAndPoll({ weather: [createWarning()] }, options)).getBanner().type).toBe(
      'noArea',
    );
  });

  test('any VMA in the country takes the banner', async () => {
    const app = await launchAndPoll({ vma: [createVma({ areas: ['Kiruna'] })] }, options);
    expect(app.getBanner().type).toBe('alert');
  });
});

test.each(SOURCE_IDS)('a failing %s source leaves the others untouched', async (failingId) => {
  const app = await launchTestApp({ data: buildScenarioData('vma', START_TIME) });
  app.server.setFault(failingId, SERVER_ERROR);
  await app.pollAllSources();
  expect(SOURCE_IDS.filter((id) => app.getStatus(id).fetchedAt === null)).toEqual([failingId]);
});
