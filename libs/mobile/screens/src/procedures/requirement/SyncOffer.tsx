import { useErrorMessage, useFormatters, useTranslation } from '@liasse/core';
import { useConnection, useSyncConnection } from '@liasse/features';
import { Button, showFlashMessage, Stack, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/types';
import { useRequireOnline } from '../../shared/onlineOnly';

/** Offers to fetch a newer document from the organization that issued the nearest one. */
export function SyncOffer({ connectionId }: { connectionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const navigation = useAppNavigation();
  const requireOnline = useRequireOnline();
  const getErrorMessage = useErrorMessage();
  const connection = useConnection(connectionId).data;
  const sync = useSyncConnection();
  if (!connection) return null;

  const { orgName: name, canSync, isSyncing, lastSyncAt, lastError } = connection;
  const isSynced = sync.isSuccess && !isSyncing;

  function getMessage(): string {
    if (isSynced && lastError) return t('procedures.row.syncFailed', { name });
    return isSynced && lastSyncAt
      ? t('procedures.row.synced', { name, time: formatRelativeTime(lastSyncAt) })
      : t('procedures.row.syncHint', { name });
  }

  function startSync(): void {
    sync.mutate(connectionId, {
      onError: (error) => showFlashMessage({ message: getErrorMessage(error), tone: 'error' }),
    });
  }

  return (
    <Stack direction="row" gap="sm" justify="space-between" wrap>
      <Text variant="caption" color="textMuted" style={styles.message}>
        {getMessage()}
      </Text>
      {canSync || isSyncing ? (
        <Button
          compact
          variant="secondary"
          icon="refresh-cw"
          label={t('procedures.row.sync')}
          accessibilityLabel={t('procedures.row.syncOrganization', { name })}
          busy={sync.isPending || isSyncing}
          onPress={requireOnline(startSync)}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="plug"
          label={t('procedures.row.reconnect')}
          onPress={() => navigation.navigate('Organization', { connectionId })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1, flexShrink: 1, flexBasis: 120 } });
