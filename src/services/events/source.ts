import type { Event, IncomingEvent } from '@/domain/events/event';
import type { EventUpdate } from '@/domain/events/merge';
import type { MunicipalityLocator } from '@/domain/places/locator';
import type { Timestamp } from '@/domain/time/timestamps';

import type { HttpFetch } from '../http/httpClient';
import type { SourceError } from '../http/sourceError';

export interface Validators {
  etag: string | null;
  lastModified: string | null;
}

/** What lets a source ask only for changes. It is valid only together with the stored events. */
export interface SyncState {
  /** By request URL. */
  validators?: Record<string, Validators>;
  cursor?: string;
}

export interface SourceRequest {
  sync: SyncState;
  fetchedAt: Timestamp | null;
  knownEvents: readonly Event[];
}

export interface SourceUpdate extends EventUpdate {
  sync: SyncState;
  /** Set when the reply is usable but not good: its events count, but it ends nothing. */
  error?: SourceError;
}

/** The source's rate limit allows no request before `deferredUntil`. */
export interface DeferredRequest {
  deferredUntil: number;
}

export interface Source {
  fetchUpdate(request: SourceRequest): Promise<SourceUpdate | DeferredRequest>;
  /** For sources whose English text is a separate list. */
  fetchEnglishItems?(): Promise<readonly IncomingEvent[]>;
}

export interface SourceDependencies {
  fetch: HttpFetch;
  getLocator(): Promise<MunicipalityLocator>;
  trafficApiKey: string | null;
  appVersion: string;
}
