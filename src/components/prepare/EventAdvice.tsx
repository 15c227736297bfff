import { getEventAdviceIds } from '@/content/eventAdvice';
import type { EventState } from '@/domain/events/lifecycle';
import { useTranslator } from '@/hooks/useTranslator';

import { AdviceAccordions } from './AdviceCards';
import { Section } from '../layout/Section';
import { Typography } from '../ui/Typography';

export function EventAdvice({ item }: { item: EventState }) {
  const { t } = useTranslator();
  const adviceIds = getEventAdviceIds(item);
  if (adviceIds.length === 0) return null;
  return (
    <Section title={t('prepare.advice.eventTitle')}>
      <Typography isMuted>{t('prepare.advice.eventNote')}</Typography>
      <AdviceAccordions adviceIds={adviceIds} />
    </Section>
  );
}
