import { useAccountScope, useQueuedWrites, useWriteQueue } from '@liasse/core';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CheckedFile } from './pickedFiles';
import type { ScanPage } from './scanPages';
import type { BatchEntry, QueuedUpload } from './uploadBatch';
import { uploadResultsQuery, uploadWrite } from './uploadWrite';
import type { UploadMetadata, UploadPreset, UploadResult } from './uploadWrite';

export type UploadDestination = Pick<UploadPreset, 'connectionId' | 'folder'>;

/** The unconfirmed uploads, oldest first. An omitted part of `destination` matches any value. */
export function useQueuedUploads({ connectionId, folder }: UploadDestination = {}): QueuedUpload[] {
  return useQueuedWrites(uploadWrite).filter(
    ({ payload }) =>
      (!connectionId || payload.connectionId === connectionId) &&
      (!folder || payload.folder === folder),
  );
}

export function useUploadResults(): UploadResult[] {
  return useQuery(uploadResultsQuery).data;
}

/** Queues each accepted file as its own write, so that a refusal does not affect the others. */
export function useQueueFiles(
  batchId: string,
): UseMutationResult<BatchEntry[], Error, { files: CheckedFile[]; metadata: UploadMetadata }> {
  const queue = useWriteQueue();

  async function queueFile(file: CheckedFile, metadata: UploadMetadata): Promise<BatchEntry> {
    if ('reason' in file) return file;
    try {
      const { recordId } = await queue.enqueue(uploadWrite, {
        payload: { ...metadata, batchId, label: file.name, source: 'upload' },
        files: [file.file],
      });
      return { recordId };
    } catch {
      return { name: file.name, reason: 'copy_failed' };
    }
  }

  return useMutation({
    async mutationFn({ files, metadata }) {
      const entries = [];
      for (const file of files) entries.push(await queueFile(file, metadata));
      return entries;
    },
  });
}

export function useQueueScan(
  batchId: string,
): UseMutationResult<
  BatchEntry,
  Error,
  { pages: ScanPage[]; label: string; metadata: UploadMetadata }
> {
  const { writeQueue, draftStore } = useAccountScope();

  return useMutation({
    async mutationFn({ pages, label, metadata }) {
      const rotations = pages.map(({ rotation }) => rotation).join(',');
      const { recordId } = await writeQueue.enqueue(uploadWrite, {
        payload: { ...metadata, batchId, label, source: 'scan', rotations },
        files: pages.map(({ file }) => file),
      });
      draftStore.removeDraft(batchId);
      return { recordId };
    },
  });
}

/** Returns a function that resends every upload refused because the safe was full. */
export function useRetryQuotaRefusals(): () => void {
  const queue = useWriteQueue();
  return useCallback(() => {
    const writes = queue.writes.getValue().filter(({ errorCode }) => errorCode === 'quota_storage');
    writes.forEach((write) => queue.retry(write));
  }, [queue]);
}
