import { SOURCE_IDS } from '@/domain/events/event';
import { updateSettings } from '@/redux/slices/settingsSlice';
import type { BackgroundService } from '@/services/alerts/alertServices';
import { yieldToEventLoop } from '@/services/async/timeSlicing';
import { createSourceStorage } from '@/services/events/sourceStorage';
import type { HttpFetch } from '@/services/http/httpClient';
import { createRuntime } from '@/services/runtime';
import type { FileService } from '@/services/storage/fileService';

import type { DevPlatform } from './platform';
import { createLocalPushService } from './push/localPushService';
import { requestScenario, startScenario } from './scenarios/scenarioRun';
import { buildScenarioData, type ScenarioName } from './scenarios/scenarios';
import { createSourceServer } from './sources/sourceServer';

type BackgroundTask = Parameters<BackgroundService['defineTask']>[0];

/** Stores made-up shelters and events under their own names, so that they never pass for real. */
function isolateFiles(files: FileService): FileService {
  return {
    openBundledFile: files.openBundledFile,
    openStoredFile: (name) => files.openStoredFile(`demo-${name}`),
    writeStoredFile: (name, content) => files.writeStoredFile(`demo-${name}`, content),
    deleteStoredFile: (name) => files.deleteStoredFile(`demo-${name}`),
  };
}

/** Builds the app's runtime with stand-ins for the sources and for push. */
export async function createDevEnvironment(platform: DevPlatform) {
  const { services, launchOptions } = platform;
  const { scenario, isNewScenario } = await startScenario(services.storage, launchOptions.scenario);
  const files = scenario.name === 'live' ? services.files : isolateFiles(services.files);
  if (isNewScenario) {
    await Promise.all(
      SOURCE_IDS.map((id) => createSourceStorage({ ...services, files }, id).removeSource()),
    );
  }
  const server = createSourceServer(buildScenarioData(scenario.name, scenario.startTime));
  if (launchOptions.hasShelters === false) server.setFault('shelterList', 'hang');
  const push = createLocalPushService(services.storage);

  let isOnline = true;
  services.subscribeToConnectivity((connectivity) => (isOnline = connectivity.isOnline));
  const standInFetch: HttpFetch = async (url, request) => {
    // A real response never arrives within the same task.
    await yieldToEventLoop();
    if (!isOnline) throw new TypeError('Network request failed');
    return server.fetch(url, request);
  };

  let backgroundTask: BackgroundTask | undefined;
  const runtime = createRuntime({
    ...services,
    push,
    files,
    fetch: scenario.name === 'live' ? services.fetch : standInFetch,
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
