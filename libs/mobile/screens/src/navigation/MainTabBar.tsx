import { useTranslation } from '@liasse/core';
import { Stack, TabBar, TabScene, type TabBarProps } from '@liasse/ui';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation, type TabParams } from './types';

export function MainTabBar(props: Omit<TabBarProps<keyof TabParams>, 'tabs'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TabBar
      {...props}
      tabs={[
        { key: 'Home', label: t('common.tabs.home'), icon: 'house' },
        { key: 'Documents', label: t('common.tabs.documents'), icon: 'files' },
        { key: 'Procedures', label: t('common.tabs.procedures'), icon: 'list-checks' },
        { key: 'Reminders', label: t('common.tabs.reminders'), icon: 'bell' },
        { key: 'Shares', label: t('common.tabs.shares'), icon: 'send' },
      ]}
    />
  );
}

/** Keeps the tab bar under a root stack screen that belongs to Home. */
export function HomeScene({ children }: { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Stack fill gap="none">
      <TabScene>{children}</TabScene>
      <MainTabBar
        selectedKey="Home"
        onSelect={(screen) => navigation.navigate('Tabs', { screen }, { pop: true })}
      />
    </Stack>
  );
}
