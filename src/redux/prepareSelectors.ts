// Kept apart from the slice, so that loading the store does not evaluate any content.
import { createSelector } from '@reduxjs/toolkit';

import { BUNDLED_ITEMS } from '@/content/checklists';
import type { CalendarDate } from '@/domain/prepare/calendarDate';
import {
  applyVariant,
  type ChecklistItem,
  type GuideId,
  includeParts,
  isApplicable,
  toChecklistItem,
} from '@/domain/prepare/checklist';
import { getDatedItems } from '@/domain/prepare/dueDates';

import type { RootState } from './rootReducer';

export const selectHousehold = (state: RootState) => state.prepare.household;
export const selectItemDetails = (state: RootState) => state.prepare.details;
const selectToday = (_state: RootState, today: CalendarDate) => today;

export const selectChecklistState = createSelector(
  [(state: RootState) => state.prepare, selectToday],
  (prepare, today) => ({ ...prepare, today }),
);

/** Includes the items that do not apply to the household. */
export const selectAllItems = createSelector(
  [
    (state: RootState) => state.prepare.ownItems,
    (state: RootState) => state.prepare.household.homeKind,
  ],
  (ownItems, homeKind) => [
    ...BUNDLED_ITEMS.map((item) => applyVariant(item, homeKind)),
    ...ownItems.map(toChecklistItem),
  ],
);

/** The applicable items of one guide, or of all guides when `guideId` is omitted. */
export const selectItems: (state: RootState, guideId?: GuideId) => ChecklistItem[] = createSelector(
  [selectAllItems, selectHousehold, (_state: RootState, guideId?: GuideId) => guideId],
  (items, household, guideId) =>
    items.filter((item) => isApplicable(item, household) && (!guideId || item.guideId === guideId)),
);

export const selectDatedItems = createSelector(
  [(state: RootState) => selectItems(state), selectItemDetails],
  (items, details) => getDatedItems(includeParts(items), details),
);

export const selectExpiredItems = createSelector(
  [selectDatedItems, selectToday],
  (datedItems, today) => datedItems.filter(({ date }) => date < today),
);
