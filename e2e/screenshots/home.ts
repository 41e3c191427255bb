import { API_ORIGIN, expect, test } from '../support';

test('empty Home', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await expect(page.getByRole('button', { name: t('home.empty.action') })).toBeVisible();
  await captureScreen('empty');

  await page.getByRole('button', { name: t('home.add'), exact: true }).click();
  await captureScreen('add-menu');
});

test('Home loading', async ({ page, signIn, captureScreen }) => {
  await page.route(`${API_ORIGIN}/connections`, () => undefined);
  await signIn();
  await captureScreen('loading');
});

test('Home failed', async ({ page, t, signIn, captureScreen }) => {
  await page.route(`${API_ORIGIN}/connections`, (route) => route.abort());
  await signIn();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('error');
});

test.describe(() => {
  test.use({ accountOptions: { scenario: 'demo', storageUsedBytes: 1_200_000_000 } });

  test('Home in use', async ({ page, t, signIn, device, captureScreen }) => {
    await signIn();
    await expect(page.getByText(t('home.attention', { name: 'Assurance Maladie' }))).toBeVisible();
    await captureScreen('home');

    await device.setState({ isOnline: false });
    await page.getByRole('button', { name: t('home.storage.label') }).scrollIntoViewIfNeeded();
    await captureScreen('offline');
  });
});
