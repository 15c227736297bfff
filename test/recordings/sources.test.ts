import { compactAreaCodes, getMunicipalityName } from '@/domain/places/municipalities';
import { readPoliceItem } from '@/services/events/police/policeReader';

import { replayRecording } from './replay';
import { readRecording } from '../support/recordings';

const nameAreas = (event) => compactAreaCodes(event.areas).map(getMunicipalityName).join(' ');
const summarizeEvent = (event) => [event.severity, event.issuedAt.slice(0, 16), nameAreas(event)];
/** In the order of the response. */
const getReadEvents = (app, sourceId) => app.runtime.repository.events.get()[sourceId];

// Each event is [severity, issue time in UTC, areas]. A two-digit area is a whole county.
// prettier-ignore
const RECORDINGS = [
  ['news', 'crisis/news-2026-11-17-national.json', '2026-11-17', [['info', '2026-11-17T08:41', 'SE']]],
  ['news', 'crisis/FIXTURE-news-2026-county.json', '2026-11-17', ['SE', '14', '12'].map((area) => ['info', '2026-11-17T08:41', area])],
  ['news', 'crisis/news-2023-03-legacy-pascalcase.json', '2023-03-07', [
    ['info', '2023-03-06T11:04', 'SE'],
    ['info', '2023-03-02T12:36', '23'],
    ['info', '2023-03-02T05:15', '12'],
  ]],
  ['weather', 'weather/2021-smhi-testfeed-flood-heat-excerpt.json', '2021-09-17', [
    ['severe', '2021-09-16T12:56', 'Grästorp Essunga Vara'],
    ['severe', '2021-09-16T12:56', 'Grästorp Vara'],
    ['info', '2021-09-16T12:58', '08'],
    ['moderate', '2021-09-20T08:51', 'Varberg'],
    ['info', '2021-09-20T08:57', 'Vingåker Katrineholm Finspång Norrköping Hallsberg Örebro'],
  ]],
  ['weather', 'weather/2026-10-13-sea-gale-excerpt.json', '2026-10-13', Array(3).fill(['moderate', '2026-10-12T07:26', ''])],
  ['weather', 'weather/2026-10-24-wind-no-geometry.json', '2026-10-24', [
    ['moderate', '2026-10-23T09:11', '01 04'],
    ['moderate', '2026-10-23T09:11', 'Gotland'],
  ]],
  ['weather', 'weather/2026-10-26-sealevel-highflow-shortage.json', '2026-10-26', [
    ['info', '2026-07-07T12:41', '01'],
    ['moderate', '2026-10-24T14:11', expect.stringMatching(/^Båstad .* Varberg .* Göteborg .* Strömstad$/)],
    ['moderate', '2026-10-24T09:49', 'Kil Torsby Munkfors Forshaga Grums Sunne Karlstad Filipstad Hagfors Arvika'],
  ]],
  ['weather', 'weather/2026-11-13-snow-shortage.json', '2026-11-13', [
    ['moderate', '2026-11-10T14:26', 'Vindeln Robertsfors Vännäs Umeå Skellefteå Piteå'],
    ['moderate', '2026-11-10T14:26', expect.stringMatching(/^Torsby Hagfors Vansbro .* Ludvika$/)],
    ['info', '2026-04-21T09:08', '12'],
  ]],
  ['traffic', 'traffic/2026-11-13-v1.6-stockholm-closures.json', '2026-11-13', [
    ['severe', '2026-10-20T07:26', 'Stockholm'],
    ['severe', '2026-09-22T15:07', 'Stockholm'],
  ]],
  ['traffic', 'traffic/2026-08-v1.6-ferries-suspended-roadwork.json', '2026-08-15', []],
  ['traffic', 'traffic/2024-10-16-accident-closure-deleted.json', '2024-10-16', []],
  ['traffic', 'traffic/2022-04-21-accident-changeid.json', '2022-04-21', [['moderate', '2022-04-21T18:12', 'Svalöv']]],
  ['roadCondition', 'roadcondition/2026-08-v1.2-e14-normal-excerpt.json', '2026-08-15', [['info', '2026-05-03T22:00', 'Sundsvall']]],
];

test.each(RECORDINGS)('%s reads %s', async (sourceId, relativePath, date, expectedEvents) => {
  const app = await replayRecording(sourceId, relativePath, `${date}T12:00:00Z`);
  expect(app.getErrorCode(sourceId)).toBeNull();
  expect(getReadEvents(app, sourceId).map(summarizeEvent)).toEqual(expectedEvents);
});

test("a flood warning carries its warning's main text, with real line breaks", async () => {
  const app = await replayRecording(
    'weather',
    'weather/2021-smhi-testfeed-flood-heat-excerpt.json',
    '2021-09-17',
  );
  expect(getReadEvents(app, 'weather')[0].body).toMatch(/Näs bruk[^]*vägar\.\nTEST/);
});

test('the recorded street closures are routine', async () => {
  const app = await replayRecording(
    'traffic',
    'traffic/2026-11-13-v1.6-stockholm-closures.json',
    '2026-11-13',
  );
  expect(app.getItems('traffic')).toMatchObject(
    Array(2).fill({ isRoutine: true, event: { kind: 'closure' } }),
  );
});

test("Trafikverket's invalid-key response is an error", async () => {
  const app = await replayRecording('traffic', 'traffic/error-invalid-key.json', '2026-09-01');
  expect(app.getStatus('traffic')).toMatchObject({ failure: { code: 'http' }, fetchedAt: null });
});

describe('police', () => {
  // File, time of its newest event, and the counts: last 24 hours, with a municipality, severe.
  test.each([
    ['2026-01-02-new-year-municipality-locations', '2026-01-02T09:25:59', [45, 342, 4], null],
    ['2026-02-12-faulty-only-brand', '2026-02-12T19:02:29', [8, 498, 0], 'incomplete'],
    ['2026-02-24-a-faulty-only-inbrott', '2026-02-22T08:14:20', [1, 59, 0], 'incomplete'],
    ['2026-02-24-b-normal', '2026-02-24T19:05:36', [67, 359, 16], null],
    ['2026-03-30-dst', '2026-03-30T10:59:52', [33, 332, 17], null],
    ['2026-06-21-empty-place', '2026-06-21T11:17:05', [50, 344, 7], null],
    ['2026-07-06-a-before-edit', '2026-07-06T04:26:05', [51, 358, 8], null],
    ['2026-07-06-b-after-edit', '2026-07-06T07:46:57', [53, 344, 8], null],
    ['2026-08-22-full', '2026-08-22T17:51:41', [51, 351, 5], null],
  ])('reads %s', async (name, newestTime, expectedCounts, expectedError) => {
    const relativePath = `police/events-${name}.json`;
    const app = await replayRecording('police', relativePath, `${newestTime}Z`);
    const events = JSON.parse(readRecording(relativePath)).map(readPoliceItem);

    expect(app.getErrorCode('police')).toBe(expectedError);
    expect(
      events
        .map(({ issuedAt }) => issuedAt)
        .sort()
        .at(-1),
    ).toBe(`${newestTime}.000Z`);
    expect(events.filter(({ countyCode }) => countyCode === null)).toEqual([]);
    expect([
      app.getItems('police').length,
      events.filter(({ isApproximate }) => isApproximate).length,
      events.filter(({ severity }) => severity === 'severe').length,
    ]).toEqual(expectedCounts);
  });

  test('the one recorded edit is the one update', async () => {
    const app = await replayRecording(
      'police',
      'police/events-2026-07-06-a-before-edit.json',
      '2026-07-06T05:00Z',
    );
    await replayRecording(
      'police',
      'police/events-2026-07-06-b-after-edit.json',
      '2026-07-06T08:00Z',
      app,
    );
    expect(app.getEvents('police').filter(({ status }) => status === 'updated')).toMatchObject([
      { id: 'police-646268' },
    ]);
  });
});
