import type { GuideId } from '@/domain/prepare/checklist';
import {
  type Household,
  type HouseholdCondition,
  meetsCondition,
} from '@/domain/prepare/household';
import type { LocalizedText } from '@/domain/prepare/localizedText';

import type { AdviceId } from './advice';

interface AdviceGroup {
  heading: LocalizedText;
  adviceIds: readonly AdviceId[];
}

/** The advice that goes with each guide's checklist. The library holds the rest. */
export const GUIDE_ADVICE: Record<GuideId, readonly AdviceGroup[]> = {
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
      heading: { sv: 'När något händer', en: 'When something happens' },
      adviceIds: ['vma', 'information', 'calling-for-help'],
    },
  ],
  'power-cut': [
    {
      heading: { sv: 'När strömmen går', en: 'When the power goes' },
      adviceIds: ['power-cut-first-steps', 'power-cut-effects', 'saving-battery'],
    },
    {
      heading: { sv: 'Värme och mat', en: 'Warmth and food' },
      adviceIds: ['keeping-warm', 'fire-and-carbon-monoxide', 'cooking', 'fridge-and-freezer'],
    },
    {
      heading: { sv: 'Om någon är beroende av el', en: 'If someone depends on electricity' },
      adviceIds: ['care-alarms', 'medical-aids', 'chilled-medicine'],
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

type ConditionalAdvice = readonly [HouseholdCondition, ...AdviceId[]];

const HOUSEHOLD_ADVICE: Record<GuideId, readonly ConditionalAdvice[]> = {
  crisis: [
    ['hasWell', 'private-well'],
    ['hasCar', 'winter-roads', 'stuck-in-car'],
    ['infants', 'infants'],
    ['pets', 'pets'],
  ],
  'power-cut': [
    ['hasPoweredAid', 'medical-aids'],
    ['hasCareAlarm', 'care-alarms'],
    ['hasChilledMedicine', 'chilled-medicine'],
    ['flat', 'flat-without-power', 'storing-fuel'],
    ['house', 'house-without-power', 'storing-fuel'],
    ['hasWell', 'private-well'],
  ],
  'heightened-alert': [['childrenOrInfants', 'children']],
};

/** The sections that the household's answers call for. */
export function getHouseholdAdviceIds(guideId: GuideId, household: Household): AdviceId[] {
  return HOUSEHOLD_ADVICE[guideId].flatMap(([condition, ...adviceIds]) =>
    meetsCondition(household, condition) ? adviceIds : [],
  );
}

/** The guide's advice, led by the household's own. No section is listed twice. */
export function getGuideAdvice(guideId: GuideId, household: Household): AdviceGroup[] {
  const householdIds = getHouseholdAdviceIds(guideId, household);
  return [
    { heading: { sv: 'För ditt hem', en: 'For your home' }, adviceIds: householdIds },
    ...GUIDE_ADVICE[guideId].map(({ heading, adviceIds }) => ({
      heading,
      adviceIds: adviceIds.filter((id) => !householdIds.includes(id)),
    })),
  ].filter(({ adviceIds }) => adviceIds.length > 0);
}
