import { addDays } from 'date-fns/addDays';

import { addCalendarMonths, type CalendarDate, toCalendarDate, toLocalDate } from './calendarDate';
import type { ChecklistItem, ChecklistState, DateKind } from './checklist';
import { getStock } from './stock';

export const REMINDER_LEAD_DAYS = 7;
export const DUE_SOON_DAYS = 30;
/** A review looks ahead to the next one, which is at most this many days later. */
export const REVIEW_PERIOD_DAYS = 98;

export interface DatedItem {
  item: ChecklistItem;
  date: CalendarDate;
  dateKind: DateKind;
}

export type DueStatus = 'overdue' | 'dueSoon' | 'later';

function getLimitDate(today: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(today), dayCount));
}

export function getDueStatus(date: CalendarDate, today: CalendarDate): DueStatus {
  if (date < today) return 'overdue';
  return date <= getLimitDate(today, DUE_SOON_DAYS) ? 'dueSoon' : 'later';
}

/** True from the day of the first reminder. */
export function needsCheck(date: CalendarDate, today: CalendarDate): boolean {
  return date <= getLimitDate(today, REMINDER_LEAD_DAYS);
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

/** Excludes overdue items. */
export function getItemsDueWithin(
  datedItems: readonly DatedItem[],
  today: CalendarDate,
  dayCount: number,
): DatedItem[] {
  const lastDate = getLimitDate(today, dayCount);
  return datedItems.filter(({ date }) => date >= today && date <= lastDate);
}

/** True when a review has something to show. `datedItems` must be sorted. */
export function isAnythingDue([earliest]: readonly DatedItem[], today: CalendarDate): boolean {
  return earliest !== undefined && earliest.date <= getLimitDate(today, REVIEW_PERIOD_DAYS);
}

/** Null unless the item has a check interval, some of it is at home, and it has no date. */
export function suggestCheckDate(item: ChecklistItem, state: ChecklistState): CalendarDate | null {
  if (!item.checkIntervalMonths || state.details[item.id]?.date) return null;
  if (!getStock(item, state)?.held) return null;
  return addCalendarMonths(state.today, item.checkIntervalMonths);
}
