import { openRegister, type ShelterRegister } from '@/domain/shelters/register';

import { createErrorLogger, logError } from '../diagnostics/errorLog';
import { type FileService, type ReadableFile, SHELTERS_FILE_NAME } from '../storage/fileService';

const ADDRESS_STATUS_FILE_NAME = 'shelter-address-status.txt';

/**
 * When the address layer fails, a register has the `previous` register's addresses, or they are
 * `missing` and it has property names.
 */
const ADDRESS_STATUSES = ['current', 'previous', 'missing'] as const;
export type AddressStatus = (typeof ADDRESS_STATUSES)[number];

async function readRegister(
  whenOpened: Promise<ReadableFile | null>,
): Promise<ShelterRegister | null> {
  try {
    const file = await whenOpened;
    return file && openRegister(await file.arrayBuffer());
  } catch (error) {
    // The other copy, or the next download, replaces a damaged file.
    logError('Read shelter register', error);
    return null;
  }
}

async function readAddressStatus(files: FileService): Promise<AddressStatus> {
  const text = await files
    .openStoredFile(ADDRESS_STATUS_FILE_NAME)
    .then((file) => file?.text())
    .catch(createErrorLogger('Read shelter address status'));
  return ADDRESS_STATUSES.find((status) => status === text) ?? 'current';
}

/** An app update can bundle newer data than the phone has downloaded. Never rejects. */
export async function readNewestRegister(
  files: FileService,
): Promise<{ register: ShelterRegister | null; addressStatus: AddressStatus }> {
  const [stored, bundled] = await Promise.all([
    readRegister(files.openStoredFile(SHELTERS_FILE_NAME)),
    readRegister(files.openBundledFile(SHELTERS_FILE_NAME)),
  ]);
  return stored && (!bundled || stored.dataTime > bundled.dataTime)
    ? { register: stored, addressStatus: await readAddressStatus(files) }
    : { register: bundled, addressStatus: 'current' };
}

export async function writeRegister(
  files: FileService,
  pack: ArrayBuffer,
  addressStatus: AddressStatus,
): Promise<void> {
  await files.writeStoredFile(SHELTERS_FILE_NAME, new Uint8Array(pack));
  await files.writeStoredFile(ADDRESS_STATUS_FILE_NAME, addressStatus);
}

export async function deleteRegister(files: FileService): Promise<void> {
  await files.deleteStoredFile(SHELTERS_FILE_NAME);
  await files.deleteStoredFile(ADDRESS_STATUS_FILE_NAME);
}
