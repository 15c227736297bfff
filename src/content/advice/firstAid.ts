import type { AdviceSection } from '../types';

export const FIRST_AID_SECTIONS = {
  hypothermia: {
    icon: 'thermometer',
    title: { sv: 'Hjälp någon som är nedkyld', en: 'Help someone with hypothermia' },
    keywords: {
      sv: 'nedkyld, nedkylning, hypotermi, huttrar, skakar köld, genomfrusen, frysa ihjäl, genom isen, kallt vatten ramlat, isvak, blöt kall, nerkyld',
      en: 'hypothermia, shivering, very cold person, freezing death, through ice, fell cold water, cold wet, cold confused',
    },
    sources: ['civilDefenceAssociation', 'firstAidTrainers'],
    page: 'hypothermia',
    isOrdered: true,
    hasEmergencyCall: true,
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
        sv: 'Huttrar personen och kan dricka själv? Ge något varmt och sött. Bara den som är lätt frusen ska röra på sig.',
        en: 'Shivering, and able to drink unaided? Give a warm, sweet drink. Only someone who is just a little cold should move about.',
      },
      {
        sv: 'Svårt nedkyld och har slutat huttra? Håll personen stilla. Var varsam. Svep in hela kroppen, även huvudet, och isolera mot marken. Personen ska till vård liggande.',
        en: 'Badly chilled and no longer shivering? Keep them still. Be gentle. Wrap them up, head included, and insulate them from the ground. They must get to medical care lying down.',
      },
      {
        sv: 'Kontrollera andningen ofta. Lägg en svårt nedkyld person på sidan om andningen är normal. Starta hjärt-lungräddning om personen är medvetslös och inte andas normalt.',
        en: 'Check their breathing often. Lay a badly chilled person on their side if it is normal. Start CPR if they are unconscious and not breathing normally.',
      },
    ],
  },
  bleeding: {
    icon: 'bandage',
    title: { sv: 'Stoppa en svår blödning', en: 'Stop severe bleeding' },
    keywords: {
      sv: 'blödning, blod, blöder, förblöder, sår, skärsår, skurit, skar, tryckförband, skadad, knivhuggen, knivskuren, skjuten, skottskada, tourniquet, huggit, sågat, pulsåder',
      en: 'bleeding, blood, wound, gash, deep cut, bad cut, cut myself, cut hand, cut finger, cut arm, cut leg, cut head, injured, stabbed, been shot, got shot, gunshot wound, haemorrhage, tourniquet, artery, laceration',
    },
    sources: ['redCross'],
    page: 'bleeding',
    isOrdered: true,
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Tryck direkt mot såret. Tryck mycket hårt och med raka armar om det behövs. Använd en tröja eller annat tyg om du har.',
        en: 'Push directly on the wound. If you have to, lock your arms and push very hard. A T-shirt or any cloth helps.',
      },
      {
        sv: 'Ring 112, eller be någon annan ringa. Få personen att ligga ner medan du trycker.',
        en: 'Call 112, or tell someone else to call. Get the person to lie down while you press.',
      },
      {
        sv: 'Så länge det blöder kraftigt: fortsätt trycka och gör som larmoperatören säger.',
        en: 'For as long as it bleeds heavily, keep pressing and do as the operator says.',
      },
      {
        sv: 'Bara om blödningen avtar: lägg ett tryckförband. Blöder det igenom låter du det sitta, lägger på mer och trycker igen.',
        en: 'Only if the bleeding slows, put on a pressure dressing. If blood soaks through, leave it on, add more and press again.',
      },
      {
        sv: 'Håll personen varm med något både under och över. Stanna tills hjälpen är framme.',
        en: 'Keep the person warm, with something under and over them. Stay until help arrives.',
      },
    ],
  },
  frostbite: {
    icon: 'snow',
    title: { sv: 'Ta hand om en köldskada', en: 'Treat frostbite' },
    keywords: {
      sv: 'köldskada, förfrysning, förfrusit, frostskada, vita fingrar, kalla fingrar, vita tår, ingen känsel, köld',
      en: 'frostbite, frostnip, numb fingers, numb toes, white fingers, frozen fingers, frozen toes, wind chill',
    },
    sources: ['krisinformation'],
    page: 'frostbite',
    points: [
      {
        sv: 'Blir huden blek, kall och utan känsel: värm den direkt, hud mot hud.',
        en: 'If skin turns pale, cold and numb, warm it against other skin right away.',
      },
      {
        sv: 'Massera inte köldskadad hud, och värm den inte med något uppvärmt föremål.',
        en: 'Do not rub frostbitten skin, and do not hold anything heated against it.',
      },
      {
        sv: 'Tina en djup köldskada bara om kroppsdelen kan hållas varm tills du får vård.',
        en: 'Deep frostbite should be thawed only when you can keep that body part warm all the way to medical care.',
      },
    ],
  },
  burns: {
    icon: 'flame',
    title: { sv: 'Ta hand om en brännskada', en: 'Treat a burn' },
    keywords: {
      sv: 'brännskada, brännsår, bränt, bränd, brände, bränna, skållad, skållning, blåsor, kokande vatten på, hett vatten, frätskada, spillde hett, spillde kokande, hett kaffe, hett te, het olja, varm platta',
      en: 'burn, burnt, scald, blister, boiling water on, spilled boiling, spilled hot, hot coffee, hot tea, hot oil, touched hot',
    },
    sources: ['krisinformation', 'pharmacy'],
    page: 'burns',
    isOrdered: true,
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Brinner det i kläderna: kväv elden. Låt tyg som har fastnat i huden sitta kvar.',
        en: 'If clothes are on fire, smother the flames. Leave any cloth that has stuck to the skin.',
      },
      {
        sv: 'Kyl brännskadan direkt med svalt vatten i högst 15 minuter. Längre tid kan göra personen nedkyld. Använd aldrig is eller snö.',
        en: 'Cool the burn at once with cool water, for no more than 15 minutes. Any longer can chill the person. Never use ice or snow.',
      },
      {
        sv: 'Sök vård genast vid en allvarlig skada. Det gäller om den sitter i ansiktet eller underlivet, på händer eller fötter eller över en stor led. Det gäller också om en skada med blåsor är större än personens hand, eller om huden är vit eller brunsvart och saknar känsel.',
        en: 'Get care at once for a serious burn. That is one on the face, genitals, hands, feet or a large joint. Do the same if a blistered burn is larger than the person’s hand, or if the skin is white or brownish black and has no feeling.',
      },
      {
        sv: 'Sök alltid vård genast om ett litet barn har bränt sig. Gör det också om el eller kemikalier orsakade skadan eller om personen har andats in rök.',
        en: 'Always get care at once if a small child is burned. Do the same if electricity or a chemical caused the burn, or if the person has breathed in smoke.',
      },
      {
        sv: 'Låt blåsor vara hela och lägg ett löst förband. På väg till vården: täck en djup skada med rena, torra handdukar och håll personen varm.',
        en: 'Leave blisters unbroken and put on a loose dressing. On the way to care, cover a deep burn with clean, dry towels and keep the person warm.',
      },
    ],
  },
  stroke: {
    icon: 'alert-circle',
    title: { sv: 'Känn igen en stroke', en: 'Recognise a stroke' },
    keywords: {
      sv: 'stroke, slaganfall, hjärnblödning, propp hjärnan, sluddrar, mungipa, sned mun, hänger ansiktet, förlamad, pratar konstigt, sned munnen, svag arm',
      en: 'stroke, face drooping, slurred, paralysed, arm weak, speech strange, numb side',
    },
    sources: ['strokeAssociation', 'newsReports'],
    page: 'stroke',
    isOrdered: true,
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Be personen le och visa tänderna. Hänger ena mungipan: ring 112.',
        en: 'Ask the person to smile and show their teeth. If a corner of the mouth droops, call 112.',
      },
      {
        sv: 'Be personen hålla upp båda armarna i 10 sekunder. Sjunker den ena: ring 112.',
        en: 'Ask them to hold both arms up for 10 seconds. If one sinks, call 112.',
      },
      {
        sv: 'Be personen säga en enkel mening. Är talet sluddrigt eller saknas ord: ring 112.',
        en: 'Ask them to say a simple sentence. If it is slurred or words are missing, call 112.',
      },
      {
        sv: 'Vänta inte. Ett enda tecken räcker, och ju tidigare vården börjar desto mindre blir skadan.',
        en: 'Do not wait. A single sign is enough, and the sooner treatment starts, the less the damage.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
