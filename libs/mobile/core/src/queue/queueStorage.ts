import type { FileStore, KeyValueStore, LocalFile } from '../platform';
import type { OutboxFile } from './writeOperation';

/** A queued write or a draft. */
interface OutboxRecord {
  files: OutboxFile[];
}

/** `store` holds one list of writes, and one of drafts, per account. */
export function loadRecords<Item extends OutboxRecord>(store: KeyValueStore, key: string): Item[] {
  return JSON.parse(store.getString(key) ?? '[]') as Item[];
}

export function saveRecords(store: KeyValueStore, key: string, records: OutboxRecord[]): void {
  if (records.length === 0) store.remove(key);
  else store.setString(key, JSON.stringify(records));
}

export async function createOutboxFile(fileStore: FileStore, file: LocalFile): Promise<OutboxFile> {
  return { key: await fileStore.moveToOutbox(file), name: file.name, sizeBytes: file.sizeBytes };
}

/** Deletes outbox files that no write or draft refers to, which a kill can leave behind. */
export async function deleteOrphanedFiles(
  store: KeyValueStore,
  fileStore: FileStore,
): Promise<void> {
  const records = store.getKeys().flatMap((key) => loadRecords(store, key));
  const referencedKeys = new Set(records.flatMap(({ files }) => files.map(({ key }) => key)));
  const orphanedKeys = (await fileStore.listOutboxKeys()).filter((key) => !referencedKeys.has(key));
  await Promise.all(orphanedKeys.map((key) => fileStore.deleteFromOutbox(key)));
}
