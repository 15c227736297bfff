import type { IncomingEvent } from '@/domain/events/event';
import { DAY_MS } from '@/domain/time/durations';

import { SourceError, toSourceError } from '../../http/sourceError';
import { createUnchangedUpdate, fetchList } from '../conditionalList';
import { createMemoizedListReader } from '../listReader';
import type { Source, SourceDependencies } from '../source';
import { readPoliceItem } from './policeReader';
import { createRateLimiter } from './rateLimiter';

const EVENTS_URL = 'https://polisen.se/api/events';
/** The whole list covers about eight days. */
const MAX_UNFILTERED_SPAN_MS = 30 * DAY_MS;

/** The service has at times answered with the events of a single type, reaching months back. */
function detectFilteredReply(events: readonly IncomingEvent[]): SourceError | undefined {
  const times = events.map(({ issuedAt }) => Date.parse(issuedAt ?? '')).sort((a, b) => b - a);
  // The oldest tenth is ignored, so that a few misdated events do not count as a span.
  const spanMs = (times[0] ?? 0) - (times[Math.floor((times.length - 1) * 0.9)] ?? 0);
  if (spanMs <= MAX_UNFILTERED_SPAN_MS) return undefined;
  return new SourceError('incomplete', `The police list looks filtered: spanMs=${spanMs}`);
}

/** The terms of use require clients to treat 404 as permanent. */
function rethrowRequestError(error: unknown): never {
  if (toSourceError(error).details.status !== 404) throw error;
  throw new SourceError('disabled', `${EVENTS_URL} answered status=404`);
}

export function createPoliceSource({ fetch, appVersion }: SourceDependencies): Source {
  const readItems = createMemoizedListReader();
  const rateLimiter = createRateLimiter();
  const headers = { 'User-Agent': `Varsko/${appVersion} (crisis information app)` };

  return {
    async fetchUpdate(request) {
      const now = Date.now();
      const deferredUntil = rateLimiter.getNextRequestTime(
        now,
        Date.parse(request.fetchedAt ?? ''),
      );
      if (deferredUntil > now) return { deferredUntil };
      rateLimiter.recordRequest(now);

      const { items, sync } = await fetchList(fetch, EVENTS_URL, request.sync, headers).catch(
        rethrowRequestError,
      );
      if (!items) return createUnchangedUpdate(sync);
      const { events, error } = await readItems(items, readPoliceItem);
      // Partial: an event leaves the list when newer ones displace it, not when it is over.
      return { events, error: error ?? detectFilteredReply(events), coverage: 'partial', sync };
    },
  };
}
