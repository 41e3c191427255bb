import type { Procedure } from '@liasse/api-client';
import {
  describeProcedure,
  getProcedureStatus,
  getTemplateTitle,
  useQueuedProcedureWrites,
  useWordingContext,
} from '@liasse/features';
import { ListRow, Stack, StatusPill } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { QueuedIcon } from '../../shared/QueuedIcon';
import { TemplateTile } from '../icons';
import { ProcedureRing } from '../ProcedureRing';

export function ProcedureRow({ procedure }: { procedure: Procedure }): ReactElement {
  const context = useWordingContext();
  const { t } = context;
  const navigation = useAppNavigation();
  const isQueued = useQueuedProcedureWrites(procedure.id).length > 0;
  const isClosed = procedure.state === 'closed';

  return (
    <ListRow
      title={getTemplateTitle(procedure.templateCode, t)}
      subtitle={describeProcedure(procedure, context)}
      leading={
        isClosed ? (
          <TemplateTile code={procedure.templateCode} />
        ) : (
          <ProcedureRing procedure={procedure} checkWhenComplete />
        )
      }
      trailing={
        <Stack direction="row" gap="sm">
          {isQueued && <QueuedIcon />}
          {!isClosed && <StatusPill {...getProcedureStatus(procedure, t)} />}
        </Stack>
      }
      chevron={isClosed}
      onPress={() => navigation.navigate('Checklist', { procedureId: procedure.id })}
    />
  );
}
