import { screen, userEvent } from '@testing-library/react-native';

import { TabScene } from '../navigation/TabBar';
import { renderThemed } from '../testing/renderThemed';
import { Text } from '../text/Text';
import { Screen, useBottomClearance } from './Screen';

function Clearance() {
  return <Text>{useBottomClearance()}</Text>;
}

test('the back button calls its action', async () => {
  const onPress = jest.fn();
  await renderThemed(<Screen title="Rental file" back={{ label: 'Procedures', onPress }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Procedures' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('content clears the home bar and the floating button', async () => {
  await renderThemed(
    <Screen scroll={false} floatingAction={{ label: 'Add', onPress: jest.fn() }}>
      <Clearance />
    </Screen>,
  );

  expect(screen.getByText(String(34 + 16 + 56 + 16))).toBeOnTheScreen();
});

test('content above a tab bar omits the home bar inset', async () => {
  await renderThemed(
    <TabScene>
      <Screen scroll={false}>
        <Clearance />
      </Screen>
    </TabScene>,
  );

  expect(screen.getByText('16')).toBeOnTheScreen();
});
