import { DAY_MS } from '@/domain/time/durations';
import { BOUNDARIES_FILE_NAME } from '@/services/storage/fileService';

import type { DataDirectory } from '../data/dataFiles';

const MAX_SHELTER_AGE_DAYS = 30;

export async function assertReleaseData(dataDirectory: DataDirectory): Promise<void> {
  const register = await dataDirectory.readRegister();
  if (!register || !(await dataDirectory.openBundledFile(BOUNDARIES_FILE_NAME))) {
    throw new Error('The boundaries or the shelter snapshot are missing. Run `npm run data`.');
  }
  const ageDays = (Date.now() - register.dataTime) / DAY_MS;
  if (ageDays > MAX_SHELTER_AGE_DAYS) {
    throw new Error(
      `The shelter snapshot is ${Math.floor(ageDays)} days old; the limit is ${MAX_SHELTER_AGE_DAYS}. Run \`npm run data\`.`,
    );
  }
}
