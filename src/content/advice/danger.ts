import type { AdviceSection } from '../types';

export const DANGER_SECTIONS = {
  'gas-and-smoke': {
    icon: 'cloud',
    title: {
      sv: 'Skydda dig mot utsläpp och rök utomhus',
      en: 'Protect yourself from fumes and smoke outdoors',
    },
    keywords: {
      sv: 'kemikalieolycka, kemikalier, utsläpp, gas utsläpp, gasmoln, giftmoln, ammoniak, klor, gas ute, gas utomhus, rök ute, rök utomhus, brandrök ute, brandrök utomhus, giftig rök, fabrik brinner, andats in rök',
      en: 'chemical, chemical leak, gas cloud, toxic cloud, ammonia, chlorine, gas outside, gas outdoors, smoke outside, smoke outdoors, fumes outside, fumes outdoors, toxic smoke, factory fire, inhaled smoke',
    },
    sources: ['krisinformation', 'rescueServices', 'careHandbook'],
    page: 'chemicals',
    isOutdoorDanger: true,
    points: [
      {
        sv: 'Brinner det eller luktar det gas inne i din bostad ska du ta dig ut. Råden här gäller när faran finns utomhus.',
        en: 'If there is a fire or a smell of gas inside your own home, get out. This advice is for a danger that is outdoors.',
      },
      {
        sv: 'Vid ett utsläpp eller rök utomhus: gå in och stäng dörrar, fönster och ventiler. Följ det VMA som sänds och lyssna på P4.',
        en: 'If the release or smoke is outdoors, go inside and close doors, windows and vents. Do what the VMA says and listen to P4.',
      },
      {
        sv: 'Hamnar du i ett gasmoln utomhus: gå så att du har vinden från sidan, inte i ansiktet eller i ryggen.',
        en: 'If you are caught in a gas cloud outdoors, walk with the wind coming from one side, not in your face or at your back.',
      },
      {
        sv: 'Har du andats in gas eller rök: ta dig till frisk luft och andas lugnt. Ring 112 vid svåra andningsbesvär eller medvetslöshet, annars 1177. Besvären kan dröja flera timmar.',
        en: 'If you have inhaled gas or smoke, find fresh air and take calm breaths. Call 112 if someone has severe difficulty breathing or is unconscious, and otherwise 1177. It may be hours before symptoms show.',
      },
      {
        sv: 'Är någon medvetslös: ring 112 och kontrollera andningen. Bara den som andas normalt ska läggas i stabilt sidoläge. Starta hjärt-lungräddning om personen inte andas eller andas onormalt. Larmoperatören vägleder dig.',
        en: 'If someone is unconscious, call 112 and check their breathing. Use the recovery position only if they are breathing normally. Start CPR if they are not breathing, or not breathing normally. The operator will guide you.',
      },
    ],
  },
  'nuclear-accident': {
    icon: 'nuclear',
    title: { sv: 'Agera vid en kärnkraftsolycka', en: 'Respond to a nuclear power accident' },
    keywords: {
      sv: 'kärnkraft, kärnkraftverk, kärnkraftsolycka, strålning, radioaktiv, jod, jodtabletter, härdsmälta, Forsmark, Ringhals, Oskarshamn',
      en: 'nuclear, nuclear accident, nuclear plant, nuclear power, radiation, radioactive, iodine, meltdown, reactor, Forsmark, Ringhals, Oskarshamn',
    },
    sources: ['radiationAuthority', 'krisinformation', 'countyBoards'],
    page: 'nuclearAccident',
    points: [
      {
        sv: 'Gå in när larmet kommer och släpp in andra. Stäng dörrar, fönster och ventilation och stanna tills faran är över.',
        en: 'Go inside when the alarm sounds, and take others in too. Close doors, windows and ventilation, and wait for the all clear.',
      },
      {
        sv: 'Lyssna på P4. Där meddelar länsstyrelsen om du ska stanna inne, ta jod, utrymma, tvätta dig och byta kläder eller undvika vissa livsmedel.',
        en: 'Listen to P4. The county administrative board will say there whether to stay in, take iodine, evacuate, wash and change, or avoid certain foods.',
      },
      {
        sv: 'Vänta med jodtabletter tills myndigheterna säger till. De hindrar sköldkörteln från att ta upp radioaktiv jod.',
        en: 'Do not take iodine tablets until the authorities tell you to. They keep radioactive iodine out of the thyroid.',
      },
      {
        sv: 'Bor du i beredskapszonerna, cirka 5 och 25 km runt Forsmark, Oskarshamn och Ringhals, får du tabletter och en varningsmottagare.',
        en: 'If you live in the emergency zones, roughly 5 and 25 km from Forsmark, Oskarshamn or Ringhals, you are given tablets and a warning receiver.',
      },
    ],
  },
  attack: {
    icon: 'walk',
    title: {
      sv: 'Fly, sök skydd och larma vid attentat, skottlossning eller explosion',
      en: 'Run, hide and tell in an attack, shooting or explosion',
    },
    keywords: {
      sv: 'attentat, pågående attack, terror, terrorist, terrorattack, terrordåd, dödligt våld, skottlossning, skjutning, skolskjutning, skjuter, skott, vapen, pistol, gevär, beväpnad, kniv, knivattack, gärningsman, gisslan, explosion, sprängning, smäll, small, gömma',
      en: 'terror, terrorism, terrorist, under attack, violence, shooting, shooter, shots, shots fired, gun, gunshot, gunfire, gunman, armed man, knife, hostage, explosion, blast, bang, hide',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'attack',
    isOrdered: true,
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Fly från platsen. Skynda dig, få med dig andra och undvik folksamlingar.',
        en: 'Run from the scene. Leave fast, get others to follow, and keep clear of crowds.',
      },
      {
        sv: 'Sök skydd om du inte kan fly. Lås in dig, huka dig ner och var tyst. Stäng av mobilens ljud och vibration.',
        en: 'Hide if you cannot get away. Lock yourself in, get down and keep quiet. Turn off your phone’s sound and vibration.',
      },
      {
        sv: 'Larma genom att ringa 112. Berätta var du är, vad som har hänt, hur många angriparna är, hur de ser ut, vilka vapen de har och var de sågs sist. Varna och hjälp andra.',
        en: 'Tell the police: call 112. Say where you are, what has happened, how many attackers there are, what they look like, how they are armed and where they were last seen. Warn other people and help them.',
      },
      {
        sv: 'Ring inte till någon som kanske gömmer sig. Belasta inte nätet med onödiga samtal.',
        en: 'Do not phone anyone who might be in hiding. Keep the network free of unnecessary calls.',
      },
      {
        sv: 'Ha inget i händerna när polisen kommer. Gör som de säger.',
        en: 'Hold nothing in your hands when the police come. Do as they say.',
      },
      {
        sv: 'Var beredd på att fler attacker kan följa. Sprid inget obekräftat.',
        en: 'Be prepared for another attack. Pass on nothing that is unconfirmed.',
      },
    ],
  },
  infection: {
    icon: 'thermometer',
    title: { sv: 'Undvik att sprida smitta', en: 'Avoid spreading infection' },
    keywords: {
      sv: 'smitta, pandemi, epidemi, virus, sjukdom, influensa, covid, corona, tvätta händerna',
      en: 'infection, pandemic, epidemic, virus, contagious, disease, flu, covid, wash hands',
    },
    sources: ['informationsverige'],
    page: 'infection',
    points: [
      {
        sv: 'Följ myndigheternas aktuella besked vid ett utbrott. Råden här är allmänna och kommer från pandemin 2020.',
        en: 'In an outbreak, follow what the authorities say at the time. These are general points from the 2020 pandemic.',
      },
      {
        sv: 'Stanna hemma när du är sjuk och håll avstånd till andra som är sjuka.',
        en: 'Stay at home if you are unwell, and keep your distance from others who are.',
      },
      {
        sv: 'Tvätta händerna ofta, i minst 20 sekunder med tvål och varmt vatten. Ta handsprit när det inte går.',
        en: 'Wash your hands frequently, for 20 seconds or more, using soap and warm water. When you cannot, use sanitiser.',
      },
      {
        sv: 'Hosta och nys i armvecket eller en näsduk. Rör inte ögon, näsa eller mun.',
        en: 'Catch coughs and sneezes in your elbow or a tissue. Do not touch your eyes, nose or mouth.',
      },
    ],
  },
  'suspicious-object': {
    icon: 'hand-left',
    title: {
      sv: 'Håll avstånd till ett misstänkt föremål',
      en: 'Keep away from a suspicious object',
    },
    keywords: {
      sv: 'misstänkt föremål, misstänkt väska, misstänkt paket, konstigt föremål, konstigt paket, farligt föremål, granat, handgranat, bomb, bombhot, sprängladdning, sprängmedel, odetonerad, ammunition',
      en: 'suspicious, suspicious bag, strange object, strange package, unattended bag, grenade, bomb, bomb threat, explosive device, unexploded, ammunition',
    },
    sources: ['police', 'krisinformation', 'newsReports'],
    page: 'suspiciousObject',
    isOrdered: true,
    hasEmergencyCall: true,
    points: [
      {
        sv: 'Rör aldrig något som kan vara en granat eller en bomb. Vibrationer eller vind kan räcka för att utlösa den.',
        en: 'Never touch anything that may be a grenade or a bomb. Vibration or wind can be enough to set it off.',
      },
      {
        sv: 'Gå därifrån och håll andra borta. Splitter kan flyga flera hundra meter.',
        en: 'Move away, and keep others away. Fragments can fly several hundred metres.',
      },
      { sv: 'Ring 112 genast.', en: 'Call 112 at once.' },
      {
        sv: 'Efter en explosion: gå inte in i området förrän polisen har kontrollerat det. Det kan finnas laddningar som inte har exploderat.',
        en: 'After an explosion, stay out of the area until the police have checked it. There may be devices that have not gone off.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
