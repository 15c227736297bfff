import {
  type DatedItem,
  type DueStatus,
  getDueStatus,
  getItemsDueSoon,
} from '@/domain/prepare/dueDates';
import { useToday } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { describeDueDate } from '@/i18n/prepare/prepareText';
import { selectDatedItems } from '@/redux/prepareSelectors';
import type { Tone } from '@/theme/colors';

import { ItemLinkRow } from './ItemLinkRow';
import { PagedRows } from './PagedRows';

export const DUE_TONES: Record<DueStatus, Tone> = {
  overdue: 'severe',
  dueSoon: 'moderate',
  later: 'neutral',
};

export function DueSoonSection() {
  const translator = useTranslator();
  const today = useToday();
  const dueItems = getItemsDueSoon(useUserData(selectDatedItems), today);
  const renderRow = (datedItem: DatedItem) => (
    <ItemLinkRow
      key={datedItem.item.id}
      item={datedItem.item}
      tone={DUE_TONES[getDueStatus(datedItem.date, today)]}
      subtitle={describeDueDate(datedItem, today, translator)}
    />
  );
  return (
    <PagedRows
      title={translator.t('prepare.dates.dueSoon')}
      entries={dueItems}
      renderRow={renderRow}
    />
  );
}
