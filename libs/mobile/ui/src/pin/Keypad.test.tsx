import { screen, userEvent } from '@testing-library/react-native';

import { renderThemed } from '../testing/renderThemed';
import { Keypad } from './Keypad';

test('pressing a key reports its digit', async () => {
  const onDigit = jest.fn();
  await renderThemed(<Keypad onDigit={onDigit} onDelete={jest.fn()} deleteLabel="Delete" />);

  await userEvent.press(screen.getByRole('button', { name: '0' }));

  expect(onDigit).toHaveBeenCalledWith('0');
});
