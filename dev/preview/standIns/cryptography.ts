import type { Cryptography } from '@liasse/core';

import { decodeHex, encodeHex } from './hex';

export const cryptography: Cryptography = {
  createRandomHex: (byteCount) =>
    encodeHex(crypto.getRandomValues(new Uint8Array(byteCount)).buffer),
  async deriveKey(secret, saltHex, iterations) {
    const secretBytes = new TextEncoder().encode(secret);
    const key = await crypto.subtle.importKey('raw', secretBytes, 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: decodeHex(saltHex), iterations };
    return encodeHex(await crypto.subtle.deriveBits(algorithm, key, 256));
  },
};
