import { useTranslation } from '@liasse/core';
import { TabBar, TabScene } from '@liasse/ui';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DocumentsScreen } from '../documents/DocumentsScreen';
import { HomeScreen } from '../home/HomeScreen';
import { ProceduresScreen } from '../procedures/list/ProceduresScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { SharesScreen } from '../shares/SharesScreen';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Documents" component={DocumentsScreen} />
      <Tabs.Screen name="Procedures" component={ProceduresScreen} />
      <Tabs.Screen name="Reminders" component={RemindersScreen} />
      <Tabs.Screen name="Shares" component={SharesScreen} />
    </Tabs.Navigator>
  );
}

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TabBar
      tabs={[
        { key: 'Home', label: t('common.tabs.home'), icon: 'house' },
        { key: 'Documents', label: t('common.tabs.documents'), icon: 'files' },
        { key: 'Procedures', label: t('common.tabs.procedures'), icon: 'list-checks' },
        { key: 'Reminders', label: t('common.tabs.reminders'), icon: 'bell' },
        { key: 'Shares', label: t('common.tabs.shares'), icon: 'send' },
      ]}
      selectedKey={state.routeNames[state.index] ?? 'Home'}
      onSelect={selectTab}
    />
  );
}
