import { createMMKV } from 'react-native-mmkv';

import { keyValueStorage } from './keyValueStorage';

// Under Jest, createMMKV returns the library's own in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('selects AES-256 for a store with a key', () => {
  const encryptionKey = 'k'.repeat(32);

  keyValueStorage.openStore('account', encryptionKey);

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'account',
    encryptionKey,
    encryptionType: 'AES-256',
  });
});

test('reads a stored value', () => {
  const store = keyValueStorage.openStore('read');

  store.setString('theme', 'dark');

  expect(store.getString('theme')).toBe('dark');
});

test('removes one key', () => {
  const store = keyValueStorage.openStore('remove');
  store.setString('theme', 'dark');
  store.setString('language', 'fr');

  store.remove('theme');

  expect(store.getKeys()).toEqual(['language']);
});

test('clears every key', () => {
  const store = keyValueStorage.openStore('clear');
  store.setString('theme', 'dark');

  store.clear();

  expect(store.getKeys()).toEqual([]);
});
