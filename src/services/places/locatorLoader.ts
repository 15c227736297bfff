import type { BoundaryTopology } from '@/domain/places/boundaries';
import { createBoundaryLocator } from '@/domain/places/boundaryLocator';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { createTownLocator } from '@/domain/places/townLocator';

import { BOUNDARIES_FILE_NAME, type FileService } from '../storage/fileService';

type BundledFiles = Pick<FileService, 'openBundledFile'>;

async function loadLocator(files: BundledFiles): Promise<MunicipalityLocator> {
  const file = await files.openBundledFile(BOUNDARIES_FILE_NAME);
  if (!file) return createTownLocator();
  return createBoundaryLocator(JSON.parse(await file.text()) as BoundaryTopology);
}

/** Loads the locator on first use. A failed load is tried again by the next caller. */
export function createLocatorLoader(files: BundledFiles): () => Promise<MunicipalityLocator> {
  let locator: Promise<MunicipalityLocator> | undefined;
  return () =>
    (locator ??= loadLocator(files).catch((error: unknown) => {
      locator = undefined;
      throw error;
    }));
}
