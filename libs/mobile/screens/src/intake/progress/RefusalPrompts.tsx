import { useTranslation } from '@liasse/core';
import { getUploadRemedy, useUpgrade, type QueuedUpload } from '@liasse/features';
import { showFlashMessage } from '@liasse/ui';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { PasswordSheet } from '../queue/PasswordSheet';

/** Asks for what a refused upload needs, without waiting for a tap: a password, or more storage. */
export function RefusalPrompts({ uploads }: { uploads: QueuedUpload[] }): ReactElement {
  const { t } = useTranslation();
  const { showUpgrade } = useUpgrade();
  const isFocused = useIsFocused();
  // Each refusal is a new object, so a wrong password asks again.
  const [answeredUploads, setAnsweredUploads] = useState<QueuedUpload[]>([]);
  const protectedUploads = uploads.filter(
    ({ errorCode }) => errorCode && getUploadRemedy(errorCode) === 'enter_password',
  );
  const promptedUpload = protectedUploads.find((upload) => !answeredUploads.includes(upload));
  const isSafeFull = uploads.some(({ errorCode }) => errorCode === 'quota_storage');

  useEffect(() => {
    if (!isSafeFull) return;
    showFlashMessage({ tone: 'warning', icon: 'hard-drive', message: t('errors.quota_storage') });
    // `IntakeBackground` resends the refused uploads after a purchase.
    showUpgrade({ limit: 'storage' });
  }, [isSafeFull, showUpgrade, t]);

  return (
    <>
      {protectedUploads.map((upload) => (
        <PasswordSheet
          key={upload.id}
          upload={upload}
          visible={isFocused && upload === promptedUpload}
          onClose={() => setAnsweredUploads([...answeredUploads, upload])}
        />
      ))}
    </>
  );
}
