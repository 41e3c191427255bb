import { screen, userEvent } from '@testing-library/react-native';

import { renderThemed } from '../testing/renderThemed';
import { Checkbox } from './Checkbox';
import { SegmentedControl } from './SegmentedControl';

test('pressing a segment reports its value', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 1, label: '1 day' },
    { value: 7, label: '7 days' },
  ];
  await renderThemed(
    <SegmentedControl label="Valid for" options={options} value={1} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('radio', { name: '7 days', checked: false }));

  expect(onChange).toHaveBeenCalledWith(7);
});

test('checking a checkbox plays the success haptic', async () => {
  const onHaptic = jest.fn();
  await renderThemed(<Checkbox label="Done" checked={false} onChange={jest.fn()} />, onHaptic);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Done' }));

  expect(onHaptic).toHaveBeenCalledWith('success');
});
