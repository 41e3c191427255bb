import { useTranslation } from '@liasse/core';
import { getDocumentTypeLabel, useDocument, type UploadResult } from '@liasse/features';
import { Button, Icon, ListRow } from '@liasse/ui';
import type { ReactElement } from 'react';
import { Thumbnail } from '../../documents/Thumbnail';
import { useAppNavigation } from '../../navigation/types';

export function ResultRow({ result }: { result: UploadResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The thumbnail, and the detected title and type, arrive after the upload's response.
  const document = useDocument(result.document.id).data ?? result.document;
  const rowProps = { titleLines: 2, leading: <Thumbnail document={document} /> };
  const openDocument = (): void =>
    navigation.navigate('DocumentViewer', { documentId: document.id });

  if (result.isDuplicate) {
    return (
      <ListRow
        {...rowProps}
        title={result.label}
        subtitle={t('intake.progress.duplicate', { title: document.title })}
        trailingAction={
          <Button
            compact
            variant="secondary"
            label={t('intake.progress.open')}
            accessibilityLabel={t('intake.progress.openItem', { label: document.title })}
            onPress={openDocument}
          />
        }
      />
    );
  }
  const typeLabel = document.docType === 'other' ? [] : [getDocumentTypeLabel(document, t)];
  return (
    <ListRow
      {...rowProps}
      title={document.title}
      subtitle={[t('intake.progress.saved'), ...typeLabel].join(' · ')}
      statusIcon={<Icon name="circle-check" color="success" size={22} />}
      onPress={openDocument}
    />
  );
}
