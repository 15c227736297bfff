import { resolveLanguage } from '@/i18n/deviceLanguage';
import { updateSettings } from '@/redux/slices/settingsSlice';
import type { BackgroundService } from '@/services/alerts/alertServices';
import type { HttpFetch } from '@/services/http/httpClient';
import { createRuntime } from '@/services/runtime';

import type { DevPlatform } from './platform';
import { createLocalPushService } from './push/localPushService';
import { requestScenario, startScenario } from './scenarios/scenarioRun';
import { buildScenarioData, type ScenarioName } from './scenarios/scenarios';
import { createSourceServer } from './sources/sourceServer';

type BackgroundTask = Parameters<BackgroundService['defineTask']>[0];

/** Builds the app's runtime with stand-ins for the sources and for push. */
export async function createDevEnvironment(platform: DevPlatform) {
  const { services, launchOptions } = platform;
  const scenario = await startScenario(services.storage, launchOptions.scenario);
  const server = createSourceServer(buildScenarioData(scenario.name, scenario.startTime));
  const push = createLocalPushService(services.storage);

  let isOnline = true;
  services.subscribeToConnectivity((value) => (isOnline = value));
  const standInFetch: HttpFetch = (url, request) =>
    isOnline ? server.fetch(url, request) : Promise.reject(new TypeError('Network request failed'));

  let backgroundTask: BackgroundTask | undefined;
  const runtime = createRuntime({
    ...services,
    push,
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
  const applyLanguage = () =>
    platform.applyLanguage?.(resolveLanguage(store.getState().settings.language));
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
