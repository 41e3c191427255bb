import type { Procedure } from '@liasse/api-client';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomBytes } from 'node:crypto';

import type { AccountApi } from './accountApi';
import type { TestFile } from './devApi';
import { getButton, getExactButton } from './locators';

/** A one-page PDF with no date. `incompressibleByteCount` survives any size reduction. */
export function createUndatedPdf(name: string, incompressibleByteCount = 0): TestFile {
  const line =
    '(Ce document ne porte aucune date, et son texte suffit a eviter une lecture optique.)';
  const comment = randomBytes(incompressibleByteCount).toString('base64');
  const content = `BT /F1 11 Tf 14 TL 60 760 Td ${`${line} ' `.repeat(8)}ET\n%${comment}\n`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(body + table + trailer) };
}

export async function createProcedure(api: AccountApi, templateCode: string): Promise<string> {
  return (await api.sendJson<{ id: string }>('POST', '/procedures', { templateCode })).id;
}

export async function getOnlyProcedure(api: AccountApi): Promise<Procedure> {
  const [procedure] = (await api.getJson<{ items: [Procedure] }>('/procedures')).items;
  return procedure;
}

/** A rental file whose required documents are in the safe. Returns its id. */
export async function createReadyRentalFile(api: AccountApi): Promise<string> {
  await api.uploadSpecimen('id_card', { monthsAgo: 24 });
  await api.uploadSpecimen('energy_bill');
  return createProcedure(api, 'rental_file');
}

/** Appends a document that keeps the bundle above 2 MB. */
export async function addLargeExtra(api: AccountApi, procedureId: string): Promise<void> {
  const { id: docId } = await api.uploadFile(createUndatedPdf('Plan.pdf', 2_500_000));
  await api.sendJson('POST', `/procedures/${procedureId}/documents`, { docId });
}

export async function openProceduresTab(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.procedures') }).click();
}

/** Opens the procedure in progress named `title`, whose row alone has a progress ring. */
export async function openChecklist(page: Page, t: TFunction, title: string): Promise<void> {
  await openProceduresTab(page, t);
  const rows = getButton(page, title).filter({ has: page.getByRole('progressbar') });
  await rows.last().click();
}

/** From the Procedures tab. */
export async function startProcedure(page: Page, t: TFunction, title: string): Promise<void> {
  await getButton(page, title).last().click();
  await getExactButton(page.getByRole('dialog'), t('procedures.start.submit')).click();
}

export async function submitBundleOptions(page: Page, t: TFunction): Promise<void> {
  await getExactButton(page.getByRole('dialog'), t('procedures.bundle.build')).click();
}

/** From a ready checklist, with the default options. */
export async function requestBundle(page: Page, t: TFunction): Promise<void> {
  await getExactButton(page, t('procedures.bundle.build')).click();
  await submitBundleOptions(page, t);
}
