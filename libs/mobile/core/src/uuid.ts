import type { Cryptography } from './platform';

/** Returns a version 4 UUID. */
export function createUuid(cryptography: Cryptography): string {
  return cryptography
    .createRandomHex(15)
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12})$/, '$1-$2-4$3-a$4-$5');
}
