import { useTranslation } from '@liasse/core';
import { createSearchTextGetter, filterDocuments } from '@liasse/features';
import type { DocumentFilters, LibraryDocument } from '@liasse/features';
import { useEffect, useMemo } from 'react';
import { useOrganizationNames } from './useOrganizationNames';

const INDEX_BATCH_SIZE = 500;
const INDEX_BATCH_INTERVAL_MS = 16;

/** `filters` must keep its identity between renders. */
export function useFilteredDocuments(
  documents: LibraryDocument[] | undefined,
  filters: DocumentFilters,
): LibraryDocument[] {
  const { t } = useTranslation();
  const names = useOrganizationNames();
  const getSearchText = useMemo(() => createSearchTextGetter(t, names), [t, names]);

  // Indexing in batches delays neither the list's first render nor the first keystroke.
  useEffect(() => {
    const pendingDocuments = documents?.slice() ?? [];
    const timer = setInterval(() => {
      pendingDocuments.splice(-INDEX_BATCH_SIZE).forEach(getSearchText);
      if (pendingDocuments.length === 0) clearInterval(timer);
    }, INDEX_BATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [documents, getSearchText]);

  return useMemo(
    () => filterDocuments(documents ?? [], filters, getSearchText),
    [documents, filters, getSearchText],
  );
}
