import { expect, test } from './support';
import { createConnection } from './support/organizations';

test('acceptance 1: a new account has an empty Home', async ({ page, signIn }) => {
  await signIn();

  await expect(page.getByRole('button', { name: 'Connect your first organization' })).toBeVisible();
  await expect(page.getByRole('button', { name: /, no organization$/ })).toHaveCount(11);
  await expect(page.getByText('0 of 5 GB')).toBeVisible();
});

test('the button of the new-documents e-mail opens the Documents tab', async ({
  page,
  signIn,
  device,
}) => {
  await signIn();

  await device.openLink('liasse://documents');

  await expect(page.getByRole('tab', { name: 'Documents', selected: true })).toBeVisible();
});

test('a connection made on another device is counted at once', async ({ page, api, signIn }) => {
  await signIn();

  await createConnection(api, 'edf', 'empty');

  await expect(page.getByRole('button', { name: 'Energy, 1 organization' })).toBeVisible();
});
