import type { AdviceSection } from '../types';

export const WEATHER_SECTIONS = {
  'warning-levels': {
    icon: 'warning',
    title: { sv: 'Förstå vädervarningens nivå', en: 'Understand weather warning levels' },
    keywords: {
      sv: 'SMHI, vädervarning, väder, gul varning, orange varning, röd varning, varningsnivå, klass varning',
      en: 'SMHI, weather, weather warning, yellow warning, orange warning, amber warning, red warning, warning level',
    },
    sources: ['rescueServices', 'municipalities'],
    page: 'weatherWarnings',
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
    keywords: {
      sv: 'storm, vind, blåst, blåser, oväder, orkan, kuling, elledning, kraftledning, nedfallen ledning, ledning marken, träd fallit, träd vält, träd ledning, träd vägen',
      en: 'storm, wind, windy, gale, hurricane, power line, fallen line, fallen cable, cable ground, fallen tree, tree down, tree fell, tree road',
    },
    sources: ['rescueServices', 'krisinformation', 'mcf', 'electricalSafetyBoard', 'foreignAdvice'],
    page: 'extremeWeather',
    points: [
      {
        sv: 'Ta in eller förankra studsmatta, utemöbler, krukor och soptunnor. Se över förtöjningar och byggställningar.',
        en: 'Secure trampolines, garden furniture, pots and bins, or move them inside. Look over moorings and scaffolding.',
        isPreparation: true,
      },
      {
        sv: 'Ladda mobilen och tappa upp vatten när varningen kommer, eftersom strömmen kan gå.',
        en: 'Charge your phone and fill up with water as soon as the warning comes, because the power may go.',
        isPreparation: true,
      },
      {
        sv: 'Håll fönster och dörrar stängda och stanna inne när det blåser som mest.',
        en: 'Keep doors and windows closed, and remain indoors during the strongest winds.',
      },
      {
        sv: 'Håll dig minst 15 meter från nedfallna elledningar och träd som ligger mot dem. De kan vara strömförande och livsfarliga. Anmäl dem till elnätsbolaget, eller till 112 om du inte vet vilket det är.',
        en: 'Stay at least 15 metres from a fallen power line or a tree that lies against one. It may carry a deadly current. Tell the grid company, or 112 if you do not know which one it is.',
      },
    ],
  },
  flooding: {
    icon: 'rainy',
    title: {
      sv: 'Skydda dig vid skyfall och översvämning',
      en: 'Stay safe in heavy rain and flooding',
    },
    keywords: {
      sv: 'översvämning, översvämmad, svämmar, skyfall, regn, höga flöden, högvatten, vatten källare, vatten stiger, vatten forsar, vatten kommer in, vatten rinner in, vatten golvet, vatten vägen, sandsäckar, vatten lägenhet rinner, ån stiger, älven stiger, ösregn',
      en: 'flood, floodwater, cloudburst, rain, high water, water basement, water rising, water coming in, water floor, water road, sandbags, river overflowing, river rising, under water, downpour',
    },
    sources: ['krisinformation', 'rescueServices', 'electricalSafetyBoard'],
    page: 'flooding',
    points: [
      {
        sv: 'Gå eller kör aldrig genom vattenmassor. En halv meter strömmande vatten kan slå omkull dig eller lyfta en bil, och öppna brunnar syns inte.',
        en: 'Stay out of floodwater, on foot and by car. Half a metre of flowing water can sweep you off your feet or lift a car, and open drains cannot be seen.',
      },
      {
        sv: 'Kliv aldrig i vatten som kan vara strömförande, till exempel i en översvämmad källare. Är du osäker på om strömmen är bruten: gå därifrån, varna andra och spärra av.',
        en: 'Never step into water that may be live, such as in a flooded cellar. If you are not sure that the power is off, leave, warn others and block the way in.',
      },
      {
        sv: 'Blir du avskuren: vänta på en hög och säker plats dit räddningspersonal kan ta sig.',
        en: 'If you are stranded, wait in a safe, high spot that rescuers can get to.',
      },
      {
        sv: 'Innan vattnet kommer: bär upp värdesaker ur källaren, rensa hängrännor och avlopp, täta källarfönster, låga ventiler och golvbrunnar och ställ bilen högt.',
        en: 'Before the water comes, carry valuables up from the cellar, clean out gutters and drains, block cellar windows, low vents and floor drains, and move the car uphill.',
        isPreparation: true,
      },
      {
        sv: 'Väntas översvämning: slå av huvudströmbrytaren innan vattnet kommer. Har vatten redan trängt in bryter du strömmen bara om det går utan fara och utan att du rör vattnet.',
        en: 'If flooding is expected, switch off the mains before the water comes. Once water is in, cut the power only if you can do so safely, without touching the water.',
        isPreparation: true,
      },
      {
        sv: 'Kabeln in till huset kan vara strömförande även när huvudströmbrytaren är av. Elnätsbolaget kopplar från den. Låt en elektriker kontrollera innan strömmen slås på igen.',
        en: 'The cable into the house can stay live with the mains switched off. The grid company disconnects it. Have an electrician check before the power goes back on.',
      },
      {
        sv: 'Tänk på att dricksvattnet kan påverkas och att risken för ras och skred ökar.',
        en: 'Bear in mind that drinking water may be affected and that landslides become more likely.',
      },
    ],
  },
  wildfire: {
    icon: 'bonfire',
    title: { sv: 'Agera vid gräs- och skogsbrand', en: 'Respond to grass and forest fires' },
    keywords: {
      sv: 'skogsbrand, gräsbrand, markbrand, brandrisk, eldningsförbud, brinner skogen, brand skogen, rök skogen, brinner gräset, elda ute, rök skogsbrand',
      en: 'wildfire, bushfire, forest fire, grass fire, woods fire, fire ban, fire risk, campfire, wildfire smoke',
    },
    sources: ['krisinformation', 'municipalities'],
    page: 'wildfire',
    isOutdoorDanger: true,
    points: [
      {
        sv: 'Ring 112 om en brand sprider sig och berätta var det brinner.',
        en: 'Call 112 if you see a fire spreading, and give its location.',
      },
      {
        sv: 'Kommer det rök från en brand i skog eller mark, och du inte har fått besked att utrymma: stanna inne och stäng fönster och ventilation. Lyssna på P4 och var beredd att snabbt ge dig av.',
        en: 'If smoke drifts in from a wildfire and you have not been told to evacuate, stay indoors and close windows and ventilation. Listen to P4 and be ready to leave quickly.',
      },
      {
        sv: 'Kolla brandrisken och om det råder eldningsförbud innan du eldar. Förbud beslutas av räddningstjänsten eller länsstyrelsen.',
        en: 'Look up the fire risk and any fire ban before you light anything. Bans come from the rescue service or the county administrative board.',
      },
      {
        sv: 'Ha vatten till hands när du eldar utomhus, och släck ordentligt efter dig.',
        en: 'When you light a fire outdoors, have water at hand and put it out completely afterwards.',
      },
    ],
  },
  heatwave: {
    icon: 'sunny',
    title: { sv: 'Håll dig sval i en värmebölja', en: 'Keep cool in a heatwave' },
    keywords: {
      sv: 'värmebölja, hetta, varmt, värmeslag, solsting, höga temperaturer, uttorkning, svalka',
      en: 'heatwave, heat stroke, heatstroke, sunstroke, hot, extreme heat, high temperatures, dehydration, overheated',
    },
    sources: ['krisinformation', 'publicHealthAgency', 'municipalities', 'redCross', 'minDoktor'],
    page: 'heat',
    points: [
      {
        sv: 'Drick innan du blir törstig. Var sparsam med alkohol och söta drycker.',
        en: 'Drink before you get thirsty. Cut down on alcohol and sugary drinks.',
      },
      {
        sv: 'Skärma av solen, svalka dig med en dusch eller blöt handduk och ta det lugnt när det är som varmast. Förvara läkemedel enligt förpackningen.',
        en: 'Block out the sun, use a shower or a wet towel to cool down, and take it easy when the day is hottest. Follow the storage directions on medicines.',
        isPreparation: true,
      },
      {
        sv: 'Tänk särskilt på äldre, kroniskt sjuka, personer med funktionsnedsättning, små barn, gravida och den som tar vissa läkemedel. Ring 1177 för råd.',
        en: 'Think especially of anyone who is elderly, chronically ill, disabled, very young, pregnant or taking certain medicines. 1177 can advise you.',
        isPreparation: true,
      },
      {
        sv: 'Se upp med stigande kroppstemperatur, snabbare puls eller andning, nytillkommen yrsel och onormal trötthet. Risken för värmeslag och uttorkning ökar efter tre dagar över 26\u00a0°C.',
        en: 'Watch for a rising temperature, a faster pulse or breathing, new dizziness and unusual tiredness. Heatstroke and dehydration become more likely after three days above 26\u00a0°C.',
      },
      {
        sv: 'Ring 112 vid het och torr hud, förvirring, kräkningar eller svimning. Värmeslag är livsfarligt. Flytta personen till skugga och kyl ner. Ge dryck bara till den som kan dricka själv.',
        en: 'Call 112 if someone has hot, dry skin, is confused, vomits or faints. Heatstroke is life-threatening. Get them into the shade and cool them down. Offer a drink only if they can manage it themselves.',
      },
    ],
  },
  thunder: {
    icon: 'thunderstorm',
    title: { sv: 'Sök skydd vid åska', en: 'Take cover in a thunderstorm' },
    keywords: {
      sv: 'åska, blixt, blixtrar, åskväder, blixtnedslag',
      en: 'thunder, lightning, thunderstorm',
    },
    sources: ['krisinformation', 'electricalSafetyBoard', 'newsReports'],
    page: 'thunder',
    points: [
      {
        sv: 'Gå inomhus när det åskar. Går inte det är en bil näst bäst.',
        en: 'Go indoors when there is thunder. If you cannot, a car is the next best place.',
      },
      {
        sv: 'Lämna snabbt utsatta platser om det går mindre än 10 sekunder mellan blixt och knall.',
        en: 'Get away from exposed places fast if the thunder comes less than 10 seconds after the flash.',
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
        en: 'Indoors, unplug the TV and computer and leave electrical appliances alone.',
      },
    ],
  },
  landslides: {
    icon: 'trending-down',
    title: { sv: 'Se upp för ras och skred', en: 'Watch out for landslides' },
    keywords: {
      sv: 'ras, skred, jordskred, jordras, lerskred, slukhål, sprickor mark, marken rör, marken sjunker, slänt',
      en: 'landslide, mudslide, rockfall, sinkhole, cracks ground, ground moving, ground sinking, erosion',
    },
    sources: ['krisinformation', 'municipalities', 'rescueServices'],
    page: 'landslides',
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Ring 112 vid akut fara för ras eller skred. Ser du varningstecken ska du meddela kommunen.',
        en: 'Call 112 if a landslide is an immediate danger. If you see warning signs, report them to the municipality.',
      },
      {
        sv: 'Varningstecken är plötsliga sprickor eller sättningar i marken, träd eller stolpar som börjar luta och färska ras i slänter mot vattendrag.',
        en: 'Warning signs are sudden cracks or sinking in the ground, trees or poles that begin to lean, and newly eroded banks along a river or stream.',
      },
      {
        sv: 'Andra tecken är brott på ledningar i marken och dörrar eller fönster som plötsligt kärvar. Ett skred kan också komma utan förvarning.',
        en: 'Other signs are broken pipes or cables underground, and doors or windows that suddenly stick. A slide can also come without warning.',
      },
      {
        sv: 'Var extra uppmärksam när vattnet sjunker undan efter kraftigt regn. Då ökar risken.',
        en: 'Be extra watchful as the water goes down after heavy rain. That is when the risk grows.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
