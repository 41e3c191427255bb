import type { Procedure } from '@liasse/api-client';
import { useIsOnline, useTranslation } from '@liasse/core';
import { getTemplateTitle, useProcedures, useQueuedProcedureCreations } from '@liasse/features';
import { ListState, Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ConnectionStrip } from '../shared/ConnectionStrip';
import { useListState } from '../shared/QueryState';
import { useBackAction } from '../shared/useBackAction';

interface ProcedureLoaderProps {
  procedureId: string;
  children: (procedure: Procedure) => ReactElement;
}

/** Renders `children` with the procedure, or else a whole screen that says why it is absent. */
export function ProcedureLoader({ procedureId, children }: ProcedureLoaderProps): ReactElement {
  const { t } = useTranslation();
  const back = useBackAction();
  const isOnline = useIsOnline();
  const query = useProcedures();
  const creation = useQueuedProcedureCreations().find(({ id }) => id === procedureId);
  const stateKey = creation ? 'queued' : 'missing';
  const listState = useListState(query, {
    isEmpty: true,
    loading: { rowCount: 4, leading: 'thumbnail' },
    empty: {
      icon: creation ? 'cloud-upload' : 'list-checks',
      title: t(`procedures.checklist.${stateKey}Title`),
      message: t(`procedures.checklist.${stateKey}`),
    },
  });

  const procedure = query.data?.find(({ id }) => id === procedureId);
  if (procedure) return children(procedure);

  const isLoading = query.isFetching || (isOnline && creation?.hasFailed === false);
  const settledStatus = creation ? 'empty' : listState.status;
  return (
    <Screen
      back={back}
      title={creation && getTemplateTitle(creation.templateCode, t)}
      subtitle={creation?.label ?? undefined}
      banner={<ConnectionStrip />}
    >
      <ListState {...listState} status={isLoading ? 'loading' : settledStatus} />
    </Screen>
  );
}
