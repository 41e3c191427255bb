import {
  capitalizeText,
  describeReminderTimes,
  describeTaskDelay,
  describeTaskSnooze,
  hasDueTime,
  joinDetails,
  useTaskWordingContext,
  type ListedTask,
} from '@liasse/features';
import {
  ActionRow,
  Button,
  Card,
  ListRow,
  Notice,
  Screen,
  Stack,
  StatusPill,
  useHaptics,
} from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useBackAction } from '../../shared/useBackAction';
import { useSnoozeSheet } from '../useSnoozeSheet';
import { useTaskActions } from '../useTaskActions';
import { DeleteTaskSheet } from './DeleteTaskSheet';
import { RenewalButton } from './RenewalButton';
import { TaskLinks } from './TaskLinks';
import { TaskLoader } from './TaskLoader';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  return (
    <TaskLoader taskId={route.params.taskId}>
      {(task) => <TaskView key={task.id} task={task} />}
    </TaskLoader>
  );
}

function TaskView({ task }: { task: ListedTask }): ReactElement {
  const navigation = useAppNavigation();
  const context = useTaskWordingContext();
  const { t, formatDate, formatTime } = context;
  const playHaptic = useHaptics();
  const { setTaskDone } = useTaskActions();
  const { snoozeSheet, openSnoozeSheet } = useSnoozeSheet();
  const [isDeleting, setIsDeleting] = useState(false);

  const { dueAt, done, isProvisional } = task;
  const delay = describeTaskDelay(task, context);
  const snooze = describeTaskSnooze(task, context);
  const reminderTimes = done ? null : describeReminderTimes(task, context);
  const renewalCode = done ? null : task.renewalTemplateCode;

  function toggleDone(): void {
    setTaskDone(task, !done);
    if (done) return;
    playHaptic?.('success');
    navigation.goBack();
  }

  return (
    <Screen
      back={useBackAction()}
      banner={<ConnectionStrip />}
      title={task.title}
      showsFullTitle
      subtitle={t(`reminders.kinds.${task.kind}`)}
      footer={
        !isProvisional && (
          <Stack gap="sm">
            {renewalCode && <RenewalButton templateCode={renewalCode} />}
            <Button
              variant={done || renewalCode ? 'secondary' : 'primary'}
              icon={done ? 'undo-2' : 'check'}
              label={t(done ? 'reminders.markNotDone' : 'reminders.markDone')}
              onPress={toggleDone}
            />
          </Stack>
        )
      }
    >
      {(done || delay || snooze) && (
        <Stack direction="row" gap="sm" wrap>
          {done && <StatusPill tone="success" icon="check" label={t('reminders.task.done')} />}
          {delay && <StatusPill tone="error" icon="clock-alert" label={delay} />}
          {snooze && <StatusPill tone="primary" icon="alarm-clock" label={snooze} />}
        </Stack>
      )}
      {renewalCode && <Notice tone="primary" message={t('reminders.renewal.message')} />}
      <TaskLinks task={task} />
      <Card>
        <ListRow
          icon="calendar"
          subtitle={dueAt && t('reminders.task.date')}
          title={
            dueAt
              ? joinDetails([formatDate(dueAt, 'long'), hasDueTime(task) && formatTime(dueAt)])
              : t('reminders.sections.noDate')
          }
        />
        <ListRow
          icon={reminderTimes ? 'bell' : 'bell-off'}
          subtitle={reminderTimes && t('reminders.task.reminder')}
          title={capitalizeText(reminderTimes ?? t('reminders.task.noReminder'))}
        />
      </Card>
      {!isProvisional && (
        <Card>
          {!done && (
            <ActionRow
              icon="alarm-clock"
              label={t('reminders.snooze.title')}
              onPress={() => openSnoozeSheet(task)}
            />
          )}
          <ActionRow
            icon="pencil"
            label={t('reminders.task.edit')}
            onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
          />
          <ActionRow
            destructive
            icon="trash"
            label={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        </Card>
      )}
      {snoozeSheet}
      <DeleteTaskSheet
        task={task}
        visible={isDeleting}
        onClose={() => setIsDeleting(false)}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}
