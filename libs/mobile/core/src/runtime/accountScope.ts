import type { QueryClient } from '@tanstack/react-query';
import type { Transfers } from '../http/transfers';
import type { PlatformServices, Unsubscribe } from '../platform';
import { persistQueries } from '../query/persistence';
import { createQueryClient } from '../query/queryClient';
import { DraftStore } from '../queue/draftStore';
import { WriteQueue } from '../queue/writeQueue';
import type { OpenStore } from '../storage/encryptedStores';
import { TypedStore } from '../storage/typedStore';

export const QUEUE_STORE_ID = 'queue';

/** Everything that belongs to the signed-in account. Nothing in it is reused by the next one. */
export interface AccountScope {
  accountId: string;
  email: string;
  store: TypedStore;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  draftStore: DraftStore;
  /** Restores the cached queries, and stores their later changes. Only the first call counts. */
  startPersistence(): void;
  stop(): void;
  /** Deletes the cached data and the account's preferences, but not its writes or drafts. */
  clearData(): void;
  discardUnsentData(): void;
}

export function openAccountScope(
  { accountId, email }: { accountId: string; email: string },
  services: PlatformServices,
  transfers: Transfers,
  openStore: OpenStore,
): AccountScope {
  const valueStore = openStore(`account-${accountId}`);
  const queryStore = openStore(`queries-${accountId}`);
  const queryClient = createQueryClient();
  let stopPersistence: Unsubscribe | undefined;
  const dependencies = { services, transfers, queryClient };
  const queueStore = openStore(QUEUE_STORE_ID);
  const writeQueue = new WriteQueue(queueStore, accountId, dependencies);
  const draftStore = new DraftStore(queueStore, accountId, services.fileStore);

  return {
    accountId,
    email,
    store: new TypedStore(valueStore),
    queryClient,
    writeQueue,
    draftStore,
    startPersistence() {
      stopPersistence ??= persistQueries(queryClient, queryStore, services.appVersion);
    },
    stop() {
      writeQueue.stop();
      stopPersistence?.();
      queryClient.clear();
    },
    clearData() {
      valueStore.clear();
      queryStore.clear();
    },
    discardUnsentData() {
      writeQueue.writes.getValue().forEach((write) => void writeQueue.discard(write));
      draftStore.drafts.getValue().forEach((draft) => void draftStore.discardDraft(draft));
    },
  };
}
