import type { Document, Procedure } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import {
  describeFileDefect,
  isAllowedInProcedure,
  MAX_BUNDLE_DOCUMENT_COUNT,
  useDocuments,
  useEditProcedure,
  useQueuedUploads,
} from '@liasse/features';
import { ActionRow, Card, RowIconButton, Section, showFlashMessage } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { DocumentChooserSheet } from '../../documents/DocumentChooserSheet';
import { DocumentRow } from '../../documents/DocumentRow';
import { useAppNavigation } from '../../navigation/types';
import { QueuedUploadRow } from '../../intake/queue/QueuedUploadRow';
import { AddToChecklistMenu } from '../AddToChecklistMenu';

export function ExtrasSection({ procedure }: { procedure: Procedure }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editProcedure = useEditProcedure();
  const library = useDocuments().data;
  const [openSheet, setOpenSheet] = useState<'add' | 'choose'>();
  const { extraDocIds, orderedDocIds } = procedure;
  const isClosed = procedure.state === 'closed';
  // An extra whose write is still queued is only in the library.
  const extras = extraDocIds.flatMap((docId) => {
    const hasId = ({ id }: Document): boolean => id === docId;
    return procedure.documents.find(hasId) ?? library?.find(hasId) ?? [];
  });
  const queuedExtras = useQueuedUploads().filter(
    ({ recordId, payload: { target } }) =>
      target?.procedureId === procedure.id &&
      !target.requirement &&
      !extraDocIds.includes(recordId),
  );
  const includedIds = new Set([...orderedDocIds, ...extraDocIds]);
  const freeCount = MAX_BUNDLE_DOCUMENT_COUNT - includedIds.size;
  if (isClosed && extras.length === 0) return null;

  const closeSheet = (): void => setOpenSheet(undefined);
  const addExtras = (docIds: string[]): void =>
    editProcedure(procedure, { type: 'addDocuments', docIds });

  function removeExtra(docId: string): void {
    const changes = { extraDocIds: extraDocIds.filter((id) => id !== docId) };
    editProcedure(procedure, { type: 'update', changes });
    showFlashMessage({
      message: t('procedures.checklist.extraRemoved'),
      action: { label: t('common.undo'), onPress: () => addExtras([docId]) },
    });
  }

  return (
    <Section title={t('procedures.checklist.extras')} count={extras.length || undefined}>
      <Card>
        {extras.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            {...(!document.isBundleable && {
              subtitle: describeFileDefect(document, t),
              subtitleTone: 'warning',
            })}
            onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
            trailingAction={
              !isClosed && (
                <RowIconButton
                  icon="circle-minus"
                  label={t('procedures.checklist.removeExtra', { title: document.title })}
                  onPress={() => removeExtra(document.id)}
                />
              )
            }
          />
        ))}
        {queuedExtras.map((upload) => (
          <QueuedUploadRow key={upload.id} upload={upload} />
        ))}
        {!isClosed && freeCount > 0 && (
          <ActionRow
            icon="plus"
            label={t('procedures.checklist.addExtra')}
            onPress={() => setOpenSheet('add')}
          />
        )}
      </Card>
      <AddToChecklistMenu
        visible={openSheet === 'add'}
        onClose={closeSheet}
        title={t('procedures.checklist.addExtra')}
        preset={{ target: { procedureId: procedure.id } }}
        onChoose={() => setOpenSheet('choose')}
      />
      <DocumentChooserSheet
        visible={openSheet === 'choose'}
        onClose={closeSheet}
        title={t('procedures.checklist.extras')}
        filter={(document) =>
          isAllowedInProcedure(procedure, document) && !includedIds.has(document.id)
        }
        maxCount={freeCount}
        onConfirm={addExtras}
      />
    </Section>
  );
}
