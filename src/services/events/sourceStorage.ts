import isEqual from 'fast-deep-equal';
import { z } from 'zod/v3';

import type { Event, SourceId } from '@/domain/events/event';
import { SOURCE_POLICIES } from '@/domain/events/sourcePolicies';
import { timestampSchema } from '@/domain/schemas/fieldSchemas';
import type { Timestamp } from '@/domain/time/timestamps';

import { decodeEvent, encodeEvent } from './eventCodec';
import { ROAD_SHAPE_SCOPES, type SyncState } from './source';
import { createSerialQueue } from '../async/serialQueue';
import { mapInTimeSlices } from '../async/timeSlicing';
import type { Services } from '../services';
import { readCachedJson } from '../storage/keyValueStorage';

export interface StoredSource {
  events: readonly Event[];
  sync: SyncState;
  fetchedAt: Timestamp | null;
}

type StorageServices = Pick<Services, 'storage' | 'files'>;

const valueSchema = z.object({
  events: z.custom<unknown[]>(Array.isArray),
  sync: z.object({
    validators: z
      .record(z.object({ etag: z.string().nullable(), lastModified: z.string().nullable() }))
      .optional(),
    cursor: z.string().optional(),
    roadShapeScope: z.enum(ROAD_SHAPE_SCOPES).optional(),
  }),
});

/** Both kinds replace their text atomically. */
function openTextStore({ storage, files }: StorageServices, sourceId: SourceId) {
  if (SOURCE_POLICIES[sourceId].storage === 'file') {
    const name = `source-${sourceId}.json`;
    return {
      readText: async () => (await files.openStoredFile(name))?.text() ?? null,
      writeText: (text: string) => files.writeStoredFile(name, text),
      removeText: () => files.deleteStoredFile(name),
    };
  }
  const key = `varsko/sources/${sourceId}`;
  return {
    readText: () => storage.getItem(key),
    writeText: (text: string) => storage.setItem(key, text),
    removeText: () => storage.multiRemove([key]),
  };
}

/** The last good data of one source. Its events and validators are one value. */
export function createSourceStorage(services: StorageServices, sourceId: SourceId) {
  const { storage } = services;
  const textStore = openTextStore(services, sourceId);
  // Separate, so that a poll without changes does not write the events again.
  const timeKey = `varsko/sources/${sourceId}/fetched-at`;
  const obsoleteKeys = ['head', 'tail', 'meta'].map((part) => `varsko/events/${sourceId}/${part}`);
  const enqueueWrite = createSerialQueue();
  let stored: Pick<StoredSource, 'events' | 'sync'> | undefined;

  return {
    async readSource(): Promise<StoredSource | null> {
      const [text, fetchedAt] = await Promise.all([
        textStore.readText(),
        readCachedJson(storage, timeKey, timestampSchema),
      ]);
      if (text === null) {
        await storage.multiRemove(obsoleteKeys);
        return null;
      }
      const value = valueSchema.parse(JSON.parse(text));
      const decoded = await mapInTimeSlices(value.events, decodeEvent);
      const events = decoded.filter((event) => event !== null);
      // Only a full response brings back a damaged event; a 304 or a delta would not.
      stored = { events, sync: events.length === decoded.length ? value.sync : {} };
      return { ...stored, fetchedAt };
    },

    writeSource: ({ events, sync, fetchedAt }: StoredSource) =>
      enqueueWrite(async () => {
        if (events !== stored?.events || !isEqual(sync, stored.sync)) {
          const encoded = await mapInTimeSlices(events, encodeEvent);
          await textStore.writeText(
            `{"sync":${JSON.stringify(sync)},"events":[${encoded.join()}]}`,
          );
          stored = { events, sync };
        }
        if (fetchedAt) await storage.setItem(timeKey, JSON.stringify(fetchedAt));
      }),

    removeSource: () =>
      enqueueWrite(async () => {
        stored = undefined;
        await Promise.all([textStore.removeText(), storage.multiRemove([timeKey])]);
      }),
  };
}
