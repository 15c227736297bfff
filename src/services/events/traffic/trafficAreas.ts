import type { Shape } from '@/domain/places/geometry';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { COUNTRY_CODE, expandAreaCodes } from '@/domain/places/municipalities';
import { parseWkt } from '@/domain/places/wkt';
import { readId } from '@/domain/schemas/fieldSchemas';

import { isValidShape, simplifyShapes } from '../shapeReader';

/** Most items carry no link of their own. */
export const TRAFFIC_PAGE_URL = 'https://www.trafikverket.se/trafikinformation/';
const SHAPE_TOLERANCE_DEGREES = 0.002;

function toAreaCode(countyNumber: string): string {
  if (countyNumber === '0') return COUNTRY_CODE;
  // 2 is a retired number for Stockholm that is still sent.
  return countyNumber === '2' ? '01' : countyNumber.padStart(2, '0');
}

export function readCountyCodes(value: unknown): string[] {
  return (Array.isArray(value) ? value : []).flatMap((item) => readId(item) ?? []).map(toAreaCode);
}

/** Missing or malformed WKT gives no shapes, and the caller falls back to the counties. */
export function readWktShapes(wkt: string): Shape[] {
  const shapes = parseWkt(wkt);
  return shapes.every(isValidShape) ? simplifyShapes(shapes, SHAPE_TOLERANCE_DEGREES) : [];
}

export function findTrafficAreas(
  shapes: readonly Shape[],
  countyCodes: readonly string[],
  locator: MunicipalityLocator,
): readonly string[] {
  const codes = countyCodes.includes(COUNTRY_CODE) ? [] : locator.findInShapes(shapes);
  return codes.length > 0 ? codes : expandAreaCodes(countyCodes);
}
