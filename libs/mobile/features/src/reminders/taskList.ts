import type { Task } from '@liasse/api-client';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { daysInWeek } from 'date-fns/constants';

const SECTION_KEYS = ['overdue', 'thisWeek', 'later', 'noDate', 'done'] as const;

export type TaskSectionKey = (typeof SECTION_KEYS)[number];

export interface TaskSection<Item> {
  key: TaskSectionKey;
  items: Item[];
}

/** Calendar days in the phone's time zone; negative once the day of `instant` is over. */
export function getDayCountUntil(instant: string | number, currentTime: number): number {
  return differenceInCalendarDays(new Date(instant), currentTime);
}

/** "This week" is today and the next 6 days, so that it is not empty on a Sunday. */
export function getTaskSectionKey({ done, dueAt }: Task, currentTime: number): TaskSectionKey {
  if (done) return 'done';
  if (!dueAt) return 'noDate';
  const dayCount = getDayCountUntil(dueAt, currentTime);
  if (dayCount < 0) return 'overdue';
  return dayCount < daysInWeek ? 'thisWeek' : 'later';
}

/** True once the reminder of an identity document's expiry has been reached. */
export function isRenewalDue(task: Task, currentTime: number): boolean {
  const { done, renewalTemplateCode, remindAt } = task;
  if (done || !renewalTemplateCode || !remindAt) return false;
  return Date.parse(remindAt) <= currentTime;
}

function compareTasks(first: Task, second: Task): number {
  const getTime = ({ dueAt, createdAt }: Task): number => Date.parse(dueAt ?? createdAt);
  return getTime(first) - getTime(second) || first.title.localeCompare(second.title);
}

/** The sections that have a task, in chronological order. Done tasks are latest first. */
export function groupTasks<Item extends Task>(
  tasks: Item[],
  currentTime: number,
): TaskSection<Item>[] {
  const sortedTasks = [...tasks].sort(compareTasks);
  return SECTION_KEYS.map((key) => {
    const items = sortedTasks.filter((task) => getTaskSectionKey(task, currentTime) === key);
    return { key, items: key === 'done' ? items.reverse() : items };
  }).filter(({ items }) => items.length > 0);
}

export function getOpenTasks<Item extends Task>(tasks: Item[], currentTime: number): Item[] {
  return groupTasks(tasks, currentTime).flatMap(({ key, items }) => (key === 'done' ? [] : items));
}
