import fc from 'fast-check';

import { SIGNALS } from '@/content/signals';
import { toCalendarDate, toLocalDate } from '@/domain/prepare/calendarDate';
import { DUE_SOON_DAYS, getItemsDueWithin, suggestCheckDate } from '@/domain/prepare/dueDates';
import { getNextSirenTestDate, getToneOffsets, isSirenTestUpcoming } from '@/domain/prepare/sirens';
import { DAY_MS } from '@/domain/time/durations';
import { selectDatedItems } from '@/redux/prepareSelectors';

import { launchPrepareApp } from './prepareApp';
import { installFakeClock, setClock } from '../../support/clock';

installFakeClock();

test('"Due soon" has what is due within 30 days, earliest first', async () => {
  const app = await launchPrepareApp();
  app.setDetails('food-store', { date: '2027-02-11' });
  app.setDetails('cash', { date: '2027-02-12' });
  app.setDetails('torch', { date: '2027-01-12' });
  app.setDetails('radio', { date: '2027-01-11' });

  const dueItems = getItemsDueWithin(
    selectDatedItems(app.getRootState()),
    '2027-01-12',
    DUE_SOON_DAYS,
  );
  expect(dueItems.map(({ item }) => item.id)).toEqual(['torch', 'food-store']);
});

test.each([
  ['no date', null, '2028-02-29'],
  ['a date ahead', '2027-10-01', null],
])('water ticked on 31 August with %s (%s) suggests %s', async (_name, date, expectedDate) => {
  setClock(Date.parse('2027-08-31T12:00:00Z'));
  const app = await launchPrepareApp();
  app.setDetails('drinking-water', { date });
  app.toggleItem('drinking-water');

  expect(suggestCheckDate(app.findItem('drinking-water'), app.getState())).toBe(expectedDate);
});

test('ticking water after its check date sets the next check', async () => {
  const app = await launchPrepareApp();
  app.setDetails('drinking-water', { date: '2027-01-01' });
  app.toggleItem('drinking-water');

  expect(app.getState().details['drinking-water'].date).toBe('2027-07-12');
});

describe('the next siren test', () => {
  test.each([
    ['2027-01-12T12:00:00+01:00', '2027-03-01'],
    ['2027-03-01T15:05:00+01:00', '2027-03-01'],
    ['2027-03-01T15:07:00+01:00', '2027-06-07'],
    ['2027-06-07T15:07:00+02:00', '2027-09-06'],
    ['2027-09-07T00:00:00+02:00', '2027-12-06'],
    ['2027-12-24T00:00:00+01:00', '2028-03-06'],
    ['2033-06-01T00:00:00+02:00', '2033-06-13'],
  ])('at %s is on %s', (time, expectedDate) => {
    expect(getNextSirenTestDate(Date.parse(time))).toBe(expectedDate);
  });

  test.each([
    ['2027-02-28T15:00:00+01:00', false],
    ['2027-03-01T02:00:00+01:00', false],
    ['2027-03-01T07:00:00+01:00', true],
    ['2027-03-01T15:05:00+01:00', true],
    ['2027-03-01T15:07:00+01:00', false],
  ])('at %s is announced on Home: %s', (time, expected) => {
    expect(isSirenTestUpcoming(Date.parse(time))).toBe(expected);
  });

  test('is always a Monday within the next 100 days', () => {
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2080, 0) }), (now) => {
        const date = getNextSirenTestDate(now);
        expect(toLocalDate(date).getDay()).toBe(1);
        expect(date >= toCalendarDate(now) && date <= toCalendarDate(now + 100 * DAY_MS)).toBe(
          true,
        );
      }),
    );
  });
});

test('the signals have 6, 3, 15 and 1 tones in their first two minutes', () => {
  expect(SIGNALS.map(({ pattern }) => getToneOffsets(pattern, 120).length)).toEqual([6, 3, 15, 1]);
});
