import { cryptography } from './cryptography';

// The library implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual<object>('node:crypto'),
  ...jest.requireActual<object>('node:buffer'),
}));

test('creates two hex digits per random byte', () => {
  expect(cryptography.createRandomHex(16)).toMatch(/^[\da-f]{32}$/);
});

test('derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914', async () => {
  expect(await cryptography.deriveKey('passwd', '73616c74', 1)).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});
