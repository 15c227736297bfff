import { timestampSchema } from '@/domain/schemas/fieldSchemas';
import { WARNING_SOURCE_IDS } from '@/domain/status/warningCoverage';
import { type Timestamp, toTimestamp } from '@/domain/time/timestamps';

import type { EventRepository } from '../events/eventRepository';
import { type KeyValueStorage, readCachedJson } from '../storage/keyValueStorage';

const LAST_CHECK_KEY = 'varsko/last-background-check';

/** Polls the sources that can notify. Storing and announcing follow as in the foreground. */
export async function runBackgroundCheck(repository: EventRepository, storage: KeyValueStorage) {
  await Promise.all(WARNING_SOURCE_IDS.map((sourceId) => repository.pollSource(sourceId)));
  const statuses = repository.statuses.get();
  // Settings shows this time as proof that checks work, so one that missed VMA does not count.
  if (statuses.vma.lastError === null) {
    const text = JSON.stringify(toTimestamp(Date.now()));
    await storage.setItem(LAST_CHECK_KEY, text).catch(() => undefined);
  }
  return { isSuccess: WARNING_SOURCE_IDS.every((id) => statuses[id].lastError === null) };
}

export function readLastBackgroundCheck(storage: KeyValueStorage): Promise<Timestamp | null> {
  return readCachedJson(storage, LAST_CHECK_KEY, timestampSchema);
}

export function clearLastBackgroundCheck(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([LAST_CHECK_KEY]);
}
