import { API_ORIGIN, expect, test } from '../support';
import {
  allowConsent,
  openCatalogue,
  requestBankApp,
  selectOrganization,
  submitCredentials,
  waitUntilConnected,
} from '../support/organizations';

test('catalogue', async ({ page, t, signIn, device, captureScreen }) => {
  await signIn();
  await openCatalogue(page, t);
  await expect(page.getByText('BNP Paribas')).toBeVisible();
  await captureScreen('catalogue');

  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('catalogue-no-match');

  await page.getByRole('searchbox').fill(t('organizations.universes.health'));
  await captureScreen('catalogue-search');

  await selectOrganization(page, t, 'Foncia');
  await captureScreen('add-manual');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await device.setState({ isOnline: false });
  await captureScreen('catalogue-offline');
});

test('credentials', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'EDF');
  await expect(page.getByText(t('organizations.credentials.privacy'))).toBeVisible();
  await captureScreen('credentials');

  await submitCredentials(page, t, 'wrong-password');
  await expect(
    page.getByText(t('organizations.credentials.rejected', { name: 'EDF' })),
  ).toBeVisible();
  await captureScreen('credentials-rejected');

  await submitCredentials(page, t, 'slow');
  await expect(page.getByText(t('organizations.progress.runningMessage'))).toBeVisible();
  await captureScreen('progress');

  await waitUntilConnected(page, t, 'EDF');
  await captureScreen('connected');
});

test('consent', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await openCatalogue(page, t);
  await selectOrganization(page, t, 'BNP Paribas');
  const denyLink = page.frameLocator('iframe').getByRole('link', { name: /Deny|Refuser/ });
  await expect(denyLink).toBeVisible();
  await captureScreen('consent');

  await requestBankApp(page);
  await expect(page.getByText(t('organizations.consent.appTitle'))).toBeVisible();
  await captureScreen('consent-open-app');
  await page.getByRole('button', { name: t('organizations.consent.stay') }).click();

  await denyLink.click();
  await expect(
    page.getByText(t('organizations.progress.stoppedTitle', { name: 'BNP Paribas' })),
  ).toBeVisible();
  await captureScreen('consent-denied');

  await page.getByRole('button', { name: t('organizations.remedies.reconnect') }).click();
  await page.route(`${API_ORIGIN}/connections/*/consent`, (route) => route.abort(), { times: 1 });
  await allowConsent(page);
  await expect(page.getByText(t('organizations.consent.failedTitle'))).toBeVisible();
  await captureScreen('consent-failed');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await waitUntilConnected(page, t, 'BNP Paribas');
  await captureScreen('bank-connected');
});

test('consent page unreachable', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await openCatalogue(page, t);
  await page.route(/[?&]state=/, (route) => route.abort());
  await selectOrganization(page, t, 'Alan');
  await expect(page.getByText(t('organizations.consent.pageFailedTitle'))).toBeVisible();
  await captureScreen('consent-page-failed');
});
