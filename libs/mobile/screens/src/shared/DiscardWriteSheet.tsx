import { useTranslation, useWriteQueue, type QueuedWrite } from '@liasse/core';
import { ConfirmSheet } from '@liasse/ui';
import type { ReactElement } from 'react';

interface DiscardWriteSheetProps {
  write: QueuedWrite;
  label: string;
  visible: boolean;
  onClose: () => void;
}

export function DiscardWriteSheet({
  write,
  label,
  ...props
}: DiscardWriteSheetProps): ReactElement {
  const { t } = useTranslation();
  const queue = useWriteQueue();

  return (
    <ConfirmSheet
      {...props}
      title={t('common.queue.discardTitle', { label })}
      message={t(
        write.files.length > 0 ? 'common.queue.discardFileMessage' : 'common.queue.discardMessage',
      )}
      confirm={{ label: t('common.discard'), onPress: () => void queue.discard(write) }}
      cancelLabel={t('common.queue.keep')}
      closeLabel={t('common.close')}
    />
  );
}
