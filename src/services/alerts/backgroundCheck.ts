import type { SourceId } from '@/domain/events/event';
import { NOTIFYING_SOURCE_IDS } from '@/domain/events/sourcePolicies';
import { timestampSchema } from '@/domain/schemas/fieldSchemas';
import { type Timestamp, toTimestamp } from '@/domain/time/timestamps';

import { createErrorLogger } from '../diagnostics/errorLog';
import type { Runtime } from '../runtime';
import { type KeyValueStorage, readCachedJson } from '../storage/keyValueStorage';

const LAST_CHECK_KEY = 'varsko/last-background-check';

/** Runs the queries of the sources that can notify. A check that could not notify has failed. */
export async function runBackgroundCheck(runtime: Runtime): Promise<{ isSuccess: boolean }> {
  const { services, userData, repository, notifier, positionTracker, clock } = runtime;
  await runtime.whenReady;
  await userData.retryRead();
  positionTracker.discardOldPosition();

  // The system may suspend the app when this resolves, so each follow-up of a poll is awaited.
  async function checkSource(sourceId: SourceId): Promise<boolean> {
    await repository.pollSources([sourceId]);
    await repository.translateSource(sourceId);
    await repository.storeSource(sourceId);
    const hasNotified = await notifier.announceEvents(sourceId);
    return hasNotified && repository.statuses.get()[sourceId].failure === null;
  }

  const isSuccess = (await Promise.all(NOTIFYING_SOURCE_IDS.map(checkSource))).every(Boolean);
  // Settings shows this time as proof that checks work.
  if (isSuccess) {
    await services.storage
      .setItem(LAST_CHECK_KEY, JSON.stringify(toTimestamp(clock.getCurrentTime())))
      .catch(createErrorLogger('Store background check'));
  }
  return { isSuccess };
}

export function readLastBackgroundCheck(storage: KeyValueStorage): Promise<Timestamp | null> {
  return readCachedJson(storage, LAST_CHECK_KEY, timestampSchema);
}

export function clearLastBackgroundCheck(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([LAST_CHECK_KEY]);
}
