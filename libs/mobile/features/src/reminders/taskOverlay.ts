import type { Task } from '@liasse/api-client';
import { isPendingWrite, type QueuedWrite, type TFunction } from '@liasse/core';
import { getTemplateTitle, type QueuedProcedureWrite } from '../procedures';
import { getDefaultRemindAt } from './reminderTimes';
import { taskWrite, type TaskChanges, type TaskFields, type TaskWritePayload } from './taskWrites';

export interface ListedTask extends Task {
  /** An edit of the task has not reached the server yet. */
  isQueued?: boolean;
  /** A procedure's queued date. The server has not given it an id, so it cannot be edited. */
  isProvisional?: boolean;
}

export type QueuedTaskWrite = QueuedWrite<TaskWritePayload>;

interface OverlayContext {
  userId: string;
  t: TFunction;
}

function buildTask(
  id: string,
  fields: TaskFields & Pick<Task, 'userId'>,
  createdTime: number,
): ListedTask {
  return {
    ...fields,
    id,
    procedureId: null,
    documentId: null,
    renewalTemplateCode: null,
    snoozedUntil: null,
    done: false,
    createdAt: new Date(createdTime).toISOString(),
    isQueued: true,
  };
}

function changeTasks(
  tasks: ListedTask[],
  isTarget: (task: Task) => boolean,
  changes: TaskChanges,
): ListedTask[] {
  const snoozeReset = changes.remindAt === undefined ? {} : { snoozedUntil: null };
  return tasks.map((task) =>
    isTarget(task) ? { ...task, ...snoozeReset, ...changes, isQueued: true } : task,
  );
}

function applyTaskWrite(tasks: ListedTask[], write: QueuedTaskWrite, userId: string): ListedTask[] {
  const { recordId, payload, createdTime } = write;
  const isTarget = (task: Task): boolean => task.id === recordId;
  switch (payload.type) {
    case 'create':
      if (tasks.some(isTarget)) return tasks;
      return [...tasks, buildTask(recordId, { ...payload.fields, userId }, createdTime)];
    case 'update':
      return changeTasks(tasks, isTarget, payload.changes);
    case 'delete':
      return tasks.filter((task) => !isTarget(task));
  }
}

function applyProcedureDate(
  tasks: ListedTask[],
  { recordId: procedureId, payload, createdTime }: QueuedProcedureWrite,
  { kind, dueAt }: { kind: Task['kind']; dueAt: string | null | undefined },
  { userId, t }: OverlayContext,
): ListedTask[] {
  const isTarget = (task: Task): boolean => task.procedureId === procedureId && task.kind === kind;
  if (dueAt === undefined) return tasks;
  if (dueAt === null) return tasks.filter((task) => !isTarget(task));

  const dates = { dueAt, remindAt: getDefaultRemindAt(dueAt) };
  if (tasks.some(isTarget)) return changeTasks(tasks, isTarget, { ...dates, done: false });
  const title = getTemplateTitle(payload.templateCode, t);
  const fields = { ...dates, title, kind, userId, connectionId: null };
  const task = buildTask(`${procedureId}.${kind}`, fields, createdTime);
  return [...tasks, { ...task, procedureId, isProvisional: true }];
}

/** The server stores a procedure's deadline and appointment as tasks. */
function applyProcedureWrite(
  tasks: ListedTask[],
  write: QueuedProcedureWrite,
  context: OverlayContext,
): ListedTask[] {
  const isTarget = (task: Task): boolean => task.procedureId === write.recordId;
  if (write.payload.type === 'delete') return tasks.filter((task) => !isTarget(task));
  if (write.payload.type !== 'update') return tasks;

  const { deadlineAt, appointmentAt, isClosed } = write.payload.changes;
  let result = applyProcedureDate(tasks, write, { kind: 'deadline', dueAt: deadlineAt }, context);
  result = applyProcedureDate(
    result,
    write,
    { kind: 'appointment', dueAt: appointmentAt },
    context,
  );
  return isClosed ? changeTasks(result, isTarget, { done: true }) : result;
}

/** Returns `tasks` as they will be once the queued writes are sent. Refused writes are ignored. */
export function overlayTaskWrites(
  tasks: Task[],
  writes: (QueuedTaskWrite | QueuedProcedureWrite)[],
  context: OverlayContext,
): ListedTask[] {
  return writes
    .filter(isPendingWrite)
    .sort((first, second) => first.createdTime - second.createdTime)
    .reduce<ListedTask[]>(
      (current, write) =>
        isTaskWrite(write)
          ? applyTaskWrite(current, write, context.userId)
          : applyProcedureWrite(current, write, context),
      tasks,
    );
}

function isTaskWrite(write: QueuedWrite): write is QueuedTaskWrite {
  return write.kind === taskWrite.kind;
}
