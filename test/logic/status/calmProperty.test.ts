import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { installFakeClock, setClock } from '../../support/clock';
import { CAPTIVE_PORTAL } from '../../support/faults';
import { createVma, createWarning, START_TIME } from '../../support/items';
import { launchTestApp } from '../../support/testApp';

installFakeClock();

const MAX_AGES_MS = { vma: 3 * MINUTE_MS, weather: 15 * MINUTE_MS };
const ITEM_FACTORIES = {
  vma: {
    here: () => [createVma()],
    elsewhere: () => [createVma({ id: '2', areas: ['Malmö kommun (Skåne län)'] })],
  },
  weather: {
    here: (now) => [createWarning({ endTime: now + 50 * MINUTE_MS })],
    elsewhere: () => [createWarning({ id: 2, areaIds: [25], geometry: undefined })],
  },
};

/** `usualValue` in most steps, so that many sequences reach a calm banner. */
const pickMostly = (usualValue, ...otherValues) =>
  fc.oneof({ weight: 5, arbitrary: fc.constant(usualValue) }, fc.constantFrom(...otherValues));

const poll = fc.record({
  isSent: pickMostly(true, false),
  content: pickMostly('elsewhere', 'here'),
  fault: pickMostly(null, 'disconnect', SERVER_ERROR, CAPTIVE_PORTAL),
});
const step = fc.record({
  elapsedSeconds: fc.constantFrom(2, 60, 170, 200, 1000, 40_000),
  clockErrorMs: pickMostly(0, HOUR_MS, -HOUR_MS, 10 * MINUTE_MS, 400 * 24 * HOUR_MS),
  isOnline: pickMostly(true, false),
  isRestart: pickMostly(false, true),
  isStorageFull: pickMostly(false, true),
  polls: fc.record({ vma: poll, weather: poll }),
});

test('property: the banner is calm only when VMA and weather are fresh and list nothing here', async () => {
  let calmCount = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      let trueTime = START_TIME;
      setClock(trueTime);
      const app = await launchTestApp();
      app.server.setClock(() => trueTime);
      let latestPolls = {};

      for (const {
        elapsedSeconds,
        clockErrorMs,
        isOnline,
        isRestart,
        isStorageFull,
        polls,
      } of steps) {
        trueTime += elapsedSeconds * SECOND_MS;
        setClock(trueTime + clockErrorMs);
        app.services.storage.isFull = isStorageFull;
        app.setConnectivity({ isOnline });
        if (isRestart) {
          await app.restartApp();
          latestPolls = {};
        }
        for (const [sourceId, { isSent, content, fault }] of Object.entries(polls)) {
          if (!isSent) continue;
          app.server.setFault(sourceId, fault);
          await app.pollSource(sourceId, ITEM_FACTORIES[sourceId][content](trueTime));
          latestPolls[sourceId] = { time: trueTime, content, fault };
        }

        if (app.getBanner().type !== 'calm') continue;
        calmCount += 1;
        expect(isOnline).toBe(true);
        for (const [sourceId, maxAgeMs] of Object.entries(MAX_AGES_MS)) {
          expect(latestPolls[sourceId]).toMatchObject({ content: 'elsewhere', fault: null });
          expect(trueTime - latestPolls[sourceId].time).toBeLessThan(maxAgeMs);
        }
      }
    }),
    { numRuns: 100 },
  );
  expect(calmCount).toBeGreaterThan(100);
});
