import type { ShareSheet } from '@liasse/core';
import Share from 'react-native-share';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
