import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { findBundledAsset } from '../storage/bundledAssets';
import type { FileService } from '../storage/fileService';

const getTemporaryName = (name: string) => `${name}.tmp`;

/** Release 1.0.0 stored files in the documents directory on iOS too. */
function migrateFromDocuments(destination: File): void {
  const partialFile = new File(Paths.document, getTemporaryName(destination.name));
  if (partialFile.exists) partialFile.delete();
  const file = new File(Paths.document, destination.name);
  if (file.exists) file.moveSync(destination, { overwrite: true });
}

/**
 * iCloud backs up the documents directory but not the cache directory. Android's backup is off,
 * so its files can stay where the system never deletes them.
 */
function resolveStoredFile(name: string): File {
  if (Platform.OS !== 'ios') return new File(Paths.document, name);
  const file = new File(Paths.cache, name);
  migrateFromDocuments(file);
  return file;
}

export const deviceFiles: FileService = {
  async openBundledFile(name) {
    // In a release build this copies the asset out of the app package; it uses no network.
    const asset = await findBundledAsset(name)?.downloadAsync();
    return asset?.localUri ? new File(asset.localUri) : null;
  },
  async openStoredFile(name) {
    const file = resolveStoredFile(name);
    return file.exists ? file : null;
  },
  async writeStoredFile(name, content) {
    const file = resolveStoredFile(name);
    const temporaryFile = new File(file.parentDirectory, getTemporaryName(name));
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(content);
    await temporaryFile.move(file, { overwrite: true });
  },
  async deleteStoredFile(name) {
    const file = resolveStoredFile(name);
    if (file.exists) file.delete();
  },
};
