// Raw source items with defaults, so that a test states only what it is about.
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { buildCrisisItem } from '../../dev/sources/crisisItems';
import { buildPoliceItem } from '../../dev/sources/policeItems';
import { buildRoadCondition, buildSituation } from '../../dev/sources/trafficItems';
import { buildWarning } from '../../dev/sources/weatherItems';

/** A Tuesday, 13:00 in Sweden. */
export const START_TIME = Date.parse('2027-01-12T12:00:00Z');
const time = START_TIME - 10 * MINUTE_MS;

export const CODES = {
  uppsala: '0380',
  enkoping: '0381',
  stockholm: '0180',
  malmo: '1280',
  lund: '1281',
  kiruna: '2584',
  lulea: '2580',
};
export const UPPSALA_POSITION = { lat: 59.86013, lon: 17.63127 };
export const MALMO_POSITION = { lat: 55.60587, lon: 13.00073 };

export function createRectangle(west, south, east, north) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export const createVma = (options = {}) =>
  buildCrisisItem({
    id: '1',
    time,
    headline: 'Giftig rök i Uppsala',
    body: 'Gå in och stäng dörrar och fönster.',
    areas: ['Uppsala kommun'],
    ...options,
  });

export const createNews = (options = {}) =>
  createVma({ headline: 'Koka vattnet', body: 'Prover visar bakterier.', ...options });

export const createWarning = (options = {}) =>
  buildWarning({
    id: 1,
    time,
    endTime: START_TIME + 12 * HOUR_MS,
    code: 'WIND',
    name: ['Vind', 'Wind'],
    level: 'ORANGE',
    areaName: ['Uppsalatrakten', 'The Uppsala area'],
    areaIds: [3],
    geometry: createRectangle(17.55, 59.83, 17.72, 59.92),
    incident: ['Stormbyar.', 'Storm gusts.'],
    ...options,
  });

const road = { id: '1', time, location: 'E4 vid Uppsala', counties: [3] };

export const createSituation = (types = ['accident'], options = {}) =>
  buildSituation({
    ...road,
    road: 'E4',
    message: 'Räkna med kö.',
    path: [[17.68, 59.87]],
    deviations: types.map((type) => (typeof type === 'string' ? { type } : type)),
    ...options,
  });

export const createRoadCondition = (options = {}) =>
  buildRoadCondition({
    ...road,
    code: 2,
    surface: 'Is',
    path: [
      [17.66, 59.86],
      [17.64, 59.95],
    ],
    ...options,
  });

export const createPoliceItem = (options = {}) =>
  buildPoliceItem({
    id: 1,
    time,
    type: 'Stöld',
    municipality: 'Uppsala',
    county: 'Uppsala län',
    summary: 'En cykel har stulits.',
    ...options,
  });
