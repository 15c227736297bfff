import { useMemo } from 'react';

import {
  type ChecklistItem,
  type ChecklistState,
  groupByNeed,
  type GuideId,
  type Need,
} from '@/domain/prepare/checklist';
import { suggestCheckDate } from '@/domain/prepare/dueDates';
import { getItemStatus } from '@/domain/prepare/progress';
import type { Timestamp } from '@/domain/time/timestamps';

import { useChecklistValue } from './useChecklist';

/** A need is the heading of the items that follow it. */
export type ChecklistRow = Need | ChecklistItem;

/** An item ticked under the filter stays for as long as it offers a check date. */
function passesFilter(item: ChecklistItem, state: ChecklistState, filteredSince: Timestamp) {
  const tick = state.ticks[item.id];
  if (!tick || getItemStatus(item, state) !== 'done') return true;
  return tick.checkedAt >= filteredSince && suggestCheckDate(item, state) !== null;
}

/**
 * `filteredSince` is when "Show only what is left" was switched on, or null. Without the filter,
 * a tick returns the same array, so the list does not render again.
 */
export function useChecklistRows(
  guideId: GuideId,
  filteredSince: Timestamp | null,
): ChecklistRow[] {
  const visibleItems = useChecklistValue(
    (items, state) =>
      filteredSince ? items.filter((item) => passesFilter(item, state, filteredSince)) : items,
    guideId,
  );
  return useMemo(
    () => groupByNeed(visibleItems).flatMap(({ need, items }) => [need, ...items]),
    [visibleItems],
  );
}
