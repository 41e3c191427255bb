import type { KeyValueStorage } from '@liasse/core';
import { createMMKV } from 'react-native-mmkv';

export const keyValueStorage: KeyValueStorage = {
  openStore(id, encryptionKey) {
    const store = createMMKV(
      encryptionKey === undefined ? { id } : { id, encryptionKey, encryptionType: 'AES-256' },
    );
    return {
      getString: (key) => store.getString(key),
      setString: (key, value) => store.set(key, value),
      remove: (key) => void store.remove(key),
      getKeys: () => store.getAllKeys(),
      clear: () => store.clearAll(),
    };
  },
};
