// `npm run data [-- --from DIR] [--out DIR]`: writes the boundaries and the shelter snapshot.
import { parseArgs } from 'node:util';

import { createBoundaryLocator } from '@/domain/places/boundaryLocator';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { createRequestSender } from '@/services/http/httpClient';
import { downloadRegister } from '@/services/shelters/downloadRegister';
import { BOUNDARIES_FILE_NAME, SHELTERS_FILE_NAME } from '@/services/storage/fileService';

import { runScript } from '../runScript';
import { buildBoundaries, downloadBoundaryArchive } from './buildBoundaries';
import { type DataDirectory, openDataDirectory } from './dataFiles';
import { packLocalShelters, readLocalBoundaryArchive } from './localData';

async function downloadShelters(
  locator: MunicipalityLocator,
  output: DataDirectory,
): Promise<ArrayBuffer> {
  const previousRegister = await output.readRegister().catch(() => null);
  const { pack, addressError } = await downloadRegister({
    sendRequest: createRequestSender(fetch),
    locator,
    previousRegister,
  });
  if (addressError) {
    const message = `The street addresses could not be downloaded: ${addressError.message}`;
    // Phones take a bundled snapshot for complete, and would show property names for a week.
    if (!previousRegister) throw new Error(message);
    console.warn(`${message}. The snapshot keeps the previous ones.`);
  }
  return pack;
}

runScript(async () => {
  const { values } = parseArgs({ options: { from: { type: 'string' }, out: { type: 'string' } } });
  const inputDirectory = values.from;
  const output = openDataDirectory(values.out);

  const archive = inputDirectory
    ? readLocalBoundaryArchive(inputDirectory)
    : downloadBoundaryArchive();
  const topology = await buildBoundaries(await archive);
  await output.writeBundledFile(BOUNDARIES_FILE_NAME, JSON.stringify(topology));

  const pack = inputDirectory
    ? packLocalShelters(inputDirectory)
    : downloadShelters(createBoundaryLocator(topology), output);
  await output.writeBundledFile(SHELTERS_FILE_NAME, new Uint8Array(await pack));
});
