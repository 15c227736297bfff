import { type Event, WEATHER_LEVELS, type WeatherLevel } from '../events/event';
import { getEndTime, hasEnded } from '../events/lifecycle';
import { HOUR_MS } from '../time/durations';

/** A warning that is withdrawn and returns within this time is still the same warning. */
export const REISSUE_WINDOW_MS = HOUR_MS;

export function getLevelRank(level: WeatherLevel | null | undefined): number {
  return level ? WEATHER_LEVELS.indexOf(level) : -1;
}

export function isListed(event: Event, now: number): boolean {
  return !hasEnded(event, now) && event.missingSince === null;
}

/** Event ids are `weather-<warning id>-<area id>`. */
export function areAreasOfOneWarning(a: Event, b: Event): boolean {
  const getWarningId = ({ id }: Event) => id.slice(0, id.lastIndexOf('-'));
  return a.weather !== null && getWarningId(a) === getWarningId(b);
}

/** True when `event` takes over from `earlier`, which the source has withdrawn. */
export function isReissueOf(event: Event, earlier: Event, now: number): boolean {
  return (
    event.weather !== null &&
    event.weather.code === earlier.weather?.code &&
    !isListed(earlier, now) &&
    now - getEndTime(earlier) < REISSUE_WINDOW_MS &&
    (earlier.expiresAt === null || (event.startsAt ?? '') <= earlier.expiresAt)
  );
}

/** True when a real VMA, or a warning above a message, is in force in the municipality. */
export function isWarningInForce(events: readonly Event[], code: string, now: number): boolean {
  return events.some(
    (event) =>
      event.areas.includes(code) &&
      isListed(event, now) &&
      !event.isTest &&
      event.severity !== 'info' &&
      (event.startsAt === null || Date.parse(event.startsAt) <= now),
  );
}
