import { PostalItemKind } from '@liasse/api-client';
import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from '../textSchema';

export const powerOfAttorneySchema = z.object({
  principalName: createRequiredTextSchema(100),
  principalAddress: createRequiredTextSchema(200),
  proxyName: createRequiredTextSchema(100),
  itemKind: z.enum(PostalItemKind),
  trackingNumber: createTextSchema(40),
  town: createRequiredTextSchema(100),
});

/** The town that follows the postcode of a French address, or an empty string. */
export function extractTownFromAddress(address: string): string {
  const town = /\b\d{2} ?\d{3}[\s,]+([^\d\s,][^\n,]*)/.exec(address)?.[1] ?? '';
  return town.replace(/\s+cedex.*$|(?<!\b(de|en))\s+france\s*$/i, '').trim();
}
