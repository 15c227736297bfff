import { useMemo } from 'react';

import type { FeedItem } from '@/domain/events/ranking';
import { SEGMENT_SOURCE_IDS } from '@/domain/events/segments';
import { COUNTRY_CODE, getCountyCode } from '@/domain/places/municipalities';

import { useFeedItems } from './useFeed';
import { useUserArea } from '../places/useUserArea';

/** The country code when the user has no area. */
export function useOwnCountyCode(): string {
  const [localCode] = useUserArea().localCodes;
  return localCode ? getCountyCode(localCode) : COUNTRY_CODE;
}

export function usePoliceItems(regionCode: string): readonly FeedItem[] {
  const items = useFeedItems(SEGMENT_SOURCE_IDS.police);
  return useMemo(
    () =>
      items.filter(({ event }) => regionCode === COUNTRY_CODE || event.countyCode === regionCode),
    [items, regionCode],
  );
}
