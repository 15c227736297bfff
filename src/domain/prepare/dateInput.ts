import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { type CalendarDate, isCalendarDate, toCalendarDate, toLocalDate } from './calendarDate';
import { toSearchKey } from '../text/normalization';

const MONTH_NAMES = [
  ['januari', 'january'],
  ['februari', 'february'],
  ['mars', 'march'],
  ['april'],
  ['maj', 'may'],
  ['juni', 'june'],
  ['juli', 'july'],
  ['augusti'],
  ['september'],
  ['oktober', 'october'],
  ['november'],
  ['december'],
];

/** The words that packs print beside a date, without accents, and the fillers in a spoken date. */
const LABEL_PATTERN =
  /\b(?:b|f|bf|bfd|bbe?|bbd|mhd|bast|fore|utgangen|av|utg|utgangsdatum|dat|datum|sista|forbrukningsdag|anvands?|senast|hallbar|till|best|before|end|exp|expiry|expires|date|use|by|den|the|of)\b/g;

const PART_PATTERNS = { year: '(20\\d\\d)', month: '(\\d\\d?|[a-z]{3,})', day: '(\\d\\d?)' };

// Two-digit years are refused: Swedish packaging prints both 27-07-08 and 08-07-27.
const DATE_FORMATS = [
  { order: 'ymd', pattern: `${PART_PATTERNS.year} ${PART_PATTERNS.month} ${PART_PATTERNS.day}` },
  { order: 'dmy', pattern: `${PART_PATTERNS.day} ${PART_PATTERNS.month} ${PART_PATTERNS.year}` },
  { order: 'mdy', pattern: `([a-z]{3,}) ${PART_PATTERNS.day} ${PART_PATTERNS.year}` },
  { order: 'ymd', pattern: `${PART_PATTERNS.year}(\\d\\d)(\\d\\d)` },
  { order: 'dmy', pattern: `(\\d\\d)(\\d\\d)${PART_PATTERNS.year}` },
  { order: 'ym', pattern: `${PART_PATTERNS.year} ${PART_PATTERNS.month}` },
  { order: 'my', pattern: `${PART_PATTERNS.month} ${PART_PATTERNS.year}` },
];

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

/** A month without a day, as printed on tins, means its last day. */
function buildDate(year: string, month: string, day: string | undefined): CalendarDate | null {
  const date = [year, parseMonth(month), day ?? 1]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  if (!isCalendarDate(date)) return null;
  return day ? date : toCalendarDate(lastDayOfMonth(toLocalDate(date)));
}

/** Parses a typed date in Swedish or British order, such as "8 juli 2027" or "BF 2028-03". */
export function parseDateInput(text: string): CalendarDate | null {
  const normalizedText = toSearchKey(text)
    .replace(/(\d)(?:st|nd|rd|th|:[ae])\b/, '$1')
    .replace(/\d+/g, ' $& ')
    .replace(LABEL_PATTERN, '')
    .match(/\d+|[a-z]+/g)
    ?.join(' ');

  for (const { order, pattern } of DATE_FORMATS) {
    const parts = normalizedText?.match(`^${pattern}$`)?.slice(1) ?? [];
    const [year, month, day] = ['y', 'm', 'd'].map((key) => parts[order.indexOf(key)]);
    const date = year && month && buildDate(year, month, day);
    if (date) return date;
  }
  return null;
}
