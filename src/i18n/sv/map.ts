import type { map as english } from '../en/map';

export const map: typeof english = {
  eventArea: 'Karta över området',
  myLocation: 'Min plats',
  you: 'Du är här',
  noPosition:
    'Din plats är inte tillgänglig. Kontrollera att platstjänster är på och att Varsko får använda dem.',
  filters: 'Filter',
  activeFilters: 'Filter ({{filterCount}})',
  minSeverity: 'Lägsta allvarlighetsgrad',
  allSeverities: 'Alla',
  layers: 'Visa på kartan',
  eventCluster: '{{pointCount}} händelser, högst {{severity}}',
  shelterCluster: '{{pointCount}} skyddsrum',
  selected: 'Valt på kartan',
  samePoint: '{{pointCount}} på samma plats',
  unavailable: 'Kartan ingår inte i den här versionen, så innehållet visas som en lista.',
  failed: 'Kartan gick inte att läsa in, så innehållet visas som en lista.',
  noItems: 'Inga pågående händelser matchar filtren',
};
