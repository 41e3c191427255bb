import type { Haptics } from '@liasse/core';
import { trigger } from 'react-native-haptic-feedback';

const EFFECT_BY_KIND = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const satisfies Record<Parameters<Haptics['playFeedback']>[0], string>;

export const haptics: Haptics = {
  playFeedback: (kind) => trigger(EFFECT_BY_KIND[kind]),
};
