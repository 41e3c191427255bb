import type { Task } from '@liasse/api-client';
import { createFormatters, createI18n, type Language } from '@liasse/core';
import { createFakeDevice } from '@liasse/core/testing';
import { createTestTask, getJanuaryInstant } from '../testing';
import { computeReminderSchedule, reconcileReminders } from './notificationSchedule';
import type { ScheduleOptions } from './notificationSchedule';

const { clock } = createFakeDevice().services;

function getWording(language: Language) {
  return { t: createI18n(language).t, formatters: createFormatters(language, clock) };
}

function computeSchedule(tasks: Task[], options: Partial<ScheduleOptions> = {}) {
  const defaults = { currentTime: clock.getTime(), pendingIds: [], maxCount: 50 };
  return computeReminderSchedule(tasks, { ...defaults, ...getWording('en'), ...options });
}

function createUndatedTasks(days: number[]) {
  return days.map((day) =>
    createTestTask({ id: `day-${day}`, dueAt: null, remindAt: getJanuaryInstant(day) }),
  );
}

async function reconcileTasks(
  tasks: Task[],
  pendingIds: string[],
  signal = new AbortController().signal,
) {
  const { notifications } = createFakeDevice().services;
  jest.mocked(notifications.getScheduledIds).mockResolvedValue(pendingIds);
  await reconcileReminders(tasks, { notifications, clock, signal, ...getWording('en') });
  return {
    cancelledIds: jest.mocked(notifications.cancelNotification).mock.calls.flat(),
    scheduledIds: jest.mocked(notifications.scheduleNotification).mock.calls.map(([{ id }]) => id),
  };
}

const listIds = (tasks: Task[]) => computeSchedule(tasks).map(({ id }) => id);

describe('computeReminderSchedule', () => {
  it('words each notification for the day on which it fires', () => {
    const bodies = computeSchedule([createTestTask()]).map(({ body }) => body);

    expect(bodies).toEqual(['Task · Sat\u00a016\u00a0Jan', 'Task · today']);
  });

  it('offers the renewal of an identity document', () => {
    const [notification] = computeSchedule([
      createTestTask({ renewalTemplateCode: 'passport_renewal' }),
    ]);

    expect(notification?.body).toContain('Tap to start the renewal.');
  });

  it('leaves out a done task', () => {
    expect(computeSchedule([createTestTask({ done: true })])).toEqual([]);
  });

  it('does not repeat a past default at a later launch', () => {
    const task = createTestTask({ createdAt: getJanuaryInstant(14, 18) });

    const schedule = computeSchedule([task], {
      currentTime: Date.parse(getJanuaryInstant(15, 10)),
    });

    expect(schedule.map(({ triggerTime }) => triggerTime)).toEqual([
      Date.parse(getJanuaryInstant(16)),
    ]);
  });

  it('keeps a due reminder that the platform has not delivered yet', () => {
    const tasks = createUndatedTasks([13]);
    const currentTime = Date.parse(getJanuaryInstant(13, 9, 5));

    expect(computeSchedule(tasks, { currentTime, pendingIds: listIds(tasks) })).toHaveLength(1);
  });

  it('keeps the soonest reminders within the limit', () => {
    const schedule = computeSchedule(createUndatedTasks([20, 14, 17]), { maxCount: 2 });

    expect(schedule.map(({ data }) => data.taskId)).toEqual(['day-14', 'day-17']);
  });

  it('counts other pending notifications toward the limit', () => {
    const options = { maxCount: 2, pendingIds: ['trial-end'] };

    expect(computeSchedule(createUndatedTasks([14, 17]), options)).toHaveLength(1);
  });

  it('gives a reminder a new id in another language', () => {
    const [notification] = computeSchedule([createTestTask()], getWording('fr'));

    expect(listIds([createTestTask()])).not.toContain(notification?.id);
  });
});

describe('reconcileReminders', () => {
  it('does nothing when the schedule is unchanged', async () => {
    const tasks = [createTestTask()];

    expect(await reconcileTasks(tasks, listIds(tasks))).toEqual({
      cancelledIds: [],
      scheduledIds: [],
    });
  });

  it('reschedules only the task that changed', async () => {
    const otherTask = createTestTask({ id: 'task-2' });
    const renamedTask = createTestTask({ title: 'Call the landlord' });

    const calls = await reconcileTasks(
      [renamedTask, otherTask],
      listIds([createTestTask(), otherTask]),
    );

    expect(calls).toEqual({
      cancelledIds: listIds([createTestTask()]),
      scheduledIds: listIds([renamedTask]),
    });
  });

  it('leaves other notifications alone', async () => {
    expect((await reconcileTasks([], ['trial-end'])).cancelledIds).toEqual([]);
  });

  it('schedules nothing once aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    expect((await reconcileTasks([createTestTask()], [], controller.signal)).scheduledIds).toEqual(
      [],
    );
  });
});
