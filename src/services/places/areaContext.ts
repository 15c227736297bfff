import isEqual from 'fast-deep-equal';

import { createEventRanker, type EventRanker } from '@/domain/events/ranking';
import type { UserArea } from '@/domain/places/userArea';
import type { AppStore } from '@/redux/store';

import type { PositionState } from './positionTracker';
import { createObservable, type Observable } from '../async/observable';

/** The user's area with its ranker, which every screen and the cache share. */
export interface AreaContext {
  area: UserArea;
  rankEvents: EventRanker;
}

export function observeAreaContext(
  store: AppStore,
  positionState: Observable<PositionState>,
): Observable<AreaContext> {
  function getUserArea(): UserArea {
    const { settings, places } = store.getState();
    const deviceCodes = settings.useLocation ? places.lastKnownCodes : [];
    const homeCodes = settings.homeMunicipality ? [settings.homeMunicipality] : [];
    return {
      position: settings.useLocation ? positionState.get().position : null,
      localCodes: [...new Set([...deviceCodes, ...homeCodes])],
      followedPlaces: places.followedPlaces,
    };
  }

  const createContext = (area: UserArea) => ({ area, rankEvents: createEventRanker(area) });
  const context = createObservable(createContext(getUserArea()));
  const updateContext = () => {
    const area = getUserArea();
    if (!isEqual(area, context.get().area)) context.set(createContext(area));
  };
  store.subscribe(updateContext);
  positionState.subscribe(updateContext);
  return context;
}
