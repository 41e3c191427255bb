import type { Account } from '@liasse/api-client';
import { usePlatform, useTranslation } from '@liasse/core';
import { useNotificationPermission, useUpdateAccount } from '@liasse/features';
import { Card, Notice, Section, SwitchRow } from '@liasse/ui';
import type { ReactElement } from 'react';

const SWITCHES = [
  { field: 'isReminderNotificationEnabled', name: 'reminders', icon: 'bell' },
  { field: 'isDocumentNotificationEnabled', name: 'documents', icon: 'file-plus' },
] as const;

export function NotificationSection({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const updateAccount = useUpdateAccount();
  const { permission, requestPermission } = useNotificationPermission();
  const isBlocked = permission === 'denied' && SWITCHES.some(({ field }) => account[field]);

  function setEnabled(field: (typeof SWITCHES)[number]['field'], isEnabled: boolean): void {
    updateAccount({ [field]: isEnabled });
    if (isEnabled && permission === 'undetermined') void requestPermission();
  }

  return (
    <Section title={t('settings.notifications.title')}>
      <Card>
        {SWITCHES.map(({ field, name, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            title={t(`settings.notifications.${name}`)}
            value={account[field]}
            onValueChange={(isEnabled) => setEnabled(field, isEnabled)}
          />
        ))}
      </Card>
      {isBlocked && (
        <Notice
          tone="warning"
          icon="bell-off"
          message={t('settings.notifications.blocked')}
          action={{
            label: t('reminders.permission.openSettings'),
            onPress: () => void links.openAppSettings(),
          }}
        />
      )}
    </Section>
  );
}
