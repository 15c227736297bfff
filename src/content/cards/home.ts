import type { ActionCard } from './types';

export const HOME_CARDS = {
  fire: {
    keywords: {
      sv: 'brand, brinner, eld, eldsvåda, lågor, rök, ryker, rökfylld, brandrök, släcka, luktar rök, luktar bränt, rök inne, rök inomhus, rök lägenhet, rök kök, rök huset, brand lägenhet, brand hus, brinner lägenhet, brinner hus, brinner hemma, brandlarm, brandvarnare tjuter, brandvarnare larmar, använda brandsläckare, gas brinner, rök källare, rök sovrum',
      en: 'fire, flames, blaze, smoke, smoking, smell smoke, smell burning, is burning, something burning, house burning, house fire, flat fire, building fire, kitchen fire, smoke inside, smoke indoors, smoke flat, smoke house, smoke kitchen, smoke room, fire alarm, smoke alarm going off, use extinguisher, gas fire, smoke basement, smoke bedroom',
    },
    sources: ['rescueServices', 'municipalities', 'landlords'],
    page: 'fire',
    relatedAdviceIds: ['burns', 'gas-smell', 'fire-equipment'],
    hasEmergencyCall: true,
    heading: { sv: 'Det brinner hos dig', en: 'The fire is in your home' },
    points: [
      {
        sv: 'Rädda den som är i fara, varna andra och ta dig ut. Kryp under röken.',
        en: 'Rescue anyone in danger, warn others and get out. Crawl under the smoke.',
      },
      {
        sv: 'Stäng dörrarna till branden efter dig.',
        en: 'Close the doors on the fire behind you.',
      },
      { sv: 'Ring 112.', en: 'Call 112.' },
      {
        sv: 'Släck bara om branden är liten och du kan göra det utan fara. Dra ut släckarens sprint, närma dig hukande och sikta på det som brinner, inte på lågorna.',
        en: 'Tackle the fire only if it is small and you can do so safely. Pull the extinguisher’s pin, keep low and aim at what is burning, not at the flames.',
      },
    ],
    parts: [
      {
        id: 'stairwell',
        title: { sv: 'Rök i trapphuset', en: 'Smoke in the stairwell' },
        shortTitle: { sv: 'Rök i trapphuset', en: 'Smoke in the stairwell' },
        keywords: {
          sv: 'rök trapphus, rök trappan, rök trappuppgång, rök korridor, rök dörren, rök granne, brand trapphus, brinner trapphus, brinner trappan, brinner granne, brand granne, trapphus',
          en: 'smoke stairwell, smoke stairs, smoke staircase, smoke hallway, smoke corridor, smoke landing, smoke door, fire stairwell, fire stairs, fire neighbour, fire neighbor, fire next door, stairwell',
        },
        points: [
          {
            sv: 'Gå aldrig ut i ett rökfyllt trapphus. Brinner det där eller hos en granne, men inte hos dig, ska du stanna i lägenheten.',
            en: 'Never go into a smoky stairwell. If the fire is there or in another flat, and not in yours, stay in your flat.',
          },
          { sv: 'Ring 112.', en: 'Call 112.' },
          {
            sv: 'Håll dörren stängd. Den står emot brand i ungefär 30–60 minuter. Täta den och brevinkastet med blöta handdukar.',
            en: 'Keep the door shut. It holds back a fire for about 30–60 minutes. Seal it and the letterbox with wet towels.',
          },
          {
            sv: 'Visa dig i ett fönster eller på balkongen.',
            en: 'Show yourself at a window or on the balcony.',
          },
        ],
      },
      {
        id: 'pan',
        title: { sv: 'Brand i en kastrull eller stekpanna', en: 'A pan on fire' },
        shortTitle: { sv: 'Kastrull', en: 'Pan' },
        keywords: {
          sv: 'brand kastrull, brinner kastrull, eld kastrull, brand stekpanna, brinner stekpanna, eld stekpanna, brand olja, brinner olja, eld olja, brand fett, brinner fett, eld fett, brand spis, brinner spis, eld spis',
          en: 'pan fire, oil fire, grease fire, fat fire, stove fire, hob fire, cooker fire, oil burning, pan burning',
        },
        points: [
          {
            sv: 'Häll aldrig vatten på brinnande fett eller olja. Då sprids elden våldsamt.',
            en: 'Never pour water on burning fat or oil. It spreads the fire violently.',
          },
          {
            sv: 'Kväv elden med ett lock eller en brandfilt. Dra kärlet från värmen.',
            en: 'Smother the fire with a lid or a fire blanket. Move the pan off the heat.',
          },
        ],
      },
      {
        id: 'clothes',
        title: { sv: 'Eld i kläderna', en: 'Clothes on fire' },
        shortTitle: { sv: 'Kläder', en: 'Clothes' },
        keywords: {
          sv: 'kläder brinner, kläder eld, kläder brand, person brinner, håret brinner',
          en: 'clothes fire, clothing fire, clothes burning, person on fire, someone on fire, hair fire',
        },
        points: [
          {
            sv: 'Brinner dina kläder? Lägg dig ner och rulla runt. Håll händerna för ansiktet.',
            en: 'Are your own clothes on fire? Lie down and roll. Hold your hands over your face.',
          },
          {
            sv: 'Brinner någon annans? Få ner personen på marken. Kväv elden med en filt eller jacka, från huvudet mot fötterna.',
            en: 'Is it someone else? Get them on the ground. Smother the fire with a blanket or jacket, from the head towards the feet.',
          },
          {
            sv: 'Se till att inget glöder, och kyl brännskadorna med svalt vatten.',
            en: 'Make sure that nothing is smouldering, and cool the burns with cool water.',
          },
        ],
      },
    ],
  },
  'power-cut': {
    keywords: {
      sv: 'strömavbrott, elavbrott, strömlös, ström, el, elen, elektricitet, ingen ström, ingen el, strömmen gick, strömmen gått, strömmen borta, mörkt, kolsvart, slocknat, släckt, lampor fungerar inte, inget lyse, ström försvann, ström bruten',
      en: 'power cut, power out, power outage, power failure, power gone, power off, no power, no electricity, lost power, power, electricity, outage, blackout, lights out, dark, lights not working, no lights, power down',
    },
    sources: ['krisinformation', 'mcf', 'utilities', 'electricalSafetyBoard', 'foreignAdvice'],
    page: 'powerCut',
    relatedAdviceIds: [
      'fire-and-carbon-monoxide',
      'keeping-warm',
      'cooking',
      'fridge-and-freezer',
      'saving-battery',
      'care-alarms',
      'medical-aids',
      'chilled-medicine',
      'calling-for-help',
    ],
    hasFlameWarning: true,
    points: [
      {
        sv: 'Se om grannarna har ström. Kontrollera säkringar och jordfelsbrytare, men inte om vatten har trängt in.',
        en: 'See if the neighbours have power. Check your fuses and residual-current device, unless water has got in.',
      },
      { sv: 'Tappa upp vatten medan det går.', en: 'Run water into containers while you can.' },
      { sv: 'Stäng av spis och ugn.', en: 'Turn off the hob and oven.' },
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
} satisfies Record<string, ActionCard>;
