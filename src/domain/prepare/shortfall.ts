// What is left to get or do.
import type { ChecklistItem, ChecklistState } from './checklist';
import { getItemStatus } from './progress';
import {
  calculateKcal,
  calculateLineKcal,
  getExampleRations,
  getStock,
  hasExpiredStock,
  isExpired,
  scaleExample,
} from './stock';

export interface MissingPart {
  part: ChecklistItem;
  /** The packs to buy. Zero for a part that is missing without an amount. */
  packCount: number;
}

/** An unticked item whose full amount is at home is not short. */
function isShort(item: ChecklistItem, state: ChecklistState): boolean {
  const stock = getStock(item, state);
  return stock ? stock.held < stock.required : getItemStatus(item, state) !== 'done';
}

export function isMissing(item: ChecklistItem, state: ChecklistState): boolean {
  return isShort(item, state) || hasExpiredStock(item, state);
}

export function getMissingItems(
  items: readonly ChecklistItem[],
  state: ChecklistState,
): ChecklistItem[] {
  return items.filter((item) => isMissing(item, state));
}

/** What each food line lacks of the example, reduced by the energy that other lines have to spare. */
function countMissingPacks(item: ChecklistItem, state: ChecklistState): number[] {
  const rations = getExampleRations(item.id, state);
  const lines = (item.parts ?? []).flatMap((line) => {
    if (!line.pack) return [];
    const exampleCount = scaleExample(line.pack, rations);
    return {
      missingCount: Math.max(0, exampleCount - (getStock(line, state)?.held ?? 0)),
      missingKcal: calculateKcal(line.pack, exampleCount) - calculateLineKcal(line, state),
    };
  });
  const netKcal = lines.reduce((sum, line) => sum + line.missingKcal, 0);
  const grossKcal = lines.reduce((sum, line) => sum + Math.max(0, line.missingKcal), 0);
  return lines.map(({ missingCount }) => Math.ceil(missingCount * (netKcal / grossKcal)));
}

export function getMissingParts(item: ChecklistItem, state: ChecklistState): MissingPart[] {
  const { parts = [], amountKind } = item;
  if (!amountKind) return getMissingItems(parts, state).map((part) => ({ part, packCount: 0 }));
  const packCounts = isShort(item, state) ? countMissingPacks(item, state) : [];
  return parts
    .map((part, index) => ({ part, packCount: packCounts[index] ?? 0 }))
    .filter(({ part, packCount }) => packCount > 0 || isExpired(part.id, state));
}
