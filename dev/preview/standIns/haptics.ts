import type { Haptics } from '@liasse/core';

export const haptics: Haptics = {
  playFeedback: (kind) => console.debug(`Haptic feedback: ${kind}`),
};
