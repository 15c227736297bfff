import { getMunicipalityName } from '@/domain/places/municipalities';
import { MINUTE_MS } from '@/domain/time/durations';
import type { PositionState } from '@/services/places/positionTracker';

import { useForegroundEffect } from '../useForegroundEffect';
import { useObservable } from '../useObservable';
import { usePermission } from '../usePermission';
import { useRuntime } from '../useRuntime';
import { useTranslator } from '../useTranslator';
import { useSetting, useUserData } from '../useUserData';

const POSITION_REFRESH_INTERVAL_MS = 3 * MINUTE_MS;

/** Mount it once. */
export function usePositionTracking(): void {
  useForegroundEffect(useRuntime().positionTracker.refreshPosition, POSITION_REFRESH_INTERVAL_MS);
}

export function usePositionState(): PositionState {
  return useObservable(useRuntime().positionTracker.state);
}

/** One sentence on what the app knows of the position and what it uses instead. */
export function usePositionDescription(): string {
  const { t } = useTranslator();
  const { status } = usePositionState();
  const code = useUserData((state) => state.places.lastKnownCodes[0]);
  const [homeCode] = useSetting('homeMunicipality');
  if (!code && !homeCode && status !== 'pending') return t('places.position.noArea');
  const municipality = code && getMunicipalityName(code);
  return t(`places.position.${status === 'failed' && code ? 'lastKnown' : status}`, {
    municipality,
  });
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
