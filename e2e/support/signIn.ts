import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TestAccount } from './devApi';
import { Device } from './device';

export const TEST_PIN = '482913';

type Credentials = Pick<TestAccount, 'email' | 'password'>;

export async function enterPin(page: Page, pin = TEST_PIN): Promise<void> {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

/** Goes from Welcome to the PIN setup. */
export async function submitSignIn(page: Page, t: TFunction, account: Credentials): Promise<void> {
  const signInButton = page.getByRole('button', { name: t('auth.signIn.title'), exact: true });
  await signInButton.click();
  await page.getByLabel(t('auth.email'), { exact: true }).fill(account.email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(account.password);
  await signInButton.click();
}

/** Goes from the PIN setup to Home, declining biometrics. */
export async function choosePin(page: Page, t: TFunction): Promise<void> {
  await enterPin(page);
  await expect(page.getByText(t('lock.confirmPin'))).toBeVisible();
  await enterPin(page);
  if ((await new Device(page).getState()).biometryKind !== null) {
    await page.getByRole('button', { name: t('common.notNow') }).click();
  }
  await expect(page.getByRole('tab', { name: t('common.tabs.home') })).toBeVisible();
}
