import { getDistanceMeters, type Position } from '@/domain/places/geometry';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { toTimestamp } from '@/domain/time/timestamps';
import { setLastKnownArea } from '@/redux/slices/placesSlice';
import type { AppStore } from '@/redux/store';

import type { PositionService } from './positionService';
import { createObservable } from '../async/observable';
import { runWithTimeout } from '../async/timeout';
import { createErrorLogger } from '../diagnostics/errorLog';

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

type Fix = { position: Position; codes: string[] } | 'off' | 'denied' | 'abroad';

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

  async function acquireFix(): Promise<Fix> {
    const { useLocation, isOnboarded } = store.getState().settings;
    if (!useLocation || !isOnboarded) return 'off';
    if ((await service.getPermission()) !== 'granted') return 'denied';

    const position = await runWithTimeout(FIX_TIMEOUT_MS, () => service.getPosition());
    if (!position) return 'off';
    const codes = (await getLocator()).findAtPosition(position);
    return codes.length > 0 ? { position, codes } : 'abroad';
  }

  function applyFix(fix: Fix): void {
    if (typeof fix === 'string') {
      store.dispatch(setLastKnownArea({ codes: [], time: null }));
      return state.set({ status: fix, position: null });
    }
    const previous = state.get().position;
    const isStationary = previous && getDistanceMeters(previous, fix.position) < MIN_MOVE_METERS;
    store.dispatch(setLastKnownArea({ codes: fix.codes, time: toTimestamp(getCurrentTime()) }));
    state.set({ status: 'located', position: isStationary ? previous : fix.position });
  }

  function getRecentPosition(): Position | null {
    const ageMs = getCurrentTime() - Date.parse(store.getState().places.lastKnownAt ?? '');
    return ageMs < MAX_POSITION_AGE_MS ? state.get().position : null;
  }

  return {
    state,

    /** Never prompts and never rejects. Only the latest of overlapping calls takes effect. */
    async refreshPosition(): Promise<PositionState> {
      const requestId = ++latestRequestId;
      const fix = await acquireFix().catch(createErrorLogger('Get position'));
      if (requestId !== latestRequestId) return state.get();
      if (fix) applyFix(fix);
      else state.set({ status: 'failed', position: getRecentPosition() });
      return state.get();
    },

    /** For after time in the background, where the position is not refreshed. */
    discardOldPosition(): void {
      const isOld = state.get().position !== null && getRecentPosition() === null;
      if (isOld) state.set({ status: 'pending', position: null });
    },
  };
}
