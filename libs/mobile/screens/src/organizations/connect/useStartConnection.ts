import type { Connection } from '@liasse/api-client';
import { createUuid, usePlatform } from '@liasse/core';
import { usePrepareConnection, type ConnectRequest } from '@liasse/features';
import { CommonActions } from '@react-navigation/native';
import { useAppNavigation } from '../../navigation/types';
import { useRefusalHandler } from '../useRefusalHandler';

const FLOW_ROUTE_NAMES = new Set(['Catalogue', 'Credentials', 'Consent']);

/** Replaces the connect flow's screens with the organization's sheet, unless it is under them. */
export function useFinishConnection(): (connection: Connection) => void {
  const navigation = useAppNavigation();
  const { cryptography } = usePlatform();

  return ({ id: connectionId }) =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => !FLOW_ROUTE_NAMES.has(name));
      if (routes.at(-1)?.name !== 'Organization') {
        const key = `Organization-${createUuid(cryptography)}`;
        routes.push({ key, name: 'Organization', params: { connectionId } });
      }
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}

interface ConnectionStarter {
  startConnection: (request: ConnectRequest) => void;
  pendingOrgId: string | undefined;
}

/** Checks the quota, then opens the step that the organization's connector needs. */
export function useStartConnection(): ConnectionStarter {
  const navigation = useAppNavigation();
  const prepare = usePrepareConnection();
  const finishConnection = useFinishConnection();
  const handleRefusal = useRefusalHandler();

  function startConnection(request: ConnectRequest): void {
    const { connectionId } = request;
    if (prepare.isPending) return;
    prepare.mutate(request, {
      onError: (error) => handleRefusal(error, () => startConnection(request)),
      onSuccess: ({ organization, connection }) => {
        if (!connection) {
          navigation.navigate('Credentials', { organization, connectionId });
        } else if (connection.consentRequest) {
          navigation.navigate('Consent', {
            connectionId: connection.id,
            request: connection.consentRequest,
            isNewConnection: connectionId === undefined,
          });
        } else {
          finishConnection(connection);
        }
      },
    });
  }

  return { startConnection, pendingOrgId: prepare.isPending ? prepare.variables.orgId : undefined };
}
