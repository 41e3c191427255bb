import {
  cancelConsent,
  checkConnectionQuota,
  completeConsent,
  createConnection,
  disconnectConnection,
  reconnectConnection,
  removeConnection,
  syncConnection,
  type Connection,
  type ConsentResponse,
  type LoginCredentials,
  type Organization,
} from '@liasse/api-client';
import { ApiError, invalidateTopics } from '@liasse/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { cacheConnection, catalogueQuery } from './queries';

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

function sendConnectRequest({
  orgId,
  connectionId,
  credentials,
}: ConnectRequest): Promise<Connection> {
  return connectionId
    ? reconnectConnection(connectionId, { credentials })
    : createConnection({ orgId, credentials });
}

export function useConnect(): ConnectionMutation<ConnectRequest> {
  return useConnectionMutation(sendConnectRequest);
}

export interface PreparedConnection {
  organization: Organization;
  /** Omitted when the user must enter credentials first. */
  connection?: Connection;
}

/** Checks the quota, then connects at once if the organization takes no credentials. */
export function usePrepareConnection(): UseMutationResult<
  PreparedConnection,
  Error,
  ConnectRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(request) {
      await checkConnectionQuota(request.orgId);
      const { items } = await queryClient.ensureQueryData(catalogueQuery);
      const organization = items.find(({ id }) => id === request.orgId);
      if (!organization) throw new ApiError('not_found');
      if (organization.connectorKind === 'credentials') return { organization };

      const connection = await sendConnectRequest(request);
      cacheConnection(queryClient, connection);
      return { organization, connection };
    },
  });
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
