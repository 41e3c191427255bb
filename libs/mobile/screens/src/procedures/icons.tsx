import type { RequirementCode, TemplateCode } from '@liasse/api-client';
import { IconTile, universeColors, type IconName } from '@liasse/ui';
import type { ReactElement } from 'react';

const TEMPLATE_TILES = {
  id_card_renewal: { icon: 'id-card', color: universeColors.taxes },
  passport_renewal: { icon: 'plane', color: universeColors.health },
  power_of_attorney: { icon: 'package', color: universeColors.energy },
  rental_file: { icon: 'key-round', color: universeColors.housing },
  loan_file: { icon: 'landmark', color: universeColors.finances },
} satisfies Record<TemplateCode, { icon: IconName; color: string }>;

export const REQUIREMENT_ICONS = {
  identity: 'id-card',
  proof_of_address: 'house',
  fiscal_stamp: 'stamp',
  rent_receipts: 'key-round',
  payslips: 'banknote',
  tax_notice: 'receipt-euro',
  employment: 'briefcase',
  bank_statements: 'landmark',
} satisfies Record<RequirementCode, IconName>;

export function TemplateTile({ code }: { code: TemplateCode }): ReactElement {
  return <IconTile {...TEMPLATE_TILES[code]} />;
}
