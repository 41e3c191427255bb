import { API_ORIGIN, expect, test } from '../support';
import { createConnection, openOrganization, selectMenuItem } from '../support/organizations';

const SHEET_STATES = {
  syncing: { isSyncing: true, canSync: false },
  'credentials-rejected': { state: 'needs_action', lastError: 'credentials_rejected' },
  'consent-expired': { state: 'needs_action', lastError: 'consent_expired' },
  'consent-pending': {
    state: 'connecting',
    consentRequest: { authorizationUrl: API_ORIGIN, redirectUri: API_ORIGIN },
  },
  'storage-full': { state: 'needs_action', lastError: 'storage_full' },
  'plan-limit': { state: 'needs_action', lastError: 'plan_limit' },
  unavailable: { lastError: 'provider_unavailable', skippedDocumentCount: 1 },
  error: { state: 'error', lastError: 'provider_unavailable' },
  disconnected: { state: 'disconnected' },
};

test('connection states', async ({ page, t, api, signIn, captureScreen }) => {
  test.slow();
  const connection = await createConnection(api, 'edf');
  await signIn();
  await openOrganization(page, t('organizations.universes.energy'), 'EDF');

  async function showConnections(items: object[]) {
    const json = { items, nextCursor: null, usage: { connectionCount: 1, bankCount: 0 } };
    await page.route(`${API_ORIGIN}/connections`, (route) => route.fulfill({ json }));
    const refetch = page.waitForResponse(`${API_ORIGIN}/connections`);
    // Any write to the topic makes the app refetch the list.
    await api.sendJson('POST', '/seen-documents', { documentIds: [] });
    await refetch;
  }

  for (const [name, changes] of Object.entries(SHEET_STATES)) {
    await showConnections([{ ...connection, unseenDocumentIds: [], ...changes }]);
    await captureScreen(`state-${name}`);
  }
  await showConnections([]);
  await captureScreen('state-removed');
});

test('empty universe and sheet', async ({ page, t, api, signIn, captureScreen }) => {
  await api.sendJson('POST', '/connections', { orgId: 'foncia' });
  await signIn();
  await page.getByRole('button', { name: `${t('organizations.universes.finances')},` }).click();
  await captureScreen('universe-empty');

  await page.getByRole('button', { name: t('common.back') }).click();
  await openOrganization(page, t('organizations.universes.housing'), 'Foncia');
  await captureScreen('state-manual');

  await page.getByRole('tab', { name: t('organizations.sheet.tabs.info') }).click();
  await captureScreen('info-empty');

  await page.getByRole('button', { name: t('organizations.info.add') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen('info-new');
});

test.describe(() => {
  test.use({ accountOptions: { scenario: 'demo' } });

  test('universes', async ({ page, t, signIn, captureScreen }) => {
    await signIn();
    await page.getByRole('button', { name: `${t('organizations.universes.health')},` }).click();
    await captureScreen('universe');

    await page.getByRole('button', { name: /^Assurance Maladie/ }).click();
    await captureScreen('long-name');

    await page.getByRole('button', { name: t('common.back') }).click();
    await page.getByRole('button', { name: t('organizations.connect') }).click();
    await expect(page.getByText('Alan')).toBeVisible();
    await captureScreen('catalogue-universe');

    await page.getByRole('button', { name: t('common.back') }).click();
    await page.getByRole('button', { name: t('common.back') }).click();
    await page.getByRole('button', { name: `${t('organizations.universes.finances')},` }).click();
    await captureScreen('finances');

    await page.getByRole('button', { name: /^Crédit Agricole/ }).click();
    await captureScreen('bank');
  });

  test('sheet', async ({ page, t, signIn, device, captureScreen }) => {
    await signIn();
    await openOrganization(page, t('organizations.universes.energy'), 'EDF');
    await selectMenuItem(page, t, t('organizations.remedies.sync'));
    await expect(page.getByText(t('organizations.new'), { exact: true }).first()).toBeVisible();
    await captureScreen('documents');

    await page.getByRole('tab', { name: t('organizations.sheet.tabs.tasks') }).click();
    await captureScreen('tasks');

    await page.getByRole('tab', { name: t('organizations.sheet.tabs.info') }).click();
    await captureScreen('info');

    const editLabel = t('organizations.info.editEntry', { label: '' });
    await page.getByRole('button', { name: editLabel }).first().click();
    await captureScreen('info-edit');

    await device.setState({ isOnline: false });
    await page.getByRole('button', { name: t('common.save') }).click();
    await captureScreen('info-offline');

    await device.setState({ isOnline: true });
    await page.getByRole('button', { name: t('organizations.sheet.menu'), exact: true }).click();
    await captureScreen('menu');

    await page.getByRole('button', { name: t('organizations.end.disconnect.hint') }).click();
    await captureScreen('disconnect');

    await page.getByRole('button', { name: t('common.cancel') }).click();
    await selectMenuItem(page, t, t('organizations.end.remove.action'));
    await page.getByRole('radio', { name: t('organizations.end.deleteHint') }).click();
    await captureScreen('remove');
  });
});
