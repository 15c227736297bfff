import { calculateAmount } from '@/domain/prepare/amounts';
import type { ChecklistItem, ChecklistState } from '@/domain/prepare/checklist';
import type { Household } from '@/domain/prepare/household';
import { calculateProgress } from '@/domain/prepare/progress';
import { getMissingParts } from '@/domain/prepare/shortfall';
import { getMeasure, getRecordedQuantity, getStock } from '@/domain/prepare/stock';
import type { Language } from '@/domain/text/language';

import type { Translator } from '../translator';
import {
  describeAmount,
  formatMemberDays,
  formatNumber,
  formatQuantity,
  localizeDecimal,
} from './prepareText';

/** Absorbs floating-point error, so that 0.3 is not rounded to 0.2 or 0.4. */
const TOLERANCE = 1e-6;

// What the household has is rounded down and what it lacks up, each to one decimal.
export const roundDown = (value: number) => Math.floor(value * 10 + TOLERANCE) / 10;
const roundUp = (value: number) => Math.ceil(value * 10 - TOLERANCE) / 10;

/** A stored `quantity` of `item`: "44 litres", "2 tins of about 400 g" or "1 day for 4 people". */
export function describeQuantity(
  item: ChecklistItem,
  quantity: number,
  household: Household,
  translator: Translator,
): string | null {
  const { amountKind, pack } = item;
  if (pack) {
    const packs = formatQuantity(quantity, pack.unit, translator);
    return translator.t('supplies.stock.packs', { packs, grams: pack.grams });
  }
  if (!amountKind) return null;
  const amount = calculateAmount(amountKind, household);
  return amount.unit === 'days'
    ? formatMemberDays(roundUp(quantity / Math.max(amount.memberCount, 1)), amount, translator)
    : formatQuantity(quantity, amount.unit, translator);
}

/** The whole need, such as "84–140 litres". Null for an item without an amount. */
export function describeNeed(item: ChecklistItem, state: ChecklistState, translator: Translator) {
  return item.amountKind
    ? describeAmount(item.amountKind, state.household, translator).total
    : describeQuantity(item, getStock(item, state)?.required ?? 0, state.household, translator);
}

/** "40 of 84 litres", or the whole need when there is none at home. */
export function describeStock(item: ChecklistItem, state: ChecklistState, translator: Translator) {
  const { t, language } = translator;
  const stock = getStock(item, state);
  const measure = getMeasure(item, state.household);
  if (!stock?.held || !measure) return describeNeed(item, state, translator);
  const count = stock.required / measure.scale;
  const value = t('supplies.stock.heldOf', {
    held: formatNumber(roundDown(stock.held / measure.scale), language),
    required: formatNumber(count, language),
  });
  return t(`prepare.units.${measure.unit}`, { count, value });
}

/** "44 litres". Null when none is missing, or the item has no amount. */
export function describeShortfall(
  item: ChecklistItem,
  state: ChecklistState,
  translator: Translator,
): string | null {
  const stock = getStock(item, state);
  if (!stock || stock.held >= stock.required) return null;
  if (stock.held === 0) return describeNeed(item, state, translator);
  return describeQuantity(item, roundUp(stock.required - stock.held), state.household, translator);
}

export function describeMissingParts(
  item: ChecklistItem,
  state: ChecklistState,
  translator: Translator,
) {
  return getMissingParts(item, state).map(({ part, packCount }) => ({
    part,
    amount: packCount > 0 ? describeQuantity(part, packCount, state.household, translator) : null,
  }));
}

/** "2 of 5 ticked". Null unless `item` is a bundle without an amount. */
export function describeParts(item: ChecklistItem, state: ChecklistState, { t }: Translator) {
  if (!item.parts || item.amountKind) return null;
  const { doneCount, totalCount } = calculateProgress(item.parts, state);
  return t('supplies.bundle.ticked', { held: doneCount, required: totalCount });
}

/** "Missing: 44 litres", or the parts that a bundle lacks. Null when there is nothing to name. */
export function describeMissing(
  item: ChecklistItem,
  state: ChecklistState,
  translator: Translator,
) {
  const amount =
    describeShortfall(item, state, translator) ??
    getMissingParts(item, state)
      .map(({ part }) => part.title[translator.language].toLowerCase())
      .join('; ');
  return amount ? translator.t('supplies.stock.missing', { amount }) : null;
}

/** For the "We have" field. An amount that only a tick stands for is the placeholder. */
export function getQuantityTexts(
  itemId: string,
  state: ChecklistState,
  scale: number,
  language: Language,
) {
  const quantity = getRecordedQuantity(itemId, state);
  const text = localizeDecimal(String(Math.round((quantity / scale) * 100) / 100), language);
  return quantity === state.quantities[itemId]
    ? { value: text, placeholder: '0' }
    : { value: '', placeholder: text };
}
