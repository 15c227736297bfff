import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../../package.json';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'varsko-prebuild-'));
const readGeneratedFile = (relativePath) =>
  readFileSync(path.join(projectDirectory, relativePath), 'utf8');
const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readGeneratedFile('ios/Varsko/Info.plist').replace(/>\s+</g, '><');

// Prebuild writes the native projects from a template; it needs neither platform's SDK.
beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets/fonts', 'assets/images']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync('npx expo prebuild --no-install', { cwd: projectDirectory, env, stdio: 'pipe' });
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

test('iOS asks only for location while in use', () => {
  expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('iOS has no background mode beyond the warning check', () => {
  const [, modes] = /UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(readInfoPlist());
  expect(modes.match(/(?<=<string>)[\w-]+/g).sort()).toEqual(['fetch', 'processing']);
});

test.each([
  ['sv', 'lämnar aldrig telefonen'],
  ['en', 'never leaves your phone'],
])('the location purpose is given in %s', (language, expectedText) => {
  expect(readGeneratedFile(`ios/Varsko/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
    expectedText,
  );
});

test('both platforms open varsko:// links', () => {
  expect(readManifest()).toContain('android:scheme="varsko"');
  expect(readInfoPlist()).toContain('<string>varsko</string>');
});
