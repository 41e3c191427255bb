import { Observable } from '../observable';
import type { FileStore, KeyValueStore } from '../platform';
import { loadRecords, saveRecords } from './queueStorage';
import type { OutboxFile } from './writeOperation';

/** Input that has not been queued yet, and whose files may be the only copy. */
export interface Draft<Payload = unknown> {
  id: string;
  /** Must survive `JSON.stringify`. */
  payload: Payload;
  files: OutboxFile[];
}

/** The drafts of one account. They share the write queue's store, and so its lifetime. */
export class DraftStore {
  readonly drafts: Observable<Draft[]>;
  private readonly storeKey: string;

  constructor(
    private readonly store: KeyValueStore,
    accountId: string,
    private readonly fileStore: FileStore,
  ) {
    this.storeKey = `${accountId}/drafts`;
    this.drafts = new Observable(loadRecords<Draft>(store, this.storeKey));
  }

  saveDraft(draft: Draft): void {
    this.commitDrafts([...this.getOtherDrafts(draft.id), draft]);
  }

  /** Leaves the draft's files in the outbox, for the write that was made from it. */
  removeDraft(id: string): void {
    this.commitDrafts(this.getOtherDrafts(id));
  }

  async discardDraft({ id, files }: Pick<Draft, 'id' | 'files'>): Promise<void> {
    this.removeDraft(id);
    await Promise.all(files.map(({ key }) => this.fileStore.deleteFromOutbox(key)));
  }

  private getOtherDrafts(id: string): Draft[] {
    return this.drafts.getValue().filter((draft) => draft.id !== id);
  }

  private commitDrafts(drafts: Draft[]): void {
    saveRecords(this.store, this.storeKey, drafts);
    this.drafts.setValue(drafts);
  }
}
