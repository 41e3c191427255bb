import { useSyncExternalStore } from 'react';

import { getDeviceState, subscribeToDeviceState } from '../device/deviceStore';
import type { DeviceState } from '../device/types';

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(subscribeToDeviceState, getDeviceState);
}
