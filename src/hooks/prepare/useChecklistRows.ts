import { shallowEqual } from 'react-redux';

import {
  type ChecklistItem,
  type ChecklistState,
  getItemStatus,
  groupByNeed,
  type GuideId,
  type Need,
} from '@/domain/prepare/checklist';
import { suggestCheckDate } from '@/domain/prepare/dueDates';
import type { Timestamp } from '@/domain/time/timestamps';
import { selectItems } from '@/redux/prepareSelectors';

import { useUserData } from '../useUserData';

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
  return useUserData((state) => {
    const visibleItems = selectItems(state, guideId).filter(
      (item) => !filteredSince || passesFilter(item, state.prepare, filteredSince),
    );
    return groupByNeed(visibleItems).flatMap(({ need, items }) => [need, ...items]);
  }, shallowEqual);
}
