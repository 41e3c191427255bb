import { useTaskWordingContext, type ListedTask } from '@liasse/features';
import type { ReactElement } from 'react';
import { useOrganizationNames } from '../documents/useOrganizationNames';
import { useAppNavigation } from '../navigation/types';
import { TaskRow } from './TaskRow';
import { useSnoozeSheet } from './useSnoozeSheet';
import { useTaskActions } from './useTaskActions';

interface TaskRows {
  renderTask: (task: ListedTask) => ReactElement;
  /** Render it in the screen. */
  snoozeSheet: ReactElement;
}

/** Connects the rows of one list, which share a clock and a snooze sheet. */
export function useTaskRows({ showsOrganization }: { showsOrganization: boolean }): TaskRows {
  const navigation = useAppNavigation();
  const context = useTaskWordingContext();
  const organizationNames = useOrganizationNames();
  const { setTaskDone } = useTaskActions();
  const { snoozeSheet, openSnoozeSheet } = useSnoozeSheet();

  function openTask({ id, procedureId, isProvisional }: ListedTask): void {
    if (isProvisional && procedureId) navigation.navigate('Checklist', { procedureId });
    else navigation.navigate('Task', { taskId: id });
  }

  return {
    snoozeSheet,
    renderTask: (task) => (
      <TaskRow
        task={task}
        context={context}
        organizationName={
          showsOrganization ? organizationNames.get(task.connectionId ?? '') : undefined
        }
        onOpen={() => openTask(task)}
        onDoneChange={(done) => setTaskDone(task, done)}
        onSnooze={() => openSnoozeSheet(task)}
      />
    ),
  };
}
