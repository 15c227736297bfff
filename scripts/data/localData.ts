// Reads the archive directory that `npm run data -- --from DIR` names. See docs/releasing.md.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { csvParse } from 'd3-dsv';
import { z } from 'zod/v3';

import { cleanRegisterText } from '@/services/shelters/inspireList';
import { packShelters } from '@/services/shelters/packShelters';

const BOUNDARY_ARCHIVE_PATH = 'municipalities/original/ak_riks.zip';
const SHELTER_LIST_PATH = 'shelters/shelters-2018.csv';
const SHELTER_LIST_TIME = Date.parse('2018-02-02T12:00:00Z');
const RESTRICTED_LIST_PATH = 'shelters/restricted-2026-10-31.json';

const restrictedListSchema = z.object({ closed: z.array(z.string()) });

export function readLocalBoundaryArchive(directory: string): Promise<Buffer> {
  return readFile(path.join(directory, BOUNDARY_ARCHIVE_PATH));
}

export async function packLocalShelters(directory: string): Promise<ArrayBuffer> {
  const readText = (relativePath: string) => readFile(path.join(directory, relativePath), 'utf8');
  const restrictedIds = new Set(
    restrictedListSchema.parse(JSON.parse(await readText(RESTRICTED_LIST_PATH))).closed,
  );

  const shelters = csvParse(await readText(SHELTER_LIST_PATH))
    // A misplaced row's point lies outside its own municipality.
    .filter((row) => row.misplaced !== '1')
    .map(({ id = '', ...row }) => ({
      id,
      address: cleanRegisterText(row.address) || cleanRegisterText(row.property),
      municipalityCode: row.municipality_code ?? '',
      capacity: Number(row.capacity),
      isRestricted: restrictedIds.has(id),
      lat: Number(row.lat),
      lon: Number(row.lon),
    }));
  return packShelters(shelters, SHELTER_LIST_TIME);
}
