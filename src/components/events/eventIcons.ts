import type { Event, EventKind, Hazard } from '@/domain/events/event';

import type { IconName } from '../ui/Icon';

const KIND_ICONS: Record<EventKind, IconName> = {
  vma: 'megaphone',
  news: 'newspaper',
  weatherWarning: 'thunderstorm',
  closure: 'remove-circle',
  accident: 'car',
  disruption: 'trail-sign',
  roadwork: 'construct',
  roadCondition: 'speedometer',
  policeEvent: 'shield',
};

const HAZARD_ICONS: Record<Hazard, IconName> = {
  wind: 'flag',
  rain: 'rainy',
  snow: 'snow',
  slippery: 'footsteps',
  wildfire: 'flame',
  heat: 'sunny',
  other: 'thunderstorm',
};

export function getEventIcon({ kind, weather }: Event): IconName {
  const hazard = weather?.hazards[0];
  return hazard ? HAZARD_ICONS[hazard] : KIND_ICONS[kind];
}
