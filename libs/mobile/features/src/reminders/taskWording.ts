import type { Task } from '@liasse/api-client';
import { useCurrentTime } from '@liasse/core';
import { daysInWeek } from 'date-fns/constants';
import { formatShortDate, getLocalDate, joinDetails, useWordingContext } from '../procedures';
import type { WordingContext } from '../procedures';
import { getReminderTimes, isDefaultTime, type TaskDates } from './reminderTimes';
import { getDayCountUntil } from './taskList';

const SOON_DAY_COUNT = 3;

export interface TaskWordingContext extends WordingContext {
  currentTime: number;
}

export function useTaskWordingContext(): TaskWordingContext {
  return { ...useWordingContext(), currentTime: useCurrentTime() };
}

/** "today", "tomorrow", "Thu 14 Jan" within a week, otherwise "22 Jan". */
function formatTaskDay(instant: string | number, context: TaskWordingContext): string {
  const { t, formatDate, currentTime } = context;
  const dayCount = getDayCountUntil(instant, currentTime);
  if (dayCount === 0) return t('reminders.today');
  if (dayCount === 1) return t('reminders.tomorrow');
  if (dayCount > 0 && dayCount < daysInWeek) {
    return formatDate(instant, 'weekday').replaceAll(' ', '\u00a0');
  }
  return formatShortDate(getLocalDate(new Date(instant).toISOString()), context);
}

export function formatTaskInstant(instant: string | number, context: TaskWordingContext): string {
  const day = formatTaskDay(instant, context);
  return context.t('reminders.dayAndTime', { day, time: context.formatTime(instant) });
}

/** False when `dueAt` stands for a whole day. */
export function hasDueTime({ kind, dueAt, procedureId, documentId }: Task): boolean {
  if (!dueAt || isDefaultTime(kind, dueAt)) return false;
  return kind === 'appointment' || (!procedureId && !documentId);
}

/** "Appointment · 22 Jan, 09:30". */
export function describeTaskDate(task: Task, context: TaskWordingContext): string {
  const formatDueAt = hasDueTime(task) ? formatTaskInstant : formatTaskDay;
  return joinDetails([
    context.t(`reminders.kinds.${task.kind}`),
    task.dueAt && formatDueAt(task.dueAt, context),
  ]);
}

/** "2 days late", or null when `task` is not overdue. */
export function describeTaskDelay(task: Task, context: TaskWordingContext): string | null {
  if (task.done || !task.dueAt) return null;
  const dayCount = -getDayCountUntil(task.dueAt, context.currentTime);
  return dayCount > 0 ? context.t('reminders.late', { count: dayCount }) : null;
}

/** "Snoozed until tomorrow, 09:00", or null when no snooze is running. */
export function describeTaskSnooze(task: Task, context: TaskWordingContext): string | null {
  const { done, snoozedUntil } = task;
  if (done || !snoozedUntil || Date.parse(snoozedUntil) <= context.currentTime) return null;
  return context.t('reminders.snoozedUntil', { date: formatTaskInstant(snoozedUntil, context) });
}

/** "Wed 13 Jan, 09:00, then Sat 16 Jan, 09:00", or null when no notification is ahead. */
export function describeReminderTimes(task: TaskDates, context: TaskWordingContext): string | null {
  const texts = getReminderTimes(task)
    .filter((time) => time > context.currentTime)
    .map((time) => formatTaskInstant(time, context));
  return texts.length > 0 ? texts.join(context.t('reminders.thenSeparator')) : null;
}

export interface NextReminderModel {
  subtitle: string;
  tone: 'neutral' | 'warning' | 'error';
}

/** A row on Home, whose badge already shows the date. */
export function describeNextReminder(
  task: Task,
  organizationName: string | undefined,
  context: TaskWordingContext,
): NextReminderModel {
  const { t, formatTime, formatRelativeDay, currentTime } = context;
  const { kind, dueAt } = task;
  const delay = describeTaskDelay(task, context);
  if (delay) return { subtitle: joinDetails([delay, organizationName]), tone: 'error' };

  const isSoon = dueAt !== null && getDayCountUntil(dueAt, currentTime) <= SOON_DAY_COUNT;
  const subtitle = joinDetails([
    t(`reminders.kinds.${kind}`),
    isSoon && formatRelativeDay(getLocalDate(dueAt)),
    dueAt && hasDueTime(task) && formatTime(dueAt),
    organizationName,
  ]);
  return { subtitle, tone: isSoon ? 'warning' : 'neutral' };
}
