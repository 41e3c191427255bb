import type { Locator, Page } from '@playwright/test';

import { API_ORIGIN, expect, test } from '../support';
import { composeShare, createShare, openSharesTab } from '../support/shares';

const SHARES_URL = `${API_ORIGIN}/shares`;

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

test.describe('with shares', () => {
  test.use({ accountOptions: { scenario: 'demo' } });

  test('list and details', async ({ page, t, device, signIn, captureScreen }) => {
    await signIn();
    await openSharesTab(page, t);
    const mailedShare = page.getByRole('button', { name: 'agence@example.com' });
    await expect(mailedShare).toBeVisible();
    await captureScreen('list');

    await device.setState({ isOnline: false });
    await captureScreen('list-offline');
    await device.setState({ isOnline: true });

    await page.getByRole('button', { name: t('shares.expiredOn', { date: '' }) }).click();
    await captureScreen('details-expired');
    await getButton(page, t('common.back')).click();

    await mailedShare.click();
    await captureScreen('details');

    await getButton(page, t('shares.details.revoke')).click();
    await captureScreen('revoke');

    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('shares.details.revoke') })
      .click();
    await expect(getButton(page, t('shares.details.shareAgain'))).toBeVisible();
    await captureScreen('details-revoked');
  });
});

test('composer', async ({ page, t, api, device, signIn, captureScreen }) => {
  const { id, title } = await api.uploadSpecimen('tax_notice', {}, { title: 'Avis d’impôt 2026' });
  await createShare(api, [id], { channel: 'email', recipient: 'agence@example.com' });
  await signIn();
  await openSharesTab(page, t);
  await composeShare(page, t, title);
  await captureScreen('composer-link');

  await page.getByRole('radio', { name: t('shares.mode.contact') }).click();
  await getButton(page, t('shares.composer.recentRecipients')).click();
  await captureScreen('composer-recent-recipients');

  await page.getByRole('radio', { name: 'agence@example.com' }).click();
  await captureScreen('composer-contact');

  await device.setState({ isOnline: false });
  await captureScreen('composer-offline');
  await device.setState({ isOnline: true });

  const json = { code: 'rate_limited', message: '', details: {} };
  await page.route(SHARES_URL, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 429, json }) : route.fallback(),
  );
  await getButton(page, t('shares.composer.send')).click();
  await expect(page.getByText(t('shares.composer.rateLimited'))).toBeVisible();
  await captureScreen('composer-rate-limited');

  await page.unroute(SHARES_URL);
  await getButton(page, t('shares.composer.send')).click();
  await expect(page.getByText(t('shares.delivery.sent'), { exact: true })).toBeVisible();
  await captureScreen('result');
});

test('invalid input', async ({ page, t, api, signIn, captureScreen }) => {
  const { title } = await api.uploadSpecimen('payslip', {}, { title: 'Bulletin de paie' });
  await signIn();
  await openSharesTab(page, t);
  await expect(page.getByText(t('shares.emptyTitle'))).toBeVisible();
  await captureScreen('list-empty');

  await composeShare(page, t, title);
  await page.getByRole('radio', { name: t('shares.mode.contact') }).click();
  await page.getByRole('radio', { name: t('shares.channel.sms') }).click();
  await page.getByLabel(t('shares.composer.phoneNumber')).fill('06 12 34');
  await getButton(page, t('shares.composer.send')).click();
  await expect(page.getByText(t('shares.composer.phoneNumberInvalid'))).toBeVisible();
  await captureScreen('composer-number-invalid');

  await getButton(page, t('shares.composer.removeDocument', { title })).click();
  await page.getByRole('radio', { name: t('shares.composer.custom') }).click();
  await page.getByLabel(t('shares.composer.codeField')).fill('48');
  await getButton(page, t('shares.composer.send')).click();
  await captureScreen('composer-invalid');
});

for (const deliveryState of ['failed', 'manual']) {
  test(`${deliveryState} delivery`, async ({ page, t, api, signIn, captureScreen }) => {
    const { id, title } = await api.uploadSpecimen('payslip', {}, { title: 'Bulletin de paie' });
    const share = await createShare(api, [id], { channel: 'sms', recipient: '06 12 34 56 78' });
    const json = { items: [{ ...share, deliveryState }] };
    await page.route(SHARES_URL, (route) => route.fulfill({ json }));
    await signIn();
    await openSharesTab(page, t);
    await page.getByRole('button', { name: title }).click();
    await captureScreen(`details-${deliveryState}`);
  });
}

test('loading', async ({ page, t, signIn, captureScreen }) => {
  await page.route(SHARES_URL, () => {});
  await signIn();
  await openSharesTab(page, t);
  await captureScreen('list-loading');
});

test('error', async ({ page, t, signIn, captureScreen }) => {
  const json = { code: 'internal_error', message: '', details: {} };
  await page.route(SHARES_URL, (route) => route.fulfill({ status: 500, json }));
  await signIn();
  await openSharesTab(page, t);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('list-error');
});
