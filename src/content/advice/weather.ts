import type { AdviceSection } from '../types';

export const WEATHER_SECTIONS = {
  'warning-levels': {
    icon: 'warning',
    title: { sv: 'Förstå vädervarningens nivå', en: 'Understand weather warning levels' },
    keywords: { sv: 'SMHI väder gul orange röd klass', en: 'SMHI yellow orange red class' },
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
    keywords: { sv: 'vind blåst oväder orkan elledning', en: 'wind gale hurricane power line' },
    sources: ['rescueServices', 'krisinformation', 'mcf', 'electricalSafetyBoard'],
    page: 'extremeWeather',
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
        sv: 'Håll dig minst 15 meter från nedfallna elledningar och träd som ligger mot dem. De kan vara strömförande och livsfarliga. Anmäl dem till elnätsbolaget, eller till 112 om du inte vet vilket det är.',
        en: 'Stay at least 15 metres from a fallen power line or a tree that lies against one. It may carry a deadly current. Tell the grid company, or 112 if you do not know which one it is.',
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
      },
      {
        sv: 'Väntas översvämning: slå av huvudströmbrytaren innan vattnet kommer. Har vatten redan trängt in bryter du strömmen bara om det går utan fara och utan att du rör vattnet.',
        en: 'If flooding is expected, switch off the mains before the water comes. Once water is in, cut the power only if you can do so safely, without touching the water.',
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
  'winter-roads': {
    icon: 'car',
    title: { sv: 'Ta dig fram i snö och halka', en: 'Travel safely in snow and ice' },
    keywords: {
      sv: 'snöstorm snöoväder vinter väglag trafik bil',
      en: 'snowstorm blizzard winter slippery roads driving',
    },
    sources: ['krisinformation', 'municipalities'],
    page: 'winterWeather',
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
  wildfire: {
    icon: 'bonfire',
    title: { sv: 'Agera vid gräs- och skogsbrand', en: 'Respond to grass and forest fires' },
    keywords: { sv: 'brand brandrisk eld eldningsförbud rök', en: 'wildfire fire ban smoke' },
    sources: ['krisinformation', 'municipalities'],
    page: 'wildfire',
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
      sv: 'hetta höga temperaturer värmeslag',
      en: 'heat hot high temperatures heatstroke',
    },
    sources: ['krisinformation', 'publicHealthAgency', 'municipalities'],
    page: 'heat',
    points: [
      {
        sv: 'Drick innan du blir törstig. Var sparsam med alkohol och söta drycker.',
        en: 'Drink before you get thirsty. Cut down on alcohol and sugary drinks.',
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
        en: 'Watch for a rising temperature, a faster pulse or breathing, new dizziness and unusual tiredness. Heatstroke and dehydration become more likely after three days above 26\u00a0°C.',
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
    title: { sv: 'Sök skydd vid åska', en: 'Take cover in a thunderstorm' },
    keywords: { sv: 'blixt åskväder blixtnedslag', en: 'lightning thunderstorm' },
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
  mountains: {
    icon: 'trail-sign',
    title: { sv: 'Var säker i fjällen', en: 'Stay safe in the mountains' },
    keywords: { sv: 'fjäll lavin kalfjäll', en: 'avalanche hiking' },
    sources: [
      'smhi',
      'mountainSafetyCouncil',
      'environmentAgency',
      'krisinformation',
      'touristAssociation',
      'newsReports',
    ],
    page: 'mountains',
    points: [
      {
        sv: 'Fjällvarningar gäller ovanför trädgränsen. Vid gul varning bör du inte ge dig ut om du är ovan. Vid orange avråds alla starkt från att ge sig ut.',
        en: 'Mountain warnings apply above the tree line. At yellow, do not set out if you are inexperienced. At orange, everyone is strongly advised not to go.',
      },
      {
        sv: 'Slår vädret om när du är på fjället: ta dig snabbt ner i skyddad terräng. I nöd når du fjällräddningen på 112.',
        en: 'If the weather turns while you are out, get down to sheltered ground quickly. In an emergency, call 112 for mountain rescue.',
      },
      {
        sv: 'Läs den lokala prognosen före turen. Berätta vart du ska och när du är tillbaka för någon som kan slå larm.',
        en: 'Read the local forecast before you go. Leave your route and return time with someone who can raise the alarm.',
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
