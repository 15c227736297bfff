import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { sv } from 'date-fns/locale/sv';
import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { getSwedishOffsetMs, parseTimestamp } from '@/domain/time/timestamps';
import {
  formatAbsoluteTime,
  formatDate,
  formatDayAndTime,
  formatRelativeTime,
  formatTime,
  formatUpcomingTime,
} from '@/i18n/timeFormat';
import { getTranslator } from '@/i18n/translator';

import { START_TIME } from '../support/items';

test.each([
  '2027-07-01T09:05:00+02:00',
  '2027-07-01 9:05:00 +02:00',
  '2027-07-01T07:05:00.896Z',
  '2027-07-01T09:05:00+0200',
  ' 2027-07-01T09:05 ',
])('"%s" is 07:05 UTC', (text) => {
  expect(parseTimestamp(text)).toBe('2027-07-01T07:05:00.000Z');
});

test.each(['', 'i går', '2027-02-30T10:00:00Z', '2027-01-01T25:00:00Z'])(
  '"%s" is no time',
  (text) => {
    expect(parseTimestamp(text)).toBeNull();
  },
);

test("property: Sweden's offset agrees with the time zone database", () => {
  const formatter = new Intl.DateTimeFormat('en', {
    timeZone: 'Europe/Stockholm',
    timeZoneName: 'shortOffset',
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 2020, max: 2036 }),
      fc.constantFrom(2, 9),
      fc.nat(9 * 24),
      (year, month, hour) => {
        const time = Date.UTC(year, month, 24, hour);
        expect(formatter.format(time)).toContain(`GMT+${getSwedishOffsetMs(time) / HOUR_MS}`);
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  ['2027-01-11T23:30:00.000Z', '00:30'],
  ['2027-01-11T22:30:00.000Z', '11 Jan 23:30'],
  ['2026-12-24T14:00:00.000Z', '24 Dec 2026 15:00'],
])('%s is shown as "%s" on 12 January', (time, expected) => {
  expect(formatTime(time, START_TIME, 'en')).toBe(expected);
});

test('an age that spans the change to summer time is real elapsed time', () => {
  const now = Date.parse('2027-03-28T03:05:00+02:00');
  expect(
    formatRelativeTime(parseTimestamp('2027-03-28T01:55:00+01:00'), now, getTranslator('en')),
  ).toBe('10 min ago');
});

describe.each([
  ['sv', sv],
  ['en', enUS],
])('in language %s', (language, locale) => {
  test.each([
    ['d MMMM yyyy', formatDate],
    ['EEE d MMM HH:mm', formatDayAndTime],
    ['d MMM yyyy HH:mm (O)', formatAbsoluteTime],
    ['EEEE HH:mm', (time) => formatUpcomingTime(time, time - 2 * DAY_MS, language)],
  ])('property: "%s" agrees with the date-fns locale', (pattern, formatValue) => {
    fc.assert(
      fc.property(fc.noBias(fc.nat(365 * 24)), (hourCount) => {
        const time = START_TIME + hourCount * HOUR_MS;
        expect(formatValue(time, language)).toBe(format(time, pattern, { locale }));
      }),
      { numRuns: 150 },
    );
  });
});

test.each([
  [0, 'GMT+0'],
  [-330, 'GMT+5:30'],
  [210, 'GMT-3:30'],
])('a shared time with getTimezoneOffset()=%i is marked %s', (offsetMinutes, expected) => {
  const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
  const text = formatAbsoluteTime(START_TIME, 'en');
  offsetSpy.mockRestore();
  expect(text).toContain(`(${expected})`);
});
