import type { Event } from '@/domain/events/event';
import { getPublisher } from '@/domain/events/sourcePolicies';
import { useTranslator } from '@/hooks/useTranslator';

import { RowCard } from '../ui/Card';
import { WebLinkRow } from '../ui/WebLinkRow';

export function EventLinks({ event }: { event: Event }) {
  const { t } = useTranslator();
  const { homepageUrl } = getPublisher(event.source);
  return (
    <RowCard>
      <WebLinkRow url={event.url ?? homepageUrl} title={t('events.detail.openAtSource')} />
      {event.links.map(({ text, url }) => (
        <WebLinkRow key={url} url={url} title={text} titleLanguage="sv" />
      ))}
    </RowCard>
  );
}
