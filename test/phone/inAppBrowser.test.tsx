import { act, screen } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';

import { createWarning } from '../support/items';
import { advanceTime, pressButton, renderApp, resetPhone } from '../support/phoneApp';

beforeEach(async () => {
  await resetPhone({ weather: [createWarning()] });
  await renderApp('event/weather-1-10');
  await pressButton('Open at source', 'link');
});

test('is incognito and refuses third-party cookies', () => {
  expect(screen.UNSAFE_getByType('WebView').props).toMatchObject({
    incognito: true,
    thirdPartyCookiesEnabled: false,
  });
});

if (Platform.OS === 'android') {
  const { clearAsync } = requireOptionalNativeModule('BrowserData');

  test('has its data cleared when it closes', async () => {
    await pressButton('Back');
    await advanceTime(1000);
    expect(clearAsync).toHaveBeenCalledTimes(1);
  });

  test('has its data cleared when the app enters the background', () => {
    const { currentState } = AppState;
    AppState.currentState = 'background';
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    AppState.currentState = currentState;
    expect(clearAsync).toHaveBeenCalledTimes(1);
  });
}
