import { z } from 'zod/v3';

import type { Event, SourceId } from '@/domain/events/event';
import { timestampSchema } from '@/domain/schemas/fieldSchemas';
import type { Timestamp } from '@/domain/time/timestamps';

import { decodeEvent, encodeEvent } from './eventCodec';
import type { SyncState } from './source';
import { mapInTimeSlices } from '../async/timeSlicing';
import { type KeyValueStorage, readCachedJson } from '../storage/keyValueStorage';

/** 3.5 MB together. On Android the database is capped at 6 MB, and one row at about 2 MB. */
const BUDGET_BYTES: Record<SourceId, number> = {
  vma: 400_000,
  news: 200_000,
  weather: 800_000,
  traffic: 1_200_000,
  roadCondition: 750_000,
  police: 150_000,
};

/** A longer event is stored without its shapes and history, so that it displaces no other. */
const MAX_EVENT_LENGTH = 100_000;

/** The head holds the events that the first screen needs, so launch does not parse a storm. */
const HEAD_EVENT_COUNT = 4;

interface CacheMeta {
  fetchedAt: Timestamp | null;
  isSuperseded: boolean;
  sync: SyncState;
}

interface CachedPart {
  events: Event[];
  /** False when events were lost, which invalidates the stored `CacheMeta`. */
  isIntact: boolean;
}

// The revision ties the three values together, since a multi-key write can fail halfway.
const metaSchema = z.object({
  revision: z.number(),
  fetchedAt: timestampSchema.nullable(),
  isSuperseded: z.boolean(),
  sync: z.object({
    validators: z
      .record(z.object({ etag: z.string().nullable(), lastModified: z.string().nullable() }))
      .optional(),
    cursor: z.string().optional(),
  }),
});
const tailSchema = z.object({ revision: z.number(), events: z.custom<unknown[]>(Array.isArray) });
const headSchema = tailSchema.extend({ hasTail: z.boolean(), isTrimmed: z.boolean() });

export function getCacheKeys(sourceId: SourceId) {
  const prefix = `varsko/events/${sourceId}`;
  return { meta: `${prefix}/meta`, head: `${prefix}/head`, tail: `${prefix}/tail` };
}

async function decodePart(storedEvents: readonly unknown[]): Promise<CachedPart> {
  const decoded = await mapInTimeSlices(storedEvents, decodeEvent);
  return { events: decoded.filter((event) => event !== null), isIntact: !decoded.includes(null) };
}

async function encodeWithinBudget(events: readonly Event[], budgetBytes: number) {
  const textEncoder = new TextEncoder();
  let remainingBytes = budgetBytes;
  const encoded = await mapInTimeSlices(events, (event) => {
    if (remainingBytes < 0) return null;
    let json = encodeEvent(event);
    if (json.length > MAX_EVENT_LENGTH)
      json = encodeEvent({ ...event, shapes: [], earlierWordings: [] });
    remainingBytes -= textEncoder.encode(json).length + 1;
    return remainingBytes < 0 ? null : json;
  });
  return encoded.filter((json) => json !== null);
}

/** The stored last good data of one source. Calls must not overlap. */
export function createEventCache(storage: KeyValueStorage, sourceId: SourceId) {
  const keys = getCacheKeys(sourceId);
  let revision = 0;

  return {
    async readHead(): Promise<{ events: Event[]; meta: CacheMeta | null; hasTail: boolean }> {
      const [meta, head] = await Promise.all([
        readCachedJson(storage, keys.meta, metaSchema),
        readCachedJson(storage, keys.head, headSchema),
      ]);
      if (!head) return { events: [], meta: null, hasTail: false };

      revision = head.revision;
      const { events, isIntact } = await decodePart(head.events);
      const { hasTail, isTrimmed } = head;
      if (!isIntact || meta?.revision !== revision) return { events, meta: null, hasTail };
      // Only a full reply brings back trimmed events; a 304 or a delta would not.
      return {
        events,
        meta: isTrimmed ? { ...meta, isSuperseded: true, sync: {} } : meta,
        hasTail,
      };
    },

    async readTail(): Promise<CachedPart> {
      const tail = await readCachedJson(storage, keys.tail, tailSchema);
      const { events, isIntact } = await decodePart(tail?.events ?? []);
      return { events, isIntact: isIntact && tail?.revision === revision };
    },

    /** `events` are in descending priority; those past the budget are dropped. */
    async writeEvents(events: readonly Event[], meta: CacheMeta): Promise<void> {
      const encoded = await encodeWithinBudget(events, BUDGET_BYTES[sourceId]);
      // Every VMA belongs in the head, since no VMA may wait for a second read.
      const headCount = sourceId === 'vma' ? encoded.length : HEAD_EVENT_COUNT;
      const flags = `"hasTail":${encoded.length > headCount},"isTrimmed":${encoded.length < events.length}`;
      revision += 1;
      await storage.multiSet([
        [keys.head, `{"revision":${revision},${flags},"events":[${encoded.slice(0, headCount)}]}`],
        [keys.tail, `{"revision":${revision},"events":[${encoded.slice(headCount)}]}`],
        [keys.meta, JSON.stringify({ revision, ...meta })],
      ]);
    },

    writeMeta: (meta: CacheMeta) =>
      storage.setItem(keys.meta, JSON.stringify({ revision, ...meta })),

    removeAll: () => storage.multiRemove(Object.values(keys)),
  };
}
