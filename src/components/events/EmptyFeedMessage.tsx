import type { SourceId } from '@/domain/events/event';
import { useSourceHealth } from '@/hooks/status/useSourceStatus';
import { useTranslator } from '@/hooks/useTranslator';

import { MessageCard } from '../ui/MessageCard';

interface EmptyFeedMessageProps {
  sourceIds: readonly SourceId[];
  /** The municipalities or counties that the list is for. The default is the whole country. */
  areaCodes?: readonly string[];
  /** Shown only when all of `sourceIds` are fresh, since only then is "nothing" known to be true. */
  emptyText: string;
}

export function EmptyFeedMessage({ sourceIds, areaCodes, emptyText }: EmptyFeedMessageProps) {
  const { t } = useTranslator();
  switch (useSourceHealth(sourceIds, areaCodes)) {
    case 'fresh':
      return <MessageCard icon="checkmark-circle-outline" text={emptyText} />;
    case 'checking':
      return <MessageCard icon="sync" text={t('status.checking')} />;
    case 'unavailable':
      return <MessageCard icon="help-circle-outline" text={t('events.empty.unknown')} />;
  }
}
