import { useTranslation } from '@liasse/core';
import { describeTaskSnooze, useEditTask, useTaskWordingContext } from '@liasse/features';
import type { ListedTask, TaskChanges } from '@liasse/features';
import { showFlashMessage } from '@liasse/ui';

interface TaskActions {
  setTaskDone: (task: ListedTask, done: boolean) => void;
  /** A null `time` ends the snooze. */
  snoozeTask: (task: ListedTask, time: number | null) => void;
}

export function useTaskActions(): TaskActions {
  const { t } = useTranslation();
  const context = useTaskWordingContext();
  const editTask = useEditTask();

  function updateTask(task: ListedTask, changes: TaskChanges): void {
    editTask(task, { type: 'update', changes });
  }

  function offerUndo(task: ListedTask, message: string, previousValues: TaskChanges): void {
    showFlashMessage({
      message,
      description: task.title,
      tone: 'success',
      action: { label: t('common.undo'), onPress: () => updateTask(task, previousValues) },
    });
  }

  return {
    setTaskDone(task, done) {
      updateTask(task, { done });
      if (done) offerUndo(task, t('reminders.completed'), { done: false });
    },
    snoozeTask(task, time) {
      const snoozedUntil = time === null ? null : new Date(time).toISOString();
      updateTask(task, { snoozedUntil });
      const message = describeTaskSnooze({ ...task, snoozedUntil }, context);
      if (message) offerUndo(task, message, { snoozedUntil: task.snoozedUntil });
    },
  };
}
