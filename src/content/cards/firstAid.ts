import type { ActionCard } from './types';
import { FIRST_AID_SECTIONS } from '../advice/firstAid';

const CPR_LINK = {
  cardId: 'cardiac-arrest',
  label: { sv: 'Medvetslös? Visa HLR', en: 'Unconscious? Show CPR' },
} as const;

export const FIRST_AID_CARDS = {
  'cardiac-arrest': {
    keywords: {
      sv: 'hjärtstopp, HLR, hjärt-lungräddning, hjärtlungräddning, hjärtstillestånd, hjärtmassage, hjärtat stannat, återupplivning, kompressioner, inblåsningar, mun mot mun, andas inte, ingen andning, slutat andas, andas konstigt, ingen puls, medvetslös, livlös, avsvimmad, svimmat, okontaktbar, inte kontaktbar, vaknar inte, reagerar inte, svarar inte, rör sig inte, kollapsat, föll ihop, fallit ihop, ramlat ihop, segnat, drunknat, går inte väcka, får inte kontakt, hjärtat slår inte',
      en: 'cardiac arrest, CPR, resuscitation, heart stopped, compressions, rescue breaths, mouth to mouth, not breathing, stopped breathing, gasping, no pulse, no heartbeat, unconscious, unresponsive, not responding, not moving, not waking, lifeless, collapsed, passed out, fainted, drowned, not answering, heart not beating',
    },
    sources: [
      'redCross',
      'resuscitationCouncil',
      'careHandbook',
      'krisinformation',
      'firstAidTrainers',
      'independentGuides',
    ],
    page: 'cpr',
    relatedAdviceIds: ['calling-for-help', 'stroke'],
    hasEmergencyCall: true,
    isFirstAid: true,
    heading: { sv: 'HLR på en vuxen', en: 'CPR on an adult' },
    points: [
      {
        sv: 'Kontrollera reaktion och andning. Skaka försiktigt. Reagerar personen inte: böj huvudet bakåt, lyft hakan och se, lyssna och känn i högst 10 sekunder.',
        en: 'Check response and breathing. Shake gently. If there is no response, tilt the head back, lift the chin, and look, listen and feel for at most 10 seconds.',
      },
      {
        sv: 'Ingen normal andning? Ring 112 på högtalare och starta HLR. Långsamma flämtningar är inte normalt. Bara den som andas normalt läggs i stabilt sidoläge.',
        en: 'Not breathing normally? Call 112 on speaker and start CPR. Slow gasps are not normal. Use the recovery position only if they are breathing normally.',
      },
      {
        sv: 'Tryck 30 gånger mitt på bröstet. Använd handloven, med den andra handen ovanpå. Tryck 5–6 cm djupt, 100–120 gånger i minuten, och släpp upp helt emellan.',
        en: 'Push 30 times on the centre of the chest. Use the heel of one hand, with the other on top. Push 5–6 cm deep, 100–120 times a minute, letting the chest rise fully in between.',
      },
      {
        sv: 'Ge 2 inblåsningar. Lyft hakan, knip om näsan och blås tills bröstet höjs. Kan eller vill du inte blåsa trycker du utan paus.',
        en: 'Give 2 breaths. Lift the chin, pinch the nose and blow until the chest rises. If you cannot or would rather not, push without stopping.',
      },
      {
        sv: 'Fortsätt med 30 tryck och 2 inblåsningar. Sluta inte förrän ambulanspersonalen tar över eller personen andas normalt.',
        en: 'Go on with 30 pushes and 2 breaths. Do not stop until the ambulance crew takes over or the person breathes normally.',
      },
      {
        sv: 'Är ni flera? Skicka någon efter en hjärtstartare. Byt av varandra efter 2 minuter.',
        en: 'Not alone? Send someone for a defibrillator. Swap over every 2 minutes.',
      },
    ],
    parts: [
      {
        id: 'child',
        title: { sv: 'HLR på barn och spädbarn', en: 'CPR on a child or baby' },
        shortTitle: { sv: 'Barn', en: 'Child' },
        keywords: {
          sv: 'barn HLR, barn hjärtstopp, barn andas inte, barn slutat andas, barn medvetslös, barn livlös, barn vaknar inte, bebis HLR, bebis hjärtstopp, bebis andas inte, bebis slutat andas, bebis medvetslös, bebis livlös, bebis vaknar inte',
          en: 'child CPR, child cardiac arrest, child not breathing, child stopped breathing, child unconscious, child unresponsive, child not waking, baby CPR, baby cardiac arrest, baby not breathing, baby stopped breathing, baby unconscious, baby unresponsive, baby not waking',
        },
        points: [
          {
            sv: 'Ingen reaktion och ingen normal andning? Börja med 5 inblåsningar. Blås långsamt.',
            en: 'No response, and not breathing normally? Begin with 5 breaths. Blow slowly.',
          },
          {
            sv: 'Ring 112 på högtalare, eller låt någon annan ringa. Larmoperatören vägleder dig genom hjärt-lungräddningen.',
            en: 'Call 112 on speaker, or have someone else call. The operator will guide you through CPR.',
          },
        ],
      },
      {
        id: 'defibrillator',
        title: { sv: 'Hjärtstartare vid hjärtstopp', en: 'A defibrillator in cardiac arrest' },
        shortTitle: { sv: 'Hjärtstartare', en: 'Defibrillator' },
        keywords: { sv: 'hjärtstartare, defibrillator, AED', en: 'defibrillator, defib, AED' },
        points: [
          {
            sv: 'Ring 112 och starta HLR först. Hämta en hjärtstartare om det finns en nära.',
            en: 'Call 112 and start CPR first. Fetch a defibrillator if there is one close by.',
          },
          {
            sv: 'Slå på den och gör som den säger. Någon annan fortsätter med HLR under tiden. Alla får använda den, och den ger bara en stöt om det behövs. Den talar svenska.',
            en: 'Switch it on and do as it says. Someone else keeps up CPR meanwhile. Anyone may use it, and it gives a shock only if one is needed. It speaks Swedish.',
          },
          {
            sv: 'Ingen får röra personen under stöten.',
            en: 'No one may touch the person during the shock.',
          },
          {
            sv: 'Fortsätt genast med HLR och följ instruktionerna.',
            en: 'Go straight back to CPR and keep following the prompts.',
          },
        ],
      },
      {
        id: 'recovery-position',
        title: {
          sv: 'Medvetslös men andas normalt: stabilt sidoläge',
          en: 'Unconscious but breathing normally: recovery position',
        },
        shortTitle: { sv: 'Sidoläge', en: 'Recovery position' },
        keywords: {
          sv: 'sidoläge, stabilt sidoläge, framstupa',
          en: 'recovery position',
        },
        points: [
          {
            sv: 'Använd stabilt sidoläge bara om personen är medvetslös och andas normalt. Ring 112.',
            en: 'Use the recovery position only if the person is unconscious and breathing normally. Call 112.',
          },
          {
            sv: 'Lägg den närmaste armen rakt ut. För den andra över bröstet och håll handen mot kinden.',
            en: 'Lay the nearer arm out to the side. Bring the other across the chest and hold that hand against the cheek.',
          },
          {
            sv: 'Rulla personen försiktigt mot dig. Böj först det bortre knät och dra i det. Misstänker du en skada ska någon stödja huvudet.',
            en: 'Roll the person gently towards you. Raise the far knee first, and pull on it. If you suspect an injury, have someone steady the head.',
          },
          {
            sv: 'Böj huvudet bakåt med handen under kinden. Dra upp det övre benet som stöd.',
            en: 'Tilt the head back, with the hand under the cheek. Draw the upper leg up for support.',
          },
          {
            sv: 'Kontrollera andningen hela tiden. Upphör den eller blir onormal: vänd personen på rygg och starta HLR. Stanna kvar och håll personen varm.',
            en: 'Keep checking their breathing. If it stops or turns abnormal, roll them onto their back and start CPR. Stay, and keep them warm.',
          },
        ],
      },
    ],
  },
  choking: {
    keywords: {
      sv: 'satt halsen, sätter halsen, fastnat halsen, fast halsen, något halsen, vrångstrupen, luftvägsstopp, kvävs, kvävning, kväva, storknar, får inte luft, ingen luft, kan inte andas, blå ansiktet, Heimlich, buktryck, ryggslag, mat halsen, köttbit halsen, godis halsen, svalt inte andas, kippar',
      en: 'choking, stuck throat, something throat, airway, cannot breathe, no air, suffocating, turning blue, Heimlich, abdominal thrusts, back blows, food throat, swallowed cannot breathe, swallowed not breathing, gagging',
    },
    sources: ['krisinformation', 'resuscitationCouncil', 'firstAidTrainers', 'parentingSites'],
    page: 'choking',
    relatedAdviceIds: ['calling-for-help'],
    nextSteps: CPR_LINK,
    hasEmergencyCall: true,
    isFirstAid: true,
    heading: { sv: 'Vuxen eller barn över 1 år', en: 'Adult or child over 1' },
    points: [
      {
        sv: 'Kan personen hosta? Säg åt hen att fortsätta. Stanna kvar.',
        en: 'Can they cough? Tell them to keep coughing. Stay with them.',
      },
      {
        sv: 'Kan personen inte andas, hosta eller tala? Luta hen framåt. Stå bakom och stöd bröstet med ena handen.',
        en: 'Unable to breathe, cough or speak? Lean them forward. Stand behind and support the chest with one hand.',
      },
      {
        sv: 'Ge upp till 5 ryggslag. Slå hårt mellan skulderbladen med handloven. Anpassa kraften efter personens storlek.',
        en: 'Give up to 5 back blows. Strike hard between the shoulder blades with the heel of your hand. Match the force to their size.',
      },
      {
        sv: 'Hjälper det inte? Ge 5 buktryck. Håll om personen med knytnäven mellan naveln och bröstkorgen och den andra handen över. Tryck inåt och uppåt.',
        en: 'Still stuck? Give 5 abdominal thrusts. Reach round and put a fist between the navel and the ribs, with your other hand over it. Pull in and up.',
      },
      {
        sv: 'Växla mellan 5 ryggslag och 5 buktryck. Fortsätt tills föremålet kommer ut.',
        en: 'Alternate 5 blows and 5 thrusts. Go on until the object comes out.',
      },
      {
        sv: 'Blir personen medvetslös? Ring 112 och starta HLR.',
        en: 'Do they lose consciousness? Call 112 and start CPR.',
      },
    ],
    parts: [
      {
        id: 'infant',
        nextSteps: { ...CPR_LINK, partId: 'child' },
        title: { sv: 'Spädbarn under 1 år som satt i halsen', en: 'A choking baby under 1' },
        shortTitle: { sv: 'Spädbarn under 1 år', en: 'Baby under 1' },
        keywords: {
          sv: 'bebis satt halsen, bebis halsen, bebis kvävs, bebis luftvägsstopp, bebis får inte luft',
          en: 'baby choking, baby stuck throat, baby turning blue',
        },
        points: [
          {
            sv: 'Är barnet vaket men kan inte hosta? Hjälp direkt. Låt någon annan ringa 112. Tryck inte på magen och peta inte i munnen i blindo.',
            en: 'Awake, but unable to cough? Act at once. Have someone else call 112. Do not press on the belly or feel blindly in the mouth.',
          },
          {
            sv: 'Ge 5 ryggslag. Lägg barnet på mage längs din underarm, i knät, med huvudet lägst. Håll om hakan och slå bestämt mellan skulderbladen med handloven.',
            en: 'Give 5 back blows. Lay the baby face down along your forearm, on your lap, head lowest. Hold the chin, and strike firmly between the shoulder blades with the heel of your hand.',
          },
          {
            sv: 'Hjälper det inte? Ge 5 brösttryck. Vänd barnet på rygg med stöd under huvudet, som fortfarande är lägst. Tryck snabbt med 2 fingrar, cirka 4 cm djupt, på bröstbenets nedre halva men inte på spetsen.',
            en: 'Still stuck? Give 5 chest thrusts. Turn the baby face up, head supported and still lowest. Push sharply with 2 fingers, about 4 cm deep, on the lower half of the breastbone but not its tip.',
          },
          {
            sv: 'Växla mellan 5 ryggslag och 5 brösttryck. Fortsätt tills barnet får luft. Är du ensam: ring 112 efter 3 omgångar utan resultat.',
            en: 'Alternate 5 back blows and 5 chest thrusts. Go on until the airway is clear. If you are alone, call 112 after 3 rounds without success.',
          },
          {
            sv: 'Blir barnet medvetslöst: starta HLR med 5 inblåsningar. Larmoperatören på 112 vägleder dig.',
            en: 'If the baby loses consciousness, start CPR with 5 breaths. The 112 operator will guide you.',
          },
        ],
      },
    ],
  },
  bleeding: {
    ...FIRST_AID_SECTIONS.bleeding,
    relatedAdviceIds: ['calling-for-help', 'burns'],
    isFirstAid: true,
  },
} satisfies Record<string, ActionCard>;
