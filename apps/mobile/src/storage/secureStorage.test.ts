import * as Keychain from 'react-native-keychain';

import { createInstallationStore } from '../testing/installationStore';
import { createSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const storage = Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH;

beforeEach(() => {
  const passwords = new Map<string, string>();
  keychain.getAllGenericPasswordServices.mockImplementation(async () => [...passwords.keys()]);
  keychain.resetGenericPassword.mockImplementation(async (options) =>
    passwords.delete(options!.service!),
  );
  keychain.setGenericPassword.mockImplementation(async (_username, password, options) => {
    passwords.set(options!.service!, password);
    return { service: options!.service!, storage };
  });
  keychain.getGenericPassword.mockImplementation(async (options) => {
    const service = options!.service!;
    const password = passwords.get(service);
    return password !== undefined && { service, username: service, password, storage };
  });
});

test('keeps a value across a restart', async () => {
  const installationStore = createInstallationStore();
  await createSecureStorage(installationStore).setItem('session', 'token');

  expect(await createSecureStorage(installationStore).getItem('session')).toBe('token');
});

test('drops the values of a previous installation', async () => {
  await createSecureStorage(createInstallationStore()).setItem('session', 'token');

  expect(await createSecureStorage(createInstallationStore()).getItem('session')).toBeNull();
});

test('removes a value', async () => {
  const secureStorage = createSecureStorage(createInstallationStore());
  await secureStorage.setItem('session', 'token');

  await secureStorage.removeItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('stores a value for this device only', async () => {
  await createSecureStorage(createInstallationStore()).setItem('session', 'token');

  expect(keychain.setGenericPassword.mock.lastCall?.[2]?.accessible).toMatch(/ThisDeviceOnly$/);
});

test('rejects when the keychain does not store a value', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  const result = createSecureStorage(createInstallationStore()).setItem('session', 'token');

  await expect(result).rejects.toThrow('key "session"');
});

test('retries a failed initialization', async () => {
  const secureStorage = createSecureStorage(createInstallationStore());
  keychain.getAllGenericPasswordServices.mockRejectedValueOnce(new Error('Keychain is locked'));
  await secureStorage.getItem('session').catch(() => null);

  expect(await secureStorage.getItem('session')).toBeNull();
});
