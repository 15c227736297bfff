import type { SourceId } from '@/domain/events/event';
import { isObject, readFlag, readId } from '@/domain/schemas/fieldSchemas';
import { DAY_MS } from '@/domain/time/durations';

import { SourceError, toSourceError } from '../../http/sourceError';
import type { ListResult } from '../listReader';
import type { SourceRequest, SourceUpdate } from '../source';
import {
  sendTrafficQuery,
  type TrafficConnection,
  type TrafficPage,
  type TrafficQuery,
} from './trafficQuery';

/** The service forgets deleted objects after this long, so an older cursor would miss them. */
const MAX_CURSOR_AGE_MS = DAY_MS;
const MAX_OBJECT_COUNT = 50_000;
/** How `changeid` pages is undocumented, so a delta is one page: at most about 9 MB. */
const MAX_DELTA_SIZE = 3000;
/** Rows repeated between pages, so that a deletion during paging cannot shift one out of view. */
const PAGE_OVERLAP = 10;

export interface SyncPlan extends Pick<TrafficQuery, 'objectType' | 'fields'> {
  sourceId: SourceId;
  pageSize: number;
  /** For full listings only: a filtered delta would miss objects that stop matching. */
  listingFilter?: TrafficQuery['filter'];
  readItems(items: readonly unknown[]): Promise<ListResult>;
}

type TrafficRequest = SourceRequest & TrafficConnection;

/** Parsed apart from the content, so that a deletion applies even if the content is unreadable. */
function readObjectHeader(item: unknown) {
  const { Id, Deleted } = isObject(item) ? item : {};
  return { Id: readId(Id), Deleted: readFlag(Deleted) };
}

/** Fetches the changes since the stored cursor, or everything when those cannot be had whole. */
export async function fetchTrafficUpdate(
  plan: SyncPlan,
  request: TrafficRequest,
): Promise<SourceUpdate> {
  const delta = await fetchDelta(plan, request);
  if (delta && !delta.error) return readPage(plan, delta);

  const listing = await fetchListing(plan, request);
  if (!listing.error) return readPage(plan, listing, request.knownEvents);

  const items = [...(delta?.items ?? []), ...listing.items];
  if (items.length === 0) throw listing.error;
  return readPage(plan, { items, cursor: request.sync.cursor, error: listing.error });
}

/** `replacedEvents` are the known events that the page would list if they still existed. */
async function readPage(
  plan: SyncPlan,
  { items, cursor, error }: TrafficPage,
  replacedEvents: SourceRequest['knownEvents'] = [],
): Promise<SourceUpdate> {
  const toEventId = ({ Id }: { Id?: string }) => Id && `${plan.sourceId}-${Id}`;
  const headers = items.map(readObjectHeader);
  const { events, unreadableItems, gapAreaCodes } = await plan.readItems(
    items.filter((_item, index) => !headers[index]?.Deleted),
  );

  const keptIds = new Set([
    ...events.map(({ id }) => id),
    ...unreadableItems.map((item) => toEventId(readObjectHeader(item))),
  ]);
  // An unreadable item without an id could be any of the known events.
  const replacedIds = keptIds.has(undefined) ? [] : replacedEvents.map(({ id }) => id);
  // Whatever the page covers without yielding an event is deleted, suspended or gone.
  const coveredIds = [...headers.flatMap((header) => toEventId(header) ?? []), ...replacedIds];
  const deletedIds = coveredIds.filter((id) => !keptIds.has(id));
  return { events, deletedIds, gapAreaCodes, coverage: 'partial', sync: { cursor }, error };
}

/** Null when the stored cursor is unusable. */
async function fetchDelta(
  { objectType, fields }: SyncPlan,
  request: TrafficRequest,
): Promise<TrafficPage | null> {
  const { cursor } = request.sync;
  const cursorAgeMs = request.getCurrentTime() - Date.parse(request.fetchedAt ?? '');
  // The absolute value covers a clock that was set back.
  if (!cursor || !(Math.abs(cursorAgeMs) < MAX_CURSOR_AGE_MS)) return null;

  const attributes = { limit: MAX_DELTA_SIZE, changeid: cursor, includedeletedobjects: true };
  const page = await sendTrafficQuery(request, { objectType, fields, attributes }).catch(
    recoverFromRejectedCursor,
  );
  if (page.items.length < MAX_DELTA_SIZE) return { ...page, cursor: page.cursor ?? cursor };
  const message = `The ${objectType.name} delta reached limit=${MAX_DELTA_SIZE}`;
  return { ...page, error: new SourceError('incomplete', message) };
}

/** Status 400 may mean that the service no longer knows the cursor, which a listing replaces. */
function recoverFromRejectedCursor(cause: unknown): TrafficPage {
  const error = toSourceError(cause);
  if (error.details.status !== 400) throw error;
  return { items: [], error };
}

/** Never rejects: after a failure, the pages so far are returned with the error. */
async function fetchListing(
  { objectType, fields, pageSize, listingFilter: filter }: SyncPlan,
  connection: TrafficConnection,
): Promise<TrafficPage> {
  const items: unknown[] = [];
  try {
    // The cursor is taken first, so that changes made during paging arrive with the next delta.
    const cursorPage = await sendTrafficQuery(connection, {
      objectType,
      // Only the cursor is used, and this field compresses to almost nothing.
      fields: ['Deleted'],
      attributes: { limit: MAX_OBJECT_COUNT, changeid: '0' },
    });
    const cursor = cursorPage.error ? undefined : cursorPage.cursor;

    for (let skip = 0; skip < MAX_OBJECT_COUNT;) {
      const attributes = { limit: pageSize, skip, orderby: 'Id' };
      const page = await sendTrafficQuery(connection, { objectType, fields, filter, attributes });
      items.push(...page.items);
      // The service cuts a page short when it is too large, and the next one resumes from there.
      const isCutShort = page.error?.code === 'incomplete' && page.items.length > pageSize / 4;
      const hasNextPage = isCutShort || (!page.error && page.items.length === pageSize);
      if (!hasNextPage) return { items, cursor, error: page.error };
      skip += page.items.length - PAGE_OVERLAP;
    }
    throw new SourceError('tooLarge', `${objectType.name} exceeds limit=${MAX_OBJECT_COUNT}`);
  } catch (error) {
    return { items, error: toSourceError(error) };
  }
}
