import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createVma } from '../support/items';
import { renderRootComponent, resetPhone } from '../support/phoneApp';

let runBackgroundTask;

beforeAll(async () => {
  await resetPhone({ vma: [createVma()] });
  require('../../index');
  [, runBackgroundTask] = defineTask.mock.lastCall;
});

test('the background task alone, with no screen mounted, fetches, stores and notifies', async () => {
  const whenFinished = runBackgroundTask();
  await jest.advanceTimersByTimeAsync(100);

  expect(await whenFinished).toBe(BackgroundTaskResult.Success);
  expect(await AsyncStorage.getItem('varsko/sources/vma')).toContain('Giftig rök');
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        identifier: 'vma-1',
        content: { title: 'VMA: Uppsala', sound: 'vma_alarm.wav', data: { path: '/event/vma-1' } },
        trigger: Platform.OS === 'android' ? { channelId: 'vma-alarm' } : null,
      },
    ],
  ]);
});

test('the root component shows the VMA on the banner', async () => {
  await renderRootComponent();
  expect(await screen.findByTestId('status-banner')).toHaveTextContent(/VMA.*Giftig rök/);
});
