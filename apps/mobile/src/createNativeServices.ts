import type { PlatformServices } from '@liasse/core';
import { Platform } from 'react-native';

import { version } from '../package.json';
import { biometrics } from './device/biometrics';
import { clipboard } from './device/clipboard';
import { haptics } from './device/haptics';
import { lifecycle } from './device/lifecycle';
import { createLinks } from './device/links';
import { locale } from './device/locale';
import { createNetworkState } from './device/network';
import { shareSheet } from './device/shareSheet';
import { archive } from './files/archive';
import { filePicker } from './files/filePicker';
import { fileStore } from './files/fileStore';
import { fileTransfer } from './files/fileTransfer';
import { scanner } from './files/scanner';
import { createNotifications } from './notifications/notifications';
import { cryptography } from './storage/cryptography';
import { keyValueStorage } from './storage/keyValueStorage';
import { createSecureStorage } from './storage/secureStorage';
import { DatePicker } from './views/DatePicker';
import { PdfView } from './views/PdfView';
import { WebView } from './views/WebView';

/** Call once, when the bundle loads: Android delivers notification events before any render. */
export function createNativeServices(
  apiOrigin: string,
): Omit<PlatformServices, 'billing' | 'legalUrls'> {
  const installationStore = keyValueStorage.openStore('installation');
  return {
    apiOrigin,
    appVersion: version,
    secureStorage: createSecureStorage(installationStore),
    keyValueStorage,
    cryptography,
    biometrics,
    filePicker,
    scanner,
    fileStore,
    fileTransfer,
    archive,
    shareSheet,
    notifications: createNotifications(installationStore),
    network: createNetworkState(apiOrigin),
    lifecycle,
    locale,
    links: createLinks(),
    clipboard,
    haptics,
    clock: { getTime: Date.now },
    views: {
      PdfView,
      WebView,
      DatePicker,
      datePickerPresentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
    },
  };
}
