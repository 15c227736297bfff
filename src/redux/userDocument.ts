import { z } from 'zod/v3';

import { FORMAT_VERSION, migrateState } from './migrations';
import { parseRootState, type RootState } from './rootReducer';

const documentSchema = z.record(z.unknown());
const versionSchema = z.number().int().positive();

export interface UserDocument {
  state: RootState;
  isNewerVersion: boolean;
  /** True when `state` lacks something that the text holds. */
  isDamaged: boolean;
}

export function serializeUserData(state: RootState): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...state, _persist: undefined });
}

/** Never throws. Whatever is damaged falls back to its default. */
export function parseUserDocument(text: string): UserDocument {
  return readUserDocument(parseJsonObject(text) ?? {});
}

export function readUserDocument(document: Record<string, unknown>): UserDocument {
  const { version: storedVersion, ...storedState } = document;
  const version = versionSchema.safeParse(storedVersion).data;
  const migratedState = migrateState(storedState, version ?? 1);
  const state = parseRootState(migratedState);
  return {
    state,
    isNewerVersion: version !== undefined && version > FORMAT_VERSION,
    isDamaged: version === undefined || !isContainedIn(migratedState, state),
  };
}

export function parseJsonObject(text: string): Record<string, unknown> | null {
  try {
    return documentSchema.parse(JSON.parse(text));
  } catch {
    // Not logged, since a syntax error quotes the user's text.
    return null;
  }
}

/** True when every value in `part` stands at the same path in `whole`. */
function isContainedIn(part: unknown, whole: unknown): boolean {
  if (typeof part !== 'object' || part === null) return part === whole;
  if (typeof whole !== 'object' || whole === null) return false;
  const children: Record<string, unknown> = Object(whole);
  return Object.entries(part).every(([key, value]) => isContainedIn(value, children[key]));
}
