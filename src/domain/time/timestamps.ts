import { HOUR_MS, MINUTE_MS } from './durations';

/** An instant in `Date.toISOString()` form. Such strings sort chronologically. */
export type Timestamp = string;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

// Other centuries are placeholders, such as 0001 and 9999, and read as no time.
const DATE_TIME_PATTERN =
  /^((?:19|20)\d{2})-(\d{1,2})-(\d{1,2})[T ]+(\d{1,2})[:.](\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)? *(?:(Z)|([+-])(\d{2}):?(\d{2})?)?$/i;

/**
 * Parses the date-time spellings that sources send, to whole seconds. `Date.parse` is not used
 * because engines disagree on non-ISO input. Text without an offset is Swedish local time.
 */
export function parseTimestamp(text: string): Timestamp | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hour, minute, second, utcMarker, sign, offsetHours, offsetMinutes] =
    match;

  const wallClock = new Date(
    Date.UTC(
      Number(year),
      Number(month) - 1,
      Number(day),
      Number(hour),
      Number(minute),
      Number(second ?? 0),
    ),
  );
  const hasOverflow =
    wallClock.getUTCMonth() !== Number(month) - 1 ||
    wallClock.getUTCDate() !== Number(day) ||
    wallClock.getUTCMinutes() !== Number(minute);
  if (hasOverflow) return null;

  const wallClockMs = wallClock.getTime();
  if (utcMarker) return toTimestamp(wallClockMs);
  if (!sign) return toTimestamp(wallClockMs - getSwedishOffsetMs(wallClockMs - HOUR_MS));
  const offsetMs = Number(offsetHours) * HOUR_MS + Number(offsetMinutes ?? 0) * MINUTE_MS;
  return toTimestamp(sign === '+' ? wallClockMs - offsetMs : wallClockMs + offsetMs);
}

const MARCH = 2;
const OCTOBER = 9;

/** Sweden's UTC offset by the EU rule, so that it does not depend on the engine's zone data. */
export function getSwedishOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getTransitionMs(year, MARCH) && epochMs < getTransitionMs(year, OCTOBER);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

/** 01:00 UTC on the last Sunday of a 31-day month. */
function getTransitionMs(year: number, monthIndex: number): number {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}
