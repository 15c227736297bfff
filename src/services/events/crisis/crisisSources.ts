import type { IncomingEvent } from '@/domain/events/event';
import type { Language } from '@/domain/text/language';

import type { HttpFetch } from '../../http/httpClient';
import { type SourceError, toSourceError } from '../../http/sourceError';
import { createUnchangedUpdate, fetchList, type ListReply } from '../conditionalList';
import { createMemoizedListReader, readList } from '../listReader';
import type { Source, SourceDependencies, SyncState } from '../source';
import { readNewsItem, readVmaItem } from './crisisReader';
import { addPointAreas, combineSharedIds } from './vmaList';

const API_BASE_URL = 'https://api.krisinformation.se/v3';

function buildListUrl(path: 'vmas' | 'news', language: Language, filter = '&allCounties=true') {
  return `${API_BASE_URL}/${path}?format=json&language=${language}${filter}`;
}

// National news has at times been listed only without `allCounties`, so both lists are merged.
const NEWS_URLS = [buildListUrl('news', 'sv'), buildListUrl('news', 'sv', '')];

function createEnglishFetcher(
  fetch: HttpFetch,
  url: string,
  readItem: (item: unknown) => IncomingEvent,
) {
  let previous: { sync: SyncState; events: IncomingEvent[] } = { sync: {}, events: [] };
  return async () => {
    const { items, sync } = await fetchList(fetch, url, previous.sync);
    if (items) previous = { sync, ...(await readList(items, readItem)) };
    return previous.events;
  };
}

export function createVmaSource({ fetch, getLocator }: SourceDependencies): Source {
  const readItems = createMemoizedListReader();
  return {
    async fetchUpdate(request) {
      const { items, sync } = await fetchList(fetch, buildListUrl('vmas', 'sv'), request.sync);
      if (!items) return createUnchangedUpdate(sync);
      const list = await readItems(items, readVmaItem);
      const events = await Promise.all(
        combineSharedIds(list.events).map((event) => addPointAreas(event, getLocator)),
      );
      return { events, error: list.error, coverage: 'complete', sync };
    },
    fetchEnglishItems: createEnglishFetcher(fetch, buildListUrl('vmas', 'en'), readVmaItem),
  };
}

export function createNewsSource({ fetch }: SourceDependencies): Source {
  const readItems = createMemoizedListReader();
  return {
    async fetchUpdate({ sync }) {
      let requestError: SourceError | undefined;
      const fetchOrRecordError = (url: string, listSync?: SyncState) =>
        fetchList(fetch, url, listSync).catch((error: unknown): Omit<ListReply, 'serverTime'> => {
          requestError = toSourceError(error);
          return { items: [], sync: {} };
        });

      const replies = await Promise.all(
        NEWS_URLS.map(async (url) => ({ url, ...(await fetchOrRecordError(url, sync)) })),
      );
      if (replies.every(({ items }) => !items)) return createUnchangedUpdate(sync);

      // Absence is judged on both lists together, so an unchanged one is fetched in full too.
      const fullReplies = await Promise.all(
        replies.map((reply) => (reply.items ? reply : fetchOrRecordError(reply.url))),
      );
      const items = fullReplies.flatMap((reply) => reply.items ?? []);
      const validators = Object.assign({}, ...fullReplies.map((reply) => reply.sync.validators));
      const { events, error } = await readItems(items, readNewsItem);
      return { events, error: requestError ?? error, coverage: 'complete', sync: { validators } };
    },
    fetchEnglishItems: createEnglishFetcher(fetch, buildListUrl('news', 'en'), readNewsItem),
  };
}
