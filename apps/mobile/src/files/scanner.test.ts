import { createFile, listFilePaths } from '../testing/mockFileSystem';

import DocumentScanner, { type ScanDocumentResponse } from 'react-native-document-scanner-plugin';
import { request } from 'react-native-permissions';

import { scanner } from './scanner';

jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(),
  PERMISSIONS: { IOS: {}, ANDROID: {} },
}));

const scanDocument = jest.mocked(DocumentScanner.scanDocument);

beforeEach(() => {
  jest.mocked(request).mockResolvedValue('granted');
});

test('returns the pages in order', async () => {
  const pages = [createFile('/documents/b.jpg', '1'), createFile('/documents/a.jpg', '22')];
  scanDocument.mockResolvedValue({ scannedImages: pages.map(({ uri }) => uri) });

  expect(await scanner.scanPages()).toMatchObject({
    status: 'scanned',
    pages: [
      { name: 'page-1.jpg', sizeBytes: 1 },
      { name: 'page-2.jpg', sizeBytes: 2 },
    ],
  });
});

test('moves the pages out of Documents', async () => {
  scanDocument.mockResolvedValue({ scannedImages: [createFile('/documents/a.jpg').uri] });

  await scanner.scanPages();

  expect(listFilePaths()).toEqual([expect.stringMatching(/^\/cache\/liasse\//)]);
});

test.each([
  ['denied', 'permission_denied'],
  ['blocked', 'permission_denied'],
  ['unavailable', 'unavailable'],
] as const)('reports the permission status %s as %s', async (permission, status) => {
  jest.mocked(request).mockResolvedValue(permission);

  expect(await scanner.scanPages()).toEqual({ status });
});

test('reports a cancelled scan', async () => {
  scanDocument.mockResolvedValue({ status: 'cancel' } as ScanDocumentResponse);

  expect(await scanner.scanPages()).toEqual({ status: 'cancelled' });
});

test('reports an unsupported device', async () => {
  scanDocument.mockRejectedValue(new Error('Document scanning is not supported on this device'));

  expect(await scanner.scanPages()).toEqual({ status: 'unavailable' });
});
