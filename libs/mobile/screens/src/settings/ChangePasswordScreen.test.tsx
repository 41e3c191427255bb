import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen, StubError } from '../testing';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswords(response: object | null, newPassword = 'a longer passphrase') {
  const stubs = { 'PUT /account/password': response };
  const rendered = await renderScreen(ChangePasswordScreen, { stubs });
  await fillField('Current password', 'old password');
  await fillField('New password', newPassword);
  await pressButton('Save');
  return rendered;
}

test('goes back once the password is changed', async () => {
  const { getCurrentRoute } = await submitPasswords(null);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
});

test('explains a wrong current password', async () => {
  await submitPasswords(new StubError(403, 'account_password_incorrect'));

  expect(await screen.findByText('This password is incorrect.')).toBeOnTheScreen();
});

test('does not send a short password', async () => {
  const { api } = await submitPasswords(null, 'short');

  expect(api.getRequests('PUT /account/password')).toEqual([]);
});
