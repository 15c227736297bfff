import { SOURCE_IDS } from '@/domain/events/event';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { createModelledLink } from '../../../scripts/bench/modelledLink';
import { installFakeTimers } from '../../support/clock';
import { createNews, createVma, createWarning, START_TIME } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

installFakeTimers();

const URL_PARTS = {
  vma: '/vmas',
  news: 'news?format=json&language=sv&',
  weather: 'smhi',
  police: 'polisen',
};

/** Opens the app and returns the seconds from launch of each request to `sourceId`. */
async function recordRequestSeconds(sourceId, durationMs, fault = null) {
  const app = await launchTestApp();
  app.server.setFault(sourceId, fault);
  await app.openApp();
  await jest.advanceTimersByTimeAsync(durationMs);
  return app.requests
    .filter(({ url }) => url.includes(URL_PARTS[sourceId]))
    .map(({ time }) => (time - START_TIME) / SECOND_MS);
}

describe('schedule', () => {
  test.each([
    ['vma', [0, 60, 120, 180, 240, 300]],
    ['news', [0, 60, 120, 180, 240, 300]],
    ['weather', [0, 300]],
    ['police', [0, 300]],
  ])('%s is polled at %j seconds', async (sourceId, expectedSeconds) => {
    expect(await recordRequestSeconds(sourceId, 5 * MINUTE_MS)).toEqual(expectedSeconds);
  });

  test.each([
    ['vma', 4, [0, 10, 30, 70, 130, 190]],
    ['weather', 16, [0, 10, 30, 70, 150, 310, 610, 910]],
  ])(
    'failing %s backs off up to its usual interval',
    async (sourceId, minutes, expectedSeconds) => {
      expect(await recordRequestSeconds(sourceId, minutes * MINUTE_MS, SERVER_ERROR)).toEqual(
        expectedSeconds,
      );
    },
  );

  test('timeouts do not stretch the interval', async () => {
    expect(await recordRequestSeconds('vma', 4 * MINUTE_MS, 'hang')).toEqual([
      0, 20, 50, 100, 160, 220,
    ]);
  });

  test.each([
    ['vma', '120', 120],
    ['vma', new Date(START_TIME + 4 * MINUTE_MS).toUTCString(), 240],
    ['vma', '3600', 300],
    ['news', '3600', 300],
    ['weather', '3600', 300],
    ['police', '7200', 7200],
  ])('%s with Retry-After "%s" waits %d s', async (sourceId, header, seconds) => {
    const fault = { status: 429, body: '', headers: { 'Retry-After': header } };
    expect(await recordRequestSeconds(sourceId, seconds * SECOND_MS, fault)).toEqual([0, seconds]);
  });

  test('Retry-After holds back a poll that the user asks for', async () => {
    const app = await launchTestApp();
    app.server.setFault('vma', { status: 429, body: '', headers: { 'Retry-After': '120' } });
    await app.pollSource('vma');
    await app.pollSource('vma');
    expect(app.requests).toHaveLength(1);
  });

  test('a VMA that follows six minutes of failures is on the banner within 60 s', async () => {
    const app = await launchTestApp({ data: { vma: [createVma()] } });
    app.server.setFault('vma', SERVER_ERROR);
    await app.openApp();
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);
    app.server.setFault('vma', null);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.getBanner().type).toBe('alert');
  });

  test('nothing is polled in the background', async () => {
    const app = await launchTestApp();
    await app.openApp();
    app.closeApp();
    app.requests.length = 0;
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(app.requests).toEqual([]);
  });

  test('overlapping polls share one request', async () => {
    const app = await launchTestApp();
    await Promise.all([app.pollSource('vma'), app.pollSource('vma')]);
    expect(app.requests).toHaveLength(1);
  });
});

describe('while weather hangs', () => {
  const getFetchedIds = (app) => SOURCE_IDS.filter((id) => app.getStatus(id).fetchedAt);
  let app;
  beforeEach(async () => {
    app = await launchTestApp();
    app.server.setFault('weather', 'hang');
    await app.openApp();
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS - 1);
  });

  test('only the portal and SMHI get requests', () => {
    expect(app.requests.filter(({ url }) => !/krisinformation|smhi/.test(url))).toEqual([]);
  });

  test('VMA and news do not wait', () => {
    expect(getFetchedIds(app)).toEqual(['vma', 'news']);
  });

  test('its timeout after 10 s lets the other sources start', async () => {
    await jest.advanceTimersByTimeAsync(1);
    expect(getFetchedIds(app)).toEqual(SOURCE_IDS.filter((id) => id !== 'weather'));
  });
});

describe('a slow response', () => {
  async function launchOnSlowLink(bitsPerSecond) {
    const app = await launchTestApp({ data: { weather: [createWarning()] } });
    app.services.fetch = createModelledLink(app.server, { bitsPerSecond, latencyMs: 3000 }).fetch;
    return app;
  }

  test('is read for as long as it keeps arriving', async () => {
    const app = await launchOnSlowLink(100);
    void app.pollSource('weather');
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(app.getStatus('weather').receivedAt).toBeGreaterThan(START_TIME + 30 * SECOND_MS);
    expect(app.getEvents('weather')).toMatchObject([{ body: 'Händelsebeskrivning\nStormbyar.' }]);
  });

  test('is abandoned after ten minutes', async () => {
    const app = await launchOnSlowLink(4);
    void app.pollSource('weather');
    await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);
    expect(app.getErrorCode('weather')).toBe('timeout');
  });

  test.each([
    ['stalls', 'timeout', () => {}],
    ['loses its connection', 'network', (controller) => controller.error(new Error('reset'))],
  ])('that %s mid-body fails with code %s', async (_name, expectedCode, pull) => {
    const start = (controller) => controller.enqueue(new TextEncoder().encode('['));
    const body = new ReadableStream({ start, pull });
    const fetch = async () => ({ status: 200, headers: new Headers(), body });
    const app = await launchTestApp({ services: { fetch } });
    void app.pollSource('vma');
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    expect(app.getErrorCode('vma')).toBe(expectedCode);
  });

  test('is discarded when local data is cleared', async () => {
    const app = await launchOnSlowLink(100);
    void app.pollSource('weather');
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
    await app.runtime.clearLocalData();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect([app.getItems(), app.getErrorCode('weather')]).toEqual([[], null]);
  });
});

describe('an outage', () => {
  let app;
  beforeEach(async () => {
    app = await launchTestApp();
    app.server.setFault('vma', SERVER_ERROR);
    await app.openApp();
  });

  test.each([
    [179, false],
    [180, true],
  ])('of %d s is prolonged: %s', async (seconds, isProlonged) => {
    await jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
    expect(app.getCoverage().outage).toMatchObject({ isProlonged });
  });

  test('from before an hour in the background reads as checking', async () => {
    app.closeApp();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    app.server.setFault('vma', 'hang');
    await app.openApp();
    expect(app.getCoverage().health).toBe('checking');
  });
});

describe('a hanging English list', () => {
  let app;
  beforeEach(async () => {
    app = await launchTestApp();
    app.server.setFault('englishVma', 'hang');
    await app.pollSource('vma', [createVma()]);
  });

  test('does not hold back the banner or the notification', () => {
    expect([app.getBanner().type, app.notifications.length]).toEqual(['alert', 1]);
  });

  test('does not hold back the next poll', async () => {
    await app.pollSource('vma', [createVma(), createVma({ id: '2' })]);
    expect(app.getItems('vma')).toHaveLength(2);
  });
});

describe('validators', () => {
  test('a 304 after a restart keeps the events and counts as fresh', async () => {
    const app = await launchAndPoll({ news: [createNews()] }, { settings: { language: 'sv' } });
    jest.advanceTimersByTime(HOUR_MS);
    await app.restartApp();
    await app.pollSource('news');

    expect(app.requests.at(-1).headers['If-None-Match']).toBeDefined();
    expect(app.getCoverage().healthBySource.news).toBe('fresh');
    expect(app.getItems('news')).toHaveLength(1);
  });

  test('Last-Modified is sent back as If-Modified-Since', async () => {
    const headers = { 'Last-Modified': 'Tue, 12 Jan 2027 11:00:00 GMT' };
    const app = await launchTestApp();
    app.server.setFault('weather', { status: 200, body: '[]', headers });
    await app.pollSource('weather');
    await app.pollSource('weather');
    expect(app.requests[1].headers['If-Modified-Since']).toBe(headers['Last-Modified']);
  });
});
