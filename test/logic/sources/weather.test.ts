import { findCounty } from '@/domain/places/municipalities';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { describePeriod } from '@/i18n/eventText';
import { getTranslator } from '@/i18n/translator';

import { advanceClock, installFakeClock } from '../../support/clock';
import { CODES, createRectangle, createWarning, START_TIME } from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

async function readWarning(options, areaFields = {}) {
  const warning = createWarning(options);
  Object.assign(warning.warningAreas[0], areaFields);
  return (await launchAndPoll({ weather: [warning] })).getEvents('weather')[0];
}

test.each([
  ['MESSAGE', 'info'],
  ['YELLOW', 'moderate'],
  ['ORANGE', 'severe'],
  ['RED', 'extreme'],
])('level %s has severity %s', async (level, severity) => {
  expect(await readWarning({ level })).toMatchObject({ severity });
});

test.each([
  ['WIND_SNOW', ['snow', 'wind']],
  ['BLACK_ICE', ['slippery']],
  ['FLOODING', ['other']],
  ['VOLCANIC_ASH', ['other']],
])('event code %s has hazards %j', async (code, hazards) => {
  expect((await readWarning({ code })).weather.hazards).toEqual(hazards);
});

test('each warning area is its own event', async () => {
  const warning = createWarning();
  warning.warningAreas.push({ ...createWarning({ level: 'RED' }).warningAreas[0], id: 11 });
  const app = await launchAndPoll({ weather: [warning] });

  expect(
    app
      .getEvents('weather')
      .map(({ severity }) => severity)
      .sort(),
  ).toEqual(['extreme', 'severe']);
});

describe('a warning with its effects before its summary', () => {
  const options = { effects: ['Träd.', 'Trees.\\nPower.'] };

  test("keeps SMHI's order in the body", async () => {
    expect((await readWarning(options)).english.body).toBe(
      'What should I think about?\nTrees.\nPower.\n\nDescription of incident\nStorm gusts.',
    );
  });

  test('has the description of the incident as its summary', async () => {
    expect((await readWarning(options)).summary).toBe('Stormbyar.');
  });
});

describe('municipalities', () => {
  const polygon = createRectangle(17.6, 59.84, 17.68, 59.88);
  const toFeature = (geometry) => ({ type: 'Feature', geometry });

  test.each([
    ['a polygon', toFeature(polygon)],
    ['a multipolygon', toFeature({ type: 'MultiPolygon', coordinates: [polygon.coordinates] })],
    ['a line', toFeature({ type: 'LineString', coordinates: polygon.coordinates[0].slice(0, 2) })],
    ['a feature collection', { type: 'FeatureCollection', features: [toFeature(polygon)] }],
    ['a bare geometry', polygon],
  ])('come from %s', async (_form, area) => {
    expect((await readWarning({}, { area })).areas).toEqual([CODES.uppsala]);
  });

  test('come from the counties when there is no shape', async () => {
    expect((await readWarning({ geometry: undefined })).areas).toEqual(
      findCounty('03').municipalityCodes,
    );
  });

  test('stay within the listed counties', async () => {
    const { countyCode } = await readWarning({ geometry: createRectangle(17, 59, 19, 60) });
    expect(countyCode).toBe('03');
  });

  test('a warning for the Norrbotten coast is not local in Kiruna', async () => {
    const warning = createWarning({ areaIds: [25], geometry: createRectangle(21, 65.1, 24, 66) });
    const app = await launchAndPoll(
      { weather: [warning] },
      { settings: { homeMunicipality: CODES.kiruna } },
    );

    expect(app.getEvents('weather')[0].areas).toContain(CODES.lulea);
    expect(app.getBanner().type).toBe('calm');
  });

  test('a warning that cannot be placed rules out calm', async () => {
    const app = await launchAndPoll({
      weather: [createWarning({ areaIds: [], geometry: undefined })],
    });
    expect(app.getBanner().type).toBe('cannotCheck');
  });
});

describe('the banner', () => {
  test('a red flood warning takes it', async () => {
    const app = await launchAndPoll({
      weather: [createWarning({ code: 'FLOODING', level: 'RED' })],
    });
    expect(app.getBanner().item.event).toMatchObject({
      severity: 'extreme',
      weather: { code: 'FLOODING' },
    });
  });

  test('a gale at sea is listed but does not take it, even from the shore', async () => {
    const gale = createWarning({
      code: 'WIND_SEA',
      areaIds: [56],
      geometry: createRectangle(11, 57, 12.1, 58),
    });
    const app = await launchAndPoll({ weather: [gale] });
    await app.moveDevice({ lat: 57.7, lon: 11.95 });

    expect(app.getItems('weather')).toMatchObject([{ isLocal: false }]);
    expect(app.getBanner().type).toBe('calm');
  });

  test('a water-shortage message does not take it', async () => {
    const app = await launchAndPoll({
      weather: [createWarning({ code: 'WATER_SHORTAGE', level: 'MESSAGE' })],
    });
    expect(app.getBanner().type).toBe('calm');
  });

  test('a warning takes it before it starts', async () => {
    const app = await launchAndPoll({
      weather: [createWarning({ startTime: START_TIME + HOUR_MS })],
    });
    expect(app.getBanner().type).toBe('alert');
  });
});

describe('period', () => {
  test('a future start and a missing end are put in words', async () => {
    const event = await readWarning({
      startTime: Date.parse('2027-01-14T06:00:00Z'),
      endTime: undefined,
    });
    expect(describePeriod(event, START_TIME, getTranslator('en'))).toBe(
      'From Thursday 07:00 until further notice',
    );
  });

  test('a warning ends at its end time without a new poll', async () => {
    const app = await launchAndPoll({ weather: [createWarning()] });
    advanceClock(DAY_MS / 2);
    expect(app.getItems('weather')).toMatchObject([{ isEnded: true }]);
  });
});
