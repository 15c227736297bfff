import type { AdviceSection } from '../types';

export const CARE_SECTIONS = {
  'extra-support': {
    icon: 'accessibility',
    title: {
      sv: 'Planera för den som behöver extra stöd',
      en: 'Plan for people who need extra support',
    },
    keywords: {
      sv: 'funktionsnedsättning äldre döv hörsel hemtjänst',
      en: 'disability elderly deaf hearing care',
    },
    sources: ['mcf', 'krisinformation', 'sosAlarm'],
    page: 'extraSupport',
    points: [
      {
        sv: 'Räkna med att stöd du brukar få kan bli försenat eller se annorlunda ut. Rätten till det finns kvar, och kommunen ansvarar fortfarande för äldreomsorg, vatten, räddningstjänst och skola.',
        en: 'Expect that your usual support may be delayed or look different. You are still entitled to it, and the municipality is still in charge of elder care, water, rescue services and schools.',
      },
      {
        sv: 'Hör du inte sirenen kan du få VMA i apparna från Krisinformation och SOS Alarm.',
        en: 'If you cannot hear the siren, the apps from Krisinformation and SOS Alarm can alert you to a VMA.',
      },
      {
        sv: 'Är du döv eller har nedsatt hörsel eller tal når du 112 med texttelefon eller SMS112. Registrera dig för SMS112 i förväg.',
        en: 'If you are deaf, or your hearing or speech is impaired, contact 112 by text phone or SMS112. Sign up for SMS112 in advance.',
      },
      {
        sv: 'Ta hjälp av bildtelefoni eller texttelefoni för att ringa till exempel 113\u00a013.',
        en: 'Use a video or text relay service to call numbers like 113\u00a013.',
      },
      {
        sv: 'Packa glasögon, hörapparat, dosett, rollator och andra hjälpmedel. Hjälp den som inte kan packa själv.',
        en: 'Bring glasses, hearing aids, pill organisers, walkers and other aids. Lend a hand to those who cannot pack for themselves.',
      },
      {
        sv: 'Läs myndighetens broschyr på lätt svenska eller andra språk, eller ta del av den på teckenspråk, som ljud eller i punktskrift.',
        en: 'Get the official brochure in the form that suits you: Easy Swedish, another language, sign language, audio or braille.',
      },
    ],
  },
  pets: {
    icon: 'paw',
    title: { sv: 'Ta hand om dina husdjur', en: 'Look after your pets' },
    keywords: { sv: 'djur hund katt foder', en: 'animals dog cat' },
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
    keywords: { sv: 'unga föräldrar rädd Bris', en: 'kids parents scared Bris' },
    sources: ['krisinformation', 'municipalities'],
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
        isSecondary: true,
      },
    ],
  },
  worry: {
    icon: 'heart',
    title: { sv: 'Hantera oro', en: 'Cope with worry' },
    keywords: { sv: 'ångest stress rädsla orolig', en: 'anxiety stress fear worried afraid' },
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
} satisfies Record<string, AdviceSection>;
