import type { ShareSheet } from '@liasse/core';

import { recordOutput } from '../device/deviceStore';

export const shareSheet: ShareSheet = {
  shareText: async (text) => recordOutput({ kind: 'shared_text', text }),
};
