import type { AdviceSection } from '../types';

export const WEATHER_SECTIONS = {
  'warning-levels': {
    icon: 'warning',
    title: { sv: 'Förstå vädervarningens nivå', en: 'Understand weather warning levels' },
    keywords: { sv: 'SMHI väder gul orange röd klass', en: 'SMHI yellow orange red class' },
    sources: ['rescueServices', 'municipalities'],
    page: 'portal',
    points: [
      {
        sv: 'Gul: var uppmärksam, och förbered dig om du är på en utsatt plats eller tillhör en riskgrupp. Vädret kan ge vissa risker, skador och störningar.',
        en: 'Yellow: pay attention, and prepare if you are somewhere exposed or belong to a risk group. The weather may bring some risk, damage and disruption.',
      },
      {
        sv: 'Orange: undvik att vara ute i vädret och förbered dig. Det kan vara farligt för människor och ge allvarliga skador och störningar.',
        en: 'Orange: try not to be out in the weather, and prepare. It can endanger people and cause serious damage and disruption.',
      },
      {
        sv: 'Röd: avstå helt från att vara ute i vädret och förbered dig. Det kan innebära stor fara, mycket allvarliga skador och omfattande störningar.',
        en: 'Red: do not go out in the weather at all, and prepare. It can bring great danger, very serious damage and disruption on a large scale.',
      },
      {
        sv: 'Nivån beror på vilka följder som väntas just där, så samma väder kan ge olika nivå på olika platser. Färgerna ersatte klass 1–3 i oktober 2021.',
        en: 'The level depends on the effects expected locally, so identical weather may be rated differently from place to place. The colours took over from classes 1–3 in October 2021.',
      },
    ],
  },
  storm: {
    icon: 'flag',
    title: { sv: 'Skydda dig vid storm', en: 'Stay safe in a storm' },
    keywords: { sv: 'vind blåst oväder orkan elledning', en: 'wind gale hurricane power line' },
    sources: ['rescueServices', 'krisinformation', 'mcf'],
    page: 'storm',
    points: [
      {
        sv: 'Ta in eller förankra studsmatta, utemöbler, krukor och soptunnor. Se över förtöjningar och byggställningar.',
        en: 'Secure trampolines, garden furniture, pots and bins, or move them inside. Look over moorings and scaffolding.',
      },
      {
        sv: 'Ladda mobilen och tappa upp vatten när varningen kommer, eftersom strömmen kan gå.',
        en: 'Charge your phone and fill up with water as soon as the warning comes, because the power may go.',
      },
      {
        sv: 'Håll fönster och dörrar stängda och stanna inne när det blåser som mest.',
        en: 'Keep doors and windows closed, and remain indoors during the strongest winds.',
      },
      {
        sv: 'Gå inte nära nedfallna elledningar eller träd som ligger mot dem. De kan vara strömförande och livsfarliga. Anmäl dem till elnätsbolaget.',
        en: 'Go nowhere near a fallen power line or a tree that lies against one. It may carry a deadly current. Tell the grid company.',
        isSecondary: true,
      },
    ],
  },
  flooding: {
    icon: 'rainy',
    title: {
      sv: 'Skydda dig vid skyfall och översvämning',
      en: 'Stay safe in heavy rain and flooding',
    },
    keywords: { sv: 'regn höga flöden högvatten ras jordskred', en: 'flood cloudburst high water' },
    sources: ['krisinformation', 'rescueServices'],
    page: 'flooding',
    points: [
      {
        sv: 'Gå eller kör aldrig genom vattenmassor. En halv meter strömmande vatten kan fälla dig eller lyfta en bil, och öppna brunnar syns inte.',
        en: 'Stay out of floodwater, on foot and by car. Half a metre of flowing water can sweep you off your feet or lift a car, and open drains cannot be seen.',
      },
      {
        sv: 'Blir du avskuren: vänta på en hög och säker plats dit räddningspersonal kan ta sig.',
        en: 'If you are stranded, wait in a safe, high spot that rescuers can get to.',
      },
      {
        sv: 'Innan vattnet kommer: bär upp värdesaker ur källaren, rensa hängrännor och avlopp, täta källarfönster, låga ventiler och golvbrunnar och ställ bilen högt.',
        en: 'Before the water comes, carry valuables up from the cellar, clean out gutters and drains, block cellar windows, low vents and floor drains, and move the car uphill.',
      },
      {
        sv: 'Bryt strömmen om vatten tränger in, eftersom det kan bli strömförande. Slå inte på den förrän en elektriker har kontrollerat.',
        en: 'Switch off the electricity if water is coming in, since the water may carry a current. Leave it off until an electrician has checked.',
      },
      {
        sv: 'Tänk på att dricksvattnet kan påverkas och att risken för ras och skred ökar.',
        en: 'Bear in mind that drinking water may be affected and that landslides become more likely.',
      },
    ],
  },
  'winter-roads': {
    icon: 'car',
    title: { sv: 'Ta dig fram i snö och halka', en: 'Travel safely in snow and ice' },
    keywords: {
      sv: 'snöstorm snöoväder vinter väglag trafik bil',
      en: 'snowstorm blizzard winter slippery roads driving',
    },
    sources: ['krisinformation', 'municipalities'],
    page: 'portal',
    points: [
      {
        sv: 'Avstå från resan om myndigheterna avråder. Kolla annars prognos och trafikläge och räkna med mycket längre restid och långa stopp. Vägar kan stängas och kollektivtrafik ställas in.',
        en: 'Do not travel if the authorities advise against it. Otherwise look at the forecast and traffic news, and count on a much slower journey with long stops. Roads may shut and public transport may be cancelled.',
      },
      {
        sv: 'Kör med vinterdäck och anpassa körningen efter väglaget.',
        en: 'Drive on winter tyres and adapt to the state of the road.',
      },
      {
        sv: 'Ha varma kläder, filtar, mat, dryck och mobil med i bilen.',
        en: 'Have warm clothes, blankets, food, drink and a phone with you in the car.',
      },
      {
        sv: 'Håll längre avstånd än vanligt. Lägg dig långt till höger i en kö så att plogbilar och räddningsfordon kommer fram.',
        en: 'Stay further back than usual. If traffic stops, pull well over to the right to let snowploughs and emergency vehicles through.',
        isSecondary: true,
      },
      { sv: 'Använd broddar när du går.', en: 'Wear ice grips when you walk.' },
    ],
  },
  frostbite: {
    icon: 'snow',
    title: { sv: 'Ta hand om en köldskada', en: 'Treat frostbite' },
    keywords: { sv: 'kyla kallt förfrysning köld', en: 'cold freezing wind chill' },
    sources: ['krisinformation'],
    page: 'portal',
    points: [
      {
        sv: 'Blir huden blek, kall och utan känsel: värm den direkt, hud mot hud.',
        en: 'If skin turns pale, cold and numb, warm it against other skin right away.',
      },
      {
        sv: 'Massera inte, och värm inte med något uppvärmt föremål.',
        en: 'Do not rub it, and do not hold anything heated against it.',
      },
      {
        sv: 'Tina en djup köldskada bara om kroppsdelen kan hållas varm tills du får vård.',
        en: 'Deep frostbite should be thawed only when you can keep that body part warm all the way to medical care.',
      },
    ],
  },
  wildfire: {
    icon: 'bonfire',
    title: { sv: 'Agera vid gräs- och skogsbrand', en: 'Respond to grass and forest fires' },
    keywords: { sv: 'brand brandrisk eld eldningsförbud rök', en: 'wildfire fire ban smoke' },
    sources: ['krisinformation', 'municipalities'],
    page: 'portal',
    points: [
      {
        sv: 'Ring 112 om en brand sprider sig och berätta var det brinner.',
        en: 'Call 112 if you see a fire spreading, and give its location.',
      },
      {
        sv: 'Vid rök: håll dig inne med stängda fönster och avstängd ventilation. Lyssna på P4 och var beredd att snabbt ge dig av.',
        en: 'If there is smoke, remain indoors and close windows and ventilation. Listen to P4 and be prepared to go at short notice.',
      },
      {
        sv: 'Kolla brandrisken och om det råder eldningsförbud innan du eldar. Förbud beslutas av räddningstjänsten eller länsstyrelsen.',
        en: 'Look up the fire risk and any fire ban before you light anything. Bans come from the rescue service or the county administrative board.',
      },
      {
        sv: 'Ha vatten nära när du eldar, och släck ordentligt efter dig.',
        en: 'Have water nearby, and make sure that your fire is fully out afterwards.',
      },
    ],
  },
  heatwave: {
    icon: 'sunny',
    title: { sv: 'Håll dig sval i en värmebölja', en: 'Keep cool in a heatwave' },
    keywords: {
      sv: 'hetta höga temperaturer värmeslag',
      en: 'heat hot high temperatures heatstroke',
    },
    sources: ['krisinformation', 'publicHealthAgency', 'municipalities'],
    page: 'portal',
    points: [
      {
        sv: 'Vänta inte på törsten innan du dricker. Var sparsam med alkohol och söta drycker.',
        en: 'Do not wait for thirst before drinking. Cut down on alcohol and sugary drinks.',
      },
      {
        sv: 'Skärma av solen, svalka dig med en dusch eller blöt handduk och ta det lugnt när det är som varmast. Förvara läkemedel enligt förpackningen.',
        en: 'Block out the sun, use a shower or a wet towel to cool down, and take it easy when the day is hottest. Follow the storage directions on medicines.',
      },
      {
        sv: 'Tänk särskilt på äldre, kroniskt sjuka, personer med funktionsnedsättning, små barn, gravida och den som tar vissa läkemedel. Ring 1177 för råd.',
        en: 'Think especially of anyone who is elderly, chronically ill, disabled, very young, pregnant or taking certain medicines. 1177 can advise you.',
      },
      {
        sv: 'Se upp med stigande kroppstemperatur, snabbare puls eller andning, nytillkommen yrsel och onormal trötthet. Risken för värmeslag och uttorkning ökar efter tre dagar över 26\u00a0°C.',
        en: 'Watch for a rising temperature, a faster pulse or breathing, dizziness that is new, and abnormal fatigue. Heatstroke and dehydration become more likely after three days above 26\u00a0°C.',
      },
      {
        sv: 'Ring 112 vid het och torr hud, förvirring, kräkningar eller svimning. Värmeslag är livsfarligt. Flytta personen till skugga och kyl ner. Ge dryck bara till den som kan dricka själv.',
        en: 'Call 112 if someone has hot, dry skin, is confused, vomits or faints. Heatstroke is life-threatening. Get them into the shade and cool them down. Offer a drink only if they can manage it themselves.',
        isSecondary: true,
      },
    ],
  },
  thunder: {
    icon: 'thunderstorm',
    title: { sv: 'Sök skydd vid åska', en: 'Take cover from thunder' },
    keywords: { sv: 'blixt åskväder blixtnedslag', en: 'lightning thunderstorm' },
    sources: ['krisinformation', 'electricalSafetyBoard'],
    page: 'portal',
    points: [
      {
        sv: 'Lämna snabbt utsatta platser om det går mindre än 10 sekunder mellan blixt och knall.',
        en: 'Get away from exposed spots fast if the thunder comes less than 10 seconds after the flash.',
      },
      {
        sv: 'Undvik höjder, öppna fält, höga eller ensamma träd, master, elledningar och metallstängsel. Bada inte och fiska inte.',
        en: 'Avoid hills, open ground, trees that are tall or stand alone, masts, power lines and metal fencing. No swimming or fishing.',
      },
      {
        sv: 'Finns inget skydd: sätt dig på huk med fötterna ihop. Är ni flera, håll minst 5 meter mellan er.',
        en: 'If there is nowhere to go, squat down and keep your feet together. In a group, leave at least 5 metres between people.',
      },
      {
        sv: 'Inomhus: dra ur sladden till tv och dator och låt elapparater vara.',
        en: 'At home, pull out the plugs of the TV and computer and leave electrical appliances alone.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
