import type { Connection, Document, DocumentPage } from '@liasse/api-client';
import { readFile } from 'node:fs/promises';

import { enterPin, expect, test } from './support';
import {
  getDocumentRow,
  getPreviewPages,
  openDocument,
  openDocumentsTab,
  pressViewerMenuItem,
} from './support/documents';

const BILL_TITLE = 'Facture d’électricité';
const NOTICE_TITLE = 'Avis d’impôt';

let billId: string;

test.beforeEach(async ({ page, t, api, signIn }) => {
  billId = (await api.uploadSpecimen('energy_bill', {}, { title: BILL_TITLE })).id;
  await api.uploadSpecimen('tax_notice', {}, { title: NOTICE_TITLE });
  await signIn();
  await openDocumentsTab(page, t);
  await expect(getDocumentRow(page, BILL_TITLE)).toBeVisible();
});

test('search ignores accents and case', async ({ page }) => {
  await page.getByRole('searchbox').fill("D'IMPOT");

  await expect(getDocumentRow(page, BILL_TITLE)).toBeHidden();
  await expect(getDocumentRow(page, NOTICE_TITLE)).toBeVisible();
});

test('a change elsewhere transfers only the changed document', async ({ page, api }) => {
  const responsePromise = page.waitForResponse(
    async (response) =>
      response.url().includes('/document-changes') && (await response.text()).includes('Gaz'),
  );

  await api.sendJson('PATCH', `/documents/${billId}`, { title: 'Gaz' });

  expect((await (await responsePromise).json()).items).toHaveLength(1);
  await expect(getDocumentRow(page, 'Gaz')).toBeVisible();
});

test('a new name shows in the list after going back', async ({ page, t }) => {
  await openDocument(page, BILL_TITLE);

  await pressViewerMenuItem(page, t, t('documents.actions.rename'));
  await page.getByRole('textbox', { name: t('documents.fields.title') }).fill('  EDF janvier ');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: t('common.back') }).click();

  await expect(getDocumentRow(page, 'EDF janvier')).toBeVisible();
});

test('a selection is moved to a new folder', async ({ page, t, api }) => {
  await getDocumentRow(page, BILL_TITLE).click({ delay: 900 });
  await page.getByRole('checkbox', { name: NOTICE_TITLE }).click();

  await page.getByRole('button', { name: t('documents.actions.move') }).click();
  await page.getByRole('button', { name: t('documents.move.newFolder') }).click();
  await page.getByLabel(t('documents.move.folderName')).fill('Logement');
  await page.getByRole('button', { name: t('documents.move.createAndMove') }).click();

  await expect(page.getByRole('button', { name: 'Logement 2 documents' })).toBeVisible();
  await expect
    .poll(async () => (await api.getJson<DocumentPage>('/documents')).items)
    .toMatchObject([{ folder: 'Logement' }, { folder: 'Logement' }]);
});

test('a selection is deleted', async ({ page, t, api }) => {
  await page.getByRole('button', { name: t('documents.selection.start') }).click();
  await page.getByRole('button', { name: t('documents.selection.all'), exact: true }).click();

  await page.getByRole('button', { name: t('common.delete') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete') })
    .click();

  await expect(page.getByText(t('documents.empty.title'))).toBeVisible();
  await expect.poll(() => api.getJson('/documents')).toMatchObject({ items: [] });
});

test('a deletion names the procedures and shares that it affects', async ({ page, t, api }) => {
  await api.sendJson('POST', '/procedures', { templateCode: 'rental_file', label: 'Rue Monge' });
  await api.sendJson('POST', '/shares', {
    docIds: [billId],
    mode: 'link',
    channel: 'link_only',
    expiresAt: new Date(Date.now() + 86_400_000).toISOString(),
  });
  await openDocument(page, BILL_TITLE);

  await pressViewerMenuItem(page, t, t('common.delete'));

  const sheet = page.getByRole('dialog', { name: /^Delete/ });
  await expect(sheet).toContainText('Rue Monge');
  await expect(sheet).toContainText(t('documents.delete.revokedShares', { count: 1 }));
});

test('a saved copy is the original file', async ({ page, t, api }) => {
  await openDocument(page, BILL_TITLE);
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: t('documents.actions.saveCopy') }).click();

  const download = await downloadPromise;
  expect(await readFile(await download.path())).toEqual(await api.downloadDocument(billId));
});

test('a collected PDF opens once its password is entered', async ({ page, t, api }) => {
  const credentials = { identifier: 'camille', password: 'protected-document' };
  await api.sendJson<Connection>('POST', '/connections', { orgId: 'maif', credentials });
  await getDocumentRow(page, t('documents.row.locked')).click();

  await page.getByRole('button', { name: t('documents.locked.enterPassword') }).click();
  await page.getByLabel(t('documents.locked.password')).fill('liasse');
  await page.getByRole('button', { name: t('documents.locked.unlock') }).click();

  await expect(getPreviewPages(page).first()).toBeVisible();
});

test('the list is readable after a cold start offline', async ({ page, t, device }) => {
  await device.waitForStoredText(BILL_TITLE);
  await device.setState({ isOnline: false });

  await device.restartApp();
  await enterPin(page);
  await openDocumentsTab(page, t);

  await expect(getDocumentRow(page, BILL_TITLE)).toBeVisible();
});

test('a preview opened in this session opens again offline', async ({ page, t, device }) => {
  await openDocument(page, BILL_TITLE);
  await expect(getPreviewPages(page).first()).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();
  await device.setState({ isOnline: false });

  await openDocument(page, BILL_TITLE);

  await expect(getPreviewPages(page).first()).toBeVisible();
});

test('a preview does not outlast the session', async ({ page, t, device }) => {
  await openDocument(page, BILL_TITLE);
  await expect(getPreviewPages(page).first()).toBeVisible();
  await device.setState({ isOnline: false });

  await device.restartApp();
  await enterPin(page);
  await openDocumentsTab(page, t);
  await openDocument(page, BILL_TITLE);

  await expect(page.getByText(t('common.offline.notCachedTitle'))).toBeVisible();
});

test('an offline edit survives a restart and is sent later', async ({ page, t, api, device }) => {
  await device.setState({ isOnline: false });
  await openDocument(page, BILL_TITLE);
  await pressViewerMenuItem(page, t, t('documents.actions.rename'));
  await page.getByRole('textbox', { name: t('documents.fields.title') }).fill('EDF janvier');
  await page.keyboard.press('Enter');

  await device.restartApp();
  await enterPin(page);
  await openDocumentsTab(page, t);
  await expect(getDocumentRow(page, 'EDF janvier')).toBeVisible();
  await device.setState({ isOnline: true });

  await expect
    .poll(() => api.getJson<Document>(`/documents/${billId}`))
    .toMatchObject({ title: 'EDF janvier' });
});
