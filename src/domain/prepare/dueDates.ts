import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { setHours } from 'date-fns/setHours';

import { type CalendarDate, toCalendarDate, toLocalDate } from './calendarDate';
import {
  type ChecklistItem,
  type ChecklistState,
  type DateKind,
  getItemStatus,
  type GuideId,
} from './checklist';

const DUE_SOON_DAYS = 30;
const REMINDER_LEAD_DAYS = 7;
const REMINDER_HOUR = 10;
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDERS = 60;

export interface DatedItem {
  item: ChecklistItem;
  date: CalendarDate;
  dateKind: DateKind;
}

export interface Reminder {
  guideId: GuideId;
  dueDate: CalendarDate;
  time: Date;
  items: ChecklistItem[];
}

export type DueStatus = 'overdue' | 'dueSoon' | 'later';

function getDueSoonLimit(today: CalendarDate): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(today), DUE_SOON_DAYS));
}

export function getDueStatus(date: CalendarDate, today: CalendarDate): DueStatus {
  if (date < today) return 'overdue';
  return date <= getDueSoonLimit(today) ? 'dueSoon' : 'later';
}

/** The items that have a date, earliest first. */
export function getDatedItems(
  items: readonly ChecklistItem[],
  details: ChecklistState['details'],
): DatedItem[] {
  return items
    .flatMap((item) => {
      const entry = details[item.id];
      return entry?.date ? { item, date: entry.date, dateKind: entry.dateKind } : [];
    })
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}

/** Includes overdue items. */
export function getItemsDueSoon(datedItems: readonly DatedItem[], today: CalendarDate) {
  const lastDate = getDueSoonLimit(today);
  return datedItems.filter(({ date }) => date <= lastDate);
}

/** Null unless the item is done, has a check interval and has no date later than its tick. */
export function suggestCheckDate(item: ChecklistItem, state: ChecklistState): CalendarDate | null {
  const tick = state.ticks[item.id];
  if (!item.checkIntervalMonths || !tick || getItemStatus(item, state) !== 'done') return null;
  const checkTime = Date.parse(tick.checkedAt);
  const currentDate = state.details[item.id]?.date;
  if (currentDate && currentDate > toCalendarDate(checkTime)) return null;
  return toCalendarDate(addMonths(checkTime, item.checkIntervalMonths));
}

/** Null when the time has passed. */
export function getReminderTime(dueDate: CalendarDate, now: number): Date | null {
  const time = setHours(addDays(toLocalDate(dueDate), -REMINDER_LEAD_DAYS), REMINDER_HOUR);
  return time.getTime() > now ? time : null;
}

/** One reminder per guide and date. `datedItems` must be sorted, so that the earliest are kept. */
export function planReminders(datedItems: readonly DatedItem[], now: number): Reminder[] {
  const reminders = new Map<string, Reminder>();
  for (const { item, date } of datedItems) {
    const time = getReminderTime(date, now);
    if (!time) continue;
    const key = `${item.guideId}/${date}`;
    const reminder = reminders.get(key);
    if (reminder) reminder.items.push(item);
    else reminders.set(key, { guideId: item.guideId, dueDate: date, time, items: [item] });
  }
  return [...reminders.values()].slice(0, MAX_REMINDERS);
}
