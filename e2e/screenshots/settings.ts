import { API_ORIGIN, expect, test } from '../support';
import { openCatalogue, selectOrganization } from '../support/organizations';
import { openSettings } from '../support/plan';

const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: '', details: {} } };

test.describe('demo account', () => {
  test.use({ accountOptions: { scenario: 'demo', storageUsedBytes: 1_200_000_000 } });

  test('plan and preferences', async ({ page, t, device, signIn, captureScreen }) => {
    await signIn();
    await openSettings(page, t);
    await expect(page.getByText(t('settings.plan.banks'), { exact: true })).toBeVisible();
    await captureScreen('free-plan');

    await device.setState({ notificationPermission: 'denied' });
    await device.suspendApp(1);
    await page.getByRole('button', { name: t('settings.upgrade.restore') }).click();
    await expect(page.getByText(t('settings.upgrade.nothingToRestore'))).toBeVisible();
    await page.getByText(/^Liasse \d/).scrollIntoViewIfNeeded();
    await captureScreen('account-rows');

    for (const name of ['name', 'language', 'appearance'] as const) {
      await page
        .getByRole('button', { name: new RegExp(`^${t(`settings.${name}.title`)}`) })
        .click();
      await captureScreen(name);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common.close') })
        .click();
    }

    await page.getByRole('button', { name: t('settings.signOut') }).click();
    await captureScreen('sign-out');
    await page.getByRole('button', { name: t('common.cancel') }).click();
    await page.getByRole('button', { name: t('lock.changePin') }).click();
    await expect(page.getByText(t('lock.enterCurrentPin'))).toBeVisible();
    await captureScreen('change-pin');
  });

  test('limits', async ({ page, t, device, signIn, captureScreen }) => {
    await signIn();
    await openCatalogue(page, t);
    for (const [limit, name] of [
      ['banks', 'BNP Paribas'],
      ['connections', 'SFR'],
    ] as const) {
      await selectOrganization(page, t, name);
      const sheet = page.getByRole('dialog', { name: t(`settings.upgrade.title.${limit}`) });
      await expect(sheet.getByRole('radio').first()).toBeVisible();
      await captureScreen(`upgrade-${limit}`);
      if (limit === 'banks') await sheet.getByRole('button', { name: t('common.close') }).click();
    }

    await device.setState({ isOnline: false });
    await captureScreen('upgrade-offline');
  });

  test('no store adapter', async ({ page, t, device, signIn, captureScreen }) => {
    await device.setState({ billingStatus: 'absent' });
    await device.restartApp();
    await signIn();
    await openSettings(page, t);
    await expect(page.getByText(t('settings.upgrade.unavailable'))).toBeVisible();
    await captureScreen('billing-unavailable');

    await page.getByRole('button', { name: t('common.back') }).click();
    await openCatalogue(page, t);
    await selectOrganization(page, t, 'SFR');
    await expect(page.getByText(t('settings.upgrade.unavailable'))).toBeVisible();
    await captureScreen('upgrade-unavailable');
  });

  test('activity', async ({ page, t, signIn, captureScreen }) => {
    await signIn();
    await page.route(`${API_ORIGIN}/activity*`, () => {});
    await openSettings(page, t, t('settings.activity.title'));
    await captureScreen('activity-loading');

    await page.getByRole('button', { name: t('common.back') }).click();
    await page.route(`${API_ORIGIN}/activity*`, (route) => route.fulfill(SERVER_ERROR));
    await page.getByRole('button', { name: t('settings.activity.title') }).click();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible({ timeout: 25_000 });
    await captureScreen('activity-error');

    await page.unrouteAll();
    await page.getByRole('button', { name: t('common.retry') }).click();
    await expect(page.getByText(t('settings.activity.today'), { exact: true })).toBeVisible();
    await captureScreen('activity');
  });

  test('export', async ({ page, t, device, signIn, captureScreen }) => {
    await signIn();
    await openSettings(page, t, t('settings.export.title'));
    await captureScreen('export');

    await device.setState({ freeSpaceBytes: 12_000_000 });
    await page.getByRole('button', { name: t('settings.export.start') }).click();
    await expect(page.getByText(t('settings.export.noSpaceTitle'))).toBeVisible();
    await captureScreen('export-no-space');

    let downloadCount = 0;
    await page.route(`${API_ORIGIN}/documents/*/content`, (route) =>
      downloadCount++ < 6 ? route.continue() : undefined,
    );
    await device.setState({ freeSpaceBytes: 64_000_000_000 });
    await page.getByRole('button', { name: t('common.retry') }).click();
    await expect.poll(() => downloadCount).toBe(7);
    await captureScreen('export-progress');

    await expect(page.getByText(t('settings.export.failedTitle'))).toBeVisible({ timeout: 25_000 });
    await captureScreen('export-failed');

    await page.unrouteAll();
    await page.getByRole('button', { name: t('common.retry') }).click();
    await expect(page.getByText(t('settings.export.readyTitle'))).toBeVisible();
    await captureScreen('export-ready');

    await page.getByRole('button', { name: t('common.back') }).click();
    await captureScreen('export-leave');
  });
});

test('purchase', async ({ page, t, device, signIn, captureScreen }) => {
  const startTrial = page.getByRole('button', { name: t('settings.upgrade.startTrial') });
  const done = page.getByRole('button', { name: t('common.done') });
  await signIn();
  await openSettings(page, t, t('settings.plan.tryPremium'));
  await expect(startTrial).toBeVisible();
  await captureScreen('upgrade');

  for (const purchaseOutcome of ['cancelled', 'failed', 'pending'] as const) {
    await device.setState({ purchaseOutcome });
    await startTrial.click();
    await expect(page.getByText(t(`settings.upgrade.${purchaseOutcome}`))).toBeVisible();
    await captureScreen(`upgrade-${purchaseOutcome}`);
  }

  await done.click();
  await expect(page.getByText(t('settings.upgrade.pending'))).toHaveCount(0);
  await page.getByRole('button', { name: t('settings.plan.tryPremium') }).click();
  await device.setState({ purchaseOutcome: 'purchased' });
  await page.route(`${API_ORIGIN}/billing/receipts`, (route) => route.abort());
  await startTrial.click();
  await expect(page.getByText(t('settings.upgrade.unconfirmed'))).toBeVisible();
  await captureScreen('upgrade-unconfirmed');

  await done.click();
  await device.setState({ isOnline: false });
  await captureScreen('offline');

  await page.unrouteAll();
  await device.setState({ isOnline: true });
  await expect(page.getByText(t('settings.upgrade.active'))).toBeVisible();
  await expect(page.getByText(t('settings.upgrade.active'))).toBeHidden({ timeout: 15_000 });
  await captureScreen('trial');

  await page.getByRole('button', { name: t('settings.deletion.title') }).click();
  await captureScreen('delete-account');

  await page.getByRole('button', { name: t('settings.deletion.title') }).click();
  await page.getByLabel(t('auth.password'), { exact: true }).fill('wrong password');
  await page.getByRole('button', { name: t('settings.deletion.confirm') }).click();
  await expect(page.getByText(t('errors.account_password_incorrect'))).toBeVisible();
  await captureScreen('delete-account-password');
});

test('offers loading', async ({ page, t, device, signIn, captureScreen }) => {
  await device.setState({ billingStatus: 'stalled' });
  await signIn();
  await openSettings(page, t, t('settings.plan.tryPremium'));
  await captureScreen('upgrade-offers-loading');
});

test('offers failed', async ({ page, t, device, signIn, captureScreen }) => {
  await device.setState({ billingStatus: 'failing' });
  await signIn();
  await openSettings(page, t, t('settings.plan.tryPremium'));
  await expect(page.getByText(t('settings.upgrade.offersFailed'))).toBeVisible();
  await captureScreen('upgrade-offers-failed');

  await device.setState({ isOnline: false });
  await captureScreen('upgrade-offers-offline');
});

test('empty activity', async ({ page, t, signIn, captureScreen }) => {
  const json = { items: [], nextCursor: null };
  await page.route(`${API_ORIGIN}/activity*`, (route) => route.fulfill({ json }));
  await signIn();
  await openSettings(page, t, t('settings.activity.title'));
  await expect(page.getByText(t('settings.activity.emptyTitle'))).toBeVisible();
  await captureScreen('activity-empty');
});

test('change of password', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await openSettings(page, t, t('settings.password.title'));
  await captureScreen('password');

  await page.getByLabel(t('settings.password.current')).fill('wrong password');
  await page.getByLabel(t('settings.password.new')).fill('a longer passphrase');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('errors.account_password_incorrect'))).toBeVisible();
  await captureScreen('password-wrong');
});

test('refused receipt, then Premium', async ({ page, t, signIn, captureScreen }) => {
  const refusal = { code: 'receipt_other_account', message: '', details: {} };
  await signIn();
  await openSettings(page, t, t('settings.plan.tryPremium'));
  await page.route(`${API_ORIGIN}/billing/receipts`, (route) =>
    route.fulfill({ status: 409, json: refusal }),
  );
  await page.getByRole('button', { name: t('settings.upgrade.startTrial') }).click();
  await expect(page.getByText(t('errors.receipt_other_account'))).toBeVisible();
  await captureScreen('upgrade-refused');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('settings.upgrade.subscribe') }).click();
  await expect(page.getByText(t('settings.upgrade.active'))).toBeVisible();
  await captureScreen('premium');
});
