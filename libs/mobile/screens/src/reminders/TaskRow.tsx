import {
  describeTaskDate,
  describeTaskDelay,
  describeTaskSnooze,
  isRenewalDue,
  type ListedTask,
  type TaskWordingContext,
} from '@liasse/features';
import { Checkbox, ListRow, RowIconButton, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { QueuedIcon } from '../shared/QueuedIcon';

interface TaskRowProps {
  task: ListedTask;
  organizationName: string | undefined;
  context: TaskWordingContext;
  onOpen: () => void;
  onDoneChange: (done: boolean) => void;
  onSnooze: () => void;
}

export function TaskRow(props: TaskRowProps): ReactElement {
  const { task, organizationName, context, onOpen, onDoneChange, onSnooze } = props;
  const { title, done, isQueued, isProvisional } = task;
  const delay = describeTaskDelay(task, context);
  const snooze = describeTaskSnooze(task, context);

  return (
    <ListRow
      title={title}
      titleLines={3}
      titleColor={done ? 'textMuted' : 'text'}
      strikethrough={done}
      subtitle={
        <>
          <Text variant="caption" color={delay ? 'error' : 'textMuted'}>
            {delay ?? describeTaskDate(task, context)}
          </Text>
          {organizationName && ` · ${organizationName}`}
        </>
      }
      leadingAction={
        <Checkbox label={title} checked={done} disabled={isProvisional} onChange={onDoneChange} />
      }
      trailing={isQueued && <QueuedIcon />}
      trailingAction={
        !isQueued &&
        !done && (
          <RowIconButton
            icon="alarm-clock"
            color={snooze ? 'primary' : 'textMuted'}
            label={context.t('reminders.snooze.rowAction', { title })}
            onPress={onSnooze}
          />
        )
      }
      onPress={onOpen}
    >
      {!snooze && isRenewalDue(task, context.currentTime) && (
        <Text variant="caption" weight="medium" color="warning">
          {context.t('reminders.renewal.due')}
        </Text>
      )}
      {snooze && (
        <Text variant="caption" weight="medium" color="primary">
          {snooze}
        </Text>
      )}
    </ListRow>
  );
}
