import type { Document } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { EmptyState } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useUnlockPrompt } from '../useUnlockPrompt';
import { PreviewMessage } from './PreviewMessage';

export function LockedDocument({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { promptForPassword, unlockPrompt } = useUnlockPrompt();

  return (
    <PreviewMessage>
      <EmptyState
        icon="file-lock"
        tone="warning"
        title={t('documents.locked.title')}
        message={t('documents.locked.message')}
        action={{
          label: t('documents.locked.enterPassword'),
          onPress: () => promptForPassword(document),
        }}
      />
      {unlockPrompt}
    </PreviewMessage>
  );
}
