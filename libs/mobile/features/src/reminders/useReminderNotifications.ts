import { useAppStatus, useFormatters, usePlatform, useTranslation } from '@liasse/core';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useAccount } from '../account';
import { reconcileReminders } from './notificationSchedule';
import { getReminderTimes } from './reminderTimes';
import { useNotificationPermission } from './useNotificationPermission';
import { useTasks } from './useTasks';

/** Reconciles the phone's reminders on each edit, sync, language change and foreground. */
export function useReminderNotifications(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { notifications, clock } = usePlatform();
  const { data: tasks, dataUpdatedAt: syncTime } = useTasks();
  const isEnabled = useAccount().data?.isReminderNotificationEnabled;
  const { permission, requestPermission } = useNotificationPermission();
  const appStatus = useAppStatus();
  const [runSerially] = useState(() => pLimit(1));

  useEffect(() => {
    if (!tasks || isEnabled === undefined || !permission) return undefined;
    const controller = new AbortController();
    const options = { notifications, clock, t, formatters, signal: controller.signal };
    const notifiedTasks = isEnabled && permission === 'granted' ? tasks : [];
    void runSerially(() => reconcileReminders(notifiedTasks, options));
    return () => controller.abort();
  }, [
    tasks,
    syncTime,
    appStatus,
    isEnabled,
    permission,
    notifications,
    clock,
    t,
    formatters,
    runSerially,
  ]);

  // A queued task is one that the user has just edited here, in the editor or in a procedure.
  const hasNewReminder = tasks?.some(
    (task) => task.isQueued && !task.done && getReminderTimes(task).length > 0,
  );
  useEffect(() => {
    if (hasNewReminder && isEnabled && permission === 'undetermined') void requestPermission();
  }, [hasNewReminder, isEnabled, permission, requestPermission]);
}
