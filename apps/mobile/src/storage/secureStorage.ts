import type { SecureStorage } from '@liasse/core';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { InstallationStore } from './installationStore';

const KEYCHAIN_CLEARED_KEY = 'isKeychainCleared';

/** The iOS keychain survives an uninstall and `installationStore` does not. */
async function clearPreviousInstallation(installationStore: InstallationStore): Promise<void> {
  if (installationStore.getString(KEYCHAIN_CLEARED_KEY) !== undefined) return;
  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({ service });
  }
  installationStore.setString(KEYCHAIN_CLEARED_KEY, 'true');
}

export function createSecureStorage(installationStore: InstallationStore): SecureStorage {
  let initialization: Promise<void> | undefined;

  function initializeKeychain(): Promise<void> {
    initialization ??= clearPreviousInstallation(installationStore).catch((error: unknown) => {
      initialization = undefined;
      throw error;
    });
    return initialization;
  }

  return {
    async getItem(key) {
      await initializeKeychain();
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      await initializeKeychain();
      const result = await setGenericPassword(key, value, {
        service: key,
        // A token refresh can complete just after the screen locks, and must still be stored.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store key "${key}"`);
    },

    async removeItem(key) {
      await initializeKeychain();
      await resetGenericPassword({ service: key });
    },
  };
}
