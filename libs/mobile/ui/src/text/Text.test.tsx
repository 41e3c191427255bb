import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderThemed } from '../testing/renderThemed';
import { Text } from './Text';

function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
}

test('an e-mail address can wrap before its @ at large text sizes', async () => {
  setFontScale(2);

  await renderThemed(<Text>camille@example.com</Text>);

  expect(screen.getByText('camille\u200b@example.com')).toBeOnTheScreen();
});

test('an e-mail address stays whole at the default text size', async () => {
  setFontScale(1);

  await renderThemed(<Text>camille@example.com</Text>);

  expect(screen.getByText('camille@example.com')).toBeOnTheScreen();
});
