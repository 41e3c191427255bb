import { useTranslation } from '@liasse/core';
import { createDocumentIndexer, type LibraryDocument, type SearchEntry } from '@liasse/features';
import { useMemo } from 'react';
import { useOrganizationNames } from './useOrganizationNames';

export function useSearchIndex(documents: LibraryDocument[] | undefined): SearchEntry[] {
  const { t } = useTranslation();
  const names = useOrganizationNames();
  const indexDocuments = useMemo(() => createDocumentIndexer(t, names), [t, names]);
  return useMemo(() => indexDocuments(documents ?? []), [indexDocuments, documents]);
}
