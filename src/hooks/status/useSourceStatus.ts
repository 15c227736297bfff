import { useCallback, useSyncExternalStore } from 'react';

import type { SourceId } from '@/domain/events/event';
import { type BySource, WARNING_SOURCE_IDS } from '@/domain/events/sourcePolicies';
import {
  getSourceHealth,
  getWorstHealth,
  isFailureCurrent,
  type SourceHealth,
  type SourceStatus,
} from '@/domain/status/sourceHealth';
import { getWarningCoverage, type WarningCoverage } from '@/domain/status/warningCoverage';
import { subscribeToAll } from '@/services/async/observable';

import { useNow } from '../useClock';
import { useObservable } from '../useObservable';
import { useRuntime } from '../useRuntime';

export function useSourceStatuses() {
  return useObservable(useRuntime().repository.statuses);
}

/** Renders again only when the derived value changes, not at every poll and clock tick. */
function useStatusValue<T extends string | boolean>(
  selectValue: (statuses: BySource<SourceStatus>, now: number) => T,
): T {
  const { repository, clock } = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToAll([repository.statuses, clock], listener),
    [repository, clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(repository.statuses.get(), clock.get()));
}

/** The worst health among `sourceIds`, for `areaCodes` or else the whole country. */
export function useSourceHealth(
  sourceIds: readonly SourceId[],
  areaCodes?: readonly string[],
): SourceHealth {
  return useStatusValue((statuses, now) =>
    getWorstHealth(sourceIds.map((id) => getSourceHealth(id, statuses[id], now, areaCodes))),
  );
}

export function useWarningCoverage(municipalityCodes: readonly string[]): WarningCoverage {
  return getWarningCoverage(useSourceStatuses(), useNow(), municipalityCodes);
}

/** True when the phone is offline, or no warning source can be reached. */
export function useIsNetworkDown(): boolean {
  return useStatusValue((statuses, now) =>
    WARNING_SOURCE_IDS.every((id) => {
      const { failure } = statuses[id];
      return failure !== null && isFailureCurrent(failure, now);
    }),
  );
}
