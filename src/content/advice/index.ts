import type { GuideId } from '@/domain/prepare/checklist';
import type { LocalizedText } from '@/domain/prepare/localizedText';

import type { AdviceSection } from '../types';
import { CARE_SECTIONS } from './care';
import { DANGER_SECTIONS } from './danger';
import { FIRST_AID_SECTIONS } from './firstAid';
import { HEIGHTENED_ALERT_SECTIONS } from './heightenedAlert';
import { HOME_SECTIONS } from './home';
import { INFORMATION_SECTIONS } from './information';
import { POWER_CUT_SECTIONS } from './powerCut';
import { WEATHER_SECTIONS } from './weather';

const SECTIONS = {
  ...HOME_SECTIONS,
  ...INFORMATION_SECTIONS,
  ...WEATHER_SECTIONS,
  ...DANGER_SECTIONS,
  ...FIRST_AID_SECTIONS,
  ...CARE_SECTIONS,
  ...POWER_CUT_SECTIONS,
  ...HEIGHTENED_ALERT_SECTIONS,
};

export type AdviceId = keyof typeof SECTIONS;
export const ADVICE_SECTIONS: Record<AdviceId, AdviceSection> = SECTIONS;
export const ADVICE_IDS = Object.keys(SECTIONS) as AdviceId[];

interface AdviceGroup {
  heading: LocalizedText;
  adviceIds: readonly AdviceId[];
}

/** A section may appear in more than one guide. */
export const ADVICE_GROUPS: Record<GuideId, readonly AdviceGroup[]> = {
  crisis: [
    {
      heading: { sv: 'Hemberedskap', en: 'At home' },
      adviceIds: [
        'one-week',
        'storing-water',
        'safe-water',
        'storing-food',
        'payments',
        'toilet',
        'medicines',
      ],
    },
    {
      heading: { sv: 'Varningar och information', en: 'Warnings and information' },
      adviceIds: [
        'vma',
        'se-alert',
        'information',
        'calling-for-help',
        'false-information',
        'digital-security',
      ],
    },
    {
      heading: { sv: 'Väder och natur', en: 'Weather and nature' },
      adviceIds: [
        'warning-levels',
        'storm',
        'flooding',
        'winter-roads',
        'frostbite',
        'hypothermia',
        'mountains',
        'wildfire',
        'heatwave',
        'thunder',
      ],
    },
    {
      heading: { sv: 'Olyckor och andra faror', en: 'Accidents and other dangers' },
      adviceIds: [
        'gas-and-smoke',
        'nuclear-accident',
        'attack',
        'bleeding',
        'infection',
        'evacuation',
      ],
    },
    {
      heading: { sv: 'Ta hand om varandra', en: 'Looking after each other' },
      adviceIds: ['extra-support', 'children', 'worry', 'pets'],
    },
  ],
  'power-cut': [
    {
      heading: { sv: 'När strömmen går', en: 'When the power goes' },
      adviceIds: ['power-cut-first-steps', 'power-cut-effects'],
    },
    {
      heading: { sv: 'Värme och mat', en: 'Warmth and food' },
      adviceIds: ['keeping-warm', 'fire-and-carbon-monoxide', 'cooking', 'fridge-and-freezer'],
    },
    {
      heading: { sv: 'Om det drar ut på tiden', en: 'If it goes on' },
      adviceIds: ['frozen-pipes', 'toilet', 'information', 'calling-for-help'],
    },
    { heading: { sv: 'Efteråt', en: 'Afterwards' }, adviceIds: ['power-returns'] },
  ],
  'heightened-alert': [
    {
      heading: { sv: 'Vad det innebär', en: 'What it means' },
      adviceIds: ['heightened-alert', 'total-defence', 'false-information'],
    },
    {
      heading: { sv: 'Skydd', en: 'Taking cover' },
      adviceIds: ['air-raid', 'shelters', 'shelter-bag', 'nuclear-attack', 'bleeding'],
    },
    {
      heading: { sv: 'Om ni måste lämna hemmet', en: 'If you have to leave home' },
      adviceIds: ['evacuation', 'pets'],
    },
  ],
};
