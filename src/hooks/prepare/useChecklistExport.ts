import type { GuideId } from '@/domain/prepare/checklist';
import { buildPlanText } from '@/i18n/prepare/planText';
import { buildPrintout } from '@/i18n/prepare/printout';
import { buildShoppingList } from '@/i18n/prepare/shoppingList';
import { selectItems } from '@/redux/prepareSelectors';

import { useRuntime } from '../useRuntime';
import { useTranslator } from '../useTranslator';
import { useChecklistReader } from './useChecklist';

export function useChecklistExport() {
  const { store, services } = useRuntime();
  const translator = useTranslator();
  const readState = useChecklistReader();
  const readItems = (guideId?: GuideId) => selectItems(store.getState(), guideId);
  return {
    shareShoppingList: (guideId?: GuideId) =>
      services.shareText(buildShoppingList(readItems(guideId), readState(), translator)),
    sharePlan: () => services.shareText(buildPlanText(readState(), translator)),
    printPlan: () =>
      services.printHtml(buildPrintout({ items: readItems(), state: readState(), translator })),
  };
}
