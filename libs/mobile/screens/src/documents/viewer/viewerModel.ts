import type { Document, MediaType } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import { getDocumentTypeLabel } from '@liasse/features';

export type DateField = 'issuedAt' | 'expiresAt' | 'periodMonth';
export type EditableField = 'title' | 'docType' | DateField | 'folder' | 'connectionId';

export interface FieldValue {
  field: EditableField;
  /** Null when the field is empty. */
  text: string | null;
  isDetected: boolean;
}

const FORMAT_NAMES = {
  'application/pdf': 'PDF',
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/heic': 'HEIC',
} satisfies Record<MediaType, string>;

/** The fields that matching depends on. An empty one is listed only if the type needs it. */
export function getMatchingFields(
  document: Document,
  t: TFunction,
  { formatDate }: Formatters,
): FieldValue[] {
  const { docType, subtype, expiresAt, periodMonth, detectedFields } = document;
  if (document.source === 'bundle') return [];
  const isMonthly =
    docType === 'payslip' || docType === 'bank_statement' || subtype === 'rent_receipt';

  function describeDate(field: DateField, style: 'medium' | 'monthYear'): FieldValue {
    const date = document[field];
    return {
      field,
      text: date && formatDate(date, style),
      isDetected: detectedFields.includes(field),
    };
  }

  const fields: FieldValue[] = [
    {
      field: 'docType',
      text: getDocumentTypeLabel(document, t),
      isDetected: detectedFields.includes('docType') || detectedFields.includes('subtype'),
    },
    describeDate('issuedAt', 'medium'),
  ];
  if (expiresAt || docType === 'id_document') fields.push(describeDate('expiresAt', 'medium'));
  if (periodMonth || isMonthly) {
    fields.push(describeDate('periodMonth', 'monthYear'));
  }
  return fields;
}

/** "PDF · 2 pages · 120 kB". */
export function getFileSummary(
  { mime, pageCount, sizeBytes }: Document,
  t: TFunction,
  { formatSize }: Formatters,
): string {
  const pageCountText = pageCount && t('documents.pageCount', { count: pageCount });
  return [FORMAT_NAMES[mime], pageCountText, formatSize(sizeBytes)].filter(Boolean).join(' · ');
}
