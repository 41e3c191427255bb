import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../testing';
import { LegalLinks } from './LegalLinks';

it.each([
  ['Terms of use', 'https://liasse.test/terms'],
  ['Privacy policy', 'https://liasse.test/privacy'],
])('opens the configured address of "%s"', async (name, expectedUrl) => {
  const { device } = await renderScreen(LegalLinks);

  await userEvent.press(screen.getByRole('link', { name }));

  expect(device.services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});
