import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkState } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const API_ORIGIN = 'https://api.test';

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null) {
  const state = { isConnected, isInternetReachable } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state);
}

test('probes our API', () => {
  createNetworkState(API_ORIGIN);

  expect(jest.mocked(NetInfo.configure).mock.lastCall).toMatchObject([
    { reachabilityUrl: 'https://api.test/health', reachabilityMethod: 'GET' },
  ]);
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('connected %s and reachable %s is online: %s', (isConnected, isReachable, expected) => {
  const network = createNetworkState(API_ORIGIN);

  emitState(isConnected, isReachable);

  expect(network.isOnline()).toBe(expected);
});

test('notifies on changes only', () => {
  const listener = jest.fn();
  createNetworkState(API_ORIGIN).subscribe(listener);

  emitState(false, false);
  emitState(true, null);
  emitState(true, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('refreshes when the app returns to the foreground', () => {
  createNetworkState(API_ORIGIN);

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
