import fc from 'fast-check';

import { PLAN_FIELDS } from '@/domain/prepare/plan';
import { buildPlanText } from '@/i18n/prepare/planText';
import { buildPrintout } from '@/i18n/prepare/printout';
import { getTranslator } from '@/i18n/translator';
import { saveContact, updatePlan } from '@/redux/slices/prepareSlice';

import { FAMILY, launchPrepareApp } from './prepareApp';

const translator = getTranslator('en');

let app;
beforeEach(async () => {
  app = await launchPrepareApp();
});

const getShoppingList = () => app.getShoppingList();
const getPrintout = () =>
  buildPrintout({
    items: app.getChecklist(),
    state: app.getState(),
    translator,
  });

describe('the shopping list', () => {
  test('has what is missing, with amounts', () => {
    app.toggleItem('water-containers');
    expect(getShoppingList()).toContain('\n\nWater\n- Drinking water: 21–35 litres\n\n');
  });

  test('lists tasks apart from purchases', () => {
    const [purchases, tasks] = getShoppingList().split('\nTo do\n');
    expect(purchases).not.toContain('meeting place');
    expect(tasks).toContain('- Choose a meeting place');
  });

  test('asks for one day of food after going from 7 to 8 days', () => {
    app.setHousehold(FAMILY);
    app.toggleItem('food-store');
    app.setHousehold({ days: 8 });
    expect(getShoppingList()).toContain(
      'no fridge: 1 day for 4 people, for example:\n  - Tinned meat and fish: 2 tins of',
    );
  });

  test('leaves out notes', () => {
    app.setDetails('cash', { note: 'Under the mattress' });
    expect(getShoppingList()).not.toContain('mattress');
  });
});

describe('the print-out', () => {
  test('has the plan, the numbers and the checklist', () => {
    app.dispatchAction(updatePlan({ radioFrequency: '102.5' }));
    app.toggleItem('torch');
    for (const text of [
      '102.5 MHz',
      '112',
      '113 13',
      '114 14',
      '1177',
      '☒\u00a0Torch',
      '☐\u00a0Drinking water: 21–35',
    ]) {
      expect(getPrintout()).toContain(text);
    }
  });

  test('has the shortfall', () => {
    app.setHousehold(FAMILY);
    app.setQuantity('drinking-water', 40);
    expect(getPrintout()).toContain('40 of 84 litres</span><small>Missing: 44 litres');
  });

  test('has the same tags whatever the user typed', () => {
    const getTags = (text) => {
      app.dispatchAction(updatePlan(Object.fromEntries(PLAN_FIELDS.map((field) => [field, text]))));
      app.dispatchAction(saveContact({ id: 'contact-1', name: text, phoneNumber: text }));
      app.addOwnItem('own-1', text);
      app.setDetails('own-1', { note: text });
      return getPrintout().match(/<[^>]*>/g);
    };
    const expectedTags = getTags('plain');
    const unit = fc.constantFrom('<', '>', '</td>', '<img src=x>', '<!--', '"', '&', 'a');
    fc.assert(
      fc.property(fc.string({ unit, minLength: 1 }), (text) => {
        expect(getTags(text)).toEqual(expectedTags);
      }),
    );
  });
});

test('the plan as text has what is filled in', () => {
  app.dispatchAction(updatePlan({ radioFrequency: '102.5' }));
  app.dispatchAction(saveContact({ id: 'contact-1', name: 'Mum', phoneNumber: '070-174 06 05' }));
  expect(buildPlanText(app.getState(), translator)).toBe(
    'Household plan\nP4 frequency: 102.5 MHz\n\nContacts\nMum: 070-174 06 05',
  );
});
