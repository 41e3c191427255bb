import { enterPin, expect, submitSignIn, test } from '../support';

test('PIN setup', async ({ page, t, account, captureScreen }) => {
  await submitSignIn(page, t, account);
  await expect(page.getByText(t('lock.choosePin'))).toBeVisible();
  await captureScreen('choose-pin');

  await enterPin(page);
  await captureScreen('confirm-pin');

  await enterPin(page, '000000');
  await captureScreen('pin-mismatch');

  await enterPin(page);
  await enterPin(page);
  await expect(page.getByRole('button', { name: t('common.notNow') })).toBeVisible();
  await captureScreen('biometrics-offer');
});

test('lock', async ({ page, t, signIn, device, captureScreen }) => {
  await signIn();
  await device.setState({ appStatus: 'inactive' });
  await captureScreen('privacy-cover');

  await device.suspendApp(121);
  await enterPin(page, '000');
  await captureScreen('locked');

  await enterPin(page, '000');
  await expect(page.getByText(t('lock.wrongPin', { count: 9 }))).toBeVisible();
  await captureScreen('wrong-pin');

  await enterPin(page, '000000');
  await expect(page.getByText(t('lock.wrongPin', { count: 8 }))).toBeVisible();
  await enterPin(page, '000000');
  await expect(page.getByRole('button', { name: '1', exact: true })).toBeDisabled();
  await captureScreen('delay');

  await page.getByRole('button', { name: t('lock.forgotPin') }).click();
  await captureScreen('forgot-pin');
});
