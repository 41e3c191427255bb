import type { Document, Procedure } from '@liasse/api-client';
import {
  describeAdditionRefusal,
  describeProcedure,
  getTemplateTitle,
  joinDetails,
  useEditProcedure,
  useProcedures,
  useWordingContext,
} from '@liasse/features';
import { Card, ListRow, Sheet, showFlashMessage } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';
import { QueryState } from '../shared/QueryState';
import { TemplateTile } from './icons';

interface AddToProcedureSheetProps {
  visible: boolean;
  documents: Document[];
  onClose: () => void;
  /** Called after `onClose`, for instance to end a selection. */
  onAdded?: () => void;
}

export function AddToProcedureSheet({
  visible,
  documents,
  onClose,
  onAdded,
}: AddToProcedureSheetProps): ReactElement {
  const context = useWordingContext();
  const { t } = context;
  const navigation = useAppNavigation();
  const query = useProcedures();
  const editProcedure = useEditProcedure();
  const procedures = query.data?.filter(({ state }) => state !== 'closed') ?? [];

  function addDocuments(procedure: Procedure): void {
    editProcedure(procedure, { type: 'addDocuments', docIds: documents.map(({ id }) => id) });
    onClose();
    onAdded?.();
    showFlashMessage({
      message: t('procedures.addTo.added', { title: getTemplateTitle(procedure.templateCode, t) }),
      tone: 'success',
      action: {
        label: t('procedures.addTo.open'),
        onPress: () => navigation.navigate('Checklist', { procedureId: procedure.id }),
      },
    });
  }

  function openTemplates(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Procedures' }, { pop: true });
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      closeLabel={t('common.close')}
      title={t('procedures.addTo.title')}
    >
      <QueryState
        query={query}
        loading={{ rowCount: 2 }}
        isEmpty={procedures.length === 0}
        empty={{
          icon: 'list-checks',
          title: t('procedures.addTo.emptyTitle'),
          message: t('procedures.addTo.empty'),
          action: { label: t('procedures.list.start'), onPress: openTemplates },
        }}
      >
        {() => (
          <Card>
            {procedures.map((procedure) => {
              const refusal = describeAdditionRefusal(procedure, documents, t);
              return (
                <ListRow
                  key={procedure.id}
                  leading={<TemplateTile code={procedure.templateCode} />}
                  title={getTemplateTitle(procedure.templateCode, t)}
                  titleColor={refusal ? 'textMuted' : undefined}
                  subtitle={
                    refusal
                      ? joinDetails([procedure.label, refusal])
                      : describeProcedure(procedure, context)
                  }
                  chevron={!refusal}
                  onPress={refusal ? undefined : () => addDocuments(procedure)}
                />
              );
            })}
          </Card>
        )}
      </QueryState>
    </Sheet>
  );
}
