import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { MICRODEGREES_PER_DEGREE, openPack, TEXT_SEPARATOR, toIdKey } from './packFormat';
import type { Shelter } from './shelter';
import { type Cluster, createClusterer, type PointSet, type Viewport } from '../map/clustering';
import { getDistanceMeters, type Position } from '../places/geometry';

/** Extra candidates, for shelters at nearly the same distance as the last one requested. */
const TIE_MARGIN_COUNT = 8;

export interface ShelterRegister {
  dataTime: number;
  shelterCount: number;
  points: PointSet;
  getClusters(viewport: Viewport): Cluster[];
  getShelter(index: number): Shelter;
  findById(id: string): Shelter | undefined;
  /** Nearest first from `origin`. Without one, by municipality and address in Swedish order. */
  listIndexes(origin: Position | null, count: number): number[];
  findNearestUsable(origin: Position): Shelter | undefined;
}

export function openRegister(buffer: ArrayBuffer): ShelterRegister {
  const pack = openPack(buffer);
  const spatialIndex = KDBush.from(pack.indexBytes.slice().buffer);
  const textDecoder = new TextDecoder();
  const getLat = (index: number) => (pack.lats[index] ?? 0) / MICRODEGREES_PER_DEGREE;
  const getLon = (index: number) => (pack.lons[index] ?? 0) / MICRODEGREES_PER_DEGREE;
  const points: PointSet = { findInBox: (box) => spatialIndex.range(...box), getLat, getLon };

  function getShelter(index: number): Shelter {
    const textBytes = pack.textBytes.subarray(pack.textEnds[index - 1] ?? 0, pack.textEnds[index]);
    const [id = '', address = ''] = textDecoder.decode(textBytes).split(TEXT_SEPARATOR);
    const municipalityNumber = pack.municipalityNumbers[index];
    return {
      id,
      address,
      municipalityCode: municipalityNumber ? String(municipalityNumber).padStart(4, '0') : '',
      capacity: pack.capacities[index] ?? 0,
      isRestricted: pack.restrictedFlags[index] === 1,
      lat: getLat(index),
      lon: getLon(index),
    };
  }

  /** Sorted again by the exact coordinates, since those in the index are rounded. */
  function findNearestIndexes(origin: Position, count: number): number[] {
    return around(spatialIndex, origin.lon, origin.lat, count + TIE_MARGIN_COUNT)
      .map((index) => ({
        index,
        distance: getDistanceMeters(origin, { lat: getLat(index), lon: getLon(index) }),
      }))
      .sort((a, b) => a.distance - b.distance)
      .slice(0, count)
      .map(({ index }) => index);
  }

  return {
    dataTime: pack.dataTime,
    shelterCount: pack.shelterCount,
    points,
    getClusters: createClusterer(points),
    getShelter,
    findById(id) {
      const idKey = toIdKey(id);
      for (let index = -1; (index = pack.idKeys.indexOf(idKey, index + 1)) >= 0;) {
        const shelter = getShelter(index);
        if (shelter.id === id) return shelter;
      }
      return undefined;
    },
    listIndexes(origin, count) {
      if (origin) return findNearestIndexes(origin, count);
      return Array.from({ length: Math.min(count, pack.shelterCount) }, (_, index) => index);
    },
    findNearestUsable({ lon, lat }) {
      const isUsable = (index: number) => pack.restrictedFlags[index] === 0;
      return around(spatialIndex, lon, lat, 1, Infinity, isUsable).map(getShelter)[0];
    },
  };
}
