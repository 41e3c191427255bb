import type { QueryClient } from '@tanstack/react-query';
import type { Transfers } from '../http/transfers';
import type { PlatformServices, Unsubscribe } from '../platform';
import { persistQueries } from '../query/persistence';
import { createQueryClient } from '../query/queryClient';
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
  /** Restores the cached queries, and stores their later changes. Only the first call counts. */
  startPersistence(): void;
  stop(): void;
  /** Deletes the cached data and the account's preferences, but not its queued writes. */
  clearData(): void;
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
  const writeQueue = new WriteQueue(openStore(QUEUE_STORE_ID), accountId, dependencies);

  return {
    accountId,
    email,
    store: new TypedStore(valueStore),
    queryClient,
    writeQueue,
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
  };
}
