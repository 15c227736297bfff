import type { ActionCardId } from './actionCardIds';
import type { AdviceId } from './advice';
import { DANGER_SECTIONS } from './advice/danger';
import type { Advice } from './types';

/** A "Do this now" card. Its points are steps, in order. */
interface ActionCard extends Advice {
  relatedAdviceIds: readonly AdviceId[];
  /** Set only where calling 112 is one of the steps, since needless calls block the line. */
  hasEmergencyCall?: boolean;
}

export const ACTION_CARDS: Record<ActionCardId, ActionCard> = {
  vma: {
    sources: ['mcf', 'krisinformation'],
    page: 'brochure',
    relatedAdviceIds: ['vma', 'gas-and-smoke', 'calling-for-help'],
    points: [
      { sv: 'Gå inomhus när du hör signalen.', en: 'Go inside when you hear the siren.' },
      {
        sv: 'Stäng dörrar, fönster och om möjligt ventilationen.',
        en: 'Close doors, windows and, if you can, the ventilation.',
      },
      {
        sv: 'Lyssna på Sveriges Radio P4 och gör det som sägs i meddelandet. Det gäller före de här stegen.',
        en: 'Listen to Sveriges Radio P4 and do what the message says. It overrides these steps.',
      },
      {
        sv: 'Mer information finns på Krisinformation.se, i tv och text-tv och på 113\u00a013.',
        en: 'Find out more from Krisinformation.se, TV, teletext or 113\u00a013.',
      },
    ],
  },
  'air-raid': {
    sources: ['mcf'],
    page: 'shelters',
    relatedAdviceIds: ['shelters', 'shelter-bag', 'pets', 'bleeding'],
    points: [
      {
        sv: 'Gå genast till närmaste skyddsrum, källare, tunnel eller tunnelbanestation.',
        en: 'Head straight for the closest shelter, cellar, tunnel or metro station.',
      },
      {
        sv: 'Hinner du inte dit: var inomhus, helst i ett rum utan fönster.',
        en: 'No time to get there? Be indoors, ideally in a windowless room.',
        isSecondary: true,
      },
      {
        sv: 'Kommer du inte in: lägg dig ner, helst i en grop eller ett dike.',
        en: 'Stuck in the open? Get flat on the ground, preferably in a ditch or a dip.',
        isSecondary: true,
      },
      {
        sv: 'Vänta på signalen Faran över. Hjälp sedan skadade och instängda.',
        en: 'Wait for the all clear. After it, help anyone injured or trapped.',
        isSecondary: true,
      },
    ],
  },
  'power-cut': {
    sources: ['krisinformation', 'mcf', 'utilities'],
    page: 'powerCut',
    relatedAdviceIds: [
      'fire-and-carbon-monoxide',
      'keeping-warm',
      'cooking',
      'fridge-and-freezer',
      'calling-for-help',
    ],
    hasFlameWarning: true,
    points: [
      {
        sv: 'Kontrollera säkringar och jordfelsbrytare. Har grannarna ström?',
        en: 'Look at your fuses and residual-current device. Is the neighbours’ power on?',
      },
      { sv: 'Tappa upp vatten medan det går.', en: 'Run water into containers while you can.' },
      { sv: 'Stäng av spis och ugn.', en: 'Turn off the hob and oven.', isSecondary: true },
      {
        sv: 'Håll frysen stängd. Samlas i ett rum om det blir kallt.',
        en: 'Leave the freezer shut. If it gets cold, move everyone into one room.',
      },
      {
        sv: 'Lyssna på P4 om avbrottet är stort. Bilradion fungerar.',
        en: 'Listen to P4 if the cut is widespread. The radio in a car will do.',
      },
    ],
  },
  evacuation: {
    sources: ['mcf'],
    page: 'brochure',
    relatedAdviceIds: ['evacuation', 'extra-support', 'pets'],
    points: [
      {
        sv: 'Lyssna på P4 och följ instruktionerna.',
        en: 'Listen to P4 and do as instructed.',
        isSecondary: true,
      },
      {
        sv: 'Ta med id-handling, medicin, hjälpmedel, varma kläder och något att äta och dricka.',
        en: 'Bring ID, medicines, personal aids, warm clothes, and some food and drink.',
      },
      {
        sv: 'Kan det dröja mer än ett dygn: ta också mobil, laddare, radio, bankkort, kontanter och viktiga papper.',
        en: 'If it may be more than a day, add your phone, charger, radio, bank cards, cash and important papers.',
      },
      {
        sv: 'Förklara för barn och äldre vad som händer. Ta med husdjuren.',
        en: 'Tell children and the elderly what is going on. Bring your pets.',
      },
      {
        sv: 'Stäng av gas och el och lås dörren.',
        en: 'Shut off the gas and electricity, and lock the door.',
      },
    ],
  },
  bleeding: {
    ...DANGER_SECTIONS.bleeding,
    relatedAdviceIds: ['calling-for-help'],
    hasEmergencyCall: true,
  },
};
