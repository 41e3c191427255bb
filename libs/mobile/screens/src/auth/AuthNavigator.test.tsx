import { act, screen } from '@testing-library/react-native';
import {
  failWithNetworkError,
  fillField,
  pressButton,
  renderWithRuntime,
  startSignedInRuntime,
  startTestRuntime,
  StubError,
  type ApiStubs,
} from '../testing';
import { AuthNavigator } from './AuthNavigator';

async function renderAuth(stubs: ApiStubs = {}) {
  const app = await startTestRuntime({ stubs });
  await renderWithRuntime(app.runtime, <AuthNavigator />);
  return app;
}

async function submitForm(openLabel: string, submitLabel: string, password = 'a long password') {
  await pressButton(openLabel);
  await fillField('E-mail', 'Camille@Example.com ');
  await fillField('Password', password);
  await pressButton(submitLabel);
}

it('signs up with the normalized address and the app’s language', async () => {
  const { api } = await renderAuth({ 'POST /auth/signup': null });

  await submitForm('Create an account', 'Create my account');

  expect(await screen.findByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  expect(api.getRequests('POST /auth/signup').map(({ body }) => body)).toEqual([
    { email: 'camille@example.com', password: 'a long password', language: 'en' },
  ]);
});

it('explains a password that is too short beside its field', async () => {
  await renderAuth();

  await submitForm('Create an account', 'Create my account', 'short');

  expect(await screen.findByText('Use at least 10 characters.')).toBeVisible();
});

it.each([
  [new StubError(401, 'invalid_credentials'), 'The e-mail or the password is incorrect.'],
  [failWithNetworkError, 'Liasse can’t be reached. Check your connection and try again.'],
])('keeps the typed password after a failed sign-in (%#)', async (stub, expectedMessage) => {
  await renderAuth({ 'POST /auth/login': stub });

  await submitForm('Sign in', 'Sign in');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
});

it('offers an unverified account a new link', async () => {
  await renderAuth({ 'POST /auth/login': new StubError(403, 'email_not_verified') });

  await submitForm('Sign in', 'Sign in');

  expect(await screen.findByRole('button', { name: 'Send the link again' })).toBeVisible();
});

it('disables signing in while offline', async () => {
  const { device } = await renderAuth();
  await pressButton('Sign in');

  await act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeVisible();
});

it('says why an expired session returned to Welcome', async () => {
  const { runtime } = await startSignedInRuntime();
  await runtime.session.signOut('expired');

  await renderWithRuntime(runtime, <AuthNavigator />);

  expect(screen.getByText(/Your session has expired/)).toBeVisible();
});
