import { isDevice } from 'expo-device';
import { openSettings, sendIntent } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type Notification,
  type NotificationContentInput,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { SoundProblem } from '@/domain/alerts/selfCheck';

import { CHANNEL_IDS, createChannels, findChannelProblems } from './androidChannels';
import { allowInForeground, confirmPresentation } from './foregroundPresentation';
import { VMA_SOUND } from './vmaSound';
import type {
  AppNotification,
  NotificationChannel,
  NotificationService,
} from '../../alerts/alertServices';
import { createErrorLogger } from '../../diagnostics/errorLog';
import { toPermissionState } from '../../permissions';
import { getAndroidPackageName, hasCriticalAlerts } from '../appConfig';

type SoundOptions = Pick<NotificationContentInput, 'sound' | 'interruptionLevel'>;

/** On iOS, time-sensitive passes Focus modes such as Sleep, but only critical passes the mute switch. */
const SOUND_OPTIONS: Record<NotificationChannel, SoundOptions> = {
  vma: { sound: VMA_SOUND.fileName, interruptionLevel: 'timeSensitive' },
  weather: { sound: true, interruptionLevel: 'timeSensitive' },
  news: { sound: true, interruptionLevel: 'active' },
  quiet: { sound: false, interruptionLevel: 'passive' },
};
/** expo-notifications can mark only the system's own sound as critical. */
const CRITICAL_SOUND_OPTIONS: SoundOptions = {
  sound: 'defaultCritical',
  interruptionLevel: 'critical',
};

/** Android silently drops an app's new notifications once it has 25 to 50 in the tray. */
const MAX_TRAY_SIZE = 20;

let latestVmaSound = { id: '', startTime: -Infinity };

function buildContent(notification: AppNotification): NotificationContentInput {
  const { title, body, path, record, channel } = notification;
  return {
    title,
    body,
    data: { path, record, isQuiet: channel === 'quiet' },
    ...SOUND_OPTIONS[channel],
  };
}

async function isCriticalAlertAllowed(): Promise<boolean> {
  return hasCriticalAlerts() && (await getPermissionsAsync()).ios?.allowsCriticalAlerts === true;
}

async function findIosProblems(): Promise<SoundProblem[]> {
  const { ios } = await getPermissionsAsync();
  if (ios?.allowsSound === false) return [{ cause: 'soundsOff', channel: 'vma' }];
  const isCriticalAlertOff = hasCriticalAlerts() && !ios?.allowsCriticalAlerts;
  return isCriticalAlertOff ? [{ cause: 'criticalAlertsOff', channel: 'vma' }] : [];
}

/** The system stops a sound when another starts, or when its notification is replaced. */
async function waitForVmaSound({ id, channel }: AppNotification): Promise<void> {
  const elapsedMs = Date.now() - latestVmaSound.startTime;
  const isPlaying = elapsedMs >= 0 && elapsedMs < VMA_SOUND.durationMs;
  const wouldInterrupt = channel === 'quiet' ? id === latestVmaSound.id : channel !== 'vma';
  if (!isPlaying || !wouldInterrupt) return;
  await new Promise((resolve) => setTimeout(resolve, VMA_SOUND.durationMs - elapsedMs));
}

async function trimTray(): Promise<void> {
  const notifications = await getPresentedNotificationsAsync();
  const getQuietRank = ({ request }: Notification) =>
    Number(request.content.data?.isQuiet === true);
  notifications.sort((a, b) => getQuietRank(a) - getQuietRank(b) || b.date - a.date);
  for (const { request } of notifications.slice(MAX_TRAY_SIZE)) {
    await dismissNotificationAsync(request.identifier);
  }
}

export const deviceNotifications: NotificationService = {
  getPermission: () => getPermissionsAsync().then(toPermissionState),
  requestPermission: () =>
    requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasCriticalAlerts() },
    }).then(toPermissionState),

  async configureChannels(names) {
    allowInForeground();
    if (Platform.OS === 'android') await createChannels(names);
  },

  findSoundProblems: () => (Platform.OS === 'android' ? findChannelProblems() : findIosProblems()),

  openSettings(channel) {
    if (Platform.OS !== 'android') return openSettings();
    const appExtra = { key: 'android.provider.extra.APP_PACKAGE', value: getAndroidPackageName() };
    if (!channel) return sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [appExtra]);
    const channelExtra = { key: 'android.provider.extra.CHANNEL_ID', value: CHANNEL_IDS[channel] };
    return sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [appExtra, channelExtra]);
  },

  async showNotification(notification) {
    const { id, channel } = notification;
    await waitForVmaSound(notification);
    if (channel !== 'quiet') await trimTray().catch(createErrorLogger('Trim tray'));
    const isCritical = channel === 'vma' && (await isCriticalAlertAllowed());
    await confirmPresentation(id, () =>
      scheduleNotificationAsync({
        identifier: id,
        content: { ...buildContent(notification), ...(isCritical && CRITICAL_SOUND_OPTIONS) },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_IDS[channel] } : null,
      }),
    );
    if (channel === 'vma') latestVmaSound = { id, startTime: Date.now() };
  },

  async getPresented() {
    const notifications = await getPresentedNotificationsAsync();
    return notifications.map(({ request }) => ({
      id: request.identifier,
      record: request.content.data?.record,
    }));
  },

  dismissNotification: (id) => dismissNotificationAsync(id),

  async replaceScheduled(notifications) {
    await cancelAllScheduledNotificationsAsync();
    for (const notification of notifications) {
      await scheduleNotificationAsync({
        identifier: notification.id,
        content: buildContent(notification),
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: notification.date,
          channelId: CHANNEL_IDS[notification.channel],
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
