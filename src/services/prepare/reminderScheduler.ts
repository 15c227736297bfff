import isEqual from 'fast-deep-equal';

import { planReminders, type Reminder } from '@/domain/prepare/dueDates';
import { truncateText } from '@/domain/text/normalization';
import { getTranslator, type Translator } from '@/i18n/translator';
import { selectDatedItems } from '@/redux/prepareSelectors';

import type { ScheduledNotification } from '../alerts/alertServices';
import { createSerialQueue } from '../async/serialQueue';
import { createErrorLogger } from '../diagnostics/errorLog';
import type { Runtime } from '../runtime';

const MAX_ITEM_LIST_LENGTH = 200;

function buildNotification(reminder: Reminder, { t, language }: Translator): ScheduledNotification {
  const { guideId, dueDate, time, items } = reminder;
  const itemList = items.map((item) => item.title[language]).join(', ');
  return {
    id: `reminder-${guideId}-${dueDate}`,
    channel: 'quiet',
    // Not the guide's name: "Power cut" or "Heightened alert" would read as a warning.
    title: t('prepare.dates.reminderTitle'),
    body: t('prepare.dates.reminderBody', { items: truncateText(itemList, MAX_ITEM_LIST_LENGTH) }),
    path: `/prepare/${guideId}?itemId=${encodeURIComponent(items[0]?.id ?? '')}`,
    date: time,
  };
}

export function createReminderScheduler({ services, store, notifier, getLanguage }: Runtime) {
  const { notifications } = services;
  const enqueueTask = createSerialQueue();
  const isOnboarded = () => store.getState().settings.isOnboarded;
  /** Null when unknown: at launch, and after a failed call. */
  let scheduled: ScheduledNotification[] | null = null;

  function buildSchedule(): ScheduledNotification[] {
    const state = store.getState();
    const translator = getTranslator(getLanguage());
    return planReminders(selectDatedItems(state), Date.now()).map((reminder) =>
      buildNotification(reminder, translator),
    );
  }

  async function applySchedule(): Promise<void> {
    const permission = await notifications.getPermission();
    const schedule = permission === 'granted' ? buildSchedule() : [];
    if (isEqual(schedule, scheduled)) return;
    if (schedule.length > 0) await notifier.configureChannels();

    scheduled = null;
    // "Clear local data" undoes onboarding and cancels the reminders itself.
    if (!isOnboarded()) return;
    await notifications.replaceScheduled(schedule);
    // A clear during that call cancelled only the reminders that existed at that moment.
    if (isOnboarded()) scheduled = schedule;
    else await notifications.replaceScheduled([]);
  }

  return {
    /** Never rejects. After a failure, the next call schedules everything again. */
    syncReminders: () => enqueueTask(applySchedule).catch(createErrorLogger('Schedule reminders')),
  };
}
