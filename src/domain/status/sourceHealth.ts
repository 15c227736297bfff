import type { SourceId } from '../events/event';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Timestamp } from '../time/timestamps';

export type SourceErrorCode =
  | 'network'
  | 'timeout'
  | 'http'
  | 'tooLarge'
  | 'unreadable'
  | 'incomplete'
  | 'clockSkew'
  | 'notConfigured'
  | 'disabled';

export interface SourceStatus {
  /** When the last good, complete reply arrived. */
  fetchedAt: Timestamp | null;
  /** True when the latest reply could not be read or stored whole, so events may be missing. */
  isSuperseded: boolean;
  /** The outcome of the latest attempt since launch. */
  lastError: SourceErrorCode | null;
  /** Consecutive failed attempts. */
  failureCount: number;
  /** The earliest time of the next request, from Retry-After or a rate limit. */
  retryAt: number | null;
  /** False while part of the stored events is still being read. */
  isLoaded: boolean;
}

/** `checking` is the time before the first attempt since the data went stale has an outcome. */
export type SourceHealth = 'fresh' | 'checking' | 'unavailable';

const CONTENT_ERROR_CODES: SourceErrorCode[] = [
  'tooLarge',
  'unreadable',
  'incomplete',
  'clockSkew',
];
const MISSED_POLLS_UNTIL_STALE = 3;
const INITIAL_BACKOFF_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
/** The displayed clock lags behind the system clock, so a reply can seem slightly in the future. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

function getPollIntervalMs(sourceId: SourceId): number {
  return sourceId === 'vma' || sourceId === 'news' ? MINUTE_MS : 5 * MINUTE_MS;
}

/** True when the clock was set back past the last reply, which leaves that reply's age unknown. */
export function isFetchTimeInFuture(fetchedAt: Timestamp | null, now: number): boolean {
  return fetchedAt !== null && Date.parse(fetchedAt) - now > CLOCK_TOLERANCE_MS;
}

export function getSourceHealth(
  sourceId: SourceId,
  status: SourceStatus,
  now: number,
): SourceHealth {
  const maxAgeMs = MISSED_POLLS_UNTIL_STALE * getPollIntervalMs(sourceId);
  const isFresh =
    status.isLoaded &&
    !status.isSuperseded &&
    status.fetchedAt !== null &&
    now - Date.parse(status.fetchedAt) < maxAgeMs &&
    !isFetchTimeInFuture(status.fetchedAt, now);
  if (isFresh) return 'fresh';
  return status.lastError ? 'unavailable' : 'checking';
}

export function getWorstHealth(healths: readonly SourceHealth[]): SourceHealth {
  if (healths.includes('unavailable')) return 'unavailable';
  return healths.includes('checking') ? 'checking' : 'fresh';
}

/** True for errors in a reply's content, as opposed to a request that got no content. */
export function isContentError(code: SourceErrorCode): boolean {
  return CONTENT_ERROR_CODES.includes(code);
}

/** True for errors that no retry can clear before the next launch. */
export function isPermanentError(code: SourceErrorCode | null): boolean {
  return code === 'notConfigured' || code === 'disabled';
}

/** The delay from the end of one attempt to the next, or null to stop polling. */
export function getPollDelayMs(
  sourceId: SourceId,
  { lastError, failureCount, retryAt }: SourceStatus,
  startTime: number,
  endTime: number,
): number | null {
  if (isPermanentError(lastError)) return null;
  const requiredDelayMs = retryAt === null ? 0 : retryAt - endTime;
  if (failureCount > 0) {
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
    return Math.max(backoffMs, requiredDelayMs);
  }
  if (requiredDelayMs > 0) return requiredDelayMs;

  // The interval runs from start to start, so a slow network does not stretch it.
  const intervalMs = getPollIntervalMs(sourceId);
  return intervalMs - Math.min(Math.max(endTime - startTime, 0), intervalMs / 2);
}
