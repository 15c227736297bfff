import {
  type DatedItem,
  type DueStatus,
  getDueStatus,
  getItemsDueWithin,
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

/** The items whose date comes within `dayCount` days. */
export function DueItems({ title, dayCount }: { title: string; dayCount: number }) {
  const translator = useTranslator();
  const today = useToday();
  const dueItems = getItemsDueWithin(useUserData(selectDatedItems), today, dayCount);
  const renderRow = (datedItem: DatedItem) => (
    <ItemLinkRow
      key={datedItem.item.id}
      item={datedItem.item}
      tone={DUE_TONES[getDueStatus(datedItem.date, today)]}
      subtitle={describeDueDate(datedItem, today, translator)}
    />
  );
  return <PagedRows title={title} entries={dueItems} renderRow={renderRow} />;
}
