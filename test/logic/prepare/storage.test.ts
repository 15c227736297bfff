import fc from 'fast-check';

import { prepareSchema, saveContact, updatePlan } from '@/redux/slices/prepareSlice';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { USER_DATA_KEY } from '@/services/storage/userData';

import { launchPrepareApp } from './prepareApp';
import { createMemoryStorage } from '../../support/memoryStorage';

const TICK = { checkedAt: '2027-01-08T10:00:00.000Z', quantity: null };

function launchWithStoredState(prepare) {
  const storage = createMemoryStorage({ [USER_DATA_KEY]: JSON.stringify({ version: 1, prepare }) });
  return launchPrepareApp({ services: { storage } });
}

test('everything survives a change of language and a restart', async () => {
  const app = await launchPrepareApp();
  app.setHousehold({ adults: 2, hasRegularMedicine: true });
  app.addOwnItem('own-1');
  app.toggleItem('drinking-water');
  app.setDetails('own-1', { note: 'Cellar', date: '2027-07-08' });
  app.dispatchAction(updatePlan({ meetingPlace: 'The oak' }));
  app.dispatchAction(saveContact({ id: 'contact-1', name: 'Mum', phoneNumber: '070-174 06 05' }));
  const expectedState = app.getState();
  app.dispatchAction(updateSettings({ language: 'sv' }));
  await app.restartApp();

  expect(app.getState()).toEqual(expectedState);
});

test('progress for an unknown item id is kept but not counted', async () => {
  const app = await launchWithStoredState({ ticks: { 'removed-item': TICK } });
  app.toggleItem('torch');
  await app.restartApp();

  expect(app.getState().ticks['removed-item']).toEqual(TICK);
  expect(app.getProgress().doneCount).toBe(1);
});

test('a tick stays done when a release gives its item an amount', async () => {
  const app = await launchWithStoredState({ ticks: { 'drinking-water': TICK } });
  expect(app.getItemStatus('drinking-water')).toBe('done');
});

test('ticks from format 1 count as the amounts that they stored', async () => {
  const app = await launchWithStoredState({
    household: { adults: 4, days: 14 },
    ticks: { 'drinking-water': { ...TICK, quantity: 84 }, 'food-store': { ...TICK, quantity: 56 } },
  });
  expect(app.getSupplyDays()).toEqual({ water: 7, food: 14 });
});

test('a tick from format 1 covers the parts that its item has now', async () => {
  const app = await launchWithStoredState({ ticks: { 'home-pharmacy': TICK } });
  expect(['home-pharmacy', 'pharmacy-plasters'].map(app.getItemStatus)).toEqual(['done', 'done']);
});

test('a damaged field falls back alone', async () => {
  const app = await launchWithStoredState({
    household: { adults: 'two', children: 3 },
    ticks: { torch: { checkedAt: '2027-13-45T10:00:00.000Z' } },
    details: { torch: { note: 'Hall', date: '2027-02-30' } },
    ownItems: [{ id: null, guideId: 7, title: 'Rope' }],
    contacts: [{ id: 'contact-1', name: 'Mum', phoneNumber: 5 }],
  });

  expect(app.getState()).toMatchObject({
    household: { adults: 1, children: 3 },
    details: { torch: { note: 'Hall', date: null } },
    ownItems: [{ id: expect.stringMatching(/^own-/), guideId: 'crisis', title: 'Rope' }],
    contacts: [{ name: 'Mum', phoneNumber: '' }],
  });
  expect(Date.parse(app.getState().ticks.torch.checkedAt)).not.toBeNaN();
});

test('stored data past the input limits is read whole', async () => {
  const ownItems = Array.from({ length: 250 }, (_, index) => ({
    id: `own-${index}`,
    guideId: 'crisis',
    title: 'x'.repeat(300),
  }));
  const stored = { ownItems, plan: { notes: 'x'.repeat(5000) } };
  expect((await launchWithStoredState(stored)).getState()).toMatchObject(stored);
});

test('the store refuses a 201st own item but still edits the others', async () => {
  const app = await launchPrepareApp();
  for (let index = 0; index <= 200; index += 1) app.addOwnItem(`own-${index}`);
  app.addOwnItem('own-0', 'Renamed');

  expect(app.getState().ownItems).toHaveLength(200);
  expect(app.getState().ownItems[0].title).toBe('Renamed');
});

test('any JSON reads as a state that reads back unchanged', () => {
  const fieldNames = Object.keys(prepareSchema.parse(undefined));
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...fieldNames), fc.jsonValue()), (stored) => {
      const state = prepareSchema.parse(stored);
      expect(prepareSchema.parse(JSON.parse(JSON.stringify(state)))).toEqual(state);
    }),
  );
});
