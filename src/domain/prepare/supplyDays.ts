import { type Amount, calculateAmount } from './amounts';
import type { ChecklistItem, ChecklistState } from './checklist';
import { getMissingItems } from './shortfall';
import { getStock } from './stock';

const SUPPLY_NEEDS = ['water', 'food'] as const;
export type SupplyNeed = (typeof SUPPLY_NEEDS)[number];

const NEXT_ITEM_COUNT = 3;

/** An item whose amount decides how long the household can manage. */
export interface Supply {
  item: ChecklistItem;
  amount: Amount;
  held: number;
  /** Not rounded. */
  dayCount: number;
}

/** The one that runs out first comes first. */
export function getSupplies(items: readonly ChecklistItem[], state: ChecklistState): Supply[] {
  const { household } = state;
  return items
    .flatMap((item) => {
      if (!item.amountKind || !SUPPLY_NEEDS.some((need) => need === item.need)) return [];
      const amount = calculateAmount(item.amountKind, household);
      const held = getStock(item, state)?.held ?? 0;
      return { item, amount, held, dayCount: (held * household.days) / amount.total.min };
    })
    .sort((a, b) => a.dayCount - b.dayCount);
}

/** The whole days until the first supply of each need runs out. */
export function countSupplyDays(
  items: readonly ChecklistItem[],
  state: ChecklistState,
): Record<SupplyNeed, number> {
  const supplies = getSupplies(items, state);
  const countDays = (need: SupplyNeed) =>
    Math.floor(supplies.find(({ item }) => item.need === need)?.dayCount ?? 0);
  return { water: countDays('water'), food: countDays('food') };
}

/** The shorter first. */
export function sortSupplyNeeds(dayCounts: Record<SupplyNeed, number>): SupplyNeed[] {
  return [...SUPPLY_NEEDS].sort((a, b) => dayCounts[a] - dayCounts[b]);
}

/** What adds most to the days comes first, then what costs nothing, then the rest. */
export function getNextItems(
  items: readonly ChecklistItem[],
  state: ChecklistState,
): ChecklistItem[] {
  const missingItems = getMissingItems(items, state);
  const essentials = missingItems.filter((item) => item.isEssential);
  const rankedItems = new Set([
    ...getSupplies(missingItems, state).map(({ item }) => item),
    ...[...essentials, ...missingItems].filter((item) => item.isTask),
    ...essentials,
    ...missingItems.slice(0, NEXT_ITEM_COUNT),
  ]);
  return [...rankedItems].slice(0, NEXT_ITEM_COUNT);
}
