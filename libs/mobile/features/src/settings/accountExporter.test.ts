import { startSignedInRuntime } from '@liasse/core/testing';
import { AccountExporter } from './accountExporter';

const CHECKSUM = '0'.repeat(64);
const ZIP = { uri: 'file:///tmp/export.zip', name: 'export.zip', sizeBytes: 1 };
const LEASE = {
  id: 'lease',
  title: 'Lease',
  path: 'Housing/Lease.pdf',
  sha256: CHECKSUM,
  sizeBytes: 100_000_000,
};
const BILL = { ...LEASE, id: 'bill', title: 'Bill', path: 'Energy/Bill.pdf' };

async function createExporter() {
  const stubs = { 'POST /account/export': { documents: [LEASE, BILL] } };
  const { runtime, api } = await startSignedInRuntime({ stubs });
  const { archive, fileStore, fileTransfer } = jest.mocked(runtime.services);
  archive.zipDirectory.mockResolvedValue(ZIP);
  const exporter = new AccountExporter(runtime.services, runtime.transfers);
  const listDownloadedIds = () =>
    fileTransfer.downloadFile.mock.calls.map(([{ url }]) => url.split('/').at(-2));
  const corruptSecondFile = () =>
    fileStore.computeSha256.mockResolvedValueOnce(CHECKSUM).mockResolvedValueOnce('other');
  return { exporter, api, archive, fileStore, fileTransfer, listDownloadedIds, corruptSecondFile };
}

test('is ready once every file is verified and archived', async () => {
  const { exporter } = await createExporter();

  await exporter.start();

  expect(exporter.state.getValue()).toEqual({ status: 'ready', file: ZIP, documentCount: 2 });
});

test('reports progress by size', async () => {
  const { exporter } = await createExporter();
  const values: number[] = [];
  exporter.state.subscribe(
    (state) => state.status === 'downloading' && values.push(state.progress),
  );

  await exporter.start();

  expect(values).toEqual([0, 0.425]);
});

test('downloads nothing without room for both the files and the ZIP', async () => {
  const { exporter, fileStore, listDownloadedIds } = await createExporter();
  fileStore.getFreeSpaceBytes.mockResolvedValue(400_000_000);

  await exporter.start();

  expect(exporter.state.getValue()).toMatchObject({ failure: { reason: 'no_space' } });
  expect(listDownloadedIds()).toEqual([]);
});

test('fails on a file whose checksum differs', async () => {
  const { exporter, corruptSecondFile } = await createExporter();
  corruptSecondFile();

  await exporter.start();

  expect(exporter.state.getValue()).toEqual({
    status: 'failed',
    failure: { reason: 'file', title: 'Bill', errorCode: 'checksum_mismatch' },
  });
});

test('fails on a file that cannot be downloaded', async () => {
  const { exporter, fileTransfer } = await createExporter();
  fileTransfer.downloadFile.mockRejectedValueOnce(new Error('Connection reset'));

  await exporter.start();

  expect(exporter.state.getValue()).toMatchObject({
    failure: { title: 'Lease', errorCode: 'network' },
  });
});

test('downloads only the missing files on a retry', async () => {
  const { exporter, corruptSecondFile, listDownloadedIds } = await createExporter();
  corruptSecondFile();
  await exporter.start();

  await exporter.start();

  expect(listDownloadedIds()).toEqual(['lease', 'bill', 'bill']);
});

test('leaves out a document that was deleted before the retry', async () => {
  const { exporter, api, fileStore, corruptSecondFile } = await createExporter();
  corruptSecondFile();
  await exporter.start();
  api.addStubs({ 'POST /account/export': { documents: [BILL] } });

  await exporter.start();

  expect(fileStore.deleteTemporaryPath).toHaveBeenCalledWith(expect.stringContaining(LEASE.path));
});

test('stops downloading when it is discarded', async () => {
  const { exporter, fileStore, listDownloadedIds } = await createExporter();
  fileStore.computeSha256.mockImplementationOnce(() => {
    void exporter.discard();
    return Promise.resolve(CHECKSUM);
  });

  await exporter.start();

  expect([exporter.state.getValue().status, listDownloadedIds()]).toEqual(['idle', ['lease']]);
});
