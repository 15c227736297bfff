import { isNationwide } from './matching';
import type { FeedItem } from './ranking';
import { getCountyCode } from '../places/municipalities';

const ROW_COUNT = 3;

/** The first three active items, without routine ones from other counties. `items` is in feed order. */
export function selectHomeItems(
  items: readonly FeedItem[],
  localCodes: readonly string[],
): FeedItem[] {
  const countyCodes = localCodes.map(getCountyCode);
  const isRelevant = ({ event, isRoutine, isLocal, followedPlaces }: FeedItem) =>
    !isRoutine ||
    isLocal ||
    followedPlaces.length > 0 ||
    isNationwide(event) ||
    event.areas.some((code) => countyCodes.includes(getCountyCode(code)));

  const selected: FeedItem[] = [];
  for (const item of items) {
    if (item.isEnded || selected.length === ROW_COUNT) break;
    if (isRelevant(item)) selected.push(item);
  }
  return selected;
}
