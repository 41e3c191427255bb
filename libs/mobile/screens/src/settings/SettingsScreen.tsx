import { usePlatform, useTranslation } from '@liasse/core';
import { useAccount, useBiometrics } from '@liasse/features';
import { Card, ListRow, Screen, Section, SwitchRow, Text } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { getBiometryIcon } from '../lock/biometryIcon';
import type { ScreenProps } from '../navigation/types';
import { ConnectionStrip } from '../shared/ConnectionStrip';
import { LegalLinks } from '../shared/LegalLinks';
import { QueryState } from '../shared/QueryState';
import { SignOutSheet } from '../shared/SignOutSheet';
import { useBackAction } from '../shared/useBackAction';
import { NotificationSection } from './NotificationSection';
import { PlanCard } from './PlanCard';
import { PreferenceSection } from './PreferenceSection';
import { RestoreRow } from './RestoreRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion, billing } = usePlatform();
  const account = useAccount();
  const biometrics = useBiometrics();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen
      back={useBackAction(t('common.tabs.home'))}
      title={t('settings.title')}
      banner={<ConnectionStrip />}
    >
      <QueryState query={account} loading={{ rowCount: 3, leading: 'none' }}>
        {(data) => <PlanCard account={data} />}
      </QueryState>
      <Section title={t('settings.security')}>
        <Card>
          {biometrics.kind && (
            <SwitchRow
              icon={getBiometryIcon(biometrics.kind)}
              title={t('lock.biometrics.unlock', { name: biometrics.name })}
              value={biometrics.isEnabled}
              onValueChange={(isEnabled) => void biometrics.setEnabled(isEnabled)}
            />
          )}
          <ListRow
            chevron
            icon="key-round"
            title={t('lock.changePin')}
            onPress={() => navigation.navigate('ChangePin')}
          />
          <ListRow
            chevron
            icon="lock"
            title={t('settings.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            chevron
            icon="history"
            title={t('settings.activity.title')}
            onPress={() => navigation.navigate('Activity')}
          />
        </Card>
      </Section>
      {account.data && <NotificationSection account={account.data} />}
      <PreferenceSection account={account.data} />
      <Section title={t('settings.accountSection')}>
        <Card>
          {billing && <RestoreRow billing={billing} />}
          <ListRow
            chevron
            icon="file-archive"
            title={t('settings.export.title')}
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="log-out"
            title={t('settings.signOut')}
            onPress={() => setIsSignOutOpen(true)}
          />
          <ListRow
            chevron
            icon="trash"
            titleColor="error"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </Section>
      <LegalLinks />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: appVersion })}
      </Text>
      <SignOutSheet visible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
