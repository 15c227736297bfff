import { z } from 'zod/v3';

import type { BackgroundCheckResult } from '@/domain/alerts/selfCheck';
import type { SourceId } from '@/domain/events/event';
import { NOTIFYING_SOURCE_IDS } from '@/domain/events/sourcePolicies';
import { timestampSchema } from '@/domain/schemas/fieldSchemas';
import { toTimestamp } from '@/domain/time/timestamps';

import { createErrorLogger } from '../diagnostics/errorLog';
import type { Runtime } from '../runtime';
import { type KeyValueStorage, readCachedJson } from '../storage/keyValueStorage';

const LAST_CHECK_KEY = 'varsko/last-background-check';

const resultSchema = z.object({
  time: timestampSchema,
  outcome: z.enum(['success', 'sourceFailure', 'notificationFailure']),
});

async function checkSources({
  repository,
  notifier,
}: Runtime): Promise<BackgroundCheckResult['outcome']> {
  // The system may suspend the app when the check resolves, so each follow-up of a poll is awaited.
  async function checkSource(sourceId: SourceId): Promise<void> {
    await repository.pollSources([sourceId]);
    await repository.translateSource(sourceId);
    await repository.storeSource(sourceId);
  }

  await Promise.all(NOTIFYING_SOURCE_IDS.map(checkSource));
  if (!(await notifier.syncNotifications())) return 'notificationFailure';
  const statuses = repository.statuses.get();
  return NOTIFYING_SOURCE_IDS.some((id) => statuses[id].failure) ? 'sourceFailure' : 'success';
}

/** Runs the queries of the sources that can notify. A check that could not notify has failed. */
export async function runBackgroundCheck(runtime: Runtime): Promise<{ isSuccess: boolean }> {
  const { services, userData, positionTracker, clock } = runtime;
  await runtime.whenReady;
  await userData.retryRead();
  positionTracker.discardOldPosition();

  const outcome = await checkSources(runtime);
  const result: BackgroundCheckResult = { time: toTimestamp(clock.getCurrentTime()), outcome };
  await services.storage
    .setItem(LAST_CHECK_KEY, JSON.stringify(result))
    .catch(createErrorLogger('Store background check'));
  return { isSuccess: outcome === 'success' };
}

export function readLastBackgroundCheck(
  storage: KeyValueStorage,
): Promise<BackgroundCheckResult | null> {
  return readCachedJson(storage, LAST_CHECK_KEY, resultSchema);
}

export function clearLastBackgroundCheck(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([LAST_CHECK_KEY]);
}
