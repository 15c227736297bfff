import { installFakeClock } from '../../support/clock';
import { createVma, createWarning, MALMO_POSITION } from '../../support/items';
import { launchTestApp, pollInSequence, waitForPendingTasks } from '../../support/testApp';

installFakeClock();

const getChannels = (app) => app.notifications.map(({ channel }) => channel);
const data = { vma: [createVma()], weather: [createWarning()] };

test('the event is stored before it is announced', async () => {
  const app = await launchTestApp({ data });
  let storedAtAnnouncement;
  app.services.notifications.showNotification.mockImplementation(async () => {
    storedAtAnnouncement = app.services.storage.values.get('varsko/sources/vma');
  });
  await app.pollSource('vma');
  expect(storedAtAnnouncement).toContain('vma-1');
});

test('an overlapping background task and foreground poll announce each event once', async () => {
  const app = await launchTestApp({ data });
  await Promise.all([
    app.runBackgroundTask(),
    app.pollAllSources(),
    app.runtime.notifier.syncNotifications(),
  ]);
  expect(getChannels(app).sort()).toEqual(['vma', 'weather']);
});

test('the background task uses the last known municipality and asks for no position', async () => {
  const app = await launchTestApp({ data: { vma: [createVma({ areas: ['Malmö'] })] } });
  await app.moveDevice(MALMO_POSITION);
  app.services.position.getPosition.mockClear();
  await app.restartApp();
  await app.runBackgroundTask();

  expect(app.notifications).toMatchObject([{ title: 'VMA: Malmö' }]);
  expect(app.services.position.getPosition).not.toHaveBeenCalled();
});

test('a notification that the system refuses is tried again at the next poll', async () => {
  const app = await launchTestApp({ data });
  app.services.notifications.showNotification.mockRejectedValueOnce(new Error('refused'));
  await pollInSequence(app, 'vma', [data.vma, data.vma, data.vma]);
  expect(getChannels(app)).toEqual(['vma']);
});

test('a VMA in force notifies once permission is granted', async () => {
  const app = await launchTestApp({ data });
  app.services.notifications.getPermission.mockResolvedValue('denied');
  await app.pollSource('vma');
  app.services.notifications.getPermission.mockResolvedValue('granted');
  await app.runtime.notifier.syncNotifications();
  expect(getChannels(app)).toEqual(['vma']);
});

test('on full storage a VMA still notifies, once', async () => {
  const app = await launchTestApp();
  app.services.storage.isFull = true;
  await pollInSequence(app, 'vma', [data.vma, data.vma]);
  expect(getChannels(app)).toEqual(['vma']);
});

test('on full storage a VMA in the tray does not notify at later background checks', async () => {
  const app = await launchTestApp({ data: { vma: data.vma } });
  app.services.storage.isFull = true;
  for (let checkCount = 0; checkCount < 3; checkCount++) {
    await app.restartApp();
    await app.runBackgroundTask();
  }
  expect(getChannels(app)).toEqual(['vma']);
});

describe('600 warnings and a VMA whose response arrives last', () => {
  const weather = Array.from({ length: 600 }, (_, index) =>
    createWarning({ id: index + 1, geometry: undefined }),
  );
  const getAlarmChannels = (app) => getChannels(app).filter((channel) => channel !== 'quiet');
  let app;
  beforeEach(async () => {
    app = await launchTestApp({ data: { vma: data.vma, weather } });
    app.services.fetch = async (url, request) => {
      while (url.includes('/vmas') && app.runtime.repository.isPolling('weather'))
        await waitForPendingTasks();
      return app.server.fetch(url, request);
    };
    await app.runBackgroundTask();
  });

  test('make three sounds, the VMA first', () => {
    expect([getAlarmChannels(app), app.tray.size]).toEqual([['vma', 'weather', 'weather'], 601]);
  });

  test('are all remembered after a restart with an empty tray', async () => {
    app.tray.clear();
    await app.restartApp();
    await app.runBackgroundTask();
    expect(app.tray.size).toBe(0);
  });

  test('leave the next check its own sounds', async () => {
    app.server.updateData({ vma: [createVma({ body: 'Utrym.' })] });
    await app.runBackgroundTask();
    expect(app.notifications.at(-1).channel).toBe('vma');
  });
});
