import { isAllClearText } from '@/domain/events/vmaArticles';
import { selectVmaNotices } from '@/domain/status/areaStatus';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { advanceClock, installFakeClock } from '../../support/clock';
import {
  createNews,
  createPoliceItem,
  createSituation,
  createVma,
  createWarning,
  START_TIME,
} from '../../support/items';
import { launchAndPoll, pollInSequence } from '../../support/testApp';

installFakeClock();

const getAlertIds = (app) => app.getFeed().alerts.map(({ event }) => event.id);
const time = START_TIME;

test.each([
  ['local news', 24, { news: [createNews({ time })] }],
  ['an accident', 3, { traffic: [createSituation(['accident'], { time })] }],
  ['a closure', 24, { traffic: [createSituation(['closure'], { time })] }],
  ['an important notice', 24, { traffic: [createSituation(['notice'], { time })] }],
  ['a shooting', 3, { police: [createPoliceItem({ type: 'Skottlossning', time })] }],
])('%s is an alert for %d hours', async (_name, hours, data) => {
  const app = await launchAndPoll(data);
  const alertCounts = [hours * HOUR_MS - 1, 1].map((stepMs) => {
    advanceClock(stepMs);
    return getAlertIds(app).length;
  });
  expect(alertCounts).toEqual([1, 0]);
});

test('a closure announced weeks ago is an alert from its start', async () => {
  const closure = createSituation([{ type: 'closure', startTime: time }], {
    time: time - 20 * DAY_MS,
  });
  expect(getAlertIds(await launchAndPoll({ traffic: [closure] }))).toEqual(['traffic-1']);
});

test('an old severe police event is an alert again when its text changes', async () => {
  const options = { type: 'Explosion', time: time - 5 * HOUR_MS };
  const app = await launchAndPoll({ police: [createPoliceItem(options)] });
  await pollInSequence(app, 'police', [
    [createPoliceItem({ ...options, summary: 'Huset utryms.' })],
  ]);
  expect(getAlertIds(app)).toEqual(['police-1']);
});

test('faulty cameras, an animal and an 83-day-old closure leave the banner to local news', async () => {
  const traffic = [
    createSituation(['equipmentFault'], { id: 'cameras' }),
    createSituation(['animals'], { id: 'deer' }),
    createSituation(['closure'], { id: 'closure', time: time - 83 * DAY_MS }),
  ];
  expect(getAlertIds(await launchAndPoll({ traffic, news: [createNews()] }))).toEqual(['news-1']);
});

test('an 18-hour-old attempted murder leaves the banner to a yellow warning', async () => {
  const app = await launchAndPoll({
    police: [createPoliceItem({ type: 'Mord/dråp, försök', time: time - 18 * HOUR_MS })],
    weather: [createWarning({ code: 'SNOW', level: 'YELLOW' })],
  });
  expect(getAlertIds(app)).toEqual(['weather-1-10']);
});

test('national news leaves the banner calm', async () => {
  const app = await launchAndPoll({ news: [createNews({ areas: ['Sverige'] })] });
  expect(app.getBanner().type).toBe('calm');
});

describe('after a VMA has ended', () => {
  const headline = 'Viktigt meddelande till allmänheten i Uppsala';

  async function launchAndEndVma(news = []) {
    const app = await launchAndPoll({ vma: [createVma()], news });
    await pollInSequence(app, 'vma', [[], []]);
    return app;
  }

  test('its unchanged article leaves the banner calm', async () => {
    expect((await launchAndEndVma([createNews({ headline })])).getBanner().type).toBe('calm');
  });

  test('other local news is still an alert', async () => {
    expect(getAlertIds(await launchAndEndVma([createNews()]))).toEqual(['news-1']);
  });

  test('an article about a later VMA is an alert', async () => {
    const app = await launchAndEndVma();
    advanceClock(2 * HOUR_MS);
    await app.pollSource('news', [createNews({ headline, time: Date.now() })]);
    expect(getAlertIds(app)).toEqual(['news-1']);
  });

  test.each([
    [6 * HOUR_MS - MINUTE_MS, 1],
    [6 * HOUR_MS, 0],
  ])('%d ms later it has %d notices below the banner', async (elapsedMs, expectedCount) => {
    const app = await launchAndEndVma();
    advanceClock(elapsedMs);
    expect(selectVmaNotices(app.getItems('vma'), Date.now())).toHaveLength(expectedCount);
  });
});

test('an article whose lead says that the danger is over is routine without its VMA', async () => {
  const app = await launchAndPoll({ news: [createNews({ preamble: 'Faran är över.' })] });
  expect(app.getBanner().type).toBe('calm');
});

test.each([
  ['FARAN ÖVER', true],
  ['Uppdatering kl. 11.15: Faran är nu över i Boländerna.', true],
  ['Branden är släckt. Meddelandet gäller inte längre.', true],
  ['Stanna inne tills faran är över.', false],
  ['Faran är inte över.', false],
  ['Faran är överhängande.', false],
  ['Faran är över i Sävja men kvarstår i Bergsbrunna.', false],
])('"%s" is an all-clear: %s', (text, expected) => {
  expect(isAllClearText(text)).toBe(expected);
});
