import { updateSettings } from '@/redux/slices/settingsSlice';
import type { BackgroundService } from '@/services/alerts/alertServices';
import { yieldToEventLoop } from '@/services/async/timeSlicing';
import type { HttpFetch } from '@/services/http/httpClient';
import { createRuntime } from '@/services/runtime';
import type { FileService } from '@/services/storage/fileService';

import type { DevPlatform } from './platform';
import { createLocalPushService } from './push/localPushService';
import { requestScenario, startScenario } from './scenarios/scenarioRun';
import { buildScenarioData, type ScenarioName } from './scenarios/scenarios';
import { createSourceServer } from './sources/sourceServer';

type BackgroundTask = Parameters<BackgroundService['defineTask']>[0];

/** Stores the made-up shelter register under its own name, so that it never passes for real. */
function isolateFiles(files: FileService): FileService {
  return {
    openBundledFile: files.openBundledFile,
    openStoredFile: (name) => files.openStoredFile(`demo-${name}`),
    writeStoredFile: (name, bytes) => files.writeStoredFile(`demo-${name}`, bytes),
    deleteStoredFile: (name) => files.deleteStoredFile(`demo-${name}`),
  };
}

/** Builds the app's runtime with stand-ins for the sources and for push. */
export async function createDevEnvironment(platform: DevPlatform) {
  const { services, launchOptions } = platform;
  const scenario = await startScenario(services.storage, launchOptions.scenario);
  const server = createSourceServer(buildScenarioData(scenario.name, scenario.startTime));
  if (launchOptions.hasShelters === false) server.setFault('shelterList', 'hang');
  const push = createLocalPushService(services.storage);

  let isOnline = true;
  services.subscribeToConnectivity((value) => (isOnline = value));
  const standInFetch: HttpFetch = async (url, request) => {
    // A real reply never arrives within the same task.
    await yieldToEventLoop();
    if (!isOnline) throw new TypeError('Network request failed');
    return server.fetch(url, request);
  };

  let backgroundTask: BackgroundTask | undefined;
  const runtime = createRuntime({
    ...services,
    push,
    ...(scenario.name !== 'live' && { fetch: standInFetch, files: isolateFiles(services.files) }),
    config: { ...services.config, trafficApiKey: services.config.trafficApiKey ?? 'placeholder' },
    // A real device token needs a push vendor, and the local service accepts any token.
    notifications: {
      ...services.notifications,
      getPushToken: async () => 'local-token',
      subscribeToPushToken: () => () => {},
    },
    background: { ...services.background, defineTask: (task) => (backgroundTask = task) },
  });

  const { store } = runtime;
  await runtime.whenReady;
  if (launchOptions.homeCode !== undefined) {
    store.dispatch(updateSettings({ isOnboarded: true, homeMunicipality: launchOptions.homeCode }));
  }
  const applyLanguage = () => platform.applyLanguage?.(runtime.getLanguage());
  store.subscribe(applyLanguage);
  applyLanguage();

  return {
    runtime,
    server,
    push,
    scenarioName: scenario.name,
    runBackgroundCheck: async () => (await backgroundTask?.()) ?? { isSuccess: false },
    async switchScenario(name: ScenarioName): Promise<void> {
      await requestScenario(services.storage, scenario, name);
      platform.reloadApp();
    },
  };
}

export type DevEnvironment = Awaited<ReturnType<typeof createDevEnvironment>>;
