import { getBackoffMs } from '../backoff';
import { getErrorCode, isTransientError } from '../http/apiError';
import { Observable } from '../observable';
import type { KeyValueStore, LocalFile } from '../platform';
import { invalidateTopics, type Topic } from '../query/topics';
import { createUuid } from '../uuid';
import { createOutboxFile, loadRecords, saveRecords } from './queueStorage';
import type { OutboxFile, QueuedWrite, WriteContext, WriteOperation } from './writeOperation';

type QueueDependencies = Pick<WriteContext, 'services' | 'transfers' | 'queryClient'>;

export interface WriteRequest<Payload> {
  /** The id of the record that the write changes. Omit it to generate one for a new record. */
  recordId?: string;
  payload: Payload;
  /** A temporary file is moved to the outbox. */
  files?: (LocalFile | OutboxFile)[];
}

const WAITING = {
  status: 'waiting',
  errorCode: null,
  progress: 0,
  failureCount: 0,
  nextAttemptTime: 0,
} as const;

/** Uploads and edits are sent in parallel, one of each at a time. */
function getLane(write: QueuedWrite): 'upload' | 'edit' {
  return write.files.length > 0 ? 'upload' : 'edit';
}

/** The persistent offline writes of one account. */
export class WriteQueue {
  readonly writes: Observable<QueuedWrite[]>;
  private readonly operations = new Map<string, WriteOperation>();
  private readonly controllers = new Map<string, AbortController>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly accountId: string,
    private readonly dependencies: QueueDependencies,
  ) {
    this.writes = new Observable(
      loadRecords<QueuedWrite>(store, accountId).map((write) =>
        write.status === 'refused' ? write : { ...write, ...WAITING },
      ),
    );
  }

  /** A restored write waits until its operation is registered. */
  registerOperations(operations: WriteOperation[]): void {
    operations.forEach((operation) => this.operations.set(operation.kind, operation));
    this.sendDueWrites();
  }

  getOperation(kind: string): WriteOperation | undefined {
    return this.operations.get(kind);
  }

  /** Resolves once the write is stored, without waiting for the server. */
  async enqueue<Payload>(
    operation: WriteOperation<Payload>,
    { recordId, payload, files = [] }: WriteRequest<Payload>,
  ): Promise<QueuedWrite<Payload>> {
    const { clock, cryptography, fileStore } = this.dependencies.services;
    const outboxFiles: OutboxFile[] = [];
    for (const file of files) {
      outboxFiles.push('key' in file ? file : await createOutboxFile(fileStore, file));
    }
    const id = createUuid(cryptography);
    const write = {
      ...WAITING,
      id,
      kind: operation.kind,
      recordId: recordId ?? id,
      payload,
      files: outboxFiles,
      createdTime: clock.getTime(),
    };
    this.operations.set(operation.kind, operation);
    this.commitWrites([...this.writes.getValue(), write]);
    return write;
  }

  /** Sends a refused or waiting write again, with `changes` merged into its payload. */
  retry<Payload>(write: QueuedWrite<Payload>, changes?: Partial<Payload>): void {
    if (this.controllers.has(write.id)) return;
    const payload = changes ? { ...write.payload, ...changes } : write.payload;
    this.commitWrites(this.getUpdatedWrites(write.id, { ...WAITING, payload }));
  }

  async discard(write: QueuedWrite): Promise<void> {
    this.controllers.get(write.id)?.abort();
    await this.removeWrite(write);
  }

  /** Call it before queuing a deletion, which a refused write to the same record would block. */
  discardRefusedWrites(recordId: string): void {
    this.writes
      .getValue()
      .filter((write) => write.recordId === recordId && write.status === 'refused')
      .forEach((write) => void this.discard(write));
  }

  /** Ends every backoff: the network is back, or the app is in the foreground again. */
  resume(): void {
    this.commitWrites(
      this.writes
        .getValue()
        .map((write) => (write.nextAttemptTime > 0 ? { ...write, nextAttemptTime: 0 } : write)),
    );
  }

  /** Aborts the requests in flight. Stored writes stay for the account's next session. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.controllers.forEach((controller) => controller.abort());
  }

  private sendDueWrites(): void {
    const { clock, network } = this.dependencies.services;
    clearTimeout(this.retryTimer);
    if (this.isStopped || !network.isOnline()) return;

    const writes = this.writes.getValue();
    const busyLanes = new Set(writes.filter(({ status }) => status === 'sending').map(getLane));
    const seenRecordIds = new Set<string>();
    // Two records can share data, such as a procedure and its deadline's task, so an edit does not
    // overtake an earlier one of the same topic that is backing off.
    const delayedTopics = new Set<Topic>();
    let shortestDelayMs = Infinity;
    for (const write of writes) {
      const isFirstForRecord = !seenRecordIds.has(write.recordId);
      seenRecordIds.add(write.recordId);
      const operation = this.operations.get(write.kind);
      if (!operation || !isFirstForRecord || write.status !== 'waiting') continue;

      const lane = getLane(write);
      const topics = lane === 'edit' ? operation.topics : [];
      const delayMs = write.nextAttemptTime - clock.getTime();
      if (delayMs > 0) shortestDelayMs = Math.min(shortestDelayMs, delayMs);
      if (delayMs > 0 || topics.some((topic) => delayedTopics.has(topic))) {
        topics.forEach((topic) => delayedTopics.add(topic));
      } else if (!busyLanes.has(lane)) {
        busyLanes.add(lane);
        void this.sendWrite(write, operation);
      }
    }
    if (shortestDelayMs < Infinity) {
      this.retryTimer = setTimeout(() => this.sendDueWrites(), shortestDelayMs);
    }
  }

  private async sendWrite(write: QueuedWrite, operation: WriteOperation): Promise<void> {
    const { queryClient, services } = this.dependencies;
    const controller = new AbortController();
    const onProgress = (progress: number): void =>
      this.writes.setValue(this.getUpdatedWrites(write.id, { progress }));
    this.controllers.set(write.id, controller);
    this.writes.setValue(this.getUpdatedWrites(write.id, { status: 'sending' }));
    try {
      const files = await Promise.all(
        write.files.map(async ({ key, ...file }) => ({
          ...file,
          uri: await services.fileStore.getOutboxUri(key),
        })),
      );
      await operation.sendWrite(write.payload, {
        ...this.dependencies,
        recordId: write.recordId,
        signal: controller.signal,
        files,
        onProgress,
      });
      const batchTopics = this.isLastOfKind(write) ? (operation.batchTopics ?? []) : [];
      await invalidateTopics(queryClient, [...operation.topics, ...batchTopics]);
      if (!controller.signal.aborted) await this.removeWrite(write);
    } catch (error) {
      if (controller.signal.aborted) return;
      this.recordFailure(write, error);
      // The earlier writes of the batch left this refetch to the one that was refused.
      if (!isTransientError(error)) void invalidateTopics(queryClient, operation.batchTopics ?? []);
    } finally {
      this.controllers.delete(write.id);
    }
  }

  private isLastOfKind({ kind }: QueuedWrite): boolean {
    return !this.writes
      .getValue()
      .some((write) => write.kind === kind && write.status === 'waiting');
  }

  private recordFailure(write: QueuedWrite, error: unknown): void {
    const failureCount = write.failureCount + 1;
    const nextAttemptTime = this.dependencies.services.clock.getTime() + getBackoffMs(failureCount);
    const changes: Partial<QueuedWrite> = isTransientError(error)
      ? { ...WAITING, failureCount, nextAttemptTime }
      : { ...WAITING, status: 'refused', errorCode: getErrorCode(error) };
    this.commitWrites(this.getUpdatedWrites(write.id, changes));
  }

  private async removeWrite(write: QueuedWrite): Promise<void> {
    const { fileStore } = this.dependencies.services;
    this.commitWrites(this.writes.getValue().filter(({ id }) => id !== write.id));
    await Promise.all(write.files.map(({ key }) => fileStore.deleteFromOutbox(key)));
  }

  private getUpdatedWrites(id: string, changes: Partial<QueuedWrite>): QueuedWrite[] {
    return this.writes
      .getValue()
      .map((write) => (write.id === id ? { ...write, ...changes } : write));
  }

  private commitWrites(writes: QueuedWrite[]): void {
    saveRecords(this.store, this.accountId, writes);
    this.writes.setValue(writes);
    this.sendDueWrites();
  }
}
