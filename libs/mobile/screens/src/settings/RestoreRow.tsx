import { useErrorMessage, useTranslation, type Billing } from '@liasse/core';
import { useRestorePurchases } from '@liasse/features';
import { ListRow, Spinner, useAnnouncement } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useRequireOnline } from '../shared/onlineOnly';

export function RestoreRow({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireOnline = useRequireOnline();
  const restore = useRestorePurchases(billing);

  function getOutcome(): string | undefined {
    if (restore.isError) return getErrorMessage(restore.error);
    if (!restore.isSuccess) return undefined;
    return t(restore.data ? 'settings.upgrade.restored' : 'settings.upgrade.nothingToRestore');
  }
  useAnnouncement(getOutcome());

  return (
    <ListRow
      icon="rotate-ccw"
      title={t('settings.upgrade.restore')}
      subtitle={getOutcome()}
      subtitleTone={restore.isError ? 'error' : 'neutral'}
      trailing={restore.isPending && <Spinner label={t('common.loading')} />}
      disabled={restore.isPending}
      onPress={requireOnline(restore.mutate)}
    />
  );
}
