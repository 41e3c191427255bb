import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Device } from './device';

type PickedFiles = Parameters<Device['pickFiles']>[1];

/** From an open "add" menu to the upload form. */
export async function pickThroughMenu(
  page: Page,
  t: TFunction,
  device: Device,
  files: PickedFiles,
): Promise<void> {
  const item = page.getByRole('button', { name: t('intake.menu.uploadDescription') });
  await device.pickFiles(item, files);
}

export async function submitUploadForm(page: Page, t: TFunction, fileCount = 1): Promise<void> {
  await page.getByRole('button', { name: t('intake.upload.submit', { count: fileCount }) }).click();
}

/** From an open "add" menu, uploads new files and returns to the screen that opened the menu. */
export async function uploadThroughMenu(
  page: Page,
  t: TFunction,
  device: Device,
  files: PickedFiles,
): Promise<void> {
  await pickThroughMenu(page, t, device, files);
  await submitUploadForm(page, t, files.length);
  await expect(page.getByRole('heading', { name: t('intake.progress.savedTitle') })).toBeVisible();
  await page.getByRole('button', { name: t('common.done') }).click();
}
