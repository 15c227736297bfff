import { readAppConfig } from '@/services/device/appConfig';
import { subscribeToForeground } from '@/services/device/appState';
import type { Services } from '@/services/services';
import { LIGHT_COLORS } from '@/theme/colors';
import { FONT_ASSETS } from '@/theme/textStyles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import type { DevPlatform } from '../platform';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserFiles } from './browserFiles';
import { browserNotifications } from './browserNotifications';
import {
  browserSpeech,
  createBrowserScreenReader,
  keepScreenAwake,
  printInFrame,
} from './browserOutput';
import { BrowserPage } from './BrowserPage';
import { browserPosition } from './browserPosition';
import { consumeLaunchOptions } from './launchOptions';
import { LeafletMapView } from './LeafletMapView';
import { NotificationTray } from './NotificationTray';
import { sharedText, ShareSheet } from './ShareSheet';

// Hides inactive screens, as a phone does.
enableScreens();

// react-native-web ignores `thumbColor` while a switch is on.
document.head.appendChild(document.createElement('style')).textContent =
  `div:has(+ input[role=switch]) { background-color: ${LIGHT_COLORS.switchThumb} !important; }`;

const services: Services = {
  config: readAppConfig(),
  fetch(url, request) {
    // This header would force a CORS preflight; the cache mode does the same job in a browser.
    const { 'Cache-Control': _cacheControl, ...headers } = request.headers ?? {};
    return fetch(url, { ...request, headers, cache: 'no-store' });
  },
  storage: AsyncStorage,
  files: browserFiles,
  filePicker: browserFilePicker,
  position: browserPosition,
  notifications: browserNotifications,
  // A browser runs no background work. The scenario panel can start a check by hand.
  background: { defineTask() {}, async setEnabled() {}, isAllowed: async () => true },
  speech: browserSpeech,
  screenReader: createBrowserScreenReader(),
  MapView: (props) => <LeafletMapView {...props} />,
  BrowserView: BrowserPage,
  DatePicker: BrowserDatePicker,
  getLanguageTag: () => navigator.language,
  // A browser redraws text when a font arrives, so it need not wait.
  loadFonts: async () => void loadAsync(FONT_ASSETS).catch(console.warn),
  subscribeToForeground,
  // The preview stands for a phone on a mobile network.
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    const reportState = () => listener({ isOnline: navigator.onLine, isMetered: true });
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
  keepScreenAwake,
  vibrateDevice: () => Vibration.vibrate(100),
  shareText: async (text) => sharedText.set(text),
  composeTextMessage: async (phoneNumbers, text) =>
    sharedText.set(`Text message to ${phoneNumbers.join(', ')}\n\n${text}`),
  printHtml: printInFrame,
  openUrl: async (url) => void open(url, '_blank', 'noopener'),
  clearBrowserData: async () => {},
  openSystemSettings: async () => sharedText.set('On a phone, the system settings open here.'),
  applySystemTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};

function PhoneColumn({ children }: { children: ReactNode }) {
  return (
    <View style={styles.desktop}>
      <View role="main" style={styles.column}>
        <NotificationTray />
        {children}
        <ShareSheet />
      </View>
    </View>
  );
}

export const platform: DevPlatform = {
  services,
  launchOptions: consumeLaunchOptions(),
  Frame: PhoneColumn,
  reloadApp: () => location.reload(),
  applyLanguage(language) {
    document.documentElement.lang = language;
  },
};

const styles = StyleSheet.create({
  desktop: { flex: 1, alignItems: 'center', backgroundColor: '#5C6670' },
  column: { flex: 1, width: '100%', maxWidth: 440 },
});
