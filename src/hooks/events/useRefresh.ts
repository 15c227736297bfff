import { useState } from 'react';

import { SOURCE_IDS } from '@/domain/events/event';
import { WARNING_SOURCE_IDS } from '@/domain/events/sourcePolicies';

import { useRuntime } from '../useRuntime';

/** Polls all sources now. `isRefreshing` follows the warning sources, since traffic can be slow. */
export function useRefresh() {
  const { repository, positionTracker } = useRuntime();
  const [runningRefreshCount, setRunningRefreshCount] = useState(0);

  async function refreshSources(): Promise<void> {
    setRunningRefreshCount((count) => count + 1);
    void repository.pollSources(SOURCE_IDS);
    void positionTracker.refreshPosition();
    await repository.waitForAttempts(WARNING_SOURCE_IDS);
    setRunningRefreshCount((count) => count - 1);
  }

  return { isRefreshing: runningRefreshCount > 0, refreshSources };
}
