import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { sv } from 'date-fns/locale/sv';

import type { Language } from '@/domain/text/language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import type { Timestamp } from '@/domain/time/timestamps';

import type { Translator } from './translator';

type Time = Timestamp | number | Date;

const WEEKDAY_RANGE_DAYS = 6;

/** In the phone's time zone, so that times agree with the clock that the user sees. */
function formatPattern(time: Time, pattern: string, language: Language): string {
  return format(time, pattern, { locale: language === 'sv' ? sv : undefined });
}

/** "8 January 2027" */
export function formatDate(time: Time, language: Language): string {
  return formatPattern(time, 'd MMMM yyyy', language);
}

/** "14:05" today. A time on any other day carries its date, and in another year its year. */
export function formatTime(time: Time, now: number, language: Language): string {
  if (differenceInCalendarDays(time, now) === 0) return formatPattern(time, 'HH:mm', language);
  return formatPattern(time, isSameYear(time, now) ? 'd MMM HH:mm' : 'd MMM yyyy HH:mm', language);
}

/** Like `formatTime`, but "Thursday 07:00" within the coming week. */
export function formatUpcomingTime(time: Time, now: number, language: Language): string {
  const dayCount = differenceInCalendarDays(time, now);
  if (dayCount < 1 || dayCount > WEEKDAY_RANGE_DAYS) return formatTime(time, now, language);
  return formatPattern(time, 'EEEE HH:mm', language);
}

/** "Thu 14 Jan 07:00" */
export function formatDayAndTime(time: Time, language: Language): string {
  return formatPattern(time, 'EEE d MMM HH:mm', language);
}

/** For text that is read elsewhere and later: "8 Jan 2027 14:05 (GMT+1)". */
export function formatAbsoluteTime(time: Time, language: Language): string {
  return formatPattern(time, 'd MMM yyyy HH:mm (O)', language);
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
