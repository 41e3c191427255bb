import { useErrorMessage, useTranslation } from '@liasse/core';
import { useRevokeShare } from '@liasse/features';
import { ConfirmSheet, showFlashMessage } from '@liasse/ui';
import type { ReactElement } from 'react';

interface RevokeSheetProps {
  shareId: string;
  visible: boolean;
  onClose: () => void;
}

export function RevokeSheet({ shareId, visible, onClose }: RevokeSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: revokeShare, reset: resetMutation, isPending, error } = useRevokeShare();

  function closeSheet(): void {
    onClose();
    resetMutation();
  }

  function handleSuccess(): void {
    closeSheet();
    showFlashMessage({ message: t('shares.details.revoked'), tone: 'success' });
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={closeSheet}
      title={t('shares.details.revokeTitle')}
      message={t('shares.details.revokeMessage')}
      removed={[t('shares.details.revokeRemoved')]}
      kept={[t('shares.details.revokeKept')]}
      error={error ? getErrorMessage(error) : undefined}
      confirm={{
        label: t('shares.details.revoke'),
        busy: isPending,
        onPress: () => revokeShare(shareId, { onSuccess: handleSuccess }),
      }}
      cancelLabel={t('common.cancel')}
      closeLabel={t('common.close')}
    />
  );
}
