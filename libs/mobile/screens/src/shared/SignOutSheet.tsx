import { useAllQueuedWrites, useRuntime, useTranslation } from '@liasse/core';
import { ConfirmSheet, Notice } from '@liasse/ui';
import type { ReactElement } from 'react';

export function SignOutSheet(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const writeCount = useAllQueuedWrites().length;

  return (
    <ConfirmSheet
      {...props}
      title={t('auth.signOut.title')}
      kept={[t('auth.signOut.kept')]}
      removed={[t('auth.signOut.removed')]}
      confirm={{
        label: t(writeCount > 0 ? 'auth.signOut.confirmAnyway' : 'auth.signOut.confirm'),
        onPress: () => void session.signOut('requested'),
      }}
      cancelLabel={t('common.cancel')}
      closeLabel={t('common.close')}
    >
      {writeCount > 0 && (
        <Notice tone="warning" message={t('auth.signOut.waiting', { count: writeCount })} />
      )}
    </ConfirmSheet>
  );
}
