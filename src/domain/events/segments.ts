import { SOURCE_IDS, type SourceId } from './event';

export const FEED_SEGMENTS = ['all', 'vma', 'news', 'weather', 'traffic', 'police'] as const;
/** `crisis` is the VMA and news segments together, and has no tab of its own. */
type FeedSegment = (typeof FEED_SEGMENTS)[number] | 'crisis';

export const SEGMENT_SOURCE_IDS: Record<FeedSegment, readonly SourceId[]> = {
  all: SOURCE_IDS,
  crisis: ['vma', 'news'],
  vma: ['vma'],
  news: ['news'],
  weather: ['weather'],
  traffic: ['traffic', 'roadCondition'],
  police: ['police'],
};

/** Reads a segment from a link. Unknown values give the whole feed. */
export function parseFeedSegment(value: unknown): FeedSegment {
  const key = typeof value === 'string' ? value.trim().toLowerCase() : '';
  return [...FEED_SEGMENTS, 'crisis' as const].find((segment) => segment === key) ?? 'all';
}
