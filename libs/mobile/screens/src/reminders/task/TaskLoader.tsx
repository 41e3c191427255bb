import { useTranslation } from '@liasse/core';
import { useTasks, type ListedTask } from '@liasse/features';
import { ListState, Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { useListState } from '../../shared/QueryState';
import { useBackAction } from '../../shared/useBackAction';

interface TaskLoaderProps {
  taskId: string;
  children: (task: ListedTask) => ReactElement;
}

/** Draws a whole screen while the task is loading, unreachable or deleted. */
export function TaskLoader({ taskId, children }: TaskLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const back = useBackAction();
  const query = useTasks();
  const listState = useListState(query, {
    isEmpty: true,
    loading: { rowCount: 2 },
    empty: {
      icon: 'bell-off',
      title: t('reminders.task.missingTitle'),
      message: t('reminders.task.missingMessage'),
      action: {
        label: t('reminders.task.seeAll'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true }),
      },
    },
  });

  const task = query.data?.find(({ id }) => id === taskId);
  if (task) return children(task);
  return (
    <Screen back={back}>
      <ListState {...listState} />
    </Screen>
  );
}
