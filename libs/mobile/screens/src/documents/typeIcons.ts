import type { DocType } from '@liasse/api-client';
import type { IconName, UniverseCode } from '@liasse/ui';

/** Props for `IconTile` and `DocumentThumbnail`: `universe` only selects the colour. */
export const DOC_TYPE_TILES = {
  id_document: { icon: 'id-card', universe: 'transport' },
  proof_of_address: { icon: 'house', universe: 'housing' },
  payslip: { icon: 'banknote', universe: 'work' },
  tax: { icon: 'receipt-euro', universe: 'taxes' },
  bank_statement: { icon: 'landmark', universe: 'finances' },
  phone_bill: { icon: 'smartphone', universe: 'telecoms' },
  certificate: { icon: 'file-badge', universe: 'insurance' },
  other: { icon: 'file-text', universe: 'other' },
} as const satisfies Record<DocType, { icon: IconName; universe: UniverseCode }>;
