import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AccountApi } from './accountApi';

const WEEK_MS = 7 * 86_400_000;

export interface StoredShare {
  id: string;
  url: string;
}

/** Creates a seven-day link, unless `fields` say otherwise. */
export function createShare(
  api: AccountApi,
  docIds: string[],
  fields: Record<string, string> = {},
): Promise<StoredShare> {
  const expiresAt = new Date(Date.now() + WEEK_MS).toISOString();
  const defaults = { docIds, mode: 'link', channel: 'link_only', expiresAt };
  return api.sendJson('POST', '/shares', { ...defaults, ...fields });
}

/** Submits the recipient page's form, in either language. */
export async function submitShareCode(recipientPage: Page, code: string): Promise<void> {
  await recipientPage.getByRole('textbox').fill(code);
  await Promise.all([
    recipientPage.waitForEvent('load'),
    recipientPage.getByRole('button').click(),
  ]);
}

export async function openSharesTab(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.shares') }).click();
}

/** From the Shares tab, opens the composer and chooses the document named `title`. */
export async function composeShare(page: Page, t: TFunction, title: string): Promise<void> {
  const name = new RegExp(`${t('shares.emptyAction')}|${t('shares.newShare')}`);
  await page.getByRole('button', { name }).click();
  await page.getByRole('checkbox', { name: title }).click();
  await page.getByRole('button', { name: t('documents.chooser.confirm', { count: 1 }) }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
