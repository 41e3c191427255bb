import { createFile, listFilePaths, readUri } from '../testing/mockFileSystem';

import { DeviceEventEmitter } from 'react-native';

import { handleTask, type MockTask, PROGRESS_EVENT, writeFile } from '../testing/mockBlobUtil';
import { fileTransfer } from './fileTransfer';

const request = { url: 'https://api.test/documents', headers: { Authorization: 'Bearer token' } };
const download = { ...request, path: 'previews/Reçu.pdf' };

function getSentTask(): MockTask {
  return handleTask.mock.calls[0]![0];
}

beforeEach(() => {
  handleTask.mockReset().mockImplementation((task) => task.respond(200, 'body'));
});

describe('uploadFiles', () => {
  test('sends the fields, then each file from its decoded path', async () => {
    const files = [createFile('/documents/Reçu été.pdf')];

    await fileTransfer.uploadFiles({ ...request, fields: { title: 'Reçu' }, files });

    expect(getSentTask().request[3]).toEqual([
      { name: 'title', data: 'Reçu' },
      {
        name: 'file',
        filename: 'Reçu été.pdf',
        type: 'application/pdf',
        data: 'ReactNativeBlobUtil-file:///documents/Reçu été.pdf',
      },
    ]);
  });

  test('replaces the characters of a name that would break its part header', async () => {
    const files = [{ ...createFile('/documents/a.pdf'), name: 'Bail "Lyon"\r\n.pdf' }];

    await fileTransfer.uploadFiles({ ...request, fields: {}, files });

    expect(getSentTask().request[3][0].filename).toBe('Bail _Lyon___.pdf');
  });

  test('resolves with an error response', async () => {
    handleTask.mockImplementation((task) => task.respond(413, '{"code":"quota_storage"}'));

    const response = await fileTransfer.uploadFiles({ ...request, fields: {}, files: [] });

    expect(response).toEqual({ status: 413, body: '{"code":"quota_storage"}' });
  });

  test('rejects when a file is missing', async () => {
    const files = [{ uri: 'file:///documents/missing.pdf', name: 'missing.pdf' }];

    await expect(fileTransfer.uploadFiles({ ...request, fields: {}, files })).rejects.toThrow(
      'ENOENT',
    );
  });
});

describe('downloadFile', () => {
  test('replaces an earlier download', async () => {
    createFile('/cache/liasse/previews/Reçu.pdf', 'earlier');

    const result = await fileTransfer.downloadFile(download);

    expect(result.isSuccess && readUri(result.file.uri)).toBe('body');
  });

  test('disables caching and redirects', async () => {
    await fileTransfer.downloadFile(download);

    expect(getSentTask()).toMatchObject({
      options: { followRedirect: false },
      request: ['GET', request.url, { ...request.headers, 'Cache-Control': 'no-store' }],
    });
  });

  test('returns an error body instead of saving it', async () => {
    handleTask.mockImplementation((task) => task.respond(401, '{"code":"unauthorized"}'));

    const result = await fileTransfer.downloadFile(download);

    expect(result).toEqual({ isSuccess: false, status: 401, body: '{"code":"unauthorized"}' });
    expect(listFilePaths()).toEqual([]);
  });

  test('leaves no partial file after a network failure', async () => {
    handleTask.mockImplementation((task) => {
      writeFile(task.options.path!, 'partial');
      task.fail(new Error('Download interrupted.'));
    });

    await expect(fileTransfer.downloadFile(download)).rejects.toThrow('Download interrupted.');
    expect(listFilePaths()).toEqual([]);
  });

  test('reports an unknown total as 0', async () => {
    const onProgress = jest.fn();
    handleTask.mockImplementation((task) => {
      task.reportProgress(10, -1);
      task.respond(200, 'body');
    });

    await fileTransfer.downloadFile({ ...download, onProgress });

    expect(onProgress).toHaveBeenCalledWith(10, 0);
  });

  test('cancels the task on abort', async () => {
    const controller = new AbortController();
    handleTask.mockImplementation(() => controller.abort());

    const result = fileTransfer.downloadFile({ ...download, signal: controller.signal });

    await expect(result).rejects.toThrow('canceled');
  });

  test('rejects when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const result = fileTransfer.downloadFile({ ...download, signal: controller.signal });

    await expect(result).rejects.toThrow('aborted before it started');
  });
});

describe('progress listeners', () => {
  test('are removed after the last transfer', async () => {
    await fileTransfer.downloadFile(download);

    expect(DeviceEventEmitter.listenerCount(PROGRESS_EVENT)).toBe(0);
  });

  test('are kept while another transfer is running', async () => {
    const startedTask = new Promise<MockTask>((resolve) =>
      handleTask.mockImplementationOnce(resolve),
    );
    const runningDownload = fileTransfer.downloadFile(download);
    const task = await startedTask;

    await fileTransfer.downloadFile({ ...download, path: 'previews/other.pdf' });
    const listenerCount = DeviceEventEmitter.listenerCount(PROGRESS_EVENT);
    task.respond(200, 'body');
    await runningDownload;

    expect(listenerCount).toBeGreaterThan(0);
  });
});
