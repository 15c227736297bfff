import type { Coordinate } from '@/domain/places/geometry';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { buildCrisisItem } from '../sources/crisisItems';
import { buildPoliceItem } from '../sources/policeItems';
import { buildRoadCondition, buildSituation } from '../sources/trafficItems';
import { buildWarning } from '../sources/weatherItems';

// prettier-ignore
export const ROAD_PATHS = {
  e4North: [[17.7, 59.88], [17.64, 59.97], [17.6, 60.06], [17.53, 60.2], [17.46, 60.34]],
  e4South: [[17.74, 59.83], [17.8, 59.76], [17.85, 59.69], [17.89, 59.62]],
  road55: [[17.56, 59.85], [17.44, 59.79], [17.3, 59.73], [17.11, 59.65]],
  e22: [[13.05, 55.62], [13.13, 55.65], [13.22, 55.7]],
} satisfies Record<string, Coordinate[]>;

// prettier-ignore
const NORRBOTTEN_COAST = [[21.0, 65.1], [21.8, 65.05], [22.6, 65.5], [24.1, 65.7], [23.9, 66.0], [21.9, 65.95], [21.1, 65.5], [21.0, 65.1]];
// prettier-ignore
const SKAGERRAK = [[11.6, 57.95], [11.2, 58.35], [11.0, 58.95], [9.6, 58.6], [10.6, 57.8], [11.6, 57.95]];

function buildNews(now: number) {
  return [
    buildCrisisItem({
      id: '2104',
      time: now - 3 * HOUR_MS,
      headline: 'Kokningsrekommendation i delar av Ystad',
      preamble: 'Prover har visat bakterier i dricksvattnet i de östra delarna av kommunen.',
      body: 'Boende uppmanas att koka allt vatten till dryck, matlagning och tandborstning. Vattentankar ställs ut under dagen.\nNya provsvar väntas om två dagar.',
      areas: ['Ystads kommun'],
      links: [{ text: 'Ystads kommun', url: 'https://www.ystad.se/' }],
    }),
    buildCrisisItem({
      id: '2098',
      time: now - 2 * DAY_MS,
      headline: 'Falska sms utger sig för att komma från myndigheter',
      preamble: 'Många har fått sms med en länk som påstås leda till ett nytt krisstöd.',
      body: 'Meddelandena är bedrägeriförsök. Klicka inte på länken och lämna inte ut några uppgifter.',
      areas: ['Sverige'],
    }),
  ];
}

function buildWarnings(now: number) {
  return [
    buildWarning({
      id: 410,
      time: now - 5 * HOUR_MS,
      startTime: now + 20 * HOUR_MS,
      endTime: now + 38 * HOUR_MS,
      code: 'SNOW',
      name: ['Snöfall', 'Snow'],
      level: 'YELLOW',
      areaName: ['Norrbottens kustland', 'The Norrbotten coast'],
      areaIds: [25],
      geometry: { type: 'Polygon', coordinates: [NORRBOTTEN_COAST] },
      incident: ['Snöfall som kan ge 15–25 cm nysnö.', 'Snowfall that may bring 15–25 cm.'],
    }),
    buildWarning({
      id: 411,
      time: now - 7 * HOUR_MS,
      endTime: now + 14 * HOUR_MS,
      code: 'WIND_SEA',
      name: ['Kuling', 'Gale'],
      level: 'YELLOW',
      areaName: ['Skagerrak', 'Skagerrak'],
      areaIds: [57],
      geometry: { type: 'Polygon', coordinates: [SKAGERRAK] },
      incident: ['Sydväst omkring 16 m/s.', 'Southwest about 16 m/s.'],
    }),
  ];
}

function buildSituations(now: number) {
  const endTime = now + 40 * DAY_MS;
  return [
    buildSituation({
      id: 'GUID-uppsala-paving',
      time: now - 9 * DAY_MS,
      deviations: [{ type: 'roadwork', endTime }],
      road: 'Väg 288',
      location: 'Väg 288 vid Gränby i båda riktningarna',
      message: 'Byte av vägräcken. Ett körfält är avstängt.',
      counties: [3],
      path: [[17.76, 59.9]],
    }),
    buildSituation({
      id: 'GUID-uppsala-street',
      time: now - 30 * DAY_MS,
      deviations: [
        { type: 'roadwork', endTime },
        { type: 'closure', endTime },
      ],
      road: 'Vårdsätravägen',
      location: 'Vårdsätravägen i Uppsala',
      message: 'Gatan är avstängd medan en vattenledning byts. Följ skyltad omledning.',
      counties: [3],
      path: [[17.55, 59.78]],
    }),
    buildSituation({
      id: 'GUID-lund-accident',
      time: now - 25 * MINUTE_MS,
      deviations: [{ type: 'accident', endTime: now + 7 * HOUR_MS }],
      road: 'E22',
      location: 'E22 mellan Malmö och Lund i riktning mot Lund',
      message: 'Två personbilar har kolliderat. Räkna med kö.',
      counties: [12],
      path: ROAD_PATHS.e22,
    }),
  ];
}

// prettier-ignore
const POLICE_REPORTS = [
  ['Stöld', 'Uppsala', 'Uppsala län', 'Flera elcyklar har stulits från ett förråd i Luthagen.'],
  ['Trafikolycka, vilt', 'Enköping', 'Uppsala län', 'En bil har krockat med ett rådjur. Ingen person skadades.'],
  ['Brand', 'Malmö', 'Skåne län', 'Brand i ett soprum. Räddningstjänsten har släckt.'],
  ['Sammanfattning natt', undefined, 'Skåne län', 'Ett urval av nattens händelser i länet.'],
  ['Trafikkontroll', 'Solna', 'Stockholms län', 'Nykterhetskontroll av 120 förare utan anmärkning.'],
  ['Fjällräddning', 'Kiruna', 'Norrbottens län', 'Två skidåkare har hämtats oskadda nära Abisko.'],
] as const;

/** An ordinary day: events around the country, and nothing that takes the banner in Uppsala. */
export function buildEverydayData(now: number) {
  return {
    news: buildNews(now),
    weather: buildWarnings(now),
    traffic: buildSituations(now),
    roadCondition: [
      buildRoadCondition({
        id: '3001',
        time: now - 4 * HOUR_MS,
        code: 1,
        surface: 'Torrt',
        location: 'E 4 Uppsala - Arlanda',
        counties: [3, 1],
        path: ROAD_PATHS.e4South,
      }),
    ],
    police: POLICE_REPORTS.map(([type, municipality, county, summary], index) =>
      buildPoliceItem({
        id: 700_100 + index,
        time: now - (40 + index * 95) * MINUTE_MS,
        ...{ type, municipality, county, summary },
      }),
    ),
  };
}
