import type { LocalNotification, Notifications } from '@liasse/core';

import { createEmitter } from '../device/createEmitter';
import { getDeviceState, setDeviceState, watchDeviceValue } from '../device/deviceStore';
import { clock } from './clock';

// Android's limit, the lower of the two platforms.
const MAX_SCHEDULED_COUNT = 50;
const TIMER_INTERVAL_MS = 1000;

const pressEmitter = createEmitter<Record<string, string>>();

function omitById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function removeNotification(id: string): void {
  const { scheduledNotifications, deliveredNotifications } = getDeviceState();
  setDeviceState({
    scheduledNotifications: omitById(scheduledNotifications, id),
    deliveredNotifications: omitById(deliveredNotifications, id),
  });
}

function deliverNotification(notification: LocalNotification): void {
  removeNotification(notification.id);
  const { notificationPermission, deliveredNotifications } = getDeviceState();
  if (notificationPermission !== 'granted') return;
  setDeviceState({ deliveredNotifications: [...deliveredNotifications, notification] });
}

function deliverDueNotifications(): void {
  getDeviceState()
    .scheduledNotifications.filter(({ triggerTime }) => triggerTime <= clock.getTime())
    .forEach(deliverNotification);
}

export function startNotificationTimer(): void {
  deliverDueNotifications();
  watchDeviceValue('clockOffsetSeconds', deliverDueNotifications);
  setInterval(deliverDueNotifications, TIMER_INTERVAL_MS);
}

export function pressNotification(id: string): void {
  const { deliveredNotifications } = getDeviceState();
  const notification = deliveredNotifications.find((delivered) => delivered.id === id);
  if (!notification) throw new Error(`No delivered notification has id "${id}".`);
  setDeviceState({ deliveredNotifications: omitById(deliveredNotifications, id) });
  pressEmitter.emit(notification.data);
}

export const notifications: Notifications = {
  maxScheduledCount: MAX_SCHEDULED_COUNT,
  getPermission: async () => getDeviceState().notificationPermission,
  async requestPermission() {
    const { notificationPermission, notificationPromptAnswer } = getDeviceState();
    if (notificationPermission !== 'undetermined') return notificationPermission;
    setDeviceState({ notificationPermission: notificationPromptAnswer });
    return notificationPromptAnswer;
  },
  showNotification: async (notification) => deliverNotification(notification),
  async scheduleNotification(notification) {
    if (notification.triggerTime <= clock.getTime()) {
      throw new Error(`triggerTime ${notification.triggerTime} is not in the future.`);
    }
    const others = omitById(getDeviceState().scheduledNotifications, notification.id);
    if (others.length >= MAX_SCHEDULED_COUNT) {
      throw new Error(`${MAX_SCHEDULED_COUNT} notifications are already scheduled.`);
    }
    setDeviceState({ scheduledNotifications: [...others, notification] });
  },
  getScheduledIds: async () => getDeviceState().scheduledNotifications.map(({ id }) => id),
  cancelNotification: async (id) => removeNotification(id),
  cancelAll: async () => setDeviceState({ scheduledNotifications: [], deliveredNotifications: [] }),
  subscribeToPress: pressEmitter.subscribe,
};
