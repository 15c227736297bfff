import { getWatchedArea, planAnnouncements } from '@/domain/alerts/announcements';
import { findSourceId, type SourceId } from '@/domain/events/event';
import { SOURCE_POLICIES } from '@/domain/events/sourcePolicies';
import type { UserArea } from '@/domain/places/userArea';
import { hasRecentResponse } from '@/domain/status/sourceHealth';
import type { Language } from '@/domain/text/language';
import type { Translator } from '@/i18n/translator';

import type { AppNotification } from './alertServices';
import { createAnnouncementLog } from './announcementLog';
import { buildEventNotification } from './notificationContent';
import { createSerialQueue } from '../async/serialQueue';
import { createErrorLogger, logError } from '../diagnostics/errorLog';
import type { EventRepository } from '../events/eventRepository';
import type { Services } from '../services';
import type { UserData } from '../storage/userData';
import type { SourceClock } from '../time/sourceClock';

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
  const log = createAnnouncementLog(services.storage);
  // One queue for poll, push and background task, so that none can announce an event twice.
  const enqueueTask = createSerialQueue();
  let channelLanguage: Language | undefined;

  async function configureChannels(): Promise<void> {
    const { t, language } = getTranslator();
    if (language === channelLanguage) return;
    await services.notifications.configureChannels({
      vma: t('alerts.channels.vma'),
      weather: t('alerts.channels.weather'),
      quiet: t('alerts.channels.quiet'),
    });
    channelLanguage = language;
  }

  async function showNotification(notification: AppNotification): Promise<void> {
    await configureChannels();
    await services.notifications.showNotification(notification);
  }

  async function announceChanges(sourceId: SourceId): Promise<boolean> {
    if (userData.hasProblem('readFailed')) return false;
    const preferences = userData.store.getState().settings;
    // Damaged data may have lost the onboarding flag, and its owner still expects warnings.
    const isEnabled = preferences.isOnboarded || userData.hasProblem('damaged');
    if (!isEnabled || !SOURCE_POLICIES[sourceId].canNotify) return true;

    const now = clock.getCurrentTime();
    const status = repository.statuses.get()[sourceId];
    const isCurrent = hasRecentResponse(sourceId, status, now);
    const events = repository.events.get()[sourceId].filter((event) => isCurrent || event.pushedAt);
    const area = getWatchedArea(getArea());
    const records = [...(await log.loadRecords()).values()].filter(({ eventId }) =>
      isCurrent ? findSourceId(eventId) === sourceId : events.some(({ id }) => id === eventId),
    );
    const decisions = planAnnouncements(events, records, { area, preferences, status, now });
    if (decisions.length === 0) return true;
    if ((await services.notifications.getPermission()) !== 'granted') return false;

    let isSuccess = true;
    for (const { announcement, record } of decisions) {
      try {
        if (announcement)
          await showNotification(buildEventNotification(announcement, area, getTranslator()));
        await log.saveRecord(record);
      } catch (error) {
        // Not recorded, so the next poll tries again. The other events are still announced.
        logError('Show notification', error);
        isSuccess = false;
      }
    }
    return isSuccess;
  }

  return {
    configureChannels,

    /** Never rejects, and may be called at any time. Resolves to false if it could not notify. */
    announceEvents: async (sourceId: SourceId): Promise<boolean> =>
      (await enqueueTask(() => announceChanges(sourceId)).catch(createErrorLogger('Notify'))) ??
      false,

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

    clearAnnouncements: () => enqueueTask(log.clearRecords),
  };
}
