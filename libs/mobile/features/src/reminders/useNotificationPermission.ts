import { usePlatform, type NotificationPermission } from '@liasse/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const QUERY_KEY = ['notificationPermission'];

export interface NotificationPermissionState {
  /** Undefined until the system has answered. Read again on each return to the foreground. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, which appears only while `permission` is `undetermined`. */
  requestPermission: () => Promise<NotificationPermission>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = usePlatform();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  const requestPermission = useCallback(async () => {
    const answer = await notifications.requestPermission();
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer;
  }, [notifications, queryClient]);

  return { permission, requestPermission };
}
