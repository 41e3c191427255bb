import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, getButton, getExactButton, test, waitForHeading } from './support';
import {
  addLargeExtra,
  createProcedure,
  createReadyRentalFile,
  getOnlyProcedure,
  openChecklist,
  openProceduresTab,
  requestBundle,
  startProcedure,
  submitBundleOptions,
} from './support/procedures';
import { uploadThroughMenu } from './support/upload';

test('acceptance 6: a rental file lacks a recent proof of address, then yields one PDF', async ({
  page,
  t,
  api,
  devApi,
  device,
  signIn,
}) => {
  await api.uploadSpecimen('id_card', { monthsAgo: 24 });
  await api.uploadSpecimen('energy_bill', { monthsAgo: 5 });
  await signIn();
  await openProceduresTab(page, t);

  await startProcedure(page, t, 'Rental file');
  await expect(
    page.getByText(/is 5 months old\.\sIt must be 3 months old at most\./),
  ).toBeVisible();
  await expect(getButton(page, 'Build bundle')).toBeDisabled();

  await getExactButton(page, 'Add a recent proof of address').click();
  await uploadThroughMenu(page, t, device, [await devApi.createSpecimen('energy_bill')]);
  await expect(getButton(page, 'Build bundle')).toBeEnabled();
  expect((await getOnlyProcedure(api)).state).toBe('ready');

  await requestBundle(page, t);
  await waitForHeading(page, 'Your file is ready');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to this phone').click(),
  ]);
  const content = await readFile(await download.path());
  expect(content.subarray(0, 5).toString()).toBe('%PDF-');
  expect(await getOnlyProcedure(api)).toMatchObject({
    state: 'bundled',
    bundle: { document: { sizeBytes: content.length } },
  });
});

test('an open checklist updates when a document arrives', async ({ page, t, api, signIn }) => {
  await api.uploadSpecimen('id_card', { monthsAgo: 24 });
  await createProcedure(api, 'rental_file');
  await signIn();
  await openChecklist(page, t, 'Rental file');
  await expect(page.getByText('1 required document is missing')).toBeVisible();

  await api.uploadSpecimen('energy_bill');

  await expect(getButton(page, 'Build bundle')).toBeEnabled();
});

test('a power of attorney is built once its letter is filled in', async ({
  page,
  t,
  api,
  signIn,
}) => {
  const idCard = await api.uploadSpecimen('id_card', { monthsAgo: 24 });
  const { pageCount } = await api.getJson<{ pageCount: number }>(`/documents/${idCard.id}`);
  await signIn();
  await openProceduresTab(page, t);
  await startProcedure(page, t, 'Power of attorney');

  await getExactButton(page, 'Fill in').click();
  await page.getByLabel('Your full name').fill('Camille Martin');
  await page.getByLabel('Your address').fill('12 rue des Lilas\n69003 Lyon');
  await page.getByLabel('Full name of the person collecting it').fill('Zoé Nguyễn');
  await expect(page.getByLabel('Town where you sign')).toHaveValue('Lyon');
  await getExactButton(page, 'Save').click();
  await expect(page.getByText('For Zoé Nguyễn')).toBeVisible();
  await requestBundle(page, t);

  await waitForHeading(page, 'Your file is ready');
  const generatedPageCount = 2;
  await expect(page.getByText(`${pageCount + generatedPageCount} pages ·`)).toBeVisible();
});

test('an outdated bundle is rebuilt with the new document', async ({ page, t, api, signIn }) => {
  await createReadyRentalFile(api);
  const getPageCount = async () => (await getOnlyProcedure(api)).bundle?.document.pageCount ?? 0;
  await signIn();
  await openChecklist(page, t, 'Rental file');
  await requestBundle(page, t);
  await waitForHeading(page, 'Your file is ready');
  const firstPageCount = await getPageCount();

  await api.uploadSpecimen('tax_notice');
  await expect(page.getByRole('heading', { name: 'Your file is out of date' })).toBeVisible();
  await getButton(page, 'Rebuild bundle').click();
  await submitBundleOptions(page, t);

  await waitForHeading(page, 'Your file is ready');
  expect(await getPageCount()).toBeGreaterThan(firstPageCount);
});

test('a bundle above its size limit is built at the offered size', async ({
  page,
  t,
  api,
  signIn,
}) => {
  await addLargeExtra(api, await createReadyRentalFile(api));
  await signIn();
  await openChecklist(page, t, 'Rental file');

  await getButton(page, 'Build bundle').click();
  await page.getByRole('radio', { name: '2 MB' }).click();
  await submitBundleOptions(page, t);
  await expect(page.getByRole('heading', { name: 'It doesn’t fit in 2 MB' })).toBeVisible();
  await getButton(page, 'Build at').click();

  await waitForHeading(page, 'Your file is ready');
});

test('documents are saved separately under numbered names', async ({ page, t, api, signIn }) => {
  await createReadyRentalFile(api);
  const fileNames: string[] = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await signIn();
  await openChecklist(page, t, 'Rental file');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Save documents separately').click();

  await expect
    .poll(() => fileNames.sort())
    .toEqual([
      `01 ${t('documents.subtypes.id_card')}.pdf`,
      `02 ${t('documents.subtypes.utility_bill')}.pdf`,
    ]);
});

test('a photo and a protected PDF are saved separately as plain PDFs', async ({
  page,
  t,
  api,
  devApi,
  signIn,
}) => {
  await api.uploadSpecimen('id_card', { monthsAgo: 24, format: 'jpeg' }, { subtype: 'id_card' });
  const bill = await devApi.createSpecimen('energy_bill', { password: 'secret' });
  await api.uploadFile(bill, { password: 'secret' });
  await createProcedure(api, 'rental_file');
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await signIn();
  await openChecklist(page, t, 'Rental file');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Save documents separately').click();

  await expect.poll(() => downloads).toHaveLength(2);
  for (const download of downloads) {
    const content = await readFile(await download.path(), 'latin1');
    expect([content.slice(0, 5), content.includes('/Encrypt')]).toEqual(['%PDF-', false]);
  }
});

test('the letter of a power of attorney is saved separately too', async ({
  page,
  t,
  api,
  signIn,
}) => {
  const procedureId = await createProcedure(api, 'power_of_attorney');
  const form = {
    principalName: 'Camille Martin',
    principalAddress: '12 rue des Lilas',
    proxyName: 'Léo Dubois',
    town: 'Lyon',
  };
  await api.sendJson('PATCH', `/procedures/${procedureId}`, { form });
  await signIn();
  await openChecklist(page, t, 'Power of attorney');
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Save documents separately').click();

  expect((await downloadPromise).suggestedFilename()).toBe('01 Power of attorney letter.pdf');
});

test('templates are listed offline on the first visit', async ({ page, t, device, signIn }) => {
  await signIn();
  await device.waitForStoredText('loan_file');
  await device.setState({ isOnline: false });

  await openProceduresTab(page, t);

  await expect(getButton(page, 'Loan file')).toBeVisible();
});

test('a step ticked offline is sent on reconnection', async ({ page, t, api, device, signIn }) => {
  const procedureId = await createProcedure(api, 'id_card_renewal');
  await signIn();
  await openChecklist(page, t, 'ID card renewal');
  await device.setState({ isOnline: false });

  const step = page.getByRole('checkbox', { name: 'Bring the originals' });
  await step.click();
  await expect(step).toBeChecked();
  await device.setState({ isOnline: true });

  await expect
    .poll(async () => (await api.getJson<{ steps: object[] }>(`/procedures/${procedureId}`)).steps)
    .toContainEqual({ code: 'bring_originals', isDone: true });
});

test.describe('with a nearly full safe', () => {
  test.use({ accountOptions: { storageUsedBytes: 4_996_000_000 } });

  test('a refused bundle is built after a purchase', async ({ page, t, api, signIn }) => {
    await addLargeExtra(api, await createReadyRentalFile(api));
    await signIn();
    await openChecklist(page, t, 'Rental file');
    await requestBundle(page, t);
    await waitForHeading(page, 'Your safe is full');

    await getButton(page, 'See Premium').click();
    await getButton(page, t('settings.upgrade.startTrial')).click();

    await waitForHeading(page, 'Your file is ready');
  });
});

test.describe('with a connected energy supplier', () => {
  test.use({ accountOptions: { scenario: 'demo' } });

  test('"Sync now" replaces a bill that is too old', async ({ page, t, signIn }) => {
    await signIn();
    await openChecklist(page, t, 'Rental file');

    await getButton(page, 'Sync now: EDF').click();

    await expect(getButton(page, 'Build bundle')).toBeEnabled({ timeout: 30_000 });
  });
});
