import type { Position } from './geometry';
import placeTable from './placeTable.json';

/** `lat` and `lon` are the seat town's, since a geometric centroid can lie in the sea. */
export interface Municipality extends Position {
  code: string;
  name: string;
}

interface County {
  code: string;
  /** The official form, such as "Stockholms län". */
  name: string;
  shortName: string;
  municipalityCodes: readonly string[];
}

export const MUNICIPALITIES: readonly Municipality[] = placeTable.municipalities;
export const ALL_MUNICIPALITY_CODES: readonly string[] = MUNICIPALITIES.map(({ code }) => code);

export const COUNTIES: readonly County[] = placeTable.counties.map(({ code, name }) => ({
  code,
  name,
  shortName: name.replace(/s? län$/, ''),
  municipalityCodes: ALL_MUNICIPALITY_CODES.filter((candidate) => candidate.startsWith(code)),
}));

const municipalitiesByCode = new Map(MUNICIPALITIES.map((entry) => [entry.code, entry]));
const countiesByCode = new Map(COUNTIES.map((entry) => [entry.code, entry]));

export function findMunicipality(code: string): Municipality | undefined {
  return municipalitiesByCode.get(code);
}

export function isMunicipalityCode(code: string): boolean {
  return municipalitiesByCode.has(code);
}

export function getMunicipalityName(code: string): string {
  return findMunicipality(code)?.name ?? code;
}

export function findCounty(code: string): County | undefined {
  return countiesByCode.get(code);
}

export function getCountyCode(municipalityCode: string): string {
  return municipalityCode.slice(0, 2);
}

/** The county that holds all of `municipalityCodes`, or null if they span none or several. */
export function findSharedCountyCode(municipalityCodes: readonly string[]): string | null {
  const [countyCode, otherCountyCode] = new Set(municipalityCodes.map(getCountyCode));
  return countyCode && !otherCountyCode ? countyCode : null;
}

export const COUNTRY_CODE = 'SE';

/** Expands the country code and county codes to sorted, unique municipality codes. */
export function expandAreaCodes(areaCodes: readonly string[]): readonly string[] {
  if (areaCodes.includes(COUNTRY_CODE)) return ALL_MUNICIPALITY_CODES;
  const codes = areaCodes.flatMap((code) => findCounty(code)?.municipalityCodes ?? code);
  return [...new Set(codes)].filter(isMunicipalityCode).sort();
}

/** The inverse of `expandAreaCodes`: the shortest list of codes for the same municipalities. */
export function compactAreaCodes(municipalityCodes: readonly string[]): readonly string[] {
  if (municipalityCodes.length === ALL_MUNICIPALITY_CODES.length) return [COUNTRY_CODE];
  // Gotland is both a county and its only municipality; the municipality is the clearer name.
  if (municipalityCodes.length <= 1) return municipalityCodes;
  return [...new Set(municipalityCodes.map(getCountyCode))].flatMap((countyCode) => {
    const codes = municipalityCodes.filter((code) => code.startsWith(countyCode));
    return codes.length === findCounty(countyCode)?.municipalityCodes.length ? countyCode : codes;
  });
}
