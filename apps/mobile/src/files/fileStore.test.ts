import { createFile, listFilePaths, readUri } from '../testing/mockFileSystem';

import { fs } from '../testing/mockBlobUtil';
import { fileStore } from './fileStore';

test('keeps an outbox file when temporary files are cleared', async () => {
  const key = await fileStore.moveToOutbox(createFile('/cache/liasse/Reçu 1.pdf', 'receipt'));

  await fileStore.clearTemporaryFiles();

  expect(readUri(await fileStore.getOutboxUri(key))).toBe('receipt');
});

test('queues two files that have the same name', async () => {
  const sources = [createFile('/cache/a/scan.pdf'), createFile('/cache/b/scan.pdf')];

  await Promise.all(sources.map(fileStore.moveToOutbox));

  expect(await fileStore.listOutboxKeys()).toHaveLength(2);
});

test('lists no keys before the outbox exists', async () => {
  expect(await fileStore.listOutboxKeys()).toEqual([]);
});

test('deletes an outbox file', async () => {
  const key = await fileStore.moveToOutbox(createFile('/cache/a.pdf'));

  await fileStore.deleteFromOutbox(key);

  expect(listFilePaths()).toEqual([]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(fileStore.deleteFromOutbox('missing.pdf')).resolves.toBeUndefined();
});

test('deletes a temporary file', async () => {
  await fileStore.deleteTemporaryFile(createFile('/cache/liasse/Reçu 1.pdf'));

  expect(listFilePaths()).toEqual([]);
});

test('keeps the outbox copy of a deleted temporary file', async () => {
  const file = createFile('/cache/liasse/a.pdf');
  const key = await fileStore.moveToOutbox(file);

  await fileStore.deleteTemporaryFile(file);

  expect(await fileStore.listOutboxKeys()).toEqual([key]);
});

test('clears what libraries left behind and nothing else', async () => {
  createFile('/cache/liasse/previews/a.pdf');
  createFile('/cache/0B5F1D3E-7C1A-4E59-9A52-3C6B8D0E1F24/a.pdf');
  createFile('/cache/rnfb-form-tmp123');
  createFile('/cache/mlkit_docscan_ui_client/1.jpg');
  createFile('/documents/DOCUMENT_SCAN_0_20270111_101500.jpg');
  createFile('/documents/mmkv/account');

  await fileStore.clearTemporaryFiles();

  expect(listFilePaths()).toEqual(['/documents/mmkv/account']);
});

test('writes a temporary file in a new directory', async () => {
  const file = await fileStore.writeTemporaryFile('export/index.csv', 'a;b');

  expect(file).toEqual({
    uri: 'file:///cache/liasse/export/index.csv',
    name: 'index.csv',
    sizeBytes: 3,
  });
});

test('rejects a path that leaves the temporary directory', async () => {
  await expect(fileStore.deleteTemporaryPath('../../documents')).rejects.toThrow('".." segment');
});

test('hashes a file whose URI is percent-encoded', async () => {
  const { uri } = createFile('/cache/Impôts 2026.pdf', 'tax');

  expect(await fileStore.computeSha256(uri)).toBe('sha256(tax)');
});

test.each([{ free: 42 }, { internal_free: '42' }])('reads free space from %j', async (space) => {
  fs.df.mockResolvedValue(space);

  expect(await fileStore.getFreeSpaceBytes()).toBe(42);
});
