import type { FilePicker, PickedFile } from '@liasse/core';

import { startBrowserDownload } from './startBrowserDownload';
import { writeTemporaryBlob } from './temporaryFiles';

function copyPickedFile(file: File): PickedFile {
  const path = `picked/${crypto.randomUUID()}/${file.name}`;
  return { status: 'copied', file: writeTemporaryBlob(path, file) };
}

export const filePicker: FilePicker = {
  pickFiles: ({ allowsMultiple }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = allowsMultiple;
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], copyPickedFile));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
  async saveFiles(files) {
    files.forEach(startBrowserDownload);
    return 'saved';
  },
};
