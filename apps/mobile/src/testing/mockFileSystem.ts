// Import this module before the code under test.
import type { LocalFile } from '@liasse/core';

import { getBaseName, toFileUri, toPath } from '../files/paths';
import { files, resetFileSystem, writeFile } from './mockBlobUtil';

jest.mock('react-native-blob-util', () => jest.requireActual('./mockBlobUtil'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

beforeEach(resetFileSystem);

export function createFile(path: string, content = 'content'): LocalFile {
  writeFile(path, content);
  return { uri: toFileUri(path), name: getBaseName(path), sizeBytes: content.length };
}

export function readUri(uri: string): string | undefined {
  return files.get(toPath(uri));
}

export function listFilePaths(): string[] {
  return [...files.keys()];
}
