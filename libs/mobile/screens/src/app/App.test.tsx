import { render, screen } from '@testing-library/react-native';
import { createFakeDevice, pressButton } from '../testing';
import { App } from './App';

it('opens on Welcome in the phone’s language', async () => {
  const { services } = createFakeDevice();
  jest.mocked(services.locale.getLanguageTags).mockReturnValue(['fr-FR']);

  await render(<App services={services} />);

  expect(await screen.findByRole('button', { name: 'Créer un compte' })).toBeVisible();
});

it('starts again on Retry when the keychain could not be read', async () => {
  const { services } = createFakeDevice();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain locked'));
  jest.spyOn(console, 'error').mockImplementation();
  await render(<App services={services} />);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeVisible();
});
