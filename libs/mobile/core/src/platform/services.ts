import type { Billing } from './billing';
import type {
  AppLifecycle,
  Biometrics,
  Clipboard,
  Clock,
  DeviceLocale,
  Haptics,
  Links,
  NetworkState,
} from './device';
import type { Archive, FilePicker, FileStore, FileTransfer, Scanner, ShareSheet } from './files';
import type { Notifications } from './notifications';
import type { Cryptography, KeyValueStorage, SecureStorage } from './storage';
import type { PlatformViews } from './views';

/** Everything the app needs from the device. An entry point passes it to the root component. */
export interface PlatformServices {
  /** Scheme, host and port of the API, with no trailing slash. */
  apiOrigin: string;
  appVersion: string;
  /** The operator's terms of use and privacy policy. */
  legalUrls: { terms: string; privacy: string };
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  cryptography: Cryptography;
  biometrics: Biometrics;
  filePicker: FilePicker;
  scanner: Scanner;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  archive: Archive;
  shareSheet: ShareSheet;
  notifications: Notifications;
  network: NetworkState;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  links: Links;
  clipboard: Clipboard;
  haptics: Haptics;
  clock: Clock;
  views: PlatformViews;
  /** Null when the build has no store adapter; purchases are then unavailable. */
  billing: Billing | null;
}
