import type { FileStore } from '@liasse/core';

import { getDeviceState } from '../device/deviceStore';
import { encodeHex } from './hex';
import {
  deleteTemporaryFiles,
  listTemporaryFiles,
  readBlob,
  writeTemporaryBlob,
} from './temporaryFiles';

/** The outbox is the origin's private file system, which survives a reload. */
function openOutbox(): Promise<FileSystemDirectoryHandle> {
  return navigator.storage.getDirectory();
}

async function listOutboxKeys(): Promise<string[]> {
  const keys = [];
  for await (const key of (await openOutbox()).keys()) keys.push(key);
  return keys;
}

export const fileStore: FileStore = {
  async moveToOutbox(file) {
    const blob = await readBlob(file.uri);
    const key = crypto.randomUUID();
    const handle = await (await openOutbox()).getFileHandle(key, { create: true });
    await blob.stream().pipeTo(await handle.createWritable());
    deleteTemporaryFiles((_path, { uri }) => uri === file.uri);
    return key;
  },
  async getOutboxUri(key) {
    // As on the phone, a missing file has a URI, and reading it fails.
    if (!(await listOutboxKeys()).includes(key)) return `blob:${key}`;
    const handle = await (await openOutbox()).getFileHandle(key);
    return URL.createObjectURL(await handle.getFile());
  },
  listOutboxKeys,
  async deleteFromOutbox(key) {
    if ((await listOutboxKeys()).includes(key)) await (await openOutbox()).removeEntry(key);
  },
  writeTemporaryFile: async (path, text) => writeTemporaryBlob(path, new Blob([text])),
  async deleteTemporaryPath(path) {
    const files = new Map(listTemporaryFiles(path));
    deleteTemporaryFiles((filePath) => files.has(filePath));
  },
  deleteTemporaryFile: async (file) => deleteTemporaryFiles((_path, { uri }) => uri === file.uri),
  clearTemporaryFiles: async () => deleteTemporaryFiles(() => true),
  async computeSha256(uri) {
    const content = await (await readBlob(uri)).arrayBuffer();
    return encodeHex(await crypto.subtle.digest('SHA-256', content));
  },
  getFreeSpaceBytes: async () => getDeviceState().freeSpaceBytes,
};
