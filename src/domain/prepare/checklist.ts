import type { AmountKind } from './amounts';
import type { CalendarDate } from './calendarDate';
import {
  type HomeKind,
  type Household,
  type HouseholdCondition,
  meetsCondition,
} from './household';
import { createUntranslatedText, type LocalizedText } from './localizedText';
import type { Timestamp } from '../time/timestamps';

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
  | 'car'
  | 'knowledge'
  | 'bag'
  | 'documents'
  | 'own';

export type PackUnit = 'tins' | 'packs' | 'jars' | 'bottles';

/** A line of the example food store, as a shop sells it. */
export interface FoodPack {
  unit: PackUnit;
  /** Stored quantities count packs of this size, so it is never changed. */
  grams: number;
  /** Set for what is sold by volume. */
  litres?: number;
  /** For one person. */
  weeklyGrams: number;
  kcalPer100Grams: number;
}

export interface ChecklistItem {
  /** Stored progress refers to it, so it is never changed or reused. */
  id: string;
  guideId: GuideId;
  need: Need;
  title: LocalizedText;
  /** Why or how. Own items have none. */
  hint?: LocalizedText;
  /** Replaces the texts for one kind of home. */
  variants?: Partial<Record<HomeKind, { title?: LocalizedText; hint: LocalizedText }>>;
  /** Synonyms for the search, separated by commas. */
  keywords?: Partial<LocalizedText>;
  amountKind?: AmountKind;
  condition?: HouseholdCondition;
  /** Makes the item a bundle. Its parts have their own ticks and dates, and count as one item. */
  parts?: readonly ChecklistItem[];
  /** Set on each part of a bundle. */
  bundle?: { id: string; partIds: readonly string[] };
  pack?: FoodPack;
  /** Ticking the item suggests a check after this interval, and each check sets the next. */
  checkIntervalMonths?: number;
  /** Suggested before other items of the same cost. */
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
  /** The amount that the tick stands for: what was typed, or else what was needed then. */
  quantity: number | null;
}

export const DATE_KINDS = ['bestBefore', 'checkBy'] as const;
export type DateKind = (typeof DATE_KINDS)[number];

export interface ItemDetails {
  note: string;
  date: CalendarDate | null;
  dateKind: DateKind;
}

export const EMPTY_DETAILS: ItemDetails = { note: '', date: null, dateKind: 'checkBy' };

/** The records are keyed by item id, and may hold ids that this release does not know. */
export interface ChecklistData {
  household: Household;
  ticks: Record<string, Tick>;
  /** The amounts that the user typed. They outlast a reset, which clears `ticks` only. */
  quantities: Record<string, number>;
  details: Record<string, ItemDetails>;
}

export interface ChecklistState extends ChecklistData {
  today: CalendarDate;
}

export function toChecklistItem({ id, guideId, title }: OwnItem): ChecklistItem {
  return { id, guideId, need: 'own', title: createUntranslatedText(title) };
}

export function isApplicable({ condition }: ChecklistItem, household: Household): boolean {
  return !condition || meetsCondition(household, condition);
}

export function applyVariant(item: ChecklistItem, homeKind: HomeKind | null): ChecklistItem {
  const variant = homeKind && item.variants?.[homeKind];
  return variant ? { ...item, ...variant } : item;
}

/** Each item, followed by its parts. */
export function includeParts(items: readonly ChecklistItem[]): ChecklistItem[] {
  return items.flatMap((item) => (item.parts ? [item, ...item.parts] : item));
}

/** The groups are in order of first appearance. */
export function groupByNeed(items: readonly ChecklistItem[]) {
  return [...new Set(items.map((item) => item.need))].map((need) => ({
    need,
    items: items.filter((item) => item.need === need),
  }));
}
