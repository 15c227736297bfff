import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPILATION_DATE } from '@/content/sources';
import { GUIDE_IDS } from '@/domain/prepare/checklist';
import { DUE_SOON_DAYS } from '@/domain/prepare/dueDates';
import { useTranslator } from '@/hooks/useTranslator';
import { formatCalendarDate } from '@/i18n/prepare/prepareText';
import { SPACE } from '@/theme/metrics';

import { ActionTiles } from './ActionTiles';
import { ShareListButton } from './ChecklistActions';
import { DueItems } from './DueItems';
import { ExpiredItems } from './ExpiredItems';
import { GuideCard } from './GuideCard';
import { HouseholdOffer } from './HouseholdOffer';
import { HouseholdRow } from './HouseholdRow';
import { LibraryLink } from './LibraryLink';
import { NextItemsCard } from './NextItems';
import { PhoneNumbers } from './PhoneNumbers';
import { SupplyDaysCard } from './SupplyDaysCard';
import { ToolRow } from './ToolRow';
import { Section } from '../layout/Section';
import { RowCard } from '../ui/Card';
import { Typography } from '../ui/Typography';

const MAX_EXPIRED_COUNT = 3;

/** The Prepare tab when nothing is being searched for. */
export const PrepareOverview = memo(function PrepareOverview() {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  return (
    <>
      <View style={styles.lead}>
        <SupplyDaysCard />
        <HouseholdOffer />
      </View>
      <ActionTiles />
      <LibraryLink />
      <Section title={t('prepare.progress.title')}>
        <ExpiredItems
          maxCount={MAX_EXPIRED_COUNT}
          onShowMore={() => navigation.navigate('Review')}
        />
        <NextItemsCard />
      </Section>
      <DueItems title={t('prepare.dates.dueSoon')} dayCount={DUE_SOON_DAYS} />
      <Section title={t('prepare.guides.title')}>
        {GUIDE_IDS.map((guideId) => (
          <GuideCard key={guideId} guideId={guideId} />
        ))}
        <ShareListButton />
      </Section>
      <Section title={t('prepare.household.section')}>
        <RowCard>
          <HouseholdRow />
          <ToolRow toolId="plan" />
          <ToolRow toolId="review" />
          <ToolRow toolId="copy" />
        </RowCard>
      </Section>
      <Section title={t('prepare.numbers')}>
        <PhoneNumbers />
      </Section>
      <Typography variant="caption" isMuted>
        {t('prepare.about', { date: formatCalendarDate(COMPILATION_DATE, language) })}
      </Typography>
    </>
  );
});

const styles = StyleSheet.create({
  lead: { gap: SPACE.sm },
});
