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
    sources: ['mcf', 'krisinformation', 'sosAlarm'],
    page: 'vma',
    relatedAdviceIds: ['vma', 'gas-and-smoke', 'calling-for-help'],
    points: [
      {
        sv: 'Gå inomhus när du hör signalen, om du inte har fått andra instruktioner.',
        en: 'Go inside when you hear the siren, unless you have been told otherwise.',
      },
      {
        sv: 'Stäng dörrar, fönster och om möjligt ventilationen.',
        en: 'Close doors, windows and, if you can, the ventilation.',
      },
      {
        sv: 'Lyssna på Sveriges Radio P4 och gör det som sägs i meddelandet. Det gäller före de här stegen.',
        en: 'Listen to Sveriges Radio P4 and do what the message says. It overrides these steps.',
      },
      {
        sv: 'Ring inte 112 för att fråga vad som har hänt. Information får du på Krisinformation.se, på SVT Text sidan 599 och på telefon 113\u00a013.',
        en: 'Do not call 112 to ask what has happened. For information, use Krisinformation.se or SVT teletext page 599, or call 113\u00a013.',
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
        sv: 'Hinner du inte dit? Ta skydd inomhus, helst i ett rum utan fönster.',
        en: 'No time to get there? Take cover indoors, ideally in a windowless room.',
        isSecondary: true,
      },
      {
        sv: 'Är du ute och hinner inte in? Lägg dig ner, helst i en grop eller ett dike.',
        en: 'Outside, with no time to get in? Lie flat, preferably in a ditch or a dip.',
        isSecondary: true,
      },
      {
        sv: 'Stanna i skydd tills du hör signalen Faran över. Hjälp sedan skadade och instängda.',
        en: 'Stay under cover until you hear the all clear. Then help anyone injured or trapped.',
        isSecondary: true,
      },
    ],
  },
  'power-cut': {
    sources: ['krisinformation', 'mcf', 'utilities', 'electricalSafetyBoard'],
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
        sv: 'Se om grannarna har ström. Kontrollera säkringar och jordfelsbrytare, men inte om vatten har trängt in.',
        en: 'See if the neighbours have power. Check your fuses and residual-current device, unless water has got in.',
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
    page: 'shelters',
    relatedAdviceIds: ['evacuation', 'extra-support', 'pets'],
    points: [
      {
        sv: 'Ge dig av genast när du får besked att utrymma. Följ instruktionerna och lyssna på P4.',
        en: 'Leave at once when you are told to evacuate. Follow the instructions and listen to P4.',
        isSecondary: true,
      },
      {
        sv: 'Ta med mobil och laddare, id-handling, medicin, hjälpmedel, varma kläder och något att äta och dricka.',
        en: 'Take your phone and charger, ID, medicines, personal aids, warm clothes, and some food and drink.',
      },
      {
        sv: 'Gäller det ett större område eller mer än ett dygn? Ta också radio, bankkort, kontanter och viktiga papper, om du hinner.',
        en: 'Is it a large area, or for more than a day? Add a radio, bank cards, cash and important papers, if there is time.',
      },
      {
        sv: 'Förklara för barn och äldre vad som händer. Ta med husdjuren.',
        en: 'Explain to children and older people what is happening. Take your pets.',
      },
      {
        sv: 'Stäng av gas och el om du kan göra det utan fara, och lås dörren.',
        en: 'Shut off the gas and electricity if you can do so safely, and lock the door.',
      },
    ],
  },
  bleeding: {
    ...DANGER_SECTIONS.bleeding,
    relatedAdviceIds: ['calling-for-help'],
    hasEmergencyCall: true,
  },
};
