import { useEffect } from 'react';

import type { Position } from '@/domain/places/geometry';
import { findMunicipality } from '@/domain/places/municipalities';
import type { ShelterState } from '@/services/shelters/shelterStore';

import { useUserArea } from '../places/useUserArea';
import { useObservable } from '../useObservable';
import { useRuntime } from '../useRuntime';

/** Loads the register on first use. */
export function useShelterState(): ShelterState {
  const { shelterStore } = useRuntime();
  useEffect(() => void shelterStore.loadRegister(), [shelterStore]);
  return useObservable(shelterStore.state);
}

/** What distances are measured from. `centerName` is set when that is a municipality's centre. */
export function useShelterOrigin(): { origin: Position | null; centerName?: string } {
  const { position, localCodes } = useUserArea();
  if (position) return { origin: position };
  const municipality = findMunicipality(localCodes[0] ?? '');
  return { origin: municipality ?? null, centerName: municipality?.name };
}
