import { type ChecklistItem, type ChecklistState, groupByNeed } from '@/domain/prepare/checklist';
import { getMissingItems } from '@/domain/prepare/shortfall';
import { isExpired } from '@/domain/prepare/stock';

import type { Translator } from '../translator';
import { describeHousehold } from './prepareText';
import { describeMissingParts, describeShortfall } from './stockText';

/** The item with its shortfall, followed by its missing parts. */
function buildLines(item: ChecklistItem, state: ChecklistState, translator: Translator): string[] {
  const { t, language } = translator;
  function formatLine({ id, title }: ChecklistItem, amount: string | null): string {
    const text = [title[language], amount].filter(Boolean).join(': ');
    return isExpired(id, state) ? t('supplies.expiry.replace', { text }) : text;
  }

  const shortfall = describeShortfall(item, state, translator);
  const line = formatLine(item, shortfall);
  const partLines = describeMissingParts(item, state, translator).map(
    ({ part, amount }) => `  - ${formatLine(part, amount)}`,
  );
  const hasExample = shortfall !== null && partLines.length > 0;
  return [`- ${hasExample ? t('supplies.food.forExample', { line }) : line}`, ...partLines];
}

/** What is missing of `items`, as plain text. Notes are private, so they are left out. */
export function buildShoppingList(
  items: readonly ChecklistItem[],
  state: ChecklistState,
  translator: Translator,
): string {
  const { t } = translator;
  const missingItems = getMissingItems(items, state);
  const purchaseGroups = groupByNeed(missingItems.filter((item) => !item.isTask));
  const tasks = missingItems.filter((item) => item.isTask);
  const formatGroup = (heading: string, groupItems: ChecklistItem[]) =>
    [heading, ...groupItems.flatMap((item) => buildLines(item, state, translator))].join('\n');

  return [
    `${t('prepare.shoppingList.title')}\n${describeHousehold(state.household, translator)}`,
    ...purchaseGroups.map((group) => formatGroup(t(`prepare.needs.${group.need}`), group.items)),
    ...(tasks.length > 0 ? [formatGroup(t('prepare.shoppingList.tasks'), tasks)] : []),
  ].join('\n\n');
}
