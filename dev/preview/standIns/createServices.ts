import type { PlatformServices } from '@liasse/core';

import { version } from '../../../apps/mobile/package.json';
import { legalUrls } from '../../legalUrls';
import { API_ORIGIN } from '../apiOrigin';
import { archive } from './archive';
import { createBilling } from './billing';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { cryptography } from './cryptography';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { loadKeyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { WebView } from './WebView';

export async function createServices(): Promise<PlatformServices> {
  const keyValueStorage = await loadKeyValueStorage();
  return {
    apiOrigin: API_ORIGIN,
    appVersion: version,
    legalUrls,
    secureStorage,
    keyValueStorage,
    cryptography,
    biometrics,
    filePicker,
    scanner,
    fileStore,
    fileTransfer,
    archive,
    shareSheet,
    notifications,
    network,
    lifecycle,
    locale,
    links,
    clipboard,
    haptics,
    clock,
    views: { PdfView, WebView, DatePicker, datePickerPresentation: 'inline' },
    billing: createBilling(keyValueStorage),
  };
}
