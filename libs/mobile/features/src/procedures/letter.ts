import { PostalItemKind } from '@liasse/api-client';
import { z } from 'zod';

// Each message is a translation key, which the form fields resolve.

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'common.form.tooLong');
}

export const powerOfAttorneySchema = z.object({
  principalName: createTextSchema(100).min(1, 'common.form.required'),
  principalAddress: createTextSchema(200).min(1, 'common.form.required'),
  proxyName: createTextSchema(100).min(1, 'common.form.required'),
  itemKind: z.enum(PostalItemKind),
  trackingNumber: createTextSchema(40),
  town: createTextSchema(100).min(1, 'common.form.required'),
});

/** The town that follows the postcode of a French address, or an empty string. */
export function extractTownFromAddress(address: string): string {
  const town = /\b\d{5}\s+([^\d\n,][^\n,]*)/.exec(address)?.[1] ?? '';
  return town.replace(/\s+cedex.*$/i, '').trim();
}
