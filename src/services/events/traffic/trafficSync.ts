import { z } from 'zod/v3';

import type { IncomingEvent, SourceId } from '@/domain/events/event';
import { idField } from '@/domain/schemas/fieldSchemas';
import { DAY_MS } from '@/domain/time/durations';

import { SourceError, toSourceError } from '../../http/sourceError';
import type { ListResult } from '../listReader';
import type { SourceDependencies, SourceRequest, SourceUpdate } from '../source';
import { sendTrafficQuery, type TrafficPage, type TrafficQuery } from './trafficQuery';

/** The service forgets deleted objects after this long, so an older cursor would miss them. */
const MAX_CURSOR_AGE_MS = DAY_MS;
const MAX_OBJECT_COUNT = 50_000;
/** Rows repeated between pages, so that a deletion during paging cannot shift one out of view. */
const PAGE_OVERLAP = 10;

export interface SyncPlan extends Pick<TrafficQuery, 'objectType' | 'fields'> {
  sourceId: SourceId;
  pageSize: number;
  /** For full listings only: a filtered delta would miss objects that stop matching. */
  listingFilter?: TrafficQuery['filter'];
  readItems(items: readonly unknown[]): Promise<ListResult>;
}

const objectIdSchema = z.object({ Id: idField });

/** Fetches the changes since the stored cursor, or everything when that cursor is unusable. */
export async function fetchTrafficUpdate(
  dependencies: SourceDependencies,
  plan: SyncPlan,
  request: SourceRequest,
): Promise<SourceUpdate> {
  const delta = await fetchDelta(dependencies, plan, request);
  const page = delta ?? (await fetchListing(dependencies, plan));
  const { events, error } = await plan.readItems(page.items);

  // Whatever the reply covers without yielding an event is deleted, suspended or gone.
  const coveredIds = delta
    ? delta.items.map((item) => `${plan.sourceId}-${objectIdSchema.safeParse(item).data?.Id}`)
    : request.knownEvents.map(({ id }) => id);
  return {
    events,
    deletedIds: excludeListedIds(coveredIds, events),
    coverage: 'partial',
    sync: { cursor: page.cursor },
    error: page.error ?? error,
  };
}

function excludeListedIds(ids: readonly string[], events: readonly IncomingEvent[]): string[] {
  const listedIds = new Set(events.map(({ id }) => id));
  return ids.filter((id) => !listedIds.has(id));
}

/** Null when a full listing is needed. How `changeid` pages is undocumented, so it never does. */
async function fetchDelta(
  dependencies: SourceDependencies,
  { objectType, fields, pageSize }: SyncPlan,
  { sync, fetchedAt }: SourceRequest,
): Promise<TrafficPage | null> {
  const isRecent = fetchedAt !== null && Date.now() - Date.parse(fetchedAt) < MAX_CURSOR_AGE_MS;
  if (!sync.cursor || !isRecent) return null;
  const attributes = { limit: pageSize, changeid: sync.cursor, includedeletedobjects: true };
  const page = await sendTrafficQuery(dependencies, { objectType, fields, attributes });
  return page.items.length === pageSize ? null : { ...page, cursor: page.cursor ?? sync.cursor };
}

async function fetchListing(
  dependencies: SourceDependencies,
  { objectType, fields, pageSize, listingFilter }: SyncPlan,
): Promise<TrafficPage> {
  // The cursor is taken first, so that changes made during paging arrive with the next delta.
  const { cursor, error: cursorError } = await sendTrafficQuery(dependencies, {
    objectType,
    fields: ['Id'],
    attributes: { limit: MAX_OBJECT_COUNT, changeid: '0' },
  });

  const items: unknown[] = [];
  for (let skip = 0; skip < MAX_OBJECT_COUNT; skip += pageSize - PAGE_OVERLAP) {
    const page = await sendTrafficQuery(dependencies, {
      objectType,
      fields,
      filter: listingFilter,
      attributes: { limit: pageSize, skip, orderby: 'Id' },
    }).catch((error: unknown): TrafficPage => ({ items: [], error: toSourceError(error) }));
    items.push(...page.items);
    if (page.error || page.items.length !== pageSize) {
      return { items, cursor, error: page.error ?? cursorError };
    }
  }
  throw new SourceError('tooLarge', `${objectType.name} exceeds limit=${MAX_OBJECT_COUNT}`);
}
