import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { COMPILATION_DATE } from '@/content/sources';
import { GUIDE_IDS } from '@/domain/prepare/checklist';
import { useTranslator } from '@/hooks/useTranslator';
import { formatCalendarDate } from '@/i18n/prepare/prepareText';

import { ActionTiles } from './ActionTiles';
import { ShareListButton } from './ChecklistActions';
import { DueSoonSection } from './DueSoonSection';
import { GuideCard } from './GuideCard';
import { HouseholdRow } from './HouseholdRow';
import { LibraryLink } from './LibraryLink';
import { PhoneNumbers } from './PhoneNumbers';
import { ReadinessCard } from './ReadinessSection';
import { Section } from '../layout/Section';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

/** The Prepare tab when nothing is being searched for. */
export const PrepareOverview = memo(function PrepareOverview() {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  return (
    <>
      <ActionTiles />
      <LibraryLink />
      <DueSoonSection />
      <Section title={t('prepare.progress.title')}>
        <ReadinessCard />
        <RowCard>
          <HouseholdRow />
          <ListRow
            icon="document-text"
            title={t('prepare.plan.title')}
            subtitle={t('prepare.plan.summary')}
            onPress={() => navigation.navigate('Plan')}
          />
        </RowCard>
      </Section>
      <Section title={t('prepare.guides.title')}>
        {GUIDE_IDS.map((guideId) => (
          <GuideCard key={guideId} guideId={guideId} />
        ))}
        <ShareListButton />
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
