import type { LocalizedText } from '@/domain/prepare/localizedText';
import type { IconName } from '@/theme/icons';

import type { AdviceId } from './advice';
import type { ActionCardId } from './cards/cardIds';

export interface LibrarySubject {
  id: string;
  icon: IconName;
  title: LocalizedText;
  summary: LocalizedText;
  /** Words that the search counts for every topic, so that "insulin power cut" finds insulin. */
  searchTerms?: LocalizedText;
  cardIds: readonly ActionCardId[];
  /** Leaves out a section whose points are exactly a card's steps. */
  adviceIds: readonly AdviceId[];
  hasSignals?: boolean;
}

/** Every topic, each under one subject. The search indexes them in this order, which breaks ties. */
export const LIBRARY_SUBJECTS: readonly LibrarySubject[] = [
  {
    id: 'first-aid',
    icon: 'medkit',
    title: { sv: 'Första hjälpen', en: 'First aid' },
    summary: { sv: 'HLR, blödning, brännskador och kyla', en: 'CPR, bleeding, burns and cold' },
    searchTerms: { sv: 'första hjälpen', en: 'first aid' },
    cardIds: ['cardiac-arrest', 'choking', 'bleeding'],
    adviceIds: ['burns', 'stroke', 'hypothermia', 'frostbite'],
  },
  {
    id: 'fire-and-gas',
    icon: 'flame',
    title: { sv: 'Brand och gas hemma', en: 'Fire and gas at home' },
    summary: { sv: 'Gaslukt, kolmonoxid och bränsle', en: 'Gas smells, carbon monoxide and fuel' },
    cardIds: ['fire'],
    adviceIds: ['gas-smell', 'fire-and-carbon-monoxide', 'fire-equipment', 'storing-fuel'],
  },
  {
    id: 'power-cut',
    icon: 'flash-off',
    title: { sv: 'Strömavbrott', en: 'Power cut' },
    summary: {
      sv: 'Värme, mat, mobil och hjälpmedel',
      en: 'Warmth, food, phones and medical aids',
    },
    searchTerms: {
      sv: 'strömavbrott elavbrott strömlöst ström el',
      en: 'power cut outage blackout electricity',
    },
    cardIds: ['power-cut'],
    adviceIds: [
      'power-cut-first-steps',
      'power-cut-effects',
      'keeping-warm',
      'flat-without-power',
      'house-without-power',
      'cooking',
      'fridge-and-freezer',
      'saving-battery',
      'care-alarms',
      'medical-aids',
      'chilled-medicine',
      'frozen-pipes',
      'power-returns',
    ],
  },
  {
    id: 'supplies',
    icon: 'basket',
    title: { sv: 'Hemberedskap', en: 'Supplies at home' },
    summary: { sv: 'Vatten, mat, medicin och pengar', en: 'Water, food, medicine and money' },
    cardIds: [],
    adviceIds: [
      'one-week',
      'storing-water',
      'safe-water',
      'private-well',
      'storing-food',
      'medicines',
      'toilet',
      'payments',
    ],
  },
  {
    id: 'warnings',
    icon: 'megaphone',
    title: { sv: 'Varningar och information', en: 'Warnings and information' },
    summary: {
      sv: 'VMA, sirener, 112 och andra språk',
      en: 'VMA, sirens, 112 and other languages',
    },
    cardIds: ['vma'],
    hasSignals: true,
    adviceIds: [
      'vma',
      'se-alert',
      'calling-for-help',
      'information',
      'other-languages',
      'false-information',
      'digital-security',
    ],
  },
  {
    id: 'weather',
    icon: 'thunderstorm',
    title: { sv: 'Väder och natur', en: 'Weather and nature' },
    summary: { sv: 'Storm, översvämning, snö och fjäll', en: 'Storms, floods, snow and mountains' },
    cardIds: [],
    adviceIds: [
      'warning-levels',
      'storm',
      'flooding',
      'thunder',
      'winter-roads',
      'stuck-in-car',
      'mountains',
      'landslides',
      'wildfire',
      'heatwave',
    ],
  },
  {
    id: 'accidents',
    icon: 'warning',
    title: { sv: 'Olyckor och hot', en: 'Accidents and threats' },
    summary: { sv: 'Attentat, utsläpp och utrymning', en: 'Attacks, fumes and evacuation' },
    cardIds: ['attack', 'evacuation'],
    adviceIds: [
      'suspicious-object',
      'gas-and-smoke',
      'nuclear-accident',
      'infection',
      'evacuation',
    ],
  },
  {
    id: 'war',
    icon: 'shield',
    title: { sv: 'Höjd beredskap och krig', en: 'Heightened alert and war' },
    summary: {
      sv: 'Flyglarm, skyddsrum och dina plikter',
      en: 'Air raids, shelters and your duties',
    },
    cardIds: ['air-raid'],
    adviceIds: [
      'heightened-alert',
      'total-defence',
      'air-raid',
      'shelters',
      'shelter-bag',
      'nuclear-attack',
    ],
  },
  {
    id: 'family',
    icon: 'heart',
    title: { sv: 'Ta hand om varandra', en: 'Looking after each other' },
    summary: {
      sv: 'Barn, husdjur, oro och stödlinjer',
      en: 'Children, pets, worry and support lines',
    },
    cardIds: [],
    adviceIds: ['infants', 'children', 'pets', 'worry', 'support-lines'],
  },
  {
    id: 'extra-support',
    icon: 'accessibility',
    title: { sv: 'Extra stöd', en: 'Extra support' },
    summary: { sv: 'Syn, hörsel och rörelseförmåga', en: 'Sight, hearing and mobility' },
    cardIds: [],
    adviceIds: ['extra-support', 'sight', 'hearing', 'mobility'],
  },
];
