import { Subtype, type DocType, type Document } from '@liasse/api-client';
import type { TFunction } from '@liasse/core';

export type DocumentKind = Pick<Document, 'docType' | 'subtype'>;

export const DOC_TYPE_BY_SUBTYPE = {
  id_card: 'id_document',
  passport: 'id_document',
  residence_permit: 'id_document',
  driving_licence: 'id_document',
  utility_bill: 'proof_of_address',
  rent_receipt: 'proof_of_address',
  home_insurance: 'proof_of_address',
  income_tax_notice: 'tax',
  property_tax_notice: 'tax',
  fiscal_stamp: 'tax',
  employment_contract: 'certificate',
  employer_certificate: 'certificate',
  student_certificate: 'certificate',
  birth_certificate: 'certificate',
} as const satisfies Record<Subtype, DocType>;

/** In display order. */
export const DOC_TYPES: readonly DocType[] = [
  'id_document',
  'proof_of_address',
  'payslip',
  'tax',
  'bank_statement',
  'phone_bill',
  'certificate',
  'other',
];

export function getSubtypes(docType: DocType): Subtype[] {
  return Object.values(Subtype).filter((subtype) => DOC_TYPE_BY_SUBTYPE[subtype] === docType);
}

/** The subtype's label if there is one, else the type's. */
export function getDocumentTypeLabel(
  { docType, subtype }: { docType: DocType; subtype?: Subtype | null },
  t: TFunction,
): string {
  return subtype ? t(`documents.subtypes.${subtype}`) : t(`documents.types.${docType}`);
}
