import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { createVma } from '../support/items';
import { advanceTime, renderApp, resetPhone } from '../support/phoneApp';

async function setConnected(isConnected) {
  const [reportState] = NetInfo.addEventListener.mock.lastCall;
  act(() => reportState({ isConnected, details: null }));
  await advanceTime(500);
}

let server;
beforeEach(async () => {
  server = await resetPhone();
  await renderApp();
  await screen.findByText('No active warnings for your area');
  await setConnected(false);
});

test('airplane mode ends the calm status at once', () => {
  expect(screen.getByTestId('status-banner')).toHaveTextContent(/Can't check.*Last checked 13:00/);
});

test('leaving airplane mode polls at once', async () => {
  server.updateData({ vma: [createVma()] });
  await setConnected(true);
  expect(screen.getByTestId('status-banner')).toHaveTextContent(/Giftig rök/);
});
