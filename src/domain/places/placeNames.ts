import { COUNTIES, COUNTRY_CODE, MUNICIPALITIES } from './municipalities';
import { TOWNS } from './towns';
import { toNameKey } from '../text/normalization';

/** What a source says a name refers to. "Uppsala" is a county, a municipality and a town. */
export type PlaceType = 'county' | 'municipality' | 'unspecified';

/** Established names that cannot be derived from the official ones. */
export const MUNICIPALITY_ALIASES: readonly { name: string; code: string }[] = [
  { name: 'Gothenburg', code: '1480' },
  { name: 'Falu', code: '2080' },
];
const COUNTY_ALIASES = [
  { name: 'Scania', code: '12' },
  { name: 'Dalecarlia', code: '20' },
];

const WHOLE_AREA_PREFIX_PATTERN = /^(?:hela|all of) /;
const COUNTRY_PATTERN = /^(?:sverige|sweden|landet)$/;
const COUNTY_AFFIX_PATTERN = /^(?:region|county of) | (?:län|county)$/;
const MUNICIPALITY_AFFIX_PATTERN =
  /^(?:city|municipality) of | (?:kommun(?:er)?|stad|municipalit(?:y|ies))$/;

function indexByName(entries: readonly { name: string; code: string }[]): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const { name, code } of entries) {
    const key = name.toLowerCase();
    index.set(key, [...(index.get(key) ?? []), code]);
  }
  return index;
}

const countyIndex = indexByName([
  ...COUNTIES.map(({ shortName, code }) => ({ name: shortName, code })),
  ...COUNTY_ALIASES,
]);
const municipalityIndex = indexByName([...MUNICIPALITIES, ...MUNICIPALITY_ALIASES]);
const townIndex = indexByName(TOWNS);

/** Long forms put the name in the genitive: "Göteborgs kommun". */
function findByLongForm(index: Map<string, string[]>, key: string, affixPattern: RegExp): string[] {
  const stem = key.replace(affixPattern, '');
  return index.get(stem) ?? index.get(stem.replace(/s$/, '')) ?? [];
}

/** Resolves a name to country, county or municipality codes. Unknown names give an empty list. */
export function resolvePlaceName(name: string, type: PlaceType = 'unspecified'): readonly string[] {
  const key = toNameKey(name).replace(WHOLE_AREA_PREFIX_PATTERN, '');
  if (COUNTRY_PATTERN.test(key)) return [COUNTRY_CODE];
  if (COUNTY_AFFIX_PATTERN.test(key)) return findByLongForm(countyIndex, key, COUNTY_AFFIX_PATTERN);
  if (MUNICIPALITY_AFFIX_PATTERN.test(key)) {
    return findByLongForm(municipalityIndex, key, MUNICIPALITY_AFFIX_PATTERN);
  }

  const countyCodes = countyIndex.get(key);
  const municipalityCodes = municipalityIndex.get(key);
  if (type === 'county' && countyCodes) return countyCodes;
  if (type === 'municipality' && municipalityCodes) return municipalityCodes;

  const codes = new Set([...(municipalityCodes ?? []), ...(townIndex.get(key) ?? [])]);
  if (codes.size > 0) return [...codes];
  // In "Lunds och Malmö kommuner", the first name is a genitive without its suffix.
  return countyCodes ?? findByLongForm(municipalityIndex, key, MUNICIPALITY_AFFIX_PATTERN);
}
