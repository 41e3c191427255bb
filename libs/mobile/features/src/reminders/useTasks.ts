import type { Task } from '@liasse/api-client';
import { useAccountScope, useQueuedWrites, useTranslation, useWriteQueue } from '@liasse/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { procedureWrite } from '../procedures';
import { tasksQuery } from './queries';
import { overlayTaskWrites, type ListedTask } from './taskOverlay';
import { taskWrite, type TaskEdit } from './taskWrites';

/** Every task, with the queued edits of tasks and procedures applied. */
export function useTasks(): UseQueryResult<ListedTask[]> {
  const { t } = useTranslation();
  const userId = useAccountScope().accountId;
  const taskWrites = useQueuedWrites(taskWrite);
  const procedureWrites = useQueuedWrites(procedureWrite);
  const select = useCallback(
    (tasks: Task[]) => overlayTaskWrites(tasks, [...taskWrites, ...procedureWrites], { userId, t }),
    [taskWrites, procedureWrites, userId, t],
  );
  return useQuery({ ...tasksQuery, select });
}

/** The function queues `edit`. A creation has no `id`. */
export function useEditTask(): (task: { id?: string; title: string }, edit: TaskEdit) => void {
  const queue = useWriteQueue();
  return ({ id, title }, edit) => {
    if (id && edit.type === 'delete') queue.discardRefusedWrites(id);
    void queue.enqueue(taskWrite, { recordId: id, payload: { ...edit, title } });
  };
}
