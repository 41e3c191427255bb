import type { Archive } from '@liasse/core';
import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';

import { describeFile, getTemporaryPath, prepareDestination } from './fileSystem';

export const archive: Archive = {
  async zipDirectory(directoryPath, outputPath, onProgress) {
    const zipPath = getTemporaryPath(outputPath);
    // On Android, zip appends to an existing archive.
    await prepareDestination(zipPath);
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      // PDFs and photos are already compressed.
      await zip(getTemporaryPath(directoryPath), zipPath, BEST_SPEED);
    } finally {
      subscription.remove();
    }
    return describeFile(zipPath);
  },
};
