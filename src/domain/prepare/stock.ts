// What the household has of an item, against what it needs.
import { type Amount, calculateAmount, DAYS_PER_WEEK } from './amounts';
import type { ChecklistData, ChecklistItem, ChecklistState, FoodPack, PackUnit } from './checklist';
import type { Household } from './household';

/** What the example store gives one person a day. */
export const DAILY_KCAL = 2200;

export type QuantityUnit = Amount['unit'] | PackUnit;

/** How a quantity is shown and typed. The stored number is `scale` times the one shown. */
export interface Measure {
  unit: QuantityUnit;
  scale: number;
  pack?: FoodPack;
}

export interface Stock {
  /** Excludes what is past its date. */
  held: number;
  required: number;
}

/** Null for an item without an amount. */
export function getMeasure(
  { amountKind, pack }: ChecklistItem,
  household: Household,
): Measure | null {
  if (pack) return { unit: pack.unit, scale: 1, pack };
  if (!amountKind) return null;
  const { unit, memberCount } = calculateAmount(amountKind, household);
  return { unit, scale: unit === 'days' ? Math.max(memberCount, 1) : 1 };
}

export function isExpired(itemId: string, { details, today }: ChecklistState): boolean {
  return (details[itemId]?.date ?? today) < today;
}

export function hasExpiredStock({ id, parts = [] }: ChecklistItem, state: ChecklistState): boolean {
  return isExpired(id, state) || parts.some((part) => isExpired(part.id, state));
}

/** Ignores dates and parts. A tick from before its item had an amount stands for `required`. */
export function getRecordedQuantity(itemId: string, data: ChecklistData, required = 0): number {
  const tick = data.ticks[itemId];
  return Math.max(data.quantities[itemId] ?? 0, tick ? (tick.quantity ?? required) : 0);
}

function getUnexpiredQuantity(itemId: string, state: ChecklistState, required: number): number {
  return isExpired(itemId, state) ? 0 : getRecordedQuantity(itemId, state, required);
}

function getRequiredRations(household: Household): number {
  return calculateAmount('food', household).total.min;
}

/** The food item's own amount, in person-days: whatever its lines do not list. */
export function getOtherFoodRations(foodItemId: string, state: ChecklistState): number {
  return getUnexpiredQuantity(foodItemId, state, getRequiredRations(state.household));
}

/** The person-days that the example is scaled to: what other food leaves uncovered, or else all. */
export function getExampleRations(foodItemId: string, state: ChecklistState): number {
  const required = getRequiredRations(state.household);
  const remainder = required - getOtherFoodRations(foodItemId, state);
  return remainder > 0 ? remainder : required;
}

/** The packs that the example has for `rations`, not rounded. */
export function scaleExample({ weeklyGrams, grams }: FoodPack, rations: number): number {
  return (weeklyGrams * rations) / (DAYS_PER_WEEK * grams);
}

function countPacks(pack: FoodPack, rations: number): number {
  return Math.ceil(scaleExample(pack, rations));
}

export function calculateKcal({ grams, kcalPer100Grams }: FoodPack, packCount: number): number {
  return (packCount * grams * kcalPer100Grams) / 100;
}

export function calculateLineKcal(line: ChecklistItem, state: ChecklistState): number {
  const { pack } = line;
  if (!pack) return 0;
  // Oil is no meal by itself, so a surplus of it adds no days.
  const maxPackCount = pack.litres
    ? countPacks(pack, getRequiredRations(state.household))
    : Infinity;
  const packCount = Math.min(getStock(line, state)?.held ?? 0, maxPackCount);
  return calculateKcal(pack, packCount);
}

/** The energy in the item's food lines. Zero for any other item. */
export function calculateListedKcal({ parts = [] }: ChecklistItem, state: ChecklistState): number {
  return Math.round(parts.reduce((sum, line) => sum + calculateLineKcal(line, state), 0));
}

function getRequiredQuantity(item: ChecklistItem, state: ChecklistState): number | null {
  const { pack, bundle, amountKind } = item;
  if (pack && bundle) return countPacks(pack, getExampleRations(bundle.id, state));
  return amountKind ? calculateAmount(amountKind, state.household).total.min : null;
}

/** Null for an item without an amount. */
export function getStock(item: ChecklistItem, state: ChecklistState): Stock | null {
  const required = getRequiredQuantity(item, state);
  if (required === null) return null;
  const listedRations = calculateListedKcal(item, state) / DAILY_KCAL;
  return { held: getUnexpiredQuantity(item.id, state, required) + listedRations, required };
}

/** What a tick stands for: the minimum, less what the item's food lines already give. */
export function getTickQuantity(item: ChecklistItem, state: ChecklistState): number | null {
  const required = getRequiredQuantity(item, state);
  if (required === null) return null;
  return Math.max(0, Math.ceil(required - calculateListedKcal(item, state) / DAILY_KCAL));
}
