import type { AdviceSection } from '../types';

export const FIRST_AID_SECTIONS = {
  hypothermia: {
    icon: 'thermometer',
    title: { sv: 'Hjälp någon som är nedkyld', en: 'Help someone with hypothermia' },
    keywords: { sv: 'nedkylning hypotermi', en: 'cold shivering' },
    sources: ['civilDefenceAssociation', 'firstAidTrainers'],
    page: 'hypothermia',
    points: [
      {
        sv: 'Ring 112 om en nedkyld person är förvirrad, slö eller medvetslös. Lämna inte personen ensam.',
        en: 'Call 112 if a chilled person is confused, listless or unconscious. Do not leave them alone.',
      },
      {
        sv: 'Ta personen i lä, helst in i värmen. Byt försiktigt blöta kläder mot torra.',
        en: 'Get them out of the wind, and into the warm if you can. Gently replace wet clothes with dry ones.',
      },
      {
        sv: 'Huttrar personen fortfarande: ge något varmt och sött att dricka, men bara till den som kan dricka själv. Bara den som är lätt frusen ska röra på sig.',
        en: 'If they are still shivering, give a warm, sweet drink, but only if they can drink unaided. Only someone who is just a little cold should move about.',
      },
      {
        sv: 'Är personen svårt nedkyld och har slutat huttra: var varsam och håll personen stilla. Svep in hela kroppen, även huvudet, och isolera mot marken. Personen ska till vård liggande.',
        en: 'If they are badly chilled and have stopped shivering, be gentle and keep them still. Wrap them up, head included, and insulate them from the ground. They must get to medical care lying down.',
      },
      {
        sv: 'Kontrollera andningen ofta. Lägg en svårt nedkyld person på sidan om andningen är normal. Starta hjärt-lungräddning om personen är medvetslös och inte andas normalt.',
        en: 'Check their breathing often. Lay a badly chilled person on their side if it is normal. Start CPR if they are unconscious and not breathing normally.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
