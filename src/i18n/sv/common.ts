import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Tillbaka',
  cancel: 'Avbryt',
  close: 'Stäng',
  done: 'Klar',
  save: 'Spara',
  undo: 'Ångra',
  tryAgain: 'Försök igen',
  list: '{{leading}} och {{last}}',
  viewAll: 'Visa alla',
  viewAllOf: 'Visa alla: {{section}}',
  clearSearch: 'Rensa sökningen',
  openSystemSettings: 'Öppna telefonens inställningar',
  openInBrowser: 'Öppna i webbläsaren',
  pageFailed: 'Sidan kunde inte hämtas. Kontrollera din anslutning.',
  actionFailed: 'Det gick inte. Försök igen.',
  tooLong: 'Skriv högst {{limit}} tecken.',
  callNumber: 'Ring {{number}}',
  discard: {
    title: 'Vill du slänga ändringarna?',
    message: 'Det du har skrivit är inte sparat.',
    confirm: 'Släng',
    cancel: 'Fortsätt skriva',
  },
  tabs: {
    Home: 'Hem',
    Feed: 'Flöde',
    Map: 'Karta',
    Shelters: 'Skyddsrum',
    Prepare: 'Förbered',
    Settings: 'Inställningar',
  },
  tabWithUnread_one: '{{tab}}, {{count}} oläst',
  tabWithUnread_other: '{{tab}}, {{count}} olästa',
  time: {
    justNow: 'nyss',
    minutesAgo: '{{minutes}} min sedan',
    hoursAgo: '{{hours}} tim sedan',
  },
  recovery: {
    title: 'Sidan kunde inte visas',
    message: 'Det kan finnas varningar som du inte ser här. Lyssna på Sveriges Radio P4.',
  },
  emergencyNumber: 'Bara vid akut fara för liv, egendom eller miljö.',
  informationNumber: 'Frågor om en större olycka eller kris.',
  storage: {
    writeFailed: 'Dina ändringar kunde inte sparas. Frigör utrymme i telefonen och försök igen.',
    readFailed: 'Det du har sparat gick inte att läsa, så ändringar sparas inte. Försök igen.',
    newerVersion:
      'Dina uppgifter kommer från en nyare version av Varsko, så ändringar sparas inte. Uppdatera appen.',
    damaged:
      'En del av det du har sparat var skadat. Originalet finns kvar i telefonen. Se över dina inställningar, checklistor och din plan.',
  },
};
