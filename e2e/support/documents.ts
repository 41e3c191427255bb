import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** The accessible name of a row is its title followed by its subtitle. */
export function getDocumentRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: title }).first();
}

export async function openDocumentsTab(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.documents') }).click();
}

export async function openDocument(page: Page, title: string): Promise<void> {
  await getDocumentRow(page, title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export function getPreviewPages(page: Page): Locator {
  return page.getByRole('document', { name: 'PDF' }).locator('canvas');
}

export async function pressViewerMenuItem(page: Page, t: TFunction, name: string): Promise<void> {
  await page.getByRole('button', { name: t('documents.actions.more') }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
