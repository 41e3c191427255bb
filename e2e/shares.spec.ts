import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { API_ORIGIN, expect, test as base } from './support';
import { composeShare, createShare, openSharesTab, submitShareCode } from './support/shares';

const TITLE = 'March pay slip';
const UNAVAILABLE = 'This share is no longer available';
const DAY_SECONDS = 86_400;

interface ShareFixtures {
  documentId: string;
  /** A browser with no account and no JavaScript. */
  recipientPage: Page;
  /** Shares the document through the app, with code 4821 for one day; returns the copied link. */
  shareForOneDay: () => Promise<string>;
}

const test = base.extend<ShareFixtures>({
  documentId: async ({ api }, use) => {
    await use((await api.uploadSpecimen('payslip', {}, { title: TITLE })).id);
  },
  recipientPage: async ({ browser }, use) => {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await use(await context.newPage());
    await context.close();
  },
  shareForOneDay: async ({ page, t, device }, use) => {
    await use(async () => {
      await composeShare(page, t, TITLE);
      await page.getByRole('radio', { name: '1 day' }).click();
      await page.getByLabel(t('shares.composer.codeField')).fill('4821');
      await page.getByRole('button', { name: 'Create link' }).click();
      await page.getByRole('button', { name: 'Copy link' }).click();
      const output = (await device.getState()).outputs.at(-1);
      if (output?.kind !== 'copied_text') throw new Error('The link was not copied.');
      return output.text;
    });
  },
});

test.beforeEach(async ({ page, t, api, signIn, documentId }) => {
  await api.waitUntilReady(documentId);
  await signIn();
  await openSharesTab(page, t);
});

test('acceptance 8: the code opens the file', async ({
  page,
  api,
  documentId,
  recipientPage,
  shareForOneDay,
}) => {
  await recipientPage.goto(await shareForOneDay());
  await expect(recipientPage.getByLabel('Security code')).toBeVisible();
  await expect(recipientPage.getByText(TITLE)).toHaveCount(0);

  await submitShareCode(recipientPage, '4821');
  const [download] = await Promise.all([
    recipientPage.waitForEvent('download'),
    recipientPage.getByRole('link', { name: 'Download' }).click(),
  ]);

  expect(await readFile(await download.path())).toEqual(await api.downloadDocument(documentId));
  await expect(page.getByText('1 view', { exact: true })).toBeVisible();
});

test('acceptance 8: a revoked share is no longer available', async ({
  page,
  recipientPage,
  shareForOneDay,
}) => {
  await recipientPage.goto(await shareForOneDay());
  await submitShareCode(recipientPage, '4821');

  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByText('Share revoked')).toBeVisible();
  await recipientPage.reload();

  await expect(recipientPage.getByRole('heading', { name: UNAVAILABLE })).toBeVisible();
});

test(
  'acceptance 8: after one day the share is no longer available',
  { tag: '@clock' },
  async ({ page, recipientPage, shareForOneDay, advanceClocks }) => {
    await recipientPage.goto(await shareForOneDay());
    await submitShareCode(recipientPage, '4821');
    await expect(page.getByText('1 view', { exact: true })).toBeVisible();

    await advanceClocks(DAY_SECONDS);
    await recipientPage.reload();

    await expect(recipientPage.getByRole('heading', { name: UNAVAILABLE })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Share again' })).toBeVisible();
  },
);

test('acceptance 9: five wrong codes revoke the share', async ({
  page,
  api,
  documentId,
  recipientPage,
}) => {
  await recipientPage.goto((await createShare(api, [documentId], { code: '4821' })).url);

  for (const code of ['1111', '2222', '3333', '4444', '5555']) {
    await submitShareCode(recipientPage, code);
  }

  await expect(recipientPage.getByRole('heading', { name: UNAVAILABLE })).toBeVisible();
  await expect(page.getByText('Revoked after 5 wrong codes')).toBeVisible();
});

test('acceptance 10: sharing offline shows the offline message', async ({ page, t, device }) => {
  await expect(page.getByText(t('shares.emptyTitle'))).toBeVisible();
  await device.setState({ isOnline: false });

  await composeShare(page, t, TITLE);

  await expect(page.getByText('You are offline').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create link' })).toBeDisabled();
});

test('an SMS reaches a number typed with spaces', async ({ page, t, devApi, recipientPage }) => {
  await composeShare(page, t, TITLE);
  await page.getByRole('radio', { name: 'Contact' }).click();
  await page.getByRole('radio', { name: 'SMS' }).click();
  await page.getByLabel(t('shares.composer.phoneNumber')).fill('06 39 98 00 17');
  await page.getByRole('switch', { name: 'Security code' }).click();

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await recipientPage.goto(await devApi.waitForLink('+262639980017'));
  await expect(recipientPage.getByRole('heading', { name: TITLE })).toBeVisible();
});

test('the recipient page loads nothing from a third party', async ({
  api,
  documentId,
  recipientPage,
}) => {
  const origins = new Set<string>();
  recipientPage.on('request', (request) => origins.add(new URL(request.url()).origin));

  await recipientPage.goto((await createShare(api, [documentId])).url);

  expect([...origins]).toEqual([API_ORIGIN]);
});
