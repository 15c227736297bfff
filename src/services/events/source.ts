import type { Event, IncomingEvent } from '@/domain/events/event';
import type { EventUpdate } from '@/domain/events/merge';
import type { MunicipalityLocator } from '@/domain/places/locator';
import type { Timestamp } from '@/domain/time/timestamps';

import type { RequestSender } from '../http/httpClient';
import type { SourceError } from '../http/sourceError';

export interface Validators {
  etag: string | null;
  lastModified: string | null;
}

/** The roads whose shapes are downloaded, from the smallest download to the largest. */
export const ROAD_SHAPE_SCOPES = ['alerts', 'listed', 'all'] as const;
export type RoadShapeScope = (typeof ROAD_SHAPE_SCOPES)[number];

/** What lets a source ask only for changes. It is valid only together with the stored events. */
export interface SyncState {
  /** By request URL. */
  validators?: Record<string, Validators>;
  cursor?: string;
  roadShapeScope?: RoadShapeScope;
}

export interface SourceRequest {
  sendRequest: RequestSender;
  sync: SyncState;
  fetchedAt: Timestamp | null;
  knownEvents: readonly Event[];
  getCurrentTime(): number;
}

export interface SourceUpdate extends EventUpdate {
  sync: SyncState;
  /** The server's time minus the phone's, if the response stated it. */
  clockOffsetMs?: number;
  /** The areas where items that could not be read might apply. */
  gapAreaCodes?: readonly string[];
  /** Set when the attempt failed after part of the response had been read. */
  error?: SourceError;
}

export interface EnglishList {
  items: readonly IncomingEvent[];
  sync: SyncState;
}

export interface Source {
  fetchUpdate(request: SourceRequest): Promise<SourceUpdate>;
  /** For sources with a rate limit: the earliest time of the next request, in epoch milliseconds. */
  getNextRequestTime?(now: number, fetchedAt: Timestamp | null): number;
  /** For sources whose English text is a separate list. */
  fetchEnglishList?(sendRequest: RequestSender, previous?: EnglishList): Promise<EnglishList>;
}

export interface SourceDependencies {
  getLocator(): Promise<MunicipalityLocator>;
  getRoadShapeScope(): RoadShapeScope;
  trafficApiKey: string | null;
  appVersion: string;
}
