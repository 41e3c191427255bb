import { useTranslation, useWriteQueue } from '@liasse/core';
import type { QueuedUpload } from '@liasse/features';
import { TextPromptSheet } from '@liasse/ui';
import type { ReactElement } from 'react';

const MAX_PASSWORD_LENGTH = 256;

interface PasswordSheetProps {
  upload: QueuedUpload;
  visible: boolean;
  onClose: () => void;
}

export function PasswordSheet({ upload, visible, onClose }: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const queue = useWriteQueue();

  return (
    <TextPromptSheet
      visible={visible}
      onClose={onClose}
      title={t('intake.password.title')}
      subtitle={upload.payload.label}
      message={t('intake.password.message')}
      closeLabel={t('common.close')}
      field={{
        label: t('intake.password.label'),
        autoComplete: 'off',
        maxLength: MAX_PASSWORD_LENGTH,
        secure: {
          showLabel: t('common.form.showPassword'),
          hideLabel: t('common.form.hidePassword'),
        },
      }}
      error={upload.errorCode === 'password_incorrect' ? t('errors.password_incorrect') : undefined}
      submitLabel={t('intake.password.submit')}
      onSubmit={(password) => {
        onClose();
        queue.retry(upload, { password });
      }}
    />
  );
}
