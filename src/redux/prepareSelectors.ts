// Kept apart from the slice, so that loading the store does not evaluate any content.
import { createSelector } from '@reduxjs/toolkit';

import { BUNDLED_ITEMS } from '@/content/checklists';
import {
  type ChecklistItem,
  type GuideId,
  isApplicable,
  toChecklistItem,
} from '@/domain/prepare/checklist';
import { getDatedItems } from '@/domain/prepare/dueDates';

import type { RootState } from './rootReducer';

export const selectHousehold = (state: RootState) => state.prepare.household;
export const selectItemDetails = (state: RootState) => state.prepare.details;

/** Includes the items that do not apply to the household. */
export const selectAllItems = createSelector(
  [(state: RootState) => state.prepare.ownItems],
  (ownItems) => [...BUNDLED_ITEMS, ...ownItems.map(toChecklistItem)],
);

const selectApplicableItems = createSelector(
  [selectAllItems, selectHousehold],
  (items, household) => items.filter((item) => isApplicable(item, household)),
);

/** The applicable items of one guide, or of all guides when `guideId` is omitted. */
export function selectItems(state: RootState, guideId?: GuideId): ChecklistItem[] {
  const items = selectApplicableItems(state);
  return guideId ? items.filter((item) => item.guideId === guideId) : items;
}

export const selectDatedItems = createSelector(
  [selectApplicableItems, selectItemDetails],
  getDatedItems,
);
