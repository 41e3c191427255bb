import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  enterPin,
  fillField,
  pressButton,
  renderWithRuntime,
  startSignedInRuntime,
  startTestRuntime,
  StubError,
  TEST_PIN,
  type ApiStubs,
} from '../testing';
import { LockGate } from './LockGate';

const gatedContent = (
  <LockGate>
    <TextInput aria-label="Content" />
  </LockGate>
);

async function renderAfterRestart(stubs: ApiStubs = {}) {
  const { device, runtime } = await startSignedInRuntime();
  runtime.stop();
  const app = await startTestRuntime({ device, stubs });
  await renderWithRuntime(app.runtime, gatedContent);
  return app;
}

it('mounts no content before the first unlock', async () => {
  await renderAfterRestart();

  expect(await screen.findByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
  expect(screen.queryByLabelText('Content', { includeHiddenElements: true })).toBeNull();
});

it('keeps the content mounted but hidden during a later lock', async () => {
  const { runtime, device } = await startSignedInRuntime();
  await renderWithRuntime(runtime, gatedContent);
  const content = screen.getByLabelText('Content');

  await act(() => {
    device.setAppStatus('background');
    device.advanceClock(121_000);
    device.setAppStatus('active');
  });
  expect(content).not.toBeVisible();

  await enterPin(TEST_PIN);
  expect(await screen.findByLabelText('Content')).toBe(content);
});

it('covers the content in the app switcher', async () => {
  const { runtime, device } = await startSignedInRuntime();
  await renderWithRuntime(runtime, gatedContent);

  await act(() => device.setAppStatus('inactive'));

  expect(screen.getByTestId('privacy-cover')).toBeVisible();
});

it('disables the keypad during a delay', async () => {
  await renderAfterRestart();

  for (const pin of ['000000', '111111', '222222']) await enterPin(pin);

  expect(await screen.findByText('Too many wrong PINs. Try again in 0:30.')).toBeVisible();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

it('starts again when the confirmation differs', async () => {
  const { runtime } = await startTestRuntime();
  await runtime.session.signIn('camille@example.com', 'test password');
  await renderWithRuntime(runtime, gatedContent);

  await enterPin('135790');
  await enterPin('135791');

  expect(await screen.findByText('The PINs don’t match. Start again.')).toBeVisible();
});

it.each([
  [null, 'Choose a new PIN'],
  [new StubError(403, 'account_password_incorrect'), 'This password is incorrect.'],
])('answers a forgotten PIN according to the password check (%#)', async (stub, expectedText) => {
  await renderAfterRestart({ 'POST /account/verify-password': stub });

  await pressButton('Forgot your PIN?');
  await fillField('Password', 'test password');
  await pressButton('Continue');

  expect(await screen.findByText(expectedText)).toBeVisible();
});
