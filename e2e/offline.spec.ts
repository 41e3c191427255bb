import { API_ORIGIN, expect, test } from './support';
import { createShare, openSharesTab } from './support/shares';

test('shares are listed offline although their tab was never opened', async ({
  page,
  t,
  api,
  device,
  signIn,
}) => {
  const { id } = await api.uploadSpecimen('payslip');
  await createShare(api, [id], { channel: 'email', recipient: 'agence@example.com' });
  await Promise.all([page.waitForResponse(`${API_ORIGIN}/shares`), signIn()]);
  await device.setState({ isOnline: false });

  await openSharesTab(page, t);

  await expect(page.getByRole('button', { name: 'agence@example.com' })).toBeVisible();
});
