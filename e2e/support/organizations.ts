import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AccountApi } from './accountApi';

export interface TestConnection {
  id: string;
  state: string;
  isSyncing: boolean;
  documentCount: number;
  unseenDocumentIds: string[];
  consentRequest: { authorizationUrl: string } | null;
}

async function waitForSync(api: AccountApi, connectionId: string): Promise<TestConnection> {
  const getConnection = (): Promise<TestConnection> => api.getJson(`/connections/${connectionId}`);
  await expect.poll(getConnection, { timeout: 60_000 }).toMatchObject({ isSyncing: false });
  return getConnection();
}

/** Connects a credentials organization. `password` selects the stand-in's behaviour. */
export async function createConnection(
  api: AccountApi,
  orgId: string,
  password = 'normal',
): Promise<TestConnection> {
  const credentials = { identifier: 'camille@example.com', password };
  const { id } = await api.sendJson<TestConnection>('POST', '/connections', { orgId, credentials });
  return waitForSync(api, id);
}

/** From Home. */
export async function openCatalogue(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('home.add'), exact: true }).click();
  await page.getByRole('button', { name: t('home.connectHint') }).click();
}

/** In the catalogue. */
export async function selectOrganization(page: Page, t: TFunction, name: string): Promise<void> {
  await page.getByRole('searchbox', { name: t('organizations.catalogue.search') }).fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export async function submitCredentials(
  page: Page,
  t: TFunction,
  password = 'normal',
): Promise<void> {
  await expect(page.getByText(t('organizations.credentials.privacy'))).toBeVisible();
  await page.getByRole('textbox').first().fill('camille@example.com');
  await page.getByRole('textbox').last().fill(password);
  const name = t('organizations.credentials.submit');
  await page.getByRole('button', { name, exact: true }).click();
}

export async function allowConsent(page: Page): Promise<void> {
  await page
    .frameLocator('iframe')
    .getByRole('link', { name: /Allow|Autoriser/ })
    .click();
}

export async function requestBankApp(page: Page): Promise<void> {
  await page
    .frameLocator('iframe')
    .getByRole('link', { name: /in the app|dans l’appli/ })
    .click();
}

export async function waitUntilConnected(page: Page, t: TFunction, name: string): Promise<void> {
  const title = t('organizations.progress.doneTitle', { name });
  await expect(page.getByRole('heading', { name: title })).toBeVisible({ timeout: 60_000 });
}

/** From Home. `universeLabel` is the tile's text. */
export async function openOrganization(
  page: Page,
  universeLabel: string,
  name: string,
): Promise<void> {
  await page.getByRole('button', { name: `${universeLabel},` }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** In an organization's sheet. */
export async function selectMenuItem(page: Page, t: TFunction, label: string): Promise<void> {
  await page.getByRole('button', { name: t('organizations.sheet.menu'), exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .click();
}

/** `getByText` also matches the hidden screens under the current one. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
