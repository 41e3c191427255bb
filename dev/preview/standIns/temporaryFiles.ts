import type { LocalFile } from '@liasse/core';

/** The temporary directory. It is in memory, so a reload empties it. */
const filesByPath = new Map<string, LocalFile>();

export function writeTemporaryBlob(path: string, blob: Blob): LocalFile {
  const name = path.slice(path.lastIndexOf('/') + 1);
  const file = { uri: URL.createObjectURL(blob), name, sizeBytes: blob.size };
  filesByPath.set(path, file);
  return file;
}

/** Lists the file at `path`, or every file under the directory at `path`. */
export function listTemporaryFiles(path: string): [path: string, file: LocalFile][] {
  return [...filesByPath].filter(([filePath]) => `${filePath}/`.startsWith(`${path}/`));
}

/** Deleted files' URIs stop resolving, as on the phone. */
export function deleteTemporaryFiles(predicate: (path: string, file: LocalFile) => boolean): void {
  for (const [path, file] of filesByPath) {
    if (!predicate(path, file)) continue;
    URL.revokeObjectURL(file.uri);
    filesByPath.delete(path);
  }
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
