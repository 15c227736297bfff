import { DAY_MS } from '@/domain/time/durations';
import { packShelters } from '@/services/shelters/packShelters';
import { SHELTERS_FILE_NAME } from '@/services/storage/fileService';

import { getStandInShelters } from '../../../dev/sources/shelterStandIn';
import { toFetchResponse } from '../../../dev/sources/sourceServer';
import { installFakeClock } from '../../support/clock';
import { CAPTIVE_PORTAL } from '../../support/faults';
import { START_TIME } from '../../support/items';
import { launchTestApp } from '../../support/testApp';

installFakeClock();

const [listedShelter, otherListedShelter] = getStandInShelters();
const snapshotShelters = [
  { ...listedShelter, address: 'Gamla vägen 1' },
  { ...listedShelter, id: '111111-1' },
];

async function launchWithSnapshot(ageDays) {
  const app = await launchTestApp();
  const snapshot = new Blob([
    new Uint8Array(await packShelters(snapshotShelters, START_TIME - ageDays * DAY_MS)),
  ]);
  app.services.files.openBundledFile = async (name) =>
    name === SHELTERS_FILE_NAME ? snapshot : null;
  return app;
}

async function refreshRegister(app) {
  await app.runtime.shelterStore.refreshIfDue();
  return app.runtime.shelterStore.state.get().register;
}

test('a snapshot under a week old is used without any request', async () => {
  const app = await launchWithSnapshot(6);
  expect([(await refreshRegister(app)).shelterCount, app.requests]).toEqual([2, []]);
});

test.each([
  [29, 0],
  [31, 1],
])(
  'on a metered connection, a snapshot %d days old sends %d requests',
  async (ageDays, requestCount) => {
    const app = await launchWithSnapshot(ageDays);
    app.setConnectivity({ isMetered: true });
    app.server.setFault('shelterList', 'disconnect');
    await refreshRegister(app);
    expect(app.requests).toHaveLength(requestCount);
  },
);

test('a week-old snapshot is replaced whole by a download that survives a restart', async () => {
  const app = await launchWithSnapshot(7);
  await refreshRegister(app);
  await app.restartApp();
  app.server.setFault('shelterList', 'disconnect');
  const register = await refreshRegister(app);

  const restrictedShelter = getStandInShelters().find(({ isRestricted }) => isRestricted);
  expect(register.shelterCount).toBe(64_000);
  expect(register.findById(restrictedShelter.id)).toEqual(restrictedShelter);
  expect(register.findById('111111-1')).toBeUndefined();
});

test('when only the addresses fail, known ones are kept and new shelters show the property', async () => {
  const app = await launchWithSnapshot(7);
  app.server.setFault('shelterAddresses', { status: 200, body: '{"error":{"code":400}}' });
  // Placing 64,000 shelters by position is slow under jest and not what this test is about.
  (await app.runtime.getLocator()).findAtPosition = () => [];
  const register = await refreshRegister(app);

  expect(register.findById(listedShelter.id).address).toBe('Gamla vägen 1');
  expect(register.findById(otherListedShelter.id).address).toBe('Kvarteret 01');
});

test.each([
  ['a dropped connection', () => Promise.reject(new TypeError('Network request failed'))],
  ['a captive portal', () => CAPTIVE_PORTAL.body],
  ['a cut-off row', (body) => body.slice(0, body.indexOf('\n') + 20)],
  ['an early end', (body) => body.slice(0, body.indexOf('\n'))],
])('%s on the second page changes nothing', async (_name, damageBody) => {
  const app = await launchWithSnapshot(7);
  app.services.fetch = async (url, request) => {
    const response = await app.server.answerRequest(url, request);
    const body = url.endsWith('startIndex=0') ? response.body : await damageBody(response.body);
    return toFetchResponse({ ...response, body });
  };

  expect((await refreshRegister(app)).shelterCount).toBe(2);
  expect(await app.services.files.openStoredFile(SHELTERS_FILE_NAME)).toBeNull();
});
