import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { openRegister, type ShelterRegister } from '@/domain/shelters/register';
import { type ReadableFile, SHELTERS_FILE_NAME } from '@/services/storage/fileService';

export function openDataDirectory(directory = 'assets/data') {
  async function openBundledFile(name: string): Promise<ReadableFile | null> {
    const filePath = path.join(directory, name);
    return existsSync(filePath) ? openAsBlob(filePath) : null;
  }

  return {
    openBundledFile,

    async readRegister(): Promise<ShelterRegister | null> {
      const file = await openBundledFile(SHELTERS_FILE_NAME);
      return file && openRegister(await file.arrayBuffer());
    },

    async writeBundledFile(name: string, content: string | Uint8Array): Promise<void> {
      const filePath = path.join(directory, name);
      await mkdir(directory, { recursive: true });
      await writeFile(`${filePath}.tmp`, content);
      await rename(`${filePath}.tmp`, filePath);
      console.log(`Wrote ${filePath} (${Math.round(content.length / 1000)} kB)`);
    },
  };
}

export type DataDirectory = ReturnType<typeof openDataDirectory>;
