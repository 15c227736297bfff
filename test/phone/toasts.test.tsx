import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { showFailureToast } from '@/components/ui/toasts';
import { findCounty } from '@/domain/places/municipalities';
import { USER_DATA_KEY } from '@/services/storage/userData';

import { advanceTime, pressButton, renderApp, resetPhone } from '../support/phoneApp';

/** Follows `placeCount` places and opens the sheet of the first, which is labelled Mum. */
async function openPlaceSheet(placeCount = 1) {
  await resetPhone();
  const followedPlaces = findCounty('12')
    .municipalityCodes.slice(0, placeCount)
    .map((municipalityCode, index) => ({
      municipalityCode,
      label: index ? '' : 'Mum',
      notify: true,
    }));
  await AsyncStorage.mergeItem(USER_DATA_KEY, JSON.stringify({ places: { followedPlaces } }));
  await renderApp('settings/places');
  await pressButton(/Mum/);
}

describe('an open sheet', () => {
  beforeEach(() => openPlaceSheet());

  test('rotates with the phone', () => {
    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  });

  test('shows a failure above itself', () => {
    act(() => showFailureToast(new Error('Failed')));
    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByText(/Try again/)).toBeOnTheScreen();
  });
});

describe('the undo of a place that was removed in a sheet', () => {
  test('restores the place after the sheet has closed', async () => {
    await openPlaceSheet();
    await pressButton('Stop following');
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: /Mum/ })).toBeOnTheScreen();
  });

  test('is withdrawn when local data is cleared', async () => {
    await openPlaceSheet();
    await pressButton('Stop following');
    await pressButton('Back');
    await pressButton('Settings', 'tab');
    await pressButton('Clear local data');
    await pressButton('Clear everything');
    await advanceTime(500);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('names the limit when the list has been filled since', async () => {
    await openPlaceSheet(10);
    await pressButton('Stop following');
    await pressButton('Follow a place');
    fireEvent.press(await screen.findByText('Ale'));
    await pressButton('Save');
    await advanceTime(500);
    await pressButton('Undo');
    expect(screen.getByTestId('toastAnimatedContainer')).toHaveTextContent(/at most 10 places/);
  });
});
