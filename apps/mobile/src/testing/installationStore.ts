import type { KeyValueStore } from '@liasse/core';
import { createFakeDevice } from '@liasse/core/testing';

export function createInstallationStore(): KeyValueStore {
  return createFakeDevice().services.keyValueStorage.openStore('installation');
}
