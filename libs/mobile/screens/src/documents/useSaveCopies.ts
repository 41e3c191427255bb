import { useErrorMessage, useTranslation } from '@liasse/core';
import { useSaveFiles, type RemoteFile } from '@liasse/features';
import { showFlashMessage } from '@liasse/ui';
import { useRequireOnline } from '../shared/onlineOnly';

interface SaveCopies {
  saveCopies: (files: RemoteFile[]) => void;
  isSaving: boolean;
}

/** Saves files on the phone, and reports success, failure or being offline. */
export function useSaveCopies(): SaveCopies {
  const { t } = useTranslation();
  const { mutate, isPending } = useSaveFiles();
  const requireOnline = useRequireOnline();
  const getErrorMessage = useErrorMessage();

  function startSaving(files: RemoteFile[]): void {
    const message = t('documents.saved', { count: files.length });
    mutate(files, {
      onSuccess: (outcome) => outcome === 'saved' && showFlashMessage({ message, tone: 'success' }),
      onError: (error) => showFlashMessage({ message: getErrorMessage(error), tone: 'error' }),
    });
  }

  return {
    saveCopies: (files) => requireOnline(() => startSaving(files))(),
    isSaving: isPending,
  };
}
