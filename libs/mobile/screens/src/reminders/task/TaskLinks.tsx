import { useTranslation } from '@liasse/core';
import {
  getProcedureTitle,
  useConnections,
  useProcedures,
  type ListedTask,
} from '@liasse/features';
import { Card, IconTile, ListRow, Monogram } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';

/** The procedure, organization or identity document that `task` belongs to. */
export function TaskLinks({ task }: { task: ListedTask }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { procedureId, connectionId, documentId } = task;
  const procedure = useProcedures().data?.find(({ id }) => id === procedureId);
  const connection = useConnections().data?.find(({ id }) => id === connectionId);

  if (!procedureId && !connection && !documentId) return null;
  return (
    <Card>
      {procedureId && (
        <ListRow
          chevron
          leading={<IconTile icon="list-checks" tone="primary" />}
          title={t('reminders.task.openProcedure')}
          subtitle={procedure && getProcedureTitle(procedure, t)}
          onPress={() => navigation.navigate('Checklist', { procedureId })}
        />
      )}
      {connection && (
        <ListRow
          chevron
          leading={<Monogram name={connection.monogram} universe={connection.universe} />}
          title={t('reminders.task.openOrganization')}
          subtitle={connection.orgName}
          onPress={() => navigation.navigate('Organization', { connectionId: connection.id })}
        />
      )}
      {documentId && (
        <ListRow
          chevron
          leading={<IconTile icon="id-card" tone="primary" />}
          title={t('reminders.task.openDocument')}
          onPress={() => navigation.navigate('DocumentViewer', { documentId })}
        />
      )}
    </Card>
  );
}
