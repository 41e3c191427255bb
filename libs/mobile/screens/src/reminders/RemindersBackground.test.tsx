import { languagePreference, type NotificationPermission } from '@liasse/core';
import { procedureWrite } from '@liasse/features';
import { createTestTask, getJanuaryInstant } from '@liasse/features/testing';
import { act, waitFor } from '@testing-library/react-native';
import { createFakeDevice, renderScreen, TEST_ACCOUNT } from '../testing';
import { RemindersBackground } from './RemindersBackground';

async function renderBackground({
  isEnabled = true,
  permission = 'granted' as NotificationPermission,
  pendingIds = [] as string[],
} = {}) {
  const device = createFakeDevice();
  const notifications = jest.mocked(device.services.notifications);
  notifications.getPermission.mockResolvedValue(permission);
  notifications.getScheduledIds.mockResolvedValue(pendingIds);
  const rendered = await renderScreen(RemindersBackground, {
    device,
    destinations: ['Task'],
    stubs: {
      'GET /account': { ...TEST_ACCOUNT, isReminderNotificationEnabled: isEnabled },
      'GET /tasks': { items: [createTestTask()] },
    },
  });
  await waitFor(() => expect(notifications.getScheduledIds).toHaveBeenCalled());
  return { ...rendered, notifications };
}

it('cancels the reminders when the account turns them off', async () => {
  const pendingIds = ['reminder:task-1'];

  const { notifications } = await renderBackground({ isEnabled: false, pendingIds });

  expect(notifications.cancelNotification).toHaveBeenCalledWith('reminder:task-1');
  expect(notifications.scheduleNotification).not.toHaveBeenCalled();
});

it('reschedules in the new language', async () => {
  const { runtime, notifications } = await renderBackground();

  await act(() => runtime.deviceStore.setValue(languagePreference, 'fr'));

  await waitFor(() =>
    expect(notifications.scheduleNotification.mock.lastCall?.[0].body).toBe('Tâche · aujourd’hui'),
  );
});

it('schedules on return from the settings with the permission granted', async () => {
  const { device, notifications } = await renderBackground({ permission: 'denied' });
  await act(() => device.setAppStatus('background'));
  notifications.getPermission.mockResolvedValue('granted');

  await act(() => device.setAppStatus('active'));

  await waitFor(() => expect(notifications.scheduleNotification).toHaveBeenCalled());
});

it('does not ask for the permission at launch', async () => {
  const { notifications } = await renderBackground({ permission: 'undetermined' });

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it('asks for the permission when a procedure gets a deadline', async () => {
  const { runtime, notifications } = await renderBackground({ permission: 'undetermined' });
  const changes = { deadlineAt: getJanuaryInstant(20) };

  await act(() =>
    runtime.account.getValue()?.writeQueue.enqueue(procedureWrite, {
      payload: { type: 'update', templateCode: 'rental_file', changes },
    }),
  );

  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
});

it('opens the task of a pressed notification', async () => {
  const { notifications, getCurrentRoute } = await renderBackground();
  const reportPress = notifications.subscribeToPress.mock.lastCall?.[0];

  await act(() => reportPress?.({ route: 'Task', taskId: 'task-1' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Task', params: { taskId: 'task-1' } });
});
