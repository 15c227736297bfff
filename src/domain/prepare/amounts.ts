import { countPeople, type Household, type MemberKind } from './household';

export const AMOUNT_KINDS = [
  'water',
  'food',
  'infantFood',
  'nappies',
  'petFood',
  'cash',
  'perPerson',
] as const;
export type AmountKind = (typeof AMOUNT_KINDS)[number];

export interface NumberRange {
  min: number;
  max: number;
}

const DAILY_WATER_LITRES: NumberRange = { min: 3, max: 5 };
const WEEKLY_CASH_SEK: NumberRange = { min: 1000, max: 1000 };
export const DAYS_PER_WEEK = 7;

/** The factors of an amount: members × days or weeks × `rate`. An absent factor is 1. */
interface AmountFactors {
  /** An amount in `days` is stored as members × days. */
  unit: 'litres' | 'days' | 'kronor' | 'sets';
  memberKind: MemberKind | 'people';
  memberCount: number;
  dayCount?: number;
  weekCount?: number;
  rate?: NumberRange;
}

export interface Amount extends AmountFactors {
  total: NumberRange;
}

function getFactors(kind: AmountKind, household: Household): AmountFactors {
  const { adults, children, infants, pets, days: dayCount } = household;
  const everyone = { memberKind: 'people', memberCount: countPeople(household) } as const;
  switch (kind) {
    case 'water':
      return { unit: 'litres', ...everyone, dayCount, rate: DAILY_WATER_LITRES };
    case 'food':
      return { unit: 'days', memberKind: 'people', memberCount: adults + children, dayCount };
    case 'infantFood':
      return { unit: 'days', memberKind: 'infants', memberCount: infants, dayCount };
    case 'nappies':
      return { unit: 'days', memberKind: 'infants', memberCount: infants, dayCount };
    case 'petFood':
      return { unit: 'days', memberKind: 'pets', memberCount: pets, dayCount };
    case 'cash': {
      const weekCount = Math.ceil(dayCount / DAYS_PER_WEEK);
      return {
        unit: 'kronor',
        memberKind: 'adults',
        memberCount: adults,
        weekCount,
        rate: WEEKLY_CASH_SEK,
      };
    }
    case 'perPerson':
      return { unit: 'sets', ...everyone };
  }
}

export function calculateAmount(kind: AmountKind, household: Household): Amount {
  const factors = getFactors(kind, household);
  const { memberCount, dayCount = 1, weekCount = 1, rate = { min: 1, max: 1 } } = factors;
  const multiplier = memberCount * dayCount * weekCount;
  return { ...factors, total: { min: multiplier * rate.min, max: multiplier * rate.max } };
}
