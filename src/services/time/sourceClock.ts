import { z } from 'zod/v3';

import { SECOND_MS } from '@/domain/time/durations';

import { createObservable } from '../async/observable';
import { createErrorLogger } from '../diagnostics/errorLog';
import { type KeyValueStorage, readCachedJson } from '../storage/keyValueStorage';

const OFFSET_KEY = 'varsko/clock-offset';
/** A smaller difference can be latency, up to the request timeout, and the header's rounding. */
const MIN_OFFSET_CHANGE_MS = 15 * SECOND_MS;

/**
 * The phone's clock, corrected by the sources' Date headers. As an observable it holds the time of
 * the last tick, so that all screens agree. The offset is stored for launches without a network.
 */
export function createSourceClock(storage: KeyValueStorage) {
  let offsetMs = 0;
  const getCurrentTime = () => Date.now() + offsetMs;
  const { get, set, subscribe } = createObservable(getCurrentTime());
  const advanceClock = () => set(getCurrentTime());

  return {
    get,
    subscribe,
    getCurrentTime,
    advanceClock,

    async loadOffset(): Promise<void> {
      offsetMs = (await readCachedJson(storage, OFFSET_KEY, z.number())) ?? 0;
      advanceClock();
    },

    /** Ignores NaN, which stands for a response without a Date header. */
    recordOffset(measuredOffsetMs: number): void {
      if (!(Math.abs(measuredOffsetMs - offsetMs) >= MIN_OFFSET_CHANGE_MS)) return;
      offsetMs = Math.abs(measuredOffsetMs) < MIN_OFFSET_CHANGE_MS ? 0 : measuredOffsetMs;
      storage.setItem(OFFSET_KEY, String(offsetMs)).catch(createErrorLogger('Store clock offset'));
    },
  };
}

export type SourceClock = ReturnType<typeof createSourceClock>;
