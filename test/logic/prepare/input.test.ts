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

  test.each([
    ['BF 2028-03', '2028-03-31'],
    ['Bäst före 2028-03-05', '2028-03-05'],
    ['EXP 03/2028', '2028-03-31'],
    ['B.F.05.03.2028', '2028-03-05'],
    ['BÄST FÖRE UTGÅNGEN AV: mars 2028', '2028-03-31'],
    ['Best before end MAR2028', '2028-03-31'],
    ['Utg.dat. 03-2028', '2028-03-31'],
    ['BF20280305', '2028-03-05'],
  ])('the pack date "%s" is %s', (text, expectedDate) => {
    expect(parseDateInput(text)).toBe(expectedDate);
  });

  test.each([
    'Packad 2027-01-05',
    'LOT 2028-03',
    '2027-02-29',
    '2027-13-01',
    '2027-07-00',
    '27-07-08',
    '8/7',
    '2027',
    'soon',
    '',
  ])('"%s" is refused', (text) => {
    expect(parseDateInput(text)).toBeNull();
  });
});

describe('typed amounts', () => {
  const LITRES = { unit: 'litres', scale: 1 };
  const KRONOR = { unit: 'kronor', scale: 1 };
  const DAYS_FOR_FOUR = { unit: 'days', scale: 4 };
  const TINS = { unit: 'tins', scale: 1, pack: { grams: 400 } };
  const getSchema = (measure) => createItemSchema(t, '2027-01-12', measure).shape.quantity;

  test.each([
    ['40', 40, LITRES],
    ['40,5', 40.5, LITRES],
    ['40.5', 40.5, LITRES],
    ['40 l', 40, LITRES],
    [' ca 40 LITER ', 40, LITRES],
    ['6 x 1,5L', 9, LITRES],
    ['', 0, LITRES],
    ['1 500 kr', 1500, KRONOR],
    ['SEK 1,500', 1500, KRONOR],
    ['1.500:-', 1500, KRONOR],
    ['2,5 dygn', 10, DAYS_FOR_FOUR],
    ['1 week', 28, DAYS_FOR_FOUR],
    ['3 burkar', 3, TINS],
    ['1,2 kg', 3, TINS],
  ])('"%s" is stored as %d', (text, expectedQuantity, measure) => {
    expect(getSchema(measure).parse(text)).toBe(expectedQuantity);
  });

  test.each(['-4', '40 kg', '4 0', '30-40', '1,500', '1e3', 'lots'])(
    '"%s" is refused as litres, with the cause',
    (text) => {
      expect(getFirstError(getSchema(LITRES), text)).toMatch(/amount \(litres\) as a number/);
    },
  );

  test('an amount past the limit is refused with the limit', () => {
    expect(getFirstError(getSchema(LITRES), '1000000')).toBe('You can enter at most 999999.');
  });
});

describe('P4 frequencies', () => {
  test.each(['102.5', '102,5', ' FM 102,50 MHz ', 'P4 102,5'])('"%s" is 102.5', (text) => {
    expect(parseRadioFrequency(text)).toBe('102.5');
  });

  test.each(['1025', '87.4', '108.1', '1e2', 'P4'])('"%s" is refused', (text) => {
    expect(parseRadioFrequency(text)).toBeNull();
  });
});

describe('phone numbers', () => {
  test.each([
    ['070-174 06 05', 'tel:0701740605'],
    ['+46 070-123 45 67', 'tel:+46701234567'],
    ['(+46) (0)70 123 45 67', 'tel:+46701234567'],
    ['0046 (070) 123 45 67', 'tel:0046701234567'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['+39 06 1234567', 'tel:+39061234567'],
    ['08-123 45 67 (2)', 'tel:081234567'],
    ['(08) 123 45 67', 'tel:081234567'],
    ['018/12 34 56', 'tel:018123456'],
    ['+46 18/12 34 56', 'tel:+4618123456'],
    ['+46 (0)70 174 06 05', 'tel:+46701740605'],
    ['\u202a+46 70\u2011174\u00a006 05\u202c', 'tel:+46701740605'],
  ])('%j dials %s', (text, expectedUrl) => {
    expect(toPhoneUrl(parsePhoneNumber(text))).toBe(expectedUrl);
  });

  test.each(['', '12', 'ask Mum', '112/11313', '018-12 34 56/57', '070-174 06 05 070-174 06 06'])(
    '"%s" is refused with the cause',
    (phoneNumber) => {
      expect(getFirstError(createContactSchema(t), { name: 'Mum', phoneNumber })).toMatch(
        /one phone number/,
      );
    },
  );
});

describe('length limits', () => {
  const item = { title: 'Rope', quantity: '', note: '', date: '', dateKind: 'checkBy' };
  const itemSchema = createItemSchema(t, '2027-01-12', null);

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
