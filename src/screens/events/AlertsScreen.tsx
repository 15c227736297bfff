import { EventList } from '@/components/events/EventList';
import { BackBar } from '@/components/layout/BackBar';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { SourceErrors } from '@/components/status/SourceErrors';
import { StatusBanner } from '@/components/status/StatusBanner';
import { SOURCE_IDS } from '@/domain/events/event';
import { useUserAlerts } from '@/hooks/events/useFeed';
import { useTranslator } from '@/hooks/useTranslator';

/** Every alert that affects the user, in banner order. */
export function AlertsScreen() {
  const { t } = useTranslator();
  const alerts = useUserAlerts();
  return (
    <>
      <BackBar />
      <EventList
        items={alerts}
        emptyMessage={<StatusBanner />}
        header={
          <>
            <ScreenTitle>{t('status.alertsTitle')}</ScreenTitle>
            {alerts.length > 0 && <SourceErrors sourceIds={SOURCE_IDS} />}
          </>
        }
      />
    </>
  );
}
