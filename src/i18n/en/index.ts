import { alerts } from './alerts';
import { common } from './common';
import { events } from './events';
import { onboarding } from './onboarding';
import { places } from './places';
import { prepare } from './prepare';
import { settings } from './settings';
import { status } from './status';

export const ENGLISH_TEXTS = {
  alerts,
  common,
  events,
  onboarding,
  places,
  prepare,
  settings,
  status,
};
