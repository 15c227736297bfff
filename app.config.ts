// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { getBuildNumber } from './scripts/release/buildNumber';
import { PRIVACY_MANIFEST } from './scripts/release/privacyManifest';

const APP_ID = 'se.varsko.app';
const BRAND_COLOR = '#1B4F8A';

const LOCATION_PURPOSE = {
  en: 'Varsko uses your location to show warnings and shelters near you. It never leaves your phone.',
  sv: 'Varsko använder din plats för att visa varningar och skyddsrum nära dig. Den lämnar aldrig telefonen.',
};

// Never shown. expo-location links CoreMotion, so App Store Connect refuses a build without it.
const MOTION_PURPOSE = {
  en: 'Varsko does not read motion data. Its location library can, but the app never asks it to.',
  sv: 'Varsko läser inte rörelsedata. Appens platsbibliotek kan göra det, men appen ber aldrig om det.',
};

const createLocale = (language: 'en' | 'sv') => ({
  ios: {
    NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE[language],
    NSMotionUsageDescription: MOTION_PURPOSE[language],
  },
});

const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim() || undefined;
const hasCriticalAlerts = process.env.IOS_CRITICAL_ALERTS?.trim().toLowerCase() === 'true';
const iosMapKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim() || undefined;

/** `repositoryRoot` is relative to the Expo project root, which differs for the dev entry. */
export function createAppConfig(repositoryRoot: string): ExpoConfig {
  const assetDirectory = `${repositoryRoot}/assets`;
  const getImagePath = (name: string) => `${assetDirectory}/images/${name}.png`;
  const fonts = ['GoogleSans-Regular', 'GoogleSans-Medium', 'GoogleSans-Bold', 'Ionicons'].map(
    (name) => `${assetDirectory}/fonts/${name}.ttf`,
  );

  return {
    name: 'Varsko',
    slug: 'varsko',
    scheme: 'varsko',
    version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon'),
    locales: { en: createLocale('en'), sv: createLocale('sv') },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(getBuildNumber(version)),
      appleTeamId: process.env.APPLE_TEAM_ID?.trim() || undefined,
      privacyManifests: PRIVACY_MANIFEST,
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
      config: { usesNonExemptEncryption: false },
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
        ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
      },
    },
    android: {
      package: APP_ID,
      versionCode: getBuildNumber(version),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon'),
        monochromeImage: getImagePath('adaptive-icon'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'ACCESS_WIFI_STATE',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      ['expo-font', { fonts }],
      ['expo-localization', { supportedLocales: ['en', 'sv'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: MOTION_PURPOSE.en,
        },
      ],
      [
        'expo-notifications',
        {
          icon: getImagePath('notification-icon'),
          color: BRAND_COLOR,
          sounds: [`${assetDirectory}/sounds/vma_alarm.wav`],
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash-icon'),
          imageWidth: 144,
          backgroundColor: '#F5F8FC',
          dark: { backgroundColor: '#0D1B2A' },
        },
      ],
      'expo-background-task',
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: androidMapKey,
          iosGoogleMapsApiKey: iosMapKey,
        },
      ],
      `${repositoryRoot}/scripts/release/withReleaseBuild.ts`,
    ],
    extra: {
      trafficApiKey: process.env.TRAFIKVERKET_API_KEY ?? '',
      hasCriticalAlerts,
      hasMapKey: { android: Boolean(androidMapKey), ios: Boolean(iosMapKey) },
    },
  };
}

export default createAppConfig('.');
