import type { Scanner } from '@liasse/core';
import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { PERMISSIONS, request } from 'react-native-permissions';

import { moveToTemporaryDirectory } from './fileSystem';

/** The default of 100 makes pages several times larger, against a 50 MB limit for the scan. */
const JPEG_QUALITY = 80;

export const scanner: Scanner = {
  async scanPages() {
    const permission = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (permission === 'unavailable') return { status: 'unavailable' };
    if (permission !== 'granted') return { status: 'permission_denied' };

    // The library rejects on an unsupported device, such as one without Google Play services.
    const response = await DocumentScanner.scanDocument({
      croppedImageQuality: JPEG_QUALITY,
    }).catch(() => null);
    if (response === null) return { status: 'unavailable' };
    if (!response.scannedImages?.length) return { status: 'cancelled' };

    const pages = await Promise.all(
      response.scannedImages.map((uri, index) =>
        moveToTemporaryDirectory(uri, `page-${index + 1}.jpg`),
      ),
    );
    return { status: 'scanned', pages };
  },
};
