import type { Unsubscribe } from './device';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The Android channel; `name` is shown in the system settings. */
  channel: { id: string; name: string };
  data: Record<string, string>;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the Unix epoch; must be in the future. */
  triggerTime: number;
}

export interface Notifications {
  maxScheduledCount: number;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels scheduled and displayed notifications. */
  cancelAll(): Promise<void>;
  /** Reports the `data` of the notification that launched the app, if any, then of each tap. */
  subscribeToPress(listener: (data: Record<string, string>) => void): Unsubscribe;
}
