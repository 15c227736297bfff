import type { AdviceSection } from '../types';

export const HEIGHTENED_ALERT_SECTIONS = {
  'heightened-alert': {
    icon: 'shield',
    title: {
      sv: 'Följ beskeden vid höjd beredskap',
      en: 'Follow instructions at heightened alert',
    },
    keywords: {
      sv: 'krig, krigsfara, höjd beredskap, skärpt beredskap, högsta beredskap, invasion, Sverige anfalls, Sverige angrips, Ryssland',
      en: 'war, heightened alert, increased alert, highest alert, state of alert, invasion, invaded, Sweden attacked, Russia',
    },
    sources: ['mcf', 'krisinformation', 'brochureSummaries'],
    page: 'brochure',
    points: [
      {
        sv: 'Lyssna på P4 och gör som myndigheterna säger. Höjd beredskap meddelas i radio och tv.',
        en: 'Listen to P4 and do as the authorities say. Heightened alert is announced on radio and television.',
      },
      {
        sv: 'Regeringen fattar beslutet för att stärka försvaret, till exempel vid krig i närområdet eller ett allvarligt hot mot Sverige. Nivåerna är skärpt och högsta beredskap. I krig råder alltid högsta beredskap.',
        en: 'The Government takes this step to reinforce the country’s defence, for instance if there is a war close by or Sweden is seriously threatened. The levels are increased alert and highest alert. War always means highest alert.',
      },
      {
        sv: 'Räkna med att särskilda lagar kan gälla. Staten kan ta i anspråk byggnader, fordon, maskiner och annan privat egendom som försvaret behöver.',
        en: 'Expect that special laws may take effect. The state can requisition buildings, vehicles, machinery and other private property for defence.',
      },
      {
        sv: 'Kommunen ska fortsätta sköta äldreomsorg, skola och sophämtning.',
        en: 'Your municipality has to keep elder care, schools and refuse collection going.',
      },
      {
        sv: 'Tro inte på uppgifter om att motståndet ska upphöra. De är falska, för Sverige ger aldrig upp vid ett angrepp.',
        en: 'Do not believe any claim that resistance is over. It is false, because Sweden will never surrender to an attack.',
      },
    ],
  },
  'total-defence': {
    icon: 'people',
    title: { sv: 'Känn till din totalförsvarsplikt', en: 'Know your total defence duty' },
    keywords: {
      sv: 'totalförsvar, totalförsvarsplikt, värnplikt, civilplikt, tjänsteplikt, krigsplacering, krigsplacerad, inkallad, mobilisering, Nato, kriga, måste strida, lumpen',
      en: 'total defence, total defense, conscription, drafted, called up, military, civilian service, wartime posting, mobilisation, NATO, have to fight, army',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'brochure',
    points: [
      {
        sv: 'Ta dig direkt till din anvisade plats vid höjd beredskap om du är krigsplacerad med värnplikt eller civilplikt.',
        en: 'If you hold a wartime posting in military or civilian service, report to your assigned place as soon as heightened alert is declared.',
      },
      {
        sv: 'Fortsätt på jobbet, eller ta andra uppgifter för försvaret, om regeringen inför allmän tjänsteplikt. Den gäller bara vid höjd beredskap.',
        en: 'Carry on at work, or take up other defence tasks, if the Government orders general national service. It applies only during heightened alert.',
      },
      {
        sv: 'Plikten gäller från det år du fyller 16 till slutet av det år du fyller 70. Den omfattar svenska medborgare, även utomlands, och utländska medborgare som bor i Sverige.',
        en: 'You have the duty from the year of your 16th birthday until the year of your 70th is over. It applies to Swedish citizens, abroad too, and to citizens of other countries living in Sweden.',
      },
      {
        sv: 'Totalförsvaret består av militärt och civilt försvar. Sverige är medlem i Nato.',
        en: 'Total defence has a military part and a civil part. Sweden is a member of NATO.',
      },
    ],
  },
  'air-raid': {
    icon: 'airplane',
    title: { sv: 'Sök skydd vid luftangrepp', en: 'Take cover in an air raid' },
    keywords: { sv: 'flyglarm, luftangrepp, flyganfall', en: 'air raid, air attack, air strike' },
    sources: ['mcf', 'brochureSummaries'],
    page: 'shelters',
    points: [
      {
        sv: 'Gå genast till närmaste skyddsrum när flyglarmet ljuder, eller till en källare, tunnel eller tunnelbanestation.',
        en: 'When the air raid warning sounds, head straight for the closest shelter, or else a cellar, a tunnel or a metro station.',
      },
      {
        sv: 'Hinner du inte dit: ta skydd inomhus, helst i ett rum utan fönster. Ett garage skyddar också, och en mur ger visst skydd.',
        en: 'If you cannot get there in time, take cover indoors, ideally in a windowless room. A garage protects you too, and a wall gives some cover.',
      },
      {
        sv: 'Är du ute och inte hinner undan: lägg dig ner, helst i en grop eller ett dike.',
        en: 'If you are in the open and out of time, get flat on the ground, preferably in a ditch or a dip.',
      },
      {
        sv: 'Stanna i skydd tills du hör signalen Faran över. Hjälp sedan dem som är skadade eller instängda.',
        en: 'Stay under cover until you hear the all clear. Then help anyone who is injured or trapped.',
      },
      {
        sv: 'Ta i förväg reda på var närmaste skyddsrum ligger, hemma och där du är på dagarna.',
        en: 'Look up your closest shelter in advance, for your home and for wherever you are in the daytime.',
      },
    ],
  },
  shelters: {
    icon: 'business',
    title: { sv: 'Hitta och använd ett skyddsrum', en: 'Find and use a shelter' },
    keywords: {
      sv: 'skyddsrum, bunker, bombskydd, skyddsrum fullt',
      en: 'shelter, bunker, bomb shelter, air raid shelter',
    },
    sources: ['mcf', 'krisinformation', 'landlords', 'brochureSummaries'],
    page: 'shelters',
    points: [
      {
        sv: 'Vid flyglarm: gå till närmaste skyddsrum, och vidare till nästa om det är fullt. Ingen har en bestämd plats.',
        en: 'In an air raid, go to the closest shelter, and on to the next if it is full. No one has an allotted place.',
      },
      {
        sv: 'Ledarhundar och assistanshundar får följa med in. Husdjur får inte det.',
        en: 'Guide dogs and assistance dogs may enter. Pets may not.',
      },
      {
        sv: 'Leta efter en orange skylt med blå triangel och texten SKYDDSRUM. Vid höjd beredskap har alla som behöver skydd rätt att komma in.',
        en: 'Look for an orange square with a blue triangle, marked SKYDDSRUM. At heightened alert, everyone in need of protection is entitled to go in.',
      },
      {
        sv: 'Ett VMA i fredstid är ingen uppmaning att gå till ett skyddsrum. Skyddsrum är till för krig och kan annars användas till annat. Vid höjd beredskap ska de vara klara inom 48 timmar.',
        en: 'A VMA in peacetime is not a call to go to a shelter. Shelters are meant for war and may have other uses until then. At heightened alert they have to be ready in 48 hours.',
      },
      {
        sv: 'Hjälp till att tömma och ställa i ordning rummet. Utrustning och instruktioner finns där. Fastighetsägaren underhåller och öppnar det.',
        en: 'Help to clear the room and set it up. The equipment and instructions are kept inside. The owner of the building looks after it and unlocks it.',
      },
      {
        sv: 'Rummet skyddar mot tryckvåg, splitter, brand, gas, biologiska stridsmedel och strålning, men klarar kanske inte en direktträff.',
        en: 'It shields you from pressure waves, fragments, fire, gas, biological weapons and radiation, but might not withstand a direct hit.',
      },
      {
        sv: 'Sverige har över 60\u00a0000 skyddsrum med plats för ungefär 7 miljoner människor. De har aldrig varit tänkta att räcka till alla.',
        en: 'Sweden has more than 60,000 shelters, holding roughly 7 million people. They were never intended to be enough for everyone.',
      },
    ],
  },
  'shelter-bag': {
    icon: 'bag-handle',
    title: { sv: 'Packa för skyddsrummet', en: 'Pack for the shelter' },
    keywords: {
      sv: 'packa, packlista, väska, packa skyddsrum, ta med skyddsrum',
      en: 'pack, packing list, pack shelter, bring shelter, take shelter bag',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'shelters',
    points: [
      {
        sv: 'Ha en väska packad för några dagar vid höjd beredskap. Ett skyddsrum är byggt för att man ska kunna stanna i minst tre dygn.',
        en: 'At heightened alert, have a bag ready for a few days away. A shelter is designed for stays of three days or more.',
      },
      {
        sv: 'Ta med färdig mat, vatten, mugg, hygienartiklar och toalettpapper. Ett iordningställt skyddsrum har vatten, värme, ventilation och toalett, men ingen mat. El, värme och vatten kan sluta fungera.',
        en: 'Bring ready-to-eat food, water, a mug, toiletries and toilet paper. Once made ready, a shelter offers water, heat, ventilation and toilets, but nothing to eat. Power, heat and water can be lost.',
      },
      {
        sv: 'Packa också varma kläder, sittunderlag, ficklampa, radio, medicin, hjälpmedel och första hjälpen.',
        en: 'Also pack warm clothes, a seat pad, a torch, a radio, medicines, personal aids and a first aid kit.',
      },
      {
        sv: 'Glöm inte id-handling, kontanter, bankkort, nycklar och mobil med laddare eller powerbank.',
        en: 'Remember your ID, cash, bank card and keys, and your phone with a charger or power bank.',
      },
    ],
  },
  'nuclear-attack': {
    icon: 'nuclear',
    title: {
      sv: 'Sök skydd mot kärnvapen, kemiska och biologiska vapen',
      en: 'Take cover from nuclear, chemical or biological weapons',
    },
    keywords: {
      sv: 'kärnvapen, kärnvapenkrig, atombomb, nedfall, radioaktivt nedfall, kemiska vapen, biologiska vapen, stridsgas, nervgas',
      en: 'nuclear bomb, nuclear weapon, nuclear attack, nuclear war, nuclear explosion, nuke, atomic bomb, fallout, chemical weapon, chemical attack, biological weapon, nerve gas',
    },
    sources: ['radiationAuthority', 'brochureSummaries', 'newsReports'],
    page: 'nuclearWeapons',
    points: [
      {
        sv: 'Sök skydd på samma sätt som vid luftangrepp om kärnvapen eller kemiska eller biologiska vapen används. Ett skyddsrum skyddar bäst.',
        en: 'If nuclear, chemical or biological weapons are used, take cover as you would in an air raid. A shelter protects best.',
      },
      {
        sv: 'Efter en kärnvapenexplosion: ta dig till ett skyddsrum eller en källare med tjocka väggar innan det radioaktiva nedfallet kommer, och var beredd att stanna i flera dygn. De första är viktigast, eftersom strålningen avtar snabbt.',
        en: 'After a nuclear explosion, get into a shelter or a cellar with thick walls before the radioactive fallout comes, and be ready to stay for several days. The first days matter most, as the radiation fades quickly.',
      },
      {
        sv: 'Stanna i skydd och försök inte resa därifrån. Det är svårt att veta vart nedfallet tar vägen, och på vägen kan du stå utan skydd när det kommer.',
        en: 'Stay under cover and do not try to travel away. It is hard to know where the fallout will go, and it may catch you in the open.',
      },
      {
        sv: 'Håll dig borta från fönster och följ myndigheternas besked. Jodtabletter är inte aktuella vid nedfall från kärnvapen.',
        en: 'Keep back from windows and do as the authorities say. Fallout from a nuclear weapon is no reason to take iodine tablets.',
      },
    ],
  },
  evacuation: {
    icon: 'exit',
    title: { sv: 'Var redo att utrymma', en: 'Be ready to evacuate' },
    keywords: {
      sv: 'utrymning, evakuering, flyktväska, krisväska, packa utrymning, packa evakuering',
      en: 'evacuation, go bag, grab bag, emergency bag, pack evacuation',
    },
    sources: ['mcf', 'brochureSummaries'],
    page: 'shelters',
    points: [
      {
        sv: 'Bestäm i förväg vad ni ska ha med, och ha viktiga papper lätt åtkomliga. Oväder, brand, farliga ämnen, smitta, långa avbrott, terror och krig kan alla leda till utrymning.',
        en: 'Work out in advance what to bring, and keep key papers within reach. Severe weather, fire, hazardous substances, infection, long outages, terrorism and war can all lead to evacuation.',
      },
      {
        sv: 'Ge dig av genast när du får besked att utrymma, till exempel i ett VMA. Följ instruktionerna och lyssna på P4. Den som inte klarar sig själv kan få hjälp att ta sig iväg.',
        en: 'Leave at once when you are told to evacuate, for instance by a VMA. Follow the instructions and listen to P4. Help is available for those who cannot leave unaided.',
      },
      {
        sv: 'För några timmar eller ett dygn: ta med mobil och laddare, id-handling, medicin, hjälpmedel, varma kläder och något att äta och dricka.',
        en: 'For a few hours or a day, take your phone and charger, ID, medicines, personal aids, warm clothes, and some food and drink.',
      },
      {
        sv: 'För längre tid, eller om ett större område utryms: ta också med radio, batterier, karta, kompass, bankkort, kontanter, BankID, dator, nycklar, hygienartiklar, viktiga papper och en telefonlista.',
        en: 'For longer, or if a large area is evacuated, add a radio, batteries, map, compass, bank cards, cash, BankID, computer, keys, toiletries, important papers and a list of phone numbers.',
      },
      {
        sv: 'Förklara vad som händer, särskilt för barn och äldre. Låt barnet ta med en favoritsak.',
        en: 'Explain what is happening, especially to children and older people. Let a child bring something they love.',
      },
      {
        sv: 'Stäng av gas och el om du kan göra det utan fara, och lås efter dig.',
        en: 'Shut off the gas and electricity if you can do so safely, and lock up behind you.',
      },
      {
        sv: 'Räddningstjänsten eller polisen beslutar om utrymning, vid höjd beredskap länsstyrelsen. Vid en beslutad utrymning ordnar myndigheterna en plats, vatten och mat. Ger du dig av på eget initiativ ordnar du boendet själv.',
        en: 'Evacuation is ordered by the rescue service or the police, or at heightened alert by the county administrative board. Once it is ordered, the authorities provide somewhere to go, with food and water. If you choose to leave, finding a place is up to you.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
