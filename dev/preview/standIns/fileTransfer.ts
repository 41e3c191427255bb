import type { FileTransfer, TransferRequest } from '@liasse/core';

import { readBlob, writeTemporaryBlob } from './temporaryFiles';

/** Sends a POST that reports upload progress when `body` is set, else a GET. */
function sendRequest(
  { url, headers, onProgress, signal }: TransferRequest,
  body?: FormData,
): Promise<{ status: number; content: Blob }> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).onprogress = (event) =>
      onProgress?.(event.loaded, event.total);
    request.onload = () => resolve({ status: request.status, content: request.response });
    request.onerror = () => reject(new Error(`Network failure: ${url}`));
    request.onabort = () => reject(new Error(`Transfer aborted: ${url}`));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFiles(request) {
    const form = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
    for (const file of request.files) form.append('file', await readBlob(file.uri), file.name);
    const { status, content } = await sendRequest(request, form);
    return { status, body: await content.text() };
  },
  async downloadFile(request) {
    const { status, content } = await sendRequest(request);
    return status >= 200 && status < 300
      ? { isSuccess: true, file: writeTemporaryBlob(request.path, content) }
      : { isSuccess: false, status, body: await content.text() };
  },
};
