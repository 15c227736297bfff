// Models what the library's native code does with a notification, as read in its source.
import { AppState } from 'react-native';

export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidAudioContentType = { SONIFICATION: 4 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const mockSystem = {};

export function resetMockSystem() {
  Object.assign(mockSystem, {
    tray: new Map(),
    channels: new Map(),
    handler: null,
    isHandlerLate: false,
  });
}
resetMockSystem();

async function presentNotification(request) {
  const { tray, channels, handler, isHandlerLate } = mockSystem;
  const notification = { date: Date.now(), request };
  const isInForeground = AppState.currentState !== 'background';
  const behavior = isInForeground
    ? await handler?.handleNotification(notification)
    : { shouldShowList: true, shouldPlaySound: true };
  if (isInForeground && isHandlerLate) {
    return handler.handleError(request.identifier, new Error('Notification handling timed out'));
  }

  const importance =
    channels.get(request.trigger?.channelId)?.importance ?? AndroidImportance.DEFAULT;
  if (behavior?.shouldShowList && importance !== AndroidImportance.NONE) {
    const hasSound =
      behavior.shouldPlaySound &&
      importance >= AndroidImportance.DEFAULT &&
      Boolean(request.content.sound);
    tray.set(request.identifier, { ...notification, hasSound });
  }
  if (isInForeground) handler?.handleSuccess(request.identifier);
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (request.trigger?.type !== 'date') void presentNotification(request);
});
export const setNotificationHandler = jest.fn((handler) => (mockSystem.handler = handler));
export const getPresentedNotificationsAsync = jest.fn(async () => [...mockSystem.tray.values()]);
export const dismissNotificationAsync = jest.fn(async (id) => mockSystem.tray.delete(id));
export const dismissAllNotificationsAsync = jest.fn(async () => mockSystem.tray.clear());

// An existing channel keeps its settings.
export const setNotificationChannelAsync = jest.fn(async (id, channel) =>
  mockSystem.channels.set(id, { id, sound: 'default', ...channel, ...mockSystem.channels.get(id) }),
);
export const getNotificationChannelsAsync = jest.fn(async () => [...mockSystem.channels.values()]);
export const deleteNotificationChannelAsync = jest.fn(async (id) => mockSystem.channels.delete(id));

export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));
export const cancelAllScheduledNotificationsAsync = jest.fn(async () => {});
export const clearLastNotificationResponse = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
