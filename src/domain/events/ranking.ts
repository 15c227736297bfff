import type { Event } from './event';
import { type EventState, getEventState } from './lifecycle';
import { type AreaMatch, isNationwide, matchArea } from './matching';
import type { UserArea } from '../places/userArea';

export interface FeedItem extends EventState, AreaMatch {
  /** Ascending feed order: the group first, then newest first. */
  sortKey: number;
}

export interface RankedEvents {
  /** The listed items in feed order. */
  items: readonly FeedItem[];
  mapOnlyItems: readonly FeedItem[];
  /** The active, non-routine items that affect the user or a followed place, in banner order. */
  alerts: readonly FeedItem[];
  validFrom: number;
  validUntil: number;
}

export type EventRanker = (events: readonly Event[], now: number) => RankedEvents;

/** Exceeds any epoch time in milliseconds, so that the group dominates the sort key. */
const GROUP_WEIGHT = 1e15;
const ELSEWHERE_GROUP = 4;

function getFeedGroup({ event, isEnded }: EventState, match: AreaMatch): number {
  if (isEnded) return 5;
  if (match.affectsUser && event.kind === 'vma') return event.isTest ? 1 : 0;
  if (match.isLocal || isNationwide(event)) return 2;
  return match.followedPlaces.length > 0 ? 3 : ELSEWHERE_GROUP;
}

function compareFeedOrder(a: FeedItem, b: FeedItem): number {
  return a.sortKey - b.sortKey || (a.event.id < b.event.id ? -1 : 1);
}

/** Most urgent first. A test never hides real danger. */
const BANNER_RANKS = [
  'vma',
  'extreme',
  'severe',
  'testVma',
  'moderateWeather',
  'news',
  'moderate',
  'info',
  'otherTest',
] as const;

function getBannerRank({ kind, severity, isTest }: Event): (typeof BANNER_RANKS)[number] {
  if (isTest) return kind === 'vma' ? 'testVma' : 'otherTest';
  if (kind === 'vma' || kind === 'news') return kind;
  return kind === 'weatherWarning' && severity === 'moderate' ? 'moderateWeather' : severity;
}

/** Zero for an event in force, which therefore precedes every upcoming one. */
function getUpcomingStartTime({ event, hasStarted }: FeedItem): number {
  return hasStarted || !event.startsAt ? 0 : Date.parse(event.startsAt);
}

export function compareBannerOrder(a: FeedItem, b: FeedItem): number {
  return (
    BANNER_RANKS.indexOf(getBannerRank(a.event)) - BANNER_RANKS.indexOf(getBannerRank(b.event)) ||
    Number(b.event.weather !== null) - Number(a.event.weather !== null) ||
    getUpcomingStartTime(a) - getUpcomingStartTime(b) ||
    Date.parse(b.event.updatedAt) - Date.parse(a.event.updatedAt) ||
    (a.event.id < b.event.id ? -1 : 1)
  );
}

/** True for the active items that come after the user's own and followed places in the feed. */
export function isElsewhere(item: FeedItem): boolean {
  return getFeedGroup(item, item) === ELSEWHERE_GROUP;
}

export function isAlert(item: FeedItem): boolean {
  return !item.isEnded && !item.isRoutine && (item.affectsUser || item.followedPlaces.length > 0);
}

function createFeedItem(event: Event, area: UserArea, now: number): FeedItem {
  const state = getEventState(event, now);
  const match = matchArea(event, area);
  const sortKey = getFeedGroup(state, match) * GROUP_WEIGHT - Date.parse(event.updatedAt);
  return Object.assign(state, match, { sortKey });
}

/**
 * Returns a memoizing ranker for one area. An item keeps its identity until its event changes or
 * a time limit passes, so a poll or clock tick redoes work only for what changed.
 */
export function createEventRanker(area: UserArea): EventRanker {
  const itemCache = new WeakMap<Event, FeedItem>();
  const resultCache = new WeakMap<readonly Event[], RankedEvents>();

  return (events, now) => {
    const cachedResult = resultCache.get(events);
    if (cachedResult && isValidAt(cachedResult, now)) return cachedResult;

    const items: FeedItem[] = [];
    const mapOnlyItems: FeedItem[] = [];
    let validFrom = -Infinity;
    let validUntil = Infinity;
    for (const event of events) {
      let item = itemCache.get(event);
      if (!item || !isValidAt(item, now)) {
        item = createFeedItem(event, area, now);
        itemCache.set(event, item);
      }
      if (item.validFrom > validFrom) validFrom = item.validFrom;
      if (item.validUntil < validUntil) validUntil = item.validUntil;
      if (item.isVisible) (event.isMapOnly ? mapOnlyItems : items).push(item);
    }

    items.sort(compareFeedOrder);
    const alerts = items.filter(isAlert).sort(compareBannerOrder);
    const result = { items, mapOnlyItems, alerts, validFrom, validUntil };
    resultCache.set(events, result);
    return result;
  };
}

function isValidAt(interval: { validFrom: number; validUntil: number }, now: number): boolean {
  return interval.validFrom <= now && now < interval.validUntil;
}

/** Merges lists that are each in feed order, in linear time. */
export function mergeFeedItems(lists: readonly (readonly FeedItem[])[]): readonly FeedItem[] {
  return [...lists].sort((a, b) => a.length - b.length).reduce(mergePair, []);
}

function mergePair(shorter: readonly FeedItem[], longer: readonly FeedItem[]): readonly FeedItem[] {
  if (shorter.length === 0) return longer;
  const merged: FeedItem[] = [];
  let index = 0;
  for (const item of shorter) {
    for (let next = longer[index]; next && next.sortKey < item.sortKey; next = longer[++index]) {
      merged.push(next);
    }
    merged.push(item);
  }
  return merged.concat(longer.slice(index));
}
