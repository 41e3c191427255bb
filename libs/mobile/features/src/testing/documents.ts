import type { Document, DocumentChanges } from '@liasse/api-client';

export function createTestDocument(values: Partial<Document> = {}): Document {
  return {
    id: 'document-1',
    userId: 'user-1',
    connectionId: null,
    folder: '',
    title: 'Electricity bill',
    fileName: 'Electricity bill.pdf',
    issuer: null,
    docType: 'proof_of_address',
    subtype: null,
    issuedAt: '2027-01-04',
    expiresAt: null,
    periodMonth: null,
    detectedFields: [],
    sizeBytes: 120_000,
    mime: 'application/pdf',
    storagePath: '/documents/document-1/content',
    sha256: '0'.repeat(64),
    source: 'upload',
    pageCount: 2,
    isBundleable: true,
    isPasswordRequired: false,
    hasThumbnail: false,
    processingState: 'ready',
    createdAt: '2027-01-05T10:00:00Z',
    ...values,
  };
}

/** A response of `GET /document-changes`. */
export function createTestChanges(
  items: Document[],
  values: Partial<DocumentChanges> = {},
): DocumentChanges {
  return { items, deletedIds: [], revision: 1, hasMore: false, ...values };
}
