import type { z } from 'zod/v3';

import { logError } from '../diagnostics/errorLog';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Reads data that the app can rebuild. A missing, unreadable or invalid value gives null. */
export async function readCachedJson<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
): Promise<T | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    logError(`Read ${key}`, error);
    return null;
  }
}
