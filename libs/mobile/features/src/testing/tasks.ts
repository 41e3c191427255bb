import type { Task } from '@liasse/api-client';

/** An instant in January 2027, in the test machine's time zone. */
export function getJanuaryInstant(day: number, hour = 9, minute = 0): string {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

export function createTestTask(values: Partial<Task> = {}): Task {
  return {
    id: 'task-1',
    userId: 'user-1',
    connectionId: null,
    procedureId: null,
    documentId: null,
    renewalTemplateCode: null,
    title: 'Call the agency',
    kind: 'task',
    dueAt: getJanuaryInstant(16),
    remindAt: getJanuaryInstant(13),
    snoozedUntil: null,
    done: false,
    createdAt: getJanuaryInstant(1),
    ...values,
  };
}
