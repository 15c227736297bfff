import type { IncomingEvent } from '@/domain/events/event';
import type { Language } from '@/domain/text/language';

import { createErrorLogger } from '../../diagnostics/errorLog';
import type { RequestSender } from '../../http/httpClient';
import { SourceError, toSourceError } from '../../http/sourceError';
import { fetchList, readListResponse, toIncompleteUpdate } from '../conditionalList';
import { createMemoizedListReader, readList } from '../listReader';
import type { Source, SourceDependencies, SyncState } from '../source';
import { hasAreaShapes, readNewsItem, readVmaItem } from './crisisReader';
import { combineSharedIds } from './vmaList';

const API_BASE_URL = 'https://api.krisinformation.se/v3';

function buildListUrl(path: 'vmas' | 'news', language: Language, filter = '&allCounties=true') {
  return `${API_BASE_URL}/${path}?format=json&language=${language}${filter}`;
}

// National news has at times been listed only without `allCounties`, so both lists are merged.
const NEWS_URLS = [buildListUrl('news', 'sv'), buildListUrl('news', 'sv', '')];

function createEnglishFetcher(
  url: string,
  readItem: (item: unknown) => IncomingEvent,
): Source['fetchEnglishList'] {
  return async (sendRequest, previous = { items: [], sync: {} }) => {
    const { items, sync } = await fetchList(sendRequest, url, previous.sync);
    return items ? { sync, items: (await readList(items, readItem)).events } : previous;
  };
}

export function createVmaSource({ getLocator }: SourceDependencies): Source {
  async function readVmaList(items: readonly unknown[]) {
    // Most VMAs have names only, and must not wait for the boundaries to load.
    const locator = items.some(hasAreaShapes)
      ? await getLocator().catch(createErrorLogger('Load boundaries'))
      : null;
    const list = await readList(items, (item) => readVmaItem(item, locator));
    return { ...list, events: combineSharedIds(list.events) };
  }

  return {
    fetchUpdate: async ({ sendRequest, sync }) =>
      readListResponse(await fetchList(sendRequest, buildListUrl('vmas', 'sv'), sync), readVmaList),
    fetchEnglishList: createEnglishFetcher(buildListUrl('vmas', 'en'), (item) => readVmaItem(item)),
  };
}

/** Both news lists as one response. `error` is set when only one of them could be fetched. */
async function fetchNewsLists(sendRequest: RequestSender, sync: SyncState) {
  const results = await Promise.all(
    NEWS_URLS.map((url) => fetchList(sendRequest, url, sync).catch(toSourceError)),
  );
  const isUnchanged = (result: (typeof results)[number]) => 'items' in result && !result.items;
  if (results.every(isUnchanged)) return { items: null, sync };

  // Absence is judged on both lists together, so an unchanged one is fetched in full too.
  const fullResults = await Promise.all(
    NEWS_URLS.map((url, index) => {
      const result = results[index];
      return result && !isUnchanged(result)
        ? result
        : fetchList(sendRequest, url).catch(toSourceError);
    }),
  );
  const error = fullResults.find((result) => result instanceof SourceError);
  const responses = fullResults.flatMap((result) => (result instanceof SourceError ? [] : result));
  if (responses.length === 0) throw error;
  const validators = Object.assign({}, ...responses.map((response) => response.sync.validators));
  return { items: responses.flatMap(({ items }) => items ?? []), sync: { validators }, error };
}

export function createNewsSource(): Source {
  const readItems = createMemoizedListReader();
  return {
    async fetchUpdate({ sendRequest, sync }) {
      const response = await fetchNewsLists(sendRequest, sync);
      const update = await readListResponse(response, (items) => readItems(items, readNewsItem));
      return response.error ? toIncompleteUpdate(update, response.error) : update;
    },
    fetchEnglishList: createEnglishFetcher(buildListUrl('news', 'en'), (item) =>
      readNewsItem(item),
    ),
  };
}
