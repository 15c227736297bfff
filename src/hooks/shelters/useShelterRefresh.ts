import { useQuery } from '@tanstack/react-query';

import { SOURCE_IDS } from '@/domain/events/event';
import { getSourceHealth } from '@/domain/status/sourceHealth';
import { MINUTE_MS } from '@/domain/time/durations';

import { useSourceStatuses } from '../status/useSourceStatus';
import { useNow } from '../useClock';
import { useIsOnline } from '../useQueryEnvironment';
import { useRuntime } from '../useRuntime';

const DUE_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/** Downloads the register when it is due, but never ahead of the live sources. Mount it once. */
export function useShelterRefresh(): void {
  const { shelterStore } = useRuntime();
  const statuses = useSourceStatuses();
  const now = useNow();
  const isOnline = useIsOnline();
  const haveSourcesAnswered = SOURCE_IDS.every(
    (id) => getSourceHealth(id, statuses[id], now) !== 'checking',
  );

  useQuery({
    queryKey: ['shelterRefresh'],
    queryFn: () => shelterStore.refreshIfDue().then(() => null),
    enabled: isOnline && haveSourcesAnswered,
    refetchInterval: DUE_CHECK_INTERVAL_MS,
  });
}
