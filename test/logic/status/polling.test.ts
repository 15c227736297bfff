import { SOURCE_IDS } from '@/domain/events/event';
import { getPollDelayMs } from '@/domain/status/sourceHealth';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { createNews, createVma, START_TIME } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

const getNextDelayMs = (app, sourceId) =>
  getPollDelayMs(sourceId, app.getStatus(sourceId), Date.now(), Date.now());

test('the portal is polled every minute and the other sources every five', async () => {
  const app = await launchAndPoll({});
  const minutes = Object.fromEntries(
    SOURCE_IDS.map((id) => [id, getNextDelayMs(app, id) / MINUTE_MS]),
  );
  expect(minutes).toEqual({ vma: 1, news: 1, weather: 5, traffic: 5, roadCondition: 5, police: 5 });
});

test('a slow reply does not stretch the interval', async () => {
  const app = await launchAndPoll({});
  expect(getPollDelayMs('vma', app.getStatus('vma'), 0, 8 * SECOND_MS)).toBe(52 * SECOND_MS);
});

test('failures back off exponentially up to five minutes', async () => {
  const app = await launchTestApp();
  app.server.setFault('vma', SERVER_ERROR);
  const delaysSeconds = [];
  while (delaysSeconds.length < 7) {
    await app.pollSource('vma');
    delaysSeconds.push(getNextDelayMs(app, 'vma') / SECOND_MS);
  }
  expect(delaysSeconds).toEqual([10, 20, 40, 80, 160, 300, 300]);
});

test.each([
  ['120', 2 * MINUTE_MS],
  [new Date(START_TIME + 7 * MINUTE_MS).toUTCString(), 7 * MINUTE_MS],
  ['999999', HOUR_MS],
])('Retry-After "%s" holds back requests for %d ms', async (header, waitMs) => {
  const app = await launchTestApp();
  app.server.setFault('vma', { status: 429, body: '', headers: { 'Retry-After': header } });
  const requestCounts = [];
  for (const stepMs of [0, waitMs - 1, 1]) {
    jest.advanceTimersByTime(stepMs);
    await app.pollSource('vma');
    requestCounts.push(app.requests.length);
  }
  expect(requestCounts).toEqual([1, 1, 2]);
});

test.each(SOURCE_IDS)(
  'a hanging %s source times out after 10 s and delays no other',
  async (hangingId) => {
    const app = await launchTestApp();
    app.server.setFault(hangingId, 'hang');
    void app.pollAllSources();
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS - 1);
    expect(SOURCE_IDS.filter((id) => !app.getStatus(id).fetchedAt)).toEqual([hangingId]);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.getStatus(hangingId).lastError).toBe('timeout');
  },
);

test('a VMA is shown and announced while its English list hangs', async () => {
  const app = await launchTestApp({ data: { vma: [createVma()] } });
  app.server.setFault('englishVma', 'hang');
  void app.pollSource('vma');
  await jest.advanceTimersByTimeAsync(0);
  expect([app.getBanner().type, app.notifications.length]).toEqual(['alert', 1]);
});

test('a hanging English list does not hold back the next poll', async () => {
  const app = await launchTestApp();
  app.server.setFault('englishVma', 'hang');
  await app.pollSource('vma', [createVma()]);
  await app.pollSource('vma', [createVma(), createVma({ id: '2' })]);
  expect(app.getItems('vma')).toHaveLength(2);
});

test('a 304 after a restart keeps the events and counts as fresh', async () => {
  const app = await launchAndPoll({ news: [createNews()] }, { settings: { language: 'sv' } });
  jest.advanceTimersByTime(HOUR_MS);
  await app.restartApp();
  await app.pollSource('news');

  expect(app.requests.at(-1).headers['If-None-Match']).toBeDefined();
  expect(app.getStatus('news').fetchedAt).toBe(new Date().toISOString());
  expect(app.getItems('news')).toHaveLength(1);
});

test('Last-Modified is sent back as If-Modified-Since', async () => {
  const lastModified = 'Tue, 12 Jan 2027 11:00:00 GMT';
  const app = await launchTestApp();
  app.server.setFault('weather', {
    status: 200,
    body: '[]',
    headers: { 'Last-Modified': lastModified },
  });
  await app.pollSource('weather');
  await app.pollSource('weather');
  expect(app.requests[1].headers['If-Modified-Since']).toBe(lastModified);
});

test('overlapping polls share one request', async () => {
  const app = await launchTestApp();
  await Promise.all([app.pollSource('vma'), app.pollSource('vma')]);
  expect(app.requests).toHaveLength(1);
});
