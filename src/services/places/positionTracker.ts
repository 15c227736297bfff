import { getDistanceMeters, type Position } from '@/domain/places/geometry';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { SECOND_MS } from '@/domain/time/durations';
import { setLastKnownCodes } from '@/redux/slices/placesSlice';
import type { AppStore } from '@/redux/store';

import type { PositionService } from './positionService';
import { createObservable } from '../async/observable';
import { runWithTimeout } from '../async/timeout';

const FIX_TIMEOUT_MS = 20 * SECOND_MS;
/** Smaller moves are noise, and every new position ranks all events again. */
const MIN_MOVE_METERS = 30;

export type PositionState =
  | { status: 'located'; position: Position }
  | { status: 'pending' | 'off' | 'denied' | 'abroad' | 'failed'; position: null };

interface Fix {
  state: PositionState;
  /** Null keeps the last known municipalities. */
  codes: string[] | null;
}

const createEmptyFix = (status: 'off' | 'denied' | 'abroad'): Fix => ({
  state: { status, position: null },
  codes: [],
});

/** Keeps the position in memory only. The store receives municipality codes and nothing finer. */
export function createPositionTracker(
  service: PositionService,
  store: AppStore,
  getLocator: () => Promise<MunicipalityLocator>,
) {
  const state = createObservable<PositionState>({ status: 'pending', position: null });
  let latestRequestId = 0;

  async function acquireFix(): Promise<Fix> {
    const { useLocation, isOnboarded } = store.getState().settings;
    if (!useLocation || !isOnboarded) return createEmptyFix('off');
    if ((await service.getPermission()) !== 'granted') return createEmptyFix('denied');

    const position = await runWithTimeout(FIX_TIMEOUT_MS, () => service.getPosition());
    if (!position) return createEmptyFix('off');
    const codes = (await getLocator()).findAtPosition(position);
    if (codes.length === 0) return createEmptyFix('abroad');

    const previous = state.get();
    const isStationary =
      previous.position && getDistanceMeters(previous.position, position) < MIN_MOVE_METERS;
    return { state: isStationary ? previous : { status: 'located', position }, codes };
  }

  return {
    state,
    /** Never prompts and never rejects. Only the latest of overlapping calls takes effect. */
    async refreshPosition(): Promise<PositionState> {
      const requestId = ++latestRequestId;
      const fix = await acquireFix().catch((): Fix => ({
        state: { status: 'failed', position: null },
        codes: null,
      }));
      if (requestId === latestRequestId) {
        if (fix.codes) store.dispatch(setLastKnownCodes(fix.codes));
        state.set(fix.state);
      }
      return fix.state;
    },
  };
}
