import { SOURCE_IDS } from '@/domain/events/event';
import { MINUTE_MS } from '@/domain/time/durations';

import { generateLargeEventSet } from '../../../dev/scenarios/generatedEvents';
import { buildScenarioData } from '../../../dev/scenarios/scenarios';
import { advanceClock, installFakeClock, setClock } from '../../support/clock';
import { createVma, createWarning, START_TIME } from '../../support/items';
import { createMemoryStorage } from '../../support/memoryStorage';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

async function restartOffline(app) {
  SOURCE_IDS.forEach((sourceId) => app.server.setFault(sourceId, 'disconnect'));
  await app.restartApp();
  await app.pollAllSources();
  SOURCE_IDS.forEach((sourceId) => app.server.setFault(sourceId, null));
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

describe('5,000 events', () => {
  let app;
  beforeAll(async () => {
    setClock(START_TIME);
    app = await launchAndPoll(generateLargeEventSet(5000, START_TIME));
  });

  test("stay far within Android's AsyncStorage limits", () => {
    expect(Buffer.byteLength([...app.services.storage.values.values()].join())).toBeLessThan(1e6);
  });

  test('all survive a restart', async () => {
    const itemCount = app.getItems().length;
    await restartOffline(app);
    expect([itemCount > 4500, app.getItems().length]).toEqual([true, itemCount]);
  });

  test('need only one delta request after a restart', async () => {
    await app.restartApp();
    app.requests.length = 0;
    await app.pollSource('traffic');
    expect(app.requests).toMatchObject([{ body: expect.stringMatching(/changeid="\d{19}"/) }]);
  });
});

test.each([
  ['truncated', (text) => text.slice(0, -20)],
  ['missing a field in one event', (text) => text.replace('"issuedAt"', '"issued"')],
])('a stored value that is %s is restored by the next poll', async (_name, damageText) => {
  const app = await launchAndPoll({ weather: [1, 2].map((id) => createWarning({ id })) });
  const { values } = app.services.storage;
  values.set('varsko/sources/weather', damageText(values.get('varsko/sources/weather')));
  await app.restartApp();
  await app.pollSource('weather');
  expect(app.getItems('weather')).toHaveLength(2);
});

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

test("the keys of release 1.0.0's event cache are removed", async () => {
  const keys = SOURCE_IDS.flatMap((id) =>
    ['head', 'tail', 'meta'].map((part) => `varsko/events/${id}/${part}`),
  );
  const storage = createMemoryStorage(Object.fromEntries(keys.map((key) => [key, '{}'])));
  await launchAndPoll({}, { services: { storage } });
  expect(keys.filter((key) => storage.values.has(key))).toEqual([]);
});
