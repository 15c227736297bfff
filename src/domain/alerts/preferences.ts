import { type Event, type Hazard, WEATHER_LEVELS, type WeatherLevel } from '../events/event';

export const WEATHER_THRESHOLDS = ['orange', 'red', 'off'] as const;

export interface AlertPreferences {
  notifyVma: boolean;
  notifyNews: boolean;
  notifyWeatherMinLevel: (typeof WEATHER_THRESHOLDS)[number];
  notifyHazards: readonly Hazard[];
}

export function getSubscribedLevels({ notifyWeatherMinLevel }: AlertPreferences): WeatherLevel[] {
  if (notifyWeatherMinLevel === 'off') return [];
  return WEATHER_LEVELS.slice(WEATHER_LEVELS.indexOf(notifyWeatherMinLevel));
}

export function isSubscribedTo(
  { kind, weather }: Event,
  preferences: AlertPreferences,
  level = weather?.level,
): boolean {
  if (kind === 'vma') return preferences.notifyVma;
  if (kind === 'news') return preferences.notifyNews;
  if (!weather || !level) return false;
  return (
    getSubscribedLevels(preferences).includes(level) &&
    weather.hazards.some((hazard) => preferences.notifyHazards.includes(hazard))
  );
}
