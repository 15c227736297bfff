import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';

import { type CalendarDate, toLocalDate } from './calendarDate';
import type { ChecklistItem } from './checklist';
import { type DatedItem, REMINDER_LEAD_DAYS } from './dueDates';
import { getNextSirenTestDate } from './sirens';
import { DAY_MS } from '../time/durations';

const REMINDER_HOUR = 10;
/** Days from the due date. */
const STAGE_OFFSETS = { weekAhead: -REMINDER_LEAD_DAYS, today: 0, passed: 1 } as const;
type ReminderStage = keyof typeof STAGE_OFFSETS;

/** Together these stay under the 64 scheduled notifications that iOS keeps. */
const MAX_REMINDERS = 56;
const REVIEW_COUNT = 4;

interface ReminderTime {
  stage: ReminderStage;
  time: Date;
}

export interface Reminder extends ReminderTime {
  dueDate: CalendarDate;
  /** All from one guide. */
  items: [ChecklistItem, ...ChecklistItem[]];
}

function getStageTime(date: CalendarDate, stage: ReminderStage): Date {
  return setHours(addDays(toLocalDate(date), STAGE_OFFSETS[stage]), REMINDER_HOUR);
}

/** A week ahead and on the day. When both are over, the morning after, if that is still to come. */
export function getReminderTimes(dueDate: CalendarDate, now: number): ReminderTime[] {
  const getFutureTimes = (...stages: ReminderStage[]) =>
    stages
      .map((stage) => ({ stage, time: getStageTime(dueDate, stage) }))
      .filter(({ time }) => time.getTime() > now);
  const times = getFutureTimes('weekAhead', 'today');
  return times.length > 0 ? times : getFutureTimes('passed');
}

/** Items with the same guide and date share their reminders. The earliest are kept. */
export function planReminders(datedItems: readonly DatedItem[], now: number): Reminder[] {
  const groups = new Map<string, Pick<Reminder, 'dueDate' | 'items'>>();
  for (const { item, date } of datedItems) {
    const key = `${item.guideId}/${date}`;
    const group = groups.get(key);
    if (group) group.items.push(item);
    else groups.set(key, { dueDate: date, items: [item] });
  }
  return [...groups.values()]
    .flatMap((group) => getReminderTimes(group.dueDate, now).map((time) => ({ ...group, ...time })))
    .sort((a, b) => a.time.getTime() - b.time.getTime())
    .slice(0, MAX_REMINDERS);
}

/** The siren test days of the coming year, each with the time of its notification. */
export function planReviews(now: number): { date: CalendarDate; time: Date }[] {
  const reviews = [];
  let date = getNextSirenTestDate(now);
  while (reviews.length < REVIEW_COUNT) {
    const time = getStageTime(date, 'today');
    if (time.getTime() > now) reviews.push({ date, time });
    date = getNextSirenTestDate(Date.parse(date) + DAY_MS);
  }
  return reviews;
}
