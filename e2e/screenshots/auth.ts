import { randomUUID } from 'node:crypto';

import { expect, submitSignIn, test } from '../support';

test('sign-up', async ({ page, t, captureScreen }) => {
  const signUpButton = page.getByRole('button', { name: t('auth.signUp.title') });
  const submitButton = page.getByRole('button', { name: t('auth.signUp.submit') });
  await expect(signUpButton).toBeVisible();
  await captureScreen('welcome');

  await signUpButton.click();
  await captureScreen('sign-up');

  await page.getByLabel(t('auth.email'), { exact: true }).fill('camille');
  await submitButton.click();
  await expect(page.getByText(t('auth.emailInvalid'))).toBeVisible();
  await captureScreen('sign-up-invalid');

  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('sign-up-discard');
  await page.getByRole('button', { name: t('common.form.keepEditing') }).click();

  const email = `camille.${randomUUID().slice(0, 6)}@example.com`;
  await page.getByLabel(t('auth.email'), { exact: true }).fill(email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill('three plain words');
  await submitButton.click();
  await expect(page.getByText(t('auth.checkEmail.title'))).toBeVisible();
  await captureScreen('check-email');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByText(t('auth.checkEmail.notVerified'))).toBeVisible();
  await captureScreen('check-email-not-verified');
});

test('sign-in', async ({ page, t, account, device, captureScreen }) => {
  await submitSignIn(page, t, { ...account, password: 'not the password' });
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreen('sign-in-refused');

  await page.getByRole('button', { name: t('auth.signIn.forgotPassword') }).click();
  await captureScreen('forgot-password');

  await device.setState({ isOnline: false });
  await captureScreen('forgot-password-offline');

  await device.setState({ isOnline: true });
  await page.getByRole('button', { name: t('auth.forgotPassword.submit') }).click();
  await expect(page.getByText(t('auth.checkEmail.title'))).toBeVisible();
  await captureScreen('forgot-password-sent');
});

test('expired session', async ({ page, t, account, device, captureScreen }) => {
  await submitSignIn(page, t, account);
  await expect(page.getByText(t('lock.choosePin'))).toBeVisible();
  await device.restartApp();
  await expect(page.getByText(t('auth.signedOut.expired'))).toBeVisible();
  await captureScreen('welcome-session-expired');
});
