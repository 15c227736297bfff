import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { buildEverydayData, ROAD_PATHS } from './everyday';
import { buildRoadCondition, buildSituation } from '../sources/trafficItems';
import { buildWarning } from '../sources/weatherItems';

// prettier-ignore
const UPPLAND = [[17.0, 59.62], [17.75, 59.68], [18.3, 59.95], [18.55, 60.3], [17.9, 60.6], [17.35, 60.55], [16.95, 60.05], [17.0, 59.62]];

export function buildStormData(now: number) {
  const everyday = buildEverydayData(now);
  const uppsalaRoad = { time: now - 50 * MINUTE_MS, counties: [3] };
  return {
    police: everyday.police,
    weather: [
      ...everyday.weather,
      buildWarning({
        id: 420,
        time: now - 35 * MINUTE_MS,
        endTime: now + 16 * HOUR_MS,
        code: 'WIND',
        name: ['Vind', 'Wind'],
        level: 'ORANGE',
        areaName: ['Uppsala län', 'Uppsala County'],
        areaIds: [3],
        geometry: { type: 'Polygon', coordinates: [UPPLAND] },
        incident: [
          'Nordlig vind med stormbyar på upp till 28 m/s.',
          'Northerly wind with storm-force gusts of up to 28 m/s.',
        ],
        effects: [
          'Träd kan falla över vägar och elledningar.\nEl och mobilnät kan slås ut under lång tid.',
          'Trees may fall across roads and power lines.\nPower and mobile networks may be out for a long time.',
        ],
      }),
    ],
    traffic: [
      ...everyday.traffic,
      buildSituation({
        ...uppsalaRoad,
        id: 'GUID-storm-closure',
        deviations: [{ type: 'fallenTrees' }, { type: 'closure' }],
        road: 'Väg 72',
        location: 'Väg 72 mellan Uppsala och Vänge',
        message: 'Flera träd ligger över vägen. Röjningen börjar när vinden har avtagit.',
        path: [[17.45, 59.87]],
      }),
      buildSituation({
        ...uppsalaRoad,
        id: 'GUID-storm-ferry',
        deviations: [{ type: 'ferryCancelled' }],
        road: 'Gräsöleden',
        location: 'Mellan Öregrund och Gräsö',
        message: 'Alla turer är inställda på grund av hård vind.',
        path: [[18.44, 60.34]],
      }),
    ],
    roadCondition: [
      ...everyday.roadCondition,
      buildRoadCondition({
        ...uppsalaRoad,
        id: '3002',
        code: 3,
        surface: 'Is',
        warnings: ['Halka', 'Hård vind'],
        location: 'E 4 Uppsala - Tierp',
        path: ROAD_PATHS.e4North,
      }),
      buildRoadCondition({
        ...uppsalaRoad,
        id: '3003',
        code: 2,
        surface: 'Fläckvis is',
        warnings: ['Risk för halka'],
        location: 'Väg 55 Uppsala - Enköping',
        path: ROAD_PATHS.road55,
      }),
    ],
  };
}
