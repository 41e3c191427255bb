import { randomUUID } from 'node:crypto';

import { API_ORIGIN, choosePin, enterPin, expect, submitSignIn, test } from './support';

test('a new user signs up, verifies the address and reaches Home', async ({
  page,
  context,
  t,
  devApi,
  device,
}) => {
  const email = `${randomUUID()}@example.com`;
  await page.getByRole('button', { name: t('auth.signUp.title') }).click();
  await page.getByLabel(t('auth.email'), { exact: true }).fill(` ${email.toUpperCase()} `);
  await page.getByLabel(t('auth.password'), { exact: true }).fill('three plain words');
  await page.getByRole('button', { name: t('auth.signUp.submit') }).click();
  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByText(t('auth.checkEmail.notVerified'))).toBeVisible();

  const browserTab = await context.newPage();
  await browserTab.goto(await devApi.waitForLink(email, /token=/));
  await browserTab.close();
  await device.openLink('liasse://sign-in');

  await choosePin(page, t);
});

test('a wrong password is explained', async ({ page, t, account }) => {
  await submitSignIn(page, t, { ...account, password: 'not the password' });

  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
});

test('a forgotten password sends a reset link', async ({ page, t, account, devApi }) => {
  await page.getByRole('button', { name: t('auth.signIn.title') }).click();
  await page.getByLabel(t('auth.email'), { exact: true }).fill(account.email);
  await page.getByRole('button', { name: t('auth.signIn.forgotPassword') }).click();

  await page.getByRole('button', { name: t('auth.forgotPassword.submit') }).click();

  await expect(page.getByText(t('auth.checkEmail.title'))).toBeVisible();
  expect(await devApi.waitForLink(account.email, /reset-password/)).toContain('token=');
});

test('a refused refresh returns to Welcome with a notice', async ({ page, t, signIn, device }) => {
  await signIn();
  await page.route(`${API_ORIGIN}/**`, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
  );

  await device.suspendApp(1);

  await expect(page.getByText(t('auth.signedOut.expired'))).toBeVisible();
});

test('a cold start with no network stays signed in', async ({ page, t, signIn, device }) => {
  await signIn();
  await device.setState({ isOnline: false });

  await device.restartApp();
  await enterPin(page);

  await expect(page.getByText(t('common.offline.title')).first()).toBeVisible();
  await expect(page.getByRole('tab', { name: t('common.tabs.home') })).toBeVisible();
});
