import { defineStorageKey, useFormatters, useStoredValue, useToday } from '@liasse/core';
import { compareByDateAdded, filterDocuments } from '@liasse/features';
import type { DocumentFilters, LibraryDocument } from '@liasse/features';
import type { CardListSection } from '@liasse/ui';
import { useDeferredValue, useMemo, useState } from 'react';
import { z } from 'zod';
import { useSearchIndex } from '../useSearchIndex';
import { buildLibrarySections, type LibraryOrder } from './librarySections';

const NO_FILTERS: DocumentFilters = { searchText: '' };

const orderPreference = defineStorageKey<LibraryOrder>({
  scope: 'account',
  name: 'libraryOrder',
  schema: z.enum(['documentDate', 'dateAdded']),
  defaultValue: 'documentDate',
});

export interface LibraryView {
  filters: DocumentFilters;
  isFiltered: boolean;
  updateFilters: (changes: Partial<DocumentFilters>) => void;
  clearFilters: () => void;
  order: LibraryOrder;
  setOrder: (order: LibraryOrder) => void;
  /** The documents that pass the filters, in display order. */
  matches: LibraryDocument[];
  sections: CardListSection<LibraryDocument>[];
}

export function useLibraryView(documents: LibraryDocument[] | undefined): LibraryView {
  const formatters = useFormatters();
  const today = useToday();
  const [order, setOrder] = useStoredValue(orderPreference);
  const [filters, setFilters] = useState(NO_FILTERS);
  // Typing stays responsive while the rows render.
  const deferredFilters = useDeferredValue(filters);
  const sortedDocuments = useMemo(
    () => (order === 'dateAdded' ? documents?.slice().sort(compareByDateAdded) : documents),
    [documents, order],
  );
  const index = useSearchIndex(sortedDocuments);
  const results = useMemo(() => {
    const entries = filterDocuments(index, deferredFilters);
    return {
      matches: entries.map(({ document }) => document),
      sections: buildLibrarySections(entries, order, today, formatters),
    };
  }, [index, deferredFilters, order, today, formatters]);

  return {
    ...results,
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
    order,
    setOrder,
  };
}
