import type { ListResult } from './listReader';
import type { SourceUpdate, SyncState, Validators } from './source';
import { parseJsonBody, type RequestSender } from '../http/httpClient';
import { SourceError } from '../http/sourceError';

export interface ListResponse {
  /** Null when the list is unchanged (HTTP 304). */
  items: unknown[] | null;
  sync: SyncState;
  clockOffsetMs?: number;
}

/** Fetches a JSON array, conditionally if `sync` has validators for `url`. */
export async function fetchList(
  sendRequest: RequestSender,
  url: string,
  sync: SyncState = {},
  extraHeaders: Record<string, string> = {},
): Promise<ListResponse> {
  const conditionalHeaders = getConditionalHeaders(sync.validators?.[url]);
  const { status, headers, body, clockOffsetMs } = await sendRequest(url, {
    headers: { Accept: 'application/json', ...extraHeaders, ...conditionalHeaders },
  });
  // A 304 to an unconditional request confirms nothing; its empty body fails below.
  if (status === 304 && Object.keys(conditionalHeaders).length > 0) {
    return { items: null, sync, clockOffsetMs };
  }
  if (status === 206) throw new SourceError('incomplete', `${url} responded with status=206`);

  const items = parseJsonBody(body);
  if (!Array.isArray(items)) throw new SourceError('unreadable', `${url} sent no JSON array`);
  const validators = { etag: headers.get('ETag'), lastModified: headers.get('Last-Modified') };
  return { items, sync: { validators: { [url]: validators } }, clockOffsetMs };
}

/** `readItems` is not called for an unchanged list. */
export async function readListResponse(
  { items, sync, clockOffsetMs }: ListResponse,
  readItems: (items: unknown[]) => Promise<ListResult>,
): Promise<SourceUpdate> {
  if (!items) return { events: [], coverage: 'unchanged', sync, clockOffsetMs };
  const { events, unreadableItems, gapAreaCodes } = await readItems(items);
  const update: SourceUpdate = { events, coverage: 'complete', sync, clockOffsetMs, gapAreaCodes };
  return unreadableItems.length > 0 ? toIncompleteUpdate(update) : update;
}

/** Such an update ends nothing, and drops the validators so that no 304 can confirm it as whole. */
export function toIncompleteUpdate(update: SourceUpdate, error?: SourceError): SourceUpdate {
  return { ...update, coverage: 'partial', sync: {}, error };
}

function getConditionalHeaders(validators: Validators | undefined): Record<string, string> {
  return {
    ...(validators?.etag && { 'If-None-Match': validators.etag }),
    ...(validators?.lastModified && { 'If-Modified-Since': validators.lastModified }),
  };
}
