import type { ItemDefinition } from '../types';
import { FOOD_STORE_LINES } from './foodStore';

export const CRISIS_ITEMS: readonly ItemDefinition[] = [
  {
    id: 'drinking-water',
    keywords: { sv: 'vatten', en: 'water' },
    need: 'water',
    title: { sv: 'Dricksvatten', en: 'Drinking water' },
    hint: {
      sv: 'Till dryck, mat och enkel hygien. Ställ det mörkt och svalt.',
      en: 'For drinks, meals and simple washing. Store it somewhere cool and dark.',
    },
    amountKind: 'water',
    checkIntervalMonths: 6,
    isEssential: true,
  },
  {
    id: 'water-containers',
    need: 'water',
    title: { sv: 'Dunkar och hinkar med lock', en: 'Water containers and buckets with lids' },
    hint: {
      sv: 'Att hämta vatten i om kommunen ställer ut tankar. Gärna med tappkran.',
      en: 'For fetching water if the municipality puts out tanks. A container with a tap is best.',
    },
  },
  {
    id: 'frozen-bottles',
    need: 'water',
    title: { sv: 'Frys in vattenflaskor', en: 'Freeze bottles of water' },
    hint: {
      sv: 'De kyler maten och blir reservvatten. Använd plastflaskor och fyll dem inte helt.',
      en: 'They chill food and become reserve water. Use plastic bottles and stop short of full.',
    },
    isTask: true,
  },
  {
    id: 'well-backup',
    need: 'water',
    title: {
      sv: 'Ett sätt att få upp brunnsvatten utan el',
      en: 'A way to draw well water without power',
    },
    hint: {
      sv: 'Pumpen stannar direkt vid ett avbrott. Ordna hink, handpump eller elverk. Elverket får aldrig stå inomhus.',
      en: 'The pump stops as soon as the power does. Arrange a bucket, hand pump or generator. Never run a generator indoors.',
    },
    condition: 'hasWell',
    isEssential: true,
  },
  {
    id: 'food-store',
    need: 'food',
    title: { sv: 'Mat som klarar rumstemperatur', en: 'Food that needs no fridge' },
    hint: {
      sv: 'Till exempel konserver, knäckebröd, couscous, bönor och nötter. Välj sådant ni brukar äta.',
      en: 'Tins, crispbread, couscous, beans and nuts, for example. Choose what you normally eat.',
    },
    amountKind: 'food',
    parts: FOOD_STORE_LINES,
    isEssential: true,
  },
  {
    id: 'infant-food',
    need: 'food',
    title: { sv: 'Mat till spädbarn', en: 'Food for infants' },
    hint: {
      sv: 'Modersmjölksersättning, välling, gröt eller barnmat.',
      en: 'Formula, baby food, porridge or gruel.',
    },
    amountKind: 'infantFood',
    condition: 'infants',
    isEssential: true,
  },
  {
    id: 'snacks-and-drinks',
    need: 'food',
    title: { sv: 'Snabb energi och dryck', en: 'Quick energy and drinks' },
    hint: {
      sv: 'Choklad, torkad frukt, honung, blåbärssoppa, kaffe eller te.',
      en: 'Chocolate, dried fruit, honey, blueberry soup, coffee or tea.',
    },
  },
  {
    id: 'tin-opener',
    need: 'food',
    title: { sv: 'Konservöppnare och engångsservis', en: 'Tin opener and disposable tableware' },
    hint: {
      sv: 'Så att ni kan öppna burkarna och äta även när kranen är torr.',
      en: 'So that you can open the tins and eat even when the tap is dry.',
    },
  },
  {
    id: 'prescription-medicine',
    need: 'health',
    title: {
      sv: 'Receptbelagd medicin för minst en månad',
      en: 'Prescription medicine for at least a month',
    },
    hint: {
      sv: 'Hämta ut nytt redan när du har en månads förbrukning kvar. Gäller även förbrukningsartiklar.',
      en: 'Refill while you still have a month’s supply. The same goes for prescribed supplies.',
    },
    condition: 'hasRegularMedicine',
    isEssential: true,
  },
  {
    id: 'chilled-medicine-plan',
    need: 'health',
    title: {
      sv: 'Ta reda på hur länge medicinen klarar sig utan kyl',
      en: 'Find out how long the medicine keeps unchilled',
    },
    hint: {
      sv: 'Det står i bipacksedeln. Insulin som har frusit ska kastas.',
      en: 'The package leaflet says. Insulin that has frozen must be thrown away.',
    },
    condition: 'hasChilledMedicine',
    isTask: true,
    isEssential: true,
  },
  {
    id: 'care-alarm-plan',
    need: 'health',
    title: {
      sv: 'Planera för att trygghetslarmet kan sluta fungera',
      en: 'Plan for the care alarm to stop working',
    },
    hint: {
      sv: 'Det går på batteri vid ett avbrott och behöver mobilnät eller fiber. Fråga kommunen vad som gäller, och berätta för grannarna.',
      en: 'It runs on a battery in a cut, and needs the mobile network or fibre. Ask the municipality what applies, and tell the neighbours.',
    },
    condition: 'hasCareAlarm',
    isTask: true,
    isEssential: true,
  },
  {
    id: 'powered-aid-plan',
    need: 'health',
    title: { sv: 'Håll hjälpmedlets batterier laddade', en: 'Keep the aid’s batteries charged' },
    hint: {
      sv: 'Även reservbatterierna. Fråga vårdgivaren som lämnade ut det vad ni ska göra vid ett avbrott.',
      en: 'The spares too. Ask the care provider that issued it what to do in a cut.',
    },
    condition: 'hasPoweredAid',
    isTask: true,
    isEssential: true,
  },
  {
    id: 'home-pharmacy',
    need: 'health',
    title: { sv: 'Husapotek och första hjälpen', en: 'Home pharmacy and first aid kit' },
    hint: {
      sv: 'Plåster, förband, termometer, vätskeersättning och medel mot värk och feber.',
      en: 'Plasters, bandages, a thermometer, rehydration salts and something for pain and fever.',
    },
    parts: [
      {
        id: 'pharmacy-plasters',
        title: { sv: 'Plåster och sårtejp', en: 'Plasters and wound tape' },
      },
      {
        id: 'pharmacy-bandages',
        title: { sv: 'Förband och elastisk binda', en: 'Dressings and an elastic bandage' },
      },
      { id: 'pharmacy-thermometer', title: { sv: 'Termometer', en: 'Thermometer' } },
      {
        id: 'pharmacy-pain-relief',
        title: { sv: 'Medel mot värk och feber', en: 'Medicine for pain and fever' },
        hint: {
          sv: 'I en form som passar barn, om det behövs.',
          en: 'In a form for children, if needed.',
        },
      },
      { id: 'pharmacy-rehydration', title: { sv: 'Vätskeersättning', en: 'Rehydration salts' } },
    ],
  },
  {
    id: 'hygiene-supplies',
    need: 'hygiene',
    title: { sv: 'Hygienartiklar', en: 'Hygiene supplies' },
    hint: {
      sv: 'Toalettpapper, våtservetter, handsprit och mensskydd.',
      en: 'Toilet paper, hand sanitiser, wet wipes and period products.',
    },
    parts: [
      { id: 'hygiene-toilet-paper', title: { sv: 'Toalettpapper', en: 'Toilet paper' } },
      { id: 'hygiene-wet-wipes', title: { sv: 'Våtservetter', en: 'Wet wipes' } },
      { id: 'hygiene-hand-sanitiser', title: { sv: 'Handsprit', en: 'Hand sanitiser' } },
      {
        id: 'hygiene-period-products',
        title: { sv: 'Mensskydd, om någon behöver', en: 'Period products, if anyone needs them' },
      },
    ],
  },
  {
    id: 'nappies',
    keywords: { en: 'diapers' },
    need: 'hygiene',
    title: { sv: 'Blöjor', en: 'Nappies' },
    hint: { sv: 'Butikerna kan bli utan varor i en kris.', en: 'Shops may run out in a crisis.' },
    amountKind: 'nappies',
    condition: 'infants',
  },
  {
    id: 'emergency-toilet',
    need: 'hygiene',
    title: { sv: 'Nödtoalett', en: 'Emergency toilet' },
    hint: {
      sv: 'Sopsäckar, en hink med lock och kompostströ eller sågspån, om det inte går att spola.',
      en: 'Bin liners, a bucket with a lid, and sawdust or compost litter, for when you cannot flush.',
    },
    parts: [
      {
        id: 'toilet-bags',
        title: { sv: 'Sopsäckar eller plastpåsar', en: 'Bin liners or plastic bags' },
      },
      { id: 'toilet-bucket', title: { sv: 'Hink med lock', en: 'Bucket with a lid' } },
      {
        id: 'toilet-litter',
        title: {
          sv: 'Kompostströ, sågspån eller kattsand',
          en: 'Compost litter, sawdust or cat litter',
        },
      },
    ],
  },
  {
    id: 'pet-supplies',
    need: 'pets',
    title: { sv: 'Foder och vatten till husdjuren', en: 'Food and water for pets' },
    hint: {
      sv: 'Utöver ert eget vatten. Glöm inte djurens medicin.',
      en: 'On top of your own water. Remember their medicine too.',
    },
    amountKind: 'petFood',
    condition: 'pets',
    isEssential: true,
  },
  {
    id: 'pet-carrier',
    need: 'pets',
    title: { sv: 'Transportbur', en: 'Pet carrier' },
    hint: {
      sv: 'Låt djuret vänja sig vid den, så att det kan följa med vid en utrymning.',
      en: 'Let the animal get to know it, so that it can come along in an evacuation.',
    },
    condition: 'pets',
  },
  {
    id: 'cash',
    need: 'money',
    title: { sv: 'Kontanter', en: 'Cash' },
    hint: {
      sv: 'Små valörer som räcker till minst en veckas inköp.',
      en: 'Small notes and coins, enough for a week’s shopping or more.',
    },
    amountKind: 'cash',
  },
  {
    id: 'payment-methods',
    need: 'money',
    title: { sv: 'Ordna fler sätt att betala', en: 'Set up more ways to pay' },
    hint: {
      sv: 'Till exempel kort från olika kortnätverk och Swish. Lär dig pinkoderna.',
      en: 'Cards on different networks and Swish, for example. Learn your PINs.',
    },
    isTask: true,
  },
  {
    id: 'fire-blanket',
    need: 'safety',
    title: { sv: 'Brandfilt', en: 'Fire blanket' },
    hint: {
      sv: '120 × 180 cm, för små bränder i kläder, kastruller och möbler.',
      en: '120 × 180 cm, for small fires in clothes, pans and furniture.',
    },
  },
  {
    id: 'main-water-valve',
    need: 'safety',
    title: { sv: 'Hitta huvudkranen för vattnet', en: 'Find the main water valve' },
    hint: {
      sv: 'Den sitter oftast vid vattenmätaren. Stäng den om rören riskerar att frysa.',
      en: 'It is usually by the water meter. Shut it if the pipes risk freezing.',
    },
    condition: 'house',
    isTask: true,
  },
  {
    id: 'car-tank',
    need: 'car',
    title: { sv: 'Håll bilen fulltankad', en: 'Keep the car’s tank full' },
    hint: {
      sv: 'Bensinpumparna kan sluta fungera i en kris.',
      en: 'Filling stations can stop working in a crisis.',
    },
    condition: 'hasCar',
    isTask: true,
  },
  {
    id: 'car-kit',
    need: 'car',
    title: { sv: 'Vinterutrustning i bilen', en: 'Winter kit in the car' },
    hint: {
      sv: 'Spade, bogserlina, startkablar, reflexvästar och filtar.',
      en: 'A shovel, tow rope, jump leads, reflective vests and blankets.',
    },
    condition: 'hasCar',
    parts: [
      { id: 'car-shovel', title: { sv: 'Spade', en: 'Shovel' } },
      { id: 'car-tow-rope', title: { sv: 'Bogserlina', en: 'Tow rope' } },
      { id: 'car-jump-leads', title: { sv: 'Startkablar', en: 'Jump leads' } },
      { id: 'car-vests', title: { sv: 'Reflexvästar', en: 'Reflective vests' } },
      { id: 'car-blankets', title: { sv: 'Filtar till bilen', en: 'Blankets for the car' } },
    ],
  },
  {
    id: 'meeting-place',
    need: 'planning',
    title: { sv: 'Bestäm en mötesplats', en: 'Choose a meeting place' },
    hint: {
      sv: 'Där ses ni om ni inte får tag på varandra. Skriv in den i hushållets plan.',
      en: 'Where you gather if you lose contact. Put it in your household plan.',
    },
    isTask: true,
  },
  {
    id: 'radio-frequency',
    need: 'planning',
    title: { sv: 'Skriv upp din P4-frekvens', en: 'Write down your P4 frequency' },
    hint: {
      sv: 'P4 sänder även i kris och krig. Hushållets plan länkar till listan.',
      en: 'P4 keeps broadcasting in crisis and war. The household plan links to the list.',
    },
    isTask: true,
  },
  {
    id: 'numbers-on-paper',
    need: 'planning',
    title: { sv: 'Ha viktiga nummer på papper', en: 'Put important numbers on paper' },
    hint: {
      sv: 'Anhöriga, grannar, sjukhus, kommun, räddningstjänst och elbolag.',
      en: 'Relatives and neighbours, plus the hospital, municipality, rescue service and power company.',
    },
    isTask: true,
  },
  {
    id: 'neighbours',
    need: 'planning',
    title: { sv: 'Prata med grannarna', en: 'Talk to your neighbours' },
    hint: {
      sv: 'Planera tillsammans. En del utrustning kan ni dela på.',
      en: 'Plan together. Some equipment can be shared.',
    },
    isTask: true,
  },
  {
    id: 'pastimes',
    need: 'planning',
    title: { sv: 'Spel och böcker', en: 'Games and books' },
    hint: {
      sv: 'Kortlek, pussel och annat som fungerar utan el.',
      en: 'Cards, puzzles and other things that work without power.',
    },
  },
];
