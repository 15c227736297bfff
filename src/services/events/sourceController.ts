import type { Event, IncomingEvent, SourceId } from '@/domain/events/event';
import { mergeEvents, mergePushedEvent } from '@/domain/events/merge';
import { attachTranslations } from '@/domain/events/translations';
import {
  getSourceHealth,
  isContentError,
  isFetchTimeInFuture,
  isPermanentError,
  type SourceStatus,
} from '@/domain/status/sourceHealth';
import { toTimestamp } from '@/domain/time/timestamps';

import { createEventCache } from './eventCache';
import type { Source, SourceUpdate, SyncState } from './source';
import { createSerialQueue } from '../async/serialQueue';
import { yieldToEventLoop } from '../async/timeSlicing';
import { MAX_RETRY_DELAY_MS } from '../http/httpClient';
import { type SourceError, toSourceError } from '../http/sourceError';
import type { KeyValueStorage } from '../storage/keyValueStorage';

export const INITIAL_SOURCE_STATUS: SourceStatus = {
  fetchedAt: null,
  isSuperseded: false,
  lastError: null,
  failureCount: 0,
  retryAt: null,
  isLoaded: false,
};

export interface SourceControllerOptions {
  sourceId: SourceId;
  storage: KeyValueStorage;
  createSource(sourceId: SourceId): Source;
  isEnglishSelected(): boolean;
  sortForCache(events: readonly Event[]): readonly Event[];
  onChange(events: readonly Event[], status: SourceStatus): void;
  /** Runs after every attempt to store, with the state of that attempt. */
  onStored(sourceId: SourceId, events: readonly Event[], status: SourceStatus): Promise<void>;
}

/** Fetches, merges and stores one source. The foreground and the background task share it. */
export function createSourceController(options: SourceControllerOptions) {
  const cache = createEventCache(options.storage, options.sourceId);
  const enqueueWrite = createSerialQueue();

  let source: Source | undefined;
  let events: readonly Event[] = [];
  let storedEvents: readonly Event[] | null = null;
  let status = INITIAL_SOURCE_STATUS;
  let sync: SyncState = {};
  let headLoad: Promise<void> | undefined;
  let tailLoad: Promise<void> | undefined;
  let activePoll: Promise<void> | null = null;
  let activeTranslation: Promise<void> | null = null;
  /** Incremented by `clearEvents`, so that replies to earlier requests are discarded. */
  let generation = 0;

  function publishState(nextEvents: readonly Event[], changes: Partial<SourceStatus> = {}): void {
    events = nextEvents;
    status = { ...status, ...changes };
    options.onChange(events, status);
  }

  async function readHead(): Promise<void> {
    const head = await cache.readHead();
    sync = head.meta?.sync ?? {};
    storedEvents = head.meta ? head.events : null;
    publishState(head.events, {
      fetchedAt: head.meta?.fetchedAt ?? null,
      isSuperseded: head.meta?.isSuperseded ?? false,
      isLoaded: !head.hasTail,
    });
  }

  async function readTail(): Promise<void> {
    await loadHead();
    if (status.isLoaded) return;
    await yieldToEventLoop();
    const tail = await cache.readTail();
    const headIds = new Set(events.map(({ id }) => id));
    const allEvents = [...events, ...tail.events.filter(({ id }) => !headIds.has(id))];
    if (!tail.isIntact) sync = {};
    storedEvents = tail.isIntact && storedEvents ? allEvents : null;
    publishState(allEvents, { isLoaded: true, fetchedAt: tail.isIntact ? status.fetchedAt : null });
  }

  const loadHead = () => (headLoad ??= readHead());
  const loadAll = () => (tailLoad ??= readTail());

  async function writeCache(): Promise<void> {
    const snapshot = events;
    const meta = { fetchedAt: status.fetchedAt, isSuperseded: status.isSuperseded, sync };
    try {
      if (snapshot === storedEvents) await cache.writeMeta(meta);
      else await cache.writeEvents(options.sortForCache(snapshot), meta);
      storedEvents = snapshot;
    } catch {
      // Full storage must not silence a warning. The next poll writes again.
      storedEvents = null;
    }
  }

  function storeState(): Promise<void> {
    return enqueueWrite(async () => {
      const [snapshot, snapshotStatus] = [events, status];
      await writeCache();
      await options.onStored(options.sourceId, snapshot, snapshotStatus);
    });
  }

  function getFailureStatus({ code, details }: SourceError): Partial<SourceStatus> {
    return {
      isSuperseded: status.isSuperseded || isContentError(code),
      lastError: code,
      failureCount: status.failureCount + 1,
      retryAt: details.retryAt ?? null,
    };
  }

  function applyUpdate(update: SourceUpdate): void {
    const now = Date.now();
    if (update.error) {
      // Without validators the next reply is a full one, and the old cursor repeats this delta.
      sync = { cursor: sync.cursor };
      const merged = mergeEvents(events, { events: update.events, coverage: 'partial' }, now);
      publishState(merged, getFailureStatus(update.error));
      return;
    }
    sync = update.sync;
    publishState(mergeEvents(events, update, now), {
      fetchedAt: toTimestamp(now),
      isSuperseded: false,
      lastError: null,
      failureCount: 0,
      retryAt: null,
    });
  }

  function isRequestAllowed(now: number): boolean {
    const waitMs = (status.retryAt ?? now) - now;
    // A wait beyond the maximum means that the clock was set back.
    return !isPermanentError(status.lastError) && (waitMs <= 0 || waitMs > MAX_RETRY_DELAY_MS);
  }

  async function runPoll(): Promise<void> {
    await loadAll();
    if (!isRequestAllowed(Date.now())) return;
    // Events may have been pruned as expired while the clock was ahead.
    if (isFetchTimeInFuture(status.fetchedAt, Date.now())) sync = {};

    const pollGeneration = generation;
    try {
      source ??= options.createSource(options.sourceId);
      const request = { sync, fetchedAt: status.fetchedAt, knownEvents: events };
      const result = await source.fetchUpdate(request);
      if (pollGeneration !== generation) return;
      if ('deferredUntil' in result) return publishState(events, { retryAt: result.deferredUntil });
      applyUpdate(result);
    } catch (error) {
      if (pollGeneration !== generation) return;
      const sourceError = toSourceError(error);
      publishState(events, getFailureStatus(sourceError));
      // Stored, so that a restart does not make the superseded reply fresh again.
      if (isContentError(sourceError.code)) await enqueueWrite(writeCache);
      return;
    }
    await storeState();
    // Not awaited: the next poll of the Swedish list must not queue behind a slow English one.
    activeTranslation ??= addTranslations().finally(() => (activeTranslation = null));
  }

  async function addTranslations(): Promise<void> {
    const hasActiveEvents = events.some((event) => event.status !== 'ended');
    if (!options.isEnglishSelected() || !hasActiveEvents || status.retryAt !== null) return;
    // On failure the Swedish text stays, marked as Swedish.
    const englishItems = await source?.fetchEnglishItems?.().catch(() => []);
    const translated = englishItems ? attachTranslations(events, englishItems) : events;
    if (translated === events) return;
    publishState(translated);
    await storeState();
  }

  return {
    loadHead,

    /** Never rejects. Overlapping calls share one request. */
    pollSource(): Promise<void> {
      if (activePoll) return activePoll;
      const poll = runPoll().finally(() => {
        if (activePoll === poll) activePoll = null;
      });
      activePoll = poll;
      return poll;
    },

    async addPushedEvent(pushed: IncomingEvent): Promise<void> {
      await loadAll();
      publishState(mergePushedEvent(events, pushed, Date.now()));
      await storeState();
    },

    /** Calls `onStored` again, after any pending write, unless the events may be outdated. */
    async replayStored(): Promise<void> {
      if (getSourceHealth(options.sourceId, status, Date.now()) !== 'fresh') return;
      await storeState();
    },

    async clearEvents(): Promise<void> {
      await loadAll();
      generation += 1;
      activePoll = null;
      sync = {};
      publishState([], { fetchedAt: null });
      await enqueueWrite(() => {
        storedEvents = null;
        return cache.removeAll();
      });
    },
  };
}
