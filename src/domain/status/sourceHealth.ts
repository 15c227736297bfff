import type { SourceId } from '../events/event';
import { SOURCE_POLICIES } from '../events/sourcePolicies';
import { COUNTRY_CODE, getCountyCode } from '../places/municipalities';
import { MINUTE_MS } from '../time/durations';
import type { Timestamp } from '../time/timestamps';

export type SourceErrorCode =
  | 'offline'
  | 'network'
  | 'timeout'
  | 'http'
  | 'tooLarge'
  | 'unreadable'
  | 'incomplete'
  | 'notConfigured'
  | 'disabled';

/** Times are epoch milliseconds. */
export interface SourceFailure {
  code: SourceErrorCode;
  /** When the first of the consecutive failed attempts ended. */
  since: number;
  /** Infinity when no attempt is scheduled. */
  nextAttemptAt: number;
}

/** Where the unreadable items of a response might apply. */
export interface CoverageGap {
  /** County codes, or the country code for an item whose counties are unreadable too. */
  areaCodes: readonly string[];
  since: number;
}

export interface SourceStatus {
  /** When the last successful attempt ended, in any run of the app. For display only. */
  fetchedAt: Timestamp | null;
  /** When the last response was merged in this run of the app. */
  receivedAt: number | null;
  /** Set when the latest finished attempt failed, or the phone is offline. */
  failure: SourceFailure | null;
  gap: CoverageGap | null;
}

/** `checking` is the time before the first attempt since the data went stale has an outcome. */
export type SourceHealth = 'fresh' | 'checking' | 'unavailable';

const MISSED_POLLS_UNTIL_STALE = 3;
/** The clock advances in ticks, so a response can seem slightly in the future. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
const MAX_RETRY_LATENESS_MS = MINUTE_MS;

/** False once the retry is overdue, as after time in the background, when the cause may be gone. */
export function isFailureCurrent(failure: SourceFailure, now: number): boolean {
  return now < failure.nextAttemptAt + MAX_RETRY_LATENESS_MS;
}

export function hasRecentResponse(sourceId: SourceId, status: SourceStatus, now: number): boolean {
  if (status.receivedAt === null) return false;
  const ageMs = now - status.receivedAt;
  const maxAgeMs = MISSED_POLLS_UNTIL_STALE * SOURCE_POLICIES[sourceId].pollIntervalMs;
  // A negative age means that the clock was set back, which leaves the true age unknown.
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs < maxAgeMs;
}

function doesGapApply({ areaCodes: gapCodes }: CoverageGap, areaCodes: readonly string[]): boolean {
  return (
    gapCodes.includes(COUNTRY_CODE) ||
    areaCodes.some((code) => code === COUNTRY_CODE || gapCodes.includes(getCountyCode(code)))
  );
}

/** `areaCodes` are the municipalities or counties that the answer is for. */
export function getSourceHealth(
  sourceId: SourceId,
  status: SourceStatus,
  now: number,
  areaCodes: readonly string[] = [COUNTRY_CODE],
): SourceHealth {
  const { failure, gap } = status;
  if (failure) return isFailureCurrent(failure, now) ? 'unavailable' : 'checking';
  if (!hasRecentResponse(sourceId, status, now)) return 'checking';
  return gap && doesGapApply(gap, areaCodes) ? 'unavailable' : 'fresh';
}

/** Why the source's events may be missing or outdated. Null when the latest response was whole. */
export function getErrorCode({ failure, gap }: SourceStatus): SourceErrorCode | null {
  return failure?.code ?? (gap && 'incomplete');
}

export function getWorstHealth(healths: readonly SourceHealth[]): SourceHealth {
  if (healths.includes('unavailable')) return 'unavailable';
  return healths.includes('checking') ? 'checking' : 'fresh';
}
