import type { Page } from '@playwright/test';

import { expect, test, type AccountApi } from './support';
import {
  createConnection,
  getVisibleText,
  openOrganization,
  selectMenuItem,
} from './support/organizations';

/** Connects EDF with no document; its next sync brings two. */
async function connectWithPendingDocuments(api: AccountApi) {
  const connection = await createConnection(api, 'edf', 'empty');
  await api.sendJson('PUT', `/dev/connections/${connection.id}/provider`, { behavior: 'normal' });
  return connection;
}

function getBills(page: Page) {
  return page.getByRole('button', { name: /Proof of address ·/ });
}

test('acceptance 4: Sync now collects two documents, and only once', async ({
  page,
  t,
  api,
  signIn,
}) => {
  await connectWithPendingDocuments(api);
  await signIn();
  await openOrganization(page, 'Energy', 'EDF');

  await selectMenuItem(page, t, 'Sync now');
  await expect(page.getByText('2 new documents from EDF')).toBeVisible();
  await expect(getBills(page)).toHaveCount(2);
  await expect(getVisibleText(page, 'New')).toHaveCount(2);

  await selectMenuItem(page, t, 'Sync now');
  await expect(page.getByText('EDF is up to date')).toBeVisible();
  await expect(getBills(page)).toHaveCount(2);
});

test('a notification of new documents opens their organization', async ({
  page,
  api,
  signIn,
  device,
}) => {
  const { id } = await connectWithPendingDocuments(api);
  await device.setState({ notificationPermission: 'granted' });
  await signIn();
  await api.sendJson('POST', `/connections/${id}/sync`);
  await expect
    .poll(async () => (await device.getState()).deliveredNotifications)
    .toMatchObject([{ title: '2 new documents' }]);

  await device.pressNotification(`documents-${id}`);

  await expect(page.getByRole('heading', { name: 'EDF' })).toBeVisible();
});

test('a notification of new documents leaves the Info tab for the documents', async ({
  page,
  api,
  signIn,
  device,
}) => {
  const { id } = await connectWithPendingDocuments(api);
  await device.setState({ notificationPermission: 'granted' });
  await signIn();
  await openOrganization(page, 'Energy', 'EDF');
  await page.getByRole('tab', { name: 'Info' }).click();
  await api.sendJson('POST', `/connections/${id}/sync`);
  await expect.poll(async () => (await device.getState()).deliveredNotifications).toHaveLength(1);

  await device.pressNotification(`documents-${id}`);

  await expect(getBills(page)).toHaveCount(2);
});

test('disconnecting keeps the documents by default', async ({ page, t, api, signIn }) => {
  await createConnection(api, 'edf');
  await signIn();
  await openOrganization(page, 'Energy', 'EDF');

  await selectMenuItem(page, t, 'Disconnect');
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();

  await expect(getVisibleText(page, 'Disconnected')).toBeVisible();
  await expect(getBills(page)).toHaveCount(2);
});

test('disconnecting can delete the documents', async ({ page, t, api, signIn }) => {
  await createConnection(api, 'edf');
  await signIn();
  await openOrganization(page, 'Energy', 'EDF');

  await selectMenuItem(page, t, 'Disconnect');
  await page.getByRole('radio', { name: 'Delete its 2 documents' }).click();
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No documents yet' })).toBeVisible();
  expect(await api.getJson('/account')).toMatchObject({ documentCount: 0 });
});

test('removing an organization returns to its empty universe', async ({ page, t, api, signIn }) => {
  await createConnection(api, 'edf', 'empty');
  await signIn();
  await openOrganization(page, 'Energy', 'EDF');

  await selectMenuItem(page, t, 'Remove');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No organizations here yet' })).toBeVisible();
});

test('info added offline reaches the server later', async ({ page, api, signIn, device }) => {
  await createConnection(api, 'edf', 'empty');
  await signIn();
  await openOrganization(page, 'Energy', 'EDF');
  await page.getByRole('tab', { name: 'Info' }).click();
  await device.setState({ isOnline: false });

  await page.getByRole('button', { name: 'Add info' }).click();
  await page.getByRole('button', { name: 'Contract number' }).click();
  await page.getByLabel('Value').fill('4 021 887');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Copy Contract number, 4 021 887' })).toBeVisible();
  await device.setState({ isOnline: true });

  await expect
    .poll(() => api.getJson('/info-entries'))
    .toMatchObject({ items: [{ label: 'Contract number', value: '4 021 887' }] });
});
