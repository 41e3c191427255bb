import type { QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { AppErrorCode } from '../http/apiError';
import type { Transfers } from '../http/transfers';
import type { LocalFile, PlatformServices } from '../platform';
import type { Topic } from '../query/topics';

export interface WriteContext {
  recordId: string;
  /** The outbox copies of the files given to `enqueue`, in the same order. */
  files: LocalFile[];
  /** Aborted when the write is discarded or the session ends. */
  signal: AbortSignal;
  /** Takes 0 to 1. */
  onProgress: (fraction: number) => void;
  services: PlatformServices;
  transfers: Transfers;
  queryClient: QueryClient;
}

/** One kind of write that can wait offline. `Payload` must survive `JSON.stringify`. */
export interface WriteOperation<Payload = unknown> {
  /** Stored with each queued write, so it must not change between versions. */
  kind: string;
  /** Refetched before the write leaves the queue, so that an overlaid row does not flicker. */
  topics: Topic[];
  /** Refetched likewise, but only after the last of the waiting writes of this kind. */
  batchTopics?: Topic[];
  /** The write's title in the list of waiting changes. */
  getLabel(payload: Payload, t: TFunction): string;
  /** Must be idempotent: it runs again after a lost response or a kill. */
  sendWrite(payload: Payload, context: WriteContext): Promise<unknown>;
}

export interface OutboxFile {
  key: string;
  name: string;
  sizeBytes: number;
}

export interface QueuedWrite<Payload = unknown> {
  id: string;
  kind: string;
  /** Writes to one record are sent in order. */
  recordId: string;
  payload: Payload;
  files: OutboxFile[];
  createdTime: number;
  status: 'waiting' | 'sending' | 'refused';
  /** Set when `status` is `refused`. */
  errorCode: AppErrorCode | null;
  /** 0 to 1 while `status` is `sending`. */
  progress: number;
  failureCount: number;
  nextAttemptTime: number;
}

/** False for a refused write, which stays in the queue but must not be overlaid on server data. */
export function isPendingWrite({ status }: Pick<QueuedWrite, 'status'>): boolean {
  return status !== 'refused';
}
