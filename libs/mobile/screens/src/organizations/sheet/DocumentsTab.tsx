import { useFormatters, useTranslation } from '@liasse/core';
import { useDocuments, useNewDocumentIds, useQueuedUploads } from '@liasse/features';
import { ActionRow, Card, CardList, ListState, Notice, StatusPill, type Action } from '@liasse/ui';
import { useMemo, type ReactElement } from 'react';
import { DocumentRow } from '../../documents/DocumentRow';
import { QueuedUploads } from '../../intake/QueuedUploads';
import { useAppNavigation } from '../../navigation/types';
import { useListState } from '../../shared/QueryState';
import { useRefresh } from '../../shared/useRefresh';
import { BankAccounts } from '../BankAccounts';
import { ConnectionNotice, type ConnectionNoticeProps } from '../ConnectionNotice';
import { groupByYear } from './documentSections';

export interface DocumentsTabProps extends ConnectionNoticeProps {
  addDocumentAction: Action;
}

export function DocumentsTab({
  connection,
  actions,
  addDocumentAction,
}: DocumentsTabProps): ReactElement {
  const { id, orgName: name, skippedDocumentCount, consentExpiresAt } = connection;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const query = useDocuments();
  const newIds = useNewDocumentIds(id);
  const hasQueuedUploads = useQueuedUploads({ connectionId: id }).length > 0;
  const sections = useMemo(
    () => groupByYear(query.data?.filter(({ connectionId }) => connectionId === id) ?? []),
    [query.data, id],
  );
  const listState = useListState(query, {
    isEmpty: true,
    loading: { leading: 'thumbnail', rowCount: 3 },
    empty: {
      icon: 'inbox',
      title: t('organizations.sheet.emptyTitle'),
      message: t('organizations.sheet.emptyMessage', { name }),
      action: addDocumentAction,
    },
  });

  return (
    <CardList
      sections={sections}
      getKey={(document) => document.id}
      renderItem={(document) => (
        <DocumentRow
          hideYear
          document={document}
          trailing={
            newIds.has(document.id) && <StatusPill tone="primary" label={t('organizations.new')} />
          }
          onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        />
      )}
      header={
        <>
          {connection.isSyncing && (
            <Notice
              tone="primary"
              icon="refresh-cw"
              message={t('organizations.sheet.collecting')}
            />
          )}
          <ConnectionNotice connection={connection} actions={actions} />
          {skippedDocumentCount > 0 && (
            <Notice
              plain
              tone="warning"
              message={t('organizations.sheet.skipped', { count: skippedDocumentCount })}
            />
          )}
          <BankAccounts
            title={t('organizations.bank.accounts')}
            accounts={connection.bankAccounts}
          />
          {consentExpiresAt && connection.state === 'active' && (
            <Notice
              plain
              icon="shield-check"
              message={t('organizations.sheet.consentUntil', {
                date: formatDate(consentExpiresAt, 'long'),
              })}
            />
          )}
          <QueuedUploads connectionId={id} />
        </>
      }
      footer={
        sections.length > 0 && (
          <Card>
            <ActionRow icon="plus" {...addDocumentAction} />
          </Card>
        )
      }
      empty={
        !hasQueuedUploads && (
          <ListState {...listState} status={connection.isSyncing ? 'loading' : listState.status} />
        )
      }
      {...useRefresh(['connections', 'documents'])}
    />
  );
}
