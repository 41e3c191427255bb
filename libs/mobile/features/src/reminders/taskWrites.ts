import { createTask, deleteTask, updateTask, type Task } from '@liasse/api-client';
import { ignoreNotFound, type WriteOperation } from '@liasse/core';
import { cacheTask } from './queries';

export type TaskFields = Pick<Task, 'title' | 'kind' | 'dueAt' | 'remindAt' | 'connectionId'>;

export type TaskChanges = Partial<TaskFields & Pick<Task, 'done' | 'snoozedUntil'>>;

export type TaskEdit =
  | { type: 'create'; fields: TaskFields }
  | { type: 'update'; changes: TaskChanges }
  | { type: 'delete' };

export type TaskWritePayload = TaskEdit & { title: string };

/** Resolves with the server's task, or with null once it is deleted. */
async function sendEdit(edit: TaskEdit, id: string, signal: AbortSignal): Promise<Task | null> {
  switch (edit.type) {
    case 'create':
      return createTask({ ...edit.fields, id }, { signal });
    case 'update':
      return updateTask(id, edit.changes, { signal });
    case 'delete':
      await deleteTask(id, { signal }).catch(ignoreNotFound);
      return null;
  }
}

export const taskWrite: WriteOperation<TaskWritePayload> = {
  kind: 'task.edit',
  topics: ['tasks', 'procedures'],
  getLabel: ({ type, title }, t) => t(`reminders.writes.${type}`, { title }),
  sendWrite: async (edit, { recordId, signal, queryClient }) =>
    cacheTask(queryClient, recordId, await sendEdit(edit, recordId, signal)),
};
