// Each action on an item, as the changes that it makes to the stored records.
import { addCalendarMonths } from './calendarDate';
import {
  type ChecklistData,
  type ChecklistItem,
  type ChecklistState,
  EMPTY_DETAILS,
  includeParts,
  type ItemDetails,
  type Tick,
} from './checklist';
import { getInheritedTick, getItemStatus } from './progress';
import { getTickQuantity, isExpired } from './stock';
import { toTimestamp } from '../time/timestamps';

/** An omitted field stays as it is, and null removes it. */
export interface ItemEdit {
  itemId: string;
  tick?: Tick | null;
  quantity?: number | null;
  details?: ItemDetails | null;
}

export const EXPIRY_OUTCOMES = ['stillFine', 'replaced', 'usedUp'] as const;
export type ExpiryOutcome = (typeof EXPIRY_OUTCOMES)[number];

/** How long "still fine" lasts for an item without a check interval. */
const POSTPONEMENT_MONTHS = 1;

export function createTick(quantity: number | null, now: number): Tick {
  return { checkedAt: toTimestamp(now), quantity };
}

/** The edit that puts the item back as it is in `data`. */
export function captureItem(itemId: string, data: ChecklistData): ItemEdit {
  return {
    itemId,
    tick: data.ticks[itemId] ?? null,
    quantity: data.quantities[itemId] ?? null,
    details: data.details[itemId] ?? null,
  };
}

/** Sets a check `monthCount` months from today, or no date without `monthCount`. Keeps the note. */
function renewDate(itemId: string, state: ChecklistState, monthCount?: number): ItemEdit {
  const date = monthCount ? addCalendarMonths(state.today, monthCount) : null;
  return { itemId, details: { ...EMPTY_DETAILS, note: state.details[itemId]?.note ?? '', date } };
}

function removeTick(item: ChecklistItem, state: ChecklistState): ItemEdit[] {
  const edits = includeParts([item]).map(({ id }): ItemEdit => ({ itemId: id, tick: null }));
  const tick = getInheritedTick(item, state);
  if (!tick || !item.bundle) return edits;
  // The bundle's tick moves to the other parts.
  const partEdits = item.bundle.partIds.map((itemId) => ({ itemId, tick }));
  return [{ itemId: item.bundle.id, tick: null }, ...partEdits, ...edits];
}

/** Ticking what is past its date means that it was replaced. A food line keeps its own date. */
function addTick(item: ChecklistItem, state: ChecklistState, now: number): ItemEdit[] {
  const coveredItems = item.amountKind ? [item] : includeParts([item]);
  return [
    { itemId: item.id, tick: createTick(getTickQuantity(item, state), now) },
    ...coveredItems
      .filter(({ id }) => isExpired(id, state))
      .map(({ id, checkIntervalMonths }) => renewDate(id, state, checkIntervalMonths)),
  ];
}

export function toggleTick(item: ChecklistItem, state: ChecklistState, now: number): ItemEdit[] {
  return getItemStatus(item, state) === 'done'
    ? removeTick(item, state)
    : addTick(item, state, now);
}

/** The tick stands for `quantity`, so the item is done whenever that meets the need. */
export function recordQuantity(itemId: string, quantity: number, now: number): ItemEdit {
  return quantity > 0
    ? { itemId, quantity, tick: createTick(quantity, now) }
    : { itemId, quantity: null, tick: null };
}

export function resolveExpiry(
  item: ChecklistItem,
  outcome: ExpiryOutcome,
  state: ChecklistState,
  now: number,
): ItemEdit[] {
  const { id, checkIntervalMonths } = item;
  if (outcome === 'usedUp') {
    // The food item's date is that of its other food, so its lines stay.
    const tickEdits = item.amountKind ? [{ itemId: id, tick: null }] : removeTick(item, state);
    return [...tickEdits, { ...renewDate(id, state), quantity: null }];
  }
  const postponementMonths = outcome === 'stillFine' ? POSTPONEMENT_MONTHS : undefined;
  const tick =
    state.ticks[id] ?? createTick(state.quantities[id] ?? getTickQuantity(item, state), now);
  return [{ ...renewDate(id, state, checkIntervalMonths ?? postponementMonths), tick }];
}
