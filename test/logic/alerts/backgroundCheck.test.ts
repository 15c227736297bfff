import { USER_DATA_KEY } from '@/services/storage/userData';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { installFakeClock } from '../../support/clock';
import { createVma } from '../../support/items';
import { launchTestApp } from '../../support/testApp';

installFakeClock();

let app;
beforeEach(async () => {
  app = await launchTestApp({ data: { vma: [createVma()] } });
});

function failUserDataReads(failureCount) {
  const { storage } = app.services;
  const { getItem } = storage;
  let remainingCount = failureCount;
  storage.getItem = (key) =>
    key === USER_DATA_KEY && remainingCount-- > 0
      ? Promise.reject(new Error('database is locked'))
      : getItem(key);
}

async function restartAndCheck() {
  await app.restartApp();
  const { isSuccess } = await app.runBackgroundTask();
  return { isSuccess, notificationCount: app.notifications.length };
}

test.each([1, 2])(
  'a check notifies after %d failed reads of the user data',
  async (failureCount) => {
    failUserDataReads(failureCount);
    expect(await restartAndCheck()).toEqual({ isSuccess: true, notificationCount: 1 });
  },
);

test('a check notifies of any VMA when the user data is truncated', async () => {
  app.services.storage.values.set(USER_DATA_KEY, '{"version":1,"sett');
  expect(await restartAndCheck()).toEqual({ isSuccess: true, notificationCount: 1 });
});

test.each([
  ['the user data stays unreadable', () => failUserDataReads(Infinity)],
  ['the portal is down', () => app.server.setFault('vma', SERVER_ERROR)],
  [
    'permission is denied',
    () => app.services.notifications.getPermission.mockResolvedValue('denied'),
  ],
  [
    'the system refuses',
    () => app.services.notifications.showNotification.mockRejectedValue(new Error('refused')),
  ],
])('a check fails when %s', async (_name, causeFault) => {
  causeFault();
  expect(await restartAndCheck()).toEqual({ isSuccess: false, notificationCount: 0 });
});
