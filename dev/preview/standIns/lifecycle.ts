import type { AppLifecycle } from '@liasse/core';

import { getDeviceState, watchDeviceValue } from '../device/deviceStore';

export const lifecycle: AppLifecycle = {
  getStatus: () => getDeviceState().appStatus,
  subscribe: (listener) => watchDeviceValue('appStatus', listener),
};
