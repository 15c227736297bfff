import { MINUTE_MS } from '../time/durations';

/** The middle of the recommended 100–120. */
export const BEATS_PER_MINUTE = 110;
export const BEAT_INTERVAL_MS = MINUTE_MS / BEATS_PER_MINUTE;

/**
 * The delay from a beat at `elapsedMs` after the start to the next one. It aims at a fixed grid, so
 * late timers do not slow the rate, and missed beats are skipped instead of played in a burst.
 */
export function getNextBeatDelay(elapsedMs: number): number {
  return (Math.round(elapsedMs / BEAT_INTERVAL_MS) + 1) * BEAT_INTERVAL_MS - elapsedMs;
}
