import { replaceUserData, resetUserData, type RootState } from '@/redux/rootReducer';
import { createStore } from '@/redux/store';
import { parseUserDocument, serializeUserData } from '@/redux/userDocument';

import type { KeyValueStorage } from './keyValueStorage';
import {
  hasDamageNotice,
  removeDamageNotice,
  removeRescueCopies,
  saveRescueCopy,
} from './rescueCopies';
import { createObservable } from '../async/observable';
import { createSerialQueue } from '../async/serialQueue';
import { logError } from '../diagnostics/errorLog';

export const USER_DATA_KEY = 'varsko/user';

/** In order of precedence. The first two block all writes, which would destroy intact data. */
const PROBLEMS = ['readFailed', 'newerVersion', 'writeFailed', 'damaged'] as const;
type StorageProblem = (typeof PROBLEMS)[number];

/** The store with its storage. redux-persist by itself overwrites what it fails to read. */
export function createUserData(storage: KeyValueStorage) {
  const activeProblems = new Set<StorageProblem>();
  const problem = createObservable<StorageProblem | null>(null);
  const enqueueTask = createSerialQueue();
  let storedText: string | null = null;
  /** Damaged text that must be copied before anything is written over it. */
  let unrescuedText: string | null = null;

  function setProblem(name: StorageProblem, isActive: boolean): void {
    if (isActive) activeProblems.add(name);
    else activeProblems.delete(name);
    problem.set(PROBLEMS.find((candidate) => activeProblems.has(candidate)) ?? null);
  }

  /** Never rejects. Undefined when nothing is stored or the read fails. */
  async function readState(): Promise<RootState | undefined> {
    try {
      const [text, hasNotice] = await Promise.all([
        storage.getItem(USER_DATA_KEY),
        hasDamageNotice(storage),
      ]);
      const document = text === null ? undefined : parseUserDocument(text);
      storedText = text;
      unrescuedText = document?.isDamaged && !document.isNewerVersion ? text : null;
      setProblem('newerVersion', document?.isNewerVersion ?? false);
      setProblem('damaged', hasNotice || unrescuedText !== null);
      setProblem('readFailed', false);
      return document?.state;
    } catch (error) {
      logError('Read user data', error);
      setProblem('readFailed', true);
      return undefined;
    }
  }

  async function rescueDamagedText(): Promise<void> {
    if (unrescuedText !== null) await saveRescueCopy(storage, unrescuedText);
    unrescuedText = null;
  }

  /** Never rejects. */
  function writeState(): Promise<void> {
    return enqueueTask(async () => {
      if (activeProblems.has('readFailed') || activeProblems.has('newerVersion')) return;
      try {
        await rescueDamagedText();
        const text = serializeUserData(store.getState());
        if (text !== storedText) await storage.setItem(USER_DATA_KEY, text);
        storedText = text;
        setProblem('writeFailed', false);
      } catch (error) {
        logError('Write user data', error);
        setProblem('writeFailed', true);
      }
    });
  }

  /** Never rejects, and does nothing unless the last read failed. */
  function retryRead(): Promise<void> {
    return enqueueTask(async () => {
      const state = activeProblems.has('readFailed') && (await readState());
      if (state) store.dispatch(replaceUserData(state));
    });
  }

  const { store, whenLoaded } = createStore({ readState, writeState });

  return {
    store,
    whenLoaded: whenLoaded.then(() => (activeProblems.has('readFailed') ? retryRead() : undefined)),
    /** The most serious current problem. */
    problem,
    hasProblem: (name: StorageProblem) => activeProblems.has(name),
    retryRead,
    retryWrite: writeState,

    dismissDamageNotice: () =>
      enqueueTask(async () => {
        await removeDamageNotice(storage);
        setProblem('damaged', false);
      }),

    clearUserData: () =>
      enqueueTask(async () => {
        await storage.multiRemove([USER_DATA_KEY]);
        await removeRescueCopies(storage);
        storedText = null;
        unrescuedText = null;
        for (const name of PROBLEMS) setProblem(name, false);
        store.dispatch(resetUserData());
      }),
  };
}

export type UserData = ReturnType<typeof createUserData>;
