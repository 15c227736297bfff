import { alerts } from './alerts';
import { common } from './common';
import { events } from './events';
import { onboarding } from './onboarding';
import { places } from './places';
import { settings } from './settings';
import { status } from './status';

export const SWEDISH_TEXTS = { alerts, common, events, onboarding, places, settings, status };
