import { useErrorMessage, useTranslation } from '@liasse/core';
import { useUnlockDocument } from '@liasse/features';
import { EmptyState, TextPromptSheet } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useRequireOnline } from '../../shared/onlineOnly';
import { PreviewMessage } from './PreviewMessage';

export function LockedDocument({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireOnline = useRequireOnline();
  const unlock = useUnlockDocument(documentId);
  const [isAsking, setIsAsking] = useState(false);

  function closePrompt(): void {
    setIsAsking(false);
    unlock.reset();
  }

  return (
    <PreviewMessage>
      <EmptyState
        icon="file-lock"
        tone="warning"
        title={t('documents.locked.title')}
        message={t('documents.locked.message')}
        action={{
          label: t('documents.locked.enterPassword'),
          onPress: requireOnline(() => setIsAsking(true)),
        }}
      />
      <TextPromptSheet
        visible={isAsking}
        onClose={closePrompt}
        title={t('documents.locked.promptTitle')}
        message={t('documents.locked.promptMessage')}
        closeLabel={t('common.close')}
        field={{
          label: t('documents.locked.password'),
          autoComplete: 'off',
          secure: {
            showLabel: t('common.form.showPassword'),
            hideLabel: t('common.form.hidePassword'),
          },
        }}
        submitLabel={t('documents.locked.unlock')}
        busy={unlock.isPending}
        error={unlock.error ? getErrorMessage(unlock.error) : undefined}
        onSubmit={(password) => unlock.mutate(password)}
      />
    </PreviewMessage>
  );
}
