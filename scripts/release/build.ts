// `npm run build` exports the release. `npm run build:check` does so without requiring its data.
import { parseArgs } from 'node:util';

import { openDataDirectory } from '../data/dataFiles';
import { runScript } from '../runScript';
import { exportApp } from './exportApp';
import { assertReleaseData } from './releaseData';

runScript(async () => {
  const isCheck = parseArgs({ options: { check: { type: 'boolean' } } }).values.check;
  if (!isCheck) await assertReleaseData(openDataDirectory());
  exportApp(['ios', 'android'], isCheck ? 'dist/check' : 'dist/release');
  console.log('Neither export contains development code.');
});
