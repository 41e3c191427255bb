import type { Connection } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useSyncConnection, useUpgrade, type PlanLimit } from '@liasse/features';
import { showFlashMessage, type ButtonAction } from '@liasse/ui';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppNavigation } from '../navigation/types';
import { useRequireOnline } from '../shared/onlineOnly';
import { useStartConnection } from './connect/useStartConnection';
import type { Remedy } from './statusViewModel';
import { useRefusalHandler } from './useRefusalHandler';

export type ConnectionActions = Record<Remedy, ButtonAction>;

function getBlockingLimit({ lastError, connectorKind }: Connection): PlanLimit {
  if (lastError === 'storage_full') return 'storage';
  return connectorKind === 'bank' ? 'banks' : 'connections';
}

/** Starts a sync, and reports its result if it succeeds while the screen is open. */
function useSyncNow(connection: Connection): Omit<ButtonAction, 'label'> {
  const { t } = useTranslation();
  const sync = useSyncConnection();
  const handleRefusal = useRefusalHandler();
  const initialDocumentCount = useRef(0);
  const hasEnded = sync.isSuccess && !connection.isSyncing;

  const reportResult = useEffectEvent(() => {
    sync.reset();
    if (connection.lastError) return;
    const count = Math.max(0, connection.documentCount - initialDocumentCount.current);
    const message = t('organizations.sheet.syncResult', { name: connection.orgName, count });
    showFlashMessage({ message, tone: 'success' });
  });
  useEffect(() => {
    if (hasEnded) reportResult();
  }, [hasEnded]);

  function syncNow(): void {
    initialDocumentCount.current = connection.documentCount;
    sync.mutate(connection.id, { onError: (error) => handleRefusal(error, syncNow) });
  }
  return { onPress: syncNow, busy: sync.isPending };
}

export function useConnectionActions(connection: Connection): ConnectionActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireOnline = useRequireOnline();
  const { showUpgrade } = useUpgrade();
  const { startConnection, pendingOrgId } = useStartConnection();
  const syncNow = useSyncNow(connection);
  const { id: connectionId, orgId, consentRequest: request } = connection;

  const reconnect = {
    onPress: () => startConnection({ orgId, connectionId }),
    busy: pendingOrgId !== undefined,
  };

  function resumeConsent(): void {
    if (request) navigation.navigate('Consent', { connectionId, request, isNewConnection: false });
  }

  function createAction(
    remedy: Remedy,
    { onPress, busy }: Omit<ButtonAction, 'label'>,
  ): ButtonAction {
    return { label: t(`organizations.remedies.${remedy}`), onPress: requireOnline(onPress), busy };
  }

  return {
    connect: createAction('connect', reconnect),
    reconnect: createAction('reconnect', reconnect),
    consent: createAction('consent', { onPress: resumeConsent }),
    sync: createAction('sync', syncNow),
    upgrade: createAction('upgrade', {
      onPress: () => showUpgrade({ limit: getBlockingLimit(connection) }),
    }),
  };
}
