import type {
  AppStatus,
  BiometryKind,
  LocalNotification,
  NotificationPermission,
  ScheduledNotification,
} from '@liasse/core';

import type { PurchaseOutcome } from '../../fakeBilling';

/** Something that the app handed to the operating system or to another app. */
export type DeviceOutput =
  | { kind: 'opened_url'; url: string }
  | { kind: 'opened_settings' }
  | { kind: 'composed_sms'; phoneNumber: string; text: string }
  | { kind: 'copied_text' | 'shared_text'; text: string };

/** The simulated phone. It persists across reloads, as a phone outlives the app's process. */
export interface DeviceState {
  isOnline: boolean;
  appStatus: AppStatus;
  /** Null follows the browser. */
  languageTag: string | null;
  fontScale: number;
  clockOffsetSeconds: number;
  freeSpaceBytes: number;
  scanOutcome: 'scanned' | 'cancelled' | 'permission_denied' | 'unavailable';
  scanPageCount: number;
  notificationPermission: NotificationPermission;
  /** The user's answer to the system prompt, which only an `undetermined` permission shows. */
  notificationPromptAnswer: 'granted' | 'denied';
  biometryKind: BiometryKind | null;
  biometricsOutcome: 'success' | 'failure';
  hasBiometricKey: boolean;
  /** `absent` is a build without a store adapter, and applies from the next launch. */
  billingStatus: 'available' | 'stalled' | 'failing' | 'absent';
  purchaseOutcome: PurchaseOutcome;
  scheduledNotifications: ScheduledNotification[];
  deliveredNotifications: LocalNotification[];
  /** Oldest first. */
  outputs: DeviceOutput[];
}

export interface DeviceControls {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  /** Whether the key-value storage has a value that contains `text`. */
  hasStoredText(text: string): Promise<boolean>;
  /** Taps a delivered notification, which also brings the app to the foreground. */
  pressNotification(id: string): void;
  /** Opens a `liasse://` URL, which also brings the app to the foreground. */
  openLink(url: string): void;
}

declare global {
  interface Window {
    /** Defined in the window that runs the app, once the app has started. */
    liasseDevice: DeviceControls;
  }
}
