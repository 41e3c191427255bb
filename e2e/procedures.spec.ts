import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import {
  addLargeExtra,
  createProcedure,
  createReadyRentalFile,
  createUndatedPdf,
  getButton,
  getExactButton,
  openChecklist,
  openProceduresTab,
  requestBundle,
  startProcedure,
  submitBundleOptions,
} from './support/procedures';
import { pickThroughMenu, submitUploadForm, uploadThroughMenu } from './support/upload';

interface ProcedurePage {
  items: { state: string; bundle: { document: { pageCount: number; sizeBytes: number } } | null }[];
}

async function waitForReadyFile(page: Page): Promise<void> {
  const heading = page.getByRole('heading', { name: 'Your file is ready' });
  await expect(heading).toBeVisible({ timeout: 30_000 });
}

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
  expect((await api.getJson<ProcedurePage>('/procedures')).items[0]?.state).toBe('ready');

  await requestBundle(page, t);
  await waitForReadyFile(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to this phone').click(),
  ]);
  const content = await readFile(await download.path());
  expect(content.subarray(0, 5).toString()).toBe('%PDF-');
  expect((await api.getJson<ProcedurePage>('/procedures')).items).toMatchObject([
    { state: 'bundled', bundle: { document: { sizeBytes: content.length } } },
  ]);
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

test('an upload with no readable date ends by asking for it', async ({
  page,
  t,
  api,
  device,
  signIn,
}) => {
  await createProcedure(api, 'rental_file');
  await signIn();
  await openChecklist(page, t, 'Rental file');

  await getExactButton(page, 'Add a recent proof of address').click();
  await uploadThroughMenu(page, t, device, [createUndatedPdf('Attestation.pdf')]);
  await getButton(page.getByRole('dialog', { name: 'When was it issued?' }), 'Today').click();

  await expect(getButton(page, 'Proof of address')).toContainText('good until');
});

test('a duplicate filed under another type counts once it is added', async ({
  page,
  t,
  api,
  devApi,
  device,
  signIn,
}) => {
  const bill = await devApi.createSpecimen('energy_bill');
  const { id } = await api.uploadFile(bill);
  await api.sendJson('PATCH', `/documents/${id}`, { docType: 'other', subtype: null });
  await createProcedure(api, 'rental_file');
  await signIn();
  await openChecklist(page, t, 'Rental file');

  await getExactButton(page, 'Add a recent proof of address').click();
  await pickThroughMenu(page, t, device, [bill]);
  await submitUploadForm(page, t);
  await expect(page.getByRole('heading', { name: 'Already in your safe' })).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('button', { name: /^Proof of address.*good until/ })).toBeVisible();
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

  await waitForReadyFile(page);
  const generatedPageCount = 2;
  await expect(page.getByText(`${pageCount + generatedPageCount} pages ·`)).toBeVisible();
});

test('an outdated bundle is rebuilt with the new document', async ({ page, t, api, signIn }) => {
  await createReadyRentalFile(api);
  const getPageCount = async () =>
    (await api.getJson<ProcedurePage>('/procedures')).items[0]?.bundle?.document.pageCount ?? 0;
  await signIn();
  await openChecklist(page, t, 'Rental file');
  await requestBundle(page, t);
  await waitForReadyFile(page);
  const firstPageCount = await getPageCount();

  await api.uploadSpecimen('tax_notice');
  await expect(page.getByRole('heading', { name: 'Your file is out of date' })).toBeVisible();
  await getButton(page, 'Rebuild bundle').click();
  await submitBundleOptions(page, t);

  await waitForReadyFile(page);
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

  await waitForReadyFile(page);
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

test.describe('with a connected energy supplier', () => {
  test.use({ accountOptions: { scenario: 'demo' } });

  test('"Sync now" replaces a bill that is too old', async ({ page, t, signIn }) => {
    await signIn();
    await openChecklist(page, t, 'Rental file');

    await getButton(page, 'Sync now: EDF').click();

    await expect(getButton(page, 'Build bundle')).toBeEnabled({ timeout: 30_000 });
  });
});
