import { z } from 'zod/v3';

import type { AnnouncementRecord } from '@/domain/alerts/announcements';
import { SEVERITIES } from '@/domain/events/event';
import { createListField } from '@/domain/schemas/fieldSchemas';

import { createErrorLogger } from '../diagnostics/errorLog';
import { type KeyValueStorage, readCachedJson } from '../storage/keyValueStorage';

const STORAGE_KEY = 'varsko/announcements';
const MAX_RECORD_COUNT = 500;

const logSchema = createListField(
  z.object({
    eventId: z.string(),
    severity: z.enum(SEVERITIES),
    areaCodes: z.array(z.string()),
    wordingHash: z.string(),
    isTest: z.boolean(),
    isEnded: z.boolean(),
  }),
);

/** The one record of what was announced, for push and poll alike. Calls must not overlap. */
export function createAnnouncementLog(storage: KeyValueStorage) {
  let records: Map<string, AnnouncementRecord> | undefined;

  async function loadRecords(): Promise<Map<string, AnnouncementRecord>> {
    records ??= new Map(
      (await readCachedJson(storage, STORAGE_KEY, logSchema))?.map((entry) => [
        entry.eventId,
        entry,
      ]),
    );
    return records;
  }

  return {
    loadRecords,
    async saveRecord(record: AnnouncementRecord): Promise<void> {
      const current = await loadRecords();
      current.delete(record.eventId);
      current.set(record.eventId, record);
      const text = JSON.stringify([...current.values()].slice(-MAX_RECORD_COUNT));
      // On full storage the record still holds in memory until the app closes.
      await storage.setItem(STORAGE_KEY, text).catch(createErrorLogger('Store announcements'));
    },
    clearRecords(): Promise<void> {
      records = new Map();
      return storage.multiRemove([STORAGE_KEY]);
    },
  };
}
