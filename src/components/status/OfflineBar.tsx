import { useSourceStatuses } from '@/hooks/status/useSourceStatus';
import { useNow } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslator } from '@/hooks/useTranslator';
import { formatTime } from '@/i18n/timeFormat';

import { TopStrip } from '../layout/TopStrip';

function OfflineStrip() {
  const { t, language } = useTranslator();
  const now = useNow();
  const statuses = useSourceStatuses();

  // The sources are in order of importance, so this is the VMA's time whenever there is one.
  const fetchedAt = Object.values(statuses).find((status) => status.fetchedAt)?.fetchedAt;
  const text = fetchedAt
    ? t('status.offline', { time: formatTime(fetchedAt, now, language) })
    : t('status.offlineWithoutData');
  return <TopStrip icon="cloud-offline" tone="neutral" text={text} />;
}

export function OfflineBar() {
  return useIsOnline() ? null : <OfflineStrip />;
}
