import { useTranslation, useWriteQueue } from '@liasse/core';
import type { QueuedUpload } from '@liasse/features';
import type { ReactElement } from 'react';
import { PdfPasswordSheet } from '../../documents/PdfPasswordSheet';

interface PasswordSheetProps {
  upload: QueuedUpload;
  visible: boolean;
  onClose: () => void;
}

export function PasswordSheet({ upload, visible, onClose }: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const queue = useWriteQueue();

  return (
    <PdfPasswordSheet
      visible={visible}
      onClose={onClose}
      subtitle={upload.payload.label}
      error={upload.errorCode === 'password_incorrect' ? t('errors.password_incorrect') : undefined}
      submitLabel={t('intake.queue.unlockAndSave')}
      onSubmit={(password) => {
        onClose();
        queue.retry(upload, { password });
      }}
    />
  );
}
