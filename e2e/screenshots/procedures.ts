import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_ORIGIN, expect, getButton, getExactButton, test, waitForHeading } from '../support';
import {
  addLargeExtra,
  createProcedure,
  createReadyRentalFile,
  createUndatedPdf,
  openChecklist,
  openProceduresTab,
  requestBundle,
  startProcedure,
  submitBundleOptions,
} from '../support/procedures';
import { scanThroughMenu, uploadThroughMenu } from '../support/upload';

const PROCEDURES_URL = `${API_ORIGIN}/procedure*`;

async function closeSheet(page: Page, t: TFunction): Promise<void> {
  await getExactButton(page, t('common.close')).last().dispatchEvent('click');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Shows the bundle job of every procedure in the given state. */
async function overrideBundleJob(page: Page, job: object): Promise<void> {
  await page.route(`${API_ORIGIN}/procedures`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const procedure of json.items) {
      const failedDocId = procedure.orderedDocIds.at(-1);
      procedure.bundleJob = { progressPercent: 0, smallestSizeBytes: null, failedDocId, ...job };
    }
    await route.fulfill({ response, json });
  });
}

test.describe('demo account', () => {
  test.use({ accountOptions: { scenario: 'demo' } });

  test('list', async ({ page, t, signIn, captureScreen }) => {
    await signIn();
    await openProceduresTab(page, t);
    await expect(getButton(page, t('procedures.list.closed'))).toBeVisible();
    await captureScreen('list');
    await getButton(page, t('procedures.templates.loan_file')).click();
    await captureScreen('start');
    await closeSheet(page, t);
    await getButton(page, t('procedures.list.closed')).click();
    await waitForHeading(page, t('procedures.list.closed'));
    await captureScreen('closed-list');
    await getButton(page, t('procedures.templates.id_card_renewal')).click();
    await expect(getButton(page, t('procedures.checklist.reopen'))).toBeVisible();
    await captureScreen('checklist-closed');
  });

  test('checklist', async ({ page, t, signIn, device, captureScreen }) => {
    await signIn();
    await openChecklist(page, t, t('procedures.templates.rental_file'));
    await expect(getButton(page, t('procedures.row.sync'))).toBeVisible();
    await captureScreen('checklist');
    await getExactButton(page, t('procedures.addRequirement.proof_of_address')).click();
    await captureScreen('add');
    await getButton(page, t('procedures.row.choose')).click();
    await expect(page.getByRole('searchbox')).toBeVisible();
    await captureScreen('choose');
    await closeSheet(page, t);
    await getButton(page, t('procedures.requirements.payslips')).click();
    await captureScreen('requirement');
    await closeSheet(page, t);
    await getButton(page, t('procedures.checklist.more')).click();
    await captureScreen('menu');
    await getButton(page, t('procedures.checklist.delete')).click();
    await waitForHeading(page, t('procedures.checklist.deleteTitle'));
    await captureScreen('delete');
    await closeSheet(page, t);
    await device.setState({ isOnline: false });
    await getButton(page, t('procedures.requirements.tax_notice')).click();
    await getButton(page, t('procedures.row.leaveOut')).click();
    await expect(page.getByText(t('procedures.row.leftOut'))).toBeVisible();
    await captureScreen('checklist-offline');
  });

  test('appointment', async ({ page, t, signIn, captureScreen }) => {
    await signIn();
    await openChecklist(page, t, t('procedures.templates.passport_renewal'));
    await expect(page.getByText(t('procedures.steps.photo'))).toBeVisible();
    await captureScreen('checklist-ready');
    await page.getByText(t('procedures.checklist.sources')).scrollIntoViewIfNeeded();
    await page.getByRole('button', { name: 'F14807' }).scrollIntoViewIfNeeded();
    await captureScreen('steps-and-sources');
    await page.getByRole('button', { name: /\d\d:\d\d/ }).click();
    await getButton(page, `${t('procedures.schedule.date')},`).click();
    await page.getByLabel('date picker').fill(`${new Date().getFullYear() + 2}-03-04`);
    await getExactButton(page, t('common.done')).click();
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await captureScreen('appointment');
    await getExactButton(page, t('common.save')).click();
    await expect(getButton(page, t('procedures.bundle.build'))).toBeDisabled();
    await captureScreen('too-old-at-appointment');
  });

  test('bundle', async ({ page, t, api, signIn, captureScreen }) => {
    await api.uploadSpecimen('energy_bill');
    await signIn();
    await openChecklist(page, t, t('procedures.templates.rental_file'));
    await getButton(page, t('procedures.bundle.build')).click();
    await captureScreen('bundle-options');
    const thumbnail = page.waitForResponse(/thumbnail/);
    await submitBundleOptions(page, t);
    await waitForHeading(page, t('procedures.bundle.ready'));
    await thumbnail;
    await captureScreen('bundle');
    await api.uploadSpecimen('payslip', { monthsAgo: 0 });
    await waitForHeading(page, t('procedures.bundle.outdated'));
    await captureScreen('bundle-outdated');
    await getExactButton(page, t('common.back')).click();
    await captureScreen('checklist-outdated');
  });
});

test('list states', async ({ page, t, signIn, device, captureScreen }) => {
  await page.route(PROCEDURES_URL, () => {});
  await signIn();
  await openProceduresTab(page, t);
  await captureScreen('list-loading');
  await page.route(PROCEDURES_URL, (route) => route.fulfill({ status: 500 }));
  await expect(page.getByText(t('common.loadFailed')).last()).toBeVisible({ timeout: 30_000 });
  await captureScreen('list-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, t('common.retry')).click();
  await expect(getButton(page, t('procedures.templates.loan_file'))).toBeVisible();
  await captureScreen('list-new-account');
  await device.setState({ isOnline: false });
  await startProcedure(page, t, t('procedures.templates.loan_file'));
  await waitForHeading(page, t('procedures.checklist.queuedTitle'));
  await captureScreen('checklist-queued');
  await device.setState({ isOnline: true });
  await expect(getButton(page, t('procedures.bundle.build'))).toBeVisible();
  await captureScreen('checklist-empty');
});

test('missing dates', async ({ page, t, api, device, signIn, captureScreen }) => {
  await api.uploadFile(createUndatedPdf('Carte.pdf', 1), { docType: 'id_document' });
  await createProcedure(api, 'rental_file');
  await signIn();
  await openChecklist(page, t, t('procedures.templates.rental_file'));
  await getExactButton(page, t('procedures.addRequirement.proof_of_address')).click();
  await uploadThroughMenu(page, t, device, [createUndatedPdf('Attestation.pdf')]);
  await waitForHeading(page, t('procedures.row.dateTitle'));
  await captureScreen('date-question');
  await closeSheet(page, t);
  await captureScreen('date-needed');
});

test('row fixes', async ({ page, t, api, signIn, captureScreen }) => {
  await api.uploadSpecimen('id_card', { monthsAgo: 24, format: 'jpeg' }, { subtype: 'id_card' });
  const credentials = { identifier: 'camille', password: 'protected-document' };
  await api.sendJson('POST', '/connections', { orgId: 'maif', credentials });
  await createProcedure(api, 'rental_file');
  await signIn();
  await openChecklist(page, t, t('procedures.templates.rental_file'));
  await expect(getExactButton(page, t('documents.locked.unlock'))).toBeVisible();
  await captureScreen('other-side-and-locked');
});

test('queued extra', async ({ page, t, api, device, signIn, captureScreen }) => {
  await createReadyRentalFile(api);
  await signIn();
  await openChecklist(page, t, t('procedures.templates.rental_file'));
  await getExactButton(page, t('procedures.checklist.addExtra')).click();
  await device.setState({ isOnline: false });
  await scanThroughMenu(page, t);
  await getExactButton(page, t('intake.scan.submit')).click();
  await getExactButton(page, t('common.done')).click();
  await getExactButton(page, t('procedures.checklist.addExtra')).scrollIntoViewIfNeeded();
  await captureScreen('extra-queued');
});

test('power of attorney', async ({ page, t, api, signIn, captureScreen }) => {
  await api.uploadSpecimen('id_card', { monthsAgo: 24 });
  await createProcedure(api, 'power_of_attorney');
  await signIn();
  await openChecklist(page, t, t('procedures.templates.power_of_attorney'));
  await getButton(page, t('procedures.schedule.addDeadline')).click();
  await captureScreen('deadline');
  await closeSheet(page, t);
  await captureScreen('checklist-letter');
  await getExactButton(page, t('procedures.letter.fillIn')).click();
  await page
    .getByLabel(t('procedures.letter.principalAddress'))
    .fill('12 rue des Lilas\n69003 Lyon');
  await getExactButton(page, t('common.save')).click();
  await captureScreen('letter-form');
});

test('size limit', async ({ page, t, api, signIn, captureScreen }) => {
  await addLargeExtra(api, await createReadyRentalFile(api));
  await signIn();
  await openChecklist(page, t, t('procedures.templates.rental_file'));
  await getButton(page, t('procedures.bundle.build')).click();
  await page.getByRole('radio').last().click();
  await submitBundleOptions(page, t);
  await expect(getButton(page, t('procedures.bundle.backToChecklist'))).toBeVisible();
  await captureScreen('failure-too-large');
  await getButton(page, t('procedures.bundle.backToChecklist')).click();
  await captureScreen('checklist-failed');
  await getButton(page, t('procedures.checklist.addExtra')).scrollIntoViewIfNeeded();
  await captureScreen('extras');
});

test('progress and failures', async ({ page, t, api, signIn, captureScreen }) => {
  const procedureId = await createReadyRentalFile(api);
  await signIn();
  await openChecklist(page, t, t('procedures.templates.rental_file'));
  await expect(getButton(page, t('procedures.bundle.build'))).toBeEnabled();
  await overrideBundleJob(page, { state: 'running', progressPercent: 60 });
  await requestBundle(page, t);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60');
  await captureScreen('bundle-progress');

  const titleKeys = {
    document_not_bundleable: 'documentTitle',
    quota_storage: 'quotaTitle',
    procedure_not_ready: 'notReadyTitle',
    internal_error: 'title',
  } as const;
  for (const [errorCode, titleKey] of Object.entries(titleKeys)) {
    await overrideBundleJob(page, { state: 'failed', errorCode });
    // Any change makes the app refetch the procedure.
    await api.sendJson('PATCH', `/procedures/${procedureId}`, { label: errorCode });
    await waitForHeading(page, t(`procedures.failure.${titleKey}`));
    await captureScreen(`failure-${errorCode.replaceAll('_', '-')}`);
  }
});
