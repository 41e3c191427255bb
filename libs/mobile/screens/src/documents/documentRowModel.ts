import type { Document } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import { getDocumentDate } from '@liasse/features';
import type { Tone } from '@liasse/ui';

export function getRowSubtitle(
  document: Document,
  dateStyle: 'dayMonth' | 'medium',
  t: TFunction,
  { formatDate }: Formatters,
): { text: string; tone?: Tone } {
  const { docType, issuedAt, processingState, source } = document;
  if (document.isPasswordRequired) return { text: t('documents.row.locked'), tone: 'warning' };
  if (processingState === 'pending') return { text: t('documents.row.reading'), tone: 'primary' };
  if (processingState === 'failed') return { text: t('documents.row.failed'), tone: 'warning' };

  const typeLabel = t(source === 'bundle' ? 'documents.row.bundle' : `documents.types.${docType}`);
  const date = formatDate(getDocumentDate(document), dateStyle).replaceAll(' ', '\u00a0');
  const dateText = issuedAt ? date : t('documents.row.added', { date });
  return { text: `${typeLabel} · ${dateText}` };
}
