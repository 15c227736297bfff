import { isDevice } from 'expo-device';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getNotificationChannelsAsync,
  getPermissionsAsync,
  type NotificationContentInput,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  AppNotification,
  NotificationChannel,
  NotificationService,
} from '../alerts/alertServices';
import { toPermissionState } from '../permissions';

const CHANNELS: readonly NotificationChannel[] = ['vma', 'weather', 'quiet'];
const VMA_VIBRATION_PATTERN_MS = [0, 700, 300, 700, 300, 700];

function buildContent({ title, body, path, channel }: AppNotification): NotificationContentInput {
  const isQuiet = channel === 'quiet';
  return {
    title,
    body,
    data: { path, isQuiet },
    sound: !isQuiet,
    // Time-sensitive notifications break through iOS Focus modes such as Sleep.
    interruptionLevel: isQuiet ? 'passive' : 'timeSensitive',
  };
}

/** Without a handler, the system hides notifications while the app is open. */
function allowInForeground(): void {
  setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: request.content.data?.isQuiet !== true,
      shouldSetBadge: false,
    }),
  });
}

export const deviceNotifications: NotificationService = {
  getPermission: () => getPermissionsAsync().then(toPermissionState),
  requestPermission: () => requestPermissionsAsync().then(toPermissionState),

  async configureChannels(names) {
    allowInForeground();
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync('vma', {
      name: names.vma,
      importance: AndroidImportance.MAX,
      vibrationPattern: VMA_VIBRATION_PATTERN_MS,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    });
    await setNotificationChannelAsync('weather', {
      name: names.weather,
      importance: AndroidImportance.HIGH,
    });
    await setNotificationChannelAsync('quiet', {
      name: names.quiet,
      importance: AndroidImportance.LOW,
    });
  },

  async getBlockedChannels() {
    if (Platform.OS !== 'android') return [];
    const channels = await getNotificationChannelsAsync();
    return CHANNELS.filter((channelId) =>
      channels.some(
        ({ id, importance }) => id === channelId && importance === AndroidImportance.NONE,
      ),
    );
  },

  async showNotification(notification) {
    await scheduleNotificationAsync({
      identifier: notification.id,
      content: buildContent(notification),
      trigger: Platform.OS === 'android' ? { channelId: notification.channel } : null,
    });
  },

  async replaceScheduled(notifications) {
    await cancelAllScheduledNotificationsAsync();
    for (const notification of notifications) {
      await scheduleNotificationAsync({
        identifier: notification.id,
        content: buildContent(notification),
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: notification.date,
          channelId: notification.channel,
        },
      });
    }
  },

  dismissAll: () => dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    const handleResponse = (response: NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      clearLastNotificationResponse();
      listener(path);
    };
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async getPushToken() {
    if (!isDevice) throw new Error('A push token requires a physical device');
    return String((await getDevicePushTokenAsync()).data);
  },

  subscribeToPushToken(listener) {
    const subscription = addPushTokenListener(({ data }) => listener(String(data)));
    return () => subscription.remove();
  },
};
