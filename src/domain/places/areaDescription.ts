import { findCounty, getCountyCode } from './municipalities';
import { type PlaceType, resolvePlaceName } from './placeNames';

/** Far above any recorded description. It bounds the work of the patterns below. */
const MAX_DESCRIPTION_LENGTH = 10_000;
const NAME_SEPARATOR_PATTERN = /[,;/&]|\s(?:och|samt|and|i|in)\s/i;
/** A list of names, with the text of the brackets that follow it. */
const GROUP_PATTERN = /([^()]*)(?:\(([^()]*)\)?)?/g;

export interface NamedPlace {
  /** Country, county or municipality codes. Empty for an unknown name. */
  codes: readonly string[];
  /** The counties in brackets after the name, which only locate it. */
  locatingCountyCodes: readonly string[];
}

const isCountyList = (codes: readonly string[]) => codes.length > 0 && codes.every(findCounty);

/** In "Kalmar och Kronobergs län", the last word belongs to every name. */
function resolveCountyList(names: readonly string[]): (readonly string[])[] | null {
  const suffix = /\s(?:län|county|counties)$/i.exec(names.at(-1) ?? '')?.[0];
  if (!suffix) return null;
  const codeLists = names.map((name) => resolvePlaceName(`${name.replace(suffix, '')} län`));
  // "Uppsala, Uppsala län" is a municipality and its county.
  const isDistinct = new Set(codeLists.flat()).size === names.length;
  return isDistinct && codeLists.every(isCountyList) ? codeLists : null;
}

function resolveNames(text: string, type: PlaceType): (readonly string[])[] {
  const names = text
    .split(NAME_SEPARATOR_PATTERN)
    .map((name) => name.trim().replace(/\.$/, ''))
    .filter(Boolean);
  return resolveCountyList(names) ?? names.map((name) => resolvePlaceName(name, type));
}

function readGroup(namesText: string, bracketText: string, type: PlaceType): NamedPlace[] {
  const bracketed = resolveNames(bracketText, 'unspecified');
  const named = resolveNames(namesText, bracketed.length > 0 ? 'unspecified' : type);
  if (named.length === 0) return bracketed.map((codes) => ({ codes, locatingCountyCodes: [] }));

  const locatingCountyCodes = bracketed.filter(isCountyList).flat();
  return [...named, ...bracketed.filter((codes) => !isCountyList(codes))].map((codes) => {
    // Several municipalities can have a town of one name.
    const located = codes.filter((code) => locatingCountyCodes.includes(getCountyCode(code)));
    return { codes: located.length > 0 ? located : codes, locatingCountyCodes };
  });
}

/** Reads a text such as "Högsby kommun, Mönsterås kommun (Kalmar län)" into one entry per name. */
export function parseAreaDescription(description: string, type: PlaceType): NamedPlace[] {
  if (description.length > MAX_DESCRIPTION_LENGTH) return [];
  return [...description.matchAll(GROUP_PATTERN)].flatMap(([, names = '', bracketText = '']) =>
    readGroup(names, bracketText, type),
  );
}
