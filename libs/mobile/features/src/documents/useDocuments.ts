import { useQueuedWrites } from '@liasse/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { deleteDocumentWrite, editDocumentWrite } from './documentWrites';
import { libraryQuery, type Library } from './library';
import { overlayQueuedChanges, type LibraryDocument } from './queuedChanges';

const PROCESSING_POLL_INTERVAL_MS = 3000;

/** The whole library, newest first, with queued edits and deletions applied. */
export function useDocuments(): UseQueryResult<LibraryDocument[]> {
  const editWrites = useQueuedWrites(editDocumentWrite);
  const deleteWrites = useQueuedWrites(deleteDocumentWrite);
  const select = useCallback(
    ({ items }: Library) => overlayQueuedChanges(items, editWrites, deleteWrites),
    [editWrites, deleteWrites],
  );
  return useQuery({ ...libraryQuery, select });
}

/** Keeps the library current whichever tab is open, so that it is complete when offline. */
export function useLibrarySync(): void {
  useQuery({
    ...libraryQuery,
    // Without the live-update socket, nothing else would end a document's "Reading…".
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ processingState }) => processingState === 'pending')
        ? PROCESSING_POLL_INTERVAL_MS
        : false,
  });
}

/** True while the library lacks pages that the server has announced. */
export function useIsLibraryPartial(): boolean {
  return useQuery({ ...libraryQuery, select: ({ hasMore }) => hasMore }).data ?? false;
}

export interface DocumentResult extends Pick<
  UseQueryResult,
  'error' | 'isError' | 'isPaused' | 'refetch'
> {
  /** Undefined while loading; null once a refetch has confirmed that it does not exist. */
  data: LibraryDocument | null | undefined;
}

/** Scans the library: a list should call `useDocuments` once instead of this in each row. */
export function useDocument(documentId: string): DocumentResult {
  const { data: documents, error, isError, isPaused, refetch } = useDocuments();
  const [confirmedAbsentId, setConfirmedAbsentId] = useState<string>();
  const document = documents?.find(({ id }) => id === documentId);
  const hasQueuedDeletion = useQueuedWrites(deleteDocumentWrite).some(
    ({ recordId }) => recordId === documentId,
  );
  const isAbsent = !document && !isError;

  // A document that was just uploaded, collected or bundled may be newer than the cache.
  useEffect(() => {
    if (!isAbsent) return;
    void refetch().then(({ isSuccess }) => isSuccess && setConfirmedAbsentId(documentId));
  }, [isAbsent, documentId, refetch]);

  const isDeleted = hasQueuedDeletion || confirmedAbsentId === documentId;
  return { data: document ?? (isDeleted ? null : undefined), error, isError, isPaused, refetch };
}
