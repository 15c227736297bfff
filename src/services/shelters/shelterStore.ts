import type { MunicipalityLocator } from '@/domain/places/locator';
import { openRegister, type ShelterRegister } from '@/domain/shelters/register';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { createObservable } from '../async/observable';
import { createErrorLogger, logError } from '../diagnostics/errorLog';
import { createRequestSender, type RequestSender } from '../http/httpClient';
import type { Services } from '../services';
import { downloadAddresses, downloadRegister } from './downloadRegister';
import {
  type AddressStatus,
  deleteRegister,
  readNewestRegister,
  writeRegister,
} from './registerStorage';

const REFRESH_INTERVAL_MS = 7 * DAY_MS;
const METERED_REFRESH_INTERVAL_MS = 30 * DAY_MS;
/** A download is several megabytes, so a phone that has a register retries it rarely. */
const REFRESH_RETRY_DELAY_MS = HOUR_MS;
const ADDRESS_RETRY_DELAY_MS = 30 * MINUTE_MS;

export interface ShelterState {
  register: ShelterRegister | null;
  status: 'loading' | 'idle' | 'downloading' | 'failed';
}

interface ShelterStoreOptions {
  services: Services;
  getLocator(): Promise<MunicipalityLocator>;
  isConnectionMetered(): boolean;
  /** Resolves when no high-priority source is being polled. */
  waitForTurn(): Promise<unknown>;
}

/** The difference is absolute, since a `startTime` in the future means that the clock was wrong. */
function hasElapsed(durationMs: number, startTime: number): boolean {
  return Math.abs(Date.now() - startTime) >= durationMs;
}

export function createShelterStore(options: ShelterStoreOptions) {
  const { services, getLocator, isConnectionMetered, waitForTurn } = options;
  const state = createObservable<ShelterState>({ register: null, status: 'loading' });
  let addressStatus: AddressStatus = 'current';
  let initialLoad: Promise<void> | undefined;
  let lastAttemptTime = -Infinity;

  async function restoreRegister(): Promise<void> {
    const newest = await readNewestRegister(services.files);
    addressStatus = newest.addressStatus;
    state.set({ register: newest.register, status: 'idle' });
  }

  const loadRegister = () => (initialLoad ??= restoreRegister());

  async function replaceRegister(pack: ArrayBuffer, newStatus: AddressStatus): Promise<void> {
    // On full storage the new register still serves until the app closes.
    await writeRegister(services.files, pack, newStatus).catch(
      createErrorLogger('Store shelter register'),
    );
    addressStatus = newStatus;
    state.set({ register: openRegister(pack), status: 'idle' });
  }

  async function refreshRegister(sendRequest: RequestSender): Promise<void> {
    const previousRegister = state.get().register;
    const { pack, addressError } = await downloadRegister({
      sendRequest,
      locator: await getLocator(),
      previousRegister,
    });
    if (!addressError) return replaceRegister(pack, 'current');
    logError('Download shelter addresses', addressError);
    const hasAddresses = previousRegister !== null && addressStatus !== 'missing';
    return replaceRegister(pack, hasAddresses ? 'previous' : 'missing');
  }

  function findDueDownload(): ((sendRequest: RequestSender) => Promise<void>) | null {
    const { register, status } = state.get();
    if (status === 'downloading') return null;
    if (!register) return refreshRegister;

    const isMetered = isConnectionMetered();
    const maxAgeMs = isMetered ? METERED_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS;
    if (hasElapsed(maxAgeMs, register.dataTime)) {
      return hasElapsed(REFRESH_RETRY_DELAY_MS, lastAttemptTime) ? refreshRegister : null;
    }

    const needsAddresses =
      addressStatus === 'missing' || (addressStatus === 'previous' && !isMetered);
    if (!needsAddresses || !hasElapsed(ADDRESS_RETRY_DELAY_MS, lastAttemptTime)) return null;
    return async (sendRequest) =>
      replaceRegister(await downloadAddresses(sendRequest, register), 'current');
  }

  return {
    state,
    loadRegister,

    /** Never rejects. A failed download changes nothing. */
    async refreshIfDue(): Promise<void> {
      await loadRegister();
      const runDownload = findDueDownload();
      if (!runDownload) return;
      lastAttemptTime = Date.now();
      state.set({ ...state.get(), status: 'downloading' });
      try {
        await runDownload(createRequestSender(services.fetch, { waitForTurn }));
      } catch (error) {
        logError('Download shelter register', error);
        state.set({ ...state.get(), status: 'failed' });
      }
    },

    clearDownload: () => deleteRegister(services.files),
  };
}
