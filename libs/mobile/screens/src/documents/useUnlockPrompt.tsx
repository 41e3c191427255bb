import type { Document } from '@liasse/api-client';
import { useErrorMessage, useTranslation } from '@liasse/core';
import { useUnlockDocument } from '@liasse/features';
import { useState, type ReactElement } from 'react';
import { useRequireOnline } from '../shared/onlineOnly';
import { PdfPasswordSheet } from './PdfPasswordSheet';

interface UnlockPrompt {
  promptForPassword: (document: Document) => void;
  /** Render it in the screen. */
  unlockPrompt: ReactElement;
}

/** Unlocks a stored PDF whose `isPasswordRequired` is true. */
export function useUnlockPrompt(): UnlockPrompt {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireOnline = useRequireOnline();
  const unlock = useUnlockDocument();
  const [lockedDocument, setLockedDocument] = useState<Document>();

  function closePrompt(): void {
    setLockedDocument(undefined);
    unlock.reset();
  }

  function submitPassword(password: string): void {
    if (!lockedDocument) return;
    unlock.mutate({ documentId: lockedDocument.id, password }, { onSuccess: closePrompt });
  }

  return {
    promptForPassword: (document) => requireOnline(() => setLockedDocument(document))(),
    unlockPrompt: (
      <PdfPasswordSheet
        visible={lockedDocument !== undefined}
        onClose={closePrompt}
        subtitle={lockedDocument?.title}
        submitLabel={t('documents.locked.unlock')}
        busy={unlock.isPending}
        error={unlock.error ? getErrorMessage(unlock.error) : undefined}
        onSubmit={submitPassword}
      />
    ),
  };
}
