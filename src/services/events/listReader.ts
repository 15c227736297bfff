import type { IncomingEvent } from '@/domain/events/event';
import { COUNTRY_CODE } from '@/domain/places/municipalities';

import { mapInTimeSlices } from '../async/timeSlicing';
import { logError } from '../diagnostics/errorLog';

export interface ListResult {
  events: IncomingEvent[];
  unreadableItems: unknown[];
  /** The counties, or the country, where the unreadable items might apply. */
  gapAreaCodes: string[];
}

/**
 * Reads items one by one, so that a bad item does not lose the rest. `readItem` throws for an
 * unreadable item and returns null for one that is left out on purpose. `readCountyCodes` is
 * called for unreadable items, and returns null when it cannot tell where one applies.
 */
export async function readList<Item>(
  items: readonly Item[],
  readItem: (item: Item) => IncomingEvent | null,
  readCountyCodes: (item: Item) => readonly string[] | null = () => null,
): Promise<ListResult> {
  const unreadableItems: Item[] = [];
  const results = await mapInTimeSlices(items, (item) => {
    try {
      return readItem(item);
    } catch (error) {
      if (unreadableItems.length === 0) logError('Read list item', error);
      unreadableItems.push(item);
      return null;
    }
  });

  const areaCodes = unreadableItems.flatMap((item) => readCountyCodes(item) ?? COUNTRY_CODE);
  return {
    events: results.filter((event) => event !== null),
    unreadableItems,
    gapAreaCodes: [...new Set(areaCodes)],
  };
}

/** A `readList` that reuses the results for items that are unchanged since its previous call. */
export function createMemoizedListReader(): typeof readList {
  let previousResults = new Map<string, IncomingEvent | null>();
  return async (items, readItem, readCountyCodes) => {
    const results = new Map<string, IncomingEvent | null>();
    const readOrReuseItem: typeof readItem = (item) => {
      const key = JSON.stringify(item);
      const result = previousResults.get(key) ?? readItem(item);
      results.set(key, result);
      return result;
    };
    const list = await readList(items, readOrReuseItem, readCountyCodes);
    previousResults = results;
    return list;
  };
}
