import { useDeferredValue, useMemo } from 'react';

import { SOURCE_IDS } from '@/domain/events/event';
import type { FeedItem } from '@/domain/events/ranking';
import { filterMapItems } from '@/domain/map/eventLayer';

import { useFeedItems, useFeedValue } from '../events/useFeed';
import { useSetting } from '../useUserData';

export function useMapItems(): readonly FeedItem[] {
  const [filters] = useSetting('mapFilters');
  // Deferred, so that indexing a large event list for the map never delays the banner.
  const listedItems = useDeferredValue(useFeedItems(SOURCE_IDS));
  const normalRoads = useFeedValue((feed) => feed.bySource.roadCondition.mapOnlyItems);
  return useMemo(
    () => filterMapItems([...listedItems, ...normalRoads], filters),
    [listedItems, normalRoads, filters],
  );
}
