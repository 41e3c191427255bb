import type { Connection } from '@liasse/api-client';
import { useErrorMessage, useTranslation } from '@liasse/core';
import { useEndConnection, type EndConnectionRequest } from '@liasse/features';
import { Card, ConfirmSheet, ListRow, showFlashMessage } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';

interface EndConnectionSheetProps {
  connection: Connection;
  /** The sheet is closed while undefined. */
  kind: EndConnectionRequest['kind'] | undefined;
  onClose: () => void;
}

export function EndConnectionSheet(props: EndConnectionSheetProps): ReactElement {
  const { connection, kind = 'disconnect' } = props;
  const { orgName: name, documentCount: count } = connection;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const endConnection = useEndConnection(connection.id);
  const [shouldDeleteDocuments, setShouldDeleteDocuments] = useState(false);

  function closeSheet(): void {
    props.onClose();
    setShouldDeleteDocuments(false);
    endConnection.reset();
  }

  // Not a `mutate` callback: a live update can unmount this sheet before the response arrives.
  function handleSuccess(): void {
    closeSheet();
    showFlashMessage({ message: t(`organizations.end.${kind}.done`, { name }), tone: 'success' });
    if (kind === 'remove' && navigation.isFocused()) navigation.goBack();
  }

  return (
    <ConfirmSheet
      visible={props.kind !== undefined}
      onClose={closeSheet}
      title={t(`organizations.end.${kind}.title`, { name })}
      removed={[t(`organizations.end.${kind}.removed`)]}
      kept={[t(`organizations.end.${kind}.kept`)]}
      confirm={{
        label: t(`organizations.end.${kind}.action`),
        busy: endConnection.isPending,
        onPress: () =>
          void endConnection
            .mutateAsync({ kind, shouldDeleteDocuments })
            .then(handleSuccess, () => undefined),
      }}
      error={endConnection.error ? getErrorMessage(endConnection.error) : undefined}
      cancelLabel={t('common.cancel')}
      closeLabel={t('common.close')}
    >
      {count > 0 && (
        <Card>
          <ListRow
            title={t('organizations.end.keepDocuments', { count })}
            subtitle={t('organizations.end.keepHint')}
            selectionRole="radio"
            selected={!shouldDeleteDocuments}
            onPress={() => setShouldDeleteDocuments(false)}
          />
          <ListRow
            title={t('organizations.end.deleteDocuments', { count })}
            subtitle={t('organizations.end.deleteHint')}
            subtitleTone={shouldDeleteDocuments ? 'error' : undefined}
            selectionRole="radio"
            selected={shouldDeleteDocuments}
            onPress={() => setShouldDeleteDocuments(true)}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
