import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { loadAsync } from 'expo-font';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import { sendSMSAsync } from 'expo-sms';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createElement } from 'react';
import { AccessibilityInfo, Appearance, Share, Vibration } from 'react-native';

import { FONT_ASSETS } from '@/theme/textStyles';

import type { Services } from '../services';
import { hasMapKey, readAppConfig } from './appConfig';
import { subscribeToForeground } from './appState';
import { deviceBackground } from './deviceBackground';
import { clearBrowserData } from './deviceBrowserData';
import { DeviceBrowserView } from './DeviceBrowserView';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFiles } from './deviceFiles';
import { keepScreenAwake } from './deviceKeepAwake';
import { DeviceMapView } from './DeviceMapView';
import { devicePosition } from './devicePosition';
import { deviceSpeech } from './deviceSpeech';
import { deviceNotifications } from './notifications/deviceNotifications';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';
/** Applies to Android. On iOS the length is fixed. */
const VIBRATION_MS = 100;

export function createDeviceServices(): Services {
  return {
    config: readAppConfig(),
    // Cookies would let a source recognise the phone between requests.
    fetch: (url, request) => fetch(url, { ...request, credentials: 'omit' }),
    storage: AsyncStorage,
    files: deviceFiles,
    filePicker: deviceFilePicker,
    position: devicePosition,
    notifications: deviceNotifications,
    background: deviceBackground,
    speech: deviceSpeech,
    screenReader: {
      announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
      focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    },
    // Wrapped, so that each view's native library is evaluated when it is first drawn.
    MapView: hasMapKey() ? (props) => createElement(DeviceMapView, props) : null,
    BrowserView: (props) => createElement(DeviceBrowserView, props),
    DatePicker: (props) => createElement(DeviceDatePicker, props),
    getLanguageTag: () => getLocales()[0].languageTag,
    // Immediate in a native build, which embeds the fonts. Expo Go loads them here.
    loadFonts: () => loadAsync(FONT_ASSETS),
    subscribeToConnectivity(listener) {
      // The reachability check calls a third party; the app's own requests tell the same thing.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return NetInfo.addEventListener(({ isConnected, details }) =>
        listener({
          isOnline: isConnected !== false,
          isMetered: details?.isConnectionExpensive ?? true,
        }),
      );
    },
    keepScreenAwake: () => keepScreenAwake(),
    // Not haptics, which iOS turns off in Low Power Mode.
    vibrateDevice: () => Vibration.vibrate(VIBRATION_MS),
    subscribeToForeground,
    async shareText(message) {
      await Share.share({ message });
    },
    async composeTextMessage(phoneNumbers, text) {
      await sendSMSAsync(phoneNumbers, text);
    },
    printHtml: (html) =>
      printAsync({ html }).catch((error: { code?: string }) => {
        if (error.code !== PRINT_CANCELLED_CODE) throw error;
      }),
    async openUrl(url) {
      await openURL(url);
    },
    clearBrowserData: () => clearBrowserData(),
    openSystemSettings: () => openSettings(),
    applySystemTheme(theme, backgroundColor) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
