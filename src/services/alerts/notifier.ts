import { getWatchedArea, planAnnouncements } from '@/domain/alerts/announcements';
import { type Event, findSourceId, type SourceId } from '@/domain/events/event';
import type { UserArea } from '@/domain/places/userArea';
import type { SourceStatus } from '@/domain/status/sourceHealth';
import type { Language } from '@/domain/text/language';
import type { Translator } from '@/i18n/translator';
import type { AppStore } from '@/redux/store';

import { createSerialQueue } from '../async/serialQueue';
import type { Services } from '../services';
import type { AppNotification } from './alertServices';
import { createAnnouncementLog } from './announcementLog';
import { buildEventNotification } from './notificationContent';

interface NotifierOptions {
  services: Services;
  store: AppStore;
  getArea(): UserArea;
  getTranslator(): Translator;
}

export function createNotifier({ services, store, getArea, getTranslator }: NotifierOptions) {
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

  async function announceChanges(
    sourceId: SourceId,
    events: readonly Event[],
    status: SourceStatus,
  ): Promise<void> {
    const preferences = store.getState().settings;
    const area = getWatchedArea(getArea());
    const records = [...(await log.loadRecords()).values()].filter(
      ({ eventId }) => findSourceId(eventId) === sourceId,
    );
    const decisions = planAnnouncements(events, records, {
      area,
      preferences,
      status,
      now: Date.now(),
    });
    if (decisions.length === 0 || !preferences.isOnboarded) return;
    if ((await services.notifications.getPermission()) !== 'granted') return;

    for (const { announcement, record } of decisions) {
      try {
        if (announcement)
          await showNotification(buildEventNotification(announcement, area, getTranslator()));
        await log.saveRecord(record);
      } catch {
        // Not recorded, so the next poll tries again. The other events are still announced.
      }
    }
  }

  return {
    configureChannels,

    /** Never rejects, and may be called any number of times with the same events. */
    announceEvents: (sourceId: SourceId, events: readonly Event[], status: SourceStatus) =>
      enqueueTask(() => announceChanges(sourceId, events, status)).catch(() => undefined),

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
