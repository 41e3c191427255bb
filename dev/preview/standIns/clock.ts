import type { Clock } from '@liasse/core';

import { getDeviceState } from '../device/deviceStore';

export const clock: Clock = {
  getTime: () => Date.now() + getDeviceState().clockOffsetSeconds * 1000,
};
