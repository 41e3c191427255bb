import { TaskKind, type Task } from '@liasse/api-client';
import { toCalendarDate, type CalendarDate } from '@liasse/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { createRequiredTextSchema } from '../textSchema';
import { getLeadTime, getMorningTime, isDefaultTime, REMINDER_LEADS } from './reminderTimes';
import type { TaskChanges, TaskFields } from './taskWrites';

export const REMINDER_CHOICES = ['none', ...REMINDER_LEADS, 'custom'] as const;
export type ReminderChoice = (typeof REMINDER_CHOICES)[number];

// Each message is a translation key, which the form fields resolve.
const valuesSchema = z.object({
  title: createRequiredTextSchema(200),
  kind: z.enum(TaskKind),
  date: z.string().nullable(),
  time: z.string().nullable(),
  reminder: z.enum(REMINDER_CHOICES),
  reminderDate: z.string().nullable(),
  reminderTime: z.string().nullable(),
  connectionId: z.string().nullable(),
});

export type TaskFormValues = z.infer<typeof valuesSchema>;

export const EMPTY_TASK_FORM: TaskFormValues = {
  title: '',
  kind: 'task',
  date: null,
  time: null,
  reminder: 'threeDays',
  reminderDate: null,
  reminderTime: null,
  connectionId: null,
};

/** In the phone's time zone. A null `time` is the default hour. */
function combineDateTime(date: CalendarDate, time: string | null): number {
  return time ? parseISO(`${date}T${time}`).getTime() : getMorningTime(parseISO(date));
}

function getRemindTime(values: TaskFormValues): number | null {
  const { kind, date, time, reminder, reminderDate, reminderTime } = values;
  if (reminder === 'custom') {
    return reminderDate ? combineDateTime(reminderDate, reminderTime) : null;
  }
  if (reminder === 'none' || !date) return null;
  return getLeadTime(kind, combineDateTime(date, time), reminder);
}

/** A past custom reminder is refused, unless it is the one of `initialValues`. */
export function createTaskFormSchema(
  initialValues: TaskFormValues,
  getCurrentTime: () => number,
): z.ZodType<TaskFormValues, TaskFormValues> {
  return valuesSchema.superRefine((values, context) => {
    const addIssue = (name: keyof TaskFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });

    if (values.kind !== 'task' && !values.date) addIssue('date', 'reminders.editor.dateRequired');
    if (values.kind === 'appointment' && values.date && !values.time) {
      addIssue('time', 'reminders.editor.timeRequired');
    }
    if (values.reminder !== 'custom') return;
    const remindTime = getRemindTime(values);
    if (remindTime === null) addIssue('reminderDate', 'reminders.editor.dateRequired');
    else if (remindTime <= getCurrentTime() && remindTime !== getRemindTime(initialValues)) {
      addIssue('reminderTime', 'reminders.editor.reminderPast');
    }
  });
}

export function toTaskFields(values: TaskFormValues): TaskFields {
  const { title, kind, date, time, connectionId } = values;
  const remindTime = getRemindTime(values);
  return {
    title,
    kind,
    connectionId,
    dueAt: date && new Date(combineDateTime(date, time)).toISOString(),
    remindAt: remindTime === null ? null : new Date(remindTime).toISOString(),
  };
}

function getReminderChoice({ kind, dueAt, remindAt }: Task): ReminderChoice {
  // A task that gets its first date gets the default reminder with it.
  if (!remindAt) return dueAt ? 'none' : EMPTY_TASK_FORM.reminder;
  const matchingLead = REMINDER_LEADS.find(
    (lead) => dueAt && getLeadTime(kind, Date.parse(dueAt), lead) === Date.parse(remindAt),
  );
  return matchingLead ?? 'custom';
}

export function toTaskFormValues(task: Task): TaskFormValues {
  const { title, kind, dueAt, remindAt, connectionId } = task;
  const reminder = getReminderChoice(task);
  const customDate = reminder === 'custom' && remindAt ? parseISO(remindAt) : null;
  return {
    title,
    kind,
    connectionId,
    reminder,
    date: dueAt && toCalendarDate(parseISO(dueAt)),
    time: dueAt && !isDefaultTime(kind, dueAt) ? format(parseISO(dueAt), 'HH:mm') : null,
    reminderDate: customDate && toCalendarDate(customDate),
    reminderTime: customDate && format(customDate, 'HH:mm'),
  };
}

/** Holds only what the user changed, so that an edit from another phone is not overwritten. */
export function getTaskChanges(initialValues: TaskFormValues, values: TaskFormValues): TaskChanges {
  const previous = toTaskFields(initialValues);
  const { title, kind, connectionId, dueAt, remindAt } = toTaskFields(values);
  return {
    ...(title !== previous.title && { title }),
    ...(kind !== previous.kind && { kind }),
    ...(connectionId !== previous.connectionId && { connectionId }),
    ...(remindAt !== previous.remindAt && { remindAt }),
    // Without `remindAt`, a new `dueAt` would reset the reminder to the server's default.
    ...(dueAt !== previous.dueAt && { dueAt, remindAt }),
  };
}
