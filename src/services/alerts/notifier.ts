import isEqual from 'fast-deep-equal';

import { decideAnnouncement, getWatchedArea } from '@/domain/alerts/announcements';
import type { Event } from '@/domain/events/event';
import type { UserArea } from '@/domain/places/userArea';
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

  async function announceEach(events: readonly Event[]): Promise<void> {
    const preferences = store.getState().settings;
    if (events.length === 0 || !preferences.isOnboarded) return;
    if ((await services.notifications.getPermission()) !== 'granted') return;

    const records = await log.loadRecords();
    const context = { area: getWatchedArea(getArea()), preferences, now: Date.now() };
    for (const event of events) {
      const decision = decideAnnouncement(event, records.get(event.id), context);
      if (!decision || isEqual(decision.record, records.get(event.id))) continue;
      try {
        if (decision.announcement) {
          await showNotification(
            buildEventNotification(decision.announcement, context.area, getTranslator()),
          );
        }
        await log.saveRecord(decision.record);
      } catch {
        // Not recorded, so the next poll tries again. The other events are still announced.
      }
    }
  }

  return {
    configureChannels,

    /** Never rejects, and may be called any number of times with the same events. */
    announceEvents: (events: readonly Event[]) =>
      enqueueTask(() => announceEach(events)).catch(() => undefined),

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
