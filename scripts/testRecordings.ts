// `npm run test:recordings`: the readers on real recorded responses, and geography on real data.
import { existsSync } from 'node:fs';

import { RECORDED_DATA_DIRECTORY, REFERENCE_DIRECTORY } from './recordingPaths';
import { runCommand } from './runCommand';
import { runScript } from './runScript';

runScript(async () => {
  if (!existsSync(`${REFERENCE_DIRECTORY}/sources/samples`)) {
    console.log(`Skipped: ${REFERENCE_DIRECTORY}/sources/samples does not exist.`);
    return;
  }
  runCommand(`npm run data -- --from ${REFERENCE_DIRECTORY}/data --out ${RECORDED_DATA_DIRECTORY}`);
  runCommand('npx jest --selectProjects recordings');
  runCommand('npm run build:preview');
  runCommand('npx playwright test --project recordings');
});
