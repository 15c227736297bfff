import { useState } from 'react';

import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { DueItems } from '@/components/prepare/DueItems';
import { ExpiredItems } from '@/components/prepare/ExpiredItems';
import { HouseholdRow } from '@/components/prepare/HouseholdRow';
import { NoRemindersNotice, ReviewSwitch } from '@/components/prepare/ReminderNotices';
import { SupplyDaysCard } from '@/components/prepare/SupplyDaysCard';
import { ToolRow } from '@/components/prepare/ToolRow';
import { RowCard } from '@/components/ui/Card';
import { MessageCard } from '@/components/ui/MessageCard';
import { isAnythingDue, REVIEW_PERIOD_DAYS } from '@/domain/prepare/dueDates';
import { useToday } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { selectDatedItems } from '@/redux/prepareSelectors';

const PAGE_SIZE = 10;

/** What the notification on a siren test day opens. */
export function ReviewScreen() {
  const { t } = useTranslator();
  const today = useToday();
  const hasDueItems = useUserData((state) => isAnythingDue(selectDatedItems(state), today));
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  return (
    <StackScreen>
      <ScreenTitle>{t('supplies.review.title')}</ScreenTitle>
      <SupplyDaysCard />
      <ExpiredItems maxCount={maxCount} onShowMore={() => setMaxCount(maxCount + PAGE_SIZE)} />
      <DueItems title={t('supplies.review.upcoming')} dayCount={REVIEW_PERIOD_DAYS} />
      {!hasDueItems && (
        <MessageCard icon="checkmark-circle-outline" text={t('supplies.review.nothingDue')} />
      )}
      <Section title={t('supplies.review.stillRight')}>
        <RowCard>
          <HouseholdRow />
          <ToolRow toolId="plan" />
        </RowCard>
      </Section>
      <RowCard>
        <ReviewSwitch />
      </RowCard>
      <NoRemindersNotice />
    </StackScreen>
  );
}
