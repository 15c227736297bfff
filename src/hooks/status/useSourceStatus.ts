import type { SourceId } from '@/domain/events/event';
import { getSourceHealth, getWorstHealth, type SourceHealth } from '@/domain/status/sourceHealth';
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
