import { screen, userEvent } from '@testing-library/react-native';

import { renderThemed } from '../testing/renderThemed';
import { TabBar } from './TabBar';

test('pressing an unselected tab reports its key', async () => {
  const onSelect = jest.fn();
  const tabs = [
    { key: 'home', label: 'Home', icon: 'house' },
    { key: 'shares', label: 'Shares', icon: 'send' },
  ] as const;
  await renderThemed(<TabBar tabs={tabs} selectedKey="home" onSelect={onSelect} />);

  await userEvent.press(screen.getByRole('tab', { selected: false }));

  expect(onSelect).toHaveBeenCalledWith('shares');
});
