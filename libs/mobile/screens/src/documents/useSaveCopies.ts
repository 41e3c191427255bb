import { useErrorMessage, useTranslation } from '@liasse/core';
import { useSaveDocuments, type SavableDocument } from '@liasse/features';
import { showFlashMessage } from '@liasse/ui';
import { useRequireOnline } from '../shared/onlineOnly';

interface SaveCopies {
  saveCopies: (documents: SavableDocument[]) => void;
  isSaving: boolean;
}

/** Saves the originals on the phone, and reports success, failure or being offline. */
export function useSaveCopies(): SaveCopies {
  const { t } = useTranslation();
  const { mutate, isPending } = useSaveDocuments();
  const requireOnline = useRequireOnline();
  const getErrorMessage = useErrorMessage();

  function startSaving(documents: SavableDocument[]): void {
    const message = t('documents.saved', { count: documents.length });
    mutate(documents, {
      onSuccess: (outcome) => outcome === 'saved' && showFlashMessage({ message, tone: 'success' }),
      onError: (error) => showFlashMessage({ message: getErrorMessage(error), tone: 'error' }),
    });
  }

  return {
    saveCopies: (documents) => requireOnline(() => startSaving(documents))(),
    isSaving: isPending,
  };
}
