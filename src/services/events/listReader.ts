import type { IncomingEvent } from '@/domain/events/event';

import { mapInTimeSlices } from '../async/timeSlicing';
import { SourceError } from '../http/sourceError';

export interface ListResult {
  events: IncomingEvent[];
  /** Set when an item was skipped. */
  error?: SourceError;
}

/**
 * Reads items one by one, so that a bad item does not lose the rest. `readItem` throws for an
 * unreadable item and returns null for one that is left out on purpose.
 */
export async function readList<Item>(
  items: readonly Item[],
  readItem: (item: Item) => IncomingEvent | null,
): Promise<ListResult> {
  const failures: unknown[] = [];
  const results = await mapInTimeSlices(items, (item) => {
    try {
      return readItem(item);
    } catch (error) {
      failures.push(error);
      return null;
    }
  });

  const events = results.filter((event) => event !== null);
  if (failures.length === 0) return { events };
  const message = `Skipped ${failures.length} of ${items.length} items: ${String(failures[0])}`;
  return { events, error: new SourceError('incomplete', message) };
}

/** A `readList` that reuses the results for items that are unchanged since its previous call. */
export function createMemoizedListReader(): typeof readList {
  let previousResults = new Map<string, IncomingEvent | null>();
  return async (items, readItem) => {
    const results = new Map<string, IncomingEvent | null>();
    const list = await readList(items, (item) => {
      const key = JSON.stringify(item);
      const result = previousResults.get(key) ?? readItem(item);
      results.set(key, result);
      return result;
    });
    previousResults = results;
    return list;
  };
}
