import type { FileStore } from '@liasse/core';
import BlobUtil from 'react-native-blob-util';

import {
  createDirectory,
  createUniqueName,
  deletePath,
  describeFile,
  getTemporaryPath,
  moveFile,
  prepareDestination,
  resolvePath,
  TEMPORARY_DIRECTORY,
} from './fileSystem';
import { toFileUri, toPath } from './paths';

const { fs } = BlobUtil;

/** Excluded from backups by AppDelegate.swift and the Android manifest. */
const OUTBOX_DIRECTORY = `${fs.dirs.DocumentDir}/outbox`;

/** What the libraries leave outside our temporary directory when the process is killed. */
const LIBRARY_TEMPORARY_FILES = [
  // The picker's copies.
  { directory: fs.dirs.CacheDir, pattern: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i },
  // blob-util's multipart bodies on Android.
  { directory: fs.dirs.CacheDir, pattern: /^rnfb-form-tmp/ },
  // The scanner's pages on Android.
  { directory: fs.dirs.CacheDir, pattern: /^mlkit_docscan_ui_client$/ },
  // The scanner's pages on iOS.
  { directory: fs.dirs.DocumentDir, pattern: /^DOCUMENT_SCAN_/ },
];

export const fileStore: FileStore = {
  async moveToOutbox(file) {
    const key = createUniqueName(file.name);
    await moveFile(toPath(file.uri), resolvePath(OUTBOX_DIRECTORY, key));
    return key;
  },

  getOutboxUri: (key) => Promise.resolve(toFileUri(resolvePath(OUTBOX_DIRECTORY, key))),

  async listOutboxKeys() {
    await createDirectory(OUTBOX_DIRECTORY);
    return fs.ls(OUTBOX_DIRECTORY);
  },

  deleteFromOutbox: (key) => deletePath(resolvePath(OUTBOX_DIRECTORY, key)),

  async writeTemporaryFile(relativePath, text) {
    const path = getTemporaryPath(relativePath);
    await prepareDestination(path);
    await fs.writeFile(path, text, 'utf8');
    return describeFile(path);
  },

  async deleteTemporaryPath(relativePath) {
    await deletePath(getTemporaryPath(relativePath));
  },

  deleteTemporaryFile: (file) => deletePath(toPath(file.uri)),

  async clearTemporaryFiles() {
    await deletePath(TEMPORARY_DIRECTORY);
    for (const { directory, pattern } of LIBRARY_TEMPORARY_FILES) {
      const names = (await fs.ls(directory)).filter((name) => pattern.test(name));
      await Promise.all(names.map((name) => deletePath(`${directory}/${name}`)));
    }
  },

  computeSha256: (uri) => fs.hash(toPath(uri), 'sha256'),

  async getFreeSpaceBytes() {
    // iOS reports a number in `free`, Android a string in `internal_free`.
    const space = await fs.df();
    return Number(space.free ?? space.internal_free);
  },
};
