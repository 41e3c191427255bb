import { expect, type CDPSession, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TestFile } from './devApi';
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

export async function openAddMenu(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.documents') }).click();
  await page.getByRole('button', { name: t('documents.addDocuments') }).click();
}

/** From an open "add" menu to the review of the scanned pages. */
export async function scanThroughMenu(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('intake.menu.scanDescription') }).click();
}

/** Limits the page's upload rate; -1 removes the limit. */
export async function throttleUploads(session: CDPSession, bytesPerSecond: number): Promise<void> {
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

/** An unsupported, an empty and a damaged file, then `validFile`. */
export function createMixedFiles(validFile: TestFile): TestFile[] {
  const { mimeType, buffer } = validFile;
  return [
    { name: 'Notes.pdf', mimeType, buffer: Buffer.from('Plain text under a PDF’s name') },
    { name: 'Empty.pdf', mimeType, buffer: Buffer.alloc(0) },
    { name: 'Truncated.pdf', mimeType, buffer: buffer.subarray(0, 400) },
    validFile,
  ];
}
