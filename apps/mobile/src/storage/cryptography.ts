import type { Cryptography } from '@liasse/core';
import QuickCrypto from 'react-native-quick-crypto';

const DERIVED_KEY_BYTES = 32;

export const cryptography: Cryptography = {
  createRandomHex: (byteCount) => QuickCrypto.randomBytes(byteCount).toString('hex'),

  deriveKey: (secret, saltHex, iterationCount) =>
    new Promise((resolve, reject) => {
      const salt = QuickCrypto.Buffer.from(saltHex, 'hex');
      QuickCrypto.pbkdf2(secret, salt, iterationCount, DERIVED_KEY_BYTES, 'sha256', (error, key) =>
        key ? resolve(key.toString('hex')) : reject(error),
      );
    }),
};
