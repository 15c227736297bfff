import { findBundledAsset } from '@/services/storage/bundledAssets';
import type { FileService } from '@/services/storage/fileService';

const openCache = () => caches.open('varsko-files');

/** Stands in for the phone's file system with the browser's Cache Storage. */
export const browserFiles: FileService = {
  async openBundledFile(name) {
    const asset = findBundledAsset(name);
    return asset && fetch(asset.uri);
  },
  openStoredFile: async (name) => (await (await openCache()).match(`/${name}`)) ?? null,
  writeStoredFile: async (name, content) =>
    (await openCache()).put(`/${name}`, new Response(content)),
  async deleteStoredFile(name) {
    await (await openCache()).delete(`/${name}`);
  },
};
