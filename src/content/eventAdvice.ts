import type { Hazard, WeatherDetail } from '@/domain/events/event';
import type { EventState } from '@/domain/events/lifecycle';

import type { AdviceId } from './advice';

const ADVICE_BY_HAZARD: Record<Hazard, readonly AdviceId[]> = {
  wind: ['storm', 'power-cut-first-steps'],
  rain: ['flooding'],
  snow: ['winter-roads'],
  slippery: ['winter-roads'],
  wildfire: ['wildfire'],
  heat: ['heatwave'],
  other: [],
};

/** SMHI's event codes that their hazard alone would give the wrong advice, or none. */
const ADVICE_BY_WEATHER_CODE = new Map<string, readonly AdviceId[]>([
  ['FLOODING', ['flooding']],
  ['HIGH_FLOW', ['flooding']],
  ['HIGH_SEALEVEL', ['flooding']],
  ['THUNDER', ['thunder']],
  ['STRONG_COOLING', ['hypothermia', 'frostbite']],
  ['WIND_MOUNTAINS', ['mountains', 'hypothermia']],
  ['WIND_MOUNTAINS_SNOW', ['mountains', 'hypothermia', 'frostbite']],
]);

function getWeatherAdviceIds({ hazards, code, level, isAtSea }: WeatherDetail): AdviceId[] {
  if (isAtSea) return [];
  const adviceIds = new Set(
    ADVICE_BY_WEATHER_CODE.get(code) ?? hazards.flatMap((hazard) => ADVICE_BY_HAZARD[hazard]),
  );
  if (level && level !== 'message') adviceIds.add('warning-levels');
  return [...adviceIds];
}

/**
 * The sections that fit an event, chosen from its classification and never from its text: most
 * VMAs do not tell people to go indoors, so a guessed hazard could contradict the issuer.
 */
export function getEventAdviceIds({ event, isEnded, isRoutine }: EventState): AdviceId[] {
  if (event.isTest || isEnded) return [];
  if (event.weather) return getWeatherAdviceIds(event.weather);
  if (event.kind === 'vma') return ['vma'];
  if (event.kind === 'news' && !isRoutine) return ['information'];
  if (event.kind === 'roadCondition' && event.severity !== 'info') return ['winter-roads'];
  if (event.kind === 'policeEvent' && !isRoutine) return ['attack'];
  return [];
}
