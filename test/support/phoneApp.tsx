import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import { getForegroundPermissionsAsync } from 'expo-location';
import { getLastNotificationResponse, getPermissionsAsync } from 'expo-notifications';

import { App } from '@/App';
import { hideToast } from '@/components/ui/toasts';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createRuntime } from '@/services/runtime';
import { USER_DATA_KEY } from '@/services/storage/userData';

import { resetMockSystem } from './expoNotificationsMock';
import { CODES, START_TIME } from './items';
import { createSourceServer } from '../../dev/sources/sourceServer';

/** Resets the mocked phone: onboarded in Uppsala, notifications allowed, location denied. */
export async function resetPhone(data = {}, settingOverrides = {}) {
  jest.clearAllMocks();
  resetMockSystem();
  hideToast();
  jest.useFakeTimers({ now: START_TIME });
  getPermissionsAsync.mockResolvedValue({ granted: true });
  getLastNotificationResponse.mockReturnValue(null);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  const settings = { isOnboarded: true, homeMunicipality: CODES.uppsala, ...settingOverrides };
  await AsyncStorage.clear();
  await AsyncStorage.setItem(USER_DATA_KEY, JSON.stringify({ version: 1, settings }));

  const server = createSourceServer(data);
  server.setFault('shelterList', 'disconnect');
  globalThis.fetch = jest.fn(server.fetch);
  return server;
}

/** Evaluates index.ts again. The modules that it imports are shared, since loading them is slow. */
export function launchProductionEntry() {
  for (const name of ['react', '@/App', '@/services/runtime', '@/services/device/deviceServices']) {
    const sharedModule = jest.requireActual(name);
    jest.doMock(name, () => sharedModule);
  }
  jest.isolateModules(() => require('../../index'));
}

/** Mounts what the entry has registered, and lets the stored data load. */
export async function renderRootComponent() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  await renderAsync(<RootComponent />);
}

/** Launches and renders the production entry, opened by a link to `path` if one is given. */
export async function renderApp(path) {
  getLinkingURL.mockReturnValue(path ? `varsko://${path}` : null);
  launchProductionEntry();
  await renderRootComponent();
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Like `renderApp`, with some of the production services replaced. */
export async function renderAppWithServices(path, serviceOverrides) {
  getLinkingURL.mockReturnValue(`varsko://${path}`);
  const runtime = createRuntime({ ...createDeviceServices(), ...serviceOverrides });
  await renderAsync(<App runtime={runtime} />);
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}
