import type { SourceUpdate, SyncState, Validators } from './source';
import { type HttpFetch, parseJsonBody, sendRequest } from '../http/httpClient';
import { SourceError } from '../http/sourceError';

export interface ListReply {
  /** Null when the list is unchanged (HTTP 304). */
  items: unknown[] | null;
  sync: SyncState;
  /** From the Date header, in epoch milliseconds; NaN without one. */
  serverTime: number;
}

/** Fetches a JSON array, conditionally if `sync` has validators for `url`. */
export async function fetchList(
  fetch: HttpFetch,
  url: string,
  sync: SyncState = {},
  extraHeaders: Record<string, string> = {},
): Promise<ListReply> {
  const conditionalHeaders = getConditionalHeaders(sync.validators?.[url]);
  const { status, headers, body } = await sendRequest(fetch, url, {
    headers: { Accept: 'application/json', ...extraHeaders, ...conditionalHeaders },
  });
  const serverTime = Date.parse(headers.get('Date') ?? '');
  // A 304 to an unconditional request confirms nothing; its empty body fails below.
  if (status === 304 && Object.keys(conditionalHeaders).length > 0)
    return { items: null, sync, serverTime };
  if (status === 206) throw new SourceError('incomplete', `${url} answered status=206`);

  const items = parseJsonBody(body);
  if (!Array.isArray(items)) throw new SourceError('unreadable', `${url} sent no JSON array`);
  const validators = { etag: headers.get('ETag'), lastModified: headers.get('Last-Modified') };
  return { items, sync: { validators: { [url]: validators } }, serverTime };
}

export function createUnchangedUpdate(sync: SyncState): SourceUpdate {
  return { events: [], coverage: 'unchanged', sync };
}

function getConditionalHeaders(validators: Validators | undefined): Record<string, string> {
  return {
    ...(validators?.etag && { 'If-None-Match': validators.etag }),
    ...(validators?.lastModified && { 'If-Modified-Since': validators.lastModified }),
  };
}
