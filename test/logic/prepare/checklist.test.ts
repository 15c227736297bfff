import fc from 'fast-check';

import { getGuideAdvice } from '@/content/guideAdvice';
import { getNextItems } from '@/domain/prepare/supplyDays';
import { describeAmount } from '@/i18n/prepare/prepareText';
import { getTranslator } from '@/i18n/translator';

import { householdArbitrary, launchPrepareApp } from './prepareApp';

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
    expect(getAmountText('food').total).toBe('10 days for 2 people');
    expect(getAmountText('infantFood').total).toBe('10 days for 1 infant');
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
    const kinds = ['water', 'cash'];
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
    app.toggleItem('pet-carrier');
    expect(app.getProgress().doneCount).toBe(1);
    app.setHousehold({ pets: 0 });
    expect(app.getProgress()).toEqual(initialProgress);
  });

  test('the percentage is 100 only when nothing is left', () => {
    for (let index = 0; index < 200; index += 1) app.addOwnItem(`own-${index}`);
    for (const { id } of app.getChecklist().slice(1)) app.toggleItem(id);
    expect(app.getProgress().percentage).toBe(99);
  });
});

describe('a ticked amount', () => {
  test.each([{ adults: 2 }, { children: 1 }, { infants: 1 }, { days: 8 }])(
    'needs a recheck after %j',
    (change) => {
      app.toggleItem('drinking-water');
      app.setHousehold(change);
      expect(app.getItemStatus('drinking-water')).toBe('recheck');
      expect(app.getProgress().doneCount).toBe(0);
    },
  );

  test('stays done when the change does not affect it', () => {
    app.toggleItem('cash');
    app.setHousehold({ children: 3, pets: 1 });
    expect(app.getItemStatus('cash')).toBe('done');
  });

  test('is done again when the household shrinks back', () => {
    app.toggleItem('drinking-water');
    app.setHousehold({ adults: 2 });
    app.setHousehold({ adults: 1 });
    expect(app.getItemStatus('drinking-water')).toBe('done');
  });
});

describe('the next three things', () => {
  test('are water and food, then what costs nothing', () => {
    expect(getNextIds()).toEqual(['drinking-water', 'food-store', 'nearest-shelter']);
  });

  test('start with the supply that runs out first', () => {
    app.setQuantity('drinking-water', 10);
    expect(getNextIds().slice(0, 2)).toEqual(['food-store', 'drinking-water']);
  });

  test('cost nothing once water and food are at home', () => {
    app.toggleItem('drinking-water');
    app.toggleItem('food-store');
    expect(getNextIds().map((id) => app.findItem(id).isTask)).toEqual([true, true, true]);
  });
});

describe('the answers about the home', () => {
  const getItemIds = () => app.getChecklist().map(({ id }) => id);

  describe.each([
    [{ hasWell: true }, 'well-backup', 'power-cut', 'private-well'],
    [{ hasCar: true }, 'car-kit', 'crisis', 'winter-roads'],
    [{ hasCareAlarm: true }, 'care-alarm-plan', 'power-cut', 'care-alarms'],
    [{ hasPoweredAid: true }, 'powered-aid-plan', 'power-cut', 'medical-aids'],
    [{ hasChilledMedicine: true }, 'chilled-medicine-plan', 'power-cut', 'chilled-medicine'],
    [{ homeKind: 'house' }, 'main-water-valve', 'power-cut', 'house-without-power'],
  ])('%j', (answer, itemId, guideId, adviceId) => {
    test(`adds the item ${itemId}`, () => {
      expect(getItemIds()).not.toContain(itemId);
      app.setHousehold(answer);
      expect(getItemIds()).toContain(itemId);
    });

    test(`leads the advice with ${adviceId}`, () => {
      app.setHousehold(answer);
      expect(getGuideAdvice(guideId, app.getState().household)[0].adviceIds[0]).toBe(adviceId);
    });
  });

  test('give a flat its fuel limits instead of a wood stove', () => {
    app.setHousehold({ homeKind: 'flat' });
    const { hint } = app.findItem('backup-heater');
    expect(hint.en).toContain('at most 5 litres of LPG or 10 litres');
    expect(hint.en).not.toMatch(/wood|paraffin/);
  });
});
