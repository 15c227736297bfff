import { isFailureCurrent, type SourceErrorCode, type SourceFailure } from './sourceHealth';
import type { SourceId } from '../events/event';
import { SOURCE_POLICIES } from '../events/sourcePolicies';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

const INITIAL_BACKOFF_MS = 10 * SECOND_MS;
const MAX_RETRY_AFTER_MS = { high: 5 * MINUTE_MS, low: Infinity };
/** No retry can clear these before the next launch. */
const PERMANENT_ERROR_CODES: readonly SourceErrorCode[] = ['notConfigured', 'disabled'];

/** Times are epoch milliseconds. */
export interface Attempt {
  startTime: number;
  endTime: number;
}

export interface RetrySchedule extends SourceFailure {
  failureCount: number;
  failedAt: number;
  /** No request may be sent before this time, not even on the user's demand. */
  blockedUntil: number;
}

/** The interval runs from start to start, so a slow network does not stretch it. */
export function getNextPollTime(sourceId: SourceId, { startTime, endTime }: Attempt): number {
  return Math.max(startTime + SOURCE_POLICIES[sourceId].pollIntervalMs, endTime + SECOND_MS);
}

/** Backs off exponentially, but never past the time of the next ordinary poll. */
export function scheduleRetry(
  sourceId: SourceId,
  attempt: Attempt,
  { code, retryAfterMs = 0 }: { code: SourceErrorCode; retryAfterMs?: number },
  previous: RetrySchedule | undefined,
): RetrySchedule {
  const { startTime, endTime } = attempt;
  const series = previous && isFailureCurrent(previous, startTime) ? previous : undefined;
  const failureCount = (series?.failureCount ?? 0) + 1;
  const backoffEndTime = endTime + INITIAL_BACKOFF_MS * 2 ** (failureCount - 1);
  const blockedUntil = PERMANENT_ERROR_CODES.includes(code)
    ? Infinity
    : endTime + Math.min(retryAfterMs, MAX_RETRY_AFTER_MS[SOURCE_POLICIES[sourceId].priority]);

  return {
    code,
    failureCount,
    failedAt: endTime,
    since: series?.since ?? endTime,
    blockedUntil,
    nextAttemptAt: Math.max(
      Math.min(backoffEndTime, getNextPollTime(sourceId, attempt)),
      blockedUntil,
    ),
  };
}

export function isRequestBlocked({ failedAt, blockedUntil }: RetrySchedule, now: number): boolean {
  // A failure in the future means that the clock was set back, which must not prolong the wait.
  return blockedUntil === Infinity || (failedAt <= now && now < blockedUntil);
}
