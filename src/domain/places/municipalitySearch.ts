import { MUNICIPALITIES, type Municipality } from './municipalities';
import { MUNICIPALITY_ALIASES } from './placeNames';
import { TOWNS } from './towns';
import { sortInSwedishOrder } from '../text/collation';
import { toSearchKey } from '../text/normalization';

interface MunicipalityMatch {
  municipality: Municipality;
  /** The town or alias that matched, when the municipality's own name did not. */
  matchedName: string | null;
}

export const MUNICIPALITIES_BY_NAME: readonly Municipality[] = sortInSwedishOrder(
  MUNICIPALITIES,
  ({ name }) => name,
);

function toQueryKey(text: string): string {
  return toSearchKey(text.replace(/-/g, ' '));
}

function buildSearchEntries() {
  const entriesByCode = new Map(
    MUNICIPALITIES_BY_NAME.map((municipality) => {
      const key = toQueryKey(municipality.name);
      const names: { key: string; matchedName: string | null }[] = [
        key,
        ...['kommun', 'stad'].flatMap((suffix) => [`${key} ${suffix}`, `${key}s ${suffix}`]),
      ].map((nameKey) => ({ key: nameKey, matchedName: null }));
      return [municipality.code, { municipality, names }];
    }),
  );
  for (const { name, code } of [...MUNICIPALITY_ALIASES, ...TOWNS]) {
    entriesByCode.get(code)?.names.push({ key: toQueryKey(name), matchedName: name });
  }
  return [...entriesByCode.values()];
}

let searchEntries: ReturnType<typeof buildSearchEntries> | undefined;

/** Lower is better: exact, prefix, then substring; a municipality precedes a town at each step. */
function getMatchRank(nameKey: string, queryKey: string, isOwnName: boolean): number {
  const index = nameKey.indexOf(queryKey);
  if (index < 0 || (index > 0 && / (?:kommun|stad)$/.test(nameKey))) return Infinity;
  const baseRank = nameKey === queryKey ? 0 : index === 0 ? 2 : 4;
  return isOwnName ? baseRank : baseRank + 1;
}

/** Finds municipalities by their own name or a town's. An empty query lists all 290. */
export function searchMunicipalities(query: string): MunicipalityMatch[] {
  const queryKey = toQueryKey(query);
  if (!queryKey) {
    return MUNICIPALITIES_BY_NAME.map((municipality) => ({ municipality, matchedName: null }));
  }

  searchEntries ??= buildSearchEntries();
  return searchEntries
    .map(({ municipality, names }) => {
      let best = { municipality, matchedName: null as string | null, rank: Infinity };
      for (const { key, matchedName } of names) {
        const rank = getMatchRank(key, queryKey, matchedName === null);
        if (rank < best.rank) best = { municipality, matchedName, rank };
      }
      return best;
    })
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank);
}
