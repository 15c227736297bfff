import { alerts } from './alerts';
import { common } from './common';
import { events } from './events';
import { home } from './home';
import { map } from './map';
import { onboarding } from './onboarding';
import { places } from './places';
import { prepare } from './prepare';
import { settings } from './settings';
import { shelters } from './shelters';
import { status } from './status';
import { supplies } from './supplies';
import { transfer } from './transfer';

export const ENGLISH_TEXTS = {
  alerts,
  common,
  events,
  home,
  map,
  onboarding,
  places,
  prepare,
  settings,
  shelters,
  status,
  supplies,
  transfer,
};
