import { screen, userEvent } from '@testing-library/react-native';

import { renderThemed } from '../testing/renderThemed';
import { Button } from './Button';

test('a press calls onPress without the event', async () => {
  const onPress = jest.fn();
  await renderThemed(<Button label="Send" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderThemed(<Button busy label="Send" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
