import { useCurrentTime, useTranslation } from '@liasse/core';
import { useTasks } from '@liasse/features';
import { CardList, ListState, Screen } from '@liasse/ui';
import { useMemo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';
import { ConnectionStrip } from '../shared/ConnectionStrip';
import { useListState } from '../shared/QueryState';
import { useRefresh } from '../shared/useRefresh';
import { buildTaskSections } from './taskSections';
import { usePermissionNotice } from './usePermissionNotice';
import { useTaskRows } from './useTaskRows';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const query = useTasks();
  const tasks = query.data;
  const refreshProps = useRefresh(['tasks']);
  const { renderTask, snoozeSheet } = useTaskRows({ showsOrganization: true });
  const permissionNotice = usePermissionNotice(
    tasks?.some(({ done, remindAt }) => !done && remindAt) ?? false,
  );
  const sections = useMemo(
    () => buildTaskSections(tasks ?? [], currentTime, t),
    [tasks, currentTime, t],
  );
  const addAction = {
    label: t('reminders.add'),
    onPress: () => navigation.navigate('TaskEditor', {}),
  };
  const listState = useListState(query, {
    isEmpty: sections.length === 0,
    loading: { leading: 'circle' },
    empty: {
      icon: 'bell',
      title: t('reminders.empty.title'),
      message: t('reminders.empty.message'),
      action: addAction,
    },
  });

  return (
    <Screen
      title={t('common.tabs.reminders')}
      banner={<ConnectionStrip />}
      scroll={false}
      floatingAction={sections.length > 0 ? addAction : undefined}
    >
      <CardList
        sections={sections}
        getKey={({ id }) => id}
        renderItem={renderTask}
        header={permissionNotice}
        empty={<ListState {...listState} />}
        {...refreshProps}
      />
      {snoozeSheet}
    </Screen>
  );
}
