import { useDocuments, type LibraryDocument } from '@liasse/features';

type DocumentsById = ReadonlyMap<string, LibraryDocument>;

/** Shared by the list, the composer and the details, which would each index the whole library. */
const indexes = new WeakMap<LibraryDocument[], DocumentsById>();

function indexDocuments(documents: LibraryDocument[]): DocumentsById {
  const index = new Map<string, LibraryDocument>();
  documents.forEach((document) => index.set(document.id, document));
  indexes.set(documents, index);
  return index;
}

export function useDocumentsById(): DocumentsById {
  const documents = useDocuments().data ?? [];
  return indexes.get(documents) ?? indexDocuments(documents);
}
