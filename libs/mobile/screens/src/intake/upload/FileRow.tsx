import { useFormatters, useTranslation } from '@liasse/core';
import type { CheckedFile } from '@liasse/features';
import { DocumentThumbnail, ListRow, RowIconButton } from '@liasse/ui';
import type { ReactElement } from 'react';

const IMAGE_EXTENSION = /\.(jpe?g|png|hei[cf])$/i;

interface FileRowProps {
  file: CheckedFile;
  onRemove?: () => void;
}

export function FileRow({ file, onRemove }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const removeLabel = t('intake.upload.removeFile', { name: file.name });
  const rowProps = {
    title: file.name,
    titleLines: 2,
    trailingAction: onRemove && <RowIconButton icon="x" label={removeLabel} onPress={onRemove} />,
  };

  if ('reason' in file) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t(`intake.rejections.${file.reason}`)}
        subtitleTone="error"
        leading={<DocumentThumbnail icon="file-x" tone="error" />}
      />
    );
  }
  const isImage = IMAGE_EXTENSION.test(file.name);
  return (
    <ListRow
      {...rowProps}
      subtitle={formatSize(file.file.sizeBytes)}
      leading={
        <DocumentThumbnail
          icon={isImage ? 'image' : 'file-text'}
          tone="primary"
          uri={isImage ? file.file.uri : null}
        />
      }
    />
  );
}
