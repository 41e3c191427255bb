import { act, screen } from '@testing-library/react-native';
import { enterPin, renderScreen, TEST_PIN } from '../testing';
import { ChangePinScreen } from './ChangePinScreen';

it('replaces the PIN once the current one is verified', async () => {
  const { runtime } = await renderScreen(ChangePinScreen);

  for (const pin of [TEST_PIN, '246802', '246802']) await enterPin(pin);

  expect(await screen.findByText('Your PIN has been changed.')).toBeOnTheScreen();
  expect(await act(() => runtime.lock.verifyPin('246802'))).toBe(true);
});

it('counts a wrong current PIN as an attempt', async () => {
  await renderScreen(ChangePinScreen);

  await enterPin('000000');

  expect(await screen.findByText('Wrong PIN. 9 attempts left.')).toBeVisible();
});
