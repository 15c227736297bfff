import {
  getSourceHealth,
  getWorstHealth,
  type SourceHealth,
  type SourceStatus,
} from './sourceHealth';
import { SOURCE_IDS, type SourceId } from '../events/event';
import type { Timestamp } from '../time/timestamps';

/** The sources that must be fresh before the app may say that there are no warnings. */
export const WARNING_SOURCE_IDS = ['vma', 'weather'] as const satisfies readonly SourceId[];
export type WarningSourceId = (typeof WARNING_SOURCE_IDS)[number];

export function isWarningSource(sourceId: SourceId): sourceId is WarningSourceId {
  return WARNING_SOURCE_IDS.some((id) => id === sourceId);
}

/** How well the app currently knows whether there are warnings. */
export interface WarningCoverage {
  health: SourceHealth;
  unavailableSourceIds: readonly WarningSourceId[];
  /** The oldest last good reply of the unavailable sources, or of all when none is. */
  checkedAt: Timestamp | null;
}

function getOldestFetchTime(statuses: readonly SourceStatus[]): Timestamp | null {
  const times = statuses.map(({ fetchedAt }) => fetchedAt);
  return times.includes(null) ? null : (times.sort()[0] ?? null);
}

export function getWarningCoverage(
  statuses: Readonly<Record<SourceId, SourceStatus>>,
  now: number,
): WarningCoverage {
  const getHealth = (sourceId: SourceId) => getSourceHealth(sourceId, statuses[sourceId], now);
  const unavailableSourceIds = WARNING_SOURCE_IDS.filter((id) => getHealth(id) === 'unavailable');
  // Any source can raise the banner, so stored events that are not read yet rule out calm.
  const isLoading = SOURCE_IDS.some((id) => !statuses[id].isLoaded);
  const datedSourceIds =
    unavailableSourceIds.length > 0 ? unavailableSourceIds : WARNING_SOURCE_IDS;

  return {
    health: getWorstHealth([
      ...WARNING_SOURCE_IDS.map(getHealth),
      isLoading ? 'checking' : 'fresh',
    ]),
    unavailableSourceIds,
    checkedAt: getOldestFetchTime(datedSourceIds.map((id) => statuses[id])),
  };
}
