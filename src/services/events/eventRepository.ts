import type { QueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import { type Event, type IncomingEvent, SOURCE_IDS, type SourceId } from '@/domain/events/event';
import { mergePushedEvent } from '@/domain/events/merge';
import {
  HIGH_PRIORITY_SOURCE_IDS,
  mapSources,
  SOURCE_POLICIES,
} from '@/domain/events/sourcePolicies';
import { attachTranslations } from '@/domain/events/translations';
import { demoteEndedVmaArticles } from '@/domain/events/vmaArticles';
import type { SourceFailure, SourceStatus } from '@/domain/status/sourceHealth';

import type { EnglishList, Source } from './source';
import { EMPTY_SOURCE_DATA } from './sourceData';
import { createSourceQuery, type SourceQuery, type SourceQueryOptions } from './sourceQuery';
import { createObservable } from '../async/observable';
import { createRequestSender } from '../http/httpClient';

interface RepositoryOptions extends Pick<
  SourceQueryOptions,
  'services' | 'clock' | 'whenFirstFrameDrawn'
> {
  queryClient: QueryClient;
  createSource(sourceId: SourceId): Source;
  isEnglishSelected(): boolean;
  /** Runs after each poll, failed or not, and each change of events, once the data is stored. */
  onSettled(sourceId: SourceId): unknown;
}

/** The queries of all sources, with their events and statuses in the form that the rules take. */
export function createEventRepository(options: RepositoryOptions) {
  const { services, queryClient, clock } = options;
  const sources: Partial<Record<SourceId, Source>> = {};
  const getSource = (sourceId: SourceId) => (sources[sourceId] ??= options.createSource(sourceId));

  const waitForAttempts = (sourceIds: readonly SourceId[]): Promise<unknown> =>
    Promise.allSettled(sourceIds.map((sourceId) => queries[sourceId].getRunningAttempt()));
  const waitForHighPriority = () => waitForAttempts(HIGH_PRIORITY_SOURCE_IDS);
  const queries = mapSources((id): SourceQuery =>
    createSourceQuery(id, { ...options, getSource, waitForHighPriority }),
  );

  let offlineFailure: SourceFailure | null = null;
  function getStatus(sourceId: SourceId): SourceStatus {
    const { fetchedAt, receivedAt, gap } = queries[sourceId].getData();
    const failure = queries[sourceId].getFailure();
    if (!offlineFailure) return { fetchedAt, receivedAt, gap, failure };
    const since = Math.min(offlineFailure.since, failure?.since ?? Infinity);
    return { fetchedAt, receivedAt, gap, failure: { ...offlineFailure, since } };
  }

  // Separate observables, so that a poll without changes does not render any row.
  const events = createObservable(mapSources((): readonly Event[] => []));
  const statuses = createObservable(mapSources(getStatus));

  function publishEvents(): void {
    const lists = mapSources((sourceId) => queries[sourceId].getData().events);
    events.set({ ...lists, news: demoteEndedVmaArticles(lists.news, lists.vma) });
  }

  function publishStatuses(): void {
    const nextStatuses = mapSources(getStatus);
    if (isEqual(nextStatuses, statuses.get())) return;
    clock.advanceClock();
    statuses.set(nextStatuses);
  }

  async function storeSource(sourceId: SourceId): Promise<void> {
    if (queries[sourceId].getData() !== EMPTY_SOURCE_DATA) await queries[sourceId].storeData();
    await options.onSettled(sourceId);
  }

  /** Never rejects: on failure the Swedish text stays, marked as Swedish. */
  async function translateSource(sourceId: SourceId): Promise<void> {
    const query = queries[sourceId];
    const hasActiveEvents = query.getData().events.some(({ status }) => status !== 'ended');
    if (!options.isEnglishSelected() || !hasActiveEvents || query.getFailure()) return;
    const { fetchEnglishList } = getSource(sourceId);
    if (!fetchEnglishList) return;

    // Its own query, so that a slow English list does not hold back the next Swedish one.
    const queryKey = ['englishList', sourceId];
    const previous = queryClient.getQueryData<EnglishList>(queryKey);
    const waitForTurn = SOURCE_POLICIES[sourceId].isWarningSource ? undefined : waitForHighPriority;
    const list = await queryClient
      .fetchQuery({
        queryKey,
        queryFn: () =>
          fetchEnglishList(createRequestSender(services.fetch, { waitForTurn }), previous),
        gcTime: Infinity,
      })
      // The query cache has logged the error.
      .catch(() => null);
    if (list) query.updateEvents((known) => attachTranslations(known, list.items));
  }

  for (const sourceId of SOURCE_IDS) {
    let previous = { data: EMPTY_SOURCE_DATA, isFetching: false };
    queries[sourceId].subscribe(({ data = EMPTY_SOURCE_DATA, isFetching }) => {
      const hasNewEvents = data.events !== previous.data.events;
      const hasFinishedPoll = previous.isFetching && !isFetching;
      previous = { data, isFetching };
      // Events go first: a fresh status beside the previous events could read as calm.
      if (hasNewEvents) publishEvents();
      publishStatuses();
      // Without `receivedAt`, new events are the stored ones.
      if (hasFinishedPoll || (hasNewEvents && data.receivedAt !== null)) void storeSource(sourceId);
      if (hasFinishedPoll) void translateSource(sourceId);
    });
  }

  const pollSources = (sourceIds: readonly SourceId[]): Promise<unknown> =>
    Promise.all(sourceIds.map((sourceId) => queries[sourceId].pollSource()));

  return {
    events,
    statuses,
    /** Never rejects. */
    pollSources,
    isPolling: (sourceId: SourceId) => queries[sourceId].isPolling(),
    waitForAttempts,
    translateSource,
    storeSource,

    restoreSources: (sourceIds: readonly SourceId[]): Promise<unknown> =>
      Promise.all(sourceIds.map((sourceId) => queries[sourceId].restoreData())),

    /** While enabled, each source is polled at once and then on its own schedule. */
    setPollingEnabled(isEnabled: boolean): void {
      if (isEnabled) void pollSources(SOURCE_IDS);
      for (const sourceId of SOURCE_IDS) queries[sourceId].setPollingEnabled(isEnabled);
    },

    setOnline(isOnline: boolean): void {
      const since = offlineFailure?.since ?? clock.getCurrentTime();
      offlineFailure = isOnline ? null : { code: 'offline', since, nextAttemptAt: Infinity };
      publishStatuses();
    },

    async addPushedEvent(pushed: IncomingEvent): Promise<void> {
      const query = queries[pushed.source];
      await query.restoreData();
      query.updateEvents((known) => mergePushedEvent(known, pushed, clock.getCurrentTime()));
      await storeSource(pushed.source);
    },

    clearEvents: (): Promise<unknown> =>
      Promise.all(SOURCE_IDS.map((sourceId) => queries[sourceId].clearData())),
  };
}

export type EventRepository = ReturnType<typeof createEventRepository>;
