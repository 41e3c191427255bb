import type { Task } from '@liasse/api-client';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

/** The hour of a date that was given without a time. */
export const DEFAULT_HOUR = 9;

export const REMINDER_LEADS = ['sameDay', 'oneDay', 'threeDays', 'oneWeek'] as const;
export type ReminderLead = (typeof REMINDER_LEADS)[number];

const DAY_COUNT_BY_LEAD = { oneDay: 1, threeDays: 3, oneWeek: 7 };

const parisHourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Paris',
  hour: '2-digit',
  hourCycle: 'h23',
});

/** On iOS, the phone's 12-hour setting can override `hourCycle`, so "09 pm" must work too. */
function getParisOffsetMs(time: number): number {
  const hourCount = parseInt(parisHourFormat.format(time), 10) - new Date(time).getUTCHours();
  return ((hourCount + 24) % 12) * millisecondsInHour;
}

/** Keeps the time of day in Paris across a daylight-saving change, as the server does. */
function subtractParisDays(time: number, dayCount: number): number {
  const earlierTime = time - dayCount * millisecondsInDay;
  return earlierTime + getParisOffsetMs(time) - getParisOffsetMs(earlierTime);
}

export function getLeadTime(kind: Task['kind'], dueTime: number, lead: ReminderLead): number {
  if (lead !== 'sameDay') return subtractParisDays(dueTime, DAY_COUNT_BY_LEAD[lead]);
  return kind === 'appointment' ? dueTime - millisecondsInHour : dueTime;
}

export function getDefaultRemindAt(dueAt: string): string {
  return new Date(subtractParisDays(Date.parse(dueAt), DAY_COUNT_BY_LEAD.threeDays)).toISOString();
}

export function getMorningTime(day: Date | number): number {
  return setHours(startOfDay(day), DEFAULT_HOUR).getTime();
}

/** True when the user gave no time, which an appointment always has. */
export function isDefaultTime(kind: Task['kind'], dueAt: string): boolean {
  const dueTime = Date.parse(dueAt);
  return kind !== 'appointment' && dueTime === getMorningTime(dueTime);
}

function getNextMorningTime(time: number): number {
  return getMorningTime(addDays(time, 1));
}

export type TaskDates = Pick<Task, 'kind' | 'dueAt' | 'remindAt' | 'snoozedUntil' | 'createdAt'>;

/** `remindAt`, then the day itself. */
function getPlannedTimes({ kind, dueAt, remindAt, createdAt }: TaskDates): number[] {
  if (!remindAt) return [];
  const remindTime = Date.parse(remindAt);
  if (!dueAt) return [remindTime];
  const sameDayTime = getLeadTime(kind, Date.parse(dueAt), 'sameDay');
  if (remindTime >= sameDayTime) return [remindTime];

  // A reminder that was already past at creation moves to the next morning. Counting from
  // `createdAt`, not from now, keeps it from firing again after each launch.
  const createdTime = Date.parse(createdAt);
  if (remindTime > createdTime) return [remindTime, sameDayTime];
  const morningTime = getNextMorningTime(createdTime);
  return morningTime < sameDayTime ? [morningTime, sameDayTime] : [sameDayTime];
}

/** When `task` notifies, in order, past times included. A snooze replaces the earlier times. */
export function getReminderTimes(task: TaskDates): number[] {
  const plannedTimes = getPlannedTimes(task);
  if (!task.snoozedUntil) return plannedTimes;
  const snoozeTime = Date.parse(task.snoozedUntil);
  return [snoozeTime, ...plannedTimes.filter((time) => time > snoozeTime)];
}

export interface SnoozePreset {
  key: 'oneHour' | 'tomorrow' | 'threeDays' | 'nextWeek';
  time: number;
}

/** Omits the presets that would end after an appointment that is still ahead. */
export function getSnoozePresets(task: TaskDates, currentTime: number): SnoozePreset[] {
  const presets: SnoozePreset[] = [
    { key: 'oneHour', time: addHours(currentTime, 1).getTime() },
    { key: 'tomorrow', time: getNextMorningTime(currentTime) },
    { key: 'threeDays', time: getMorningTime(addDays(currentTime, 3)) },
    { key: 'nextWeek', time: getMorningTime(nextMonday(currentTime)) },
  ];
  const dueTime = task.dueAt ? Date.parse(task.dueAt) : Infinity;
  const limitTime = task.kind === 'appointment' && dueTime > currentTime ? dueTime : Infinity;
  return presets
    .filter(({ time }, index) => presets.findIndex((other) => other.time === time) === index)
    .filter(({ time }) => time < limitTime)
    .sort((first, second) => first.time - second.time);
}
