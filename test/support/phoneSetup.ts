// Native modules are mocked, so these tests check the app's calls and props, not native behaviour.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const isAndroid = require('react-native').Platform.OS === 'android';
  const browserData = isAndroid ? { clearAsync: jest.fn(async () => {}) } : null;
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireOptionalNativeModule: (name) =>
      name === 'BrowserData' ? browserData : expo.requireOptionalNativeModule(name),
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// `require.context` exists only under Metro.
jest.mock('@/services/storage/bundledAssets', () => ({ findBundledAsset: () => null }));

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: {
      version: '1.2.3',
      android: { package: 'se.varsko.app' },
      extra: { trafficApiKey: 'test-key', hasMapKey: { ios: true, android: true } },
    },
  },
}));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

jest.mock('expo-notifications', () => require('./expoNotificationsMock'));

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    render() {
      return createElement('MapView', this.props);
    }
  }
  MapView.prototype.animateToRegion = jest.fn();
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

// The preset reports version 1000.0.0, which the stack navigator takes for one before 0.82.
const { Platform, ReactNativeVersion } = require('react-native');
Object.assign(Platform.constants.reactNativeVersion, ReactNativeVersion);
