import { usePlatform } from '@liasse/core';
import { useReminderNotifications } from '@liasse/features';
import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/types';

/** The app's only subscriber to notification presses: the launch press is reported once. */
export function RemindersBackground(): null {
  const { notifications } = usePlatform();
  const navigation = useAppNavigation();
  useReminderNotifications();

  useEffect(
    () =>
      notifications.subscribeToPress(({ route, taskId, connectionId }) => {
        if (route === 'Task' && taskId) navigation.navigate('Task', { taskId });
        if (route === 'Organization' && connectionId) navigation.navigate(route, { connectionId });
      }),
    [notifications, navigation],
  );

  return null;
}
