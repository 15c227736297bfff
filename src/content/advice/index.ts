import type { AdviceSection } from '../types';
import { CARE_SECTIONS } from './care';
import { DANGER_SECTIONS } from './danger';
import { EXTRA_SUPPORT_SECTIONS } from './extraSupport';
import { FIRE_AND_GAS_SECTIONS } from './fireAndGas';
import { FIRST_AID_SECTIONS } from './firstAid';
import { HEIGHTENED_ALERT_SECTIONS } from './heightenedAlert';
import { HOME_SECTIONS } from './home';
import { INFORMATION_SECTIONS } from './information';
import { POWER_CUT_SECTIONS } from './powerCut';
import { TRAVEL_SECTIONS } from './travel';
import { WEATHER_SECTIONS } from './weather';

const SECTIONS = {
  ...HOME_SECTIONS,
  ...INFORMATION_SECTIONS,
  ...WEATHER_SECTIONS,
  ...TRAVEL_SECTIONS,
  ...DANGER_SECTIONS,
  ...FIRST_AID_SECTIONS,
  ...FIRE_AND_GAS_SECTIONS,
  ...CARE_SECTIONS,
  ...EXTRA_SUPPORT_SECTIONS,
  ...POWER_CUT_SECTIONS,
  ...HEIGHTENED_ALERT_SECTIONS,
};

export type AdviceId = keyof typeof SECTIONS;
export const ADVICE_SECTIONS: Record<AdviceId, AdviceSection> = SECTIONS;
export const ADVICE_IDS = Object.keys(SECTIONS) as AdviceId[];
