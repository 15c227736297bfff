import type { AppNotification, NotificationService } from '@/services/alerts/alertServices';
import { createObservable } from '@/services/async/observable';

/** setTimeout overflows above this delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export const trayNotifications = createObservable<readonly AppNotification[]>([]);

const tapListeners = new Set<(path: string) => void>();
let scheduledTimers: ReturnType<typeof setTimeout>[] = [];

export function dismissNotification({ id }: AppNotification): void {
  trayNotifications.set(trayNotifications.get().filter((shown) => shown.id !== id));
}

export function tapNotification(notification: AppNotification): void {
  dismissNotification(notification);
  tapListeners.forEach((listener) => listener(notification.path));
}

async function showNotification(notification: AppNotification): Promise<void> {
  dismissNotification(notification);
  trayNotifications.set([notification, ...trayNotifications.get()]);
}

export const browserNotifications: NotificationService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  // A browser has no channels.
  configureChannels: async () => {},
  getBlockedChannels: async () => [],
  showNotification,
  async replaceScheduled(notifications) {
    scheduledTimers.forEach(clearTimeout);
    scheduledTimers = notifications.flatMap((notification) => {
      const delayMs = notification.date.getTime() - Date.now();
      return delayMs > MAX_TIMER_DELAY_MS
        ? []
        : setTimeout(() => showNotification(notification), delayMs);
    });
  },
  dismissAll: async () => trayNotifications.set([]),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  getPushToken: async () => 'preview-token',
  subscribeToPushToken: () => () => {},
};
