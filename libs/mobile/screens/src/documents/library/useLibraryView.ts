import { defineStorageKey, useFormatters, useStoredValue, useToday } from '@liasse/core';
import { compareByDateAdded } from '@liasse/features';
import type { DocumentFilters, LibraryDocument } from '@liasse/features';
import type { CardListSection } from '@liasse/ui';
import { useCallback, useMemo, useState } from 'react';
import { z } from 'zod';
import { useFilteredDocuments } from '../useFilteredDocuments';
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
  const sortedDocuments = useMemo(
    () => (order === 'dateAdded' ? documents?.slice().sort(compareByDateAdded) : documents),
    [documents, order],
  );
  const matches = useFilteredDocuments(sortedDocuments, filters);
  const buildSections = useCallback(
    (items: LibraryDocument[] = []) => buildLibrarySections(items, order, today, formatters),
    [order, today, formatters],
  );
  // Kept during a search, so that clearing it does not group the whole library again.
  const allSections = useMemo(
    () => buildSections(sortedDocuments),
    [buildSections, sortedDocuments],
  );
  const isFiltered = Object.values(filters).some(Boolean);
  const sections = useMemo(
    () => (isFiltered ? buildSections(matches) : allSections),
    [isFiltered, buildSections, matches, allSections],
  );

  return {
    matches,
    sections,
    filters,
    isFiltered,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
    order,
    setOrder,
  };
}
