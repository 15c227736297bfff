import type { places as english } from '../en/places';

export const places: typeof english = {
  search: 'Sök kommun eller ort',
  noMatches: 'Ingen kommun eller ort matchar ”{{query}}”. Prova närmaste större ort.',
  home: 'Hemkommun',
  noHome: 'Inte vald',
  removeHome: 'Ta bort hemkommun',
  useLocation: 'Använd min plats',
  position: {
    located: 'Du är i {{municipality}}. Din plats stannar i telefonen.',
    pending: 'Söker din plats…',
    off: 'Plats är avstängt, så din hemkommun används.',
    denied: 'Appen får inte se din plats, så din hemkommun används.',
    abroad: 'Du verkar vara utanför Sverige, så din hemkommun används.',
    failed: 'Din plats gick inte att hitta, så din hemkommun används.',
    lastKnown: 'Din plats gick inte att hitta. Den senast kända används: {{municipality}}.',
  },
  followed: {
    title: 'Platser du följer',
    intro: 'Håll koll på upp till {{limit}} kommuner till, till exempel där dina närmaste bor.',
    none: 'Inga än',
    add: 'Följ en plats',
    manage: 'Ändra',
    limitReached: 'Du kan följa högst {{limit}} platser. Ta bort en för att lägga till en ny.',
    label: 'Ditt namn på platsen (valfritt)',
    labelExample: 'Mamma, Sommarstugan',
    notify: 'Notiser för den här platsen',
    notificationsOn: 'Notiser på',
    notificationsOff: 'Notiser av',
    remove: 'Sluta följa',
    removed: 'Du följer inte längre {{name}}.',
  },
};
