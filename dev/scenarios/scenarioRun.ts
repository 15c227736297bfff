import { HOUR_MS } from '@/domain/time/durations';
import { type KeyValueStorage, readCachedJson } from '@/services/storage/keyValueStorage';
import { z } from 'zod/v3';

import { SCENARIO_NAMES, type ScenarioName } from './scenarios';

const STORAGE_KEY = 'varsko-dev/scenario';
/** After this long, a scenario starts over so that its events do not expire. */
const MAX_SCENARIO_AGE_MS = 6 * HOUR_MS;

const storedSchema = z.object({
  name: z.enum(SCENARIO_NAMES),
  /** Kept across reloads, since moving event times would read as updates. */
  startTime: z.number(),
  nextName: z.enum(SCENARIO_NAMES).optional(),
});

type ScenarioRun = z.output<typeof storedSchema>;

export async function startScenario(
  storage: KeyValueStorage,
  requestedName: ScenarioName | undefined,
): Promise<{ scenario: ScenarioRun; isNewScenario: boolean }> {
  const previous = await readCachedJson(storage, STORAGE_KEY, storedSchema);
  const name = requestedName ?? previous?.nextName ?? previous?.name ?? 'everyday';
  const isCurrent =
    previous?.name === name && Date.now() - previous.startTime < MAX_SCENARIO_AGE_MS;
  const run = { name, startTime: isCurrent ? previous.startTime : Date.now() };

  await storage.setItem(STORAGE_KEY, JSON.stringify(run));
  return { scenario: run, isNewScenario: previous !== null && previous.name !== name };
}

/** Takes effect at the next launch. */
export function requestScenario(
  storage: KeyValueStorage,
  run: ScenarioRun,
  nextName: ScenarioName,
) {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ ...run, nextName }));
}
