import { createFakeDevice, startSignedInRuntime } from '@liasse/core/testing';
import { waitFor } from '@testing-library/react-native';
import { acceptUpload, createTestFile, refuseUpload } from '../testing';
import { uploadResultsQuery, uploadWrite, type UploadPayload } from './uploadWrite';

const SHA256 = '0'.repeat(64);

function createDevice(respond = acceptUpload()) {
  const device = createFakeDevice();
  const uploadFiles = jest.mocked(device.services.fileTransfer.uploadFiles);
  uploadFiles.mockImplementation(respond);
  return { device, uploadFiles, fileStore: device.services.fileStore };
}

/** Resolves once the first attempt has ended. */
async function sendUpload(
  device: ReturnType<typeof createFakeDevice>,
  payload: Partial<UploadPayload> = {},
  files = [createTestFile()],
) {
  const { runtime } = await startSignedInRuntime({ device });
  const { writeQueue, queryClient } = runtime.account.getValue()!;
  const { recordId } = await writeQueue.enqueue(uploadWrite, {
    payload: { label: 'Lease.pdf', batchId: 'batch-1', source: 'upload', ...payload },
    files,
  });
  await waitFor(() => expect(writeQueue.writes.getValue()[0]?.status).not.toBe('sending'));
  const results = queryClient.getQueryData(uploadResultsQuery.queryKey);
  return { recordId, results, write: writeQueue.writes.getValue()[0] };
}

it('sends the client id, the checksum and the fields that have a value', async () => {
  const { device, uploadFiles } = createDevice();

  const { recordId } = await sendUpload(device, { docType: 'tax', folder: '', title: undefined });

  const expected = { id: recordId, sha256: SHA256, source: 'upload', docType: 'tax' };
  expect(uploadFiles.mock.calls[0]?.[0].fields).toStrictEqual(expected);
});

it('sends one checksum for each page of a scan', async () => {
  const { device, uploadFiles } = createDevice();

  await sendUpload(device, { source: 'scan' }, [createTestFile('1.jpg'), createTestFile('2.jpg')]);

  expect(uploadFiles.mock.calls[0]?.[0].fields.sha256).toBe(`${SHA256},${SHA256}`);
});

it('deletes the local copy once the server has confirmed it', async () => {
  const { device, fileStore } = createDevice();

  await sendUpload(device);

  expect(await fileStore.listOutboxKeys()).toEqual([]);
});

it.each([
  ['refuses the file', refuseUpload('quota_storage', 413)],
  ['cannot be reached', () => Promise.reject(new Error('Network failure'))],
  ['stored other content', acceptUpload({ sha256: 'f'.repeat(64) })],
])('keeps the local copy when the server %s', async (_description, respond) => {
  const { device, fileStore } = createDevice(respond);

  await sendUpload(device);

  expect(await fileStore.listOutboxKeys()).toHaveLength(1);
});

it('refuses an upload whose checksum differs from the server’s', async () => {
  const { device } = createDevice(acceptUpload({ sha256: 'f'.repeat(64) }));

  const { write } = await sendUpload(device);

  expect(write).toMatchObject({ status: 'refused', errorCode: 'checksum_mismatch' });
});

it('accepts a scan although the PDF’s checksum is not the pages’', async () => {
  const { device } = createDevice(acceptUpload({ sha256: 'f'.repeat(64) }));

  const { results } = await sendUpload(device, { source: 'scan' });

  expect(results).toHaveLength(1);
});

it('refuses an upload whose local file is missing', async () => {
  const { device, fileStore } = createDevice();
  jest.mocked(fileStore.computeSha256).mockRejectedValue(new Error('ENOENT'));

  const { write } = await sendUpload(device);

  expect(write).toMatchObject({ status: 'refused', errorCode: 'local_file_missing' });
});

it('reports a duplicate when the server answers with another document', async () => {
  const { device } = createDevice(acceptUpload({ id: 'existing' }, 200));

  const { results } = await sendUpload(device);

  expect(results).toMatchObject([{ isDuplicate: true, document: { id: 'existing' } }]);
});

it('does not report a retry of a stored upload as a duplicate', async () => {
  const { device } = createDevice(acceptUpload({}, 200));

  const { results } = await sendUpload(device);

  expect(results).toMatchObject([{ isDuplicate: false }]);
});
