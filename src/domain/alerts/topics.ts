import { type AlertPreferences, getSubscribedLevels } from './preferences';
import { type Hazard, HAZARDS, WEATHER_LEVELS, type WeatherLevel } from '../events/event';
import { COUNTRY_CODE } from '../places/municipalities';

/** `chosenCodes` must be municipalities that the user picked, never ones derived from position. */
export function getPushTopics(
  preferences: AlertPreferences,
  chosenCodes: readonly string[],
): string[] {
  const codes = [...new Set(chosenCodes)];
  const vmaTopics = preferences.notifyVma ? ['vma', ...codes.map((code) => `vma-${code}`)] : [];
  const weatherTopics = getSubscribedLevels(preferences).flatMap((level) =>
    preferences.notifyHazards.flatMap((hazard) =>
      codes.map((code) => `weather-${level}-${hazard}-${code}`),
    ),
  );
  return [...vmaTopics, ...weatherTopics].sort();
}

type PushTopic =
  | { source: 'vma'; areaCode: string }
  | { source: 'weather'; areaCode: string; level: WeatherLevel; hazard: Hazard };

export function parsePushTopic(topic: string): PushTopic | null {
  const [source, ...parts] = topic.split('-');
  if (source === 'vma') return { source, areaCode: parts[0] ?? COUNTRY_CODE };

  const level = WEATHER_LEVELS.find((name) => name === parts[0]);
  const hazard = HAZARDS.find((name) => name === parts[1]);
  const areaCode = parts[2];
  return source === 'weather' && level && hazard && areaCode
    ? { source, areaCode, level, hazard }
    : null;
}
