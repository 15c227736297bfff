import { MUNICIPALITIES } from '@/domain/places/municipalities';
import { updateSettings } from '@/redux/slices/settingsSlice';

import { replayRecording } from './replay';

/** "calm", or the alert's severity and headline, with "upcoming" if it has not started. */
function summarizeBanner(app, municipalityName) {
  const { code } = MUNICIPALITIES.find(({ name }) => name === municipalityName);
  app.dispatchAction(updateSettings({ homeMunicipality: code }));
  const { type, item } = app.getBanner();
  if (!item) return type;
  return `${item.hasStarted ? '' : 'upcoming '}${item.event.severity}: ${item.event.headline}`;
}

function expectBanners(app, expectedBanners) {
  const entries = Object.keys(expectedBanners).map((name) => [name, summarizeBanner(app, name)]);
  expect(Object.fromEntries(entries)).toEqual(expectedBanners);
}

async function replayDay(...args) {
  const app = await replayRecording(...args);
  await app.pollAllSources();
  return app;
}

// prettier-ignore
test.each([
  ['weather', 'weather/2026-08-orange-flood-fire-full.json', '2026-08-24T12:00Z', {
    Boden: 'severe: Översvämning', Uppsala: 'info: Risk för skogsbrand', Luleå: 'calm', Umeå: 'calm',
  }],
  ['weather', 'weather/2026-11-20T22Z-rebuilt-current-and-future.json', '2026-11-20T22:00Z', {
    Stockholm: 'moderate: Snöfall', Trosa: 'upcoming moderate: Snöfall i kombination med vind', Göteborg: 'calm',
  }],
  ['weather', 'weather/2026-11-13-snow-shortage.json', '2026-11-13T06:00Z', { Umeå: 'moderate: Snöfall', Lund: 'calm' }],
  ['weather', 'weather/2026-10-13-sea-gale-excerpt.json', '2026-10-13T12:00Z', { Göteborg: 'calm', Luleå: 'calm' }],
  ['news', 'crisis/news-2026-11-17-national.json', '2026-11-17T10:00Z', { Uppsala: 'calm' }],
  ['news', 'crisis/news-2023-03-legacy-pascalcase.json', '2023-03-02T13:00Z', {
    Kristianstad: 'calm', Åre: 'info: Orange vind- och snövarning i Härjedals- och Jämtlandsfjällen',
  }],
  ['traffic', 'traffic/legacy-2016-06-10-nationwide.json', '2016-06-10T08:50Z', {
    Stockholm: 'calm', Gävle: 'calm', Luleå: 'calm', Timrå: 'severe: Vägen avstängd', Sunne: 'moderate: Olycka: Väg 241',
  }],
  ['traffic', 'traffic/2026-11-13-v1.6-stockholm-closures.json', '2026-11-13T12:00Z', { Stockholm: 'calm' }],
  ['police', 'police/events-2026-02-24-b-normal.json', '2026-02-24T19:10Z', { Malmö: 'calm', Gävle: 'calm' }],
])('%s recording %s gives the expected banners', async (sourceId, relativePath, isoTime, expectedBanners) => {
  expectBanners(await replayDay(sourceId, relativePath, isoTime), expectedBanners);
});

test('the banners follow one warning from orange to red and back', async () => {
  // prettier-ignore
  const days = [
    ['2026-11-11T14Z-rebuilt-orange', ['upcoming severe', 'upcoming severe', 'upcoming moderate']],
    ['2026-11-12T10Z-rebuilt-red', ['upcoming extreme', 'moderate', 'moderate']],
    ['2026-11-13T06Z-rebuilt-downgraded', ['severe', 'severe', 'severe']],
  ];
  let app;
  for (const [name, states] of days) {
    app = await replayDay('weather', `weather/${name}.json`, `${name.slice(0, 13)}:00Z`, app);
    const [Skellefteå, Piteå, Umeå] = states.map((state) => `${state}: Snöfall`);
    expectBanners(app, { Skellefteå, Piteå, Umeå, Kiruna: 'calm' });
  }
});

test('a recorded day of nationwide traffic takes the banner in five municipalities', async () => {
  const app = await replayDay(
    'traffic',
    'traffic/legacy-2016-06-10-nationwide.json',
    '2016-06-10T08:50Z',
  );
  const names = MUNICIPALITIES.map(({ name }) => name).filter(
    (name) => summarizeBanner(app, name) !== 'calm',
  );
  expect(names.sort()).toEqual(['Bromölla', 'Fagersta', 'Sunne', 'Timrå', 'Vaggeryd']);
});
