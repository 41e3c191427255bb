import type { Task } from '@liasse/api-client';
import { createI18n, type QueuedWrite } from '@liasse/core';
import { procedureWrite, type ProcedureEdit } from '../procedures';
import { createTestTask, createTestWrite, getJanuaryInstant } from '../testing';
import { overlayTaskWrites } from './taskOverlay';
import { taskWrite, type TaskEdit } from './taskWrites';

const CONTEXT = { userId: 'user-1', t: createI18n('en').t };
const DEADLINE = createTestTask({ kind: 'deadline', procedureId: 'procedure-1' });

function applyTaskEdit(tasks: Task[], edit: TaskEdit, status: QueuedWrite['status'] = 'waiting') {
  const payload = { ...edit, title: '' };
  const write = createTestWrite({ kind: taskWrite.kind, recordId: 'task-1', payload, status });
  return overlayTaskWrites(tasks, [write], CONTEXT);
}

function applyProcedureEdit(tasks: Task[], edit: ProcedureEdit) {
  const payload = { ...edit, templateCode: 'rental_file' as const };
  const write = createTestWrite({ kind: procedureWrite.kind, recordId: 'procedure-1', payload });
  return overlayTaskWrites(tasks, [write], CONTEXT);
}

it('lists a creation once when the server already has it', () => {
  const task = createTestTask();

  expect(applyTaskEdit([task], { type: 'create', fields: task })).toHaveLength(1);
});

it('ignores a refused write', () => {
  expect(applyTaskEdit([DEADLINE], { type: 'delete' }, 'refused')).toEqual([DEADLINE]);
});

it('ends a snooze with a new reminder', () => {
  const task = createTestTask({ snoozedUntil: getJanuaryInstant(14) });

  const tasks = applyTaskEdit([task], { type: 'update', changes: { remindAt: null } });

  expect(tasks[0]?.snoozedUntil).toBeNull();
});

it('lists a procedure’s queued deadline with the default reminder', () => {
  const changes = { deadlineAt: getJanuaryInstant(20) };

  expect(applyProcedureEdit([], { type: 'update', changes })).toMatchObject([
    { title: 'Rental file', kind: 'deadline', remindAt: getJanuaryInstant(17), isQueued: true },
  ]);
});

it('moves the task of a procedure whose deadline changes', () => {
  const changes = { deadlineAt: getJanuaryInstant(20) };

  expect(applyProcedureEdit([DEADLINE], { type: 'update', changes })).toMatchObject([
    { id: DEADLINE.id, dueAt: getJanuaryInstant(20) },
  ]);
});

it('completes the tasks of a closed procedure', () => {
  const tasks = applyProcedureEdit([DEADLINE], { type: 'update', changes: { isClosed: true } });

  expect(tasks[0]?.done).toBe(true);
});

it('removes the tasks of a deleted procedure', () => {
  expect(applyProcedureEdit([DEADLINE], { type: 'delete' })).toEqual([]);
});
