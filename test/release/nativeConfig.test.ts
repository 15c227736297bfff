import { execSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY_MS } from '@/domain/time/durations';
import { packShelters } from '@/services/shelters/packShelters';
import { BOUNDARIES_FILE_NAME, SHELTERS_FILE_NAME } from '@/services/storage/fileService';

import { dependencies, version } from '../../package.json';
import { getBuildNumber } from '../../scripts/release/buildNumber';

// Jest compiles TypeScript itself.
jest.mock('tsx/cjs', () => ({}));

const PROJECT_PATHS = [
  'package.json',
  'app.config.ts',
  'tsconfig.json',
  'assets/fonts',
  'assets/images',
  'assets/sounds',
  'modules',
  'scripts',
  'src',
];
const BUILD_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
  IOS_CRITICAL_ALERTS: 'true',
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_KEYSTORE_PATH: 'upload.jks',
  ANDROID_KEYSTORE_PASSWORD: 'store-secret',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-secret',
};
const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'varsko-prebuild-'));
const processOptions = {
  cwd: projectDirectory,
  env: BUILD_ENVIRONMENT,
  encoding: 'utf8',
  stdio: 'pipe',
};
const resolvePath = (...segments) => path.join(projectDirectory, ...segments);
const readGeneratedFile = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');
const readPlist = (relativePath) => readGeneratedFile(relativePath).replace(/>\s+</g, '><');
const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');
const readGradleScript = () => readGeneratedFile('android/app/build.gradle');
const readInfoPlist = () => readPlist('ios/Varsko/Info.plist');
const readXcodeProject = () => readGeneratedFile('ios/Varsko.xcodeproj/project.pbxproj');

// Prebuild writes the native projects from a template; it needs neither platform's SDK.
beforeAll(() => {
  for (const name of PROJECT_PATHS) cpSync(name, resolvePath(name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', processOptions);
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function listPermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g)].map(
    ([element, name]) => ({
      name,
      isRemoved: element.includes('tools:node="remove"'),
    }),
  );
}

test('Android gets only the permissions that the app uses', () => {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((filePath) => readFileSync(filePath, 'utf8'));
  const permissions = [readManifest(), ...libraryManifests].flatMap(listPermissions);
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const grantedNames = new Set(
    permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name)),
  );

  expect([...grantedNames].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('cloud backup is off on both platforms', () => {
  expect(readManifest()).toContain('android:allowBackup="false"');
  expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
});

test('iOS has purposes only for location while in use, and for the linked CoreMotion', () => {
  expect(
    readInfoPlist()
      .match(/NS\w+UsageDescription/g)
      .sort(),
  ).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
});

test('iOS has no background mode beyond the warning check', () => {
  const [, modes] = /UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(readInfoPlist());
  expect(modes.match(/(?<=<string>)[\w-]+/g).sort()).toEqual(['fetch', 'processing']);
});

test.each([
  ['sv', 'lämnar aldrig telefonen'],
  ['en', 'never leaves your phone'],
  ['sv', 'läser inte rörelsedata'],
  ['en', 'does not read motion data'],
])('the purposes in %s include "%s"', (language, expectedText) => {
  expect(readGeneratedFile(`ios/Varsko/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
    expectedText,
  );
});

test('both platforms open varsko:// links', () => {
  expect(readManifest()).toContain('android:scheme="varsko"');
  expect(readInfoPlist()).toContain('<string>varsko</string>');
});

test('both platforms take their build number from the version', () => {
  const buildNumber = getBuildNumber(version);
  expect(readGradleScript()).toContain(`versionCode ${buildNumber}\n`);
  expect(readInfoPlist()).toContain(`<key>CFBundleVersion</key><string>${buildNumber}</string>`);
});

describe('signing', () => {
  test('only the Android debug build uses the debug key', () => {
    const assignments = readGradleScript().matchAll(/(\w+) \{[^{}]*signingConfigs\.(\w+)/g);
    expect([...assignments].map(([, buildType, config]) => [buildType, config])).toEqual([
      ['debug', 'debug'],
      ['release', 'release'],
    ]);
  });

  test('Gradle reads the passwords from the environment and does not store them', () => {
    expect(readGradleScript()).toContain(
      "storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')",
    );
    expect(readGradleScript()).not.toMatch(/store-secret|key-secret/);
  });

  test('Xcode signs as the team in the environment', () => {
    expect(readXcodeProject()).toMatch(/DEVELOPMENT_TEAM = "?TEAM123456/);
  });
});

describe('the check in a native build', () => {
  function runXcodePhase(variables) {
    const [, script] = /shellScript = (".*checkNativeBuild.*");/.exec(readXcodeProject());
    const env = {
      ...BUILD_ENVIRONMENT,
      PROJECT_DIR: resolvePath('ios'),
      CONFIGURATION: 'Release',
      XCODE_VERSION_ACTUAL: '2640',
      ...variables,
    };
    return spawnSync('sh', ['-c', JSON.parse(script)], { ...processOptions, env });
  }

  function runGradleCommand(variables) {
    const [command, ...args] = JSON.parse(/commandLine\((.*)\)/.exec(readGradleScript())[1]);
    return spawnSync(command, args, {
      ...processOptions,
      env: { ...BUILD_ENVIRONMENT, ...variables },
    });
  }

  async function writeBundledData(ageDays) {
    const pack = await packShelters([], Date.now() - ageDays * DAY_MS);
    mkdirSync(resolvePath('assets/data'), { recursive: true });
    writeFileSync(resolvePath('assets/data', BOUNDARIES_FILE_NAME), '{}');
    writeFileSync(resolvePath('assets/data', SHELTERS_FILE_NAME), new Uint8Array(pack));
  }

  const matchFailure = (text) => ({ status: 1, stderr: expect.stringContaining(text) });

  describe.each([
    ['Xcode', runXcodePhase],
    ['Gradle', runGradleCommand],
  ])('run as %s runs it', (_name, runCheck) => {
    test('passes with fresh data', async () => {
      await writeBundledData(1);
      expect(runCheck()).toMatchObject({ status: 0 });
    });

    test('fails with stale data', async () => {
      await writeBundledData(31);
      expect(runCheck()).toMatchObject(matchFailure('31 days old'));
    });
  });

  test('precedes every Android release build', () => {
    expect(readGradleScript()).toMatch(/'preReleaseBuild' .*\s+dependsOn checkReleaseInputs/);
  });

  test('fails on Android without a signing variable', () => {
    expect(runGradleCommand({ ANDROID_KEY_ALIAS: '' })).toMatchObject(
      matchFailure('needs ANDROID_KEY_ALIAS'),
    );
  });

  test('fails with Xcode 27', () => {
    expect(runXcodePhase({ XCODE_VERSION_ACTUAL: '2700' })).toMatchObject(
      matchFailure('Use Xcode 26'),
    );
  });

  test('is skipped in an iOS debug build', async () => {
    await writeBundledData(31);
    expect(runXcodePhase({ CONFIGURATION: 'Debug' })).toMatchObject({ status: 0 });
  });
});

describe('the iOS privacy manifest', () => {
  const MANIFEST_PATH = 'ios/Varsko/PrivacyInfo.xcprivacy';
  const listCategories = (relativePath) =>
    readPlist(relativePath).match(/NSPrivacyAccessedAPICategory\w+/g) ?? [];

  test('is a resource of the app', () => {
    expect(readXcodeProject()).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  test('declares no tracking', () => {
    expect(readPlist(MANIFEST_PATH)).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('gives a reason for every API category that a library declares', () => {
    const libraryCategories = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/ios/PrivacyInfo.xcprivacy`)
      .filter(existsSync)
      .flatMap(listCategories);
    expect(new Set(listCategories(MANIFEST_PATH))).toEqual(new Set(libraryCategories));
  });
});

describe('the VMA sound', () => {
  test.each(['android/app/src/main/res/raw', 'ios/Varsko'])('is copied to %s', (directory) => {
    const copy = readFileSync(resolvePath(directory, 'vma_alarm.wav'));
    expect(copy.equals(readFileSync('assets/sounds/vma_alarm.wav'))).toBe(true);
  });

  test('is a resource of the iOS app', () => {
    expect(readXcodeProject()).toContain('vma_alarm.wav in Resources');
  });
});

describe('the critical alerts entitlement', () => {
  afterEach(() => jest.restoreAllMocks());

  test('is added by IOS_CRITICAL_ALERTS=true', () => {
    expect(readPlist('ios/Varsko/Varsko.entitlements')).toContain(
      `<key>${CRITICAL_ALERTS_ENTITLEMENT}</key><true/>`,
    );
  });

  test('is absent by default', () => {
    jest.replaceProperty(process, 'env', { ...process.env, IOS_CRITICAL_ALERTS: '' });
    expect(Object.keys(require('../../app.config').default.ios.entitlements)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });
});

describe('react-native-maps', () => {
  // `expo install --fix` would restore 1.27.2, which loses markers on Android and crashes on iOS.
  test('is 1.29.11 or later', () => {
    const installedVersion = require('react-native-maps/package.json').version;
    expect(getBuildNumber(installedVersion)).toBeGreaterThanOrEqual(getBuildNumber('1.29.11'));
  });

  test('gets its key on Android', () => {
    expect(readManifest()).toMatch(/geo\.API_KEY" android:value="android-map-key"/);
  });

  test("gets its key and Google's SDK on iOS", () => {
    expect(readGeneratedFile('ios/Varsko/AppDelegate.swift')).toContain(
      'GMSServices.provideAPIKey("ios-map-key")',
    );
    expect(readGeneratedFile('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
  });
});

test('Android links the module that clears browser data', () => {
  expect(
    execSync('npx expo-modules-autolinking resolve --platform android --json', processOptions),
  ).toContain('se.varsko.browserdata.BrowserDataModule');
});
