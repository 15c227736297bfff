import type { AppNotification, NotificationService } from '@/services/alerts/alertServices';
import { createObservable } from '@/services/async/observable';

import { sharedText } from './ShareSheet';

/** setTimeout overflows above this delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export const trayNotifications = createObservable<readonly AppNotification[]>([]);

const tapListeners = new Set<(path: string) => void>();
let scheduledTimers: ReturnType<typeof setTimeout>[] = [];

export function dismissNotification({ id }: Pick<AppNotification, 'id'>): void {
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
  findSoundProblems: async () => [],
  openSettings: async () => sharedText.set('On a phone, the notification settings open here.'),
  showNotification,
  getPresented: async () => trayNotifications.get(),
  dismissNotification: async (id) => dismissNotification({ id }),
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
