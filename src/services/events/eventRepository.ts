import { type Event, type IncomingEvent, SOURCE_IDS, type SourceId } from '@/domain/events/event';
import type { SourceStatus } from '@/domain/status/sourceHealth';

import {
  createSourceController,
  INITIAL_SOURCE_STATUS,
  type SourceControllerOptions,
} from './sourceController';
import { createObservable, type Observable } from '../async/observable';

export type BySource<T> = Readonly<Record<SourceId, T>>;

export function mapSources<T>(getValue: (sourceId: SourceId) => T): BySource<T> {
  return Object.fromEntries(SOURCE_IDS.map((id) => [id, getValue(id)])) as BySource<T>;
}

export interface EventRepository {
  /** Separate from `statuses`, so that a poll without changes does not render any row. */
  events: Observable<BySource<readonly Event[]>>;
  statuses: Observable<BySource<SourceStatus>>;
  /** Reads the stored events that the first screen needs. The first poll reads the rest. */
  loadHeads(): Promise<unknown>;
  pollSource(sourceId: SourceId): Promise<void>;
  addPushedEvent(event: IncomingEvent): Promise<void>;
  replayStored(sourceId: SourceId): Promise<void>;
  clearEvents(): Promise<unknown>;
}

type RepositoryOptions = Omit<SourceControllerOptions, 'sourceId' | 'onChange'>;

export function createEventRepository(options: RepositoryOptions): EventRepository {
  const events = createObservable(mapSources((): readonly Event[] => []));
  const statuses = createObservable(mapSources(() => INITIAL_SOURCE_STATUS));

  const controllers = mapSources((sourceId) =>
    createSourceController({
      ...options,
      sourceId,
      onChange(sourceEvents, status) {
        // Events go first: a fresh status beside the previous events could read as calm.
        if (sourceEvents !== events.get()[sourceId]) {
          events.set({ ...events.get(), [sourceId]: sourceEvents });
        }
        statuses.set({ ...statuses.get(), [sourceId]: status });
      },
    }),
  );

  return {
    events,
    statuses,
    loadHeads: () => Promise.all(SOURCE_IDS.map((id) => controllers[id].loadHead())),
    pollSource: (sourceId) => controllers[sourceId].pollSource(),
    addPushedEvent: (event) => controllers[event.source].addPushedEvent(event),
    replayStored: (sourceId) => controllers[sourceId].replayStored(),
    clearEvents: () => Promise.all(SOURCE_IDS.map((id) => controllers[id].clearEvents())),
  };
}
