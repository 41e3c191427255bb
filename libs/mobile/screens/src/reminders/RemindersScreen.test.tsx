import type { Task } from '@liasse/api-client';
import { createTestTask, getJanuaryInstant } from '@liasse/features/testing';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeDevice, pressButton, renderScreen, TEST_ACCOUNT } from '../testing';
import { RemindersScreen } from './RemindersScreen';

const ACCOUNT = { ...TEST_ACCOUNT, isReminderNotificationEnabled: true };

async function renderTasks(tasks: Task[], device = createFakeDevice()) {
  const rendered = await renderScreen(RemindersScreen, {
    device,
    destinations: ['Task'],
    stubs: {
      'GET /account': ACCOUNT,
      'GET /tasks': { items: tasks },
      'PATCH /tasks/task-1': createTestTask(),
    },
  });
  await screen.findAllByRole('checkbox');
  return rendered;
}

async function completeTask() {
  await userEvent.press(screen.getByRole('checkbox', { name: 'Call the agency' }));
}

it('says how late an overdue task is', async () => {
  await renderTasks([createTestTask({ dueAt: getJanuaryInstant(9) })]);

  expect(screen.getByText('2 days late')).toBeOnTheScreen();
});

it('opens a task', async () => {
  const { getCurrentRoute } = await renderTasks([createTestTask()]);

  await pressButton(/^Call the agency/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Task', params: { taskId: 'task-1' } });
});

it('completes a task offline, at once', async () => {
  const { device } = await renderTasks([createTestTask()]);
  await act(() => device.setOnline(false));

  await completeTask();

  expect(await screen.findByRole('heading', { name: 'Done · 1' })).toBeOnTheScreen();
});

it('plays a haptic tick on completion', async () => {
  const { device } = await renderTasks([createTestTask()]);

  await completeTask();

  expect(device.services.haptics.playFeedback).toHaveBeenCalledWith('success');
});

it('undoes a completion', async () => {
  const { device } = await renderTasks([createTestTask()]);
  await act(() => device.setOnline(false));
  await completeTask();

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

it('snoozes a procedure’s deadline without moving it', async () => {
  const { api } = await renderTasks([createTestTask({ kind: 'deadline', procedureId: 'p-1' })]);

  await pressButton('Snooze Call the agency');
  await pressButton(/^Tomorrow morning/);

  await waitFor(() =>
    expect(api.getRequests('PATCH /tasks/task-1')[0]?.body).toEqual({
      snoozedUntil: getJanuaryInstant(12),
    }),
  );
});

it('shows that a task is snoozed', async () => {
  await renderTasks([createTestTask({ snoozedUntil: getJanuaryInstant(12) })]);

  expect(screen.getByText('Snoozed until tomorrow, 09:00')).toBeOnTheScreen();
});

it('says when it is time to renew an identity document', async () => {
  await renderTasks([
    createTestTask({ renewalTemplateCode: 'passport_renewal', remindAt: getJanuaryInstant(2) }),
  ]);

  expect(screen.getByText('Time to renew')).toBeOnTheScreen();
});

it('links to the settings when notifications are denied', async () => {
  const device = createFakeDevice();
  jest.mocked(device.services.notifications.getPermission).mockResolvedValue('denied');
  await renderTasks([createTestTask()], device);

  await pressButton('Open settings');

  expect(device.services.links.openAppSettings).toHaveBeenCalled();
});
