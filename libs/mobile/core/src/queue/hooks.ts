import { useMemo, useSyncExternalStore } from 'react';
import { useObservable } from '../observable';
import { useAccountScope } from '../runtime/context';
import type { Draft } from './draftStore';
import type { QueuedWrite, WriteOperation } from './writeOperation';
import type { WriteQueue } from './writeQueue';

export function useWriteQueue(): WriteQueue {
  return useAccountScope().writeQueue;
}

export function useDrafts(): Draft[] {
  return useObservable(useAccountScope().draftStore.drafts);
}

/** Every unconfirmed write, oldest first. Changes on each progress event. */
export function useAllQueuedWrites(): QueuedWrite[] {
  return useObservable(useWriteQueue().writes);
}

/**
 * The unconfirmed writes of `operation`, oldest first, for a list to overlay on server data.
 * The array keeps its identity while other kinds of write change.
 */
export function useQueuedWrites<Payload>(
  operation: WriteOperation<Payload>,
): QueuedWrite<Payload>[] {
  const { writes } = useWriteQueue();
  const getSnapshot = useMemo(
    () => createSelector(writes.getValue, operation.kind),
    [writes, operation.kind],
  );
  return useSyncExternalStore(writes.subscribe, getSnapshot) as QueuedWrite<Payload>[];
}

function createSelector(getWrites: () => QueuedWrite[], kind: string): () => QueuedWrite[] {
  let selection: QueuedWrite[] = [];
  return () => {
    const matches = getWrites().filter((write) => write.kind === kind);
    const isUnchanged =
      matches.length === selection.length &&
      matches.every((write, index) => write === selection[index]);
    if (!isUnchanged) selection = matches;
    return selection;
  };
}
