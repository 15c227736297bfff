import type { ActionCard } from './types';
import { DANGER_SECTIONS } from '../advice/danger';

export const PUBLIC_DANGER_CARDS = {
  vma: {
    keywords: {
      sv: 'VMA, viktigt meddelande, varning allmänheten',
      en: 'VMA, important announcement, public announcement, public warning, emergency alert',
    },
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
    keywords: {
      sv: 'flyglarm, luftangrepp, flyganfall, flygattack, bombning, bomber faller, bombplan, robot, robotanfall, missil, drönare, drönarattack, raket, beskjutning, stridsflyg, ta skydd, söka skydd',
      en: 'air raid, air strike, air attack, airstrike, bombing, being bombed, bombs falling, bomber, missile, drone, rocket, shelling, take cover',
    },
    sources: ['mcf', 'brochureSummaries'],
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
      },
      {
        sv: 'Är du ute och hinner inte in? Lägg dig ner, helst i en grop eller ett dike.',
        en: 'Outside, with no time to get in? Lie flat, preferably in a ditch or a dip.',
      },
      {
        sv: 'Stanna i skydd tills du hör signalen Faran över. Hjälp sedan skadade och instängda.',
        en: 'Stay under cover until you hear the all clear. Then help anyone injured or trapped.',
      },
    ],
  },
  evacuation: {
    keywords: {
      sv: 'utrymning, utrymma, evakuering, evakuera, lämna hemmet, lämna huset, lämna bostaden, lämna området, lämna stan, måste fly, ge oss av',
      en: 'evacuation, evacuate, leave home, leave house, leave area, leave town, have to leave, flee',
    },
    sources: ['mcf', 'brochureSummaries'],
    page: 'shelters',
    relatedAdviceIds: ['evacuation', 'extra-support', 'pets'],
    points: [
      {
        sv: 'Ge dig av genast när du får besked att utrymma. Följ instruktionerna och lyssna på P4.',
        en: 'Leave at once when you are told to evacuate. Follow the instructions and listen to P4.',
      },
      {
        sv: 'Ta med mobil, id-handling och medicin. Ta också laddare, hjälpmedel, varma kläder och något att äta och dricka.',
        en: 'Take your phone, ID and medicines. Also take a charger, personal aids, warm clothes, and some food and drink.',
      },
      {
        sv: 'Ta med mer bara om du hinner. Gäller det ett större område eller mer än ett dygn behöver du radio, bankkort, kontanter och viktiga papper.',
        en: 'Take more only if there is time. For a large area or more than a day, you need a radio, bank cards, cash and important papers.',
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
  attack: {
    ...DANGER_SECTIONS.attack,
    relatedAdviceIds: ['bleeding', 'suspicious-object', 'support-lines'],
  },
} satisfies Record<string, ActionCard>;
