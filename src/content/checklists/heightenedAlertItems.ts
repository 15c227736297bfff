import type { ItemDefinition } from '../types';

export const HEIGHTENED_ALERT_ITEMS: readonly ItemDefinition[] = [
  {
    id: 'nearest-shelter',
    need: 'knowledge',
    title: { sv: 'Hitta närmaste skyddsrum', en: 'Find your nearest shelter' },
    hint: {
      sv: 'Både hemma och där du är på dagarna.',
      en: 'One near home, and one near where you are in the daytime.',
    },
    isTask: true,
    isEssential: true,
  },
  {
    id: 'outdoor-signals',
    need: 'knowledge',
    title: { sv: 'Lär dig de fyra signalerna', en: 'Learn the four signals' },
    hint: {
      sv: 'Viktigt meddelande, beredskapslarm, flyglarm och faran över.',
      en: 'Important announcement, emergency alarm, air raid warning and all clear.',
    },
    isTask: true,
  },
  {
    id: 'wartime-posting',
    need: 'knowledge',
    title: {
      sv: 'Ta reda på om du är krigsplacerad',
      en: 'Find out if you have a wartime posting',
    },
    hint: {
      sv: 'Den som är krigsplacerad med värnplikt eller civilplikt ska vid höjd beredskap ta sig till sin plats.',
      en: 'People posted in military or civilian service must report to their place at heightened alert.',
    },
    isTask: true,
  },
  {
    id: 'cover-with-pets',
    need: 'knowledge',
    title: {
      sv: 'Välj skydd dit husdjuret får följa med',
      en: 'Choose cover where your pet can come',
    },
    hint: {
      sv: 'Husdjur får inte vara i skyddsrum, men ledar- och assistanshundar får det. Källare, garage eller tunnelbana går bra.',
      en: 'Shelters do not admit pets, but guide and assistance dogs may enter. A cellar, garage or metro station will do.',
    },
    condition: 'pets',
    isTask: true,
  },
  {
    id: 'bag-food-and-water',
    need: 'bag',
    title: {
      sv: 'Färdkost, vattenflaskor och mugg',
      en: 'Ready-to-eat food, bottled water and a mug',
    },
    hint: {
      sv: 'För några dagar. Maten ska gå att äta som den är och klara sig utan kyl.',
      en: 'Enough for a few days. The food must keep unchilled and be edible as it is.',
    },
    amountKind: 'perPerson',
  },
  {
    id: 'bag-clothes',
    need: 'bag',
    title: { sv: 'Packa varma kläder och sittunderlag', en: 'Pack warm clothes and a seat pad' },
    hint: {
      sv: 'Värmen i ett skyddsrum kan sluta fungera.',
      en: 'The heating in a shelter can fail.',
    },
    amountKind: 'perPerson',
    isTask: true,
  },
  {
    id: 'bag-toiletries',
    need: 'bag',
    title: { sv: 'Necessär och toalettpapper', en: 'Toiletries and toilet paper' },
    hint: {
      sv: 'Skyddsrum har toalett men inga hygienartiklar.',
      en: 'Shelters have toilets, but you bring your own supplies.',
    },
  },
  {
    id: 'bag-medicine',
    need: 'bag',
    title: {
      sv: 'Ha medicin och dosett redo att ta med',
      en: 'Have medicines and pill organiser ready to go',
    },
    hint: {
      sv: 'Du kan behöva stanna minst tre dygn i ett skyddsrum.',
      en: 'You may have to stay in a shelter for three days or more.',
    },
    condition: 'hasRegularMedicine',
    isTask: true,
  },
  {
    id: 'bag-first-aid',
    need: 'bag',
    title: {
      sv: 'Packa första hjälpen och hjälpmedel',
      en: 'Pack a first aid kit and personal aids',
    },
    hint: {
      sv: 'Till exempel glasögon, linser och hörapparat.',
      en: 'Such as glasses, contact lenses and a hearing aid.',
    },
    isTask: true,
  },
  {
    id: 'bag-electronics',
    need: 'bag',
    title: { sv: 'Lägg fram lampa, radio och laddare', en: 'Set aside a torch, radio and charger' },
    hint: {
      sv: 'Ta med dem till skyddsrummet, där strömmen kan gå.',
      en: 'Take them to a shelter, where the power can fail.',
    },
    isTask: true,
  },
  {
    id: 'bag-map',
    need: 'bag',
    title: { sv: 'Karta och kompass', en: 'Map and compass' },
    hint: {
      sv: 'Att ta med vid en större eller längre utrymning.',
      en: 'To take along in a large or lengthy evacuation.',
    },
  },
  {
    id: 'bag-comfort-item',
    need: 'bag',
    title: { sv: 'Välj ut barnets favoritsak', en: 'Pick out your child’s favourite thing' },
    hint: {
      sv: 'Den ger tröst om ni måste lämna hemmet.',
      en: 'It is a comfort if you have to leave home.',
    },
    condition: 'childrenOrInfants',
    isTask: true,
  },
  {
    id: 'id-and-keys',
    need: 'documents',
    title: {
      sv: 'Ha id, bankkort, kontanter och nycklar till hands',
      en: 'Keep ID, bank cards, cash and keys at hand',
    },
    hint: {
      sv: 'De ska med både till skyddsrummet och vid en utrymning.',
      en: 'They go with you to a shelter and in an evacuation.',
    },
    isTask: true,
  },
  {
    id: 'important-papers',
    need: 'documents',
    title: { sv: 'Samla viktiga papper', en: 'Gather important papers' },
    hint: {
      sv: 'Recept, försäkringsbrev, EU-kort, ägarbevis, betyg och en lista över bankkonton.',
      en: 'Prescriptions, insurance, European Health Insurance Card, deeds, certificates and a list of bank accounts.',
    },
    isTask: true,
  },
];
