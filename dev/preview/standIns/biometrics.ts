import type { Biometrics } from '@liasse/core';

import { getDeviceState, setDeviceState } from '../device/deviceStore';

export const biometrics: Biometrics = {
  getKind: async () => getDeviceState().biometryKind,
  enroll: async () => setDeviceState({ hasBiometricKey: true }),
  unenroll: async () => setDeviceState({ hasBiometricKey: false }),
  async authenticate() {
    const { biometryKind, hasBiometricKey, biometricsOutcome } = getDeviceState();
    return biometryKind !== null && hasBiometricKey && biometricsOutcome === 'success';
  },
};
