import type { Event } from '@/domain/events/event';
import { useTranslator } from '@/hooks/useTranslator';

import { Section } from '../layout/Section';
import { EmergencyRow } from '../prepare/EmergencyRow';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { InformationNumberRow } from '../ui/PhoneNumberRow';

export function EventHelp({ event }: { event: Event }) {
  const { t } = useTranslator();
  return (
    <Section title={t('events.detail.help')}>
      <RowCard>
        <ListRow
          icon="radio"
          title={t('events.detail.radioTitle')}
          subtitle={t('events.detail.radioText')}
        />
        <InformationNumberRow />
        <EmergencyRow />
      </RowCard>
      {event.kind === 'vma' && <Notice text={t('events.detail.vmaExplanation')} />}
    </Section>
  );
}
