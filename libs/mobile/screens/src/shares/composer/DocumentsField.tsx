import { useFormatters, useTranslation } from '@liasse/core';
import { useDocument } from '@liasse/features';
import { ActionRow, Card, DocumentThumbnail, Field, ListRow, RowIconButton } from '@liasse/ui';
import { memo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DocumentChooserSheet } from '../../documents/DocumentChooserSheet';
import { DocumentRow } from '../../documents/DocumentRow';
import { useAppNavigation } from '../../navigation/types';
import { useFormField } from '../../shared/form';
import { getDocumentSizeText } from '../sharesViewModel';
import { useDocumentsById } from '../useDocumentsById';
import type { ShareFieldsProps } from './types';

export const DocumentsField = memo(function DocumentsField({
  control,
}: ShareFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const documentsById = useDocumentsById();
  const documentIds = useWatch({ control, name: 'documentIds' });
  const { onChange, error } = useFormField({ control, name: 'documentIds' });
  const [isChooserOpen, setIsChooserOpen] = useState(documentIds.length === 0);

  function renderRow(documentId: string): ReactElement {
    const document = documentsById.get(documentId);
    const title = document?.title ?? t('shares.composer.unavailableDocument');
    const removeButton = (
      <RowIconButton
        icon="x"
        label={t('shares.composer.removeDocument', { title })}
        onPress={() => onChange(documentIds.filter((id) => id !== documentId))}
      />
    );
    if (!document) {
      return <UncachedRow key={documentId} documentId={documentId} removeButton={removeButton} />;
    }
    return (
      <DocumentRow
        key={documentId}
        document={document}
        {...(!document.isPasswordRequired && {
          subtitle: getDocumentSizeText(document, t, formatters),
        })}
        onPress={() => navigation.push('DocumentViewer', { documentId })}
        trailingAction={removeButton}
      />
    );
  }

  return (
    <Field label={t('shares.details.documents')} hideLabel error={error}>
      <Card>
        {documentIds.map(renderRow)}
        <ActionRow
          icon="plus"
          label={t('shares.composer.addDocuments')}
          onPress={() => setIsChooserOpen(true)}
        />
      </Card>
      <DocumentChooserSheet
        visible={isChooserOpen}
        onClose={() => setIsChooserOpen(false)}
        title={t('shares.composer.addDocuments')}
        initialIds={documentIds}
        onConfirm={onChange}
      />
    </Field>
  );
});

interface UncachedRowProps {
  documentId: string;
  removeButton: ReactElement;
}

/** A bundle that has just been built may be newer than the library; `useDocument` fetches it. */
function UncachedRow({ documentId, removeButton }: UncachedRowProps): ReactElement {
  const { t } = useTranslation();
  const { data, isError, isPaused } = useDocument(documentId);
  const isLoading = data === undefined && !isError && !isPaused;

  return (
    <ListRow
      title={t(isLoading ? 'common.loading' : 'shares.composer.unavailableDocument')}
      titleColor="textMuted"
      leading={<DocumentThumbnail icon="file" />}
      trailingAction={removeButton}
    />
  );
}
