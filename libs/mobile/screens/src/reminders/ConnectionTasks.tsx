import { useCurrentTime, useTranslation } from '@liasse/core';
import { useTasks } from '@liasse/features';
import { ActionRow, Card, CardList, ListState } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';
import { useListState } from '../shared/QueryState';
import { useRefresh } from '../shared/useRefresh';
import { buildTaskSections } from './taskSections';
import { useTaskRows } from './useTaskRows';

/** The Tasks tab of an organization. It scrolls by itself: use `<Screen scroll={false}>`. */
export function ConnectionTasks({ connectionId }: { connectionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useTasks();
  const tasks = query.data?.filter((task) => task.connectionId === connectionId) ?? [];
  const { renderTask, snoozeSheet } = useTaskRows({ showsOrganization: false });
  const addAction = {
    label: t('reminders.connection.add'),
    onPress: () => navigation.navigate('TaskEditor', { connectionId }),
  };
  const listState = useListState(query, {
    isEmpty: tasks.length === 0,
    loading: { leading: 'circle', rowCount: 2 },
    empty: {
      icon: 'bell',
      title: t('reminders.connection.emptyTitle'),
      message: t('reminders.connection.emptyMessage'),
      action: addAction,
    },
  });

  return (
    <>
      <CardList
        sections={buildTaskSections(tasks, useCurrentTime(), t)}
        getKey={({ id }) => id}
        renderItem={renderTask}
        {...useRefresh(['tasks'])}
        empty={<ListState {...listState} />}
        footer={
          tasks.length > 0 && (
            <Card>
              <ActionRow icon="plus" {...addAction} />
            </Card>
          )
        }
      />
      {snoozeSheet}
    </>
  );
}
