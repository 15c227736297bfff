import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { type CalendarDate, toCalendarDate } from '@/domain/prepare/calendarDate';
import type { ChecklistItem, ChecklistState, GuideId } from '@/domain/prepare/checklist';
import { captureItem, type ItemEdit } from '@/domain/prepare/itemEdits';
import { calculateProgress, type Progress } from '@/domain/prepare/progress';
import { selectChecklistState, selectItems } from '@/redux/prepareSelectors';
import { editItems } from '@/redux/slices/prepareSlice';

import { useClockValue } from '../useClock';
import { useRuntime } from '../useRuntime';
import { useUserData } from '../useUserData';

export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate);
}

/**
 * Renders again only when the selected value changes, compared one level deep. `items` are those of
 * `guideId`, or of all guides.
 */
export function useChecklistValue<Value>(
  selectValue: (items: readonly ChecklistItem[], state: ChecklistState) => Value,
  guideId?: GuideId,
): Value {
  const today = useToday();
  // A tick would otherwise run it three times: for the edit, the write and the render.
  const selectOnce = useMemo(() => weakMapMemoize(selectValue), [selectValue]);
  return useUserData(
    (state) => selectOnce(selectItems(state, guideId), selectChecklistState(state, today)),
    shallowEqual,
  );
}

export function useProgress(guideId?: GuideId): Progress {
  return useChecklistValue(calculateProgress, guideId);
}

/** Returns a function that reads the current state, for actions that must not render on every tick. */
export function useChecklistReader() {
  const { store, clock } = useRuntime();
  return () => selectChecklistState(store.getState(), toCalendarDate(clock.get()));
}

/** Returns a function that applies edits, and itself returns the function that undoes them. */
export function useItemEditor() {
  const { store } = useRuntime();
  const readState = useChecklistReader();
  return function applyEdits(buildEdits: (state: ChecklistState, now: number) => ItemEdit[]) {
    const state = readState();
    const edits = buildEdits(state, Date.now());
    store.dispatch(editItems(edits));
    return () =>
      void store.dispatch(editItems(edits.map(({ itemId }) => captureItem(itemId, state))));
  };
}
