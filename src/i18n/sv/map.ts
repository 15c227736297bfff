import type { map as english } from '../en/map';

export const map: typeof english = {
  eventArea: 'Karta över området',
  myLocation: 'Min plats',
  you: 'Du är här',
  staleFix: 'Pricken visar var du var {{time}}.',
  noPosition:
    'Din plats är inte tillgänglig. Kontrollera att platstjänster är på och att Varsko får använda dem.',
  locationPrompt: {
    title: 'Vill du slå på plats?',
    message:
      '”Använd min plats” är avstängt i Inställningar. När det är på visar Varsko också varningar och skyddsrum där du är.',
    confirm: 'Slå på',
  },
  filters: 'Filter',
  activeFilters: 'Filter ({{filterCount}})',
  minSeverity: 'Lägsta allvarlighetsgrad',
  allSeverities: 'Alla',
  layers: 'Visa på kartan',
  eventCluster: '{{pointCount}} händelser, högst {{severity}}',
  shelterCluster: '{{pointCount}} skyddsrum',
  selected: 'Valt på kartan',
  samePoint: '{{pointCount}} på samma plats',
  omittedRoads_one: '{{count}} väg visas inte. Zooma in för att se den.',
  omittedRoads_other: '{{count}} vägar visas inte. Zooma in för att se dem.',
  unplaced_one: '{{count}} händelse syns inte på kartan ({{severity}})',
  unplaced_other: '{{count}} händelser syns inte på kartan (högsta nivå: {{severity}})',
  showUnplaced: 'Visa',
  unplacedTitle: 'Exakt plats är okänd',
  legendTitle: 'Väglag',
  legend: 'Väglag, från smalaste till bredaste linje: {{levels}}',
  roadLevels: {
    normal: 'Normalt',
    info: 'Is och snö',
    moderate: 'Besvärligt',
    severe: 'Mycket besvärligt',
  },
  unavailable: 'Kartan ingår inte i den här versionen, så innehållet visas som en lista.',
  failed: 'Kartan gick inte att läsa in, så innehållet visas som en lista.',
  noItems: 'Inga pågående händelser matchar filtren',
};
