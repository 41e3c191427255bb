export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface NetworkState {
  /** An unknown state counts as online. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export type BiometryKind = 'face_id' | 'touch_id' | 'generic';

export interface Biometrics {
  /** Null when the device has no enrolled sensor. */
  getKind(): Promise<BiometryKind | null>;
  /** Creates the hardware-backed key that `authenticate` signs with. */
  enroll(): Promise<void>;
  unenroll(): Promise<void>;
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  composeSms(phoneNumber: string, text: string): Promise<void>;
  /** Reports the `liasse://` URL that launched the app, if any, then each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}
