import { MINUTE_MS } from '@/domain/time/durations';
import { updateSettings } from '@/redux/slices/settingsSlice';

import { advanceClock, installFakeClock } from '../../support/clock';
import {
  CODES,
  createWarning,
  MALMO_POSITION,
  START_TIME,
  UPPSALA_POSITION,
} from '../../support/items';
import { launchAndPoll, launchTestApp, waitForPendingTasks } from '../../support/testApp';

installFakeClock();

const getLocalCodes = (app) => app.runtime.areaContext.get().area.localCodes;

async function launchInMalmo() {
  const app = await launchTestApp();
  await app.moveDevice(MALMO_POSITION);
  return app;
}

test("both the device's municipality and home are local", async () => {
  expect(getLocalCodes(await launchInMalmo())).toEqual([CODES.malmo, CODES.uppsala]);
});

test.each([
  ['denied', ({ services }) => services.position.getPermission.mockResolvedValue('denied')],
  ['off', (app) => app.dispatchAction(updateSettings({ useLocation: false }))],
  ['off', ({ services }) => services.position.getPosition.mockResolvedValue(null)],
  [
    'abroad',
    ({ services }) => services.position.getPosition.mockResolvedValue({ lat: 55.68, lon: 12.55 }),
  ],
])('status %s falls back to home', async (expectedStatus, applyChange) => {
  const app = await launchInMalmo();
  applyChange(app);
  const { status } = await app.runtime.positionTracker.refreshPosition();
  expect([status, getLocalCodes(app)]).toEqual([expectedStatus, [CODES.uppsala]]);
});

test('a failed fix keeps the last known municipality', async () => {
  const app = await launchInMalmo();
  app.services.position.getPosition.mockRejectedValue(new Error('no fix'));
  const { status } = await app.runtime.positionTracker.refreshPosition();
  expect([status, getLocalCodes(app)]).toEqual(['failed', [CODES.malmo, CODES.uppsala]]);
});

test.each([
  [59, true],
  [60, false],
])(
  'in Knivsta with no fix for %d minutes, a warning over Uppsala is local: %s',
  async (minutes, isLocal) => {
    const settings = { homeMunicipality: null };
    const app = await launchAndPoll({ weather: [createWarning({ level: 'RED' })] }, { settings });
    await app.moveDevice({ lat: 59.725, lon: 17.787 });
    app.services.position.getPosition.mockRejectedValue(new Error('no fix'));
    await app.runtime.positionTracker.refreshPosition();
    advanceClock(minutes * MINUTE_MS);
    await app.runtime.positionTracker.refreshPosition();
    expect(app.getItems('weather')).toMatchObject([{ isLocal }]);
  },
);

describe("after a failed fix, the system's last known position", () => {
  const LUND_POSITION = { lat: 55.7047, lon: 13.191 };

  async function refreshWithCachedFix(app, position, ageMinutes) {
    app.services.position.getPosition.mockRejectedValue(new Error('no fix'));
    app.services.position.getLastKnownPosition = async () => ({
      position,
      ageMs: ageMinutes * MINUTE_MS,
    });
    const state = await app.runtime.positionTracker.refreshPosition();
    const { lastKnownCodes, lastKnownAt } = app.runtime.store.getState().places;
    return { ...state, codes: lastKnownCodes, time: Date.parse(lastKnownAt) };
  }

  test('is used with its own time', async () => {
    expect(await refreshWithCachedFix(await launchTestApp(), LUND_POSITION, 20)).toEqual({
      status: 'failed',
      position: LUND_POSITION,
      codes: [CODES.lund],
      time: START_TIME - 20 * MINUTE_MS,
    });
  });

  test('gives only the municipality when it is an hour old', async () => {
    expect(await refreshWithCachedFix(await launchTestApp(), LUND_POSITION, 60)).toMatchObject({
      position: null,
      codes: [CODES.lund],
    });
  });

  test.each([
    [5, LUND_POSITION],
    [15, MALMO_POSITION],
  ])(
    "aged %d minutes, competes by age with the app's own aged 10",
    async (ageMinutes, position) => {
      const app = await launchInMalmo();
      advanceClock(10 * MINUTE_MS);
      expect(await refreshWithCachedFix(app, LUND_POSITION, ageMinutes)).toMatchObject({
        position,
      });
    },
  );

  test('restores the position after a restart', async () => {
    const app = await launchInMalmo();
    await app.restartApp();
    expect(await refreshWithCachedFix(app, MALMO_POSITION, 1)).toMatchObject({
      position: MALMO_POSITION,
    });
  });
});

test('a superseded refresh gives the result of the later one', async () => {
  const { services, runtime } = await launchTestApp();
  services.position.getPosition
    .mockResolvedValueOnce(UPPSALA_POSITION)
    .mockImplementationOnce(() => waitForPendingTasks().then(() => MALMO_POSITION));
  const { refreshPosition } = runtime.positionTracker;
  const [firstResult] = await Promise.all([refreshPosition(), refreshPosition()]);
  expect(firstResult.position).toEqual(MALMO_POSITION);
});

test.each([
  ['Burgsvik', 'located', 57.033, 18.276],
  ['Grönhögen', 'located', 56.27, 16.4],
  ['Stöllet', 'located', 60.41, 13.27],
  ['Ritsem', 'located', 67.72, 17.47],
  ['Gotska Sandön', 'located', 58.37, 19.25],
  ['Helsingør', 'abroad', 56.036, 12.61],
  ['Røros', 'abroad', 62.57, 11.38],
  ['Vaasa', 'abroad', 63.1, 21.62],
  ['Mariehamn', 'abroad', 60.1, 19.94],
])('without boundaries, a phone in %s is %s', async (_name, expectedStatus, lat, lon) => {
  const app = await launchTestApp();
  expect((await app.moveDevice({ lat, lon })).status).toBe(expectedStatus);
});
