import { getWatchedArea } from '@/domain/alerts/reach';
import { NOTIFYING_SOURCE_IDS } from '@/domain/events/sourcePolicies';
import type { UserArea } from '@/domain/places/userArea';
import { hasRecentResponse } from '@/domain/status/sourceHealth';
import type { Language } from '@/domain/text/language';
import type { Translator } from '@/i18n/translator';

import type { AppNotification } from './alertServices';
import { createNotificationRecords } from './notificationRecords';
import { syncTray } from './traySync';
import { createSerialQueue } from '../async/serialQueue';
import { createErrorLogger } from '../diagnostics/errorLog';
import type { EventRepository } from '../events/eventRepository';
import type { Services } from '../services';
import type { UserData } from '../storage/userData';
import type { SourceClock } from '../time/sourceClock';

const MAX_SOUNDS_PER_CHECK = 3;

interface NotifierOptions {
  services: Services;
  userData: UserData;
  repository: EventRepository;
  clock: SourceClock;
  getArea(): UserArea;
  getTranslator(): Translator;
}

export function createNotifier(options: NotifierOptions) {
  const { services, userData, repository, clock, getArea, getTranslator } = options;
  const recordStore = createNotificationRecords(services);
  // One queue for poll, push and background task, so that none can announce an event twice.
  const enqueueTask = createSerialQueue();
  let channelLanguage: Language | undefined;
  let soundCount = 0;
  let checkStartTime: number | null = null;

  async function configureChannels(): Promise<void> {
    const { t, language } = getTranslator();
    if (language === channelLanguage) return;
    await services.notifications.configureChannels(t('alerts.channels', { returnObjects: true }));
    channelLanguage = language;
  }

  async function showNotification(notification: AppNotification): Promise<void> {
    const permission = await services.notifications.getPermission();
    if (permission !== 'granted') throw new Error(`Cannot notify with permission=${permission}`);
    await configureChannels();
    await services.notifications.showNotification(notification);
  }

  async function syncSources(): Promise<boolean> {
    if (userData.hasProblem('readFailed')) return false;
    const records = await recordStore.loadRecords();
    const preferences = userData.store.getState().settings;
    // Damaged data may have lost the onboarding flag, and its owner still expects warnings.
    if (!preferences.isOnboarded && !userData.hasProblem('damaged')) return true;

    const now = clock.getCurrentTime();
    const statuses = repository.statuses.get();
    const area = getWatchedArea(getArea());
    const context = { events: repository.events.get(), records, area, preferences, now };
    const pendingSourceIds = NOTIFYING_SOURCE_IDS.filter(repository.isPolling);
    // The others wait for the VMA's response, so that they cannot use up its sounds.
    const sourceIds = pendingSourceIds.includes('vma') ? (['vma'] as const) : NOTIFYING_SOURCE_IDS;

    // A slow weather response can outlast several VMA polls, each of which starts a new check.
    if (statuses.vma.receivedAt !== checkStartTime) soundCount = 0;
    checkStartTime = statuses.vma.receivedAt;

    const results: boolean[] = [];
    for (const sourceId of sourceIds) {
      const isSuccess = await syncTray(sourceId, {
        context,
        hasRecentResponse: hasRecentResponse(sourceId, statuses[sourceId], now),
        notifications: { ...services.notifications, showNotification },
        translator: getTranslator(),
        reserveSound: () => ++soundCount <= MAX_SOUNDS_PER_CHECK,
      }).finally(recordStore.saveRecords);
      results.push(isSuccess);
    }
    if (pendingSourceIds.length === 0) soundCount = 0;
    return results.every(Boolean);
  }

  return {
    configureChannels,

    /** Never rejects, and may be called at any time. Resolves to false if it could not notify. */
    async syncNotifications(): Promise<boolean> {
      return (await enqueueTask(syncSources).catch(createErrorLogger('Notify'))) ?? false;
    },

    sendTestNotification(): Promise<void> {
      const { t } = getTranslator();
      return showNotification({
        id: 'self-check',
        // The VMA channel, since the point is to hear what a real warning would sound like.
        channel: 'vma',
        title: t('alerts.selfCheck.notificationTitle'),
        body: t('alerts.selfCheck.notificationBody'),
        path: '/settings/self-check',
      });
    },

    clearNotifications: () =>
      enqueueTask(async () => {
        await recordStore.clearRecords();
        await services.notifications.dismissAll();
      }),
  };
}
