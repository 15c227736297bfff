import { type AmountKind, calculateAmount } from './amounts';
import type { CalendarDate } from './calendarDate';
import { type Household, type HouseholdCondition, meetsCondition } from './household';
import { createUntranslatedText, type LocalizedText } from './localizedText';
import { type Timestamp, toTimestamp } from '../time/timestamps';

export const GUIDE_IDS = ['crisis', 'power-cut', 'heightened-alert'] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

export type Need =
  | 'water'
  | 'food'
  | 'health'
  | 'hygiene'
  | 'money'
  | 'pets'
  | 'planning'
  | 'warmth'
  | 'light'
  | 'communication'
  | 'safety'
  | 'knowledge'
  | 'bag'
  | 'documents'
  | 'own';

export interface ChecklistItem {
  /** Stored progress refers to it, so it is never changed or reused. */
  id: string;
  guideId: GuideId;
  need: Need;
  title: LocalizedText;
  /** Why or how. Own items have none. */
  hint?: LocalizedText;
  /** Synonyms for the search, separated by commas. */
  keywords?: Partial<LocalizedText>;
  amountKind?: AmountKind;
  condition?: HouseholdCondition;
  /** Ticking the item suggests a check after this interval. */
  checkIntervalMonths?: number;
  /** Suggested before the other items. */
  isEssential?: boolean;
  /** Something to do, as opposed to something to buy. */
  isTask?: boolean;
  hasFlameWarning?: boolean;
}

export interface OwnItem {
  id: string;
  guideId: GuideId;
  title: string;
}

export interface Tick {
  checkedAt: Timestamp;
  /** The minimum amount that the household needed at `checkedAt`. */
  quantity: number | null;
}

export const DATE_KINDS = ['bestBefore', 'checkBy'] as const;
export type DateKind = (typeof DATE_KINDS)[number];

export interface ItemDetails {
  note: string;
  date: CalendarDate | null;
  dateKind: DateKind;
}

/** The records are keyed by item id, and may hold ids that this release does not know. */
export interface ChecklistState {
  household: Household;
  ticks: Record<string, Tick>;
  details: Record<string, ItemDetails>;
}

/** `recheck` is a tick for a smaller amount than the household needs now. */
type ItemStatus = 'missing' | 'recheck' | 'done';

export interface Progress {
  doneCount: number;
  totalCount: number;
  percentage: number;
}

const NEXT_ITEM_COUNT = 3;

export function toChecklistItem({ id, guideId, title }: OwnItem): ChecklistItem {
  return { id, guideId, need: 'own', title: createUntranslatedText(title) };
}

export function isApplicable({ condition }: ChecklistItem, household: Household): boolean {
  return !condition || meetsCondition(household, condition);
}

function getRequiredQuantity({ amountKind }: ChecklistItem, household: Household): number | null {
  return amountKind ? calculateAmount(amountKind, household).total.min : null;
}

export function createTick(item: ChecklistItem, household: Household, now: number): Tick {
  return { checkedAt: toTimestamp(now), quantity: getRequiredQuantity(item, household) };
}

export function getItemStatus(item: ChecklistItem, state: ChecklistState): ItemStatus {
  const tick = state.ticks[item.id];
  if (!tick) return 'missing';
  const requiredQuantity = getRequiredQuantity(item, state.household);
  if (requiredQuantity === null || tick.quantity === null) return 'done';
  return requiredQuantity > tick.quantity ? 'recheck' : 'done';
}

export function getRemainingItems(
  items: readonly ChecklistItem[],
  state: ChecklistState,
): ChecklistItem[] {
  return items.filter((item) => getItemStatus(item, state) !== 'done');
}

export function calculateProgress(
  items: readonly ChecklistItem[],
  state: ChecklistState,
): Progress {
  const totalCount = items.length;
  const doneCount = totalCount - getRemainingItems(items, state).length;
  // Rounded down, so that 100 means that nothing is left.
  const percentage = totalCount > 0 ? Math.floor((doneCount * 100) / totalCount) : 0;
  return { doneCount, totalCount, percentage };
}

/** Amounts to recheck come first, then essentials, then list order. */
export function getNextItems(
  items: readonly ChecklistItem[],
  state: ChecklistState,
): ChecklistItem[] {
  const remainingItems = getRemainingItems(items, state);
  const rankedItems = new Set([
    ...remainingItems.filter((item) => getItemStatus(item, state) === 'recheck'),
    ...remainingItems.filter((item) => item.isEssential),
    ...remainingItems.slice(0, NEXT_ITEM_COUNT),
  ]);
  return [...rankedItems].slice(0, NEXT_ITEM_COUNT);
}

/** The groups are in order of first appearance. */
export function groupByNeed(items: readonly ChecklistItem[]) {
  return [...new Set(items.map((item) => item.need))].map((need) => ({
    need,
    items: items.filter((item) => item.need === need),
  }));
}
