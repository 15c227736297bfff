import type { CalendarDate } from './calendarDate';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getSwedishOffsetMs, toTimestamp } from '../time/timestamps';

export interface SignalPattern {
  toneSeconds: number;
  silenceSeconds: number;
  totalSeconds: number;
}

/** The second at which each tone starts, within the first `windowSeconds` of the signal. */
export function getToneOffsets(pattern: SignalPattern, windowSeconds: number): number[] {
  const periodSeconds = pattern.toneSeconds + pattern.silenceSeconds;
  const toneCount = Math.ceil(Math.min(pattern.totalSeconds, windowSeconds) / periodSeconds);
  return Array.from({ length: toneCount }, (_, index) => index * periodSeconds);
}

const TEST_MONTH_INDEXES = [2, 5, 8, 11];
const MONDAY = 1;
/** The only public holiday that can fall on the first Monday of a test month. */
const NATIONAL_DAY = { monthIndex: 5, day: 6 };
const MORNING_OFFSET_MS = 5 * HOUR_MS;
/** The all clear, which sounds at 15:05 Swedish time, has ended by then. */
const TEST_END_OFFSET_MS = 15 * HOUR_MS + 6 * MINUTE_MS;

/** Midnight UTC on the month's first working Monday. */
function getTestDayMs(year: number, monthIndex: number): number {
  const firstWeekday = new Date(Date.UTC(year, monthIndex, 1)).getUTCDay();
  const day = 1 + ((MONDAY - firstWeekday + 7) % 7);
  const isHoliday = monthIndex === NATIONAL_DAY.monthIndex && day === NATIONAL_DAY.day;
  return Date.UTC(year, monthIndex, isHoliday ? day + 7 : day);
}

/** The date in Sweden of the next test, or of the one in progress. */
export function getNextSirenTestDate(now: number): CalendarDate {
  const year = new Date(now).getUTCFullYear();
  const testDayMs =
    TEST_MONTH_INDEXES.map((monthIndex) => getTestDayMs(year, monthIndex)).find(
      (dayMs) => dayMs + TEST_END_OFFSET_MS - getSwedishOffsetMs(dayMs) > now,
    ) ?? getTestDayMs(year + 1, Math.min(...TEST_MONTH_INDEXES));
  return toTimestamp(testDayMs).slice(0, 'yyyy-MM-dd'.length);
}

/** True on a test day, from the morning until the test is over. */
export function isSirenTestUpcoming(now: number): boolean {
  const swedishTime = now + getSwedishOffsetMs(now);
  return toTimestamp(swedishTime - MORNING_OFFSET_MS).startsWith(getNextSirenTestDate(now));
}
