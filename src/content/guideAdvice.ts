import type { GuideId } from '@/domain/prepare/checklist';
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
