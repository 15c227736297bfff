import { Directory, File } from 'expo-file-system';

import type { FilePickerService } from '../services';

/** The directory picker rejects with these when the user closes it: on Android, on iOS. */
const CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export const deviceFilePicker: FilePickerService = {
  async saveFile(name, text) {
    const directory = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
      if (!CANCELLED_CODES.includes(error.code ?? '')) throw error;
    });
    directory?.createFile(name, 'application/json').write(text);
    return directory !== undefined;
  },
  // Any type is offered, since mail and chat apps often drop a file's own.
  pickFile: async () => (await File.pickFileAsync({ mimeTypes: '*/*' })).result,
};
