import type { QueuedWrite } from '@liasse/core';
import type { RejectedFile } from './pickedFiles';
import { uploadWrite, type UploadPayload, type UploadResult } from './uploadWrite';

export type QueuedUpload = QueuedWrite<UploadPayload>;

/** One file of a submitted form: the record id of its queued write, or why it was not queued. */
export type BatchEntry = { recordId: string } | RejectedFile;

export type BatchItem = { key: string } & (
  | { state: 'queued'; upload: QueuedUpload }
  | { state: 'confirmed'; result: UploadResult }
  | { state: 'rejected'; file: RejectedFile }
);

export interface BatchSummary {
  status: 'sending' | 'waiting' | 'saved' | 'duplicate' | 'partial' | 'failed';
  confirmedCount: number;
  totalCount: number;
  /** 0 to 1. */
  progress: number;
}

export function isQueuedUpload(write: QueuedWrite): write is QueuedUpload {
  return write.kind === uploadWrite.kind;
}

/** Keeps the order of `entries`, and omits the uploads that the user has discarded. */
export function getBatchItems(
  entries: BatchEntry[],
  uploads: QueuedUpload[],
  results: UploadResult[],
): BatchItem[] {
  return entries.flatMap((entry, index): BatchItem[] => {
    const key = String(index);
    if ('reason' in entry) return [{ key, state: 'rejected', file: entry }];
    const result = results.find(({ recordId }) => recordId === entry.recordId);
    if (result) return [{ key, state: 'confirmed', result }];
    const upload = uploads.find(({ recordId }) => recordId === entry.recordId);
    return upload ? [{ key, state: 'queued', upload }] : [];
  });
}

export function summarizeBatch(items: BatchItem[], isOnline: boolean): BatchSummary {
  const results = items.flatMap((item) => (item.state === 'confirmed' ? item.result : []));
  const pendingUploads = items.flatMap((item) =>
    item.state === 'queued' && item.upload.status !== 'refused' ? item.upload : [],
  );
  const sentCount = pendingUploads.reduce((sum, { progress }) => sum + progress, results.length);

  function getStatus(): BatchSummary['status'] {
    if (pendingUploads.length > 0) {
      const isProgressing = pendingUploads.some(({ failureCount }) => failureCount === 0);
      return isOnline && isProgressing ? 'sending' : 'waiting';
    }
    if (results.length === 0) return 'failed';
    if (results.length < items.length) return 'partial';
    return results.every(({ isDuplicate }) => isDuplicate) ? 'duplicate' : 'saved';
  }

  return {
    status: getStatus(),
    confirmedCount: results.length,
    totalCount: items.length,
    progress: sentCount / Math.max(items.length, 1),
  };
}
