import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

import { advanceClock, installFakeClock } from '../../support/clock';
import { createRoadCondition, createSituation } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

installFakeClock();

const createSituations = (count, options) =>
  Array.from({ length: count }, (_, index) =>
    createSituation(['roadwork'], { id: `s${index}`, ...options }),
  );
const createReply = (status, result) => ({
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
  await pollAgain(app, 'traffic', createSituations(500));
  expect(app.getEvents('traffic')).toHaveLength(500);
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

test('a trimmed stored copy starts over', async () => {
  const app = await launchAndPoll({
    traffic: createSituations(100, { message: 'x'.repeat(20_000) }),
  });
  await app.restartApp();
  await pollAgain(app, 'traffic');
  expect(app.getEvents('traffic')).toHaveLength(100);
});

test('a 206 reply adds its items but is not a good reply', async () => {
  const app = await launchTestApp();
  app.server.setFault('traffic', createReply(206, { Situation: [createSituation()] }));
  await app.pollSource('traffic');

  expect(app.getEvents('traffic')).toHaveLength(1);
  expect(app.getStatus('traffic')).toMatchObject({ lastError: 'incomplete', fetchedAt: null });
});

test('an error in the body of a 200 reply is an error', async () => {
  const app = await launchTestApp();
  app.server.setFault(
    'traffic',
    createReply(200, { ERROR: { SOURCE: 'Security', MESSAGE: 'Bad key' } }),
  );
  await app.pollSource('traffic');
  expect(app.getStatus('traffic').lastError).toBe('http');
});

test('without a key nothing is sent to Trafikverket', async () => {
  const app = await launchAndPoll(
    {},
    { services: { config: { version: '1', trafficApiKey: null } } },
  );

  expect(app.requests.filter(({ url }) => url.includes('trafikverket'))).toEqual([]);
  expect(app.getStatus('traffic').lastError).toBe('notConfigured');
});

test('the key stays text in the request', async () => {
  const app = await launchTestApp({
    services: { config: { version: '1', trafficApiKey: 'a"/><b' } },
  });
  await app.pollSource('traffic');
  expect(app.requests[0].body).toContain('authenticationkey="a&quot;/&gt;&lt;b"');
});

test("a road's shape is not downloaded again when its condition changes", async () => {
  const app = await launchAndPoll({ roadCondition: [createRoadCondition({ code: 1 })] });
  await app.restartApp();
  const bodies = await pollAgain(app, 'roadCondition', [createRoadCondition({ code: 3 })]);

  expect(bodies.join()).not.toContain('Geometry');
  expect(app.getEvents('roadCondition')).toMatchObject([
    { severity: 'severe', shapes: [{ type: 'LineString' }] },
  ]);
});
