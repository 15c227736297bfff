import { z } from 'zod/v3';

import { createObservable } from '@/services/async/observable';
import { createSerialQueue } from '@/services/async/serialQueue';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { FORMAT_VERSION, migrateState } from './migrations';
import { parseRootState, type RootState } from './rootReducer';

export const USER_DATA_KEY = 'varsko/user';
const DAMAGED_COPY_KEY = 'varsko/user-damaged';

/**
 * `readFailed` and `newerVersion` block all writes, since a write would destroy data that may be
 * intact. After `damaged`, the unparsable text is kept under another key.
 */
type StorageProblem = 'writeFailed' | 'readFailed' | 'newerVersion' | 'damaged';

const documentSchema = z
  .object({ version: z.number().int().positive().catch(FORMAT_VERSION) })
  .passthrough();

/** The storage engine behind redux-persist, which by itself overwrites what it fails to read. */
export function createUserDataStorage(storage: KeyValueStorage) {
  const problem = createObservable<StorageProblem | null>(null);
  const enqueueWrite = createSerialQueue();
  let storedText: string | null = null;
  let latestText: string | null = null;

  async function readState(): Promise<RootState | undefined> {
    storedText = await storage.getItem(USER_DATA_KEY);
    if (storedText === null) return undefined;
    const document = parseDocument(storedText);
    if (!document) {
      await storage.setItem(DAMAGED_COPY_KEY, storedText);
      problem.set('damaged');
      return undefined;
    }
    if (document.version > FORMAT_VERSION) problem.set('newerVersion');
    return parseRootState(migrateState(document, document.version));
  }

  function writeLatestState(): Promise<void> {
    return enqueueWrite(async () => {
      const text = latestText;
      const isBlocked = problem.get() === 'readFailed' || problem.get() === 'newerVersion';
      if (isBlocked || text === null) return;
      try {
        if (text !== storedText) await storage.setItem(USER_DATA_KEY, text);
        storedText = text;
        if (problem.get() === 'writeFailed') problem.set(null);
      } catch {
        problem.set('writeFailed');
      }
    });
  }

  return {
    problem,
    retryWrite: writeLatestState,
    engine: {
      getItem: () => readState().catch(() => problem.set('readFailed')),
      setItem(_key: string, state: RootState): Promise<void> {
        latestText = JSON.stringify({ version: FORMAT_VERSION, ...state, _persist: undefined });
        return writeLatestState();
      },
      removeItem: () =>
        enqueueWrite(async () => {
          await storage.multiRemove([USER_DATA_KEY, DAMAGED_COPY_KEY]);
          storedText = null;
          problem.set(null);
        }),
    },
  };
}

function parseDocument(text: string) {
  try {
    return documentSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
