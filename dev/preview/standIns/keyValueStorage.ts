import type { KeyValueStorage } from '@liasse/core';

export const keyValueStorage: KeyValueStorage = {
  openStore(id, encryptionKey = '') {
    // Values are not encrypted here, but as in MMKV they are unreadable under another key.
    const prefix = `store/${id}/${encryptionKey}/`;
    const getKeys = (): string[] =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
    const remove = (key: string): void => localStorage.removeItem(prefix + key);
    return {
      getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
      setString: (key, value) => localStorage.setItem(prefix + key, value),
      remove,
      getKeys,
      clear: () => getKeys().forEach(remove),
    };
  },
};
