import { useSyncExternalStore } from 'react';

import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useNow(): number {
  return useObservable(useRuntime().clock);
}

/** Renders again only when the derived value changes. `selectValue` must be stable for one time. */
export function useClockValue<T>(selectValue: (now: number) => T): T {
  const { clock } = useRuntime();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.get()));
}
