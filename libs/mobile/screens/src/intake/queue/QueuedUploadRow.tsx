import { useIsOnline, useTranslation, useWriteQueue } from '@liasse/core';
import { useUpgrade, type QueuedUpload, type UploadRemedy } from '@liasse/features';
import { Button, DocumentThumbnail, ListRow, ProgressBar, RowIconButton, Stack } from '@liasse/ui';
import type { Action } from '@liasse/ui';
import { memo, useState, type ReactElement } from 'react';
import { DiscardWriteSheet } from '../../shared/DiscardWriteSheet';
import { PasswordSheet } from './PasswordSheet';
import { getUploadRowModel } from './uploadRowModel';

/** Memoized: each progress event renders the whole list, but changes one upload. */
export const QueuedUploadRow = memo(function QueuedUploadRow({
  upload,
}: {
  upload: QueuedUpload;
}): ReactElement {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const { showUpgrade } = useUpgrade();
  const { icon, tone, statusText, remedy } = getUploadRowModel(upload, useIsOnline(), t);
  const [openSheet, setOpenSheet] = useState<'discard' | 'password'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { label } = upload.payload;

  const retry = { label: t('common.retry'), onPress: () => queue.retry(upload) };
  const actionsByRemedy: Record<UploadRemedy, Action[]> = {
    none: [],
    retry: [retry],
    upgrade: [
      retry,
      { label: t('intake.queue.upgrade'), onPress: () => showUpgrade({ limit: 'storage' }) },
    ],
    enter_password: [
      { label: t('intake.queue.enterPassword'), onPress: () => setOpenSheet('password') },
    ],
    remove_organization: [
      {
        label: t('intake.queue.saveToMyDocuments'),
        onPress: () => queue.retry(upload, { connectionId: undefined }),
      },
    ],
  };
  const actions = actionsByRemedy[remedy];

  return (
    <>
      <ListRow
        title={label}
        titleLines={2}
        subtitle={statusText}
        subtitleTone={tone === 'primary' ? 'neutral' : tone}
        leading={<DocumentThumbnail icon={icon} tone={tone} />}
        trailingAction={
          <RowIconButton
            icon="x"
            label={t('common.queue.discardItem', { label })}
            onPress={() => setOpenSheet('discard')}
          />
        }
        footer={
          upload.status === 'sending' ? (
            <ProgressBar
              progress={upload.progress}
              accessibilityLabel={t('intake.queue.progress', { label })}
            />
          ) : (
            actions.length > 0 && (
              <Stack direction="row" justify="flex-end" gap="sm" wrap>
                {actions.map((action) => (
                  <Button
                    {...action}
                    key={action.label}
                    compact
                    variant={action === retry ? 'secondary' : 'primary'}
                    accessibilityLabel={t('intake.queue.actionOnItem', {
                      action: action.label,
                      label,
                    })}
                  />
                ))}
              </Stack>
            )
          )
        }
      />
      <PasswordSheet upload={upload} visible={openSheet === 'password'} onClose={closeSheet} />
      <DiscardWriteSheet
        write={upload}
        label={label}
        visible={openSheet === 'discard'}
        onClose={closeSheet}
      />
    </>
  );
});
