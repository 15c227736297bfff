import KDBush from 'kdbush';

import { MUNICIPALITIES_BY_NAME } from '@/domain/places/municipalitySearch';
import {
  allocatePack,
  MICRODEGREES_PER_DEGREE,
  TEXT_SEPARATOR,
  toIdKey,
} from '@/domain/shelters/packFormat';
import type { Shelter } from '@/domain/shelters/shelter';
import { sortInSwedishOrder } from '@/domain/text/collation';

import { mapInTimeSlices, yieldToEventLoop } from '../async/timeSlicing';

/** Smaller than the default, which suits the short nearest-neighbour queries. */
const INDEX_NODE_SIZE = 16;
const MAX_CAPACITY = 0xffff;

const toMicrodegrees = (degrees: number) => Math.round(degrees * MICRODEGREES_PER_DEGREE);

/** Rows are stored in display order, so that the alphabetical list needs no sorting. */
async function sortForDisplay(shelters: readonly Shelter[]): Promise<Shelter[]> {
  const groups = new Map(MUNICIPALITIES_BY_NAME.map(({ code }) => [code, [] as Shelter[]]));
  const ungrouped: Shelter[] = [];
  await mapInTimeSlices(shelters, (shelter) =>
    (groups.get(shelter.municipalityCode) ?? ungrouped).push(shelter),
  );
  const sortedGroups = await mapInTimeSlices([...groups.values(), ungrouped], (group) =>
    sortInSwedishOrder(group, ({ address }) => address),
  );
  return sortedGroups.flat();
}

export async function packShelters(
  shelters: readonly Shelter[],
  dataTime: number,
): Promise<ArrayBuffer> {
  const rows = await sortForDisplay(shelters);
  // Single precision is accurate to half a metre and halves the index. The columns stay exact.
  const spatialIndex = new KDBush(rows.length, INDEX_NODE_SIZE, Float32Array);
  const lines = await mapInTimeSlices(rows, ({ id, address, lon, lat }) => {
    spatialIndex.add(
      toMicrodegrees(lon) / MICRODEGREES_PER_DEGREE,
      toMicrodegrees(lat) / MICRODEGREES_PER_DEGREE,
    );
    return `${id}${TEXT_SEPARATOR}${address}${TEXT_SEPARATOR}`;
  });
  spatialIndex.finish();
  await yieldToEventLoop();

  const textBytes = new TextEncoder().encode(lines.join(''));
  const pack = allocatePack({
    shelterCount: rows.length,
    indexByteCount: spatialIndex.data.byteLength,
    textByteCount: textBytes.length,
    dataTime,
  });
  pack.indexBytes.set(new Uint8Array(spatialIndex.data));
  pack.textBytes.set(textBytes);

  const findFieldEnd = (start: number) =>
    textBytes.indexOf(TEXT_SEPARATOR.charCodeAt(0), start) + 1;
  await mapInTimeSlices(rows, (shelter, index) => {
    pack.lats[index] = toMicrodegrees(shelter.lat);
    pack.lons[index] = toMicrodegrees(shelter.lon);
    pack.idKeys[index] = toIdKey(shelter.id);
    pack.textEnds[index] = findFieldEnd(findFieldEnd(pack.textEnds[index - 1] ?? 0));
    pack.capacities[index] = shelter.capacity > MAX_CAPACITY ? 0 : shelter.capacity;
    pack.municipalityNumbers[index] = Number(shelter.municipalityCode);
    pack.restrictedFlags[index] = Number(shelter.isRestricted);
  });
  return pack.buffer;
}
