import { getDistanceMeters, type Position } from '@/domain/places/geometry';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { toTimestamp } from '@/domain/time/timestamps';
import { setLastKnownArea } from '@/redux/slices/placesSlice';
import type { AppStore } from '@/redux/store';

import type { PositionService } from './positionService';
import { createObservable } from '../async/observable';
import { runWithTimeout } from '../async/timeout';
import { logError } from '../diagnostics/errorLog';

const FIX_TIMEOUT_MS = 20 * SECOND_MS;
/** Smaller moves are noise, and every new position ranks all events again. */
const MIN_MOVE_METERS = 30;
/** After this long without a new fix, only the last municipality is used. */
const MAX_POSITION_AGE_MS = HOUR_MS;

export type PositionState =
  | { status: 'located'; position: Position }
  /** `position` is that of an earlier fix, made at the store's `lastKnownAt`. */
  | { status: 'failed'; position: Position | null }
  | { status: 'pending' | 'off' | 'denied' | 'abroad'; position: null };

/** The outcome of a refresh: the new state, and the municipalities and fix time to record. */
interface Fix {
  state: PositionState;
  codes: string[];
  time: number | null;
}

function createEmptyFix(status: 'off' | 'denied' | 'abroad'): Fix {
  return { state: { status, position: null }, codes: [], time: null };
}

interface TrackerOptions {
  service: PositionService;
  store: AppStore;
  getLocator(): Promise<MunicipalityLocator>;
  getCurrentTime(): number;
}

/** Keeps the position in memory only. The store receives municipality codes and nothing finer. */
export function createPositionTracker(options: TrackerOptions) {
  const { service, store, getLocator, getCurrentTime } = options;
  const state = createObservable<PositionState>({ status: 'pending', position: null });
  let latestRequestId = 0;
  let latestRefresh = Promise.resolve(state.get());

  /** NaN when no fix is recorded. */
  const getRecordedFixTime = () => Date.parse(store.getState().places.lastKnownAt ?? '');

  function getRecentPosition(): Position | null {
    const ageMs = getCurrentTime() - getRecordedFixTime();
    return ageMs < MAX_POSITION_AGE_MS ? state.get().position : null;
  }

  async function acquireFix(): Promise<Fix> {
    const { useLocation, isOnboarded } = store.getState().settings;
    if (!useLocation || !isOnboarded) return createEmptyFix('off');
    if ((await service.getPermission()) !== 'granted') return createEmptyFix('denied');

    const position = await runWithTimeout(FIX_TIMEOUT_MS, () => service.getPosition());
    if (!position) return createEmptyFix('off');
    const codes = (await getLocator()).findAtPosition(position);
    if (codes.length === 0) return createEmptyFix('abroad');

    const previous = state.get().position;
    const isStationary = previous && getDistanceMeters(previous, position) < MIN_MOVE_METERS;
    return {
      state: { status: 'located', position: isStationary ? previous : position },
      codes,
      time: getCurrentTime(),
    };
  }

  /** Null when the system's cached fix adds nothing to what the app already knows. */
  async function readCachedFix(): Promise<Fix | null> {
    const cached = await service.getLastKnownPosition();
    if (!cached) return null;
    const time = getCurrentTime() - cached.ageMs;
    const position = cached.ageMs < MAX_POSITION_AGE_MS ? cached.position : null;
    // After a restart the time is recorded, but the position is gone.
    const restoresPosition = position !== null && getRecentPosition() === null;
    if (time <= getRecordedFixTime() && !restoresPosition) return null;

    const codes = (await getLocator()).findAtPosition(cached.position);
    if (codes.length === 0) return position && createEmptyFix('abroad');
    return { state: { status: 'failed', position }, codes, time };
  }

  async function runRefresh(requestId: number): Promise<PositionState> {
    const fix = await acquireFix().catch((error: unknown) => {
      logError('Get position', error);
      return readCachedFix().catch(() => null);
    });
    if (requestId !== latestRequestId) return latestRefresh;

    if (fix) {
      const time = fix.time === null ? null : toTimestamp(fix.time);
      store.dispatch(setLastKnownArea({ codes: fix.codes, time }));
    }
    state.set(fix?.state ?? { status: 'failed', position: getRecentPosition() });
    return state.get();
  }

  return {
    state,

    /** Never prompts and never rejects. Overlapping calls all give the latest one's result. */
    refreshPosition(): Promise<PositionState> {
      latestRefresh = runRefresh(++latestRequestId);
      return latestRefresh;
    },

    /** For after time in the background, where the position is not refreshed. */
    discardOldPosition(): void {
      const isOld = state.get().position !== null && getRecentPosition() === null;
      if (isOld) state.set({ status: 'pending', position: null });
    },
  };
}
