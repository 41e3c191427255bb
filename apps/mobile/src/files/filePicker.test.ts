import { createFile, listFilePaths, readUri } from '../testing/mockFileSystem';

import {
  type DocumentPickerResponse,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import { setPlatform } from '../testing/platform';
import { filePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  types: { pdf: 'application/pdf', images: 'image/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const cancellation = Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' });

function pickDocuments(...names: (string | null)[]) {
  const documents = names.map((name, index) => ({ uri: `content://drive/${index}`, name }));
  jest.mocked(pick).mockResolvedValue(documents as [DocumentPickerResponse]);
  return filePicker.pickFiles({ allowsMultiple: true });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: 'content://out', name: null, error: null }]);
  jest.mocked(keepLocalCopy).mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    const copy = createFile(`/cache/copy ${uri.at(-1)}/${fileName}`, uri);
    return [{ status: 'success', sourceUri: uri, localUri: copy.uri }];
  });
});

describe('pickFiles', () => {
  test('keeps the content of two files that have the same name', async () => {
    const picked = await pickDocuments('facture.pdf', 'facture.pdf');

    expect(picked.map((item) => item.status === 'copied' && readUri(item.file.uri))).toEqual([
      'content://drive/0',
      'content://drive/1',
    ]);
  });

  test('moves the copy to the temporary directory', async () => {
    await pickDocuments('Facture 01/2027.PDF');

    expect(listFilePaths()).toEqual([
      expect.stringMatching(/^\/cache\/liasse\/imports\/\w+\.pdf$/),
    ]);
  });

  test.each([
    ['Rele\u0301ve\u0301.pdf', 'Rel\u00e9v\u00e9.pdf'],
    [null, 'document'],
  ])('reports the name %j as %j', async (name, expected) => {
    expect(await pickDocuments(name)).toMatchObject([{ file: { name: expected } }]);
  });

  test('copies the other files when one copy fails', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValueOnce([{ status: 'error', sourceUri: 'content://0', copyError: 'offline' }]);

    expect(await pickDocuments('a.pdf', 'b.pdf')).toMatchObject([
      { status: 'failed', name: 'a.pdf' },
      { status: 'copied' },
    ]);
  });

  test('resolves with no files on cancel', async () => {
    jest.mocked(pick).mockRejectedValue(cancellation);

    expect(await filePicker.pickFiles({ allowsMultiple: false })).toEqual([]);
  });

  test('rejects on another picker error', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(filePicker.pickFiles({ allowsMultiple: false })).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });
});

describe('saveFiles', () => {
  const createFiles = () => [createFile('/cache/liasse/a.pdf'), createFile('/cache/liasse/b.zip')];

  test('copies all files with one dialog on iOS', async () => {
    setPlatform('ios');

    await filePicker.saveFiles(createFiles());

    expect(jest.mocked(saveDocuments).mock.calls).toEqual([
      [{ sourceUris: ['file:///cache/liasse/a.pdf', 'file:///cache/liasse/b.zip'], copy: true }],
    ]);
  });

  test('opens one dialog per file on Android', async () => {
    setPlatform('android');

    await filePicker.saveFiles(createFiles());

    expect(jest.mocked(saveDocuments).mock.calls).toMatchObject([
      [{ fileName: 'a.pdf', mimeType: 'application/pdf' }],
      [{ fileName: 'b.zip', mimeType: 'application/zip' }],
    ]);
  });

  test('stops at the first cancelled dialog', async () => {
    setPlatform('android');
    jest.mocked(saveDocuments).mockRejectedValue(cancellation);

    expect(await filePicker.saveFiles(createFiles())).toBe('cancelled');
    expect(saveDocuments).toHaveBeenCalledTimes(1);
  });

  test('rejects when Android reports a write error', async () => {
    setPlatform('android');
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: null, error: 'No space' }]);

    await expect(filePicker.saveFiles(createFiles())).rejects.toThrow('No space');
  });
});
