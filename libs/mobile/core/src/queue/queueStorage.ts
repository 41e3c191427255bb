import type { FileStore, KeyValueStore } from '../platform';
import type { QueuedWrite } from './writeOperation';

/** `store` holds one list per account id. */
export function loadWrites(store: KeyValueStore, accountId: string): QueuedWrite[] {
  return JSON.parse(store.getString(accountId) ?? '[]') as QueuedWrite[];
}

export function saveWrites(store: KeyValueStore, accountId: string, writes: QueuedWrite[]): void {
  if (writes.length === 0) store.remove(accountId);
  else store.setString(accountId, JSON.stringify(writes));
}

/** Deletes outbox files that no account's queue refers to, which a kill can leave behind. */
export async function deleteOrphanedFiles(
  store: KeyValueStore,
  fileStore: FileStore,
): Promise<void> {
  const writes = store.getKeys().flatMap((accountId) => loadWrites(store, accountId));
  const referencedKeys = new Set(writes.flatMap(({ files }) => files.map(({ key }) => key)));
  const orphanedKeys = (await fileStore.listOutboxKeys()).filter((key) => !referencedKeys.has(key));
  await Promise.all(orphanedKeys.map((key) => fileStore.deleteFromOutbox(key)));
}
