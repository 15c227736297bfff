import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/domain/time/durations';

import { START_TIME } from '../support/items';
import { advanceTime, pressButton, renderApp, resetPhone } from '../support/phoneApp';
import {
  moveDevice,
  NORTH_SHELTER,
  SOUTH_SHELTER,
  storeShelters,
  toLatLng,
} from '../support/phoneShelters';

beforeEach(async () => {
  await resetPhone();
  await storeShelters();
});

const findFirstShelterRow = async () => (await screen.findAllByTestId('shelter-row'))[0];

describe('after the user has moved, the nearest shelter changes', () => {
  async function launchAndMove(path) {
    moveDevice(SOUTH_SHELTER);
    await renderApp(path);
    await screen.findByLabelText(/^Södra vägen 1.* 0 m/);
    moveDevice(NORTH_SHELTER);
  }

  test.each([
    ['Shelters', 'tab'],
    ['Check now', 'button'],
  ])('on pressing "%s"', async (name, role) => {
    await launchAndMove();
    await pressButton(name, role);
    await advanceTime(100);
    expect(await findFirstShelterRow()).toHaveTextContent(/Norra vägen 2/);
  });

  test('while Shelters is open', async () => {
    await launchAndMove('shelters');
    await advanceTime(5000);
    expect(await findFirstShelterRow()).toHaveTextContent(/Norra vägen 2/);
  });
});

test('the shelter map says that "My location" goes to the listed shelters', async () => {
  moveDevice(SOUTH_SHELTER);
  await renderApp('shelters');
  await pressButton('Map', 'radio');
  expect(await screen.findByText(/goes to the shelters in the list/)).toBeOnTheScreen();
});

test('the position is no longer followed after leaving Shelters', async () => {
  moveDevice(SOUTH_SHELTER);
  await renderApp('shelters');
  await pressButton('Home', 'tab');
  await advanceTime(100);
  getCurrentPositionAsync.mockClear();
  await advanceTime(15_000);
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('following the position never prompts for permission', async () => {
  await renderApp('shelters');
  await findFirstShelterRow();
  await advanceTime(5000);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("when a fix times out, shelters are listed from the system's last known position, with its time", async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  getLastKnownPositionAsync.mockResolvedValue({
    coords: toLatLng(SOUTH_SHELTER),
    timestamp: START_TIME - 12 * MINUTE_MS,
  });
  await renderApp('shelters');
  await findFirstShelterRow();
  await advanceTime(20_000);

  expect(await findFirstShelterRow()).toHaveTextContent(/Södra vägen 1.*places0 m/);
  expect(screen.getByText(/distances are from where you were at 12:48/)).toBeOnTheScreen();
});

test("Directions opens walking directions in the platform's maps app", async () => {
  await renderApp(`shelter/${SOUTH_SHELTER.id}`);
  await pressButton('Directions');

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=59.72,17.4&dirflg=w',
      android: 'https://www.google.com/maps/dir/?api=1&destination=59.72,17.4&travelmode=walking',
    }),
  );
});
