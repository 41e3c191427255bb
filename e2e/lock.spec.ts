import { enterPin, expect, submitSignIn, test } from './support';

test('unlocking after a long absence returns to the same screen', async ({
  page,
  t,
  signIn,
  device,
}) => {
  const sharesTab = page.getByRole('tab', { name: t('common.tabs.shares') });
  await signIn();
  await sharesTab.click();

  await device.suspendApp(121);
  await expect(sharesTab).toBeHidden();
  await enterPin(page);

  await expect(sharesTab).toHaveAttribute('aria-selected', 'true');
});

test('the delay after three wrong PINs survives a restart', async ({ page, t, signIn, device }) => {
  const digitKey = page.getByRole('button', { name: '1', exact: true });
  await signIn();
  await device.restartApp();
  for (const count of [9, 8]) {
    await enterPin(page, '000000');
    await expect(page.getByText(t('lock.wrongPin', { count }))).toBeVisible();
  }
  await enterPin(page, '000000');
  await expect(digitKey).toBeDisabled();

  await device.restartApp();

  await expect(digitKey).toBeDisabled();
  await device.advanceClock(30);
  await expect(digitKey).toBeEnabled();
});

test('the password replaces a forgotten PIN', async ({ page, t, account, signIn, device }) => {
  await signIn();
  await device.restartApp();

  await page.getByRole('button', { name: t('lock.forgotPin') }).click();
  await page.getByLabel(t('auth.password'), { exact: true }).fill(account.password);
  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByText(t('lock.chooseNewPin'))).toBeVisible();
  await enterPin(page, '246802');
  await enterPin(page, '246802');

  await expect(page.getByRole('tab', { name: t('common.tabs.home') })).toBeVisible();
});

test('enabled biometrics unlock at launch', async ({ page, t, account, device }) => {
  const homeTab = page.getByRole('tab', { name: t('common.tabs.home') });
  await submitSignIn(page, t, account);
  await enterPin(page);
  await enterPin(page);
  await page
    .getByRole('button', { name: t('lock.biometrics.enable', { name: 'Face ID' }) })
    .click();
  await expect(homeTab).toBeVisible();

  await device.restartApp();

  await expect(homeTab).toBeVisible();
});
