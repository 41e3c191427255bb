import { getParisDate } from '@liasse/core';
import type {
  Clock,
  Formatters,
  Notifications,
  ScheduledNotification,
  TFunction,
} from '@liasse/core';
import { getReminderTimes } from './reminderTimes';
import type { ListedTask } from './taskOverlay';
import { describeTaskDate } from './taskWording';

/** Notifications whose id lacks this prefix belong to other areas. */
const ID_PREFIX = 'reminder:';

export interface ScheduleOptions {
  currentTime: number;
  /** The ids of every notification that the platform has not delivered yet. */
  pendingIds: string[];
  /** The platform's limit on pending notifications. */
  maxCount: number;
  t: TFunction;
  formatters: Formatters;
}

function isReminderId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 31 + text.charCodeAt(index)) % 2 ** 40;
  }
  return hash.toString(36);
}

function getPressData({ id, procedureId, isProvisional }: ListedTask): Record<string, string> {
  // A provisional id stops existing once the queue is sent.
  if (isProvisional && procedureId) return { route: 'Checklist', procedureId };
  return { route: 'Task', taskId: id };
}

function buildNotification(
  task: ListedTask,
  triggerTime: number,
  { t, formatters }: ScheduleOptions,
): ScheduledNotification {
  // The text is read at `triggerTime`, so "today" and "tomorrow" count from there.
  const context = { ...formatters, t, currentTime: triggerTime, today: getParisDate(triggerTime) };
  const date = describeTaskDate(task, context);
  const body = task.renewalTemplateCode ? t('reminders.notification.renewal', { date }) : date;
  return {
    // The platform lists only ids, so each one encodes whatever would need rescheduling.
    id: `${ID_PREFIX}${task.id}:${triggerTime}:${hashText(`${task.title}\n${body}`)}`,
    title: task.title,
    body,
    triggerTime,
    channel: { id: 'reminders', name: t('common.tabs.reminders') },
    data: getPressData(task),
  };
}

/** The reminders that must be pending: the soonest ones, within the platform's limit. */
export function computeReminderSchedule(
  tasks: ListedTask[],
  options: ScheduleOptions,
): ScheduledNotification[] {
  const { currentTime, pendingIds, maxCount } = options;
  const availableCount = maxCount - pendingIds.filter((id) => !isReminderId(id)).length;
  // Android delivers an inexact alarm late, so one that is due but still pending is kept.
  const isPending = (task: ListedTask, time: number): boolean =>
    pendingIds.some((id) => id.startsWith(`${ID_PREFIX}${task.id}:${time}:`));

  return tasks
    .filter(({ done }) => !done)
    .flatMap((task) => getReminderTimes(task).map((time) => ({ task, time })))
    .filter(({ task, time }) => time > currentTime || isPending(task, time))
    .sort((first, second) => first.time - second.time)
    .slice(0, Math.max(availableCount, 0))
    .map(({ task, time }) => buildNotification(task, time, options));
}

interface ReconcileOptions extends Pick<ScheduleOptions, 't' | 'formatters'> {
  notifications: Notifications;
  clock: Clock;
  /** Aborted by newer tasks or a sign-out. */
  signal: AbortSignal;
}

/** Cancels and schedules only the reminders that differ from the schedule of `tasks`. */
export async function reconcileReminders(
  tasks: ListedTask[],
  { notifications, clock, signal, ...wording }: ReconcileOptions,
): Promise<void> {
  const pendingIds = await notifications.getScheduledIds();
  const schedule = computeReminderSchedule(tasks, {
    ...wording,
    pendingIds,
    currentTime: clock.getTime(),
    maxCount: notifications.maxScheduledCount,
  });

  // Cancelling comes first, to stay within the platform's limit.
  for (const id of pendingIds.filter(isReminderId)) {
    if (signal.aborted) return;
    if (!schedule.some((notification) => notification.id === id)) {
      await notifications.cancelNotification(id);
    }
  }
  for (const notification of schedule) {
    if (signal.aborted) return;
    if (!pendingIds.includes(notification.id) && notification.triggerTime > clock.getTime()) {
      await notifications.scheduleNotification(notification);
    }
  }
}
