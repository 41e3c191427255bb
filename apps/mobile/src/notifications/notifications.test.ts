import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import { createInstallationStore } from '../testing/installationStore';
import { setPlatform } from '../testing/platform';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const reminder = {
  id: 'task-1',
  title: 'Bail <b>Lyon</b> & caution',
  body: 'Dans 3 jours',
  channel: { id: 'reminders', name: 'Rappels' },
  data: { taskId: '1' },
  triggerTime: 1_900_000_000_000,
};

function createAdapter(platform: 'ios' | 'android', status = AuthorizationStatus.DENIED) {
  const settings = { authorizationStatus: status } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
  setPlatform(platform);
  return createNotifications(createInstallationStore());
}

test.each([
  ['ios', AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  ['ios', AuthorizationStatus.DENIED, 'denied'],
  ['android', AuthorizationStatus.DENIED, 'undetermined'],
  ['android', AuthorizationStatus.AUTHORIZED, 'granted'],
] as const)('before a request on %s, reports status %d as %s', async (os, status, expected) => {
  expect(await createAdapter(os, status).getPermission()).toBe(expected);
});

test('reports a refused request as denied on Android', async () => {
  const notifications = createAdapter('android');

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

test('schedules an inexact alarm that opens the app', async () => {
  await createAdapter('android').scheduleNotification(reminder);

  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall).toMatchObject([
    { id: 'task-1', android: { channelId: 'reminders', pressAction: { id: 'default' } } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.triggerTime,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  ]);
});

test('creates the channel of a notification', async () => {
  await createAdapter('android').showNotification(reminder);

  expect(jest.mocked(notifee.createChannel).mock.lastCall).toMatchObject([reminder.channel]);
});

test.each([
  ['android', 'Bail &lt;b>Lyon&lt;/b> &amp; caution'],
  ['ios', reminder.title],
] as const)('shows a title as plain text on %s', async (platform, title) => {
  await createAdapter(platform).showNotification(reminder);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall).toMatchObject([{ title }]);
});

test('cancels a notification that was still being scheduled', async () => {
  const notifications = createAdapter('android');

  await Promise.all([notifications.scheduleNotification(reminder), notifications.cancelAll()]);

  const creationOrder = jest.mocked(notifee.createTriggerNotification).mock.invocationCallOrder;
  const cancelOrder = jest.mocked(notifee.cancelAllNotifications).mock.invocationCallOrder;
  expect(cancelOrder.at(-1)).toBeGreaterThan(Math.max(...creationOrder));
});
