import type { Account } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useUpdateAccount } from '@liasse/features';
import { Card, Section, SwitchRow } from '@liasse/ui';
import type { ReactElement } from 'react';

export function NotificationSection({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();

  return (
    <Section title={t('settings.notifications.title')}>
      <Card>
        <SwitchRow
          icon="bell"
          title={t('settings.notifications.reminders')}
          value={account.isReminderNotificationEnabled}
          onValueChange={(isEnabled) => updateAccount({ isReminderNotificationEnabled: isEnabled })}
        />
        <SwitchRow
          icon="file-plus"
          title={t('settings.notifications.documents')}
          value={account.isDocumentNotificationEnabled}
          onValueChange={(isEnabled) => updateAccount({ isDocumentNotificationEnabled: isEnabled })}
        />
      </Card>
    </Section>
  );
}
