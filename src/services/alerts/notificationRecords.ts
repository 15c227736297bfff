import {
  type NotificationRecord,
  notificationRecordSchema,
} from '@/domain/alerts/notificationRecord';
import { createListField } from '@/domain/schemas/fieldSchemas';

import { createErrorLogger, logError } from '../diagnostics/errorLog';
import type { Services } from '../services';
import { readCachedJson } from '../storage/keyValueStorage';

const STORAGE_KEY = 'varsko/announcements';

const recordListSchema = createListField(notificationRecordSchema);

/** What the user has been told, for push and poll alike. Calls must not overlap. */
export function createNotificationRecords({ storage, notifications }: Services) {
  let records: Map<string, NotificationRecord> | undefined;
  let storedText = '[]';

  /** Each notification carries its record, which covers a write that failed on full storage. */
  async function readRecords(): Promise<Map<string, NotificationRecord>> {
    const [stored, presented] = await Promise.all([
      readCachedJson(storage, STORAGE_KEY, recordListSchema),
      notifications.getPresented().catch(createErrorLogger('Read tray')),
    ]);
    storedText = JSON.stringify(stored ?? []);
    const copies = [
      ...(stored ?? []),
      ...recordListSchema.parse(presented?.map(({ record }) => record)),
    ];
    copies.sort((a, b) => a.revision - b.revision);
    return new Map(copies.map((record) => [record.eventId, record]));
  }

  return {
    /** The caller changes the map and then calls `saveRecords`. */
    loadRecords: async () => (records ??= await readRecords()),

    /** Never rejects. After a failure, the next call writes again. */
    async saveRecords(): Promise<void> {
      const text = JSON.stringify([...(records?.values() ?? [])]);
      try {
        if (text !== storedText) await storage.setItem(STORAGE_KEY, text);
        storedText = text;
      } catch (error) {
        logError('Store notification records', error);
      }
    },

    clearRecords(): Promise<void> {
      records = new Map();
      storedText = '[]';
      return storage.multiRemove([STORAGE_KEY]);
    },
  };
}
