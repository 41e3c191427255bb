import type { ShareSheet } from '@liasse/core';
import Share from 'react-native-share';

import { getExportUri } from './fileSystem';
import { getMimeType } from './paths';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFiles(files) {
    const urls = await Promise.all(files.map(getExportUri));
    const mimeTypes = new Set(files.map(({ name }) => getMimeType(name)));
    await Share.open({
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeTypes.size === 1 ? [...mimeTypes][0] : '*/*',
      failOnCancel: false,
    });
  },
};
