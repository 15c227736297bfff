import { format } from 'date-fns/format';
import { sv } from 'date-fns/locale/sv';
import fc from 'fast-check';

import {
  createContactSchema,
  createItemSchema,
  createPlanFieldSchema,
} from '@/components/prepare/formSchemas';
import { toCalendarDate } from '@/domain/prepare/calendarDate';
import { parseDateInput } from '@/domain/prepare/dateInput';
import { parsePhoneNumber, parseRadioFrequency } from '@/domain/prepare/plan';
import { toPhoneUrl } from '@/domain/text/phoneUrl';
import { getTranslator } from '@/i18n/translator';

const { t } = getTranslator('en');
const getFirstError = (schema, values) => schema.safeParse(values).error?.issues[0].message;

describe('typed dates', () => {
  test('every common spelling gives the same date', () => {
    const patterns = [
      'yyyy-MM-dd',
      "'den' d MMMM yyyy",
      "'the' do 'of' MMMM yyyy",
      'yyyyMMdd',
      ' yyyy/M/d ',
      'd/M yyyy',
      'dd.MM.yyyy',
      'ddMMyyyy',
      'd MMMM yyyy',
      'do MMM yyyy',
      'MMMM d, yyyy',
    ];
    fc.assert(
      fc.property(
        fc.date({ min: new Date(2020, 0), max: new Date(2099, 0), noInvalidDate: true }),
        fc.constantFrom(sv, undefined),
        (date, locale) => {
          for (const pattern of patterns) {
            const text = format(date, pattern, { locale }).toUpperCase();
            expect([text, parseDateInput(text)]).toEqual([text, toCalendarDate(date)]);
          }
        },
      ),
    );
  });

  test.each(['02/2028', '2028-02', 'feb 2028'])('the month "%s" means its last day', (text) => {
    expect(parseDateInput(text)).toBe('2028-02-29');
  });

  test.each(['2027-02-29', '2027-13-01', '2027-07-00', '27-07-08', '8/7', '2027', 'soon', ''])(
    '"%s" is refused',
    (text) => {
      expect(parseDateInput(text)).toBeNull();
    },
  );
});

describe('P4 frequencies', () => {
  test.each(['102.5', '102,5', ' FM 102,50 MHz '])('"%s" is 102.5', (text) => {
    expect(parseRadioFrequency(text)).toBe('102.5');
  });

  test.each(['1025', '87.4', '108.1', '1e2', 'P4'])('"%s" is refused', (text) => {
    expect(parseRadioFrequency(text)).toBeNull();
  });
});

describe('phone numbers', () => {
  test.each([
    ['070-174 06 05', 'tel:0701740605'],
    ['+46 (0)70 174 06 05', 'tel:+46701740605'],
    ['\u202a+46 70\u2011174\u00a006 05\u202c', 'tel:+46701740605'],
  ])('%j dials %s', (text, expectedUrl) => {
    expect(toPhoneUrl(parsePhoneNumber(text))).toBe(expectedUrl);
  });

  test.each(['', '12', 'ask Mum', '070-174 06 05 070-174 06 06'])(
    '"%s" is refused with the cause',
    (phoneNumber) => {
      expect(getFirstError(createContactSchema(t), { name: 'Mum', phoneNumber })).toMatch(
        /one phone number/,
      );
    },
  );
});

describe('length limits', () => {
  const item = { title: 'Rope', note: '', date: '', dateKind: 'checkBy' };
  const itemSchema = createItemSchema(t, '2027-01-12');

  test.each([
    ['title', 200, itemSchema, item],
    ['note', 2000, itemSchema, item],
    ['name', 200, createContactSchema(t), { phoneNumber: '112' }],
    ['value', 200, createPlanFieldSchema('meetingPlace', t), {}],
    ['value', 2000, createPlanFieldSchema('notes', t), {}],
  ])('%s takes %i characters and no more', (field, limit, schema, values) => {
    const getError = (length) => getFirstError(schema, { ...values, [field]: 'x'.repeat(length) });
    expect(getError(limit)).toBeUndefined();
    expect(getError(limit + 1)).toBe(`Use at most ${limit} characters.`);
  });
});
