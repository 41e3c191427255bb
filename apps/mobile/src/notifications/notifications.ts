import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@liasse/core';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { InstallationStore } from '../storage/installationStore';
import { listenForPresses } from './pressEvents';

const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested';

const PERMISSION_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
} as const satisfies Record<AuthorizationStatus, NotificationPermission>;

/** Creates or renames the Android channel, without which the notification is dropped. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, data, channel } = notification;
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  return {
    id,
    title: escapeAndroidHtml(title),
    body: escapeAndroidHtml(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** On Android, notifee renders the title and the body as HTML. */
function escapeAndroidHtml(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  await notifee.displayNotification(await prepareNotification(notification));
}

async function createTriggerNotification(notification: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(await prepareNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.triggerTime,
    // An inexact alarm fires in Doze and needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

export function createNotifications(installationStore: InstallationStore): Notifications {
  // Otherwise a notification that is being created could survive the `cancelAll` of a sign-out.
  const runSerially = pLimit(1);

  function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
    const permission = PERMISSION_BY_STATUS[authorizationStatus];
    // Android reports DENIED for a permission that was never requested.
    const isUnrequested =
      Platform.OS === 'android' && !installationStore.getString(PERMISSION_REQUESTED_KEY);
    return permission === 'denied' && isUnrequested ? 'undetermined' : permission;
  }

  return {
    maxScheduledCount: Platform.OS === 'ios' ? 64 : 50,

    getPermission: async () => toPermission(await notifee.getNotificationSettings()),

    async requestPermission() {
      const settings = await notifee.requestPermission();
      installationStore.setString(PERMISSION_REQUESTED_KEY, 'true');
      return toPermission(settings);
    },

    showNotification: (notification) => runSerially(displayNotification, notification),
    scheduleNotification: (notification) => runSerially(createTriggerNotification, notification),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: (id) => notifee.cancelNotification(id),
    cancelAll: () => runSerially(() => notifee.cancelAllNotifications()),
    subscribeToPress: listenForPresses(),
  };
}
