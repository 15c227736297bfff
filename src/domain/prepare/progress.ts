import type { ChecklistData, ChecklistItem, ChecklistState, Tick } from './checklist';
import { getStock, hasExpiredStock, isExpired } from './stock';

/** `recheck` is a tick for a smaller amount than the household needs now. */
export type ItemStatus = 'missing' | 'recheck' | 'expired' | 'done';

export interface Progress {
  doneCount: number;
  totalCount: number;
  percentage: number;
}

/** A bundle's tick covers its parts. The food item's tick stands for other food instead. */
export function getInheritedTick(
  { bundle, pack }: ChecklistItem,
  { ticks }: ChecklistData,
): Tick | undefined {
  return bundle && !pack ? ticks[bundle.id] : undefined;
}

function hasTick(item: ChecklistItem, data: ChecklistData): boolean {
  if (data.ticks[item.id] ?? getInheritedTick(item, data)) return true;
  return item.parts?.some((part) => data.ticks[part.id]) ?? false;
}

function isDone(item: ChecklistItem, state: ChecklistState): boolean {
  if (!hasTick(item, state)) return false;
  const stock = getStock(item, state);
  if (stock) return stock.held >= stock.required;
  return !isExpired(item.id, state) && (item.parts?.every((part) => isDone(part, state)) ?? true);
}

export function getItemStatus(item: ChecklistItem, state: ChecklistState): ItemStatus {
  const { id, amountKind, pack } = item;
  if (isDone(item, state)) return 'done';
  if (hasExpiredStock(item, state)) return 'expired';
  const isPlainTick = id in state.ticks && !(id in state.quantities);
  return isPlainTick && (amountKind ?? pack) ? 'recheck' : 'missing';
}

export function calculateProgress(
  items: readonly ChecklistItem[],
  state: ChecklistState,
): Progress {
  const totalCount = items.length;
  const doneCount = items.filter((item) => isDone(item, state)).length;
  // Rounded down, so that 100 means that nothing is left.
  const percentage = totalCount > 0 ? Math.floor((doneCount * 100) / totalCount) : 0;
  return { doneCount, totalCount, percentage };
}

export function hasBegunChecklist({ ticks, quantities, details }: ChecklistData): boolean {
  return [ticks, quantities, details].some((record) => Object.keys(record).length > 0);
}
