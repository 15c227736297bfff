import {
  type ChecklistItem,
  type ChecklistState,
  getItemStatus,
  getRemainingItems,
  groupByNeed,
} from '@/domain/prepare/checklist';

import type { Translator } from '../translator';
import { describeAmount, describeHousehold } from './prepareText';

/** "Drinking water: 84–140 litres", marked when it was ticked for a smaller amount. */
export function describeItem(item: ChecklistItem, state: ChecklistState, translator: Translator) {
  const { t, language } = translator;
  const amount = item.amountKind && describeAmount(item.amountKind, state.household, translator);
  const text = amount ? `${item.title[language]}: ${amount.total}` : item.title[language];
  const needsRecheck = getItemStatus(item, state) === 'recheck';
  return needsRecheck ? `${text} (${t('prepare.checklist.recheck')})` : text;
}

/** The remaining `items` as plain text. Notes are private, so they are left out. */
export function buildShoppingList(
  items: readonly ChecklistItem[],
  state: ChecklistState,
  translator: Translator,
): string {
  const { t } = translator;
  const remainingItems = getRemainingItems(items, state);
  const purchaseGroups = groupByNeed(remainingItems.filter((item) => !item.isTask));
  const tasks = remainingItems.filter((item) => item.isTask);
  const formatGroup = (heading: string, groupItems: ChecklistItem[]) =>
    [heading, ...groupItems.map((item) => `- ${describeItem(item, state, translator)}`)].join('\n');

  return [
    `${t('prepare.shoppingList.title')}\n${describeHousehold(state.household, translator)}`,
    ...purchaseGroups.map((group) => formatGroup(t(`prepare.needs.${group.need}`), group.items)),
    ...(tasks.length > 0 ? [formatGroup(t('prepare.shoppingList.tasks'), tasks)] : []),
  ].join('\n\n');
}
