import { calculateProgress, createTick, getItemStatus } from '@/domain/prepare/checklist';
import { selectAllItems, selectItems } from '@/redux/prepareSelectors';
import {
  saveItemDetails,
  saveOwnItem,
  setTick,
  updateHousehold,
} from '@/redux/slices/prepareSlice';

import { launchTestApp } from '../../support/testApp';

/** The test app, with shortcuts for what the Prepare screens do. */
export async function launchPrepareApp(options) {
  const app = await launchTestApp(options);
  const getRootState = () => app.runtime.store.getState();
  const getState = () => getRootState().prepare;
  const findItem = (itemId) => selectAllItems(getRootState()).find(({ id }) => id === itemId);
  const getChecklist = (guideId) => selectItems(getRootState(), guideId);

  return Object.assign(app, {
    getRootState,
    getState,
    findItem,
    getChecklist,
    getProgress: (guideId) => calculateProgress(getChecklist(guideId), getState()),
    getItemStatus: (itemId) => getItemStatus(findItem(itemId), getState()),
    setHousehold: (household) => app.dispatchAction(updateHousehold(household)),
    addOwnItem: (id, title = id) =>
      app.dispatchAction(saveOwnItem({ id, guideId: 'crisis', title })),
    setDetails: (itemId, details) =>
      app.dispatchAction(
        saveItemDetails({ itemId, note: '', date: null, dateKind: 'bestBefore', ...details }),
      ),
    tickItem(itemId) {
      const tick = createTick(findItem(itemId), getState().household, Date.now());
      app.dispatchAction(setTick({ itemId, tick }));
    },
  });
}
