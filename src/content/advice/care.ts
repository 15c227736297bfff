import type { AdviceSection } from '../types';

export const CARE_SECTIONS = {
  pets: {
    icon: 'paw',
    title: { sv: 'Ta hand om dina husdjur', en: 'Look after your pets' },
    keywords: {
      sv: 'husdjur, djur, hund, katt, valp, kanin, häst, foder, hund skyddsrum, katt skyddsrum, husdjur skyddsrum, hund evakuering, katt evakuering',
      en: 'pet, animal, dog, cat, puppy, rabbit, horse, dog shelter, cat shelter, pet shelter',
    },
    sources: ['mcf'],
    page: 'pets',
    points: [
      {
        sv: 'Ha foder, vatten och medicin för minst en vecka, och något som håller djuret varmt. Ansvaret är ditt även i kris och krig.',
        en: 'Have food, water and medicine for a week or more, and something to keep the animal warm. It remains your responsibility in crisis and war.',
      },
      {
        sv: 'Ta med djuret vid en utrymning. Vänj det vid transportburen i förväg.',
        en: 'Bring your pet if you evacuate. Let it get to know its carrier in advance.',
      },
      {
        sv: 'Har du djuret med dig vid flyglarm: sök skydd i källare, garage eller tunnelbana. Husdjur får inte följa med in i skyddsrum, men ledarhundar och assistanshundar får det.',
        en: 'If your pet is with you in an air raid, take cover in a cellar, a garage or the metro. Shelters do not admit pets, but guide dogs and assistance dogs may enter.',
      },
      {
        sv: 'Ställ fram extra mat och vatten om djuret måste bli kvar hemma.',
        en: 'Leave extra food and water if the animal has to stay behind.',
      },
      {
        sv: 'Hos Svenska Blå Stjärnan finns checklistor för olika djurslag.',
        en: 'For checklists by species, see Svenska Blå Stjärnan.',
      },
    ],
  },
  children: {
    icon: 'happy',
    title: { sv: 'Prata med barn', en: 'Talk with children' },
    keywords: {
      sv: 'barn prata, barn rädda, barn oroliga, barn förklara, barn ledsna, barn gråter, barn frågar, Lilla Krisinfo, barn berätta',
      en: 'children talk, children scared, children afraid, children worried, children explain, Lilla Krisinfo, children tell, children anxious, children crying',
    },
    sources: ['krisinformation', 'municipalities', 'independentGuides'],
    page: 'brochure',
    points: [
      {
        sv: 'Ta reda på vad barnet vet och känner. Uppmuntra frågor, så att barnet slipper fundera ensamt.',
        en: 'Ask what the child has heard and how they feel. Welcome questions, so that they do not have to wonder alone.',
      },
      {
        sv: 'Utgå från barnets frågor och ljug aldrig. Vet du inte svaret kan du lova att återkomma.',
        en: 'Go by what the child asks, and always be truthful. If you have no answer, promise to return to it.',
      },
      {
        sv: 'Håll fast vid rutinerna och för inte över din egen oro. Ge hopp genom att berätta att många arbetar med att lösa problemet.',
        en: 'Stick to routines and try not to hand your own worry on. Offer hope by explaining that lots of people are working to put things right.',
      },
      {
        sv: 'Visa Lilla Krisinfo, myndigheternas webbplats om kriser för barn och unga.',
        en: 'Show them Lilla Krisinfo, where the authorities explain crises to young readers.',
      },
      {
        sv: 'Barn och unga kan ringa Bris på 116\u00a0111 för att få stöd.',
        en: 'Children and teenagers can call Bris on 116\u00a0111 for support.',
      },
    ],
  },
  worry: {
    icon: 'heart',
    title: { sv: 'Hantera oro', en: 'Cope with worry' },
    keywords: {
      sv: 'oro, orolig, ångest, panik, panikattack, panikångest, stress, rädd, rädsla, livrädd, kan inte sova',
      en: 'worry, anxiety, anxious, panic, panicking, panic attack, anxiety attack, stress, fear, afraid, scared, frightened, terrified, cannot sleep',
    },
    sources: ['mcf'],
    page: 'supportLines',
    points: [
      { sv: 'Berätta för någon att du är orolig.', en: 'Tell someone that you are worried.' },
      {
        sv: 'Ät, sov och rör på dig. Det dämpar stressen.',
        en: 'Eat, sleep and keep moving. It eases stress.',
      },
      {
        sv: 'Begränsa nyhetsflödet till vad du orkar med. Träffa andra och gör sådant du mår bra av.',
        en: 'Limit the news to what you can cope with. See other people and do what makes you feel good.',
      },
    ],
  },
  infants: {
    icon: 'nutrition',
    title: { sv: 'Ordna mat och blöjor till spädbarn', en: 'Feed and care for an infant' },
    keywords: {
      sv: 'modersmjölksersättning, ersättning, välling, barnmat, amma, amning, nappflaska, blöjor, mat bebis, mata nyfödd',
      en: 'formula, baby food, feed baby, baby milk, breastfeeding, nappies, diapers',
    },
    sources: ['mcf', 'healthcareGuide', 'childHealthHandbook', 'nappyMaker'],
    page: 'food',
    points: [
      {
        sv: 'Före 4–6 månaders ålder ska barnet bara få bröstmjölk eller modersmjölksersättning.',
        en: 'Before the age of 4–6 months, give a baby only breast milk or formula.',
      },
      {
        sv: 'Använd bara fabrikstillverkad ersättning, aldrig hemgjord eller komjölk. Den finns också färdigblandad.',
        en: 'Use only factory-made formula, never a home-made mix or cow’s milk. You can also buy it ready to drink.',
      },
      {
        sv: 'Blanda ersättning precis som det står på paketet, eftersom fel styrka kan skada barnet. Håll flaskorna rena.',
        en: 'Mix formula exactly as the pack says, since the wrong strength can harm the baby. Keep the bottles clean.',
      },
      {
        sv: 'Ha ersättning, välling, gröt eller barnmat för minst en vecka, och rent vatten att blanda med.',
        en: 'Have formula, gruel, porridge or baby food for at least a week, and clean water to mix it with.',
      },
      {
        sv: 'Räkna med 6–10 blöjor per dygn till en nyfödd.',
        en: 'Allow 6–10 nappies a day for a newborn.',
      },
    ],
  },
  'support-lines': {
    icon: 'chatbubbles',
    title: { sv: 'Ring en stödlinje', en: 'Call a support line' },
    keywords: {
      sv: 'stödlinje, hjälplinje, krisstöd, någon prata, självmord, självmordstankar, vill dö, vill inte leva, ta livet, mår dåligt, deprimerad, ensam, psykolog, präst, Bris',
      en: 'support line, helpline, hotline, crisis line, someone talk, suicide, suicidal, kill myself, want die, mental health, depressed, lonely, counselling, priest, Bris',
    },
    sources: ['sosAlarm', 'independentGuides'],
    page: 'supportLines',
    phoneNumbers: [
      {
        number: '90390',
        purpose: {
          sv: 'Hjälplinjen: professionellt stöd för vuxna, dygnet runt.',
          en: 'Hjälplinjen: professional support for adults, day and night.',
        },
      },
      {
        number: '90101',
        purpose: {
          sv: 'Självmordslinjen: vid tankar på självmord eller oro för någon, dygnet runt.',
          en: 'Självmordslinjen: for thoughts of suicide or worry about someone, day and night.',
        },
      },
      {
        number: '116 111',
        purpose: {
          sv: 'Bris: för dig upp till 18 år. Gratis och anonymt, dygnet runt.',
          en: 'Bris: for anyone up to 18. Free and anonymous, day and night.',
        },
      },
      {
        number: '020-85 20 00',
        purpose: {
          sv: 'Föräldralinjen: vid oro för ett barn. Måndag–torsdag 10–15, torsdag även 19–21.',
          en: 'Föräldralinjen: if you are worried about a child. Monday–Thursday 10–15, Thursday also 19–21.',
        },
      },
    ],
    points: [
      { sv: 'Ring 112 om någons liv är i fara.', en: 'Call 112 if someone’s life is in danger.' },
      {
        sv: 'För akut krisstöd på natten, klockan 21–06: ring 112 och be att få tala med jourhavande präst.',
        en: 'For urgent crisis support at night, 21–06, call 112 and ask for the duty priest.',
      },
    ],
  },
} satisfies Record<string, AdviceSection>;
