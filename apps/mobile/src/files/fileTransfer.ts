import type { FileTransfer, TransferRequest } from '@liasse/core';
import { DeviceEventEmitter } from 'react-native';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import {
  createUniqueName,
  deletePath,
  describeFile,
  getTemporaryPath,
  moveFile,
  prepareDestination,
} from './fileSystem';
import { getMimeType, sanitizeFileName, toPath } from './paths';

/** A redirect could carry the bearer token to a host that is not pinned. */
const REQUEST_OPTIONS = { followRedirect: false };

/** blob-util 0.25.1 adds a listener for this event to each request, and never removes it. */
const DOWNLOAD_PROGRESS_EVENT = 'ReactNativeBlobUtilProgress';

let runningTaskCount = 0;

function createHeaders({ headers }: TransferRequest): Record<string, string> {
  return { ...headers, 'Cache-Control': 'no-store' };
}

/** blob-util reports an unknown total as -1. */
function createProgressListener({
  onProgress,
}: TransferRequest): (transferredBytes: number, totalBytes: number) => void {
  return (transferredBytes, totalBytes) => onProgress?.(transferredBytes, Math.max(totalBytes, 0));
}

async function runTask(
  { signal }: TransferRequest,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) throw new Error('The transfer was aborted before it started');
  const task = startTask();
  const cancelTask = (): void => void task.cancel();
  signal?.addEventListener('abort', cancelTask);
  runningTaskCount += 1;
  try {
    return await task;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
    runningTaskCount -= 1;
    if (runningTaskCount === 0) DeviceEventEmitter.removeAllListeners(DOWNLOAD_PROGRESS_EVENT);
  }
}

export const fileTransfer: FileTransfer = {
  async uploadFiles(request) {
    // Android would send a missing file as an empty part.
    await Promise.all(request.files.map(({ uri }) => BlobUtil.fs.stat(toPath(uri))));
    // blob-util writes the Content-Type header, and writes file names as UTF-8 with no escaping.
    const parts = [
      ...Object.entries(request.fields).map(([name, data]) => ({ name, data })),
      ...request.files.map(({ uri, name }) => ({
        name: 'file',
        filename: sanitizeFileName(name),
        type: getMimeType(name),
        data: BlobUtil.wrap(toPath(uri)),
      })),
    ];
    const response = await runTask(request, () =>
      BlobUtil.config(REQUEST_OPTIONS)
        .fetch('POST', request.url, createHeaders(request), parts)
        .uploadProgress(createProgressListener(request)),
    );
    return { status: response.info().status, body: String(await response.text()) };
  },

  async downloadFile(request) {
    const path = getTemporaryPath(request.path);
    // blob-util writes error bodies and interrupted transfers to its output path too.
    const partialPath = getTemporaryPath(`partial/${createUniqueName()}`);
    await prepareDestination(partialPath);
    try {
      const response = await runTask(request, () =>
        BlobUtil.config({ ...REQUEST_OPTIONS, path: partialPath })
          .fetch('GET', request.url, createHeaders(request))
          .progress(createProgressListener(request)),
      );
      const { status } = response.info();
      if (status >= 200 && status < 300) {
        await moveFile(partialPath, path);
        return { isSuccess: true, file: await describeFile(path) };
      }
      const body = String(await BlobUtil.fs.readFile(partialPath, 'utf8'));
      return { isSuccess: false, status, body };
    } finally {
      await deletePath(partialPath);
    }
  },
};
