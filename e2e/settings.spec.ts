import { strFromU8, unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { API_ORIGIN, enterPin, expect, submitSignIn, test } from './support';
import {
  allowConsent,
  openCatalogue,
  selectOrganization,
  waitUntilConnected,
} from './support/organizations';
import { getPlan, openSettings } from './support/plan';

interface Manifest {
  documents: { path: string; sha256: string }[];
}

test('acceptance 3: a second bank is refused, then accepted once the trial has started', async ({
  page,
  t,
  api,
  device,
  signIn,
}) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'Crédit Agricole');
  await allowConsent(page);
  await waitUntilConnected(page, t, 'Crédit Agricole');
  await device.restartApp();
  await enterPin(page);

  await openCatalogue(page, t);
  await selectOrganization(page, t, 'BNP Paribas');
  await expect(page.getByRole('dialog', { name: t('settings.upgrade.title.banks') })).toBeVisible();
  expect(await api.getJson('/connections')).toMatchObject({
    items: [{ orgId: 'credit-agricole' }],
  });

  await page.getByRole('button', { name: t('settings.upgrade.startTrial') }).click();
  await allowConsent(page);

  await waitUntilConnected(page, t, 'BNP Paribas');
  expect(await getPlan(api)).toBe('trial');
  expect(await api.getJson('/connections')).toMatchObject({
    items: [{ state: 'active' }, { state: 'active' }],
  });
});

test('a purchase made while the server is unreachable survives a restart', async ({
  page,
  t,
  api,
  device,
  signIn,
}) => {
  await signIn();
  await openSettings(page, t, t('settings.plan.tryPremium'));
  await page.route(`${API_ORIGIN}/billing/receipts`, (route) => route.abort());
  await page.getByRole('button', { name: t('settings.upgrade.startTrial') }).click();
  await expect(page.getByText(t('settings.upgrade.unconfirmedTitle'))).toBeVisible();

  await device.restartApp();
  await page.unrouteAll();
  await enterPin(page);

  await expect.poll(() => getPlan(api), { timeout: 20_000 }).toBe('trial');
});

test('the activity loads older entries on scrolling', async ({ page, t, api, signIn }) => {
  await api.uploadSpecimen('energy_bill', {}, { title: 'Oldest deposit' });
  for (let index = 0; index < 55; index++) await api.sendJson('PATCH', '/account', {});
  await signIn();
  await openSettings(page, t, t('settings.activity.title'));

  await page.getByText(t('settings.activity.actions.signed_in')).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Oldest deposit').last()).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a changed password ends the other sessions', async ({
  page,
  t,
  account,
  request,
  signIn,
}) => {
  await signIn();
  await openSettings(page, t, t('settings.password.title'));

  await page.getByLabel(t('settings.password.current')).fill(account.password);
  await page.getByLabel(t('settings.password.new')).fill('a longer passphrase');
  await page.getByRole('button', { name: t('common.save') }).click();

  await expect(page.getByText(t('settings.password.changed'))).toBeVisible();
  const headers = { Authorization: `Bearer ${account.accessToken}` };
  expect((await request.get(`${API_ORIGIN}/account`, { headers })).status()).toBe(401);
});

test('a deleted account can no longer sign in', async ({ page, t, account, signIn }) => {
  await signIn();
  await openSettings(page, t, t('settings.deletion.title'));
  await page.getByRole('button', { name: t('settings.deletion.title') }).click();
  await page.getByLabel(t('auth.password'), { exact: true }).fill(account.password);
  await page.getByRole('button', { name: t('settings.deletion.confirm') }).click();
  await expect(page.getByText(t('settings.deletion.done'))).toBeVisible();

  await submitSignIn(page, t, account);

  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
});

test.describe('with a full safe', () => {
  test.use({ accountOptions: { scenario: 'demo' } });

  test('an exported ZIP verifies against its manifest', async ({ page, t, api, signIn }) => {
    await api.uploadSpecimen('energy_bill', { monthsAgo: 20 }, { title: 'Reçu 50% #1/2' });
    await api.uploadSpecimen('energy_bill', { monthsAgo: 21 }, { title: 'REÇU 50% #1/2' });
    const { documentCount } = await api.getJson<{ documentCount: number }>('/account');
    await signIn();
    await openSettings(page, t, t('settings.export.title'));

    await page.getByRole('button', { name: t('settings.export.start') }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: t('settings.export.save') }).click();

    const zip = await readFile(await (await download).path());
    const { 'manifest.json': manifestContent, ...files } = unzipSync(zip);
    const { documents }: Manifest = JSON.parse(strFromU8(manifestContent!));
    const checksums = Object.entries(files).map(([path, content]) => [
      path,
      createHash('sha256').update(content).digest('hex'),
    ]);
    expect(checksums).toHaveLength(documentCount);
    expect(checksums.sort()).toEqual(documents.map(({ path, sha256 }) => [path, sha256]).sort());
  });
});
