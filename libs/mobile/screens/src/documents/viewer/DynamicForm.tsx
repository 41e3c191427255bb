import type { Document } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { EmptyState, type ButtonAction } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { AddDocumentsMenu } from '../../intake/AddDocumentsMenu';
import { PreviewMessage } from './PreviewMessage';

interface DynamicFormProps {
  document: Document;
  saveAction: ButtonAction;
}

/** Replaces the preview of an XFA form, whose only page says "Please wait". */
export function DynamicForm({ document, saveAction }: DynamicFormProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { docType, subtype, folder, connectionId } = document;

  return (
    <PreviewMessage>
      <EmptyState
        icon="printer"
        tone="warning"
        title={t('documents.dynamicForm.title')}
        message={t('documents.dynamicForm.message')}
        action={{ label: t('documents.dynamicForm.add'), onPress: () => setIsAdding(true) }}
        secondaryAction={saveAction}
      />
      <AddDocumentsMenu
        visible={isAdding}
        onClose={() => setIsAdding(false)}
        title={t('documents.dynamicForm.add')}
        preset={{
          docType: docType === 'other' ? undefined : docType,
          subtype: subtype ?? undefined,
          folder,
          connectionId: connectionId ?? undefined,
        }}
      />
    </PreviewMessage>
  );
}
