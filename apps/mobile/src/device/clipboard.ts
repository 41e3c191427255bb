import type { Clipboard } from '@liasse/core';
import NativeClipboard from '@react-native-clipboard/clipboard';

export const clipboard: Clipboard = {
  copyText: (text) => NativeClipboard.setString(text),
};
