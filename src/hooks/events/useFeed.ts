import { useMemo, useSyncExternalStore } from 'react';

import { type Event, findSourceId, type SourceId } from '@/domain/events/event';
import type { FeedItem } from '@/domain/events/ranking';
import type { RankedFeed } from '@/services/events/rankedFeed';

import { useRuntime } from '../useRuntime';

/** `selectValue` must return a part of the feed, not a new object. */
export function useFeedValue<T>(selectValue: (feed: RankedFeed) => T): T {
  const { feed } = useRuntime();
  return useSyncExternalStore(feed.subscribe, () => selectValue(feed.get()));
}

export function useFeedItems(sourceIds: readonly SourceId[]): readonly FeedItem[] {
  return useFeedValue((feed) => feed.getItems(sourceIds));
}

export function useAlerts(): readonly FeedItem[] {
  return useFeedValue((feed) => feed.alerts);
}

/** Without the alerts that concern only a followed place. */
export function useUserAlerts(): readonly FeedItem[] {
  const alerts = useAlerts();
  return useMemo(() => alerts.filter((item) => item.affectsUser), [alerts]);
}

export function useRealVma(): Event | undefined {
  return useUserAlerts().find(({ event }) => event.kind === 'vma' && !event.isTest)?.event;
}

export function useFeedItem(eventId: string): FeedItem | undefined {
  const sourceId = findSourceId(eventId);
  const ranked = useFeedValue((feed) => sourceId && feed.bySource[sourceId]);
  return useMemo(
    () => ranked?.items.concat(ranked.mapOnlyItems).find(({ event }) => event.id === eventId),
    [ranked, eventId],
  );
}
