import type { LocalFile } from '@liasse/core';
import BlobUtil from 'react-native-blob-util';

import { cryptography } from '../storage/cryptography';
import { getBaseName, getExtension, getParentPath, toFileUri, toPath } from './paths';

const { fs } = BlobUtil;

export const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/liasse`;

export function resolvePath(directory: string, relativePath: string): string {
  if (relativePath.split('/').includes('..')) {
    throw new Error(`relativePath "${relativePath}" must not contain a ".." segment`);
  }
  return `${directory}/${relativePath}`;
}

export function getTemporaryPath(relativePath: string): string {
  return resolvePath(TEMPORARY_DIRECTORY, relativePath);
}

/** Keeps the extension of `name`, from which iOS infers a file's type. */
export function createUniqueName(name = ''): string {
  return cryptography.createRandomHex(16) + getExtension(name);
}

export async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // mkdir rejects when the directory exists, including when a concurrent call just created it.
    if (!(await fs.isDir(path))) throw error;
  }
}

/** On Android, unlink rejects for a missing path. */
export async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** On iOS, mv rejects when the destination exists. */
export async function prepareDestination(path: string): Promise<void> {
  await createDirectory(getParentPath(path));
  await deletePath(path);
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await prepareDestination(destinationPath);
  await fs.mv(sourcePath, destinationPath);
}

export async function describeFile(path: string, name = getBaseName(path)): Promise<LocalFile> {
  const { size } = await fs.stat(path);
  return { uri: toFileUri(path), name, sizeBytes: size };
}

/** Moves a file that a library wrote elsewhere to where `clearTemporaryFiles` deletes it. */
export async function moveToTemporaryDirectory(uri: string, name: string): Promise<LocalFile> {
  const path = getTemporaryPath(`imports/${createUniqueName(name)}`);
  await moveFile(toPath(uri), path);
  return describeFile(path, name);
}
