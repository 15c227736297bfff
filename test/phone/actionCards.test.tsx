import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';
import { speak } from 'expo-speech';
import { Platform, Vibration } from 'react-native';

import { SECOND_MS } from '@/domain/time/durations';

import { MALMO_POSITION } from '../support/items';
import { pressButton, renderApp, resetPhone } from '../support/phoneApp';

beforeEach(() => resetPhone());

const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

function allowLocation() {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: MALMO_POSITION.lat, longitude: MALMO_POSITION.lon },
  });
}

describe('the beat', () => {
  beforeEach(async () => {
    await renderApp('prepare/now/cardiac-arrest');
    await pressButton(/^Start beat/);
    Vibration.vibrate.mockClear();
  });

  test('vibrates 55 times in half a minute', async () => {
    await advanceTime(30.1 * SECOND_MS);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(55);
  });

  test('stops when the card is left', async () => {
    await pressButton('Back');
    await advanceTime(2 * SECOND_MS);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });
});

test('a first-aid card keeps the screen awake until it is left', async () => {
  await renderApp('prepare/now/choking');
  await screen.findByText('Give up to 5 back blows.');
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

  await pressButton('Back');
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test("a card is read aloud with a language tag that the platform's engine accepts", async () => {
  await renderApp('prepare/now/air-raid');
  await pressButton(/^Read aloud/);
  expect(speak).toHaveBeenCalledWith(
    expect.stringContaining('Step 1. Head straight for the closest shelter'),
    expect.objectContaining({ language: Platform.OS === 'android' ? 'en' : 'en-GB' }),
  );
});

describe('beside 112', () => {
  test("stand the phone's coordinates and municipality, which the call does not carry", async () => {
    allowLocation();
    await renderApp('prepare/now/fire');
    expect(await screen.findByText('55.6059 N, 13.0007 E')).toBeOnTheScreen();
    expect(screen.getByText('Your position: Malmö')).toBeOnTheScreen();

    await pressButton('Call 112');
    expect(openURL).toHaveBeenCalledWith('tel:112');
  });

  test('the home municipality does not stand in for a missing position, which can be requested', async () => {
    await renderApp('prepare/numbers');
    await screen.findByText(/^Location is off/);
    expect(screen.queryByText(/Uppsala/)).toBeNull();

    allowLocation();
    await pressButton('Use my location');
    expect(await screen.findByText('Your position: Malmö')).toBeOnTheScreen();
  });
});
