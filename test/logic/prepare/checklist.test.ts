import fc from 'fast-check';

import { AMOUNT_KINDS } from '@/domain/prepare/amounts';
import { getNextItems } from '@/domain/prepare/checklist';
import { HOUSEHOLD_RANGES } from '@/domain/prepare/household';
import { describeAmount } from '@/i18n/prepare/prepareText';
import { getTranslator } from '@/i18n/translator';

import { launchPrepareApp } from './prepareApp';

const householdArbitrary = fc.record({
  ...Object.fromEntries(
    Object.entries(HOUSEHOLD_RANGES).map(([name, range]) => [name, fc.integer(range)]),
  ),
  hasRegularMedicine: fc.boolean(),
});

let app;
beforeEach(async () => {
  app = await launchPrepareApp();
});

const getAmountText = (kind) => describeAmount(kind, app.getState().household, getTranslator('en'));
const getNextIds = () => getNextItems(app.getChecklist(), app.getState()).map(({ id }) => id);

describe('amounts', () => {
  test('the default household of one adult needs 21–35 litres', () => {
    expect(getAmountText('water')).toEqual({
      total: '21–35 litres',
      calculation: '1 person × 7 days × 3–5 litres',
    });
  });

  test('two adults and two children need 84–140 litres, at the adult rate', () => {
    app.setHousehold({ adults: 2, children: 2, pets: 1 });
    expect(getAmountText('water')).toEqual({
      total: '84–140 litres',
      calculation: '4 people × 7 days × 3–5 litres. Children are counted at the adult rate.',
    });
  });

  test('an infant has its own food instead of a ration', () => {
    app.setHousehold({ adults: 2, infants: 1, days: 10 });
    expect(getAmountText('food').total).toBe('20 daily rations');
    expect(getAmountText('infantFood').total).toBe('10 daily rations');
  });

  test.each([
    [7, 'SEK 2,000'],
    [8, 'SEK 4,000'],
    [14, 'SEK 4,000'],
  ])('cash is per week: two adults for %i days need %s', (days, expectedTotal) => {
    app.setHousehold({ adults: 2, days });
    expect(getAmountText('cash').total).toBe(expectedTotal);
  });

  test('the arithmetic that is shown gives the total that is shown', () => {
    const parseFirstNumber = (text) => Number(text.replaceAll(',', '').match(/\d+/)[0]);
    const kinds = AMOUNT_KINDS.filter((kind) => kind !== 'perPerson');
    fc.assert(
      fc.property(householdArbitrary, fc.constantFrom(...kinds), (household, kind) => {
        app.setHousehold(household);
        const { total, calculation } = getAmountText(kind);
        const factors = calculation.split('×').map(parseFirstNumber);
        expect(factors.reduce((product, factor) => product * factor)).toBe(parseFirstNumber(total));
      }),
    );
  });
});

describe('totals', () => {
  test('Power cut has ten items for any household', () => {
    fc.assert(
      fc.property(householdArbitrary, (household) => {
        app.setHousehold(household);
        expect(app.getProgress('power-cut').totalCount).toBe(10);
      }),
    );
  });

  test('a ticked item that no longer applies leaves both counts', () => {
    const initialProgress = app.getProgress();
    app.setHousehold({ pets: 1 });
    app.tickItem('pet-carrier');
    expect(app.getProgress().doneCount).toBe(1);
    app.setHousehold({ pets: 0 });
    expect(app.getProgress()).toEqual(initialProgress);
  });

  test('the percentage is 100 only when nothing is left', () => {
    for (let index = 0; index < 200; index += 1) app.addOwnItem(`own-${index}`);
    for (const { id } of app.getChecklist().slice(1)) app.tickItem(id);
    expect(app.getProgress().percentage).toBe(99);
  });
});

describe('a ticked amount', () => {
  test.each([{ adults: 2 }, { children: 1 }, { infants: 1 }, { days: 8 }])(
    'needs a recheck after %j',
    (change) => {
      app.tickItem('drinking-water');
      app.setHousehold(change);
      expect(app.getItemStatus('drinking-water')).toBe('recheck');
      expect(app.getProgress().doneCount).toBe(0);
    },
  );

  test('stays done when the change does not affect it', () => {
    app.tickItem('cash');
    app.setHousehold({ children: 3, pets: 1 });
    expect(app.getItemStatus('cash')).toBe('done');
  });

  test('is done again when the household shrinks back', () => {
    app.tickItem('drinking-water');
    app.setHousehold({ adults: 2 });
    app.setHousehold({ adults: 1 });
    expect(app.getItemStatus('drinking-water')).toBe('done');
  });
});

describe('the next three things', () => {
  test('start with water, food and warmth', () => {
    expect(getNextIds()).toEqual(['drinking-water', 'food-store', 'warm-clothes-and-bedding']);
  });

  test('put a recheck first', () => {
    app.tickItem('cash');
    app.setHousehold({ adults: 2 });
    expect(getNextIds()).toEqual(['cash', 'drinking-water', 'food-store']);
  });
});
