import { wktToGeoJSON } from 'betterknown';

import type { Shape } from '@/domain/places/geometry';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { COUNTRY_CODE, expandAreaCodes } from '@/domain/places/municipalities';
import { createListField, idField } from '@/domain/schemas/fieldSchemas';

import { readShapes, simplifyShapes } from '../shapeReader';

/** Most items carry no link of their own. */
export const TRAFFIC_PAGE_URL = 'https://www.trafikverket.se/trafikinformation/';
const SHAPE_TOLERANCE_DEGREES = 0.002;

function toAreaCode(countyNumber: string): string {
  if (countyNumber === '0') return COUNTRY_CODE;
  // 2 is a retired number for Stockholm that is still sent.
  return countyNumber === '2' ? '01' : countyNumber.padStart(2, '0');
}

export const countyCodesField = createListField(idField.transform(toAreaCode));

/** Missing or malformed WKT gives no shapes, and the caller falls back to the counties. */
export function readWktShapes(wkt: string | undefined): Shape[] {
  try {
    return wkt ? simplifyShapes(readShapes(wktToGeoJSON(wkt)), SHAPE_TOLERANCE_DEGREES) : [];
  } catch {
    return [];
  }
}

export function findTrafficAreas(
  shapes: readonly Shape[],
  countyCodes: readonly string[],
  locator: MunicipalityLocator,
): readonly string[] {
  const codes = countyCodes.includes(COUNTRY_CODE) ? [] : locator.findInShapes(shapes);
  return codes.length > 0 ? codes : expandAreaCodes(countyCodes);
}
