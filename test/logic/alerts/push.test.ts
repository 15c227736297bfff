import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { saveFollowedPlace } from '@/redux/slices/placesSlice';

import { createLocalPushService } from '../../../dev/push/localPushService';
import { advanceClock, installFakeClock } from '../../support/clock';
import { CODES, createVma, MALMO_POSITION } from '../../support/items';
import { createMemoryStorage } from '../../support/memoryStorage';
import { launchTestApp, pollInSequence, waitForPendingTasks } from '../../support/testApp';

installFakeClock();

const vma = createVma();
const message = {
  topic: 'vma-0380',
  eventId: 'vma-1',
  headline: vma.headline,
  body: vma.bodyText,
  areas: [CODES.uppsala],
  time: vma.published,
  isTest: false,
};

async function launchWithPush(settings = {}) {
  const storage = createMemoryStorage();
  const push = createLocalPushService(storage);
  return { push, app: await launchTestApp({ settings, services: { storage, push } }) };
}

async function restartAndSync(app) {
  await app.restartApp();
  await waitForPendingTasks();
}

describe('messages', () => {
  test('a VMA polled ten times, pushed, and seen again after a restart notifies once', async () => {
    const { app, push } = await launchWithPush();
    await pollInSequence(app, 'vma', Array(10).fill([vma]));
    expect(await push.emitMessage(message)).toBe(true);
    await app.restartApp();
    await app.pollSource('vma');
    expect(app.notifications).toHaveLength(1);
  });

  test('a VMA pushed and then listed notifies once and is not marked as updated', async () => {
    const { app, push } = await launchWithPush();
    await push.emitMessage(message);
    await app.pollSource('vma', [vma]);

    expect(app.notifications).toHaveLength(1);
    expect(app.getEvents('vma')).toMatchObject([{ status: 'active', pushedAt: null }]);
  });

  test('a push for an event not yet fetched has its text after a restart', async () => {
    const { app, push } = await launchWithPush();
    await push.emitMessage(message);
    await app.restartApp();
    expect(app.getEvents('vma')).toMatchObject([{ id: 'vma-1', body: vma.bodyText }]);
  });

  test('a pushed VMA that the portal never lists ends only after 24 hours', async () => {
    const { app, push } = await launchWithPush();
    await push.emitMessage(message);
    advanceClock(DAY_MS - HOUR_MS);
    await pollInSequence(app, 'vma', [[], [], []]);
    expect(app.getItems('vma')).toMatchObject([{ isEnded: false }]);
    advanceClock(HOUR_MS);
    await pollInSequence(app, 'vma', [[], []]);
    expect(app.getItems('vma')).toMatchObject([{ isEnded: true }]);
  });

  test('a pushed VMA ends by absence once the portal has listed it', async () => {
    const { app, push } = await launchWithPush();
    await push.emitMessage(message);
    await pollInSequence(app, 'vma', [[vma], [], []]);
    expect(app.getItems('vma')).toMatchObject([{ isEnded: true }]);
  });

  test('a late push does not revive an ended VMA', async () => {
    const { app, push } = await launchWithPush();
    await pollInSequence(app, 'vma', [[vma], [], []]);
    await push.emitMessage(message);
    expect(app.getItems('vma')).toMatchObject([{ isEnded: true }]);
  });

  test('the topic vma means all of Sweden', async () => {
    const { app, push } = await launchWithPush();
    await push.emitMessage({ ...message, topic: 'vma', areas: [] });
    expect(app.getEvents('vma')[0].areas).toHaveLength(290);
  });
});

describe('registration', () => {
  test('the topics follow the settings', async () => {
    const { push } = await launchWithPush({ notifyHazards: ['wind'] });
    expect(await push.readRegistration()).toMatchObject({
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      municipality: CODES.uppsala,
      topics: ['vma', 'vma-0380', 'weather-orange-wind-0380', 'weather-red-wind-0380'],
    });
  });

  test('following a place registers its topics', async () => {
    const { app, push } = await launchWithPush();
    app.dispatchAction(
      saveFollowedPlace({ municipalityCode: CODES.lund, label: 'Mum', notify: true }),
    );
    await waitForPendingTasks();
    expect((await push.readRegistration()).topics).toContain('vma-1281');
  });

  test('a municipality derived from position is never registered', async () => {
    const { app, push } = await launchWithPush({ homeMunicipality: null });
    await app.moveDevice(MALMO_POSITION);
    await restartAndSync(app);
    expect(await push.readRegistration()).toMatchObject({ municipality: null, topics: ['vma'] });
  });

  test('a new token registers again under the same install id', async () => {
    const { app, push } = await launchWithPush();
    const { installId } = await push.readRegistration();
    app.services.notifications.subscribeToPushToken.mock.lastCall[0]('token-2');
    await waitForPendingTasks();
    expect(await push.readRegistration()).toMatchObject({ installId, pushToken: 'token-2' });
  });

  test.each([
    [7, false],
    [8, true],
  ])('a launch after %d days registers again: %s', async (dayCount, isRenewed) => {
    const { app, push } = await launchWithPush();
    advanceClock(dayCount * DAY_MS);
    await restartAndSync(app);
    expect(Date.parse((await push.readRegistration()).lastSyncedAt) === Date.now()).toBe(isRenewed);
  });

  test('a failed registration is reported and retried at the next launch', async () => {
    const { app, push } = await launchWithPush();
    jest.spyOn(push, 'register').mockRejectedValueOnce(new Error('unreachable'));
    await restartAndSync(app);
    expect(app.runtime.pushCoordinator.state.get()).toBe('failed');
    await restartAndSync(app);
    expect(app.runtime.pushCoordinator.state.get()).toBe('registered');
  });

  test('clearing local data unregisters and cancels everything scheduled', async () => {
    const { app, push } = await launchWithPush();
    await app.runtime.clearLocalData();
    await waitForPendingTasks();

    expect(await push.readRegistration()).toBeNull();
    expect(app.services.notifications.replaceScheduled).toHaveBeenLastCalledWith([]);
    expect(app.services.background.setEnabled).toHaveBeenLastCalledWith(false);
  });
});
