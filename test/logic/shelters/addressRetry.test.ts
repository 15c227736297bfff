import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { fetchShelterList } from '@/services/shelters/inspireList';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { advanceClock, installFakeClock } from '../../support/clock';
import { START_TIME, UPPSALA_POSITION } from '../../support/items';
import { launchTestApp } from '../../support/testApp';

// A register of one shelter, since a full download takes seconds. refresh.test.ts covers that.
jest.mock('@/services/shelters/inspireList', () => ({
  ...jest.requireActual('@/services/shelters/inspireList'),
  MIN_SHELTER_COUNT: 1,
  fetchShelterList: jest.fn(),
}));

installFakeClock();

const PROPERTY_NAME = 'Kvarteret 1';
const STREET_ADDRESS = 'Åsgatan 2';
const SHELTER = {
  id: '100001-7',
  address: PROPERTY_NAME,
  municipalityCode: '',
  capacity: 60,
  isRestricted: false,
  ...UPPSALA_POSITION,
};
const ADDRESS_PAGE = {
  status: 200,
  body: JSON.stringify({
    features: [{ attributes: { Skyddsrumsnr: SHELTER.id, Gatuadress: STREET_ADDRESS } }],
  }),
};

beforeEach(() => fetchShelterList.mockReset().mockResolvedValue([SHELTER]));

async function refreshAfter(app, delayMs) {
  advanceClock(delayMs);
  await app.runtime.shelterStore.refreshIfDue();
  const { register } = app.runtime.shelterStore.state.get();
  return { address: register.findById(SHELTER.id).address, dataTime: register.dataTime };
}

/** The address service gives `firstResponse` during the first download, and works afterwards. */
async function launchAndDownload(firstResponse = SERVER_ERROR) {
  const app = await launchTestApp();
  app.server.setFault('shelterAddresses', firstResponse);
  await refreshAfter(app, 0);
  app.server.setFault('shelterAddresses', ADDRESS_PAGE);
  return app;
}

test.each([
  ['a server error', SERVER_ERROR],
  ['a dropped connection', 'disconnect'],
  ['an empty layer', { status: 200, body: '{"features":[]}' }],
])('after %s, the addresses arrive half an hour later', async (_name, fault) => {
  const app = await launchAndDownload(fault);
  expect((await refreshAfter(app, 29 * MINUTE_MS)).address).toBe(PROPERTY_NAME);
  expect((await refreshAfter(app, MINUTE_MS)).address).toBe(STREET_ADDRESS);
});

test('the retry neither downloads the list again nor changes its date', async () => {
  const { dataTime } = await refreshAfter(await launchAndDownload(), 30 * MINUTE_MS);
  expect([fetchShelterList.mock.calls.length, dataTime]).toEqual([1, START_TIME]);
});

test('the retry survives a restart, also on a metered connection', async () => {
  const app = await launchAndDownload();
  app.setConnectivity({ isMetered: true });
  await app.restartApp();
  expect((await refreshAfter(app, 0)).address).toBe(STREET_ADDRESS);
});

test('a successful retry is not repeated', async () => {
  const app = await launchAndDownload();
  await refreshAfter(app, 30 * MINUTE_MS);
  await app.restartApp();
  await refreshAfter(app, DAY_MS);
  expect(app.requests).toHaveLength(2);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with earlier addresses and isMetered=%s, there are %d retries',
  async (isMetered, retryCount) => {
    const app = await launchAndDownload(ADDRESS_PAGE);
    app.server.setFault('shelterAddresses', SERVER_ERROR);
    await refreshAfter(app, 7 * DAY_MS);
    const requestCount = app.requests.length;
    app.setConnectivity({ isMetered });
    await refreshAfter(app, 30 * MINUTE_MS);
    expect(app.requests).toHaveLength(requestCount + retryCount);
  },
);
