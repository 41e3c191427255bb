import type { Document } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import type { Tone } from '@liasse/ui';

export function getRowSubtitle(
  document: Document,
  dateStyle: 'dayMonth' | 'medium',
  t: TFunction,
  { formatDate }: Formatters,
): { text: string; tone?: Tone } {
  const { docType, issuedAt, createdAt, processingState, source } = document;
  if (document.isPasswordRequired) return { text: t('documents.row.locked'), tone: 'warning' };
  if (processingState === 'pending') return { text: t('documents.row.reading'), tone: 'primary' };
  if (processingState === 'failed') return { text: t('documents.row.failed'), tone: 'warning' };

  const typeLabel = t(source === 'bundle' ? 'documents.row.bundle' : `documents.types.${docType}`);
  const dateText = issuedAt
    ? formatDate(issuedAt, dateStyle)
    : t('documents.row.added', { date: formatDate(createdAt, dateStyle) });
  return { text: `${typeLabel} · ${dateText}` };
}
