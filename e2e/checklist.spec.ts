import type { Document } from '@liasse/api-client';

import { enterPin, expect, getButton, getExactButton, test, waitForHeading } from './support';
import {
  createProcedure,
  createUndatedPdf,
  getOnlyProcedure,
  openChecklist,
} from './support/procedures';
import {
  pickThroughMenu,
  scanThroughMenu,
  submitUploadForm,
  uploadThroughMenu,
} from './support/upload';

test.beforeEach(async ({ page, t, api, signIn }) => {
  await createProcedure(api, 'rental_file');
  await signIn();
  await openChecklist(page, t, 'Rental file');
});

test('an upload with no readable date ends by asking for it', async ({ page, t, device }) => {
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
}) => {
  const bill = await devApi.createSpecimen('energy_bill');
  const { id } = await api.uploadFile(bill);
  await api.sendJson('PATCH', `/documents/${id}`, { docType: 'other', subtype: null });

  await getExactButton(page, 'Add a recent proof of address').click();
  await pickThroughMenu(page, t, device, [bill]);
  await submitUploadForm(page, t);
  await expect(page.getByRole('heading', { name: 'Already in your safe' })).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('button', { name: /^Proof of address.*good until/ })).toBeVisible();
});

test('a date left unanswered is picked from the row', async ({ page, t, device }) => {
  await getExactButton(page, 'Add a recent proof of address').click();
  await uploadThroughMenu(page, t, device, [createUndatedPdf('Attestation.pdf')]);
  await getExactButton(page.getByRole('dialog', { name: 'When was it issued?' }), 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(/^Date needed/)).toBeVisible();

  await getExactButton(page, 'Pick a date').click();
  await page.getByLabel('date picker').fill(new Date().toISOString().slice(0, 10));
  await getExactButton(page, 'Done').click();

  await expect(page.getByRole('button', { name: /^Proof of address.*good until/ })).toBeVisible();
});

test('a scan started from a row is matched to it', async ({ page, t, api }) => {
  await getExactButton(page, 'Add a proof of employment').click();

  await scanThroughMenu(page, t);
  await getExactButton(page, 'Save to my safe').click();
  await waitForHeading(page, 'Saved to your safe');
  await getExactButton(page, 'Done').click();

  await expect(page.getByRole('button', { name: /^Proof of employment.*3 pages/ })).toBeVisible();
  expect((await getOnlyProcedure(api)).documents).toMatchObject([{ source: 'scan' }]);
});

test('an extra scanned offline is listed while it waits', async ({ page, t, device }) => {
  await device.setState({ isOnline: false });
  await getExactButton(page, 'Add another document').click();
  await scanThroughMenu(page, t);
  await getExactButton(page, 'Save to my safe').click();

  await getExactButton(page, 'Done').click();

  await waitForHeading(page, 'Other documents');
  await expect(getButton(page, 'Discard Scan of')).toBeVisible();
});

test('a collected PDF is unlocked from its row', async ({ page, api }) => {
  const credentials = { identifier: 'camille', password: 'protected-document' };
  await api.sendJson('POST', '/connections', { orgId: 'maif', credentials });

  await getExactButton(page, 'Unlock').click();
  await page.getByLabel('PDF password').fill('liasse');
  await getExactButton(page.getByRole('dialog'), 'Unlock').click();

  await expect(page.getByRole('button', { name: /^Proof of address.*good until/ })).toBeVisible();
});

test('an old ID card issued to an adult is valid 5 years longer', async ({ page, api }) => {
  const now = new Date();
  const monthsSinceJune2013 = (now.getFullYear() - 2013) * 12 + now.getMonth() - 5;
  const { id } = await api.uploadSpecimen('id_card', { monthsAgo: monthsSinceJune2013 });

  await getExactButton(page, 'Check the extension').click();
  await getButton(page.getByRole('dialog'), 'Yes').click();

  await expect(getExactButton(page, 'Check the extension')).toBeHidden();
  await expect
    .poll(async () => (await api.getJson<Document>(`/documents/${id}`)).expiresAt)
    .toMatch(/^2028-/);
});

test.describe('a card photographed as two files', () => {
  const BOTH_SIDES = { name: /^Identity document.*2 documents/ };
  const FRONT = { format: 'jpeg', monthsAgo: 24 } as const;
  const BACK = { format: 'jpeg', monthsAgo: 25 } as const;

  test('is completed with its other side', async ({ page, t, api, devApi, device }) => {
    await api.uploadSpecimen('id_card', FRONT, { subtype: 'id_card' });

    await getExactButton(page, 'Add the other side').click();
    await uploadThroughMenu(page, t, device, [await devApi.createSpecimen('id_card', BACK)]);

    await expect(page.getByRole('button', BOTH_SIDES)).toBeVisible();
  });

  test('is completed by a side that waited through a restart', async ({
    page,
    t,
    api,
    devApi,
    device,
  }) => {
    await api.uploadSpecimen('id_card', FRONT, { subtype: 'id_card' });
    await getExactButton(page, 'Add the other side').click();
    await device.setState({ isOnline: false });
    await pickThroughMenu(page, t, device, [await devApi.createSpecimen('id_card', BACK)]);
    await submitUploadForm(page, t);
    await waitForHeading(page, 'Waiting for the network');

    await device.restartApp();
    await enterPin(page);
    await device.setState({ isOnline: true });

    await expect.poll(async () => (await getOnlyProcedure(api)).matchedDocIds).toHaveLength(2);
  });

  test('is matched whole when added offline', async ({ page, t, devApi, device }) => {
    const sides = await Promise.all(
      [FRONT, BACK].map((side) => devApi.createSpecimen('id_card', side)),
    );
    await device.setState({ isOnline: false });
    await getExactButton(page, 'Add a valid identity document').click();
    await pickThroughMenu(page, t, device, sides);
    await submitUploadForm(page, t, 2);
    await getExactButton(page, 'Done').click();

    await device.setState({ isOnline: true });

    await expect(page.getByRole('button', BOTH_SIDES)).toBeVisible();
  });
});
