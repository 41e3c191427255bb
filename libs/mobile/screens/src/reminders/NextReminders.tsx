import {
  describeNextReminder,
  getOpenTasks,
  useTasks,
  useTaskWordingContext,
  type ListedTask,
} from '@liasse/features';
import { ActionRow, Card, DateBadge, ListRow, Section } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useOrganizationNames } from '../documents/useOrganizationNames';
import { useAppNavigation } from '../navigation/types';
import { QueryState } from '../shared/QueryState';
import { QueuedIcon } from '../shared/QueuedIcon';

const ROW_COUNT = 3;

/** Home's section. With no open task, it offers to add one. */
export function NextReminders(): ReactElement {
  const navigation = useAppNavigation();
  const context = useTaskWordingContext();
  const { t, formatDate, currentTime } = context;
  const organizationNames = useOrganizationNames();
  const query = useTasks();
  const tasks = getOpenTasks(query.data ?? [], currentTime).slice(0, ROW_COUNT);
  const seeAllAction = {
    label: t('reminders.next.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true }),
  };

  function openTask({ id, procedureId, connectionId }: ListedTask): void {
    if (procedureId) {
      navigation.navigate('Checklist', { procedureId });
    } else if (connectionId) {
      navigation.navigate('Organization', { connectionId, screen: 'OrganizationTasks' });
    } else {
      navigation.navigate('Task', { taskId: id });
    }
  }

  function renderTask(task: ListedTask): ReactElement {
    const { id, title, dueAt, connectionId, isQueued } = task;
    const organizationName = organizationNames.get(connectionId ?? '');
    const { subtitle, tone } = describeNextReminder(task, organizationName, context);
    return (
      <ListRow
        key={id}
        title={title}
        titleLines={2}
        subtitle={subtitle}
        icon="bell"
        leading={
          dueAt && (
            <DateBadge
              day={formatDate(dueAt, 'day')}
              month={formatDate(dueAt, 'month')}
              tone={tone}
            />
          )
        }
        trailing={isQueued && <QueuedIcon />}
        onPress={() => openTask(task)}
      />
    );
  }

  return (
    <Section title={t('reminders.next.title')} action={tasks.length > 0 ? seeAllAction : undefined}>
      <QueryState query={query} loading={{ rowCount: ROW_COUNT }}>
        {() => (
          <Card>
            {tasks.map(renderTask)}
            {tasks.length === 0 && (
              <ActionRow
                icon="plus"
                label={t('reminders.add')}
                onPress={() => navigation.navigate('TaskEditor', {})}
              />
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
