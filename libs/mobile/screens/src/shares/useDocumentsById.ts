import { useDocuments, type LibraryDocument } from '@liasse/features';
import { useMemo } from 'react';

export function useDocumentsById(): ReadonlyMap<string, LibraryDocument> {
  const { data: documents } = useDocuments();
  return useMemo(() => new Map(documents?.map((document) => [document.id, document])), [documents]);
}
