import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '../buttons/Button';
import { renderThemed } from '../testing/renderThemed';
import { ListRow } from './ListRow';
import { SwitchRow } from './SwitchRow';

test('a trailing action is outside the pressable area of its row', async () => {
  await renderThemed(
    <ListRow
      title="Pay slip"
      onPress={jest.fn()}
      trailingAction={<Button compact label="Add" onPress={jest.fn()} />}
    />,
  );

  expect(screen.getByRole('button', { name: 'Pay slip' })).not.toContainElement(
    screen.getByRole('button', { name: 'Add' }),
  );
});

test('a selected row is a checked checkbox', async () => {
  await renderThemed(<ListRow title="Pay slip" selected onPress={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'Pay slip' })).toBeChecked();
});

test('pressing a switch row reports the opposite value', async () => {
  const onValueChange = jest.fn();
  await renderThemed(<SwitchRow title="Watermark" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Watermark' }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
