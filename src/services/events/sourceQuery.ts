import { type QueryClient, QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';

import type { Event, SourceId } from '@/domain/events/event';
import { SOURCE_POLICIES } from '@/domain/events/sourcePolicies';
import { type Attempt, isRequestBlocked, scheduleRetry } from '@/domain/status/retrySchedule';
import { SECOND_MS } from '@/domain/time/durations';

import type { Source } from './source';
import { applyUpdate, EMPTY_SOURCE_DATA, PollError, type SourceData } from './sourceData';
import { createSourceStorage } from './sourceStorage';
import { createErrorLogger } from '../diagnostics/errorLog';
import { createRequestSender } from '../http/httpClient';
import { toSourceError } from '../http/sourceError';
import type { Services } from '../services';
import type { SourceClock } from '../time/sourceClock';

const MIN_POLL_DELAY_MS = SECOND_MS;

export interface SourceQueryOptions {
  services: Pick<Services, 'fetch' | 'storage' | 'files'>;
  queryClient: QueryClient;
  clock: SourceClock;
  whenFirstFrameDrawn: Promise<void>;
  getSource(sourceId: SourceId): Source;
  waitForHighPriority(): Promise<unknown>;
}

/** One source as one query. The foreground and the background task run the same one. */
export function createSourceQuery(sourceId: SourceId, options: SourceQueryOptions) {
  const { services, queryClient, clock } = options;
  const { priority, pollIntervalMs, isWarningSource } = SOURCE_POLICIES[sourceId];
  const storage = createSourceStorage(services, sourceId);
  let restoration: Promise<unknown> | undefined;

  const observerOptions: QueryObserverOptions<SourceData, PollError> = {
    queryKey: ['source', sourceId],
    queryFn: ({ signal }) => fetchData(signal),
    initialData: EMPTY_SOURCE_DATA,
    gcTime: Infinity,
    // The merge already keeps the identity of unchanged events.
    structuralSharing: false,
    refetchInterval: ({ state }) => getPollDelayMs(state.data, state.error),
    refetchOnReconnect: 'always',
  };
  const observer = new QueryObserver(queryClient, { ...observerOptions, enabled: false });
  const query = observer.getCurrentQuery();

  const getData = (): SourceData => query.state.data ?? EMPTY_SOURCE_DATA;
  /** Unlike `setQueryData`, this leaves the outcome of the latest attempt as it is. */
  const setData = (data: SourceData) => query.setState({ data });

  /** At most one interval, so that a wrong clock cannot postpone a poll. */
  function getPollDelayMs(data: SourceData | undefined, error: PollError | null): number {
    const dueTime = error?.schedule.nextAttemptAt ?? data?.nextPollAt ?? 0;
    return Math.min(Math.max(dueTime - clock.getCurrentTime(), MIN_POLL_DELAY_MS), pollIntervalMs);
  }

  function restoreData(): Promise<unknown> {
    return (restoration ??= storage
      .readSource()
      .then((stored) => stored && setData({ ...getData(), ...stored }))
      .catch(createErrorLogger(`Read stored ${sourceId}`)));
  }

  async function fetchData(signal: AbortSignal): Promise<SourceData> {
    // Their stored events can be megabytes, which are parsed in one call.
    if (priority === 'low') await options.whenFirstFrameDrawn;
    await restoreData();
    const { error: previousError } = query.state;
    const source = options.getSource(sourceId);
    const { events: knownEvents, sync, fetchedAt } = getData();
    const now = clock.getCurrentTime();

    // While no request may be sent, the previous outcome stands.
    const nextPollAt = source.getNextRequestTime?.(now, fetchedAt) ?? now;
    if (previousError && (nextPollAt > now || isRequestBlocked(previousError.schedule, now))) {
      throw previousError;
    }
    if (nextPollAt > now) return { ...getData(), nextPollAt };

    const finishAttempt = startAttempt(clock);
    try {
      const waitForTurn = priority === 'low' ? options.waitForHighPriority : undefined;
      const sendRequest = createRequestSender(services.fetch, { signal, waitForTurn });
      const { getCurrentTime } = clock;
      const request = { sendRequest, knownEvents, sync, fetchedAt, getCurrentTime };
      const update = await source.fetchUpdate(request);
      if (isWarningSource) clock.recordOffset(update.clockOffsetMs ?? NaN);
      const data = applyUpdate(sourceId, getData(), update, finishAttempt());
      if (!update.error) return data;
      if (!signal.aborted) setData(data);
      throw update.error;
    } catch (error) {
      const { code, message, details } = toSourceError(error);
      const failure = { code, retryAfterMs: details.retryAfterMs };
      const schedule = scheduleRetry(sourceId, finishAttempt(), failure, previousError?.schedule);
      throw new PollError(`sourceId=${sourceId}, code=${code}: ${message}`, schedule);
    }
  }

  return {
    getData,
    restoreData,
    getFailure: () => query.state.error?.schedule ?? null,
    subscribe: observer.subscribe,
    /** Never rejects. Overlapping calls share one attempt. */
    pollSource: () => observer.refetch({ cancelRefetch: false }),
    /** Settles with the running attempt. Undefined when there is none. */
    getRunningAttempt: () => query.promise,
    isPolling: () => query.state.fetchStatus === 'fetching',
    setPollingEnabled: (enabled: boolean) => observer.setOptions({ ...observerOptions, enabled }),

    updateEvents(transform: (events: readonly Event[]) => readonly Event[]): void {
      const events = transform(getData().events);
      if (events !== getData().events) setData({ ...getData(), events });
    },

    /** Never rejects: full storage must not silence a warning, and the next poll writes again. */
    storeData: () => storage.writeSource(getData()).catch(createErrorLogger(`Store ${sourceId}`)),

    async clearData(): Promise<void> {
      await restoreData();
      query.reset();
      await storage.removeSource();
    },
  };
}

export type SourceQuery = ReturnType<typeof createSourceQuery>;

/** Returns the function that ends the attempt. The clock may be corrected in between. */
function startAttempt(clock: SourceClock): () => Attempt {
  const monotonicStartTime = performance.now();
  return () => {
    const endTime = clock.getCurrentTime();
    return { startTime: endTime - Math.round(performance.now() - monotonicStartTime), endTime };
  };
}
