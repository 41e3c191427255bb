import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen } from '../testing';
import { createStoreDevice, FREE_ACCOUNT, TRIAL_ACCOUNT } from '../testing/settingsFixtures';
import { SettingsBackground } from './SettingsBackground';
import { SettingsScreen } from './SettingsScreen';

function renderSettings(account: object = FREE_ACCOUNT) {
  return renderScreen(SettingsScreen, {
    device: createStoreDevice().device,
    stubs: {
      'GET /account': account,
      'PATCH /account': account,
      'GET /connections': { items: [], usage: { connectionCount: 3, bankCount: 1 } },
    },
  });
}

test('shows the use of each limit', async () => {
  await renderSettings({ ...FREE_ACCOUNT, storageUsedBytes: 1_200_000_000 });

  for (const text of ['1.2 GB of 5 GB', '3 of 5', '1 of 1']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('shows when the trial ends', async () => {
  await renderSettings(TRIAL_ACCOUNT);

  expect(await screen.findByText(/Free until 11 February 2027, then/)).toBeOnTheScreen();
});

test('opens the store that sold the subscription', async () => {
  const { device } = await renderSettings(TRIAL_ACCOUNT);

  await pressButton('Manage subscription');

  expect(device.services.links.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('play.google.com'),
  );
});

test('applies a notification switch at once while offline', async () => {
  const { device } = await renderSettings();
  const reminders = await screen.findByRole('switch', { name: 'Reminders' });
  await act(() => device.setOnline(false));

  await userEvent.press(reminders);

  expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
});

test('saves the name', async () => {
  const { api } = await renderSettings();

  await pressButton(/Camille Martin/);
  await fillField('Full name', 'Inès Diallo');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('PATCH /account')[0]?.body).toEqual({ fullName: 'Inès Diallo' }),
  );
});

test('switches language at once', async () => {
  await renderSettings();

  await pressButton(/Language/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Français' }));

  expect(await screen.findByRole('heading', { name: 'Offre et réglages' })).toBeOnTheScreen();
});

test('gives the account the language of the app', async () => {
  const account = { ...FREE_ACCOUNT, language: 'fr' };
  const stubs = { 'GET /account': account, 'PATCH /account': account };

  const { api } = await renderScreen(SettingsBackground, { stubs });

  await waitFor(() =>
    expect(api.getRequests('PATCH /account')[0]?.body).toEqual({ language: 'en' }),
  );
});
