import type { AdviceSection } from '../types';

export const TRAVEL_SECTIONS = {
  'winter-roads': {
    icon: 'car',
    title: { sv: 'Ta dig fram i snö och halka', en: 'Travel safely in snow and ice' },
    keywords: {
      sv: 'halka, halt, ishalka, blixthalka, snö, snöstorm, snöoväder, snökaos, vinterväglag, väglag, vinterdäck, köra bil, broddar',
      en: 'snow, snowstorm, blizzard, ice, icy, slippery, winter roads, winter tyres, driving',
    },
    sources: ['krisinformation', 'municipalities', 'newsReports'],
    page: 'winterWeather',
    points: [
      {
        sv: 'Avstå från resan om myndigheterna avråder. Kolla annars prognos och trafikläge och räkna med mycket längre restid och långa stopp. Vägar kan stängas och kollektivtrafik ställas in.',
        en: 'Do not travel if the authorities advise against it. Otherwise look at the forecast and traffic news, and count on a much slower journey with long stops. Roads may shut and public transport may be cancelled.',
        isPreparation: true,
      },
      {
        sv: 'Kör med vinterdäck och anpassa körningen efter väglaget.',
        en: 'Drive on winter tyres and adapt to the state of the road.',
      },
      {
        sv: 'Ha varma kläder, filtar, mat, dryck och mobil med i bilen.',
        en: 'Have warm clothes, blankets, food, drink and a phone with you in the car.',
        isPreparation: true,
      },
      {
        sv: 'Håll längre avstånd än vanligt. Lägg dig långt till höger i en kö så att plogbilar och räddningsfordon kommer fram.',
        en: 'Stay further back than usual. If traffic stops, pull well over to the right to let snowploughs and emergency vehicles through.',
      },
      { sv: 'Använd broddar när du går.', en: 'Wear ice grips when you walk.' },
    ],
  },
  'stuck-in-car': {
    icon: 'car-sport',
    title: { sv: 'Klara dig i en insnöad bil', en: 'Cope when stuck in a car in snow' },
    keywords: {
      sv: 'insnöad, fast bil, fastnat bil, kört fast, fast snö, fastnat snö, snödriva, bilen diket, sova bilen, motorstopp, avgasrör, bil startar inte, bilkö snö',
      en: 'snowed in, snowbound, stuck car, stuck snow, trapped car, stranded, snowdrift, car ditch, sleep car, car broke down, exhaust pipe, trapped snow, car not start',
    },
    sources: ['driversPortal', 'foreignAdvice', 'sosAlarm', 'newsReports'],
    page: 'winterWeather',
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Har du kört fast i snö: stanna vid bilen om du inte vet att hjälp finns nära. Ring 112 vid fara för liv.',
        en: 'If you are stuck in snow, stay with the car unless you know that help is close by. Call 112 if life is in danger.',
      },
      {
        sv: 'Kör motorn bara om avgasröret är fritt från snö, och högst 10 minuter i timmen. Ha ett fönster på glänt.',
        en: 'Run the engine only with the exhaust pipe clear of snow, and for no more than 10 minutes an hour. Keep a window slightly open.',
      },
      {
        sv: 'Sitt tätt ihop, rör på armar och ben och turas om att sova.',
        en: 'Sit close together, move your arms and legs, and take turns to sleep.',
      },
      {
        sv: 'Måste du lämna bilen: ta på reflexväst, ställ varningstriangeln på taket och lämna en lapp om vart du går.',
        en: 'If you have to leave the car, wear a reflective vest, put the warning triangle on the roof and leave a note of which way you went.',
      },
      {
        sv: 'Ha spade, bogserlina, startkablar, reflexväst, ficklampa, laddare, filtar, mat och vatten i bilen på vintern.',
        en: 'In winter, carry a shovel, tow rope, jump leads, reflective vest, torch, charger, blankets, food and water.',
      },
    ],
  },
  mountains: {
    icon: 'trail-sign',
    title: { sv: 'Färdas säkert i fjällen', en: 'Stay safe in the mountains' },
    keywords: {
      sv: 'fjäll, fjällräddning, fjällvarning, kalfjäll, lavin, vandring, skidtur, vilse, storm fjället',
      en: 'mountain, mountain rescue, avalanche, hiking, skiing, tree line, mountain storm',
    },
    sources: [
      'smhi',
      'mountainSafetyCouncil',
      'environmentAgency',
      'krisinformation',
      'touristAssociation',
      'newsReports',
    ],
    page: 'mountains',
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Fjällvarningar gäller ovanför trädgränsen. Vid gul varning bör du inte ge dig ut om du är ovan. Vid orange avråds alla starkt från att ge sig ut.',
        en: 'Mountain warnings apply above the tree line. At yellow, do not set out if you are inexperienced. At orange, everyone is strongly advised not to go.',
        isPreparation: true,
      },
      {
        sv: 'Slår vädret om när du är på fjället: ta dig snabbt ner i skyddad terräng. I nöd når du fjällräddningen på 112.',
        en: 'If the weather turns while you are out, get down to sheltered ground quickly. In an emergency, call 112 for mountain rescue.',
      },
      {
        sv: 'Läs den lokala prognosen före turen. Berätta vart du ska och när du är tillbaka för någon som kan slå larm.',
        en: 'Read the local forecast before you go. Leave your route and return time with someone who can raise the alarm.',
        isPreparation: true,
      },
      {
        sv: 'Klä dig i flera lager som tål vind och väta, ta med karta och kompass och följ markerade leder. De är dragna för att undvika lavinterräng.',
        en: 'Wear layers that keep out wind and wet, take a map and compass, and follow marked trails. They are laid out to avoid avalanche terrain.',
      },
      {
        sv: 'Kolla Lavinprognoser.se på vintern. Faran är störst i läsluttningar som lutar 25–45 grader, och ökar vid kraftigt snöfall, snödrev och snabbt stigande temperatur. Laviner går även när faran är låg.',
        en: 'In winter, check Lavinprognoser.se. The danger is greatest on lee slopes of 25–45 degrees, and grows with heavy snowfall, drifting and fast warming. Avalanches happen even when the danger is low.',
      },
      {
        sv: 'Gå aldrig på eller under en hängdriva. I lavinterräng behöver du sändare, sond, spade och lavinryggsäck, och du måste kunna använda dem.',
        en: 'Never walk on or under a cornice. In avalanche terrain you need a transceiver, probe, shovel and avalanche backpack, and must know how to use them.',
      },
      {
        sv: 'Går en lavin: ta dig mot kanten och högre terräng. Den går inte att springa ifrån.',
        en: 'If an avalanche starts, make for its edge and higher ground. You cannot outrun it.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
