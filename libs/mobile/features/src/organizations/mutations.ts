import {
  cancelConsent,
  completeConsent,
  createConnection,
  disconnectConnection,
  reconnectConnection,
  removeConnection,
  syncConnection,
  type Connection,
  type ConsentResponse,
  type LoginCredentials,
} from '@liasse/api-client';
import { invalidateTopics } from '@liasse/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { cacheConnection } from './queries';

type ConnectionMutation<Variables> = UseMutationResult<Connection, Error, Variables>;

function useConnectionMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Connection>,
): ConnectionMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (connection) => cacheConnection(queryClient, connection),
  });
}

/** `mutate(connectionId)` starts a sync, which has ended once `isSyncing` is false. */
export function useSyncConnection(): ConnectionMutation<string> {
  return useConnectionMutation((connectionId) => syncConnection(connectionId));
}

export interface ConnectRequest {
  orgId: string;
  /** Set to reconnect an existing connection. */
  connectionId?: string;
  credentials?: LoginCredentials;
}

export function useConnect(): ConnectionMutation<ConnectRequest> {
  return useConnectionMutation(({ orgId, connectionId, credentials }) =>
    connectionId
      ? reconnectConnection(connectionId, { credentials })
      : createConnection({ orgId, credentials }),
  );
}

export function useCompleteConsent(connectionId: string): ConnectionMutation<ConsentResponse> {
  return useConnectionMutation((response) => completeConsent(connectionId, response));
}

export function useCancelConsent(connectionId: string): ConnectionMutation<void> {
  return useConnectionMutation(() => cancelConsent(connectionId));
}

export interface EndConnectionRequest {
  /** `disconnect` keeps the organization's sheet; `remove` deletes it with its info entries. */
  kind: 'disconnect' | 'remove';
  shouldDeleteDocuments: boolean;
}

export function useEndConnection(
  connectionId: string,
): UseMutationResult<unknown, Error, EndConnectionRequest> {
  const queryClient = useQueryClient();
  return useMutation<unknown, Error, EndConnectionRequest>({
    mutationFn: ({ kind, shouldDeleteDocuments }) =>
      kind === 'disconnect'
        ? disconnectConnection(connectionId, { shouldDeleteDocuments })
        : removeConnection(connectionId, { shouldDeleteDocuments }),
    onSuccess: () =>
      void invalidateTopics(queryClient, ['connections', 'documents', 'tasks', 'account']),
  });
}
