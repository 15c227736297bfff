import type { Coordinate } from '@/domain/places/geometry';
import { findCounty, getCountyCode, getMunicipalityName } from '@/domain/places/municipalities';
import { TOWNS } from '@/domain/places/towns';
import { HOUR_MS } from '@/domain/time/durations';

import { buildPoliceItem } from '../sources/policeItems';
import { createSeededRandom } from '../sources/seededRandom';
import { buildRoadCondition, buildSituation, type DeviationType } from '../sources/trafficItems';
import { buildWarning } from '../sources/weatherItems';

const DEVIATION_SETS: readonly DeviationType[][] = [
  ['roadwork'],
  ['roadwork', 'speedLimit'],
  ['roadwork', 'closure'],
  ['fallenTrees'],
  ['fallenTrees', 'closure'],
  ['accident'],
];

interface GeneratorOptions {
  counts: Record<'weather' | 'roadCondition' | 'traffic' | 'police', number>;
  now: number;
  seed: number;
  /** Each road gets one of these at random. */
  roadConditionCodes?: readonly (1 | 2 | 3 | 4)[];
}

/** At 5,000 events: 100 warning areas, 800 roads, 3,600 situations and 500 police events. */
export function generateLargeEventSet(eventCount: number, now: number, seed = 1) {
  const counts = {
    weather: eventCount * 0.02,
    roadCondition: eventCount * 0.16,
    traffic: eventCount * 0.72,
    police: eventCount * 0.1,
  };
  return generateEvents({ counts, now, seed });
}

/** Nationwide events, with 200 to 800 vertices in a warning area and 150 to 300 in a road. */
export function generateEvents(options: GeneratorOptions) {
  const { counts, now, seed, roadConditionCodes = [1, 2, 3, 4] } = options;
  const { getNumber, getInteger, pickItem } = createSeededRandom(seed);

  function createOrigins(count: number) {
    return Array.from({ length: Math.round(count) }, (_, index) => {
      const town = pickItem(TOWNS);
      const countyCode = getCountyCode(town.code);
      return { id: index + 1, town, countyCode, time: now - getInteger(1, 20 * HOUR_MS) };
    });
  }

  function createRoad(
    { lon, lat }: { lon: number; lat: number },
    vertexCount: number,
  ): Coordinate[] {
    let heading = getNumber(0, 2 * Math.PI);
    return Array.from({ length: vertexCount }, () => {
      heading += getNumber(-0.15, 0.15);
      return [(lon += 0.002 * Math.cos(heading)), (lat += 0.001 * Math.sin(heading))];
    });
  }

  function createRing({ lon, lat }: { lon: number; lat: number }): Coordinate[] {
    const vertexCount = getInteger(200, 800);
    const meanRadius = getNumber(0.2, 0.7);
    const ring = Array.from({ length: vertexCount }, (_, index): Coordinate => {
      const angle = (2 * Math.PI * index) / vertexCount;
      const radius = meanRadius * (1 + 0.2 * Math.sin(5 * angle) + getNumber(-0.005, 0.005));
      return [lon + 2 * radius * Math.cos(angle), lat + radius * Math.sin(angle)];
    });
    return [...ring, ...ring.slice(0, 1)];
  }

  const endTime = now + 30 * HOUR_MS;
  return {
    weather: createOrigins(counts.weather).map(({ id, town, countyCode, time }) =>
      buildWarning({
        ...{ id, time, endTime },
        code: 'WIND',
        name: ['Vind', 'Wind'],
        level: pickItem(['YELLOW', 'YELLOW', 'ORANGE', 'RED'] as const),
        areaName: [`Området kring ${town.name}`, `The area around ${town.name}`],
        areaIds: [Number(countyCode)],
        geometry: { type: 'Polygon', coordinates: [createRing(town)] },
        incident: [
          'Mycket hårda vindbyar under natten. '.repeat(6),
          'Very strong gusts overnight. '.repeat(6),
        ],
      }),
    ),
    roadCondition: createOrigins(counts.roadCondition).map(({ id, town, countyCode, time }) =>
      buildRoadCondition({
        id: String(id),
        time,
        code: pickItem(roadConditionCodes),
        surface: 'Lössnö',
        location: `Väg ${getInteger(10, 400)} ${town.name}`,
        counties: [Number(countyCode)],
        path: createRoad(town, getInteger(150, 300)),
      }),
    ),
    traffic: createOrigins(counts.traffic).map(({ id, town, countyCode, time }) =>
      buildSituation({
        id: `GUID${String(id).padStart(36, '0')}`,
        time,
        deviations: pickItem(DEVIATION_SETS).map((type) => ({ type, endTime })),
        road: `Väg ${getInteger(10, 999)}`,
        location: `Vid ${town.name} i båda riktningarna`,
        message:
          'Begränsad framkomlighet. Räkna med längre restid och följ skyltningen på platsen.',
        counties: [Number(countyCode)],
        path: createRoad(town, getInteger(2, 40)),
      }),
    ),
    police: createOrigins(counts.police).map(({ id, town, countyCode, time }) =>
      buildPoliceItem({
        ...{ id, time },
        type: pickItem(['Trafikolycka', 'Trafikhinder', 'Brand', 'Räddningsinsats']),
        municipality: getMunicipalityName(town.code),
        county: findCounty(countyCode)?.name ?? '',
        summary: `Polisen är på plats i ${town.name}.`,
      }),
    ),
  };
}
