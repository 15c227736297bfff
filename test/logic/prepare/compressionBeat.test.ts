import fc from 'fast-check';

import { getNextBeatDelay } from '@/domain/prepare/compressionBeat';
import { MINUTE_MS } from '@/domain/time/durations';

test('110 beats take a minute, however late each timer fires', () => {
  const latenciesArbitrary = fc.array(fc.integer({ min: -1, max: 200 }), {
    minLength: 110,
    maxLength: 110,
  });
  fc.assert(
    fc.property(latenciesArbitrary, (latencies) => {
      const elapsedMs = latencies.reduce(
        (time, latency) => time + getNextBeatDelay(time) + latency,
        0,
      );
      expect(elapsedMs - latencies.at(-1)).toBeCloseTo(MINUTE_MS);
    }),
  );
});

test('a suspended app or a changed clock causes neither a burst nor a pause', () => {
  fc.assert(
    fc.property(fc.integer(), (elapsedMs) => {
      expect(getNextBeatDelay(elapsedMs)).toBeGreaterThan(270);
      expect(getNextBeatDelay(elapsedMs)).toBeLessThan(820);
    }),
  );
});
