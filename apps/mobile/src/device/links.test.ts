import { Linking } from 'react-native';

import { flushPromises, setPlatform } from '../testing/platform';
import { createLinks } from './links';

const linking = jest.mocked(Linking);

beforeEach(() => {
  linking.getInitialURL.mockResolvedValue('liasse://verified');
});

test.each([
  ['ios', 'sms:+33612345678&body=Re%C3%A7u%20%26%20bail'],
  ['android', 'sms:+33612345678?body=Re%C3%A7u%20%26%20bail'],
] as const)('composes an SMS on %s', async (platform, expected) => {
  setPlatform(platform);

  await createLinks().composeSms('+33 6 12.34.56.78', 'Reçu & bail');

  expect(linking.openURL).toHaveBeenLastCalledWith(expected);
});

test('reports the launch URL once', async () => {
  const links = createLinks();
  const listener = jest.fn();

  links.subscribe(listener);
  links.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['liasse://verified']]);
});

test('keeps the launch URL for the next subscriber after an early unsubscribe', async () => {
  const links = createLinks();
  const listener = jest.fn();
  links.subscribe(jest.fn())();

  links.subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith('liasse://verified');
});

test('reports a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  createLinks().subscribe(listener);

  linking.addEventListener.mock.lastCall![1]({ url: 'liasse://reset' });

  expect(listener).toHaveBeenCalledWith('liasse://reset');
});
