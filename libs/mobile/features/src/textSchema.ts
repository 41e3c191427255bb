import { z } from 'zod';

// Each message is a translation key, which the form fields resolve.

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'common.form.tooLong');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'common.form.required');
}
