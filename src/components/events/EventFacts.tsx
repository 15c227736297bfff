import type { FeedItem } from '@/domain/events/ranking';
import { getPublisher } from '@/domain/events/sourcePolicies';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { getLabeledTimes } from '@/i18n/eventExport';
import { describeAreas } from '@/i18n/eventText';
import { formatTime } from '@/i18n/timeFormat';

import { Section } from '../layout/Section';
import { FactList } from '../ui/FactList';

export function EventFacts({ item }: { item: FeedItem }) {
  const { event } = item;
  const translator = useTranslator();
  const { t, language } = translator;
  const now = useNow();
  const area = event.areas.length > 0 ? describeAreas(event.areas, translator) : event.areaLabel;

  return (
    <Section title={t('events.detail.facts')}>
      <FactList
        facts={[
          { label: t('events.detail.severity'), value: t(`events.severities.${event.severity}`) },
          { label: t('events.detail.area'), value: area },
          ...getLabeledTimes(item, translator).map(({ label, time }) => ({
            label,
            value: formatTime(time, now, language),
          })),
          { label: t('events.detail.issuer'), value: event.sender },
          { label: t('events.detail.source'), value: getPublisher(event.source).name },
        ]}
      />
    </Section>
  );
}
