import type { MunicipalityLocator } from '@/domain/places/locator';
import { openRegister, type ShelterRegister } from '@/domain/shelters/register';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { createObservable } from '../async/observable';
import { createErrorLogger, logError } from '../diagnostics/errorLog';
import { createRequestSender } from '../http/httpClient';
import type { Services } from '../services';
import { downloadRegister } from './downloadRegister';
import { type ReadableFile, SHELTERS_FILE_NAME } from '../storage/fileService';

const REFRESH_INTERVAL_MS = 7 * DAY_MS;
const METERED_REFRESH_INTERVAL_MS = 30 * DAY_MS;
/** A download is several megabytes, so a phone that has a register retries it rarely. */
const REFRESH_RETRY_DELAY_MS = HOUR_MS;

export interface ShelterState {
  register: ShelterRegister | null;
  status: 'loading' | 'idle' | 'downloading' | 'failed';
}

async function readRegister(
  whenOpened: Promise<ReadableFile | null>,
): Promise<ShelterRegister | null> {
  try {
    const file = await whenOpened;
    return file && openRegister(await file.arrayBuffer());
  } catch (error) {
    // The other copy, or the next download, replaces a damaged file.
    logError('Read shelter register', error);
    return null;
  }
}

interface ShelterStoreOptions {
  services: Services;
  getLocator(): Promise<MunicipalityLocator>;
  isConnectionMetered(): boolean;
  /** Resolves when no high-priority source is being polled. */
  waitForTurn(): Promise<unknown>;
}

export function createShelterStore(options: ShelterStoreOptions) {
  const { services, getLocator, isConnectionMetered, waitForTurn } = options;
  const state = createObservable<ShelterState>({ register: null, status: 'loading' });
  let initialLoad: Promise<void> | undefined;
  let lastAttemptTime = -Infinity;

  /** An app update can bundle newer data than the phone has downloaded. */
  async function readNewestRegister(): Promise<void> {
    const [stored, bundled] = await Promise.all([
      readRegister(services.files.openStoredFile(SHELTERS_FILE_NAME)),
      readRegister(services.files.openBundledFile(SHELTERS_FILE_NAME)),
    ]);
    const isStoredNewer = stored && (!bundled || stored.dataTime > bundled.dataTime);
    state.set({ register: isStoredNewer ? stored : bundled, status: 'idle' });
  }

  const loadRegister = () => (initialLoad ??= readNewestRegister());

  function isDownloadDue({ register, status }: ShelterState, now: number): boolean {
    if (status === 'downloading') return false;
    const maxAgeMs = isConnectionMetered() ? METERED_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS;
    // Absolute differences, since a time in the future means that the clock was wrong.
    return (
      !register ||
      (Math.abs(now - register.dataTime) >= maxAgeMs &&
        Math.abs(now - lastAttemptTime) >= REFRESH_RETRY_DELAY_MS)
    );
  }

  return {
    state,
    loadRegister,

    /** Never rejects. A failed download changes nothing. */
    async refreshIfDue(): Promise<void> {
      await loadRegister();
      if (!isDownloadDue(state.get(), Date.now())) return;
      lastAttemptTime = Date.now();
      const previousRegister = state.get().register;
      state.set({ register: previousRegister, status: 'downloading' });
      try {
        const locator = await getLocator();
        const { pack } = await downloadRegister({
          sendRequest: createRequestSender(services.fetch, { waitForTurn }),
          locator,
          previousRegister,
        });
        // On full storage the new register still serves until the app closes.
        await services.files
          .writeStoredFile(SHELTERS_FILE_NAME, new Uint8Array(pack))
          .catch(createErrorLogger('Store shelter register'));
        state.set({ register: openRegister(pack), status: 'idle' });
      } catch (error) {
        logError('Download shelter register', error);
        state.set({ register: previousRegister, status: 'failed' });
      }
    },

    clearDownload: () => services.files.deleteStoredFile(SHELTERS_FILE_NAME),
  };
}
