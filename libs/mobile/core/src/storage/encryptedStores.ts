import type { KeyValueStore, PlatformServices } from '../platform';

const KEYCHAIN_KEY = 'storage-key';

export type OpenStore = (id: string) => KeyValueStore;

/** Reads the encryption key from the keychain, creating it on the first launch. */
export async function createStoreOpener(services: PlatformServices): Promise<OpenStore> {
  const storedKey = await services.secureStorage.getItem(KEYCHAIN_KEY);
  const encryptionKey = storedKey ?? services.cryptography.createRandomHex(16);
  if (storedKey === null) await services.secureStorage.setItem(KEYCHAIN_KEY, encryptionKey);
  return (id) => services.keyValueStorage.openStore(id, encryptionKey);
}
