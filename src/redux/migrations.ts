import { z } from 'zod/v3';

import { createStoredRecord } from './storedSchemas';

type StoredState = Record<string, unknown>;
type Migration = (state: StoredState) => StoredState;

/**
 * Version 2 adds fields, which their schemas' defaults fill in. Of the edit times, version 1 knows
 * only those of its ticks. Damaged input is passed on as it is, so that it is reported.
 */
function migrateToVersion2(state: StoredState): StoredState {
  const prepare = z.record(z.unknown()).safeParse(state.prepare).data;
  if (!prepare) return state;
  const tickTimeSchema = z
    .object({ checkedAt: z.string() })
    .transform(({ checkedAt }) => Date.parse(checkedAt))
    .pipe(z.number().positive());
  const editTimes = { tick: createStoredRecord(tickTimeSchema).parse(prepare.ticks) };
  return { ...state, prepare: { editTimes, ...prepare } };
}

/** The entry at index N upgrades format version N + 1 to N + 2. See docs/stored-data.md. */
const MIGRATIONS: readonly Migration[] = [migrateToVersion2];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateState(state: StoredState, version: number): StoredState {
  return MIGRATIONS.slice(version - 1).reduce((current, migrate) => migrate(current), state);
}
