import type { Clipboard } from '@liasse/core';

import { recordOutput } from '../device/deviceStore';

export const clipboard: Clipboard = {
  copyText(text) {
    recordOutput({ kind: 'copied_text', text });
    // Browsers refuse clipboard writes from an unfocused page; the panel still shows the text.
    navigator.clipboard.writeText(text).catch(console.warn);
  },
};
