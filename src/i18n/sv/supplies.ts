import type { supplies as english } from '../en/supplies';

export const supplies: typeof english = {
  stock: {
    heldOf: '{{held}} av {{required}}',
    daysFor: '{{days}} för {{members}}',
    packs: '{{packs}} på cirka {{grams}}\u00a0g',
    packSize: 'Cirka {{grams}}\u00a0g styck',
    missing: 'Saknas: {{amount}}',
    enter: 'Vi har…',
    enterFor: 'Vi har: {{title}}',
    fieldLabel: 'Vi har ({{unit}})',
    needed: 'Ni behöver: {{amount}}',
    unitNames: {
      litres: 'liter',
      days: 'dygn',
      kronor: 'kronor',
      sets: 'antal personer',
      tins: 'burkar',
      packs: 'paket',
      jars: 'burkar',
      bottles: 'flaskor',
    },
    invalid: 'Skriv mängden ({{unit}}) som ett tal, till exempel 4 eller 2,5.',
  },
  bundle: {
    open: 'Öppna listan',
    openOf: 'Öppna listan: {{title}}',
    ticked: '{{held}} av {{required}} avbockade',
  },
  food: {
    title: 'Matförråd',
    other: 'Annan mat',
    empty: 'Bocka av en rad, eller fyll i en mängd med pennan',
    otherField: 'Annan mat: räkna inte med det du har fyllt i i exempelförrådet.',
    otherHint: 'Det ni har utöver listan nedan, i dygn',
    example: 'Ett exempel att handla efter',
    scale:
      'Räknat på {{amount}} och avrundat uppåt till hela förpackningar. Välj sådant ni brukar äta, och tänk på allergier.',
    credit:
      'Exemplet kommer från Civilförsvarsförbundet, som hänvisar till Livsmedelsverkets siffror från 2019. Det är inte verkets nuvarande råd, och förpackningarnas storlek är Varskos. Energivärden: Livsmedelsverkets Livsmedelsdatabas version 2025-06-09.',
    forExample: '{{line}}, till exempel:',
  },
  days: {
    title: 'Hur länge klarar vi oss?',
    estimateFor: 'Uppskattning för {{people}}',
    assumedEstimate: 'Uppskattning för en vuxen',
    summary: 'Så många dygn räcker vatten och mat',
    enough: 'Inget saknas',
    method:
      'Barn räknas som vuxna, och varje matrad som en typisk vara av sitt slag. Ägg, och olja utöver exemplets mängd, räknas inte. Med spädbarn räcker maten inte längre än barnets mat.',
    seeHow: 'Se hur',
    intro:
      'En uppskattning utifrån det du har bockat av och fyllt i, avrundad nedåt. Det som har passerat sitt datum räknas inte.',
    division: '{{held}} ÷ ({{members}} × {{rate}} per dygn) =\u00a0{{days}}',
    listedFood: 'Från exempelförrådet',
    minimumRate: 'Med minsta mängd',
    upperRate: 'Med mer till matlagning och hygien',
  },
  expiry: {
    somePassed: 'En del har gått ut',
    outcomes: {
      stillFine: 'Duger än',
      replaced: 'Utbytt',
      usedUp: 'Slut',
    },
    nextCheck: 'Nästa kontroll är den {{date}}.',
    addDate: 'Du kan lägga till det nya datumet i checklistan.',
    hints: {
      water: 'Kontrollera utseende, lukt och smak, och byt det om du är osäker.',
      food: 'Efter ”bäst före” går maten att äta om förpackningen är hel och har förvarats rätt. Titta, lukta och smaka.',
      health: 'Det syns inte alltid att ett läkemedel har tagit skada. Följ bipacksedeln.',
    },
    more_one: '{{count}} till har passerat sitt datum',
    more_other: '{{count}} till har passerat sitt datum',
    replace: '{{text}} (datum har passerat)',
    formNotice: 'Datumet har passerat, så saken räknas inte.',
  },
  review: {
    title: 'Se över förrådet',
    summary: 'Det som ska ses över, och om resten stämmer',
    upcoming: 'På tur',
    nothingDue: 'Inget har passerat sitt datum eller ska ses över de närmaste tre månaderna.',
    stillRight: 'Stämmer det här fortfarande?',
    setting: 'Genomgång när sirenerna testas',
    settingText: 'En tyst påminnelse fyra gånger om året, när du har börjat på en checklista.',
    notificationTitle: 'Dags att se över förrådet',
    notificationBody:
      'Sirenerna testas i dag klockan 15.00. Ta en minut och se vad som behöver ses över hemma.',
  },
};
