import type { AdviceSection } from '../types';

export const DANGER_SECTIONS = {
  'gas-and-smoke': {
    icon: 'cloud',
    title: {
      sv: 'Skydda dig mot gas, rök och kemikalier',
      en: 'Protect yourself from gas, smoke and chemicals',
    },
    keywords: {
      sv: 'gasläcka kemikalieolycka utsläpp giftig medvetslös HLR',
      en: 'leak toxic fumes unconscious CPR',
    },
    sources: ['krisinformation'],
    page: 'portal',
    points: [
      {
        sv: 'Gå in och stäng dörrar, fönster och ventiler. Följ det VMA som sänds och lyssna på P4.',
        en: 'Go inside and close doors, windows and vents. Do what the VMA says and listen to P4.',
      },
      {
        sv: 'Hamnar du i ett gasmoln: gå tvärs mot vinden, så att du har den från sidan.',
        en: 'If a gas cloud reaches you, walk crosswind, so that the wind hits you from the side.',
      },
      {
        sv: 'Har du andats in gas eller rök: ta dig till frisk luft och andas lugnt. Ring 112 vid svåra andningsbesvär eller medvetslöshet, annars 1177. Besvären kan dröja flera timmar.',
        en: 'If you have inhaled gas or smoke, find fresh air and take calm breaths. Severe difficulty breathing or loss of consciousness means 112; for anything else call 1177. It may be hours before symptoms show.',
      },
      {
        sv: 'Lägg den som är medvetslös i stabilt sidoläge. Den som inte andas behöver hjärt-lungräddning, och larmoperatören på 112 vägleder dig.',
        en: 'Lay anyone who is unconscious in the recovery position. Someone who is not breathing needs CPR, and 112 will talk you through it.',
      },
    ],
  },
  'nuclear-accident': {
    icon: 'nuclear',
    title: { sv: 'Agera vid en kärnkraftsolycka', en: 'Respond to a nuclear power accident' },
    keywords: {
      sv: 'strålning radioaktiv jod jodtabletter',
      en: 'radiation radioactive iodine plant',
    },
    sources: ['radiationAuthority', 'krisinformation', 'countyBoards'],
    page: 'portal',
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
      sv: 'Fly, sök skydd och larma vid ett attentat',
      en: 'Run, hide and tell in an attack',
    },
    keywords: {
      sv: 'terror terrorattack dödligt våld skottlossning skjutning explosion',
      en: 'explosion terror terrorism deadly violence shooting',
    },
    sources: ['mcf', 'krisinformation'],
    page: 'brochure',
    points: [
      {
        sv: 'Fly. Lämna platsen snabbt, få med dig andra och undvik folksamlingar.',
        en: 'Run. Leave fast, get others to follow, and keep clear of crowds.',
      },
      {
        sv: 'Sök skydd om du inte kommer därifrån. Lås om dig, håll dig lågt, var tyst och stäng av mobilens ljud och vibration.',
        en: 'Hide if there is no way out. Lock the door, keep down, make no noise, and switch off both sound and vibration on your phone.',
      },
      {
        sv: 'Larma 112. Berätta var du är, vad som har hänt, hur många angriparna är, hur de ser ut, vilka vapen de har och var de sågs sist. Varna och hjälp andra.',
        en: 'Tell 112 where you are, what has happened, how many attackers there are, what they look like, how they are armed and where they were last seen. Warn other people and help them.',
      },
      {
        sv: 'Ring inte till någon som kanske gömmer sig, och belasta inte nätet med onödiga samtal.',
        en: 'Do not phone anyone who might be in hiding, and keep the network free of unnecessary calls.',
      },
      {
        sv: 'Ha inget i händerna när polisen kommer, och lyd deras instruktioner.',
        en: 'Hold nothing in your hands when the police come, and follow their orders.',
      },
      {
        sv: 'Var beredd på att fler attacker kan följa, och sprid inget obekräftat. Gör det till en vana att se var nödutgångarna finns.',
        en: 'Be prepared for another attack, and pass on nothing that is unconfirmed. In everyday life, notice where the emergency exits are.',
      },
    ],
  },
  bleeding: {
    icon: 'bandage',
    title: { sv: 'Stoppa en svår blödning', en: 'Stop severe bleeding' },
    keywords: {
      sv: 'blod blöder sår första hjälpen tryckförband skadad',
      en: 'blood wound first aid dressing injured',
    },
    sources: ['redCross'],
    page: 'bleeding',
    points: [
      {
        sv: 'Tryck direkt mot såret. Tryck mycket hårt och med raka armar om det behövs. Använd en tröja eller annat tyg om du har.',
        en: 'Push directly on the wound. If you have to, lock your arms and push very hard. A T-shirt or any cloth helps.',
      },
      {
        sv: 'Lägg personen ner. Ring 112 eller be någon annan ringa.',
        en: 'Lay the person down. Call 112, or tell someone else to call.',
      },
      {
        sv: 'Stanna kvar och fortsätt trycka tills hjälpen är framme.',
        en: 'Stay there and hold the pressure until help has come.',
      },
      {
        sv: 'Lägg ett tryckförband om blödningen avtar. Blöder det igenom: låt det sitta, lägg på mer och fortsätt trycka.',
        en: 'Apply a pressure dressing if the bleeding slows. Should blood come through, do not remove it: put more on top and go on pressing.',
      },
      {
        sv: 'Lägg något under och över personen för att hålla värmen.',
        en: 'Put something under and over the person to keep them warm.',
      },
    ],
  },
  infection: {
    icon: 'thermometer',
    title: { sv: 'Undvik att sprida smitta', en: 'Avoid spreading infection' },
    keywords: {
      sv: 'pandemi epidemi virus sjukdom',
      en: 'pandemic epidemic virus infectious disease',
    },
    sources: ['informationsverige'],
    page: 'brochure',
    points: [
      {
        sv: 'Följ myndigheternas aktuella besked vid ett utbrott. Råden här är allmänna och kommer från pandemin 2020.',
        en: 'In an outbreak, follow what the authorities say at the time. These are general points from the 2020 pandemic.',
      },
      {
        sv: 'Var hemma när du är sjuk och håll avstånd till andra som är sjuka.',
        en: 'Remain at home if you are unwell, and keep your distance from others who are.',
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
} satisfies Record<string, AdviceSection>;
