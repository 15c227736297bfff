import { getMunicipalityName } from '@/domain/places/municipalities';
import { formatTime } from '@/i18n/timeFormat';
import type { PositionState } from '@/services/places/positionTracker';

import { useClockValue } from '../useClock';
import { useObservable } from '../useObservable';
import { usePermission } from '../usePermission';
import { useRuntime } from '../useRuntime';
import { useTranslator } from '../useTranslator';
import { useSetting, useUserData } from '../useUserData';

export function usePositionState(): PositionState {
  return useObservable(useRuntime().positionTracker.state);
}

/** One sentence on what the app knows of the position and what it uses instead. */
export function usePositionDescription(): string {
  const { t, language } = useTranslator();
  const { status } = usePositionState();
  const { lastKnownCodes, lastKnownAt } = useUserData((state) => state.places);
  const [code] = lastKnownCodes;
  const time = useClockValue((now) => lastKnownAt && formatTime(lastKnownAt, now, language));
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
