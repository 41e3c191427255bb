import type { Document } from '@liasse/api-client';

function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

/** The issue date, or the upload's instant for an undated document. For display order only. */
export function getDocumentDate({ issuedAt, createdAt }: Document): string {
  return issuedAt ?? createdAt;
}

export function compareByDateAdded(first: Document, second: Document): number {
  return compareDescending(first.createdAt, second.createdAt);
}

export function compareByDocumentDate(first: Document, second: Document): number {
  return (
    compareDescending(getDocumentDate(first), getDocumentDate(second)) ||
    compareByDateAdded(first, second)
  );
}
