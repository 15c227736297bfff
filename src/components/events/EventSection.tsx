import { useNavigation } from '@react-navigation/native';

import type { SourceId } from '@/domain/events/event';
import type { FeedItem } from '@/domain/events/ranking';
import { SEGMENT_SOURCE_IDS } from '@/domain/events/segments';
import { isWarningSource } from '@/domain/events/sourcePolicies';
import { useFeedItems } from '@/hooks/events/useFeed';
import { usePoliceRegion } from '@/hooks/events/usePoliceRegion';
import { useTranslator } from '@/hooks/useTranslator';

import { EmptyFeedMessage } from './EmptyFeedMessage';
import { EventRow } from './EventRow';
import { Section } from '../layout/Section';
import { SourceErrors } from '../status/SourceErrors';

const ROW_COUNT = 3;

type Subject = 'crisis' | 'weather' | 'traffic' | 'police';

function getSourceIds(subject: Subject): readonly SourceId[] {
  return subject === 'crisis' ? ['vma', 'news'] : SEGMENT_SOURCE_IDS[subject];
}

function TopEvents({ subject, items }: { subject: Subject; items: readonly FeedItem[] }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const title = t(`events.sections.${subject}`);
  const sourceIds = getSourceIds(subject);
  // The crisis section spans two segments; its first row decides which one opens.
  const crisisSegment = items[0]?.event.kind === 'news' ? 'news' : 'vma';
  const segment = subject === 'crisis' ? crisisSegment : subject;

  return (
    <Section
      title={title}
      action={{
        label: t('common.viewAll'),
        spokenLabel: t('common.viewAllOf', { section: title }),
        onPress: () => navigation.navigate('Tabs', { screen: 'Feed', params: { segment } }),
      }}
    >
      {/* The banner reports on the warning sources. */}
      <SourceErrors sourceIds={sourceIds.filter((id) => !isWarningSource(id))} />
      {items.slice(0, ROW_COUNT).map((item) => (
        <EventRow key={item.event.id} item={item} />
      ))}
      {items.length === 0 && (
        <EmptyFeedMessage sourceIds={sourceIds} emptyText={t(`events.empty.${subject}`)} />
      )}
    </Section>
  );
}

export function EventSection({ subject }: { subject: Exclude<Subject, 'police'> }) {
  return <TopEvents subject={subject} items={useFeedItems(getSourceIds(subject))} />;
}

export function PoliceSection() {
  return <TopEvents subject="police" items={usePoliceRegion().items} />;
}
