import { useTranslation } from '@liasse/core';
import { createThemedStyles, SegmentedControl } from '@liasse/ui';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConnectionTasks } from '../../reminders/ConnectionTasks';
import { DocumentsTab, type DocumentsTabProps } from './DocumentsTab';
import { InfoTab } from './InfoTab';

const Tabs = createBottomTabNavigator();

export function OrganizationTabs(props: DocumentsTabProps): ReactElement {
  const { t } = useTranslation();
  const connectionId = props.connection.id;

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(tabBarProps) => <SegmentedTabBar {...tabBarProps} />}
    >
      <Tabs.Screen
        name="OrganizationDocuments"
        options={{ title: t('organizations.sheet.tabs.documents') }}
      >
        {() => <DocumentsTab {...props} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="OrganizationTasks"
        options={{ title: t('organizations.sheet.tabs.tasks') }}
      >
        {() => <ConnectionTasks connectionId={connectionId} />}
      </Tabs.Screen>
      <Tabs.Screen name="OrganizationInfo" options={{ title: t('organizations.sheet.tabs.info') }}>
        {() => <InfoTab connectionId={connectionId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

function SegmentedTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <SegmentedControl
        tabs
        label={t('organizations.sheet.tabs.label')}
        options={state.routes.map(({ key, name }) => ({
          value: name,
          label: descriptors[key]?.options.title ?? name,
        }))}
        value={state.routeNames[state.index] ?? ''}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
