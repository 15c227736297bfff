import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

import { toFetchResponse } from '../../../dev/sources/sourceServer';
import { advanceClock, installFakeClock } from '../../support/clock';
import { createRoadCondition, createSituation } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

installFakeClock();

const createSituations = (count, options) =>
  Array.from({ length: count }, (_, index) =>
    createSituation(['roadwork'], { id: `s${index}`, ...options }),
  );
const createResponse = (status, result) => ({
  status,
  body: JSON.stringify({ RESPONSE: { RESULT: [result] } }),
});

/** Polls five minutes later and returns the bodies of the requests that this poll sent. */
async function pollAgain(app, sourceId, items) {
  advanceClock(5 * MINUTE_MS);
  app.requests.length = 0;
  await app.pollSource(sourceId, items);
  return app.requests.map(({ body }) => body);
}

test('a list longer than one page is read whole', async () => {
  const app = await launchAndPoll({ traffic: createSituations(800) });
  expect(app.getEvents('traffic')).toHaveLength(800);
});

test('later polls ask only for changes, with the 19-digit id intact', async () => {
  const app = await launchAndPoll({ traffic: createSituations(3) });
  expect(await pollAgain(app, 'traffic')).toEqual([
    expect.stringContaining('changeid="7426311386000000003"'),
  ]);
});

test('situations absent from deltas stay active', async () => {
  const app = await launchAndPoll({ traffic: [createSituation()] });
  for (let pollCount = 0; pollCount < 3; pollCount++) await pollAgain(app, 'traffic');
  expect(app.getItems('traffic')).toMatchObject([{ isEnded: false }]);
});

test.each([
  ['deleted', []],
  ['suspended', [createSituation([{ type: 'accident', isSuspended: true }])]],
])('a %s situation ends', async (_change, items) => {
  const app = await launchAndPoll({ traffic: [createSituation()] });
  await pollAgain(app, 'traffic', items);
  expect(app.getItems('traffic')).toMatchObject([{ isEnded: true }]);
});

test('a delta larger than one page loses nothing', async () => {
  const app = await launchAndPoll({ traffic: createSituations(1) });
  await pollAgain(app, 'traffic', createSituations(3100));
  expect(app.getEvents('traffic')).toHaveLength(3100);
});

test('the cursor survives a restart', async () => {
  const app = await launchAndPoll({ traffic: createSituations(30) });
  await app.restartApp();

  expect(await pollAgain(app, 'traffic')).toHaveLength(1);
  expect(app.getEvents('traffic')).toHaveLength(30);
});

test('a gap of 24 hours starts over', async () => {
  const app = await launchAndPoll({ traffic: createSituations(2) });
  advanceClock(DAY_MS);
  const [firstBody] = await pollAgain(app, 'traffic', createSituations(1));

  expect(firstBody).toContain('changeid="0"');
  expect(app.getItems('traffic').map(({ isEnded }) => isEnded)).toEqual([false, true]);
});

describe('a closure that a delta deletes', () => {
  const closure = createSituation(['closure'], { id: 'closure' });
  const deletedClosure = { ...closure, Deleted: true };
  const unreadableSituation = { Id: 'other', Deviation: [null] };

  test.each([
    ['beside an unreadable situation', 200, [deletedClosure, unreadableSituation]],
    ['with unreadable deviations of its own', 200, [{ ...deletedClosure, Deviation: [null] }]],
    ['in a response that is cut short', 206, [deletedClosure]],
  ])('ends %s', async (_name, status, Situation) => {
    const app = await launchAndPoll({ traffic: [closure] });
    app.server.setFault('traffic', createResponse(status, { Situation }));
    await pollAgain(app, 'traffic');
    expect(app.getItems('traffic')).toMatchObject([{ isEnded: true }]);
  });

  test('beside an unreadable situation advances the cursor', async () => {
    const app = await launchAndPoll({ traffic: [closure] });
    await pollAgain(app, 'traffic', [unreadableSituation]);
    expect(await pollAgain(app, 'traffic')).toEqual([
      expect.stringContaining('changeid="7426311386000000003"'),
    ]);
  });
});

test('a known situation that becomes unreadable stays active', async () => {
  const app = await launchAndPoll({ traffic: [createSituation()] });
  await pollAgain(app, 'traffic', [{ Id: '1', Deviation: [null] }]);
  expect(app.getItems('traffic')).toMatchObject([{ isEnded: false }]);
});

test.each([206, 400])('a cursor that always gets status %d is replaced', async (status) => {
  const app = await launchAndPoll({ traffic: createSituations(1) });
  const { fetch } = app.services;
  app.services.fetch = async (url, request) =>
    request.body.includes('changeid="7426311386000000001"')
      ? toFetchResponse(createResponse(status, { Situation: [] }))
      : fetch(url, request);
  await pollAgain(app, 'traffic', createSituations(2));

  expect(await pollAgain(app, 'traffic')).toEqual([
    expect.stringContaining('changeid="7426311386000000002"'),
  ]);
});

test('a 206 response adds its items but is not a good response', async () => {
  const app = await launchTestApp();
  app.server.setFault('traffic', createResponse(206, { Situation: [createSituation()] }));
  await app.pollSource('traffic');

  expect(app.getEvents('traffic')).toHaveLength(1);
  expect(app.getStatus('traffic')).toMatchObject({
    failure: { code: 'incomplete' },
    fetchedAt: null,
  });
});

test('an error in the body of a 200 response is an error', async () => {
  const app = await launchTestApp();
  app.server.setFault(
    'traffic',
    createResponse(200, { ERROR: { SOURCE: 'Security', MESSAGE: 'Bad key' } }),
  );
  await app.pollSource('traffic');
  expect(app.getErrorCode('traffic')).toBe('http');
});

test('without a key nothing is sent to Trafikverket', async () => {
  const app = await launchAndPoll(
    {},
    { services: { config: { version: '1', trafficApiKey: null } } },
  );

  expect(app.requests.filter(({ url }) => url.includes('trafikverket'))).toEqual([]);
  expect(app.getErrorCode('traffic')).toBe('notConfigured');
});

test('the key stays text in the request', async () => {
  const app = await launchTestApp({
    services: { config: { version: '1', trafficApiKey: 'a"/><b' } },
  });
  await app.pollSource('traffic');
  expect(app.requests[0].body).toContain('authenticationkey="a&quot;/&gt;&lt;b"');
});

test("a road's shape is not downloaded again when its condition changes", async () => {
  const app = await launchAndPoll({ roadCondition: [createRoadCondition({ code: 2 })] });
  await app.restartApp();
  const bodies = await pollAgain(app, 'roadCondition', [createRoadCondition({ code: 3 })]);

  expect(bodies.join()).not.toContain('Geometry');
  expect(app.getEvents('roadCondition')).toMatchObject([
    { severity: 'severe', shapes: [{ type: 'LineString' }] },
  ]);
});

describe('road shapes', () => {
  const roadCondition = [1, 2, 3].map((code) => createRoadCondition({ id: String(code), code }));
  const getRoads = (app) => app.runtime.repository.events.get().roadCondition;
  const getIdsWithShapes = (app) =>
    getRoads(app)
      .flatMap(({ id, shapes }) => (shapes.length > 0 ? id.at(-1) : []))
      .sort();

  async function launchWithRoads(isMetered) {
    const app = await launchTestApp({ data: { roadCondition } });
    app.setConnectivity({ isMetered });
    await app.pollSource('roadCondition');
    return app;
  }

  test('are downloaded only for very difficult roads on a metered connection', async () => {
    expect(getIdsWithShapes(await launchWithRoads(true))).toEqual(['3']);
  });

  test('are downloaded for all but normal roads on an unmetered connection', async () => {
    expect(getIdsWithShapes(await launchWithRoads(false))).toEqual(['2', '3']);
  });

  test('are all downloaded for the map', async () => {
    const app = await launchWithRoads(true);
    await app.runtime.loadAllRoads();
    expect(getIdsWithShapes(app)).toEqual(['1', '2', '3']);
  });

  test('that arrive later do not mark their roads as updated', async () => {
    const app = await launchWithRoads(true);
    await app.runtime.loadAllRoads();
    expect(getRoads(app).map(({ status }) => status)).toEqual(Array(3).fill('active'));
  });
});
