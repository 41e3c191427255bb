import type { Page } from '@playwright/test';

import { API_ORIGIN, enterPin, expect, getButton, test, waitForHeading } from '../support';
import {
  createMixedFiles,
  openAddMenu,
  pickThroughMenu,
  scanThroughMenu,
  submitUploadForm,
  throttleUploads,
} from '../support/upload';

function pressButton(page: Page, name: string) {
  return getButton(page, name).last().click();
}

test.beforeEach(async ({ page, t, signIn }) => {
  await signIn();
  await openAddMenu(page, t);
});

test('upload form', async ({ page, t, api, devApi, device, captureScreen }) => {
  await captureScreen('add-menu');

  await api.sendJson('POST', '/connections', { orgId: 'foncia' });
  const duplicate = await devApi.createSpecimen('tax_notice');
  await api.uploadFile(duplicate, { folder: 'Impôts' });
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, t('intake.menu.uploadDescription'));
  await captureScreen('upload-preparing');

  const photo = await devApi.createSpecimen('energy_bill', { format: 'jpeg' });
  const name = 'Bulletin de salaire de décembre 2026 – Atelier Morel et associés (copie).pdf';
  const payslip = { ...(await devApi.createSpecimen('payslip')), name };
  const emptyFile = { ...payslip, name: 'Quittance.pdf', buffer: Buffer.alloc(0) };
  await (await chooserEvent).setFiles([payslip, photo, emptyFile]);
  await expect(page.getByText(t('errors.file_empty'))).toBeVisible();
  await captureScreen('upload-form');

  await pressButton(page, t('intake.fields.destination'));
  await captureScreen('destination');

  await page.getByRole('radio', { name: 'Foncia' }).click();
  await pressButton(page, t('intake.fields.detectType'));
  await captureScreen('type');

  await page.getByRole('radio', { name: t('intake.fields.detectType') }).click();
  await pressButton(page, t('common.cancel'));
  await captureScreen('upload-discard');

  await pressButton(page, t('intake.upload.keepFiles'));
  for (const file of [payslip, photo, emptyFile]) {
    await pressButton(page, t('intake.upload.removeFile', { name: file.name }));
  }
  await captureScreen('upload-empty');

  await device.pickFiles(page.getByRole('button', { name: t('intake.upload.chooseFiles') }), [
    duplicate,
  ]);
  await submitUploadForm(page, t);
  await waitForHeading(page, t('intake.progress.duplicateTitle'));
  await captureScreen('duplicate');
});

test('upload progress', async ({ page, context, t, devApi, device, captureScreen }) => {
  const files = [
    await devApi.createSpecimen('energy_bill'),
    await devApi.createSpecimen('payslip', { paddedSizeBytes: 12_000_000 }),
    await devApi.createSpecimen('tax_notice'),
  ];
  const session = await context.newCDPSession(page);
  await throttleUploads(session, 300_000);
  await pickThroughMenu(page, t, device, files);
  await submitUploadForm(page, t, files.length);
  await expect(page.getByText(/1\d\s?%/).last()).toBeVisible({ timeout: 30_000 });
  await captureScreen('sending');

  await throttleUploads(session, -1);
  await waitForHeading(page, t('intake.progress.savedTitle'));
  await expect(page.getByText(t('documents.subtypes.income_tax_notice')).last()).toBeVisible();
  await captureScreen('saved');
});

test('refusals', async ({ page, t, devApi, device, captureScreen }) => {
  const protectedFile = await devApi.createSpecimen('bank_statement', { password: 'liasse' });
  const files = [...createMixedFiles(await devApi.createSpecimen('payslip')), protectedFile];
  await pickThroughMenu(page, t, device, files);
  await submitUploadForm(page, t, 4);
  await waitForHeading(page, t('documents.locked.promptTitle'));
  await captureScreen('password');

  await page.getByLabel(t('documents.locked.password')).fill('wrong');
  await pressButton(page, t('intake.queue.unlockAndSave'));
  await expect(page.getByRole('dialog').getByText(t('errors.password_incorrect'))).toBeVisible();
  await captureScreen('password-incorrect');

  await pressButton(page, t('common.close'));
  await captureScreen('mixed-outcomes');

  await pressButton(page, t('common.done'));
  await captureScreen('list-refused');

  await pressButton(page, t('common.queue.refusedCount', { count: 3 }));
  await captureScreen('queue-sheet-refused');
});

test('offline', async ({ page, t, api, devApi, device, captureScreen }) => {
  await api.uploadSpecimen('tax_notice');
  await device.setState({ isOnline: false });
  const files = [await devApi.createSpecimen('payslip'), await devApi.createSpecimen('passport')];
  await pickThroughMenu(page, t, device, files);
  await captureScreen('upload-form-offline');

  await submitUploadForm(page, t, files.length);
  await waitForHeading(page, t('intake.progress.waitingTitle'));
  await captureScreen('waiting');

  await pressButton(page, t('common.done'));
  await captureScreen('list-offline');

  await pressButton(page, t('common.offline.title'));
  await captureScreen('queue-sheet-offline');

  await pressButton(page, t('common.queue.discardItem', { label: 'payslip.pdf' }));
  await captureScreen('queue-discard');

  await pressButton(page, t('common.queue.keep'));
  await page.route(`${API_ORIGIN}/documents`, (route) => route.abort());
  await device.setState({ isOnline: true });
  await expect(page.getByRole('dialog').getByText(t('intake.queue.retrying'))).toHaveCount(2);
  await captureScreen('queue-sheet-interrupted');
});

test.describe('full safe', () => {
  test.use({ accountOptions: { storageUsedBytes: 5_000_000_000 } });

  test('quota', async ({ page, t, devApi, device, captureScreen }) => {
    await pickThroughMenu(page, t, device, [await devApi.createSpecimen('payslip')]);
    await submitUploadForm(page, t);
    await expect(
      page.getByRole('button', { name: t('settings.upgrade.startTrial') }),
    ).toBeVisible();
    await captureScreen('quota-upgrade');

    await pressButton(page, t('common.close'));
    await captureScreen('quota-refused');
  });
});

test('scan review', async ({ page, t, device, captureScreen }) => {
  await scanThroughMenu(page, t);
  await captureScreen('scan-review');

  await page.getByRole('radio', { name: t('intake.scan.page', { number: 2 }) }).click();
  await pressButton(page, t('intake.scan.rotate'));
  await captureScreen('scan-rotated');

  await pressButton(page, t('common.cancel'));
  await captureScreen('scan-discard');

  await pressButton(page, t('intake.scan.keepPages'));
  await device.setState({ scanPageCount: 99 });
  await pressButton(page, t('intake.scan.addPages'));
  await expect(page.getByRole('alert')).toBeVisible({ timeout: 60_000 });
  await captureScreen('scan-too-many-pages');
});

test('unfinished scan', async ({ page, t, device, captureScreen }) => {
  await scanThroughMenu(page, t);
  await device.waitForStoredText('page-3.jpg');
  await device.restartApp();
  await enterPin(page);
  await expect(page.getByText(t('intake.scan.unfinishedTitle'))).toBeVisible();
  await captureScreen('scan-unfinished');

  await pressButton(page, t('intake.scan.resume'));
  await expect(page.getByRole('radio')).toHaveCount(3);
  await captureScreen('scan-resumed');
});

test('scan without pages', async ({ page, t, device, captureScreen }) => {
  await device.setState({ scanOutcome: 'permission_denied' });
  await scanThroughMenu(page, t);
  await waitForHeading(page, t('intake.scan.deniedTitle'));
  await captureScreen('scan-camera-denied');

  await device.setState({ scanOutcome: 'unavailable' });
  await pressButton(page, t('common.retry'));
  await waitForHeading(page, t('intake.scan.unavailableTitle'));
  await captureScreen('scan-unavailable');

  await device.setState({ scanOutcome: 'scanned', scanPageCount: 1 });
  await pressButton(page, t('common.retry'));
  await pressButton(page, t('intake.scan.remove'));
  await captureScreen('scan-no-pages');
});
