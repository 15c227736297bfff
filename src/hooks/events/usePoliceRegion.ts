import { useMemo } from 'react';

import { SEGMENT_SOURCE_IDS } from '@/domain/events/segments';
import { COUNTRY_CODE, getCountyCode } from '@/domain/places/municipalities';

import { useUserArea } from '../places/useUserArea';
import { useSetting } from '../useUserData';
import { useFeedItems } from './useFeed';

/** The chosen county, else the user's own, else the whole country; with its police events. */
export function usePoliceRegion() {
  const [chosenRegion, setRegion] = useSetting('policeRegion');
  const [localCode] = useUserArea().localCodes;
  const region = chosenRegion ?? (localCode ? getCountyCode(localCode) : COUNTRY_CODE);

  const allItems = useFeedItems(SEGMENT_SOURCE_IDS.police);
  const items = useMemo(
    () => allItems.filter(({ event }) => region === COUNTRY_CODE || event.countyCode === region),
    [allItems, region],
  );
  return { region, setRegion, items };
}
