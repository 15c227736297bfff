import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { ChecklistItem } from '@/domain/prepare/checklist';
import type { DatedItem } from '@/domain/prepare/dueDates';
import { hasBegunChecklist } from '@/domain/prepare/progress';
import { planReminders, planReviews, type Reminder } from '@/domain/prepare/reminders';
import type { Language } from '@/domain/text/language';
import { truncateText } from '@/domain/text/normalization';
import { MINUTE_MS } from '@/domain/time/durations';
import { getTranslator, type Translator } from '@/i18n/translator';
import { selectDatedItems } from '@/redux/prepareSelectors';

import type { ScheduledNotification } from '../alerts/alertServices';
import { subscribeToValue } from '../async/observable';
import { createSerialQueue } from '../async/serialQueue';
import { createErrorLogger } from '../diagnostics/errorLog';
import type { Runtime } from '../runtime';

const MAX_ITEM_LIST_LENGTH = 200;

function getItemPath({ id, guideId, bundle }: ChecklistItem): string {
  const screenPath = bundle ? `bundle/${bundle.id}` : guideId;
  return `/prepare/${screenPath}?itemId=${encodeURIComponent(id)}`;
}

function buildReminder(reminder: Reminder, { t, language }: Translator): ScheduledNotification {
  const { stage, dueDate, time, items } = reminder;
  const itemList = items.map((item) => item.title[language]).join(', ');
  return {
    id: `reminder-${items[0].guideId}-${dueDate}-${stage}`,
    channel: 'quiet',
    // Not the guide's name: "Power cut" or "Heightened alert" would read as a warning.
    title: t('prepare.dates.reminderTitle'),
    body: t(`prepare.dates.reminderBodies.${stage}`, {
      items: truncateText(itemList, MAX_ITEM_LIST_LENGTH),
    }),
    path: getItemPath(items[0]),
    date: time,
  };
}

function buildReviews(now: number, { t }: Translator): ScheduledNotification[] {
  return planReviews(now).map(({ date, time }) => ({
    id: `review-${date}`,
    channel: 'quiet',
    title: t('supplies.review.notificationTitle'),
    body: t('supplies.review.notificationBody'),
    path: '/prepare/review',
    date: time,
  }));
}

function buildNotifications(
  datedItems: readonly DatedItem[],
  offersReview: boolean,
  language: Language,
  now: number,
): ScheduledNotification[] {
  const translator = getTranslator(language);
  return [
    ...planReminders(datedItems, now).map((reminder) => buildReminder(reminder, translator)),
    ...(offersReview ? buildReviews(now, translator) : []),
  ];
}

export function createReminderScheduler({ services, store, notifier, getLanguage }: Runtime) {
  const { notifications } = services;
  const enqueueTask = createSerialQueue();
  const isOnboarded = () => store.getState().settings.isOnboarded;
  /** Null when unknown: at launch, and after a failed call. */
  let scheduled: ScheduledNotification[] | null = null;
  // Every tick causes a sync, and few of them change the schedule.
  const getNotifications = lruMemoize(buildNotifications);

  function buildSchedule(): ScheduledNotification[] {
    const state = store.getState();
    const offersReview = state.settings.notifyReview && hasBegunChecklist(state.prepare);
    const minuteStart = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    return getNotifications(selectDatedItems(state), offersReview, getLanguage(), minuteStart);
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

  /** Never rejects. After a failure, the next call schedules everything again. */
  const syncReminders = () =>
    enqueueTask(applySchedule).catch(createErrorLogger('Schedule reminders'));
  subscribeToValue(store, () => store.getState().settings.notifyReview, syncReminders);
  return { syncReminders };
}
