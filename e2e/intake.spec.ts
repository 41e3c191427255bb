import type { Account, Document } from '@liasse/api-client';
import { writeFile } from 'node:fs/promises';

import {
  API_ORIGIN,
  enterPin,
  expect,
  getExactButton,
  test,
  waitForHeading,
  type AccountApi,
} from './support';
import {
  createMixedFiles,
  openAddMenu,
  pickThroughMenu,
  scanThroughMenu,
  submitUploadForm,
  throttleUploads,
} from './support/upload';

async function listDocuments(api: AccountApi) {
  return (await api.getJson<{ items: Document[] }>('/documents')).items;
}

async function getStorageUsedBytes(api: AccountApi) {
  return (await api.getJson<Account>('/account')).storageUsedBytes;
}

test.beforeEach(async ({ page, t, signIn }) => {
  await signIn();
  await openAddMenu(page, t);
});

test('acceptance 5: three scanned pages become one PDF in My documents', async ({
  page,
  t,
  api,
}) => {
  await scanThroughMenu(page, t);
  await expect(page.getByRole('button', { name: 'Save to, My documents' })).toBeVisible();

  await getExactButton(page, 'Save to my safe').click();

  await waitForHeading(page, 'Saved to your safe');
  expect(await listDocuments(api)).toMatchObject([
    { source: 'scan', mime: 'application/pdf', pageCount: 3, connectionId: null, folder: '' },
  ]);
  expect(await getStorageUsedBytes(api)).toBeGreaterThan(0);
});

test('a lock during the review of a scan loses nothing', async ({ page, t, api, device }) => {
  await scanThroughMenu(page, t);
  await getExactButton(page, 'Remove').click();
  await getExactButton(page, 'Rotate').click();
  await page.getByLabel('Name (optional)').fill('Bail signé');

  await device.suspendApp(121);
  await enterPin(page);
  await getExactButton(page, 'Save to my safe').click();

  await waitForHeading(page, 'Saved to your safe');
  expect(await listDocuments(api)).toMatchObject([{ title: 'Bail signé', pageCount: 2 }]);
});

test('acceptance 10: an offline upload is queued, then sent on reconnect', async ({
  page,
  t,
  api,
  devApi,
  device,
}) => {
  await device.setState({ isOnline: false });
  await pickThroughMenu(page, t, device, [await devApi.createSpecimen('payslip')]);
  await submitUploadForm(page, t);
  await getExactButton(page, 'Done').click();
  await expect(page.getByText('Will be sent when you are back online')).toBeVisible();
  expect(await listDocuments(api)).toEqual([]);

  await device.setState({ isOnline: true });

  await expect(page.getByRole('button', { name: /Pay slip ·/ })).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Not in your safe yet')).toBeHidden();
  expect(await listDocuments(api)).toHaveLength(1);
});

test('a double tap on Upload queues the file once', async ({ page, t, devApi, device }) => {
  await device.setState({ isOnline: false });
  await pickThroughMenu(page, t, device, [await devApi.createSpecimen('payslip')]);

  await getExactButton(page, 'Upload 1 file').dblclick();

  await waitForHeading(page, 'Waiting for the network');
  await device.restartApp();
  await enterPin(page);
  await expect(page.getByText('1 change waiting').first()).toBeVisible();
});

test('a scan queued offline survives a restart', async ({ page, t, api, device }) => {
  await device.setState({ isOnline: false });
  await scanThroughMenu(page, t);
  await getExactButton(page, 'Save to my safe').click();
  await waitForHeading(page, 'Waiting for the network');

  await device.restartApp();
  await device.setState({ isOnline: true });
  await enterPin(page);

  await expect.poll(() => listDocuments(api)).toMatchObject([{ source: 'scan', pageCount: 3 }]);
});

test('a scan killed during its review resumes with its edits', async ({ page, t, api, device }) => {
  await scanThroughMenu(page, t);
  await getExactButton(page, 'Remove').click();
  await page.getByLabel('Name (optional)').fill('Bail signé');
  await device.waitForStoredText('Bail signé');

  await device.restartApp();
  await enterPin(page);
  await getExactButton(page, 'Resume the scan').click();
  await getExactButton(page, 'Save to my safe').click();

  await expect
    .poll(() => listDocuments(api))
    .toMatchObject([{ title: 'Bail signé', pageCount: 2 }]);
});

test('an upload killed mid-transfer is stored exactly once', async ({
  page,
  context,
  t,
  api,
  devApi,
  device,
}) => {
  const file = await devApi.createSpecimen('payslip', { paddedSizeBytes: 3_000_000 });
  const session = await context.newCDPSession(page);
  await throttleUploads(session, 100_000);
  await pickThroughMenu(page, t, device, [file]);
  await submitUploadForm(page, t);
  await expect(page.getByText(/Sending… [1-9]\d?%/).last()).toBeVisible();

  await device.restartApp();
  expect(await listDocuments(api)).toEqual([]);
  await throttleUploads(session, -1);
  await enterPin(page);

  await expect(page.getByText('Saved to your safe')).toBeVisible({ timeout: 30_000 });
  const documents = await listDocuments(api);
  expect(documents).toHaveLength(1);
  expect((await api.downloadDocument(documents[0]!.id)).equals(file.buffer)).toBe(true);
});

test('a scan killed before its response arrives is stored exactly once', async ({
  page,
  context,
  t,
  api,
  device,
}) => {
  // The response is intercepted after the server has stored the scan, and never released.
  const session = await context.newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method !== 'POST') void session.send('Fetch.continueRequest', { requestId });
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: `${API_ORIGIN}/documents`, requestStage: 'Response' }],
  });
  await scanThroughMenu(page, t);
  await getExactButton(page, 'Save to my safe').click();
  await expect.poll(() => listDocuments(api)).toHaveLength(1);
  await waitForHeading(page, 'Sending…');

  await device.restartApp();
  await session.send('Fetch.disable');
  await enterPin(page);

  await expect(page.getByText('Saved to your safe')).toBeVisible({ timeout: 30_000 });
  expect(await listDocuments(api)).toHaveLength(1);
});

test('a protected PDF is saved once its password is right', async ({
  page,
  t,
  api,
  devApi,
  device,
}) => {
  const file = await devApi.createSpecimen('payslip', { password: 'été 1984' });
  await pickThroughMenu(page, t, device, [file]);
  await submitUploadForm(page, t);
  await page.getByLabel('PDF password').fill('wrong');
  await getExactButton(page, 'Unlock and save').click();
  await expect(page.getByRole('dialog').getByText(t('errors.password_incorrect'))).toBeVisible();

  await page.getByLabel('PDF password').fill('été 1984');
  await getExactButton(page, 'Unlock and save').click();

  await waitForHeading(page, 'Saved to your safe');
  expect(await listDocuments(api)).toMatchObject([{ isPasswordRequired: false }]);
});

test('each file of a mixed batch gets its own outcome', async ({
  page,
  t,
  api,
  devApi,
  device,
}) => {
  const duplicate = await devApi.createSpecimen('tax_notice');
  await api.uploadFile(duplicate, { title: 'Avis 2026' });
  const files = [...createMixedFiles(await devApi.createSpecimen('payslip')), duplicate];
  await pickThroughMenu(page, t, device, files);

  await submitUploadForm(page, t, 4);

  await waitForHeading(page, '2 of 5 in your safe');
  for (const outcome of [
    t('errors.file_type_unsupported'),
    t('errors.file_empty'),
    t('errors.file_unreadable'),
    'Already in your safe as “Avis 2026”',
  ]) {
    await expect(page.getByText(outcome).filter({ visible: true })).toBeVisible();
  }
  expect(await listDocuments(api)).toHaveLength(2);
});

test('a file over 50 MB is refused on the phone', async ({ page, t, device }, testInfo) => {
  // Playwright takes no buffer of this size.
  const path = testInfo.outputPath('Archive.pdf');
  await writeFile(path, Buffer.alloc(50_000_001));

  await pickThroughMenu(page, t, device, [path]);

  await expect(page.getByText(t('errors.file_too_large'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upload', exact: true })).toBeDisabled();
});

test.describe('at 4.99 GB on the free plan', () => {
  const STORAGE_USED_BYTES = 4_990_000_000;
  test.use({ accountOptions: { storageUsedBytes: STORAGE_USED_BYTES } });

  test.beforeEach(async ({ page, t, devApi, device }) => {
    const file = await devApi.createSpecimen('payslip', { paddedSizeBytes: 20_000_000 });
    await pickThroughMenu(page, t, device, [file]);
    await submitUploadForm(page, t);
    await waitForHeading(page, 'Your safe is full');
  });

  test('acceptance 11: a 20 MB upload is refused and nothing is stored', async ({
    page,
    t,
    api,
  }) => {
    await expect(page.getByText(t('errors.quota_storage')).last()).toBeVisible();
    expect(await listDocuments(api)).toEqual([]);
    expect(await getStorageUsedBytes(api)).toBe(STORAGE_USED_BYTES);
  });

  test('the refused upload resumes after a purchase', async ({ page, t, api }) => {
    await getExactButton(page, t('settings.upgrade.startTrial')).click();

    await waitForHeading(page, 'Saved to your safe');
    expect(await listDocuments(api)).toHaveLength(1);
  });
});
