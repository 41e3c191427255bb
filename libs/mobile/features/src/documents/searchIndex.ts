import type { DocType, Document } from '@liasse/api-client';
import { normalizeSearchText, type TFunction } from '@liasse/core';
import { getDocumentTypeLabel } from './documentTypes';

export interface DocumentFilters {
  searchText: string;
  docType?: DocType;
  folder?: string;
  connectionId?: string;
}

export type SearchTextGetter = (document: Document) => string;

interface IndexEntry {
  typeText: string;
  organizationName: string | undefined;
  searchText: string;
}

/** Shared by every list, because normalizing a large library's text takes several frames. */
const index = new WeakMap<Document, IndexEntry>();

/** The getter normalizes a document's text on first use, and again when one of its labels changes. */
export function createSearchTextGetter(
  t: TFunction,
  organizationNames: ReadonlyMap<string | null, string>,
): SearchTextGetter {
  const typeTexts = new Map<string, string>();

  function getTypeText(document: Document): string {
    const { docType, subtype } = document;
    const text =
      typeTexts.get(subtype ?? docType) ??
      [
        getDocumentTypeLabel({ docType }, t),
        getDocumentTypeLabel(document, t),
        docType === 'payslip' ? t('documents.synonyms.payslip') : '',
        subtype === 'id_card' ? t('documents.synonyms.id_card') : '',
      ].join(' ');
    typeTexts.set(subtype ?? docType, text);
    return text;
  }

  return (document) => {
    const typeText = getTypeText(document);
    const organizationName = organizationNames.get(document.connectionId);
    const entry = index.get(document);
    if (entry?.typeText === typeText && entry.organizationName === organizationName) {
      return entry.searchText;
    }
    const { title, issuer, folder, issuedAt } = document;
    const texts = [title, issuer, organizationName, typeText, folder, issuedAt?.slice(0, 4)];
    const searchText = normalizeSearchText(texts.join(' '));
    index.set(document, { typeText, organizationName, searchText });
    return searchText;
  };
}

/** Every word of `filters.searchText` must occur, in any order. Keeps the order of `documents`. */
export function filterDocuments<Item extends Document>(
  documents: Item[],
  filters: DocumentFilters,
  getSearchText: SearchTextGetter,
): Item[] {
  const { docType, folder, connectionId } = filters;
  // A term matches inside a word, so its singular finds both numbers.
  const terms = normalizeSearchText(filters.searchText)
    .split(' ')
    .filter(Boolean)
    .map((term) => term.replace(/(\w{3})s$/, '$1'));
  if (terms.length === 0 && (docType ?? folder ?? connectionId) === undefined) return documents;
  return documents.filter(
    (document) =>
      (docType === undefined || document.docType === docType) &&
      (folder === undefined || document.folder === folder) &&
      (connectionId === undefined || document.connectionId === connectionId) &&
      terms.every((term) => getSearchText(document).includes(term)),
  );
}
