import { createTownLocator } from '@/domain/places/townLocator';
import { DAY_MS } from '@/domain/time/durations';
import { createRequestSender } from '@/services/http/httpClient';

import { buildScenarioData } from '../../../dev/scenarios/scenarios';
import { createSourceServer, SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { assertReleaseData } from '../../../scripts/release/releaseData';
import { checkSources } from '../../../scripts/release/sourceReports';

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
