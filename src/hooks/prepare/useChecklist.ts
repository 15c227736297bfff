import { shallowEqual } from 'react-redux';

import { type CalendarDate, toCalendarDate } from '@/domain/prepare/calendarDate';
import { calculateProgress, type GuideId, type Progress } from '@/domain/prepare/checklist';
import { buildPrintout } from '@/i18n/prepare/printout';
import { buildShoppingList } from '@/i18n/prepare/shoppingList';
import { selectItems } from '@/redux/prepareSelectors';

import { useClockValue } from '../useClock';
import { useRuntime } from '../useRuntime';
import { useTranslator } from '../useTranslator';
import { useUserData } from '../useUserData';

/** For one guide, or for all guides when `guideId` is omitted. */
export function useProgress(guideId?: GuideId): Progress {
  return useUserData(
    (state) => calculateProgress(selectItems(state, guideId), state.prepare),
    shallowEqual,
  );
}

export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate);
}

/** The actions read the store when they run, so their callers do not render on every tick. */
export function useChecklistExport() {
  const { store, services } = useRuntime();
  const translator = useTranslator();
  return {
    shareShoppingList(guideId?: GuideId) {
      const state = store.getState();
      const items = selectItems(state, guideId);
      return services.shareText(buildShoppingList(items, state.prepare, translator));
    },
    printPlan() {
      const state = store.getState();
      const items = selectItems(state);
      const today = toCalendarDate(Date.now());
      return services.printHtml(buildPrintout({ items, state: state.prepare, today, translator }));
    },
  };
}
