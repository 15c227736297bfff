import { usePermission } from '../usePermission';
import { useRuntime, useServices } from '../useRuntime';
import { useTranslator } from '../useTranslator';

export function useNotificationPermission() {
  const { notifier } = useRuntime();
  const { permission, requestPermission } = usePermission('notifications');
  return {
    permission,
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await notifier.configureChannels();
      return requestPermission();
    },
  };
}

/** Why notifications cannot be shown, with the remedy. Null when they can. */
export function usePermissionProblem() {
  const { t } = useTranslator();
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  return {
    text: t(`alerts.settings.${permission}`),
    action:
      permission === 'denied'
        ? { label: t('common.openSystemSettings'), onPress: () => notifications.openSettings() }
        : { label: t('alerts.settings.allow'), onPress: requestPermission },
  };
}
