import type { FilePickerService } from '@/services/services';

/** Stands in for the system's pickers with a download and the browser's file chooser. */
export const browserFilePicker: FilePickerService = {
  async saveFile(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return true;
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        resolve(input.files?.[0] ?? null);
        input.remove();
      };
      document.body.appendChild(input).click();
    }),
};
