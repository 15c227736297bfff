import {
  type Amount,
  type AmountKind,
  calculateAmount,
  type NumberRange,
} from '@/domain/prepare/amounts';
import { type CalendarDate, toLocalDate } from '@/domain/prepare/calendarDate';
import type { DateKind } from '@/domain/prepare/checklist';
import {
  type Household,
  isHouseholdAssumed,
  meetsCondition,
  MEMBER_KINDS,
} from '@/domain/prepare/household';
import type { Plan, PlanField } from '@/domain/prepare/plan';
import type { QuantityUnit } from '@/domain/prepare/stock';
import { type Language, LANGUAGE_TAGS } from '@/domain/text/language';

import { formatDate } from '../timeFormat';
import type { Translator } from '../translator';

type Unit = QuantityUnit | Amount['memberKind'] | 'weeks' | 'kcal';

export function formatNumber(value: number, language: Language): string {
  // Home shows only small whole numbers, and so does not have to start `Intl`.
  if (Number.isInteger(value) && value < 1000) return String(value);
  return value.toLocaleString(LANGUAGE_TAGS[language], { maximumFractionDigits: 2 });
}

export function formatQuantity(quantity: number | NumberRange, unit: Unit, translator: Translator) {
  const { min, max } = typeof quantity === 'number' ? { min: quantity, max: quantity } : quantity;
  const value = [...new Set([min, max])]
    .map((bound) => formatNumber(bound, translator.language))
    .join('–');
  return translator.t(`prepare.units.${unit}`, { count: max, value });
}

/** "7 days for 4 people" */
export function formatMemberDays(dayCount: number, amount: Amount, translator: Translator): string {
  return translator.t('supplies.stock.daysFor', {
    days: formatQuantity(dayCount, 'days', translator),
    members: formatQuantity(amount.memberCount, amount.memberKind, translator),
  });
}

/** For a number without digit grouping, as it is typed. */
export function localizeDecimal(numberText: string, language: Language): string {
  return language === 'sv' ? numberText.replace('.', ',') : numberText;
}

function getAmountNote(kind: AmountKind, household: Household, { t }: Translator): string | null {
  if (kind === 'cash') return t('prepare.amountNotes.cash');
  const usesAdultRate = kind === 'water' && meetsCondition(household, 'childrenOrInfants');
  return usesAdultRate ? t('prepare.amountNotes.adultRate') : null;
}

/** `total` is "84–140 litres". `calculation` is "4 people × 7 days × 3–5 litres", or empty. */
export function describeAmount(kind: AmountKind, household: Household, translator: Translator) {
  const amount = calculateAmount(kind, household);
  const { total, unit, memberCount, memberKind, dayCount, weekCount, rate } = amount;
  if (unit === 'days') {
    return { total: formatMemberDays(household.days, amount, translator), calculation: '' };
  }
  const factors = [
    formatQuantity(memberCount, memberKind, translator),
    dayCount && formatQuantity(dayCount, 'days', translator),
    weekCount && formatQuantity(weekCount, 'weeks', translator),
    rate && formatQuantity(rate, unit, translator),
  ].filter(Boolean);
  const product = factors.length > 1 && factors.join(' × ');
  return {
    total: formatQuantity(total, unit, translator),
    calculation: [product, getAmountNote(kind, household, translator)].filter(Boolean).join('. '),
  };
}

/** "2 adults, 2 children, 1 pet · 7 days" */
export function describeHousehold(household: Household, translator: Translator): string {
  const members = MEMBER_KINDS.filter((kind) => household[kind] > 0).map((kind) =>
    formatQuantity(household[kind], kind, translator),
  );
  return `${members.join(', ')} · ${formatQuantity(household.days, 'days', translator)}`;
}

/** Like `describeHousehold`, but says so while one adult is only assumed. */
export function describeAmountBasis(household: Household, translator: Translator): string {
  return isHouseholdAssumed(household)
    ? translator.t('prepare.household.assumed')
    : describeHousehold(household, translator);
}

export function formatCalendarDate(date: CalendarDate, language: Language): string {
  return formatDate(toLocalDate(date), language);
}

/** "Best before 8 July 2027", marked when `date` is before `today`. */
export function describeDueDate(
  { date, dateKind }: { date: CalendarDate; dateKind: DateKind },
  today: CalendarDate,
  { t, language }: Translator,
): string {
  const dateText = `${t(`prepare.dates.kinds.${dateKind}`)} ${formatCalendarDate(date, language)}`;
  return date < today ? t('prepare.dates.overdue', { dateText }) : dateText;
}

export function formatPlanValue(plan: Plan, field: PlanField, language: Language): string {
  const value = plan[field];
  if (field !== 'radioFrequency' || !value) return value;
  return `${localizeDecimal(value, language)} MHz`;
}
