import type { Notifications } from '@liasse/core';
import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

type SubscribeToPress = Notifications['subscribeToPress'];

function getStringData({ data = {} }: Notification): Record<string, string> {
  return Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)]));
}

/** Registers notifee's handlers. A press that has no subscriber yet goes to the next one. */
export function listenForPresses(): SubscribeToPress {
  const listeners = new Set<Parameters<SubscribeToPress>[0]>();
  let pendingPress: Notification | undefined;
  let lastPressedId: string | undefined;

  function reportPress(notification: Notification): void {
    lastPressedId = notification.id;
    pendingPress = listeners.size === 0 ? notification : undefined;
    listeners.forEach((listener) => listener(getStringData(notification)));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) reportPress(detail.notification);
  }

  async function reportLaunchPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial && initial.notification.id !== lastPressedId) reportPress(initial.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return (listener) => {
    listeners.add(listener);
    if (pendingPress) reportPress(pendingPress);
    // iOS reports the launch press as a foreground event.
    if (Platform.OS === 'android') void reportLaunchPress();
    return () => void listeners.delete(listener);
  };
}
