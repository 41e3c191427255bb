import { createTestTask, getJanuaryInstant } from '../testing';
import {
  createTaskFormSchema,
  EMPTY_TASK_FORM,
  getTaskChanges,
  toTaskFields,
  toTaskFormValues,
  type TaskFormValues,
} from './taskForm';

const VALUES = { ...EMPTY_TASK_FORM, title: 'Call the agency', date: '2027-01-16' };
const PAST_REMINDER = { reminder: 'custom', reminderDate: '2027-01-10' } as const;

function listInvalidFields(changes: Partial<TaskFormValues>, initialValues = EMPTY_TASK_FORM) {
  const schema = createTaskFormSchema(initialValues, () => Date.parse(getJanuaryInstant(11)));
  return (
    schema.safeParse({ ...VALUES, ...changes }).error?.issues.flatMap(({ path }) => path) ?? []
  );
}

it('reminds 3 days before at 09:00 by default', () => {
  expect(toTaskFields(VALUES).remindAt).toBe(getJanuaryInstant(13));
});

it('gives an undated task no default reminder', () => {
  expect(toTaskFields({ ...VALUES, date: null }).remindAt).toBeNull();
});

it.each<[string, Partial<TaskFormValues>, string]>([
  ['a blank title', { title: '  ' }, 'title'],
  ['a deadline without a date', { kind: 'deadline', date: null }, 'date'],
  ['an appointment without a time', { kind: 'appointment' }, 'time'],
  ['a custom reminder without a date', { reminder: 'custom' }, 'reminderDate'],
  ['a new custom reminder in the past', PAST_REMINDER, 'reminderTime'],
])('refuses %s', (_, changes, fieldName) => {
  expect(listInvalidFields(changes)).toEqual([fieldName]);
});

it('accepts the past reminder that the task already had', () => {
  expect(listInvalidFields(PAST_REMINDER, { ...VALUES, ...PAST_REMINDER })).toEqual([]);
});

it('recognizes the default reminder of a saved task', () => {
  expect(toTaskFormValues(createTestTask()).reminder).toBe('threeDays');
});

it('sends only the title after a rename', () => {
  expect(getTaskChanges(VALUES, { ...VALUES, title: 'Call back' })).toEqual({ title: 'Call back' });
});

it('keeps the absence of a reminder when the date changes', () => {
  const values = { ...VALUES, reminder: 'none' } as const;

  expect(getTaskChanges(values, { ...values, date: '2027-01-20' })).toEqual({
    dueAt: getJanuaryInstant(20),
    remindAt: null,
  });
});

it('keeps the time of a procedure’s deadline when its date changes', () => {
  const task = createTestTask({ procedureId: 'procedure-1', dueAt: getJanuaryInstant(16, 18) });
  const values = toTaskFormValues(task);

  const changes = getTaskChanges(values, { ...values, date: '2027-01-20' });

  expect(changes.dueAt).toBe(getJanuaryInstant(20, 18));
});
