import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openSettings, sendIntent } from 'expo-linking';
import {
  AndroidAudioUsage,
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Platform, Share } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { mockSystem } from '../support/expoNotificationsMock';
import { createVma, START_TIME } from '../support/items';
import {
  advanceTime,
  launchProductionEntry,
  pressButton,
  renderApp,
  resetPhone,
} from '../support/phoneApp';

const isAndroid = Platform.OS === 'android';
const data = { vma: [createVma()] };

async function launchWithVma() {
  launchProductionEntry();
  await advanceTime(SECOND_MS);
  return mockSystem.tray.get('vma-1');
}

describe('a VMA while the app is open', () => {
  let server;
  beforeEach(async () => {
    server = await resetPhone(data);
  });

  test('is shown with its own sound, as time-sensitive', async () => {
    expect(await launchWithVma()).toMatchObject({
      hasSound: true,
      request: { content: { sound: 'vma_alarm.wav', interruptionLevel: 'timeSensitive' } },
    });
  });

  test('is posted again with sound after the system has dropped it', async () => {
    mockSystem.isHandlerLate = true;
    expect(await launchWithVma()).toBeUndefined();
    mockSystem.isHandlerLate = false;
    await advanceTime(MINUTE_MS);
    expect(mockSystem.tray.get('vma-1')).toMatchObject({ hasSound: true });
  });

  test('is replaced by its English text only after its sound has ended', async () => {
    server.updateData({ englishVma: [createVma({ headline: 'Smoke', body: 'Go indoors.' })] });
    expect(await launchWithVma()).toMatchObject({ hasSound: true });
    await advanceTime(8 * SECOND_MS);
    expect(mockSystem.tray.get('vma-1').request.content.body).toContain('Go indoors.');
  });

  test('makes room for itself in a full tray', async () => {
    for (let index = 0; index < 50; index++) {
      const request = { identifier: `old-${index}`, content: { data: { isQuiet: true } } };
      mockSystem.tray.set(request.identifier, { date: index, request });
    }
    await launchWithVma();
    expect(mockSystem.tray.size).toBe(21);
  });

  if (isAndroid) {
    test('plays on the alarm stream', async () => {
      const { request } = await launchWithVma();
      expect(mockSystem.channels.get(request.trigger.channelId)).toMatchObject({
        importance: AndroidImportance.MAX,
        sound: 'vma_alarm.wav',
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
      });
    });

    test("deletes release 1.0.0's channel", async () => {
      mockSystem.channels.set('vma', { id: 'vma' });
      await launchWithVma();
      expect(mockSystem.channels.has('vma')).toBe(false);
    });
  } else {
    test.each([
      [true, { sound: 'defaultCritical', interruptionLevel: 'critical' }],
      [false, { sound: 'vma_alarm.wav', interruptionLevel: 'timeSensitive' }],
    ])(
      'in a build with the entitlement and critical alerts allowed=%s uses %j',
      async (allowsCriticalAlerts, expectedContent) => {
        const { expoConfig } = Constants;
        const extra = jest.replaceProperty(expoConfig, 'extra', {
          ...expoConfig.extra,
          hasCriticalAlerts: true,
        });
        getPermissionsAsync.mockResolvedValue({ granted: true, ios: { allowsCriticalAlerts } });
        const { request } = await launchWithVma();
        extra.restore();
        expect(request.content).toMatchObject(expectedContent);
      },
    );
  }
});

test('turning VMA notifications on announces a VMA in force before the next poll', async () => {
  await resetPhone(data, { notifyVma: false });
  await renderApp('settings/self-check');
  await pressButton('Turn on');
  await advanceTime(SECOND_MS);
  expect(mockSystem.tray.get('vma-1')).toMatchObject({ hasSound: true });
});

test("allowing notifications in the system's prompt announces a VMA in force", async () => {
  await resetPhone(data);
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  requestPermissionsAsync.mockImplementationOnce(() =>
    getPermissionsAsync.mockResolvedValue({ granted: true })(),
  );
  await renderApp('settings');
  await pressButton('Allow notifications');
  await advanceTime(SECOND_MS);
  expect(mockSystem.tray.get('vma-1')).toMatchObject({ hasSound: true });
});

describe('"Will I be warned?"', () => {
  async function openSelfCheck({
    settings = {},
    outcome = 'success',
    vmaChannel = {},
    allowsSound = true,
  } = {}) {
    await resetPhone({}, settings);
    const lastCheck = { time: new Date(START_TIME).toISOString(), outcome };
    await AsyncStorage.setItem('varsko/last-background-check', JSON.stringify(lastCheck));
    mockSystem.channels.set('vma-alarm', { bypassDnd: true, ...vmaChannel });
    getPermissionsAsync.mockResolvedValue({ granted: true, ios: { allowsSound } });
    await renderApp('settings/self-check');
    return screen.findByTestId('self-check-verdict');
  }

  test.each([
    ['nothing in the way', {}, /Yes, Varsko can warn you/],
    ['weather off', { settings: { notifyWeatherMinLevel: 'off' } }, /You may miss a warning/],
    [
      'the app muted',
      { vmaChannel: { sound: null }, allowsSound: false },
      /You may miss a warning/,
    ],
    ['VMA off', { settings: { notifyVma: false } }, /No, a VMA will not notify you/],
  ])('gives its verdict with %s', async (_name, options, expectedText) => {
    expect(await openSelfCheck(options)).toHaveTextContent(expectedText);
  });

  test('opens the system screen for a sound problem', async () => {
    await openSelfCheck({ vmaChannel: { bypassDnd: false }, allowsSound: false });
    await pressButton('Open system settings');
    expect((isAndroid ? sendIntent : openSettings).mock.lastCall).toEqual(
      isAndroid
        ? [
            'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
            [
              { key: 'android.provider.extra.APP_PACKAGE', value: 'se.varsko.app' },
              { key: 'android.provider.extra.CHANNEL_ID', value: 'vma-alarm' },
            ],
          ]
        : [],
    );
  });

  test('blames the source for a check that could not reach it', async () => {
    await openSelfCheck({ outcome: 'sourceFailure' });
    expect(screen.getByText(/could not reach the sources/)).not.toHaveTextContent(/battery/);
  });

  test("shares the error log through the system's sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const server = await resetPhone();
    server.setFault('weather', 'disconnect');
    await renderApp('settings/self-check');
    await advanceTime(SECOND_MS);
    await pressButton(/^Share the error log/);
    await advanceTime(SECOND_MS);
    expect(share.mock.lastCall[0].message).toContain('weather');
  });

  test("describes this platform's background checks", async () => {
    await openSelfCheck();
    expect(screen.getByText(/^When Varsko is closed/)).toHaveTextContent(
      isAndroid ? /every 15 minutes/ : /hours may pass/,
    );
  });
});
