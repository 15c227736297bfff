import {
  getErrorCode,
  getSourceHealth,
  getWorstHealth,
  type SourceHealth,
  type SourceStatus,
} from './sourceHealth';
import type { SourceId } from '../events/event';
import { type BySource, mapSources, WARNING_SOURCE_IDS } from '../events/sourcePolicies';
import { MINUTE_MS } from '../time/durations';
import type { Timestamp } from '../time/timestamps';

/** A shorter outage is reported neutrally, so that a brief loss of signal does not alarm. */
const PROLONGED_OUTAGE_MS = 3 * MINUTE_MS;

export interface Outage {
  sourceIds: readonly SourceId[];
  cause: 'offline' | 'noContact' | 'unreadableItem';
  isProlonged: boolean;
}

/** How well the app currently knows whether there are warnings for one area. */
export interface WarningCoverage {
  /** The worst health among the warning sources. */
  health: SourceHealth;
  healthBySource: BySource<SourceHealth>;
  /** Set when `health` is `unavailable`. */
  outage: Outage | null;
  /** The oldest last good response of the unavailable sources, or of all when none is. */
  checkedAt: Timestamp | null;
}

export function getOldestFetchTime(statuses: readonly SourceStatus[]): Timestamp | null {
  const times = statuses.map(({ fetchedAt }) => fetchedAt);
  return times.includes(null) ? null : (times.sort()[0] ?? null);
}

function getOutageCause(statuses: readonly SourceStatus[]): Outage['cause'] {
  if (statuses.some((status) => getErrorCode(status) === 'offline')) return 'offline';
  return statuses.some(({ failure }) => failure) ? 'noContact' : 'unreadableItem';
}

function isProlonged({ failure, gap }: SourceStatus, now: number): boolean {
  // The absolute value covers a clock that was set back.
  return Math.abs(now - ((failure ?? gap)?.since ?? now)) >= PROLONGED_OUTAGE_MS;
}

export function getWarningCoverage(
  statuses: BySource<SourceStatus>,
  now: number,
  municipalityCodes: readonly string[],
): WarningCoverage {
  const healthBySource = mapSources((id) =>
    getSourceHealth(id, statuses[id], now, municipalityCodes),
  );
  const sourceIds = WARNING_SOURCE_IDS.filter((id) => healthBySource[id] === 'unavailable');
  const hasOutage = sourceIds.length > 0;
  const relevantStatuses = (hasOutage ? sourceIds : WARNING_SOURCE_IDS).map((id) => statuses[id]);
  const outage = {
    sourceIds,
    cause: getOutageCause(relevantStatuses),
    isProlonged: relevantStatuses.some((status) => isProlonged(status, now)),
  };

  return {
    health: getWorstHealth(WARNING_SOURCE_IDS.map((id) => healthBySource[id])),
    healthBySource,
    outage: hasOutage ? outage : null,
    checkedAt: getOldestFetchTime(relevantStatuses),
  };
}
