// `npm run check:sources`: calls the real services and prints what the readers make of them.
import { existsSync } from 'node:fs';

import { createRequestSender } from '@/services/http/httpClient';
import { createLocatorLoader } from '@/services/places/locatorLoader';

import { version } from '../../package.json';
import { openDataDirectory } from '../data/dataFiles';
import { runScript } from '../runScript';
import { checkSources } from './sourceReports';

runScript(async () => {
  if (existsSync('.env')) process.loadEnvFile();
  const reports = checkSources({
    sendRequest: createRequestSender(fetch),
    getRoadShapeScope: () => 'all',
    getLocator: createLocatorLoader(openDataDirectory()),
    trafficApiKey: process.env.TRAFIKVERKET_API_KEY?.trim() || null,
    appVersion: version,
  });

  for await (const { name, lines, error } of reports) {
    console.log(`${name}: ${error ? `${error.code} ${JSON.stringify(error.message)}` : 'ok'}`);
    for (const line of lines) console.log(`  ${line}`);
    if (error && error.code !== 'notConfigured') process.exitCode = 1;
  }
});
