export const MEMBER_KINDS = ['adults', 'children', 'infants', 'pets'] as const;
export type MemberKind = (typeof MEMBER_KINDS)[number];
export type HouseholdCount = MemberKind | 'days';

export const HOME_KINDS = ['flat', 'house'] as const;
export type HomeKind = (typeof HOME_KINDS)[number];

export const HOME_FLAGS = ['hasWell', 'hasCar'] as const;
export const CARE_FLAGS = [
  'hasRegularMedicine',
  'hasChilledMedicine',
  'hasCareAlarm',
  'hasPoweredAid',
] as const;
export type HouseholdFlag = (typeof HOME_FLAGS | typeof CARE_FLAGS)[number];

export interface Household extends Record<HouseholdCount, number>, Record<HouseholdFlag, boolean> {
  homeKind: HomeKind | null;
  /** True once the user has confirmed who lives there. */
  isConfirmed: boolean;
}

const MAX_MEMBERS_PER_KIND = 20;

/** The official advice is at least one week. */
export const HOUSEHOLD_RANGES: Record<HouseholdCount, { min: number; max: number }> = {
  adults: { min: 1, max: MAX_MEMBERS_PER_KIND },
  children: { min: 0, max: MAX_MEMBERS_PER_KIND },
  infants: { min: 0, max: MAX_MEMBERS_PER_KIND },
  pets: { min: 0, max: MAX_MEMBERS_PER_KIND },
  days: { min: 7, max: 30 },
};

export const DEFAULT_HOUSEHOLD: Household = {
  adults: 1,
  children: 0,
  infants: 0,
  pets: 0,
  days: HOUSEHOLD_RANGES.days.min,
  homeKind: null,
  hasWell: false,
  hasCar: false,
  hasRegularMedicine: false,
  hasChilledMedicine: false,
  hasCareAlarm: false,
  hasPoweredAid: false,
  isConfirmed: false,
};

export type HouseholdCondition =
  'childrenOrInfants' | 'infants' | 'pets' | HomeKind | HouseholdFlag;

export function meetsCondition(household: Household, condition: HouseholdCondition): boolean {
  if (condition === 'flat' || condition === 'house') return household.homeKind === condition;
  if (condition === 'childrenOrInfants') return household.children + household.infants > 0;
  return Boolean(household[condition]);
}

export function countPeople({ adults, children, infants }: Household): number {
  return adults + children + infants;
}

/** True while the amounts are for one adult only because nobody has said otherwise. */
export function isHouseholdAssumed(household: Household): boolean {
  return !household.isConfirmed && countPeople(household) === 1;
}
