import fc from 'fast-check';

import { FOOD_STORE_LINES } from '@/content/checklists/foodStore';
import { includeParts } from '@/domain/prepare/checklist';
import { getMissingParts } from '@/domain/prepare/shortfall';
import { sortSupplyNeeds } from '@/domain/prepare/supplyDays';
import { resetUserData } from '@/redux/rootReducer';
import { clearTicks, updatePlan } from '@/redux/slices/prepareSlice';

import { FAMILY, householdArbitrary, launchPrepareApp } from './prepareApp';
import { installFakeClock, setClock } from '../../support/clock';

const PAST_DATE = { date: '2026-06-01' };
const packCountsArbitrary = fc.dictionary(
  fc.constantFrom(...FOOD_STORE_LINES.map(({ id }) => id)),
  fc.integer({ min: 1, max: 60 }),
);

installFakeClock();

let app;
beforeEach(async () => {
  app = await launchPrepareApp();
  app.setHousehold(FAMILY);
});

function setUpHousehold(household, packCounts) {
  app.dispatchAction(resetUserData());
  app.setHousehold(household);
  for (const [id, packCount] of Object.entries(packCounts)) app.setQuantity(id, packCount);
}

describe('a typed amount', () => {
  beforeEach(() => app.setQuantity('drinking-water', 40));

  test('is shown against the need', () => {
    expect(app.getStockText('drinking-water')).toBe('40 of 84 litres');
  });

  test('gives whole days', () => {
    expect(app.getSupplyDays()).toEqual({ water: 3, food: 0 });
  });

  test('puts the shorter supply first', () => {
    expect(sortSupplyNeeds(app.getSupplyDays())).toEqual(['food', 'water']);
  });

  test.each([
    [83.5, 'missing'],
    [84, 'done'],
  ])('of %d litres makes the item %s', (quantity, expectedStatus) => {
    app.setQuantity('drinking-water', quantity);
    expect(app.getItemStatus('drinking-water')).toBe(expectedStatus);
  });

  test('ticks the item when the need falls to it', () => {
    app.setHousehold({ adults: 1, children: 0 });
    expect(app.getItemStatus('drinking-water')).toBe('done');
  });

  test('is raised to the minimum by a tick, and returns when that is removed', () => {
    app.toggleItem('drinking-water');
    expect(app.getStockText('drinking-water')).toBe('84 of 84 litres');
    app.toggleItem('drinking-water');
    expect(app.getStockText('drinking-water')).toBe('40 of 84 litres');
  });
});

test('a tap changes whether any item is done, whatever the household has', () => {
  fc.assert(
    fc.property(
      householdArbitrary,
      packCountsArbitrary,
      fc.array(fc.nat()),
      (household, packCounts, indexes) => {
        setUpHousehold(household, packCounts);
        const items = includeParts(app.getChecklist());
        for (const id of [
          'food-store',
          ...indexes.map((index) => items[index % items.length].id),
        ]) {
          if (indexes.length % 2) app.setDetails(id, PAST_DATE);
          const wasDone = app.getItemStatus(id) === 'done';
          app.toggleItem(id);
          expect([id, app.getItemStatus(id) === 'done']).toEqual([id, !wasDone]);
        }
      },
    ),
  );
});

describe('a reset', () => {
  beforeEach(() => {
    app.setQuantity('drinking-water', 100);
    for (const { id } of FOOD_STORE_LINES) app.setQuantity(id, 12);
    app.dispatchAction(updatePlan({ meetingPlace: 'The oak' }));
    app.dispatchAction(clearTicks(includeParts(app.getChecklist('crisis')).map(({ id }) => id)));
  });

  test('leaves the guide at zero', () => {
    expect(app.getProgress('crisis').doneCount).toBe(0);
  });

  test('keeps typed amounts, which are not bought again', () => {
    expect(app.getSupplyDays().water).toBe(8);
    expect(app.getShoppingList()).not.toContain('Drinking water');
  });
});

describe('the food store', () => {
  test('weighs 6.65 kg for one person and one week', () => {
    expect(FOOD_STORE_LINES.reduce((sum, { pack }) => sum + pack.weeklyGrams, 0)).toBe(6650);
  });

  test('is scaled to whole packs', () => {
    expect(app.getStockText('food-meat-and-fish')).toBe('12 tins of about 400\u00a0g');
  });

  test('adds other food to its lines', () => {
    app.setQuantity('food-rice-and-pasta', 5);
    app.setQuantity('food-store', 8);
    expect(app.getStockText('food-store')).toBe('3 of 7 days');
  });

  test('does not take oil for a week of meals', () => {
    app.setQuantity('food-oil', 50);
    expect(app.getSupplyDays().food).toBe(1);
  });

  test('lasts no longer than an infant’s food', () => {
    app.setHousehold({ infants: 1 });
    app.toggleItem('food-store');
    app.setQuantity('infant-food', 2);
    expect(app.getSupplyDays().food).toBe(2);
  });

  test('is complete after buying what the shopping list asks for', () => {
    fc.assert(
      fc.property(
        householdArbitrary,
        packCountsArbitrary,
        fc.nat(40),
        (household, packCounts, otherRations) => {
          setUpHousehold(household, { ...packCounts, 'food-store': otherRations });
          for (const { part, packCount } of getMissingParts(
            app.findItem('food-store'),
            app.getState(),
          )) {
            app.setQuantity(part.id, (packCounts[part.id] ?? 0) + packCount);
          }
          expect(app.getItemStatus('food-store')).toBe('done');
        },
      ),
    );
  });

  test('asks for less of the other lines when one has a surplus', () => {
    app.setQuantity('food-rice-and-pasta', 30);
    expect(app.getShoppingList()).toContain('Tinned meat and fish: 2 tins');
  });
});

describe('a bundle', () => {
  const PART_IDS = ['toilet-bags', 'toilet-bucket', 'toilet-litter'];

  test('counts as one item, when its last part is ticked', () => {
    const doneCounts = PART_IDS.map((id) => {
      app.toggleItem(id);
      return app.getProgress().doneCount;
    });
    expect(doneCounts).toEqual([0, 0, 1]);
  });

  test('that was ticked whole keeps its other parts when one is unticked', () => {
    app.toggleItem('emergency-toilet');
    app.toggleItem('toilet-bucket');
    expect(PART_IDS.map(app.getItemStatus)).toEqual(['done', 'missing', 'done']);
  });

  test('puts only its missing parts on the shopping list', () => {
    app.toggleItem('emergency-toilet');
    app.setDetails('toilet-bucket', PAST_DATE);
    expect(app.getShoppingList()).toContain(
      '- Emergency toilet\n  - Bucket with a lid (past its date)\n\n',
    );
  });
});

describe('food that is past its date', () => {
  beforeEach(() => {
    app.toggleItem('food-store');
    app.setDetails('food-store', { ...PAST_DATE, note: 'Cellar' });
  });

  test('stops counting', () => {
    expect([app.getSupplyDays().food, app.getProgress().doneCount]).toEqual([0, 0]);
  });

  test('goes on the shopping list', () => {
    expect(app.getShoppingList()).toContain('no fridge: 7 days for 4 people (past its date)');
  });

  test.each([
    ['stillFine', 7, '2027-02-12'],
    ['replaced', 7, null],
    ['usedUp', 0, null],
  ])('and %s lasts %i days, with the date %s', (outcome, expectedDays, date) => {
    app.resolveExpiry('food-store', outcome);
    expect(app.getSupplyDays().food).toBe(expectedDays);
    expect(app.getState().details['food-store']).toMatchObject({ date, note: 'Cellar' });
  });

  test('and used up leaves the food lines as they are', () => {
    app.toggleItem('food-soup');
    app.resolveExpiry('food-store', 'usedUp');
    expect(app.getItemStatus('food-soup')).toBe('done');
  });
});

test('an item still counts on its date', () => {
  app.toggleItem('food-store');
  app.setDetails('food-store', { date: '2027-01-12' });
  expect(app.getItemStatus('food-store')).toBe('done');
});

test('an expired line is on the shopping list even when the rest is enough', () => {
  app.toggleItem('food-store');
  app.setDetails('food-soup', PAST_DATE);
  expect(app.getShoppingList()).toContain('no fridge\n  - Tinned soup (past its date)\n-');
});

test.each(['stillFine', 'replaced'])('a water check that ends in %s sets the next', (outcome) => {
  app.setQuantity('drinking-water', 40);
  app.setDetails('drinking-water', { date: '2027-07-12' });
  setClock(Date.parse('2027-07-20T12:00:00Z'));
  app.resolveExpiry('drinking-water', outcome);

  expect(app.getState().details['drinking-water'].date).toBe('2028-01-20');
  expect(app.getStockText('drinking-water')).toBe('40 of 84 litres');
});

test.each([
  ['meetingPlace', 'meeting-place'],
  ['radioFrequency', 'radio-frequency'],
])('the plan’s %s ticks %s for as long as it is filled in', (field, itemId) => {
  app.dispatchAction(updatePlan({ [field]: '102.5' }));
  expect(app.getItemStatus(itemId)).toBe('done');
  app.dispatchAction(updatePlan({ [field]: '' }));
  expect(app.getItemStatus(itemId)).toBe('missing');
});
