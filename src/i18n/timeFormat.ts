// All times are in the phone's time zone, so that they agree with the clock that the user sees.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';

import type { Language } from '@/domain/text/language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import type { Timestamp } from '@/domain/time/timestamps';

import { CALENDAR_NAMES } from './calendarNames';
import type { Translator } from './translator';

type Time = Timestamp | number | Date;

const WEEKDAY_RANGE_DAYS = 6;

function getTimeParts(time: Time, language: Language) {
  const date = new Date(time);
  const names = CALENDAR_NAMES[language];
  return {
    year: date.getFullYear(),
    month: names.months[date.getMonth()],
    shortMonth: names.shortMonths[date.getMonth()],
    day: date.getDate(),
    weekday: names.weekdays[date.getDay()],
    shortWeekday: names.shortWeekdays[date.getDay()],
    clockTime: lightFormat(date, 'HH:mm'),
  };
}

/** "GMT+1", or "GMT+5:30" for a zone with minutes. */
function formatUtcOffset(time: Time): string {
  const offsetMinutes = -new Date(time).getTimezoneOffset();
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `GMT${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** "8 January 2027" */
export function formatDate(time: Time, language: Language): string {
  const { day, month, year } = getTimeParts(time, language);
  return `${day} ${month} ${year}`;
}

/** "14:05" today. A time on any other day carries its date, and in another year its year. */
export function formatTime(time: Time, now: number, language: Language): string {
  const { day, shortMonth, year, clockTime } = getTimeParts(time, language);
  if (differenceInCalendarDays(time, now) === 0) return clockTime;
  if (isSameYear(time, now)) return `${day} ${shortMonth} ${clockTime}`;
  return `${day} ${shortMonth} ${year} ${clockTime}`;
}

/** Like `formatTime`, but "Thursday 07:00" within the coming week. */
export function formatUpcomingTime(time: Time, now: number, language: Language): string {
  const dayCount = differenceInCalendarDays(time, now);
  if (dayCount < 1 || dayCount > WEEKDAY_RANGE_DAYS) return formatTime(time, now, language);
  const { weekday, clockTime } = getTimeParts(time, language);
  return `${weekday} ${clockTime}`;
}

/** "Thu 14 Jan 07:00" */
export function formatDayAndTime(time: Time, language: Language): string {
  const { shortWeekday, day, shortMonth, clockTime } = getTimeParts(time, language);
  return `${shortWeekday} ${day} ${shortMonth} ${clockTime}`;
}

/** For text that is read elsewhere and later: "8 Jan 2027 14:05 (GMT+1)". */
export function formatAbsoluteTime(time: Time, language: Language): string {
  const { day, shortMonth, year, clockTime } = getTimeParts(time, language);
  return `${day} ${shortMonth} ${year} ${clockTime} (${formatUtcOffset(time)})`;
}

export function formatRelativeTime(time: Timestamp, now: number, translator: Translator): string {
  const { t, language } = translator;
  const ageMs = now - Date.parse(time);
  if (ageMs < -MINUTE_MS || ageMs >= DAY_MS) return formatTime(time, now, language);
  if (ageMs < MINUTE_MS) return t('common.time.justNow');
  if (ageMs < HOUR_MS)
    return t('common.time.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
  return t('common.time.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
}
