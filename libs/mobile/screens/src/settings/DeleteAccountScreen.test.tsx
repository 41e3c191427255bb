import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen, StubError } from '../testing';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function confirmDeletion(response: object | null) {
  const rendered = await renderScreen(DeleteAccountScreen, {
    stubs: { 'DELETE /account': response },
  });
  await pressButton('Delete my account');
  await fillField('Password', 'my password');
  await pressButton('Delete for good');
  return rendered;
}

test('offers the export first', async () => {
  const { getCurrentRoute } = await renderScreen(DeleteAccountScreen, { destinations: ['Export'] });

  await pressButton('Export my data');

  expect(getCurrentRoute()?.name).toBe('Export');
});

test('says that a subscription must be cancelled in the store', async () => {
  await renderScreen(DeleteAccountScreen);

  expect(await screen.findByText(/Cancel it in the App Store or Google Play/)).toBeOnTheScreen();
});

test('explains a wrong password', async () => {
  await confirmDeletion(new StubError(403, 'account_password_incorrect'));

  expect(await screen.findByText('This password is incorrect.')).toBeOnTheScreen();
});
