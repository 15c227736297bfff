import type { EventState } from '@/domain/events/lifecycle';
import type { LocalizedText } from '@/domain/prepare/localizedText';

import { ADVICE_SECTIONS, type AdviceId } from './advice';
import { getEventAdviceIds } from './eventAdvice';

const POWER_CUT_ITEM_IDS = [
  'drinking-water',
  'food-store',
  'torch',
  'radio',
  'power-bank',
  'spare-batteries',
];

/** The checklist items that each hazard's advice relies on, the most important first. */
const ITEM_IDS_BY_ADVICE: Partial<Record<AdviceId, readonly string[]>> = {
  storm: [...POWER_CUT_ITEM_IDS, 'warm-clothes-and-bedding', 'prescription-medicine', 'cash'],
  'winter-roads': [
    'prescription-medicine',
    'infant-food',
    ...POWER_CUT_ITEM_IDS,
    'warm-clothes-and-bedding',
  ],
  flooding: [...POWER_CUT_ITEM_IDS, 'water-containers', 'important-papers'],
  heatwave: ['drinking-water', 'frozen-bottles'],
  thunder: ['torch', 'radio', 'power-bank'],
  wildfire: ['radio', 'id-and-keys', 'bag-medicine', 'important-papers', 'pet-carrier'],
  hypothermia: ['warm-clothes-and-bedding'],
};

interface HazardPreparation {
  adviceIds: AdviceId[];
  /** What to do beforehand, or the main section's points where it has no such steps. */
  steps: readonly LocalizedText[];
  itemIds: string[];
}

export function getHazardPreparation(state: EventState): HazardPreparation {
  const adviceIds = getEventAdviceIds(state);
  const pointLists = adviceIds.map((adviceId) => ADVICE_SECTIONS[adviceId].points);
  const steps = pointLists.flat().filter(({ isPreparation }) => isPreparation);
  return {
    adviceIds,
    steps: steps.length > 0 ? steps : (pointLists[0] ?? []),
    itemIds: [...new Set(adviceIds.flatMap((adviceId) => ITEM_IDS_BY_ADVICE[adviceId] ?? []))],
  };
}
