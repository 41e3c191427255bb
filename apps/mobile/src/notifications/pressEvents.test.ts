import notifee, { EventType } from '@notifee/react-native';

import { flushPromises, setPlatform } from '../testing/platform';
import { listenForPresses } from './pressEvents';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const notification = { id: 'task-1', data: { taskId: '1' } };
const listener = jest.fn();

function emitEvent(handler: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  void jest.mocked(notifee[handler]).mock.lastCall![0]({ type, detail: { notification } });
}

function launchFromNotification() {
  const pressAction = { id: 'default' };
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({ notification, pressAction });
}

beforeEach(() => {
  listener.mockClear();
  setPlatform('android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  (name) => {
    listenForPresses()(listener);

    emitEvent(name, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[{ taskId: '1' }]]);
  },
);

test('ignores a delivery', () => {
  listenForPresses()(listener);

  emitEvent('onBackgroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports an earlier press to the first subscriber only', () => {
  const subscribe = listenForPresses();
  emitEvent('onBackgroundEvent', EventType.PRESS);

  subscribe(listener)();
  subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the notification that launched the app', async () => {
  launchFromNotification();

  listenForPresses()(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ taskId: '1' }]]);
});

test('reports a launch press once when it also arrives as an event', async () => {
  launchFromNotification();
  const subscribe = listenForPresses();
  emitEvent('onBackgroundEvent', EventType.PRESS);

  subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});
