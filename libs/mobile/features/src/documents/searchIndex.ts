import type { DocType } from '@liasse/api-client';
import { normalizeSearchText, toCalendarDate, type TFunction } from '@liasse/core';
import { getDocumentTypeLabel } from './documentTypes';
import type { LibraryDocument } from './queuedChanges';

/** What searching and grouping need of a document, computed once instead of on each keystroke. */
export interface SearchEntry {
  document: LibraryDocument;
  searchText: string;
  /** `YYYY-MM`, in the phone's time zone. */
  addedMonth: string;
}

export interface DocumentFilters {
  searchText: string;
  docType?: DocType;
  folder?: string;
  connectionId?: string;
}

/** Returns a function that indexes a library, reusing the entries of unchanged documents. */
export function createDocumentIndexer(
  t: TFunction,
  organizationNames: ReadonlyMap<string, string>,
): (documents: LibraryDocument[]) => SearchEntry[] {
  const entries = new WeakMap<LibraryDocument, SearchEntry>();
  const typeTexts = new Map<string, string>();

  function getTypeText(document: LibraryDocument): string {
    const { docType, subtype } = document;
    const text =
      typeTexts.get(subtype ?? docType) ??
      `${getDocumentTypeLabel({ docType }, t)} ${getDocumentTypeLabel(document, t)}`;
    typeTexts.set(subtype ?? docType, text);
    return text;
  }

  function createEntry(document: LibraryDocument): SearchEntry {
    const { title, issuer, folder, connectionId, issuedAt, createdAt } = document;
    const organizationName = connectionId && organizationNames.get(connectionId);
    const issueYear = issuedAt?.slice(0, 4);
    const texts = [title, issuer, organizationName, getTypeText(document), folder, issueYear];
    const entry = {
      document,
      searchText: normalizeSearchText(texts.join(' ')),
      addedMonth: toCalendarDate(new Date(createdAt)).slice(0, 7),
    };
    entries.set(document, entry);
    return entry;
  }

  return (documents) => documents.map((document) => entries.get(document) ?? createEntry(document));
}

/** Every word of `filters.searchText` must occur, in any order. Keeps the order of `entries`. */
export function filterDocuments(entries: SearchEntry[], filters: DocumentFilters): SearchEntry[] {
  const { docType, folder, connectionId } = filters;
  const terms = normalizeSearchText(filters.searchText).split(' ');
  return entries.filter(
    ({ document, searchText }) =>
      (docType === undefined || document.docType === docType) &&
      (folder === undefined || document.folder === folder) &&
      (connectionId === undefined || document.connectionId === connectionId) &&
      terms.every((term) => searchText.includes(term)),
  );
}
