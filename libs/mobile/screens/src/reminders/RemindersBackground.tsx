import { usePlatform } from '@liasse/core';
import { useReminderNotifications } from '@liasse/features';
import { closeAllSheets } from '@liasse/ui';
import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/types';

/** The app's only subscriber to notification presses: the launch press is reported once. */
export function RemindersBackground(): null {
  const { notifications } = usePlatform();
  const navigation = useAppNavigation();
  useReminderNotifications();

  useEffect(
    () =>
      notifications.subscribeToPress(({ route, taskId, procedureId, connectionId }) => {
        closeAllSheets();
        if (route === 'Task' && taskId) navigation.navigate(route, { taskId });
        if (route === 'Checklist' && procedureId) navigation.navigate(route, { procedureId });
        if (route === 'Organization' && connectionId) {
          navigation.navigate(route, { connectionId, screen: 'OrganizationDocuments' });
        }
      }),
    [notifications, navigation],
  );

  return null;
}
