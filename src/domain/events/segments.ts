import { SOURCE_IDS, type SourceId } from './event';

export const FEED_SEGMENTS = ['all', 'vma', 'news', 'weather', 'traffic', 'police'] as const;
type FeedSegment = (typeof FEED_SEGMENTS)[number];

export const SEGMENT_SOURCE_IDS: Record<FeedSegment, readonly SourceId[]> = {
  all: SOURCE_IDS,
  vma: ['vma'],
  news: ['news'],
  weather: ['weather'],
  traffic: ['traffic', 'roadCondition'],
  police: ['police'],
};

/** Reads a segment from a link. Unknown values give the whole feed. */
export function parseFeedSegment(value: unknown): FeedSegment {
  const key = typeof value === 'string' ? value.trim().toLowerCase() : '';
  return FEED_SEGMENTS.find((segment) => segment === key) ?? 'all';
}
