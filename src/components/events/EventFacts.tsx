import type { FeedItem } from '@/domain/events/ranking';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { getLabeledTimes } from '@/i18n/eventExport';
import { describeAreas, describePeriod, getDisplayText } from '@/i18n/eventText';
import { formatTime } from '@/i18n/timeFormat';

import { Section } from '../layout/Section';
import { FactList } from '../ui/FactList';

export function EventFacts({ item }: { item: FeedItem }) {
  const { event } = item;
  const translator = useTranslator();
  const { t, language } = translator;
  const now = useNow();
  // The header already has the severity, the source, the period and the time of the last change.
  const { areaLabel } = getDisplayText(event, translator);
  const area = describeAreas(event.areas, translator);
  const isAreaNew =
    event.areas.length > 0 && !area.split(', ').every((name) => areaLabel.includes(name));
  const hasPeriodInHeader = !item.isEnded && describePeriod(event, now, translator) !== null;
  const headerTimes = [
    event.updatedAt,
    hasPeriodInHeader && event.expiresAt,
    hasPeriodInHeader && !item.hasStarted && event.startsAt,
  ];

  const facts = [
    ...(isAreaNew ? [{ label: t('events.detail.area'), value: area }] : []),
    ...getLabeledTimes(item, translator)
      .filter(({ time }) => !headerTimes.includes(time))
      .map(({ label, time }) => ({ label, value: formatTime(time, now, language) })),
  ];
  if (facts.length === 0) return null;
  return (
    <Section title={t('events.detail.facts')}>
      <FactList facts={facts} />
    </Section>
  );
}
