import type { Document, DocumentChanges } from '@liasse/api-client';
import type { Page } from '@playwright/test';

import { API_ORIGIN, expect, getExactButton, test } from '../support';
import {
  getDocumentRow,
  getPreviewPages,
  openDocument,
  openDocumentsTab,
  pressViewerMenuItem,
} from '../support/documents';

const CHANGES_URL = `${API_ORIGIN}/document-changes*`;
const SERVER_ERROR = { status: 500, json: { code: 'internal_error' } };

/** Shows states that the specimens never reach, by changing the documents of the given titles. */
async function overrideDocuments(page: Page, overrides: Record<string, Partial<Document>>) {
  await page.route(CHANGES_URL, async (route) => {
    const response = await route.fetch();
    const changes: DocumentChanges = await response.json();
    const items = changes.items?.map((item) => ({ ...item, ...overrides[item.title] }));
    await route.fulfill({ response, json: { ...changes, items } });
  });
}

function getTopButton(page: Page, name: string) {
  return getExactButton(page, name).last();
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test.describe('demo account', () => {
  test.use({ accountOptions: { scenario: 'demo' } });

  test('library', async ({ page, t, signIn, captureScreen }) => {
    await signIn();
    await openDocumentsTab(page, t);
    await expect(page.locator('img[src^="blob:"]').nth(4)).toBeAttached({ timeout: 60_000 });
    await captureScreen('list');

    await getTopButton(page, t('documents.order.sort')).click();
    await captureScreen('order');
    await getTopButton(page, t('common.close')).click();

    await getTopButton(page, t('documents.fields.docType')).click();
    await captureScreen('type-filter');
    await page.getByRole('radio', { name: t('documents.types.payslip') }).click();
    await getTopButton(page, t('documents.fields.connectionId')).click();
    await captureScreen('organization-filter');
    await page.getByRole('radio', { name: 'EDF' }).click();
    await expect(page.getByText(t('documents.noResults.title'))).toBeVisible();
    await captureScreen('no-results');

    await getTopButton(page, t('documents.noResults.clear')).click();
    await page.getByRole('searchbox').fill('edf');
    await captureScreen('search');

    await getTopButton(page, t('common.clear')).click();
    await page.getByRole('button', { name: /^Identit(y|é) \d/ }).click();
    await captureScreen('folder');
  });

  test('selection', async ({ page, t, signIn, captureScreen }) => {
    await signIn();
    await openDocumentsTab(page, t);
    await getTopButton(page, t('documents.selection.start')).click();
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(2).click();
    await captureScreen('selection');

    await getTopButton(page, t('documents.actions.move')).click();
    await captureScreen('move');
    await getTopButton(page, t('documents.move.newFolder')).click();
    await captureScreen('new-folder');
    await getTopButton(page, t('common.close')).click();
    await expect(page.getByLabel(t('documents.move.folderName'))).toBeHidden();
    await getTopButton(page, t('common.close')).click();

    await getTopButton(page, t('documents.selection.all')).click();
    await getTopButton(page, t('common.delete')).click();
    await captureScreen('delete-selection');
  });
});

test('empty library', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await openDocumentsTab(page, t);
  await expect(page.getByText(t('documents.empty.title'))).toBeVisible();
  await captureScreen('empty');
});

test('loading library', async ({ page, t, signIn, device, captureScreen }) => {
  await page.route(CHANGES_URL, () => {});
  await signIn();
  await openDocumentsTab(page, t);
  await captureScreen('loading');

  await page.route(CHANGES_URL, (route) => route.fulfill(SERVER_ERROR));
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible({ timeout: 30_000 });
  await captureScreen('error');

  await device.setState({ isOnline: false });
  await getTopButton(page, t('common.retry')).click();
  await captureScreen('offline-not-cached');
});

test('partly loaded library', async ({ page, t, api, signIn, captureScreen }) => {
  await api.uploadUntitledSpecimen('payslip');
  const json = { ...(await api.getJson<DocumentChanges>('/document-changes')), hasMore: true };
  await page.route(CHANGES_URL, (route) => {
    if (route.request().url().includes('sinceRevision=0')) void route.fulfill({ json });
  });
  await signIn();
  await openDocumentsTab(page, t);
  await expect(page.getByText(t('documents.partial', { count: 1 }))).toBeVisible();
  await captureScreen('partly-loaded');
});

test('several pages', async ({ page, t, api, signIn, captureScreen }) => {
  const { title } = await api.uploadUntitledSpecimen('employment_contract');
  await signIn();
  await openDocumentsTab(page, t);
  await openDocument(page, title);
  await expect(getPreviewPages(page).nth(1)).toBeAttached();
  await captureScreen('viewer-pages');
});

test('viewer', async ({ page, t, api, signIn, captureScreen }) => {
  const { id, title } = await api.uploadUntitledSpecimen('energy_bill');
  await api.sendJson('POST', '/procedures', { templateCode: 'rental_file' });
  await api.sendJson('POST', '/shares', {
    docIds: [id],
    mode: 'link',
    channel: 'link_only',
    expiresAt: new Date(Date.now() + 86_400_000).toISOString(),
  });
  await signIn();
  await openDocumentsTab(page, t);
  await openDocument(page, title);
  await expect(getPreviewPages(page).first()).toBeVisible();
  await captureScreen('viewer');

  await getTopButton(page, t('documents.actions.details')).click();
  await captureScreen('details');
  await getTopButton(page, t('common.close')).click();

  await getTopButton(page, t('documents.actions.addToProcedure')).click();
  await expect(page.getByText(t('procedures.addTo.included'))).toBeVisible();
  await captureScreen('add-to-procedure');
  await getTopButton(page, t('common.close')).click();

  await getTopButton(page, t('documents.actions.more')).click();
  await captureScreen('menu');
  await getTopButton(page, t('documents.actions.rename')).click();
  await captureScreen('rename');
  await getTopButton(page, t('common.close')).click();

  await pressViewerMenuItem(page, t, t('documents.actions.setType'));
  await captureScreen('type');
  await getTopButton(page, t('common.close')).click();

  await getTopButton(page, t('documents.viewer.confirm')).click();
  await captureScreen('viewer-confirmed');

  await pressViewerMenuItem(page, t, t('common.delete'));
  await captureScreen('delete');

  await api.sendJson('DELETE', `/documents/${id}`);
  await expect(page.getByText(t('documents.viewer.deleted.title'))).toBeVisible();
  await captureScreen('viewer-deleted');
});

test('dates', async ({ page, t, api, signIn, captureScreen }) => {
  const payslip = await api.uploadUntitledSpecimen('payslip');
  const card = await api.uploadUntitledSpecimen('id_card');
  await overrideDocuments(page, {
    [card.title]: { issuedAt: '2013-03-05', expiresAt: '2023-03-04' },
  });
  await signIn();
  await openDocumentsTab(page, t);
  await openDocument(page, payslip.title);
  await page.getByRole('button', { name: t('documents.fields.periodMonth') }).click();
  await captureScreen('period');
  await getTopButton(page, t('common.close')).click();
  await page.getByRole('button', { name: t('documents.fields.issuedAt') }).click();
  await captureScreen('issue-date');
  await page.route(`${API_ORIGIN}/documents/${payslip.id}`, (route) => {
    const details = { fields: [{ name: 'issuedAt', reason: 'issue_after_expiry' }] };
    return route.fulfill({ status: 422, json: { code: 'validation_failed', details } });
  });
  await getTopButton(page, t('common.done')).click();
  await expect(page.getByText(t('errors.issue_after_expiry')).first()).toBeVisible();
  await captureScreen('date-refused');
  await getTopButton(page, t('common.back')).click();

  await openDocument(page, card.title);
  await expect(getPreviewPages(page).first()).toBeVisible();
  await captureScreen('viewer-old-id-card');
  await getTopButton(page, t('documents.idCard.check')).click();
  await captureScreen('id-card-question');
});

test('documents that need attention', async ({ page, t, api, signIn, captureScreen }) => {
  const titles = { reading: 'Bail', failed: 'Devis', form: 'Cerfa 12100', locked: 'MGEN' };
  for (const [index, title] of Object.values(titles).entries()) {
    await api.uploadSpecimen('rent_receipt', { monthsAgo: index }, { title });
  }
  const unread: Partial<Document> = {
    docType: 'other',
    subtype: null,
    issuedAt: null,
    periodMonth: null,
    detectedFields: [],
    hasThumbnail: false,
    isBundleable: false,
  };
  await overrideDocuments(page, {
    [titles.reading]: { ...unread, processingState: 'pending' },
    [titles.failed]: { ...unread, processingState: 'failed' },
    [titles.form]: unread,
    [titles.locked]: { ...unread, isPasswordRequired: true },
  });
  await page.route(`${API_ORIGIN}/documents/*/preview`, (route) => route.fulfill({ body: '%PDF' }));
  await signIn();
  await openDocumentsTab(page, t);
  await expect(page.getByText(t('documents.row.reading'))).toBeVisible();
  await captureScreen('list-attention');

  await openDocument(page, titles.failed);
  await expect(page.getByText(t('documents.viewer.undrawable.title'))).toBeVisible();
  await captureScreen('viewer-failed');
  await getTopButton(page, t('common.back')).click();

  await page.route(`${API_ORIGIN}/documents/*/preview`, () => {});
  await openDocument(page, titles.reading);
  await captureScreen('viewer-loading');
  await getTopButton(page, t('common.back')).click();

  await openDocument(page, titles.form);
  await captureScreen('viewer-dynamic-form');
  await getTopButton(page, t('common.back')).click();

  await openDocument(page, titles.locked);
  await captureScreen('viewer-locked');
  await getTopButton(page, t('documents.locked.enterPassword')).click();
  await captureScreen('unlock');
});

test('offline', async ({ page, t, api, signIn, device, captureScreen }) => {
  const { title } = await api.uploadUntitledSpecimen('energy_bill');
  await api.uploadUntitledSpecimen('tax_notice');
  await signIn();
  await openDocumentsTab(page, t);
  await expect(getDocumentRow(page, title)).toBeVisible();
  await device.setState({ isOnline: false });
  await openDocument(page, title);
  await getTopButton(page, t('documents.viewer.confirm')).click();
  await expect(page.getByText(t('common.offline.notCachedTitle'))).toBeVisible();
  await captureScreen('viewer-offline');

  await getTopButton(page, t('common.back')).click();
  await captureScreen('list-offline');
});
