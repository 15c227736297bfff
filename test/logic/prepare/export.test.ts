import fc from 'fast-check';

import { PLAN_FIELDS } from '@/domain/prepare/plan';
import { buildPrintout } from '@/i18n/prepare/printout';
import { buildShoppingList } from '@/i18n/prepare/shoppingList';
import { getTranslator } from '@/i18n/translator';
import { saveContact, updatePlan } from '@/redux/slices/prepareSlice';

import { launchPrepareApp } from './prepareApp';

const translator = getTranslator('en');

let app;
beforeEach(async () => {
  app = await launchPrepareApp();
});

const getShoppingList = () => buildShoppingList(app.getChecklist(), app.getState(), translator);
const getPrintout = () =>
  buildPrintout({
    items: app.getChecklist(),
    state: app.getState(),
    today: '2027-01-12',
    translator,
  });

describe('the shopping list', () => {
  test('has what is missing, with amounts', () => {
    app.tickItem('water-containers');
    expect(getShoppingList()).toContain('\n\nWater\n- Drinking water: 21–35 litres\n\n');
  });

  test('lists tasks apart from purchases', () => {
    const [purchases, tasks] = getShoppingList().split('\nTo do\n');
    expect(purchases).not.toContain('meeting place');
    expect(tasks).toContain('- Choose a meeting place');
  });

  test('marks an amount that the household has outgrown', () => {
    app.tickItem('drinking-water');
    app.setHousehold({ adults: 2 });
    expect(getShoppingList()).toContain('42–70 litres (Check again: you need more now)');
  });

  test('leaves out notes', () => {
    app.setDetails('cash', { note: 'Under the mattress' });
    expect(getShoppingList()).not.toContain('mattress');
  });
});

describe('the print-out', () => {
  test('has the plan, the numbers and the checklist', () => {
    app.dispatchAction(updatePlan({ radioFrequency: '102.5' }));
    app.tickItem('torch');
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
