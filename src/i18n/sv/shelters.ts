import type { shelters as english } from '../en/shelters';

export const shelters: typeof english = {
  shelter: 'Skyddsrum',
  unnamed: 'Skyddsrum {{id}}',
  nearest: 'Närmaste skyddsrum',
  advice:
    'Skyddsrum ställs i ordning först vid höjd beredskap. Vid ett VMA gör du som meddelandet säger.',
  viewsLabel: 'Visa som',
  views: { list: 'Lista', map: 'Karta' },
  capacity_one: '{{count}} plats',
  capacity_other: '{{count}} platser',
  unknownCapacity: 'Okänt antal platser',
  restricted: 'Tillfälligt begränsat',
  restrictedNotice:
    'Enligt registret har skyddsrummet en tillfällig begränsning. Räkna inte med det.',
  fromCenter: 'Din plats är inte känd, så avstånden räknas från centralorten i {{municipality}}.',
  distanceFromCenter: '{{distance}} från centrum i {{municipality}}',
  fromStaleFix: 'Din plats gick inte att hitta, så avstånden räknas från där du var {{time}}.',
  distanceFromStaleFix: '{{distance}} från där du var {{time}}',
  mapHint: '”Min plats” går till skyddsrummen i listan.',
  notDownloaded: 'Registret finns inte i telefonen än',
  noOrigin: 'Tillåt platsåtkomst eller välj hemkommun för att se närmaste skyddsrum.',
  dataDate: 'Källa: Myndigheten för civilt försvar. Uppgifter från {{date}}.',
  loading: 'Läser in skyddsrum…',
  downloading: 'Hämtar skyddsrumsregistret. Sedan fungerar det utan nät.',
  downloadFailed: 'Skyddsrumsregistret gick inte att hämta. Kontrollera din anslutning.',
  directions: 'Vägbeskrivning',
  facts: {
    municipality: 'Kommun',
    capacity: 'Kapacitet',
    distance: 'Avstånd',
    id: 'Nummer',
    coordinates: 'Koordinater',
  },
  notFound: 'Skyddsrummet hittades inte',
  notFoundText: 'Registret har inget skyddsrum med det numret. Det kan ha tagits ur bruk.',
  goToList: 'Gå till skyddsrum',
};
