import { useTranslator } from '@/hooks/useTranslator';

import { Section } from '../layout/Section';
import { ActionCardRow, AdviceRow } from '../prepare/TopicRows';
import { RowCard } from '../ui/Card';
import { Typography } from '../ui/Typography';

/** The user chooses, since advice guessed from a VMA's text could contradict its issuer. */
export function VmaTopics() {
  const { t } = useTranslator();
  return (
    <Section title={t('events.vmaTopics.title')}>
      <Typography isMuted>{t('events.vmaTopics.note')}</Typography>
      <RowCard>
        <ActionCardRow cardId="vma" title={t('events.vmaTopics.indoors')} />
        <ActionCardRow cardId="evacuation" title={t('events.vmaTopics.evacuation')} />
        <AdviceRow adviceId="safe-water" title={t('events.vmaTopics.water')} />
        <AdviceRow adviceId="calling-for-help" title={t('events.vmaTopics.phones')} />
      </RowCard>
    </Section>
  );
}
