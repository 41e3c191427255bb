import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'active'],
] as const)('reports the state %s as %s', (state, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
