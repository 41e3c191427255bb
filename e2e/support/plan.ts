import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AccountApi } from './accountApi';

/** From Home. With `rowTitle`, also opens that row. */
export async function openSettings(page: Page, t: TFunction, rowTitle?: string): Promise<void> {
  await page.getByRole('button', { name: t('settings.title') }).click();
  if (rowTitle) await page.getByRole('button', { name: rowTitle }).click();
}

export async function getPlan(api: AccountApi): Promise<string> {
  return (await api.getJson<{ plan: string }>('/account')).plan;
}
