import { MINUTE_MS } from '@/domain/time/durations';
import { updateSettings } from '@/redux/slices/settingsSlice';

import { advanceClock, installFakeClock } from '../../support/clock';
import { CODES, createWarning, MALMO_POSITION } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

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
