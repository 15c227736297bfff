import { SOURCE_IDS } from '@/domain/events/event';
import { getAreaStatus } from '@/domain/status/areaStatus';
import { getErrorCode } from '@/domain/status/sourceHealth';
import { getWarningCoverage } from '@/domain/status/warningCoverage';
import { MINUTE_MS } from '@/domain/time/durations';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { createRuntime } from '@/services/runtime';

import { advanceClock } from './clock';
import { CODES } from './items';
import { createMemoryStorage } from './memoryStorage';
import { createSourceServer } from '../../dev/sources/sourceServer';

function createTestServices(server, requests, notifications, tray) {
  const storedFiles = new Map();
  return {
    config: { version: '1.2.3', trafficApiKey: 'test-key' },
    fetch(url, request) {
      requests.push({ url, time: Date.now(), ...request });
      return server.fetch(url, request);
    },
    getLanguageTag: () => 'en-GB',
    subscribeToConnectivity: jest.fn(),
    subscribeToForeground: jest.fn(),
    screenReader: { announceText: jest.fn() },
    clearBrowserData: async () => {},
    storage: createMemoryStorage(),
    files: {
      openBundledFile: async () => null,
      openStoredFile: async (name) =>
        storedFiles.has(name) ? new Blob([storedFiles.get(name)]) : null,
      writeStoredFile: async (name, bytes) => storedFiles.set(name, bytes),
      deleteStoredFile: async (name) => storedFiles.delete(name),
    },
    position: {
      getPermission: jest.fn(async () => 'granted'),
      getPosition: jest.fn(async () => null),
      getLastKnownPosition: jest.fn(async () => null),
    },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      configureChannels: jest.fn(async () => {}),
      showNotification: jest.fn(async (notification) => {
        notifications.push(notification);
        tray.set(notification.id, notification);
      }),
      getPresented: async () => [...tray.values()],
      dismissNotification: async (id) => tray.delete(id),
      replaceScheduled: jest.fn(async () => {}),
      dismissAll: async () => tray.clear(),
      getPushToken: jest.fn(async () => 'token-1'),
      subscribeToPushToken: jest.fn(),
    },
    background: { defineTask: jest.fn(), setEnabled: jest.fn(async () => {}) },
  };
}

/**
 * Runs the real runtime, without screens, against stand-in services. Home is Uppsala. The app is in
 * the background, where it polls only on demand, until `openApp` is called.
 */
export async function launchTestApp({ data = {}, settings = {}, services: overrides = {} } = {}) {
  const server = createSourceServer(data);
  const requests = [];
  const notifications = [];
  const tray = new Map();
  const services = { ...createTestServices(server, requests, notifications, tray), ...overrides };

  let connectivity = { isOnline: true, isMetered: false };
  const reportForeground = (value) => services.subscribeToForeground.mock.lastCall?.[0](value);

  const app = {
    server,
    services,
    requests,
    /** Every notification that has been posted. */
    notifications,
    /** The notifications that are showing, by id. */
    tray,
    runtime: null,

    /** Starts a new runtime on the same storage. */
    async restartApp({ drawsFirstFrame = true } = {}) {
      app.closeApp();
      await waitForPendingTasks();
      app.runtime = createRuntime(services);
      await app.runtime.whenReady;
      if (drawsFirstFrame) app.runtime.reportFirstFrame();
      app.setConnectivity({});
    },
    /** Starts the foreground work. Needs fake timers. */
    async openApp() {
      // Downloading the register takes seconds.
      server.setFault('shelterList', 'disconnect');
      reportForeground(true);
      await jest.advanceTimersByTimeAsync(0);
    },
    closeApp: () => reportForeground(false),
    setConnectivity(changes) {
      connectivity = { ...connectivity, ...changes };
      services.subscribeToConnectivity.mock.lastCall[0](connectivity);
    },
    runBackgroundTask: () => services.background.defineTask.mock.lastCall[0](),
    dispatchAction: (action) => app.runtime.store.dispatch(action),
    /** Polls one source, after replacing its items if `items` is given. */
    async pollSource(sourceId, items) {
      if (items) server.updateData({ [sourceId]: items });
      const { repository } = app.runtime;
      await repository.pollSources([sourceId]);
      // Storing a large event list takes several turns of the event loop.
      if (repository.events.get()[sourceId].length > 50) await repository.storeSource(sourceId);
      await waitForPendingTasks();
    },
    pollAllSources: () => Promise.all(SOURCE_IDS.map((sourceId) => app.pollSource(sourceId))),
    moveDevice(position) {
      services.position.getPosition.mockResolvedValue(position);
      return app.runtime.positionTracker.refreshPosition();
    },
    getFeed() {
      app.runtime.clock.advanceClock();
      return app.runtime.feed.get();
    },
    getItems: (sourceId) => app.getFeed().getItems(sourceId ? [sourceId] : SOURCE_IDS),
    getEvents: (sourceId) => app.getItems(sourceId).map(({ event }) => event),
    getStatus: (sourceId) => app.runtime.repository.statuses.get()[sourceId],
    getErrorCode: (sourceId) => getErrorCode(app.getStatus(sourceId)),
    getCoverage() {
      const { repository, clock, areaContext } = app.runtime;
      const { localCodes } = areaContext.get().area;
      return getWarningCoverage(repository.statuses.get(), clock.getCurrentTime(), localCodes);
    },
    getBanner: () =>
      getAreaStatus(
        app.getFeed().alerts.filter((item) => item.affectsUser),
        app.getCoverage(),
        app.runtime.areaContext.get().area.localCodes.length > 0,
      ),
  };

  await app.restartApp();
  app.dispatchAction(
    updateSettings({ isOnboarded: true, homeMunicipality: CODES.uppsala, ...settings }),
  );
  await waitForPendingTasks();
  return app;
}

/** Launches the app and polls every source once. */
export async function launchAndPoll(data, options = {}) {
  const app = await launchTestApp({ data, ...options });
  await app.pollAllSources();
  return app;
}

const realSetImmediate = setImmediate;

export function waitForPendingTasks() {
  return new Promise((resolve) => realSetImmediate(resolve));
}

/** Polls once a minute, answering each poll with the next of `responses`. Needs the fake clock. */
export async function pollInSequence(app, sourceId, responses) {
  for (const items of responses) {
    advanceClock(MINUTE_MS);
    await app.pollSource(sourceId, items);
  }
}
