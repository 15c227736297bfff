import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** `yyyy-MM-dd`, the same day in every time zone. Such strings sort chronologically. */
export type CalendarDate = string;

/** The day on which `time` falls in the phone's time zone. */
export function toCalendarDate(time: Date | number): CalendarDate {
  return formatISO(time, { representation: 'date' });
}

/** The start of `date` in the phone's time zone. `new Date(date)` would use UTC. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(toLocalDate(text));
}
