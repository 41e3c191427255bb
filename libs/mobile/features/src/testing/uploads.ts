import type { Document, ErrorCode } from '@liasse/api-client';
import type { FileTransfer, LocalFile } from '@liasse/core';
import { createTestDocument } from './documents';

type UploadStub = FileTransfer['uploadFiles'];

export function createTestFile(name = 'Lease.pdf', sizeBytes = 120_000): LocalFile {
  return { uri: `file:///tmp/${name}`, name, sizeBytes };
}

/** Answers as the server does for a new document, unless `values` has another `id`. */
export function acceptUpload(values: Partial<Document> = {}, status = 201): UploadStub {
  return ({ fields }) => {
    const document = createTestDocument({ id: fields.id, ...values });
    return Promise.resolve({ status, body: JSON.stringify(document) });
  };
}

export function refuseUpload(code: ErrorCode, status = 422): UploadStub {
  return () => Promise.resolve({ status, body: JSON.stringify({ code }) });
}
