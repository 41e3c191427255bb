import type { ProcedureTemplate } from '@liasse/api-client';
import { useIsOnline, useTranslation } from '@liasse/core';
import {
  describeTemplateReadiness,
  getTemplateTitle,
  joinDetails,
  useProcedures,
  useProcedureTemplates,
  useQueuedProcedureCreations,
  useStartProcedure,
} from '@liasse/features';
import { Card, ListRow, ListState, Screen, Section } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useListState } from '../../shared/QueryState';
import { QueuedIcon } from '../../shared/QueuedIcon';
import { TemplateTile } from '../icons';
import { ProcedureRow } from './ProcedureRow';
import { StartProcedureSheet } from './StartProcedureSheet';

export function ProceduresScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const proceduresQuery = useProcedures();
  const templatesQuery = useProcedureTemplates();
  const creations = useQueuedProcedureCreations();
  const startProcedure = useStartProcedure();
  const [selectedTemplate, setSelectedTemplate] = useState<ProcedureTemplate>();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const procedures = proceduresQuery.data ?? [];
  const openProcedures = procedures.filter(({ state }) => state !== 'closed');
  const openCount = openProcedures.length + creations.length;
  const closedCount = procedures.length - openProcedures.length;

  const listState = useListState(proceduresQuery.data ? templatesQuery : proceduresQuery, {
    loading: { rowCount: 5 },
  });
  const retry = { label: t('common.retry'), onPress: () => void refetchLists() };

  async function refetchLists(): Promise<void> {
    await Promise.all([proceduresQuery.refetch(), templatesQuery.refetch()]);
  }

  async function refreshLists(): Promise<void> {
    setIsRefreshing(true);
    await refetchLists();
    setIsRefreshing(false);
  }

  function startSelectedTemplate(label: string): void {
    if (!selectedTemplate) return;
    const procedureId = startProcedure(selectedTemplate.code, label);
    setSelectedTemplate(undefined);
    navigation.navigate('Checklist', { procedureId });
  }

  return (
    <Screen
      title={t('common.tabs.procedures')}
      banner={<ConnectionStrip />}
      onRefresh={() => void refreshLists()}
      refreshing={isRefreshing && isOnline}
    >
      {openCount > 0 && (
        <Section title={t('procedures.list.inProgress')} count={openCount}>
          <Card>
            {openProcedures.map((procedure) => (
              <ProcedureRow key={procedure.id} procedure={procedure} />
            ))}
            {creations.map(({ id, templateCode, label }) => (
              <ListRow
                key={id}
                leading={<TemplateTile code={templateCode} />}
                title={getTemplateTitle(templateCode, t)}
                subtitle={joinDetails([label, t('common.queue.waiting')])}
                trailing={<QueuedIcon />}
                onPress={() => navigation.navigate('Checklist', { procedureId: id })}
              />
            ))}
          </Card>
        </Section>
      )}
      <ListState {...listState} error={{ ...listState.error, retry }}>
        <Section title={t('procedures.list.start')}>
          <Card>
            {templatesQuery.data?.map((template) => (
              <ListRow
                key={template.code}
                leading={<TemplateTile code={template.code} />}
                title={getTemplateTitle(template.code, t)}
                subtitle={describeTemplateReadiness(template, t)}
                chevron
                onPress={() => setSelectedTemplate(template)}
              />
            ))}
          </Card>
        </Section>
      </ListState>
      {closedCount > 0 && (
        <Card>
          <ListRow
            icon="archive"
            title={t('procedures.list.closed')}
            value={String(closedCount)}
            chevron
            onPress={() => navigation.navigate('ClosedProcedures')}
          />
        </Card>
      )}
      <StartProcedureSheet
        template={selectedTemplate}
        onStart={startSelectedTemplate}
        onClose={() => setSelectedTemplate(undefined)}
      />
    </Screen>
  );
}
