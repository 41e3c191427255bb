import type { Document } from '@liasse/api-client';
import { normalizeSearchText } from '@liasse/core';

export interface Folder {
  name: string;
  documentCount: number;
}

export function countDocumentsBy<Key>(
  documents: readonly Document[],
  getKey: (document: Document) => Key,
): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const document of documents) {
    const key = getKey(document);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

/** A folder exists while a document is in it. Sorted by name. */
export function listFolders(documents: readonly Document[]): Folder[] {
  return [...countDocumentsBy(documents, ({ folder }) => folder)]
    .filter(([name]) => name !== '')
    .map(([name, documentCount]) => ({ name, documentCount }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns the existing folder that `typedName` spells with other accents or case, if any. */
export function resolveFolderName(typedName: string, folders: readonly Folder[]): string {
  const normalizedName = normalizeSearchText(typedName);
  const match = folders.find(({ name }) => normalizeSearchText(name) === normalizedName);
  return match?.name ?? typedName;
}
