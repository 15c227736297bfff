import { act, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { getLinkingURL, openSettings, openURL, sendIntent } from 'expo-linking';
import { getLastNotificationResponse, getPermissionsAsync } from 'expo-notifications';
import { speak } from 'expo-speech';
import { AccessibilityInfo, AppState, Platform, RefreshControl, Share } from 'react-native';

import * as sectionModule from '@/components/layout/Section';
import { MINUTE_MS } from '@/domain/time/durations';

import { SERVER_ERROR } from '../../dev/sources/sourceServer';
import { createPoliceItem, createVma } from '../support/items';
import {
  advanceTime,
  launchProductionEntry,
  pressButton,
  renderApp,
  renderAppWithServices,
  renderRootComponent,
  resetPhone,
} from '../support/phoneApp';

let server;
beforeEach(async () => {
  server = await resetPhone({ vma: [createVma()] });
});

test('a notification tap that launched the app opens Event detail', async () => {
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path: '/event/vma-1' } } } },
  });
  await renderApp();
  expect(await screen.findByTestId('event-detail')).toHaveTextContent(/Gå in och stäng/);
});

test('the background check is registered at the shortest interval', async () => {
  await renderApp();
  await waitFor(() =>
    expect(registerTaskAsync).toHaveBeenCalledWith('varsko-warning-check', { minimumInterval: 15 }),
  );
});

test('a launch in the background starts no foreground polling', async () => {
  const { currentState } = AppState;
  AppState.currentState = 'background';
  await renderApp();
  await screen.findByTestId('status-banner');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  AppState.currentState = currentState;
  expect(fetch).not.toHaveBeenCalled();
});

test('a link that arrives after a background launch opens its screen', async () => {
  launchProductionEntry();
  await advanceTime(1000);
  getLinkingURL.mockReturnValue('varsko://siren');
  await renderRootComponent();
  expect(await screen.findByText('Which signal is it?')).toBeOnTheScreen();
});

test('the low-priority sources are polled once Home is drawn', async () => {
  server.updateData({ police: [createPoliceItem()] });
  await renderApp();
  await advanceTime(1000);
  expect(screen.getByText(/Stöld/)).toBeOnTheScreen();
});

test("clock ticks and unchanged polls do not render Home's sections again", async () => {
  await renderApp();
  await advanceTime(1000);
  const sectionSpy = jest.spyOn(sectionModule, 'Section');
  await advanceTime(2 * MINUTE_MS);
  const renderCount = sectionSpy.mock.calls.length;
  sectionSpy.mockRestore();
  expect(renderCount).toBe(0);
});

test('pull to refresh polls at once', async () => {
  server.updateData({ vma: [] });
  await renderApp();
  await screen.findByText('No VMA or crisis news right now');
  server.updateData({ vma: [createVma()] });
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(screen.getByTestId('status-banner')).toHaveTextContent(/Giftig rök/);
});

test('a poll that changes nothing renders no row again', async () => {
  await renderApp();
  await screen.findByText('No weather warnings in Sweden right now');
  const rowProps = screen.getByTestId('event-row').props;
  server.updateData({ vma: [{ ...createVma(), imageLink: 'changes the ETag' }] });
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(screen.getByTestId('event-row').props === rowProps).toBe(true);
});

describe('the screen reader announces', () => {
  const waitForAnnouncement = (text) =>
    waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringContaining(text),
      ),
    );

  test('a new VMA', async () => {
    await renderApp();
    await waitForAnnouncement('VMA. Giftig rök i Uppsala.');
  });

  test('lost contact', async () => {
    server.setFault('vma', SERVER_ERROR);
    await renderApp();
    await waitForAnnouncement("Can't check for warnings");
  });
});

describe('Event detail', () => {
  test('reads Swedish text aloud with a Swedish voice', async () => {
    await renderApp('event/vma-1');
    await pressButton('Read aloud');
    expect(speak).toHaveBeenCalledWith(
      expect.stringContaining('Gå in'),
      expect.objectContaining({ language: Platform.OS === 'android' ? 'sv' : 'sv-SE' }),
    );
  });

  test('reads aloud outside the audio session that the silent switch mutes', async () => {
    await renderApp('event/vma-1');
    await pressButton('Read aloud');
    expect(speak.mock.lastCall[1]).toMatchObject({ useApplicationAudioSession: false });
  });

  test("shares through the system's sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderApp('event/vma-1');
    await pressButton('Share');
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('Source: Krisinformation.se'),
    });
  });

  test('dials 113 13', async () => {
    await renderApp('event/vma-1');
    await pressButton(/^Call 113 13/);
    expect(openURL).toHaveBeenCalledWith('tel:11313');
  });

  test('opens the source in a browser that follows only web links', async () => {
    await renderApp('event/vma-1');
    await pressButton('Open at source', 'link');
    const { source, onShouldStartLoadWithRequest } = screen.UNSAFE_getByType('WebView').props;

    expect(source.uri).toBe('https://www.krisinformation.se/aktuellt/nyheter/');
    expect(onShouldStartLoadWithRequest({ url: 'intent://open' })).toBe(false);
  });
});

test('with notifications denied, Settings links to system settings', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await renderApp('settings');
  await screen.findByText(/Notifications are turned off/);
  await pressButton('Open system settings');
  expect(Platform.OS === 'ios' ? openSettings : sendIntent).toHaveBeenCalled();
});

test('"Clear local data" clears the data of the in-app browser', async () => {
  const clearBrowserData = jest.fn(async () => {});
  await renderAppWithServices('settings', { clearBrowserData });
  await pressButton('Clear local data');
  await pressButton('Clear everything');
  await advanceTime(1000);
  expect(clearBrowserData).toHaveBeenCalledTimes(1);
});

test('a screen that throws shows the recovery view with 112 and 113 13', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenMapView() {
    throw new Error('render failure');
  }
  await renderAppWithServices('map', { MapView: BrokenMapView });

  expect(await screen.findByRole('button', { name: /^Call 112/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Call 113 13/ })).toBeOnTheScreen();
  consoleError.mockRestore();
});
