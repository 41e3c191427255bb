import {
  deleteInfoEntry,
  listInfoEntries,
  saveInfoEntry,
  type InfoEntry,
  type InfoEntryFields,
} from '@liasse/api-client';
import {
  ignoreNotFound,
  isPendingWrite,
  useQueuedWrites,
  type QueuedWrite,
  type WriteOperation,
} from '@liasse/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export interface LocalInfoEntry extends InfoEntryFields {
  id: string;
  isQueued: boolean;
}

export const saveInfoEntryWrite: WriteOperation<InfoEntryFields> = {
  kind: 'infoEntry.save',
  topics: ['connections'],
  getLabel: ({ label }, t) => t('organizations.info.saveLabel', { label }),
  sendWrite: (fields, { recordId, signal }) => saveInfoEntry(recordId, fields, { signal }),
};

export const deleteInfoEntryWrite: WriteOperation<{ label: string }> = {
  kind: 'infoEntry.delete',
  topics: ['connections'],
  getLabel: ({ label }, t) => t('organizations.info.deleteLabel', { label }),
  sendWrite: (_payload, { recordId, signal }) =>
    deleteInfoEntry(recordId, { signal }).catch(ignoreNotFound),
};

function overlayWrites(
  entries: InfoEntry[],
  saves: QueuedWrite<InfoEntryFields>[],
  deletions: QueuedWrite[],
): LocalInfoEntry[] {
  const entriesById = new Map<string, LocalInfoEntry>(
    entries.map((entry) => [entry.id, { ...entry, isQueued: false }]),
  );
  for (const { recordId, payload } of saves.filter(isPendingWrite)) {
    entriesById.set(recordId, { ...payload, id: recordId, isQueued: true });
  }
  for (const { recordId } of deletions.filter(isPendingWrite)) entriesById.delete(recordId);
  return [...entriesById.values()];
}

/** The entries of every connection, oldest first, with queued writes applied. */
export function useInfoEntries(): UseQueryResult<LocalInfoEntry[]> {
  const saves = useQueuedWrites(saveInfoEntryWrite);
  const deletions = useQueuedWrites(deleteInfoEntryWrite);
  return useQuery({
    queryKey: ['connections', 'infoEntries'],
    queryFn: ({ signal }) => listInfoEntries({ signal }),
    select: ({ items }) => overlayWrites(items, saves, deletions),
  });
}
