import type { Unsubscribe } from '@liasse/core';

import { createEmitter } from './createEmitter';
import type { DeviceOutput, DeviceState } from './types';

const STORAGE_KEY = 'device';
const MAX_OUTPUT_COUNT = 20;

const DEFAULT_STATE: DeviceState = {
  isOnline: true,
  appStatus: 'active',
  languageTag: null,
  fontScale: 1,
  clockOffsetSeconds: 0,
  freeSpaceBytes: 64_000_000_000,
  scanOutcome: 'scanned',
  scanPageCount: 3,
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  biometryKind: 'face_id',
  biometricsOutcome: 'success',
  hasBiometricKey: false,
  billingStatus: 'available',
  purchaseOutcome: 'purchased',
  scheduledNotifications: [],
  deliveredNotifications: [],
  outputs: [],
};

const changeEmitter = createEmitter();
let state = readState();

function readState(): DeviceState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

function reloadState(): void {
  state = readState();
  changeEmitter.emit();
}

// The panel and the app run in separate windows, which share the state through localStorage.
window.addEventListener('storage', (event) => {
  if (event.key === STORAGE_KEY || event.key === null) reloadState();
});

export const subscribeToDeviceState = changeEmitter.subscribe;

export function getDeviceState(): DeviceState {
  return state;
}

export function setDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readState(), ...changes }));
  reloadState();
}

/** Calls `listener` each time the primitive value at `key` changes. */
export function watchDeviceValue<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  let previousValue = state[key];
  return subscribeToDeviceState(() => {
    if (state[key] === previousValue) return;
    previousValue = state[key];
    listener(previousValue);
  });
}

export function recordOutput(output: DeviceOutput): void {
  setDeviceState({ outputs: [...state.outputs, output].slice(-MAX_OUTPUT_COUNT) });
}
