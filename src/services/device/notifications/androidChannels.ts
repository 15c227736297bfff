import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  deleteNotificationChannelAsync,
  getNotificationChannelsAsync,
  getPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { SoundProblem } from '@/domain/alerts/selfCheck';

import { VMA_SOUND } from './vmaSound';
import type { NotificationChannel } from '../../alerts/alertServices';

/** Users' settings are tied to these ids. A channel's sound is fixed, so a new sound needs a new id. */
export const CHANNEL_IDS: Record<NotificationChannel, string> = {
  vma: 'vma-alarm',
  weather: 'weather',
  news: 'news',
  quiet: 'quiet',
};
const OBSOLETE_VMA_CHANNEL_ID = 'vma';
const VMA_VIBRATION_PATTERN_MS = [0, 700, 300, 700, 300, 700];
/** NotificationManager.INTERRUPTION_FILTER_NONE, which silences alarms too. */
const TOTAL_SILENCE_FILTER = 3;

export async function createChannels(names: Record<NotificationChannel, string>): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_IDS.vma, {
    name: names.vma,
    importance: AndroidImportance.MAX,
    sound: VMA_SOUND.fileName,
    // The alarm stream has its own volume, which silent mode leaves alone.
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    vibrationPattern: VMA_VIBRATION_PATTERN_MS,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });
  for (const channel of ['weather', 'news', 'quiet'] as const) {
    await setNotificationChannelAsync(CHANNEL_IDS[channel], {
      name: names[channel],
      importance: channel === 'quiet' ? AndroidImportance.LOW : AndroidImportance.HIGH,
    });
  }
  await deleteNotificationChannelAsync(OBSOLETE_VMA_CHANNEL_ID);
}

export async function findChannelProblems(): Promise<SoundProblem[]> {
  const [channels, { android }] = await Promise.all([
    getNotificationChannelsAsync(),
    getPermissionsAsync(),
  ]);
  const problems: SoundProblem[] = [];
  if (android?.interruptionFilter === TOTAL_SILENCE_FILTER)
    problems.push({ cause: 'totalSilence', channel: 'vma' });
  for (const channel of ['vma', 'weather', 'news'] as const) {
    const settings = channels.find(({ id }) => id === CHANNEL_IDS[channel]);
    if (!settings || settings.importance === AndroidImportance.NONE) {
      problems.push({ cause: 'channelBlocked', channel });
    } else if (settings.importance < AndroidImportance.DEFAULT || settings.sound === null) {
      problems.push({ cause: 'channelSilent', channel });
    } else if (channel === 'vma' && !settings.bypassDnd) {
      problems.push({ cause: 'doNotDisturb', channel });
    }
  }
  return problems;
}
