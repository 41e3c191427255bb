import { useAllQueuedWrites, useDrafts, useRuntime, useTranslation } from '@liasse/core';
import { ConfirmSheet, Notice } from '@liasse/ui';
import type { ReactElement } from 'react';

export function SignOutSheet(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const unsentCount = useAllQueuedWrites().length + useDrafts().length;

  return (
    <ConfirmSheet
      {...props}
      title={t('auth.signOut.title')}
      kept={[t('auth.signOut.kept')]}
      removed={[t('auth.signOut.removed')]}
      confirm={{
        label: t(unsentCount > 0 ? 'auth.signOut.confirmAnyway' : 'auth.signOut.confirm'),
        onPress: () => void session.signOut('requested'),
      }}
      cancelLabel={t('common.cancel')}
      closeLabel={t('common.close')}
    >
      {unsentCount > 0 && (
        <Notice tone="warning" message={t('auth.signOut.waiting', { count: unsentCount })} />
      )}
    </ConfirmSheet>
  );
}
