import { type Event, SOURCE_IDS, type SourceId } from '@/domain/events/event';
import {
  compareBannerOrder,
  type FeedItem,
  mergeFeedItems,
  type RankedEvents,
} from '@/domain/events/ranking';
import { type BySource, mapSources } from '@/domain/events/sourcePolicies';

import { type Observable, subscribeToAll } from '../async/observable';
import type { AreaContext } from '../places/areaContext';

export interface RankedFeed {
  bySource: BySource<RankedEvents>;
  /** The alerts of all sources, in banner order. */
  alerts: readonly FeedItem[];
  /** In feed order. The list keeps its identity while its own sources are unchanged. */
  getItems(sourceIds: readonly SourceId[]): readonly FeedItem[];
}

/** Computed when read, so the background task, which has no screens, ranks nothing for them. */
export function observeRankedFeed(
  events: Observable<BySource<readonly Event[]>>,
  areaContext: Observable<AreaContext>,
  clock: Observable<number>,
): Observable<RankedFeed> {
  const mergeCache = new Map<string, { parts: RankedEvents[]; items: readonly FeedItem[] }>();
  let feed: RankedFeed | undefined;

  function mergeSources(bySource: BySource<RankedEvents>, sourceIds: readonly SourceId[]) {
    const parts = sourceIds.map((id) => bySource[id]);
    const cached = mergeCache.get(sourceIds.join());
    if (cached?.parts.every((part, index) => part === parts[index])) return cached.items;
    const items = mergeFeedItems(parts.map((part) => part.items));
    mergeCache.set(sourceIds.join(), { parts, items });
    return items;
  }

  return {
    get() {
      const { rankEvents } = areaContext.get();
      const bySource = mapSources((id) => rankEvents(events.get()[id], clock.get()));
      if (!feed || SOURCE_IDS.some((id) => bySource[id] !== feed?.bySource[id])) {
        feed = {
          bySource,
          alerts: SOURCE_IDS.flatMap((id) => bySource[id].alerts).sort(compareBannerOrder),
          getItems: (sourceIds) => mergeSources(bySource, sourceIds),
        };
      }
      return feed;
    },
    subscribe: (listener) => subscribeToAll([events, areaContext, clock], listener),
  };
}
