import { CheckResultRow } from '@/components/alerts/CheckResultRow';
import { ErrorLogRow } from '@/components/alerts/ErrorLogRow';
import { SourceChecks } from '@/components/alerts/SourceChecks';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toasts';
import { usePermissionProblem } from '@/hooks/alerts/useNotificationPermission';
import { useSelfCheckSteps } from '@/hooks/alerts/useSelfCheck';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';

export function SelfCheckScreen() {
  const { t } = useTranslator();
  const { notifier } = useRuntime();
  const steps = useSelfCheckSteps();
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
      <Notice text={t('alerts.limits')} />
      <RowCard>
        {steps.map((step) => (
          <CheckResultRow key={step.title} {...step} />
        ))}
      </RowCard>
      <SourceChecks />
      <ErrorLogRow />
    </StackScreen>
  );
}
