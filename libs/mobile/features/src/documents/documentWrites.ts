import { deleteDocument, unlockDocument, updateDocument, type Document } from '@liasse/api-client';
import { ignoreNotFound, invalidateTopics, useWriteQueue, type WriteOperation } from '@liasse/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { deleteCachedFiles } from './documentFiles';
import { patchLibrary } from './library';
import type { DocumentEdit, EditPayload } from './queuedChanges';

type DocumentReference = Pick<Document, 'id' | 'title'>;

/** The server's limit on a title and on a folder name. */
export const MAX_DOCUMENT_NAME_LENGTH = 200;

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

/** Queues the edit, which `useDocuments` shows at once. */
export function useUpdateDocument(): (document: DocumentReference, edit: DocumentEdit) => void {
  const queue = useWriteQueue();
  return ({ id, title }, edit) =>
    void queue.enqueue(editDocumentWrite, { recordId: id, payload: { title, edit } });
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
