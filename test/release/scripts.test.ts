import fc from 'fast-check';

import { createTownLocator } from '@/domain/places/townLocator';
import { DAY_MS } from '@/domain/time/durations';
import { createRequestSender } from '@/services/http/httpClient';

import { buildScenarioData } from '../../dev/scenarios/scenarios';
import { createSourceServer, SERVER_ERROR } from '../../dev/sources/sourceServer';
import { assertAndroidSigning } from '../../scripts/release/buildEnvironment';
import { getBuildNumber } from '../../scripts/release/buildNumber';
import { assertReleaseData } from '../../scripts/release/releaseData';
import { checkSources } from '../../scripts/release/sourceReports';

describe('the data check before a build', () => {
  const createDataDirectory = ({ ageDays, hasBoundaries = true }) => ({
    readRegister: async () =>
      ageDays === undefined ? null : { dataTime: Date.now() - ageDays * DAY_MS },
    openBundledFile: async () => (hasBoundaries ? {} : null),
  });

  test('accepts both files with recent shelters', async () => {
    await expect(assertReleaseData(createDataDirectory({ ageDays: 29 }))).resolves.toBeUndefined();
  });

  test.each([
    [{}, 'missing'],
    [{ ageDays: 1, hasBoundaries: false }, 'missing'],
    [{ ageDays: 31 }, '31 days old'],
  ])('refuses %j', async (options, expectedMessage) => {
    await expect(assertReleaseData(createDataDirectory(options))).rejects.toThrow(expectedMessage);
  });
});

test('the source check reports every service, and continues after a failure', async () => {
  const server = createSourceServer(buildScenarioData('vma', Date.now()));
  server.setFault('news', SERVER_ERROR);
  const dependencies = {
    sendRequest: createRequestSender(server.fetch),
    getRoadShapeScope: () => 'all',
    getLocator: async () => createTownLocator(),
    trafficApiKey: 'key',
    appVersion: '1',
  };
  const summaries = {};
  for await (const { name, lines, error } of checkSources(dependencies))
    summaries[name] = error?.code ?? lines[0];

  expect(summaries).toEqual({
    vma: '1 events, 0 without a municipality',
    weather: '2 events, 1 without a municipality',
    news: 'http',
    traffic: '3 events, 0 without a municipality',
    roadCondition: '1 events, 0 without a municipality',
    police: '6 events, 0 without a municipality',
    shelters: '64000 shelters, 640 restricted',
  });
});

describe('the build number', () => {
  test('property: rises with the version', () => {
    const part = fc.oneof(fc.nat(2), fc.nat(999));
    const versions = fc.tuple(part, part, part).map((parts) => parts.join('.'));
    fc.assert(
      fc.property(versions, versions, (a, b) => {
        expect(Math.sign(getBuildNumber(a) - getBuildNumber(b))).toBe(
          a.localeCompare(b, 'en', { numeric: true }),
        );
      }),
    );
  });

  test.each(['1.1', '1.1.0-beta.1', '1.0.1000'])('is refused for version %s', (version) => {
    expect(() => getBuildNumber(version)).toThrow(`version=${version}`);
  });
});

test.each([
  ['android/app/debug.keystore', 'upload'],
  ['renamed.jks', 'AndroidDebugKey'],
])('signing with keystore %s and alias %s is refused', (keystorePath, alias) => {
  const environment = {
    ANDROID_KEYSTORE_PATH: keystorePath,
    ANDROID_KEYSTORE_PASSWORD: 'android',
    ANDROID_KEY_ALIAS: alias,
    ANDROID_KEY_PASSWORD: 'android',
  };
  expect(() => assertAndroidSigning(environment)).toThrow('debug key');
});
