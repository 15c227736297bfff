import { SOURCE_IDS } from '@/domain/events/event';
import { getSourceHealth } from '@/domain/status/sourceHealth';
import { MINUTE_MS } from '@/domain/time/durations';
import { getCacheKeys } from '@/services/events/eventCache';

import { generateStorm } from '../../../dev/scenarios/generatedStorm';
import { buildScenarioData } from '../../../dev/scenarios/scenarios';
import { advanceClock, installFakeClock } from '../../support/clock';
import { createNews, createVma, createWarning, START_TIME } from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

async function restartOffline(app) {
  SOURCE_IDS.forEach((sourceId) => app.server.setFault(sourceId, 'disconnect'));
  await app.restartApp();
  await app.pollAllSources();
}

test.each(['vma', 'storm'])(
  'the events of scenario %s survive a restart unchanged',
  async (name) => {
    const app = await launchAndPoll(buildScenarioData(name, START_TIME));
    const events = app.getEvents();
    await restartOffline(app);
    expect(app.getEvents()).toEqual(events);
  },
);

describe('a storm of 5,000 events', () => {
  test("stays within Android's storage limits", async () => {
    const app = await launchAndPoll(generateStorm(5000, START_TIME));
    const sizes = [...app.services.storage.values.values()].map((value) =>
      Buffer.byteLength(value),
    );

    expect(app.getItems().length).toBeGreaterThan(4500);
    expect(Math.max(...sizes)).toBeLessThan(1_500_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3_600_000);
  });

  test('loses no local event when it is trimmed', async () => {
    const app = await launchAndPoll({ traffic: generateStorm(5000, START_TIME).traffic });
    const getLocalEvents = () =>
      app
        .getItems()
        .filter(({ isLocal }) => isLocal)
        .map(({ event }) => event);
    const [localEvents, itemCount] = [getLocalEvents(), app.getItems().length];
    await restartOffline(app);

    expect(app.getItems().length).toBeLessThan(itemCount);
    expect(getLocalEvents()).toEqual(localEvents);
  });
});

test('a trimmed news cache is not fresh after a restart', async () => {
  const body = 'Koka vattnet. '.repeat(2000);
  const news = Array.from({ length: 10 }, (_, index) =>
    createNews({ id: String(index + 1), body }),
  );
  const app = await launchAndPoll({ news });
  await restartOffline(app);

  expect(app.getItems('news').length).toBeLessThan(news.length);
  expect(getSourceHealth('news', app.getStatus('news'), Date.now())).toBe('unavailable');
});

test('a trimmed weather cache is not calm after a restart', async () => {
  const incident = ['Stormbyar. '.repeat(2000), 'Storm gusts. '.repeat(2000)];
  const weather = Array.from({ length: 30 }, (_, index) =>
    createWarning({ id: index + 1, areaIds: [25], geometry: undefined, incident }),
  );
  const app = await launchAndPoll({ weather });
  await restartOffline(app);

  expect(app.getItems('weather').length).toBeLessThan(weather.length);
  expect(app.getBanner().type).toBe('cannotCheck');
});

test.each(['meta', 'head', 'tail'])(
  'a damaged %s value is not calm, and the next poll restores all',
  async (part) => {
    const weather = [1, 2, 3, 4, 5, 6].map((id) =>
      createWarning({ id, areaIds: [25], geometry: undefined }),
    );
    const app = await launchAndPoll({ weather });
    app.services.storage.values.set(getCacheKeys('weather')[part], '{"revision":');
    await restartOffline(app);
    expect(app.getBanner().type).toBe('cannotCheck');

    app.server.setFault('weather', null);
    await app.pollSource('weather');
    expect(app.getItems('weather')).toHaveLength(6);
  },
);

test('events that could not be written are written once there is room', async () => {
  const app = await launchAndPoll({});
  app.services.storage.isFull = true;
  await app.pollSource('vma', [createVma()]);
  app.services.storage.isFull = false;
  advanceClock(MINUTE_MS);
  await app.pollSource('vma');
  await restartOffline(app);
  expect(app.getBanner().type).toBe('alert');
});
