import { createTask, deleteTask, updateTask, type Task } from '@liasse/api-client';
import { getErrorCode, type WriteContext, type WriteOperation } from '@liasse/core';

export type TaskFields = Pick<Task, 'title' | 'kind' | 'dueAt' | 'remindAt' | 'connectionId'>;

export type TaskChanges = Partial<TaskFields & Pick<Task, 'done' | 'snoozedUntil'>>;

export type TaskEdit =
  | { type: 'create'; fields: TaskFields }
  | { type: 'update'; changes: TaskChanges }
  | { type: 'delete' };

export type TaskWritePayload = TaskEdit & { title: string };

async function sendEdit(edit: TaskEdit, { recordId: id, signal }: WriteContext): Promise<unknown> {
  switch (edit.type) {
    case 'create':
      return createTask({ ...edit.fields, id }, { signal });
    case 'update':
      return updateTask(id, edit.changes, { signal });
    case 'delete':
      return deleteTask(id, { signal }).catch((error: unknown) => {
        if (getErrorCode(error) !== 'not_found') throw error;
      });
  }
}

export const taskWrite: WriteOperation<TaskWritePayload> = {
  kind: 'task.edit',
  topics: ['tasks', 'procedures'],
  getLabel: ({ type, title }, t) => t(`reminders.writes.${type}`, { title }),
  sendWrite: sendEdit,
};
