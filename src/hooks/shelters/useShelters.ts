import { useEffect } from 'react';

import { findMunicipality } from '@/domain/places/municipalities';
import type { ShelterOrigin } from '@/domain/shelters/shelter';
import type { ShelterState } from '@/services/shelters/shelterStore';

import { useStaleFixTime } from '../places/usePosition';
import { useUserArea } from '../places/useUserArea';
import { useObservable } from '../useObservable';
import { useRuntime } from '../useRuntime';

/** Loads the register on first use. */
export function useShelterState(): ShelterState {
  const { shelterStore } = useRuntime();
  useEffect(() => void shelterStore.loadRegister(), [shelterStore]);
  return useObservable(shelterStore.state);
}

/** What distances are measured from. */
export function useShelterOrigin(): ShelterOrigin {
  const { position, localCodes } = useUserArea();
  const fixTime = useStaleFixTime();
  if (position) return { origin: position, fixTime };
  const municipality = findMunicipality(localCodes[0] ?? '');
  return { origin: municipality ?? null, centerName: municipality?.name };
}
