import { enterPin, expect, test, type AccountApi } from './support';
import {
  allowConsent,
  createConnection,
  getVisibleText,
  openCatalogue,
  requestBankApp,
  selectOrganization,
  submitCredentials,
  waitUntilConnected,
} from './support/organizations';

async function fillConnectionQuota(api: AccountApi) {
  for (const orgId of ['orange', 'maif', 'free', 'sfr', 'axa']) {
    await createConnection(api, orgId, 'empty');
  }
}

test('a login leads to the first documents, then to the sheet', async ({ page, t, signIn }) => {
  await signIn();
  await page.getByRole('button', { name: 'Connect your first organization' }).click();
  await selectOrganization(page, t, 'EDF');

  await submitCredentials(page, t);

  await waitUntilConnected(page, t, 'EDF');
  await expect(page.getByText('2 documents in your safe')).toBeVisible();
  await page.getByRole('button', { name: 'Open EDF' }).click();
  await expect(getVisibleText(page, 'Active')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Energy, 1 organization' })).toBeVisible();
});

test('acceptance 2: a sixth organization is blocked, but not a partner', async ({
  page,
  t,
  api,
  signIn,
}) => {
  await fillConnectionQuota(api);
  await signIn();
  await openCatalogue(page, t);

  await selectOrganization(page, t, 'EDF');
  const upgradeSheet = page.getByRole('dialog', { name: t('settings.upgrade.title.connections') });
  await expect(upgradeSheet).toBeVisible();
  await upgradeSheet.getByRole('button', { name: 'Close' }).click();
  await expect(upgradeSheet).toBeHidden();
  await selectOrganization(page, t, 'Engie');
  await submitCredentials(page, t, 'empty');

  await waitUntilConnected(page, t, 'Engie');
});

test('starting the trial resumes a blocked connection', async ({ page, t, api, signIn }) => {
  await fillConnectionQuota(api);
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'EDF');

  await page.getByRole('button', { name: t('settings.upgrade.startTrial') }).click();

  await expect(page.getByText('Enter the login that you use on EDF’s website.')).toBeVisible();
});

test('a bank’s consent leads to its balances', async ({ page, t, signIn }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'BNP Paribas');
  await expect(page.getByText(/^(localhost|127\.0\.0\.1)$/)).toBeVisible();

  await allowConsent(page);

  await waitUntilConnected(page, t, 'BNP Paribas');
  await expect(page.getByText(/€[\d,]+\.\d\d/).first()).toBeVisible();
});

test('a consent continues after a visit to the bank’s app', async ({ page, t, device, signIn }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'BNP Paribas');
  await requestBankApp(page);
  await page.getByRole('button', { name: 'Open the app' }).click();
  await expect
    .poll(() => device.getState())
    .toMatchObject({ outputs: [{ url: 'test-bank://confirm' }] });

  await device.suspendApp(180);
  await enterPin(page);
  await allowConsent(page);

  await waitUntilConnected(page, t, 'BNP Paribas');
});

test('a second bank is refused on the free plan', async ({ page, t, signIn }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'BNP Paribas');
  await allowConsent(page);
  await page.getByRole('button', { name: 'Open BNP Paribas' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await openCatalogue(page, t);

  await selectOrganization(page, t, 'BoursoBank');

  await expect(page.getByRole('dialog', { name: t('settings.upgrade.title.banks') })).toBeVisible();
});

test('a denied consent can be given afterwards', async ({ page, t, signIn }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'Alan');
  await page.frameLocator('iframe').getByRole('link', { name: 'Deny' }).click();

  await page.getByRole('button', { name: 'Reconnect' }).click();
  await allowConsent(page);

  await waitUntilConnected(page, t, 'Alan');
});

test('cancelling a first consent leaves no connection', async ({ page, t, api, signIn }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'Alan');

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect.poll(() => api.getJson('/connections')).toMatchObject({ items: [] });
});

test('rejected credentials are fixed with Reconnect', async ({ page, t, signIn }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'EDF');
  await submitCredentials(page, t, 'wrong-password');
  await expect(page.getByRole('alert')).toContainText('EDF refused this login');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Check EDF' }).click();
  await page.getByRole('button', { name: 'Reconnect' }).click();
  await submitCredentials(page, t, 'empty');
  await waitUntilConnected(page, t, 'EDF');
  await page.getByRole('button', { name: 'Open EDF' }).click();

  await expect(getVisibleText(page, 'Active')).toBeVisible();
});

test('a manual organization gets a sheet without collection', async ({ page, t, signIn }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'Foncia');

  await page.getByRole('button', { name: 'Add organization' }).click();

  await expect(page.getByText('Upload or scan the documents that Foncia sends you.')).toBeVisible();
});

test('Reconnect after a stopped first sync shows the form again', async ({ page, t, signIn }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'EDF');
  await submitCredentials(page, t, 'consent-expired');

  await page.getByRole('button', { name: 'Reconnect' }).click();

  await expect(page.getByLabel('E-mail address')).toHaveValue('camille@example.com');
});
