import {
  findMunicipality,
  getMunicipalityName,
  MUNICIPALITIES,
} from '@/domain/places/municipalities';
import { TOWNS } from '@/domain/places/towns';
import type { Shelter } from '@/domain/shelters/shelter';

import { createSeededRandom } from './seededRandom';

const SHELTER_COUNT = 64_000;
const CITY_CODES = ['0180', '0180', '0180', '1480', '1480', '1280', '0380', '1980', '0580'];
const STREET_STEMS = [
  'Björk',
  'Kvarn',
  'Skol',
  'Kyrko',
  'Ängs',
  'Åker',
  'Linde',
  'Smeds',
  'Berg',
  'Öster',
];
const STREET_SUFFIXES = ['gatan', 'vägen', 'stigen', 'backen'];
const CSV_HEADER =
  'inspireid,name,additionallocationdescription,numberofoccupants,statustype,status,geom';

let cachedShelters: Shelter[] | undefined;

/** A made-up register around real towns, with the gaps that the real one has. */
export function getStandInShelters(): Shelter[] {
  const { getNumber, getInteger, pickItem } = createSeededRandom(7);
  const cities = CITY_CODES.flatMap((code) => findMunicipality(code) ?? []);
  const groups = [
    { centers: cities, spread: 0.03 },
    { centers: MUNICIPALITIES, spread: 0.012 },
    { centers: TOWNS, spread: 0.005 },
  ];
  const scatterAround = (degrees: number, spread: number) =>
    Math.round((degrees + getNumber(-spread, spread) + getNumber(-spread, spread)) * 1e6) / 1e6;

  return (cachedShelters ??= Array.from({ length: SHELTER_COUNT }, (_, index) => {
    const { centers, spread } = pickItem(groups);
    const center = pickItem(centers);
    const street = pickItem(STREET_STEMS) + pickItem(STREET_SUFFIXES);
    return {
      id: `${900_000 + index}-${index % 10}`,
      address: index % 250 === 249 ? '' : `${street} ${getInteger(1, 80)}`,
      municipalityCode: center.code,
      capacity: index % 5000 === 4999 ? 0 : getInteger(2, 20) * 10,
      isRestricted: index % 100 === 99,
      lat: scatterAround(center.lat, spread),
      lon: scatterAround(center.lon, spread * 2),
    };
  }));
}

function selectPage(url: string, offsetName: string, limitName: string) {
  const { searchParams } = new URL(url);
  const start = Number(searchParams.get(offsetName));
  const end = start + Number(searchParams.get(limitName));
  return { page: getStandInShelters().slice(start, end), hasMore: end < SHELTER_COUNT };
}

/** A CSV page of the INSPIRE service. */
export function answerShelterList(url: string): string {
  const lines = selectPage(url, 'startIndex', 'limit').page.map(
    ({ id, capacity, isRestricted, lon, lat }) => {
      const status = isRestricted ? 'Tillfällig begränsning,7' : ',1';
      return `SE-${id},${id},Kvarteret ${id.slice(4, 6)},${capacity},${status},MULTIPOINT ((${lon} ${lat}))`;
    },
  );
  return [CSV_HEADER, ...lines].join('\r\n');
}

/** A page of the ArcGIS layer. */
export function answerShelterAddresses(url: string): string {
  const { page, hasMore } = selectPage(url, 'resultOffset', 'resultRecordCount');
  const features = page.map(({ id, address, municipalityCode }) => ({
    attributes: {
      Skyddsrumsnr: id,
      Gatuadress: address,
      Kommunnamn: getMunicipalityName(municipalityCode),
    },
  }));
  return JSON.stringify({ features, exceededTransferLimit: hasMore });
}
