import type { KeyValueStorage } from '@liasse/core';

// IndexedDB, because a 10,000-document cache exceeds the quota of localStorage.
const DATABASE_NAME = 'liasse';
const STORE_NAME = 'values';

function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return getResult(request);
}

function openObjectStore(database: IDBDatabase): IDBObjectStore {
  return database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
}

export async function eraseKeyValueStorage(): Promise<void> {
  await getResult(openObjectStore(await openDatabase()).clear());
}

/** The committed values, which are those that a reload would find. */
export async function readStoredEntries(): Promise<[key: string, value: string][]> {
  return getResult(openObjectStore(await openDatabase()).getAll());
}

/** Loads every value into memory, since the app reads them synchronously. */
export async function loadKeyValueStorage(): Promise<KeyValueStorage> {
  const database = await openDatabase();
  const values = new Map(await readStoredEntries());
  let pendingChanges = new Map<string, string | undefined>();

  function commitChanges(): void {
    const objectStore = openObjectStore(database);
    pendingChanges.forEach((value, key) =>
      value === undefined ? objectStore.delete(key) : objectStore.put([key, value], key),
    );
    pendingChanges = new Map();
    // A reload aborts a transaction that is left to commit automatically.
    objectStore.transaction.commit();
  }

  function writeValue(key: string, value: string | undefined): void {
    if (value === undefined) values.delete(key);
    else values.set(key, value);
    if (pendingChanges.size === 0) queueMicrotask(commitChanges);
    pendingChanges.set(key, value);
  }

  return {
    openStore(id, encryptionKey = '') {
      // Values are not encrypted here, but as in MMKV they are unreadable under another key.
      const prefix = `store/${id}/${encryptionKey}/`;
      const getKeys = (): string[] =>
        [...values.keys()]
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length));
      const remove = (key: string): void => writeValue(prefix + key, undefined);
      return {
        getString: (key) => values.get(prefix + key),
        setString: (key, value) => writeValue(prefix + key, value),
        remove,
        getKeys,
        clear: () => getKeys().forEach(remove),
      };
    },
  };
}
