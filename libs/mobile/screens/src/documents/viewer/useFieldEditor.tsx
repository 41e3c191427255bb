import type { Document } from '@liasse/api-client';
import { useToday, useTranslation } from '@liasse/core';
import {
  getLatestPeriodMonth,
  MAX_DOCUMENT_NAME_LENGTH,
  useUpdateDocument,
  type DocumentEdit,
} from '@liasse/features';
import { TextPromptSheet } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { DocumentTypeSheet } from '../DocumentTypeSheet';
import { MoveSheet } from '../MoveSheet';
import { useDocumentDatePrompt } from '../useDocumentDatePrompt';
import { MonthSheet } from './MonthSheet';
import type { EditableField } from './viewerModel';

export interface FieldEditor {
  editField: (field: EditableField) => void;
  saveEdit: (edit: DocumentEdit) => void;
  askIdCardQuestion: () => void;
  /** Render it in the screen. */
  sheets: ReactElement;
}

export function useFieldEditor(document: Document): FieldEditor {
  const { t } = useTranslation();
  const today = useToday();
  const updateDocument = useUpdateDocument();
  const { promptForDate, askIdCardQuestion, datePrompt } = useDocumentDatePrompt();
  const [openField, setOpenField] = useState<EditableField>();
  const closeSheet = (): void => setOpenField(undefined);
  const saveEdit = (edit: DocumentEdit): void => updateDocument(document, edit);

  function editField(field: EditableField): void {
    if (field === 'issuedAt' || field === 'expiresAt') promptForDate(document, field);
    else setOpenField(field);
  }

  function renameDocument(title: string): void {
    closeSheet();
    saveEdit({ title });
  }

  return {
    editField,
    saveEdit,
    askIdCardQuestion: () => askIdCardQuestion(document),
    sheets: (
      <>
        {datePrompt}
        <TextPromptSheet
          visible={openField === 'title'}
          onClose={closeSheet}
          title={t('documents.actions.rename')}
          closeLabel={t('common.close')}
          field={{
            label: t('documents.fields.title'),
            maxLength: MAX_DOCUMENT_NAME_LENGTH,
            selectTextOnFocus: true,
          }}
          initialValue={document.title}
          submitLabel={t('common.save')}
          onSubmit={renameDocument}
        />
        <DocumentTypeSheet
          visible={openField === 'docType'}
          onClose={closeSheet}
          value={document}
          onSelect={saveEdit}
        />
        <MonthSheet
          visible={openField === 'periodMonth'}
          onClose={closeSheet}
          title={t('documents.fields.periodMonth')}
          value={document.periodMonth}
          latestMonth={getLatestPeriodMonth(document, today)}
          onSelect={(periodMonth) => saveEdit({ periodMonth })}
        />
        {(['folder', 'connectionId'] as const).map((field) => (
          <MoveSheet
            key={field}
            visible={openField === field}
            onClose={closeSheet}
            documents={[document]}
            field={field}
          />
        ))}
      </>
    ),
  };
}
