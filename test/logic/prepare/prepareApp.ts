import fc from 'fast-check';

import { toCalendarDate } from '@/domain/prepare/calendarDate';
import { includeParts } from '@/domain/prepare/checklist';
import { CARE_FLAGS, HOME_FLAGS, HOME_KINDS, HOUSEHOLD_RANGES } from '@/domain/prepare/household';
import { recordQuantity, resolveExpiry, toggleTick } from '@/domain/prepare/itemEdits';
import { calculateProgress, getItemStatus } from '@/domain/prepare/progress';
import { countSupplyDays } from '@/domain/prepare/supplyDays';
import { buildShoppingList } from '@/i18n/prepare/shoppingList';
import { describeStock } from '@/i18n/prepare/stockText';
import { getTranslator } from '@/i18n/translator';
import { selectAllItems, selectChecklistState, selectItems } from '@/redux/prepareSelectors';
import { editItems, saveOwnItem, updateHousehold } from '@/redux/slices/prepareSlice';

import { launchTestApp } from '../../support/testApp';

export const FAMILY = { adults: 2, children: 2 };

export const householdArbitrary = fc.record({
  ...Object.fromEntries(
    Object.entries(HOUSEHOLD_RANGES).map(([name, range]) => [name, fc.integer(range)]),
  ),
  ...Object.fromEntries([...HOME_FLAGS, ...CARE_FLAGS].map((flag) => [flag, fc.boolean()])),
  homeKind: fc.constantFrom(null, ...HOME_KINDS),
});

/** The test app, with shortcuts for what the Prepare screens do. */
export async function launchPrepareApp(options) {
  const app = await launchTestApp(options);
  const translator = getTranslator('en');
  const getRootState = () => app.runtime.store.getState();
  const getState = () => selectChecklistState(getRootState(), toCalendarDate(Date.now()));
  const findItem = (itemId) =>
    includeParts(selectAllItems(getRootState())).find(({ id }) => id === itemId);
  const getChecklist = (guideId) => selectItems(getRootState(), guideId);
  const applyEdits = (edits) => app.dispatchAction(editItems(edits));

  return Object.assign(app, {
    getRootState,
    getState,
    findItem,
    getChecklist,
    getProgress: (guideId) => calculateProgress(getChecklist(guideId), getState()),
    getItemStatus: (itemId) => getItemStatus(findItem(itemId), getState()),
    getStockText: (itemId) => describeStock(findItem(itemId), getState(), translator),
    getSupplyDays: () => countSupplyDays(getChecklist(), getState()),
    getShoppingList: () => buildShoppingList(getChecklist(), getState(), translator),
    setHousehold: (household) => app.dispatchAction(updateHousehold(household)),
    addOwnItem: (id, title = id) =>
      app.dispatchAction(saveOwnItem({ id, guideId: 'crisis', title })),
    setDetails: (itemId, details) =>
      applyEdits([
        { itemId, details: { note: '', date: null, dateKind: 'bestBefore', ...details } },
      ]),
    setQuantity: (itemId, quantity) => applyEdits([recordQuantity(itemId, quantity, Date.now())]),
    toggleItem: (itemId) => applyEdits(toggleTick(findItem(itemId), getState(), Date.now())),
    resolveExpiry: (itemId, outcome) =>
      applyEdits(resolveExpiry(findItem(itemId), outcome, getState(), Date.now())),
  });
}
