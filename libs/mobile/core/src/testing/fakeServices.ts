import { Observable } from '../observable';
import type { AppStatus, FileStore, KeyValueStore, PlatformServices } from '../platform';

export const TEST_TIME = Date.parse('2027-01-11T09:00:00Z');

export interface FakeDevice {
  /** Every method with no state is a `jest.fn`; use `jest.mocked` to set or read it. */
  services: PlatformServices;
  setOnline(isOnline: boolean): void;
  setAppStatus(status: AppStatus): void;
  /** Moves the injected clock only; timers are Jest's concern. */
  advanceClock(durationMs: number): void;
}

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getKeys: () => [...values.keys()],
    clear: () => values.clear(),
  };
}

function createResolvingMock<Value>(value?: Value): jest.Mock {
  return jest.fn().mockResolvedValue(value);
}

function createFileStore(): FileStore {
  const outbox = createMemoryStore();
  let fileCount = 0;
  return {
    moveToOutbox: (file) => {
      fileCount += 1;
      const key = `${fileCount}-${file.name}`;
      outbox.setString(key, file.uri);
      return Promise.resolve(key);
    },
    getOutboxUri: (key) => Promise.resolve(`file:///outbox/${key}`),
    listOutboxKeys: () => Promise.resolve(outbox.getKeys()),
    deleteFromOutbox: (key) => Promise.resolve(outbox.remove(key)),
    writeTemporaryFile: jest.fn((path, text) =>
      Promise.resolve({ uri: `file:///tmp/${path}`, name: path, sizeBytes: text.length }),
    ),
    deleteTemporaryPath: createResolvingMock(),
    deleteTemporaryFile: createResolvingMock(),
    clearTemporaryFiles: createResolvingMock(),
    computeSha256: createResolvingMock('0'.repeat(64)),
    getFreeSpaceBytes: createResolvingMock(64_000_000_000),
  };
}

export function createFakeDevice(): FakeDevice {
  const isOnline = new Observable(true);
  const appStatus = new Observable<AppStatus>('active');
  const keychain = createMemoryStore();
  const stores: Record<string, KeyValueStore> = {};
  let time = TEST_TIME;
  let randomCount = 0;

  const services: PlatformServices = {
    apiOrigin: 'https://api.test',
    appVersion: '1.0.0',
    legalUrls: { terms: 'https://liasse.test/terms', privacy: 'https://liasse.test/privacy' },
    clock: { getTime: () => time },
    network: { isOnline: isOnline.getValue, subscribe: isOnline.subscribe },
    lifecycle: { getStatus: appStatus.getValue, subscribe: appStatus.subscribe },
    locale: { getLanguageTags: jest.fn(() => ['en-GB']) },
    keyValueStorage: { openStore: (id) => (stores[id] ??= createMemoryStore()) },
    secureStorage: {
      getItem: (key) => Promise.resolve(keychain.getString(key) ?? null),
      setItem: (key, value) => Promise.resolve(keychain.setString(key, value)),
      removeItem: (key) => Promise.resolve(keychain.remove(key)),
    },
    cryptography: {
      createRandomHex: (byteCount) => (randomCount += 1).toString(16).padStart(byteCount * 2, '0'),
      deriveKey: (secret, salt) => Promise.resolve(salt + [...secret].join(':')),
    },
    biometrics: {
      getKind: createResolvingMock(null),
      enroll: createResolvingMock(),
      unenroll: createResolvingMock(),
      authenticate: createResolvingMock(true),
    },
    filePicker: { pickFiles: createResolvingMock([]), saveFiles: createResolvingMock('saved') },
    scanner: { scanPages: createResolvingMock({ status: 'cancelled' }) },
    fileStore: createFileStore(),
    fileTransfer: {
      uploadFiles: createResolvingMock({ status: 201, body: '{}' }),
      downloadFile: jest.fn(({ path }) =>
        Promise.resolve({
          isSuccess: true as const,
          file: { uri: `file:///tmp/${path}`, name: path, sizeBytes: 1 },
        }),
      ),
    },
    archive: { zipDirectory: createResolvingMock() },
    shareSheet: { shareText: createResolvingMock() },
    notifications: {
      maxScheduledCount: 50,
      getPermission: createResolvingMock('granted'),
      requestPermission: createResolvingMock('granted'),
      showNotification: createResolvingMock(),
      scheduleNotification: createResolvingMock(),
      getScheduledIds: createResolvingMock([]),
      cancelNotification: createResolvingMock(),
      cancelAll: createResolvingMock(),
      subscribeToPress: jest.fn(() => jest.fn()),
    },
    links: {
      openUrl: createResolvingMock(),
      openAppSettings: createResolvingMock(),
      composeSms: createResolvingMock(),
      subscribe: jest.fn(() => jest.fn()),
    },
    clipboard: { copyText: jest.fn() },
    haptics: { playFeedback: jest.fn() },
    views: {
      PdfView: jest.fn(() => null),
      WebView: jest.fn(() => null),
      DatePicker: jest.fn(() => null),
      datePickerPresentation: 'inline',
    },
    billing: null,
  };

  return {
    services,
    setOnline: (value) => isOnline.setValue(value),
    setAppStatus: (status) => appStatus.setValue(status),
    advanceClock: (durationMs) => void (time += durationMs),
  };
}
