import type { SourceId } from '@/domain/events/event';
import { WARNING_SOURCE_IDS } from '@/domain/events/sourcePolicies';
import {
  getSourceHealth,
  getWorstHealth,
  isFailureCurrent,
  type SourceHealth,
} from '@/domain/status/sourceHealth';
import { getWarningCoverage, type WarningCoverage } from '@/domain/status/warningCoverage';

import { useNow } from '../useClock';
import { useObservable } from '../useObservable';
import { useRuntime } from '../useRuntime';

export function useSourceStatuses() {
  return useObservable(useRuntime().repository.statuses);
}

/** The worst health among `sourceIds`, for `areaCodes` or else the whole country. */
export function useSourceHealth(
  sourceIds: readonly SourceId[],
  areaCodes?: readonly string[],
): SourceHealth {
  const statuses = useSourceStatuses();
  const now = useNow();
  return getWorstHealth(sourceIds.map((id) => getSourceHealth(id, statuses[id], now, areaCodes)));
}

export function useWarningCoverage(municipalityCodes: readonly string[]): WarningCoverage {
  return getWarningCoverage(useSourceStatuses(), useNow(), municipalityCodes);
}

/** True when the phone is offline, or no warning source can be reached. */
export function useIsNetworkDown(): boolean {
  const statuses = useSourceStatuses();
  const now = useNow();
  return WARNING_SOURCE_IDS.every((id) => {
    const { failure } = statuses[id];
    return failure !== null && isFailureCurrent(failure, now);
  });
}
