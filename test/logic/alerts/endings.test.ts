import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { removeFollowedPlace, saveFollowedPlace } from '@/redux/slices/placesSlice';
import { updateSettings } from '@/redux/slices/settingsSlice';

import { advanceClock, installFakeClock } from '../../support/clock';
import { createVma, createWarning, MALMO_POSITION, START_TIME } from '../../support/items';
import { launchAndPoll, launchTestApp, pollInSequence } from '../../support/testApp';

installFakeClock();

test('the end of a replaced VMA says that another still applies', async () => {
  const app = await launchAndPoll({ vma: [createVma()] });
  await pollInSequence(app, 'vma', Array(2).fill([createVma({ id: '2' })]));
  expect(app.notifications.at(-1)).toMatchObject({
    channel: 'quiet',
    title: 'One warning has ended, but another still applies: Uppsala',
  });
});

test('a VMA that leaves the area and comes back notifies again', async () => {
  const app = await launchAndPoll({ vma: [createVma()] });
  await pollInSequence(app, 'vma', [[createVma({ areas: ['Malmö'] })], [createVma()]]);
  expect(app.notifications.map(({ channel }) => channel)).toEqual(['vma', 'quiet', 'vma']);
});

test.each([
  ['before the next response', []],
  ['after a response without it', [[]]],
])('travelling into a VMA cached days ago is silent %s', async (_name, responses) => {
  const app = await launchAndPoll({ vma: [createVma({ areas: ['Malmö'] })] });
  advanceClock(5 * DAY_MS);
  await pollInSequence(app, 'vma', responses);
  await app.moveDevice(MALMO_POSITION);
  await app.runtime.notifier.syncNotifications();
  expect(app.notifications).toEqual([]);
});

test('a clock that runs ahead announces no end', async () => {
  const app = await launchAndPoll({ weather: [createWarning()] });
  app.server.setFault('weather', {
    status: 304,
    body: '',
    headers: { Date: new Date(START_TIME).toUTCString() },
  });
  advanceClock(DAY_MS);
  await app.pollSource('weather');
  expect(app.notifications).toHaveLength(1);
});

test('a warning that expired unseen notifies when it returns', async () => {
  const app = await launchAndPoll({ weather: [createWarning()] });
  advanceClock(3 * DAY_MS);
  await pollInSequence(app, 'weather', [[], [createWarning({ endTime: undefined })]]);
  expect(app.notifications.map(({ channel }) => channel)).toEqual(['weather', 'weather']);
});

const getTrayTexts = (app) => [...app.tray.values()].map(({ title, body }) => `${title}\n${body}`);
const createCountyWarning = (areaIds, options) =>
  createWarning({ areaIds, geometry: undefined, ...options });

test('a warning that is redrawn to Malmö and then ends says nothing about Malmö', async () => {
  const app = await launchAndPoll({ weather: [createWarning()] });
  const redrawn = createCountyWarning([12], { areaName: ['Malmö', 'Malmö'] });
  await pollInSequence(app, 'weather', [[redrawn], [], []]);
  expect(getTrayTexts(app)).toEqual([
    'No longer applies to Uppsala: Weather warning\nWind\nSource: SMHI',
  ]);
});

describe('with Solna followed', () => {
  const solna = { municipalityCode: '0184', label: '', notify: true };

  async function launchWithWarnings(weather) {
    const app = await launchTestApp();
    app.dispatchAction(saveFollowedPlace(solna));
    await app.pollSource('weather', weather);
    return app;
  }

  test.each([
    [
      'yellow snow for Solna',
      createCountyWarning([1], { id: 2, code: 'SNOW', level: 'YELLOW' }),
      /^No longer in force.*: Uppsala\n.*\nAnother warning still applies: Solna\n/,
    ],
    [
      'a fire-risk message 40 h ahead',
      createCountyWarning([1, 3], {
        id: 2,
        code: 'FIRE',
        level: 'MESSAGE',
        startTime: START_TIME + 40 * HOUR_MS,
        endTime: undefined,
      }),
      /^No longer in force.*: Uppsala, Solna\nWind\nSource/,
    ],
  ])(
    'Uppsala is told that the wind is over while %s remains',
    async (_name, remaining, expectedText) => {
      const app = await launchWithWarnings([createCountyWarning([1, 3]), remaining]);
      await pollInSequence(app, 'weather', [[remaining], [remaining]]);
      expect(getTrayTexts(app)).toEqual([expect.stringMatching(expectedText)]);
    },
  );

  test.each([
    ['unfollowing the place', removeFollowedPlace(solna.municipalityCode)],
    ['muting the place', saveFollowedPlace({ ...solna, notify: false })],
    ['switching the hazard off', updateSettings({ notifyHazards: ['snow'] })],
  ])('after %s, the end of its warning leaves nothing in the tray', async (_name, action) => {
    const app = await launchWithWarnings([createCountyWarning([1])]);
    app.dispatchAction(action);
    await pollInSequence(app, 'weather', [[], []]);
    expect([app.notifications.length, app.tray.size]).toEqual([1, 0]);
  });
});
