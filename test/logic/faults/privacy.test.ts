import { createLocalPushService } from '../../../dev/push/localPushService';
import { buildScenarioData } from '../../../dev/scenarios/scenarios';
import { installFakeClock } from '../../support/clock';
import { MALMO_POSITION, START_TIME, UPPSALA_POSITION } from '../../support/items';
import { createMemoryStorage } from '../../support/memoryStorage';
import { launchTestApp, waitForPendingTasks } from '../../support/testApp';

installFakeClock();

async function runAppAt(position) {
  const push = createLocalPushService(createMemoryStorage());
  const register = jest.spyOn(push, 'register');
  const app = await launchTestApp({
    data: buildScenarioData('vma', START_TIME),
    services: { push },
  });
  await app.moveDevice(position);
  await app.pollAllSources();
  await waitForPendingTasks();
  const requests = app.requests.map(({ url, headers, body }) =>
    JSON.stringify([url, headers, body]),
  );
  return { app, outgoingData: { requests: requests.sort(), registrations: register.mock.calls } };
}

test('requests and push registrations are the same wherever the phone is', async () => {
  const inUppsala = await runAppAt(UPPSALA_POSITION);
  const inMalmo = await runAppAt(MALMO_POSITION);

  expect(inUppsala.outgoingData.requests.length).toBeGreaterThan(6);
  expect(inMalmo.outgoingData).toEqual(inUppsala.outgoingData);
});

test("the user's coordinates are not written to storage", async () => {
  const { app } = await runAppAt({ lat: 56.04371, lon: 12.70789 });
  const storedText = [...app.services.storage.values.values()].join();

  expect(storedText).toContain('"lastKnownCodes":["1283"]');
  expect(storedText).not.toMatch(/56\.04|12\.7[01]/);
});
