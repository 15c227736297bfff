import { useMemo, useState } from 'react';

import { type MapContent, type MapSelection, resolveSelection } from '@/domain/map/selection';

import { useSetting } from '../useUserData';

/** A selection ends when nothing in it is left on the map, or the map moves to a new home. */
export function useMapSelection({ eventLayer, register }: MapContent) {
  const [homeCode] = useSetting('homeMunicipality');
  const [state, setState] = useState({ selection: null as MapSelection | null, homeCode });
  const { selection } = state;
  const setSelection = (value: MapSelection | null) => setState({ selection: value, homeCode });
  const entries = useMemo(
    () => (selection ? resolveSelection(selection, { eventLayer, register }) : []),
    [selection, eventLayer, register],
  );
  if (selection && (entries.length === 0 || state.homeCode !== homeCode)) setSelection(null);
  return { selection, entries, setSelection };
}

export type MapSelectionState = ReturnType<typeof useMapSelection>;
