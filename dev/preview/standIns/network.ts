import type { NetworkState } from '@liasse/core';

import { getDeviceState, watchDeviceValue } from '../device/deviceStore';

export const network: NetworkState = {
  isOnline: () => getDeviceState().isOnline,
  subscribe: (listener) => watchDeviceValue('isOnline', listener),
};
