import { useTranslation } from '@liasse/core';
import { usePickedFiles, useQueueFiles, type UploadMetadata } from '@liasse/features';
import {
  ActionRow,
  Button,
  Card,
  EmptyState,
  ListRow,
  PaperStack,
  Screen,
  Spinner,
} from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { MetadataFields } from '../fields/MetadataFields';
import { useInitialCapture } from '../useInitialCapture';
import { FileRow } from './FileRow';

export function UploadScreen({ route, navigation }: ScreenProps<'Upload'>): ReactElement {
  const { batchId, preset = {} } = route.params;
  const { t } = useTranslation();
  const { files, addFiles, removeFile } = usePickedFiles();
  const [metadata, setMetadata] = useState<UploadMetadata>(preset);
  const queueFiles = useQueueFiles(batchId);
  const picker = useInitialCapture({
    capture: addFiles,
    isCancelled: (pickedFiles) => pickedFiles.length === 0,
  });
  const acceptedCount = files.filter((file) => 'file' in file).length;
  const isPicking = picker.isIdle || picker.isPending;
  const { discardSheet, allowLeaving } = useDiscardGuard(acceptedCount > 0, {
    title: t('intake.upload.discardTitle'),
    message: t('intake.upload.discardMessage'),
    cancelLabel: t('intake.upload.keepFiles'),
  });

  function submitFiles(): void {
    queueFiles.mutate(
      { files, metadata },
      {
        onSuccess: (entries) => {
          allowLeaving();
          navigation.replace('UploadProgress', { batchId, entries });
        },
      },
    );
  }

  const isEmpty = files.length === 0 && !isPicking;
  return (
    <Screen
      cancel={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
      barTitle={t('intake.upload.title')}
      banner={<ConnectionStrip />}
      footer={
        !isEmpty && (
          <Button
            icon="upload"
            label={t('intake.upload.submit', { count: acceptedCount })}
            disabled={acceptedCount === 0 || isPicking}
            busy={queueFiles.isPending}
            onPress={submitFiles}
          />
        )
      }
    >
      <ErrorNotice error={picker.error} />
      {isEmpty ? (
        <EmptyState
          illustration={<PaperStack size="small" />}
          title={t('intake.upload.emptyTitle')}
          message={t('intake.upload.formats')}
          action={{ label: t('intake.upload.chooseFiles'), onPress: () => picker.mutate() }}
        />
      ) : (
        <>
          <Card>
            {files.map((file, index) => (
              <FileRow key={index} file={file} onRemove={() => removeFile(file)} />
            ))}
            {isPicking ? (
              <ListRow
                title={t('intake.upload.preparing')}
                titleColor="textMuted"
                leading={<Spinner label={t('common.loading')} />}
              />
            ) : (
              <ActionRow
                icon="plus"
                label={t('intake.upload.addFiles')}
                onPress={() => picker.mutate()}
              />
            )}
          </Card>
          <MetadataFields
            value={metadata}
            onChange={setMetadata}
            dateHint={acceptedCount > 1 ? t('intake.fields.issuedAtSharedHint') : undefined}
          />
        </>
      )}
      {discardSheet}
    </Screen>
  );
}
