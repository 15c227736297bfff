import { File, Paths } from 'expo-file-system';

import { findBundledAsset } from '../storage/bundledAssets';
import type { FileService } from '../storage/fileService';

export const deviceFiles: FileService = {
  async openBundledFile(name) {
    // In a release build this copies the asset out of the app package; it uses no network.
    const asset = await findBundledAsset(name)?.downloadAsync();
    return asset?.localUri ? new File(asset.localUri) : null;
  },
  async openStoredFile(name) {
    const file = new File(Paths.document, name);
    return file.exists ? file : null;
  },
  async writeStoredFile(name, content) {
    const temporaryFile = new File(Paths.document, `${name}.tmp`);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(content);
    await temporaryFile.move(new File(Paths.document, name), { overwrite: true });
  },
  async deleteStoredFile(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },
};
