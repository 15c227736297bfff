import fc from 'fast-check';

import { WARNING_SOURCE_IDS } from '@/domain/status/warningCoverage';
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
  test('is never calm, and calm returns with the first good replies', async () => {
    const { app, bannerTypes } = await collectBannersDuringOutage({});
    expect(bannerTypes).toEqual(['cannotCheck']);
    await pollWarningSources(app);
    expect(app.getBanner().type).toBe('calm');
  });

  test('keeps a VMA on the banner throughout, having rung once', async () => {
    const { app, bannerTypes } = await collectBannersDuringOutage({ vma: [createVma()] });
    await pollWarningSources(app);
    expect([bannerTypes, app.notifications.length]).toEqual([['alert'], 1]);
  });
});

describe('a clock that jumps', () => {
  test('backwards makes the last reply stale', async () => {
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

  test("ahead of the server's is not calm when a listed warning seems expired", async () => {
    const app = await launchTestApp();
    const headers = { Date: new Date(START_TIME).toUTCString() };
    app.server.setFault('weather', {
      status: 200,
      body: JSON.stringify([createWarning()]),
      headers,
    });
    advanceClock(DAY_MS);
    await app.pollAllSources();
    expect([app.getBanner().type, app.getStatus('weather').lastError]).toEqual([
      'cannotCheck',
      'clockSkew',
    ]);
  });
});

test('property: on a flapping network, calm requires a recent good reply without the VMA', async () => {
  const step = fc.record({
    minutes: fc.constantFrom(0, 1, 2, 4, 600),
    fault: fc.constantFrom(null, null, ...FAULTS),
    isListed: fc.boolean(),
    isRestart: fc.boolean(),
    isStorageFull: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      const app = await launchTestApp();
      let lastGoodReply = { time: -Infinity, isListed: false };
      for (const { minutes, fault, isListed, isRestart, isStorageFull } of steps) {
        advanceClock(minutes * MINUTE_MS);
        app.services.storage.isFull = isStorageFull;
        if (isRestart) await app.restartApp();
        app.server.updateData({ vma: isListed ? [createVma()] : [] });
        await pollWarningSources(app, fault);
        if (!fault) lastGoodReply = { time: Date.now(), isListed };

        const mayBeCalm =
          !lastGoodReply.isListed && Date.now() - lastGoodReply.time < 3 * MINUTE_MS;
        if (!mayBeCalm) expect(app.getBanner().type).not.toBe('calm');
      }
    }),
  );
});
