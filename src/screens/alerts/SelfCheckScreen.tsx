import { ErrorLogRow } from '@/components/alerts/ErrorLogRow';
import { SelfCheckReport } from '@/components/alerts/SelfCheckReport';
import { SourceChecks } from '@/components/alerts/SourceChecks';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toasts';
import { usePermissionProblem } from '@/hooks/alerts/useNotificationPermission';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';

export function SelfCheckScreen() {
  const { t } = useTranslator();
  const { notifier } = useRuntime();
  const permissionProblem = usePermissionProblem();

  async function sendTestNotification() {
    if (!permissionProblem) await notifier.sendTestNotification();
    showToast({ text: permissionProblem?.text ?? t('alerts.selfCheck.testSent') });
  }

  return (
    <StackScreen
      footer={
        <Button
          icon="notifications"
          label={t('alerts.selfCheck.sendTest')}
          onPress={sendTestNotification}
        />
      }
    >
      <ScreenTitle>{t('alerts.selfCheck.title')}</ScreenTitle>
      <SelfCheckReport />
      <SourceChecks />
      <ErrorLogRow />
    </StackScreen>
  );
}
