import { type ChecklistItem, type ChecklistState, includeParts } from '@/domain/prepare/checklist';
import { selectChecklistState } from '@/redux/prepareSelectors';

import { useUserData } from '../useUserData';
import { useToday } from './useChecklist';

/**
 * The checklist state, kept current only for `item`, its parts and its bundle, so that ticking
 * another item does not render the caller.
 */
export function useItemState(item: ChecklistItem): ChecklistState {
  const today = useToday();
  const itemIds = [...includeParts([item]), ...(item.bundle ? [item.bundle] : [])].map(
    ({ id }) => id,
  );
  return useUserData(
    (state) => selectChecklistState(state, today),
    (a, b) =>
      a.today === b.today &&
      a.household === b.household &&
      itemIds.every(
        (id) =>
          a.ticks[id] === b.ticks[id] &&
          a.quantities[id] === b.quantities[id] &&
          a.details[id] === b.details[id],
      ),
  );
}
