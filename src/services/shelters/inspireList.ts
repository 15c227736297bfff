import { csvParseRows } from 'd3-dsv';

import { isInBox, type Position, SWEDEN_BOX } from '@/domain/places/geometry';
import { parseWkt } from '@/domain/places/wkt';
import type { Shelter } from '@/domain/shelters/shelter';
import { collapseWhitespace } from '@/domain/text/normalization';

import { mapInTimeSlices } from '../async/timeSlicing';
import type { RequestSender } from '../http/httpClient';
import { SourceError } from '../http/sourceError';

const ITEMS_URL =
  'https://inspire.mcf.se/skyddsrum/ogc/features/v1/collections/US_civilProtectionSite/items';
/** Half of the service's maximum, so that a broken connection loses little. */
const PAGE_SIZE = 5000;
const RESTRICTED_STATUS_CODE = '7';
const MAX_TEXT_LENGTH = 100;

/** The register has held between 63,000 and 69,000 shelters. */
export const MIN_SHELTER_COUNT = 55_000;
export const MAX_SHELTER_COUNT = 85_000;

export function cleanRegisterText(text: unknown): string {
  return typeof text === 'string' ? collapseWhitespace(text.slice(0, MAX_TEXT_LENGTH)) : '';
}

function readPosition(wkt: string): Position | null {
  const [shape] = parseWkt(wkt);
  if (shape?.type !== 'Point') return null;
  const [lon, lat] = shape.coordinates;
  return isInBox({ lon, lat }, SWEDEN_BOX) ? { lon, lat } : null;
}

function createRowReader(header: readonly string[]) {
  const columnIndexes = new Map(header.map((name, index) => [name.trim().toLowerCase(), index]));
  // Without a status column, restricted shelters would pass for usable ones.
  const hasStatus = columnIndexes.has('status') || columnIndexes.has('statustype');
  if (!columnIndexes.has('name') || !columnIndexes.has('geom') || !hasStatus) {
    throw new SourceError(
      'unreadable',
      `Unexpected shelter columns: ${header.join().slice(0, 200)}`,
    );
  }

  return (row: readonly string[]): Shelter | null => {
    if (row.length < header.length) {
      throw new SourceError(
        'incomplete',
        `Cut-off shelter row: ${row.length} of ${header.length} columns`,
      );
    }
    const getCell = (name: string) => row[columnIndexes.get(name) ?? -1] ?? '';
    const id = cleanRegisterText(getCell('name'));
    const position = readPosition(getCell('geom'));
    if (!id || !position) return null;
    return {
      id,
      address: cleanRegisterText(getCell('additionallocationdescription')),
      municipalityCode: '',
      capacity: Math.max(0, Number(getCell('numberofoccupants')) || 0),
      isRestricted:
        getCell('status').trim() === RESTRICTED_STATUS_CODE ||
        /begränsning/i.test(getCell('statustype')),
      lat: position.lat,
      lon: position.lon,
    };
  };
}

/** The whole register, with property names as addresses and no municipalities. */
export async function fetchShelterList(sendRequest: RequestSender): Promise<Shelter[]> {
  const sheltersById = new Map<string, Shelter>();
  // CSV, because the service's JSON pages break off. It carries no total, so only an empty page
  // proves that the previous one was the last and not cut short.
  for (let startIndex = 0; startIndex <= MAX_SHELTER_COUNT;) {
    const url = `${ITEMS_URL}?f=text%2Fcsv&limit=${PAGE_SIZE}&startIndex=${startIndex}`;
    const [header = [], ...rows] = csvParseRows((await sendRequest(url)).body.trim());
    const readRow = createRowReader(header);
    if (rows.length === 0) {
      if (sheltersById.size >= MIN_SHELTER_COUNT) return [...sheltersById.values()];
      break;
    }
    for (const shelter of await mapInTimeSlices(rows, readRow)) {
      if (shelter) sheltersById.set(shelter.id, shelter);
    }
    startIndex += rows.length;
  }
  throw new SourceError('incomplete', `Implausible shelter count=${sheltersById.size}`);
}
