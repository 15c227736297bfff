import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getMunicipalityName } from '@/domain/places/municipalities';
import { SECOND_MS } from '@/domain/time/durations';
import { formatTime } from '@/i18n/timeFormat';
import type { PositionState } from '@/services/places/positionTracker';

import { useClockValue } from '../useClock';
import { useObservable } from '../useObservable';
import { usePermission } from '../usePermission';
import { useRuntime } from '../useRuntime';
import { useTranslator } from '../useTranslator';
import { useSetting, useUserData } from '../useUserData';

const FOLLOW_INTERVAL_MS = 5 * SECOND_MS;

export function usePositionState(): PositionState {
  return useObservable(useRuntime().positionTracker.state);
}

/** Refreshes the position when the screen gains focus, and repeatedly while it is visible. */
export function usePositionFollowing(): void {
  const { positionTracker } = useRuntime();
  useQuery({
    queryKey: ['position'],
    queryFn: positionTracker.refreshPosition,
    enabled: useIsFocused(),
    refetchInterval: FOLLOW_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

/** The time of the fix in use, formatted, when the latest attempt has failed. Otherwise null. */
export function useStaleFixTime(): string | null {
  const { language } = useTranslator();
  const { state } = useRuntime().positionTracker;
  const hasFailed = useSyncExternalStore(state.subscribe, () => state.get().status === 'failed');
  const fixTime = useUserData(({ places }) => (hasFailed ? places.lastKnownAt : null));
  return useClockValue((now) => fixTime && formatTime(fixTime, now, language));
}

/** One sentence on what the app knows of the position and what it uses instead. */
export function usePositionDescription(): string {
  const { t } = useTranslator();
  const { status } = usePositionState();
  const [code] = useUserData(({ places }) => places.lastKnownCodes);
  const time = useStaleFixTime();
  const [homeCode] = useSetting('homeMunicipality');
  if (!code && !homeCode && status !== 'pending') return t('places.position.noArea');
  const municipality = code && getMunicipalityName(code);
  if (status !== 'failed' || !code) return t(`places.position.${status}`, { municipality });
  return t(`places.position.${time ? 'lastKnownAt' : 'lastKnown'}`, { municipality, time });
}

export function useLocationSetting() {
  const { positionTracker } = useRuntime();
  const [useLocation, setUseLocation] = useSetting('useLocation');
  const { permission, requestPermission } = usePermission('position');

  /** Enabling asks for permission if needed. */
  async function setLocationEnabled(isEnabled: boolean): Promise<PositionState> {
    setUseLocation(isEnabled);
    if (isEnabled) await requestPermission();
    return positionTracker.refreshPosition();
  }

  return { isEnabled: useLocation && permission === 'granted', permission, setLocationEnabled };
}
