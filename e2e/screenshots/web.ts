/** The pages and e-mails that the server renders. */
import { randomUUID } from 'node:crypto';

import { API_ORIGIN, expect, test as base } from '../support';
import { createShare, submitShareCode } from '../support/shares';

const test = base.extend<{ captureMail: (name: string, recipient: string) => Promise<string> }>({
  page: async ({ context }, use) => use(await context.newPage()),

  // Captures the only mail that `recipient` has received, and returns its link.
  captureMail: async ({ context, devApi, captureScreen }, use) => {
    const mailPage = await context.newPage();
    await use(async (name, recipient) => {
      const link = await devApi.waitForLink(recipient);
      const [message] = await devApi.listMessages(recipient);
      await mailPage.setContent(message?.html ?? '');
      await captureScreen(`mail-${name}`, mailPage);
      return link;
    });
  },
});

function createAddress(): string {
  return `${randomUUID()}@example.com`;
}

test('protected share', async ({ page, api, captureMail, captureScreen }) => {
  const { id } = await api.uploadSpecimen('tax_notice');
  const recipient = createAddress();
  const share = await createShare(api, [id], { code: '4821', channel: 'email', recipient });
  await page.goto(await captureMail('share-with-code', recipient));
  await captureScreen('share-code');

  await submitShareCode(page, '48');
  await captureScreen('share-code-malformed');

  await submitShareCode(page, '1111');
  await captureScreen('share-code-wrong');

  await api.sendJson('POST', `/shares/${share.id}/revoke`);
  await page.goto(share.url);
  await captureScreen('share-unavailable');
});

test('share of several files', async ({ page, api, captureScreen }) => {
  const documents = await Promise.all([
    api.uploadSpecimen('tax_notice', {}, { title: 'Avis d’impôt 2026' }),
    api.uploadSpecimen('id_card', { format: 'jpeg' }, { title: 'Carte d’identité' }),
    api.uploadSpecimen('employment_contract', {}, { title: 'Contrat de travail' }),
  ]);
  const documentIds = documents.map(({ id }) => id);
  const share = await createShare(api, documentIds);
  await page.goto(share.url);
  await captureScreen('share-files');

  await page.goto(`${share.url}/files/${randomUUID()}`);
  await captureScreen('share-file-unavailable');
});

test('share without a code', async ({ page, api, captureMail, captureScreen }) => {
  const { id } = await api.uploadSpecimen('payslip', {}, { title: 'Bulletin de paie' });
  const recipient = createAddress();
  await createShare(api, [id], { channel: 'email', recipient });
  await page.goto(await captureMail('share', recipient));
  await captureScreen('share-one-file');
});

test('verification', async ({ page, request, language, captureMail, captureScreen }) => {
  const data = { email: createAddress(), password: 'three plain words', language };
  await request.post(`${API_ORIGIN}/auth/signup`, { data });
  await page.goto(await captureMail('verification', data.email));
  await captureScreen('verified');

  await page.goto(`${API_ORIGIN}/auth/verify?token=unknown`);
  await captureScreen('link-expired');
});

test('sign-up with a known address', async ({ request, account, language, captureMail }) => {
  const data = { email: account.email, password: 'three plain words', language };
  await request.post(`${API_ORIGIN}/auth/signup`, { data });
  await captureMail('existing-account', account.email);
});

test('password reset', async ({ page, request, account, captureMail, captureScreen }) => {
  await request.post(`${API_ORIGIN}/auth/forgot-password`, { data: { email: account.email } });
  await page.goto(await captureMail('reset', account.email));
  await captureScreen('reset-form');

  const passwordField = page.locator('input[type=password]');
  await passwordField.fill('too long '.repeat(20));
  await page.getByRole('button').click();
  await expect(passwordField).toHaveAttribute('aria-invalid', 'true');
  await captureScreen('reset-form-invalid');

  await passwordField.fill('three other words');
  await page.getByRole('button').click();
  await expect(passwordField).toBeHidden();
  await captureScreen('password-changed');
});

test('new documents digest', async ({ page, captureScreen }) => {
  await page.goto(`${API_ORIGIN}/dev/digest-mail`);
  await captureScreen('mail-digest');
});

test('outage', async ({ page, captureScreen }) => {
  await page.goto(`${API_ORIGIN}/dev/outage-page`);
  await captureScreen('outage');
});
