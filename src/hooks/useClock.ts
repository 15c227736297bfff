import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/domain/time/durations';

import { useForegroundEffect } from './useForegroundEffect';
import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

/** Drives the one clock behind all relative times and freshness. Mount it once. */
export function useClockTicks(): void {
  const { clock, repository } = useRuntime();
  const advanceClock = useCallback(() => clock.set(Date.now()), [clock]);
  useForegroundEffect(advanceClock, TICK_INTERVAL_MS);
  useEffect(() => repository.statuses.subscribe(advanceClock), [repository, advanceClock]);
}

export function useNow(): number {
  return useObservable(useRuntime().clock);
}

/** Renders again only when the derived value changes. `selectValue` must be stable for one time. */
export function useClockValue<T>(selectValue: (now: number) => T): T {
  const { clock } = useRuntime();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.get()));
}
