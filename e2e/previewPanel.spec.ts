import { API_ORIGIN, expect, test } from './support';

test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
});

test('the panel links to the page of a verification e-mail', async ({ page, request, devApi }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await request.post(`${API_ORIGIN}/auth/signup`, { data: { email, password: 'a long password' } });

  const link = await devApi.waitForLink(email);

  await expect(page.locator('a', { hasText: link })).toHaveAttribute('href', link);
});

test('the offline switch takes the app offline', async ({ page, t }) => {
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: t('auth.signIn.title'), exact: true }).click();

  await page.getByRole('button', { name: 'Offline' }).click();

  await expect(app.getByText(t('common.offline.title')).filter({ visible: true })).toBeVisible();
});

test.describe('the clock card', { tag: '@clock' }, () => {
  test.afterEach(({ devApi }) => devApi.setClockOffset(0));

  test('moves the server’s clock', async ({ page, request }) => {
    await page.getByRole('button', { name: '+1 h' }).click();

    await expect
      .poll(async () => (await request.get(`${API_ORIGIN}/dev/clock`)).json())
      .toEqual({ offsetSeconds: 3600 });
  });
});
