export const MEMBER_KINDS = ['adults', 'children', 'infants', 'pets'] as const;
export type MemberKind = (typeof MEMBER_KINDS)[number];
export type HouseholdCount = MemberKind | 'days';

export interface Household extends Record<HouseholdCount, number> {
  hasRegularMedicine: boolean;
}

const MAX_MEMBERS_PER_KIND = 20;

/** Each minimum is also the default. The official advice is at least one week. */
export const HOUSEHOLD_RANGES: Record<HouseholdCount, { min: number; max: number }> = {
  adults: { min: 1, max: MAX_MEMBERS_PER_KIND },
  children: { min: 0, max: MAX_MEMBERS_PER_KIND },
  infants: { min: 0, max: MAX_MEMBERS_PER_KIND },
  pets: { min: 0, max: MAX_MEMBERS_PER_KIND },
  days: { min: 7, max: 30 },
};

export type HouseholdCondition = 'childrenOrInfants' | 'infants' | 'pets' | 'regularMedicine';

export function meetsCondition(household: Household, condition: HouseholdCondition): boolean {
  if (condition === 'regularMedicine') return household.hasRegularMedicine;
  if (condition === 'childrenOrInfants') return household.children + household.infants > 0;
  return household[condition] > 0;
}

export function countPeople({ adults, children, infants }: Household): number {
  return adults + children + infants;
}
