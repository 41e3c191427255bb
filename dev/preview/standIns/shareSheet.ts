import type { ShareSheet } from '@liasse/core';

import { recordOutput } from '../device/deviceStore';
import { startBrowserDownload } from './startBrowserDownload';

export const shareSheet: ShareSheet = {
  shareText: async (text) => recordOutput({ kind: 'shared_text', text }),
  async shareFiles(files) {
    recordOutput({ kind: 'shared_files', names: files.map((file) => file.name) });
    files.forEach(startBrowserDownload);
  },
};
