import { startSignedInRuntime } from '../testing';

const UPLOAD = { route: '/documents', fields: {}, files: [] };

async function startTransfers() {
  const { runtime, device } = await startSignedInRuntime({
    stubs: { 'POST /auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' } },
  });
  const uploadFiles = jest.mocked(device.services.fileTransfer.uploadFiles);
  return { transfers: runtime.transfers, uploadFiles };
}

it('repeats an upload with a refreshed token after a 401', async () => {
  const { transfers, uploadFiles } = await startTransfers();
  uploadFiles.mockResolvedValueOnce({ status: 401, body: '{"code":"unauthorized"}' });

  await transfers.uploadFiles(UPLOAD);

  expect(uploadFiles.mock.lastCall?.[0].headers).toEqual({ Authorization: 'Bearer access-2' });
});

it.each([
  [413, '{"code":"quota_storage"}', 'quota_storage'],
  [502, '<html>Bad gateway</html>', 'server_unavailable'],
  [400, '{"code":"added_in_a_later_version"}', 'unexpected'],
])('classifies status %i with body %s as %s', async (status, body, code) => {
  const { transfers, uploadFiles } = await startTransfers();
  uploadFiles.mockResolvedValue({ status, body });

  await expect(transfers.uploadFiles(UPLOAD)).rejects.toMatchObject({ code });
});

it('times out 15 s after the last progress event', async () => {
  jest.useFakeTimers();
  const { transfers, uploadFiles } = await startTransfers();
  const onError = jest.fn();
  uploadFiles.mockImplementation(
    ({ signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        setTimeout(() => onProgress?.(1, 2), 10_000);
        signal?.addEventListener('abort', reject);
      }),
  );

  transfers.uploadFiles(UPLOAD).catch(onError);

  await jest.advanceTimersByTimeAsync(24_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('adds processingTimeMs to the timeout', async () => {
  jest.useFakeTimers();
  const { transfers, uploadFiles } = await startTransfers();
  uploadFiles.mockReturnValue(new Promise(() => {}));

  void transfers.uploadFiles({ ...UPLOAD, processingTimeMs: 5_000 });
  await jest.advanceTimersByTimeAsync(19_999);

  expect(uploadFiles.mock.lastCall?.[0].signal?.aborted).toBe(false);
});

it('cancels a download when the session ends', async () => {
  const { runtime, device } = await startSignedInRuntime();
  jest
    .mocked(device.services.fileTransfer.downloadFile)
    .mockImplementation(
      ({ signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
    );
  const download = runtime.transfers.downloadFile({ route: '/documents/1/content', path: 'a.pdf' });

  void runtime.session.signOut('expired');

  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
});
