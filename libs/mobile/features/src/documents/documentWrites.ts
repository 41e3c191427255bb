import { deleteDocument, unlockDocument, updateDocument, type Document } from '@liasse/api-client';
import { ignoreNotFound, invalidateTopics, useQueuedWrites, useWriteQueue } from '@liasse/core';
import type { AppErrorCode, DateErrorCode, QueuedWrite, WriteOperation } from '@liasse/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { deleteCachedFiles } from './documentFiles';
import { patchLibrary } from './library';
import type { DocumentEdit, EditPayload } from './queuedChanges';

type DocumentReference = Pick<Document, 'id' | 'title'>;

/** The server's limit on a title and on a folder name. */
export const MAX_DOCUMENT_NAME_LENGTH = 200;

const FIELD_BY_ERROR_CODE: Partial<Record<AppErrorCode, keyof DocumentEdit>> = {
  date_in_future: 'issuedAt',
  issue_after_expiry: 'issuedAt',
  expiry_before_issue: 'expiresAt',
  period_in_future: 'periodMonth',
} satisfies Record<DateErrorCode, keyof DocumentEdit>;

export const editDocumentWrite: WriteOperation<EditPayload> = {
  kind: 'document.edit',
  topics: ['documents'],
  batchTopics: ['procedures', 'tasks'],
  getLabel: ({ title }, t) => t('documents.queue.edit', { title }),
  async sendWrite({ edit }, { recordId, signal, queryClient }) {
    patchLibrary(queryClient, { items: [await updateDocument(recordId, edit, { signal })] });
  },
};

export const deleteDocumentWrite: WriteOperation<{ title: string }> = {
  kind: 'document.delete',
  topics: ['documents'],
  batchTopics: ['procedures', 'shares', 'account'],
  getLabel: ({ title }, t) => t('documents.queue.delete', { title }),
  async sendWrite(_payload, { recordId, signal, queryClient, services }) {
    await deleteDocument(recordId, { signal }).catch(ignoreNotFound);
    patchLibrary(queryClient, { deletedIds: [recordId] });
    await deleteCachedFiles(recordId, queryClient, services.fileStore);
  },
};

function getRefusedField({ errorCode }: QueuedWrite): keyof DocumentEdit | undefined {
  return errorCode ? FIELD_BY_ERROR_CODE[errorCode] : undefined;
}

/** The date, if any, that the server refused in a queued edit of the document. */
export function useRefusedDate(
  documentId: string,
): { field: keyof DocumentEdit; errorCode: AppErrorCode } | undefined {
  // A refused write holds back the later ones, so only the first can be refused.
  const write = useQueuedWrites(editDocumentWrite).find(({ recordId }) => recordId === documentId);
  const field = write && getRefusedField(write);
  return field && write.errorCode ? { field, errorCode: write.errorCode } : undefined;
}

/** Queues the edit, which `useDocuments` shows at once. */
export function useUpdateDocument(): (document: DocumentReference, edit: DocumentEdit) => void {
  const queue = useWriteQueue();
  return ({ id, title }, edit) => {
    // An edit with a refused date would hold back its own correction.
    if (Object.values(FIELD_BY_ERROR_CODE).some((field) => field in edit)) {
      queue.writes
        .getValue()
        .filter((write) => write.recordId === id && getRefusedField(write))
        .forEach((write) => void queue.discard(write));
    }
    void queue.enqueue(editDocumentWrite, { recordId: id, payload: { title, edit } });
  };
}

export function useDeleteDocument(): (document: DocumentReference) => void {
  const queue = useWriteQueue();
  return ({ id, title }) => {
    queue.discardRefusedWrites(id);
    void queue.enqueue(deleteDocumentWrite, { recordId: id, payload: { title } });
  };
}

/** Takes the password. Not queued, so that the password is never stored on the phone. */
export function useUnlockDocument(): UseMutationResult<
  Document,
  Error,
  { documentId: string; password: string }
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ documentId, password }) => unlockDocument(documentId, { password }),
    onSuccess: (document) => {
      patchLibrary(queryClient, { items: [document] });
      void invalidateTopics(queryClient, ['documents', 'procedures']);
    },
  });
}
