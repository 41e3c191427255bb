import type { DocType, Document, ProcedureRequirement, Subtype } from '@liasse/api-client';
import { ApiError, type FileStore, type LocalFile, type WriteOperation } from '@liasse/core';
import { queryOptions } from '@tanstack/react-query';
import { patchLibrary } from '../documents';

/** The checklist that an upload was started from. It is stored with the upload, which can wait. */
export type ChecklistTarget = {
  procedureId: string;
  /** As it was when the upload was started. Omitted for an extra document. */
  requirement?: ProcedureRequirement;
  isOtherSide?: boolean;
};

/** Values that the caller already knows. The server detects an omitted type or period. */
export type UploadPreset = {
  docType?: DocType;
  subtype?: Subtype;
  periodMonth?: string;
  connectionId?: string;
  folder?: string;
  target?: ChecklistTarget;
};

export type UploadMetadata = UploadPreset & { title?: string; issuedAt?: string };

export type UploadPayload = UploadMetadata & {
  /** Names the upload in lists until the server has stored it. */
  label: string;
  /** Shared by the uploads of one form, and copied to their results. */
  batchId: string;
  source: 'upload' | 'scan';
  /** For a scan: each page's clockwise rotation in degrees, comma-separated. */
  rotations?: string;
  password?: string;
};

export interface UploadResult {
  recordId: string;
  batchId: string;
  label: string;
  /** For a duplicate, the document that was already in the safe. */
  document: Document;
  isDuplicate: boolean;
  target?: ChecklistTarget;
}

/** The server assembles a scan before it answers. */
const PROCESSING_TIME_PER_FILE_MS = 1_000;

/** The uploads confirmed since launch. Only `uploadWrite` writes it. */
export const uploadResultsQuery = queryOptions({
  queryKey: ['uploadResults'],
  enabled: false,
  queryFn: (): UploadResult[] => [],
  initialData: [],
});

async function computeChecksums(fileStore: FileStore, files: LocalFile[]): Promise<string> {
  try {
    const checksums = await Promise.all(files.map(({ uri }) => fileStore.computeSha256(uri)));
    return checksums.join(',');
  } catch {
    throw new ApiError('local_file_missing');
  }
}

function omitEmptyFields(fields: Record<string, string | undefined>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields).filter((entry): entry is [string, string] => Boolean(entry[1])),
  );
}

export const uploadWrite: WriteOperation<UploadPayload> = {
  kind: 'document.upload',
  // `patchLibrary` shows each document, so nothing is refetched between the files of a batch.
  topics: [],
  batchTopics: ['documents', 'account', 'procedures', 'connections'],
  getLabel: ({ label }) => label,
  async sendWrite({ label, batchId, target, ...fields }, context) {
    const { recordId, files, signal, onProgress, services, transfers, queryClient } = context;
    const sha256 = await computeChecksums(services.fileStore, files);
    const { body: document } = await transfers.uploadFiles<Document>({
      route: '/documents',
      fields: omitEmptyFields({ ...fields, id: recordId, sha256 }),
      files,
      signal,
      onProgress,
      processingTimeMs: files.length * PROCESSING_TIME_PER_FILE_MS,
    });
    // A scan is stored as a new PDF, so only the server can check its pages.
    if (fields.source === 'upload' && document.sha256 !== sha256) {
      throw new ApiError('checksum_mismatch');
    }
    patchLibrary(queryClient, { items: [document] });
    // Status 200 also answers a retry whose first response was lost, so the id decides.
    const isDuplicate = document.id !== recordId;
    const result = { recordId, batchId, label, document, isDuplicate, target };
    queryClient.setQueryData(uploadResultsQuery.queryKey, (results = []) => [...results, result]);
  },
};
