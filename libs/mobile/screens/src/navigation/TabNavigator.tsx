import { TabScene } from '@liasse/ui';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DocumentsScreen } from '../documents/DocumentsScreen';
import { HomeScreen } from '../home/HomeScreen';
import { ProceduresScreen } from '../procedures/list/ProceduresScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { SharesScreen } from '../shares/SharesScreen';
import { MainTabBar } from './MainTabBar';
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
  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <MainTabBar
      selectedKey={state.routeNames[state.index] as keyof TabParams}
      onSelect={selectTab}
    />
  );
}
