import type { Document } from '@liasse/api-client';
import { createTestChanges } from '@liasse/features/testing';
import type { ApiStubs } from '@liasse/core/testing';

/** A server that holds `documents`, reports no later change, and accepts edits and deletions. */
export function createLibraryStubs(documents: Document[]): ApiStubs {
  const stubs: ApiStubs = {
    'GET /document-changes': ({ params }) =>
      createTestChanges((params as { sinceRevision: number }).sinceRevision === 0 ? documents : []),
    'GET /connections': { items: [] },
    'GET /procedures': { items: [] },
    'GET /shares': { items: [], nextCursor: null },
  };
  for (const document of documents) {
    stubs[`DELETE /documents/${document.id}`] = null;
    stubs[`PATCH /documents/${document.id}`] = ({ body }) => ({ ...document, ...(body as object) });
  }
  return stubs;
}
