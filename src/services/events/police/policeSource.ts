import type { IncomingEvent } from '@/domain/events/event';
import { DAY_MS } from '@/domain/time/durations';

import { SourceError, toSourceError } from '../../http/sourceError';
import { fetchList, readListResponse, toIncompleteUpdate } from '../conditionalList';
import { createMemoizedListReader } from '../listReader';
import type { Source, SourceDependencies } from '../source';
import { readPoliceCounties, readPoliceItem } from './policeReader';
import { createRateLimiter } from './rateLimiter';

const EVENTS_URL = 'https://polisen.se/api/events';
/** The whole list covers about eight days. */
const MAX_UNFILTERED_SPAN_MS = 30 * DAY_MS;

/** The service has at times answered with the events of a single type, reaching months back. */
function detectFilteredList(events: readonly IncomingEvent[]): SourceError | undefined {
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

export function createPoliceSource({ appVersion }: SourceDependencies): Source {
  const readItems = createMemoizedListReader();
  const rateLimiter = createRateLimiter();
  const headers = { 'User-Agent': `Varsko/${appVersion} (crisis information app)` };

  return {
    getNextRequestTime: (now, fetchedAt) =>
      rateLimiter.getNextRequestTime(now, Date.parse(fetchedAt ?? '')),

    async fetchUpdate({ sendRequest, sync, getCurrentTime }) {
      const response = await fetchList(sendRequest, EVENTS_URL, sync, headers)
        .catch(rethrowRequestError)
        // Recorded at the end, since the request may first have waited for other sources.
        .finally(() => rateLimiter.recordRequest(getCurrentTime()));

      const update = await readListResponse(response, (items) =>
        readItems(items, readPoliceItem, readPoliceCounties),
      );
      const error = detectFilteredList(update.events);
      // Partial: an event leaves the list when newer ones displace it, not when it is over.
      return error ? toIncompleteUpdate(update, error) : { ...update, coverage: 'partial' };
    },
  };
}
