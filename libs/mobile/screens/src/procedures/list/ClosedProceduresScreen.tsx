import { useTranslation } from '@liasse/core';
import { useProcedures } from '@liasse/features';
import { CardList, ListState, Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useListState } from '../../shared/QueryState';
import { useBackAction } from '../../shared/useBackAction';
import { ProcedureRow } from './ProcedureRow';

export function ClosedProceduresScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProcedures();
  const procedures = query.data?.filter(({ state }) => state === 'closed') ?? [];
  const listState = useListState(query, {
    isEmpty: procedures.length === 0,
    empty: {
      icon: 'archive',
      title: t('procedures.list.closedEmptyTitle'),
      message: t('procedures.list.closedEmpty'),
    },
  });

  return (
    <Screen
      title={t('procedures.list.closed')}
      back={useBackAction(t('common.tabs.procedures'))}
      banner={<ConnectionStrip />}
      scroll={false}
    >
      <CardList
        sections={[{ key: 'closed', items: procedures }]}
        getKey={({ id }) => id}
        renderItem={(procedure) => <ProcedureRow procedure={procedure} />}
        empty={<ListState {...listState} />}
      />
    </Screen>
  );
}
