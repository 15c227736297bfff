import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getForegroundPermissionsAsync } from 'expo-location';
import { getLastNotificationResponse, getPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createRuntime } from '@/services/runtime';
import { USER_DATA_KEY } from '@/services/storage/userData';

import { CODES, START_TIME } from './items';
import { createSourceServer } from '../../dev/sources/sourceServer';

/** Resets the mocked phone: onboarded in Uppsala, notifications allowed, location denied. */
export async function resetPhone(data = {}) {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME });
  getPermissionsAsync.mockResolvedValue({ granted: true });
  getLastNotificationResponse.mockReturnValue(null);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  const settings = { isOnboarded: true, homeMunicipality: CODES.uppsala };
  await AsyncStorage.clear();
  await AsyncStorage.setItem(USER_DATA_KEY, JSON.stringify({ version: 1, settings }));

  const server = createSourceServer(data);
  server.setFault('shelterList', 'disconnect');
  globalThis.fetch = jest.fn(server.fetch);
  return server;
}

/** Renders the app with the production services, opened by a link to `path` if one is given. */
export function renderApp(path, serviceOverrides = {}) {
  Linking.getInitialURL.mockResolvedValue(path ? `varsko://${path}` : null);
  const runtime = createRuntime({ ...createDeviceServices(), ...serviceOverrides });
  render(<App runtime={runtime} />);
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}
