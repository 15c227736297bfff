import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { SOURCE_IDS, type SourceId } from '@/domain/events/event';
import { getPollDelayMs, getSourceHealth } from '@/domain/status/sourceHealth';
import { WARNING_SOURCE_IDS } from '@/domain/status/warningCoverage';

import { isInForeground } from '../useForegroundEffect';
import { useRuntime } from '../useRuntime';
import { useTranslator } from '../useTranslator';

const getQueryKey = (sourceId: SourceId) => ['source', sourceId];

function usePollNow(): (sourceId: SourceId) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (sourceId) =>
      queryClient.refetchQueries({ queryKey: getQueryKey(sourceId) }, { cancelRefetch: false }),
    [queryClient],
  );
}

/**
 * Polls every source while the app is in the foreground. Mount it once. Each query's data is the
 * delay to its next poll; the events live in the repository, which the background task shares.
 */
export function useSourcePolling(): void {
  const { repository, clock } = useRuntime();
  const { language } = useTranslator();
  const pollNow = usePollNow();

  useQueries({
    queries: SOURCE_IDS.map((sourceId) => ({
      queryKey: getQueryKey(sourceId),
      async queryFn() {
        const startTime = Date.now();
        await repository.pollSource(sourceId);
        return getPollDelayMs(sourceId, repository.statuses.get()[sourceId], startTime, Date.now());
      },
      refetchInterval: ({ state }: { state: { data?: number | null } }) => state.data ?? false,
      refetchOnWindowFocus: 'always' as const,
      refetchOnReconnect: 'always' as const,
      notifyOnChangeProps: [],
    })),
  });

  // A clock jump makes fresh data stale at once, which must not wait for the next interval.
  useEffect(() => {
    let freshSourceIds: SourceId[] = [];
    return clock.subscribe(() => {
      const statuses = repository.statuses.get();
      const getHealth = (id: SourceId) => getSourceHealth(id, statuses[id], clock.get());
      const expiredSourceIds = freshSourceIds.filter((id) => getHealth(id) === 'checking');
      freshSourceIds = SOURCE_IDS.filter((id) => getHealth(id) === 'fresh');
      if (isInForeground()) expiredSourceIds.forEach(pollNow);
    });
  }, [clock, repository, pollNow]);

  const polledLanguage = useRef(language);
  useEffect(() => {
    if (polledLanguage.current === language) return;
    polledLanguage.current = language;
    if (language === 'en') (['vma', 'news'] as const).forEach(pollNow);
  }, [language, pollNow]);
}

/** Polls all sources now. `isRefreshing` follows the warning sources, since traffic can be slow. */
export function useRefresh() {
  const pollNow = usePollNow();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshSources(): Promise<void> {
    setIsRefreshing(true);
    SOURCE_IDS.forEach(pollNow);
    await Promise.all(WARNING_SOURCE_IDS.map(pollNow));
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshSources };
}
