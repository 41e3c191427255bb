import type { Archive } from '@liasse/core';
import { zipSync, type Zippable } from 'fflate';

import { listTemporaryFiles, readBlob, writeTemporaryBlob } from './temporaryFiles';

export const archive: Archive = {
  async zipDirectory(directoryPath, outputPath, onProgress) {
    const files = listTemporaryFiles(directoryPath);
    const entries: Zippable = {};
    for (const [index, [path, file]] of files.entries()) {
      const content = await (await readBlob(file.uri)).arrayBuffer();
      entries[path.slice(directoryPath.length + 1)] = new Uint8Array(content);
      onProgress?.((index + 1) / files.length);
    }
    const zip = new Uint8Array(zipSync(entries, { level: 0 }));
    return writeTemporaryBlob(outputPath, new Blob([zip], { type: 'application/zip' }));
  },
};
