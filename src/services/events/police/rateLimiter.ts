import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';

// The police's terms of use. The daily limit of 1,440 follows from the hourly one.
const MIN_REQUEST_SPACING_MS = 10 * SECOND_MS;
const MAX_REQUESTS_PER_HOUR = 60;

export function createRateLimiter() {
  let requestTimes: number[] = [];
  return {
    /** `lastResponseTime` carries the spacing across a restart. */
    getNextRequestTime(now: number, lastResponseTime: number): number {
      // Times in the future mean that the clock was set back.
      requestTimes = requestTimes.filter((time) => time <= now).slice(-MAX_REQUESTS_PER_HOUR);
      const lastTime =
        requestTimes.at(-1) ?? (lastResponseTime <= now ? lastResponseTime : -Infinity);
      const windowStart = requestTimes.at(-MAX_REQUESTS_PER_HOUR) ?? -Infinity;
      return Math.max(lastTime + MIN_REQUEST_SPACING_MS, windowStart + HOUR_MS);
    },
    recordRequest(now: number): void {
      requestTimes.push(now);
    },
  };
}
