import { usePlatform, useTranslation } from '@liasse/core';
import { useAccount, useNotificationPermission } from '@liasse/features';
import { Notice } from '@liasse/ui';
import type { ReactElement } from 'react';

/** Null unless the user wants reminders that the phone cannot show. */
export function usePermissionNotice(hasReminder: boolean): ReactElement | null {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { permission, requestPermission } = useNotificationPermission();
  const isEnabled = useAccount().data?.isReminderNotificationEnabled;

  if (isEnabled && permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off"
        title={t('reminders.permission.deniedTitle')}
        message={t('reminders.permission.deniedMessage')}
        action={{
          label: t('reminders.permission.openSettings'),
          onPress: () => void links.openAppSettings(),
        }}
      />
    );
  }
  // The server or another phone created the reminders, so this phone has never asked.
  if (isEnabled && permission === 'undetermined' && hasReminder) {
    return (
      <Notice
        tone="primary"
        icon="bell-ring"
        message={t('reminders.permission.askMessage')}
        action={{ label: t('reminders.permission.allow'), onPress: () => void requestPermission() }}
      />
    );
  }
  return null;
}
