type StoredState = Record<string, unknown>;
type Migration = (state: StoredState) => StoredState;

/** The entry at index N upgrades format version N + 1 to N + 2. See docs/stored-data.md. */
const MIGRATIONS: readonly Migration[] = [
  // Version 2 only adds fields, which their schemas' defaults fill in.
  (state) => state,
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateState(state: StoredState, version: number): StoredState {
  return MIGRATIONS.slice(version - 1).reduce((current, migrate) => migrate(current), state);
}
