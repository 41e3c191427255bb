import type { Biometrics, BiometryKind } from '@liasse/core';
import ReactNativeBiometrics, { type BiometryType } from 'react-native-biometrics';

const KIND_BY_BIOMETRY_TYPE = {
  FaceID: 'face_id',
  TouchID: 'touch_id',
  Biometrics: 'generic',
} as const satisfies Record<BiometryType, BiometryKind>;

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics: Biometrics = {
  async getKind() {
    const { available, biometryType } = await sensor.isSensorAvailable();
    return available && biometryType ? KIND_BY_BIOMETRY_TYPE[biometryType] : null;
  },

  async enroll() {
    await sensor.createKeys();
  },

  async unenroll() {
    await sensor.deleteKeys();
  },

  async authenticate({ message, cancelLabel }) {
    try {
      // Unlike simplePrompt, a signature needs the keystore to release the key.
      const { success } = await sensor.createSignature({
        promptMessage: message,
        cancelButtonText: cancelLabel,
        payload: 'unlock',
      });
      return success;
    } catch {
      // The library rejects on a sensor lockout and on an invalidated key; the PIN still works.
      return false;
    }
  },
};
