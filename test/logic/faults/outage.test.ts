import { WARNING_SOURCE_IDS } from '@/domain/events/sourcePolicies';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { advanceClock, installFakeClock, setClock } from '../../support/clock';
import { CAPTIVE_PORTAL } from '../../support/faults';
import { createVma, createWarning, START_TIME } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

installFakeClock();

const FAULTS = ['disconnect', SERVER_ERROR, CAPTIVE_PORTAL];

async function pollWarningSources(app, fault = null) {
  for (const sourceId of WARNING_SOURCE_IDS) {
    app.server.setFault(sourceId, fault);
    await app.pollSource(sourceId);
  }
}

/** Three days across the change to summer time, with a restart every five hours. */
async function collectBannersDuringOutage(data) {
  setClock(Date.parse('2027-03-26T18:00:00Z'));
  const app = await launchAndPoll(data);
  const bannerTypes = new Set();
  for (let hour = 0; hour < 72; hour++) {
    advanceClock(HOUR_MS);
    if (hour % 5 === 0) await app.restartApp();
    bannerTypes.add(app.getBanner().type);
    await pollWarningSources(app, FAULTS[hour % FAULTS.length]);
    bannerTypes.add(app.getBanner().type);
  }
  return { app, bannerTypes: [...bannerTypes] };
}

describe('a three-day outage', () => {
  test('is never calm, and calm returns with the first good responses', async () => {
    const { app, bannerTypes } = await collectBannersDuringOutage({});
    expect(bannerTypes).toEqual(['cannotCheck']);
    await pollWarningSources(app);
    expect(app.getBanner().type).toBe('calm');
  });

  test('keeps a VMA on the banner throughout, having notified once', async () => {
    const { app, bannerTypes } = await collectBannersDuringOutage({ vma: [createVma()] });
    await pollWarningSources(app);
    expect([bannerTypes, app.notifications.length]).toEqual([['alert'], 1]);
  });
});

describe('a clock that jumps', () => {
  test('backwards makes the last response stale', async () => {
    const app = await launchAndPoll({});
    advanceClock(-HOUR_MS);
    expect(app.getBanner().type).toBe('cannotCheck');
  });

  test('a year ahead and back again loses no warning', async () => {
    const app = await launchAndPoll({ weather: [createWarning()] });
    for (const time of [START_TIME + 365 * DAY_MS, START_TIME + MINUTE_MS]) {
      setClock(time);
      await pollWarningSources(app);
    }
    expect(app.getBanner().type).toBe('alert');
  });
});

describe('a phone clock one hour ahead of the sources', () => {
  async function launchWithFastClock() {
    const warning = createWarning({ level: 'RED', endTime: START_TIME + 50 * MINUTE_MS });
    advanceClock(HOUR_MS);
    const app = await launchTestApp({ data: { weather: [warning] } });
    app.server.setClock(() => Date.now() - HOUR_MS);
    await pollWarningSources(app);
    return app;
  }

  test('shows a warning that has 50 minutes left', async () => {
    expect((await launchWithFastClock()).getBanner().type).toBe('alert');
  });

  test('still shows it after a restart without a network', async () => {
    const app = await launchWithFastClock();
    await app.restartApp();
    expect(app.getBanner().type).toBe('alert');
  });

  test('ends it at its true end time', async () => {
    const app = await launchWithFastClock();
    advanceClock(50 * MINUTE_MS);
    await pollWarningSources(app);
    expect(app.getBanner().type).toBe('calm');
  });
});

describe('the Date header', () => {
  const formatHttpDate = (time) => new Date(time).toUTCString();

  test("of a captive portal does not set the app's clock", async () => {
    const app = await launchTestApp();
    const headers = { Date: formatHttpDate(START_TIME + DAY_MS) };
    await pollWarningSources(app, { ...CAPTIVE_PORTAL, headers });
    expect(app.runtime.clock.getCurrentTime()).toBe(START_TIME);
  });

  test("of a cached response is corrected by the response's Age", async () => {
    const app = await launchTestApp();
    const headers = { Date: formatHttpDate(START_TIME - MINUTE_MS), Age: '60' };
    await pollWarningSources(app, { status: 200, body: '[]', headers });
    expect(app.runtime.clock.getCurrentTime()).toBe(START_TIME);
  });
});
